import { parsePlayerFile, PlayerFileError } from './parsePlayerFile.js';

const ANA = { id: 'a', name: 'Ana', rating: 7.5, isGoalkeeper: true };
const CLEAN_TEXT = JSON.stringify(
  { version: 1, exportedAt: '2027-01-10', players: [ANA] },
  null,
  2,
);

const encodeText = (text) => new TextEncoder().encode(text);
const parseJson = (json) => parsePlayerFile(encodeText(JSON.stringify(json)));
const parseEntry = (fields) => parseJson([{ ...ANA, ...fields }]);

test.each([
  ['a clean file', CLEAN_TEXT],
  ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
  ['Windows line ends', CLEAN_TEXT.replaceAll('\n', '\r\n')],
  ['upper-case keys', CLEAN_TEXT.replace(/"\w+":/g, (key) => key.toUpperCase())],
  ['numbers as text', CLEAN_TEXT.replace(/: ([\d.]+)/g, ': "$1"')],
  [
    'another key order',
    '{"players":[{"isGoalkeeper":true,"rating":7.5,"name":"Ana","id":"a"}],"version":1}',
  ],
  ['unknown keys', JSON.stringify({ club: 'FC', players: [{ ...ANA, shirt: 9 }] })],
  ['a bare array', JSON.stringify([ANA])],
  ['a __proto__ key', CLEAN_TEXT.replace('"id"', '"__proto__": { "rating": 1 }, "id"')],
])('reads %s', (_, text) => {
  expect(parsePlayerFile(encodeText(text))).toEqual({
    players: [ANA],
    roundedRatingCount: 0,
    invalidEntries: [],
  });
});

test.each([
  ['rating', '7,5', 7.5],
  ['rating', ' 8 ', 8],
  ['rating', 7.3, 7.5],
  ['name', '  Ana\n Duarte ', 'Ana Duarte'],
  ['isGoalkeeper', 'true', true],
  ['isGoalkeeper', 'FALSE', false],
  ['isGoalkeeper', 1, true],
  ['isGoalkeeper', 0, false],
  ['isGoalkeeper', null, undefined],
  ['isGoalkeeper', undefined, undefined],
  ['id', 7, undefined],
  ['id', undefined, undefined],
])('reads %s %j as %j', (key, value, expectedValue) => {
  expect(parseEntry({ [key]: value }).players).toEqual([{ ...ANA, [key]: expectedValue }]);
});

test('counts rounded ratings', () => {
  expect(parseEntry({ rating: '7,3' }).roundedRatingCount).toBe(1);
});

test.each([
  ['rating', 0.9, 'ratingOutOfRange'],
  ['rating', 10.2, 'ratingOutOfRange'],
  ['rating', '', 'ratingNotNumber'],
  ['rating', 'n/a', 'ratingNotNumber'],
  ['rating', '0x5', 'ratingNotNumber'],
  ['rating', null, 'ratingNotNumber'],
  ['rating', true, 'ratingNotNumber'],
  ['rating', undefined, 'ratingNotNumber'],
  ['isGoalkeeper', 'yes', 'roleNotBoolean'],
  ['isGoalkeeper', 2, 'roleNotBoolean'],
  ['name', '', 'nameEmpty'],
  ['name', 7, 'nameNotText'],
  ['name', 'x'.repeat(41), 'nameTooLong'],
  ['id', 'x'.repeat(129), 'idTooLong'],
])('skips an entry with %s %j as %s', (key, invalidValue, errorCode) => {
  expect(parseEntry({ [key]: invalidValue })).toMatchObject({
    players: [],
    invalidEntries: [{ index: 0, errorCode, invalidValue }],
  });
});

test('skips an entry that repeats an earlier id', () => {
  expect(parseJson([ANA, { ...ANA, name: 'Ben' }]).invalidEntries).toEqual([
    { index: 1, name: 'Ben', errorCode: 'idDuplicate', invalidValue: 'a' },
  ]);
});

test('keeps entries that repeat a numeric id', () => {
  expect(
    parseJson([
      { ...ANA, id: 1 },
      { ...ANA, id: 1 },
    ]).players,
  ).toHaveLength(2);
});

test('skips an entry that is not an object', () => {
  expect(parseJson(['Ana']).invalidEntries).toMatchObject([{ errorCode: 'notPlayer' }]);
});

test('reads a file of exactly 1,048,576 bytes', () => {
  expect(parsePlayerFile(encodeText(CLEAN_TEXT.padEnd(1_048_576))).players).toEqual([ANA]);
});

test.each([
  ['fileTooLarge', encodeText(CLEAN_TEXT.padEnd(1_048_577))],
  ['notUtf8', Uint8Array.of(0xff, 0xfe, 0x5b, 0x00, 0x5d, 0x00)],
  ['notJson', encodeText('hello')],
  ['noPlayerList', encodeText('{"version":1,"players":{}}')],
  ['noPlayerList', encodeText('null')],
  ['newerVersion', encodeText('{"version":2}')],
  ['unknownVersion', encodeText('{"version":"beta","players":[]}')],
  ['tooManyEntries', encodeText(JSON.stringify(new Array(20_001).fill(0)))],
])('refuses a file with the code %s', (code, bytes) => {
  expect(() => parsePlayerFile(bytes)).toThrow(expect.objectContaining({ code }));
  expect(() => parsePlayerFile(bytes)).toThrow(PlayerFileError);
});
