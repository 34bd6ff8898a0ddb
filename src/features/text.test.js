import * as v from 'valibot';
import {
  createNameSchema,
  findErrorCode,
  MAX_TEXT_INPUT_LENGTH,
  normalizeText,
  truncateText,
} from './text.js';

const SCOTTISH_FLAG = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';

test.each([
  ['trims', '  Ana ', 'Ana'],
  ['collapses white space', 'Ana \u00a0\t Duarte', 'Ana Duarte'],
  ['replaces control characters', 'Ana\u0000\nDuarte', 'Ana Duarte'],
  ['composes accents', 'Zoe\u0308', 'Zoë'],
  ['removes invisible characters', '\u2060H\u200bu\u00adg\ufeffh \u3164', 'Hugh'],
  ['removes direction controls', '\u202eAna\u2069\u200f', 'Ana'],
  ['removes joiners between Latin letters', 'A\u200dn\u200ca', 'Ana'],
  ['composes accents across an invisible character', 'Zoe\u2060\u0308', 'Zoë'],
  ['keeps the joiner of Persian', 'علی\u200cرضا', 'علی\u200cرضا'],
  ['keeps joined emoji', '👩‍🦰', '👩‍🦰'],
  ['keeps joined emoji with a skin tone and a variation selector', '🏃🏽‍♀️', '🏃🏽‍♀️'],
  ['keeps the tags of a regional flag', SCOTTISH_FLAG, SCOTTISH_FLAG],
])('normalizeText %s', (_, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  ['😀😀😀', null],
  ['abcd', 'nameTooLong'],
  [' \n', 'nameEmpty'],
  ['\u200b', 'nameEmpty'],
  ['\u3164', 'nameEmpty'],
  ['\u2800', 'nameEmpty'],
  ['\u200d', 'nameEmpty'],
  ['\u0301 \u0301', 'nameEmpty'],
  [7, 'nameNotText'],
])('a name schema of 3 code points gives %j the error code %s', (name, expectedCode) => {
  expect(findErrorCode(createNameSchema({ maxLength: 3 }), name)).toBe(expectedCode);
});

test('an optional name of only combining marks becomes empty', () => {
  const schema = createNameSchema({ maxLength: 3, isRequired: false });

  expect(v.parse(schema, '\u0301')).toBe('');
});

test('an oversized name is refused without being normalized', () => {
  const name = `a${'\u0301\u0323'.repeat(40_000)}`;

  expect(v.safeParse(createNameSchema({ maxLength: 3 }), name).issues).toMatchObject([
    { message: 'nameTooLong', input: name },
  ]);
});

test('normalizeText reads at most MAX_TEXT_INPUT_LENGTH units', () => {
  expect(normalizeText('a'.repeat(100_000))).toHaveLength(MAX_TEXT_INPUT_LENGTH);
});

test('truncateText does not split a surrogate pair', () => {
  expect(truncateText('a😀', 2)).toBe('a');
});
