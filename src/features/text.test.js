import { createNameSchema, findErrorCode, normalizeText } from './text.js';

test.each([
  ['trims', '  Ana ', 'Ana'],
  ['collapses white space', 'Ana \u00a0\t Duarte', 'Ana Duarte'],
  ['replaces control characters', 'Ana\u0000\nDuarte', 'Ana Duarte'],
  ['composes accents', 'Zoe\u0308', 'Zoë'],
  ['keeps joined emoji', '👩‍🦰', '👩‍🦰'],
])('normalizeText %s', (_, text, expectedText) => {
  expect(normalizeText(text)).toBe(expectedText);
});

test.each([
  ['😀😀😀', null],
  ['abcd', 'nameTooLong'],
  [' \n', 'nameEmpty'],
  [7, 'nameNotText'],
])('a name schema of 3 code points gives %j the error code %s', (name, expectedCode) => {
  expect(findErrorCode(createNameSchema({ maxLength: 3 }), name)).toBe(expectedCode);
});
