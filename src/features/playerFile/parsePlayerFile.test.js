import { MAX_TEXT_INPUT_LENGTH } from '../text.js';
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
  ['keys with underscores', CLEAN_TEXT.replace('isGoalkeeper', 'is_goalkeeper')],
  ['an unknown key beside the list', JSON.stringify({ club: 'FC', players: [ANA] })],
  ['a bare array', JSON.stringify([ANA])],
])('reads %s', (_, text) => {
  expect(parsePlayerFile(encodeText(text))).toEqual({
    players: [ANA],
    roundedRatingCount: 0,
    invalidEntries: [],
    ignoredKeys: [],
  });
});

test.each([
  ['an unknown key', JSON.stringify([{ ...ANA, shirt: 9 }])],
  ['a __proto__ key', CLEAN_TEXT.replace('"id"', '"__proto__": { "rating": 1 }, "id"')],
  ['_id before id', JSON.stringify([{ _id: 'b', ...ANA }])],
  ['_id after id', JSON.stringify([{ ...ANA, _id: 'b' }])],
])('%s does not change an entry', (_, text) => {
  expect(parsePlayerFile(encodeText(text)).players).toEqual([ANA]);
});

test('lists each ignored key once, as the file spells it', () => {
  const entries = [
    { ...ANA, Position: 'GK' },
    { nome: 'Ben', rating: 5, Position: 'FW' },
  ];

  expect(parseJson(entries).ignoredKeys).toEqual(['Position', 'nome']);
});

test('lists at most 10 ignored keys', () => {
  const entries = Array.from({ length: 50 }, (_, index) => ({ [`key${index}`]: 0 }));

  expect(parseJson(entries).ignoredKeys).toHaveLength(10);
});

test('cuts off a long ignored key', () => {
  expect(parseEntry({ ['k'.repeat(1000)]: 0 }).ignoredKeys).toEqual(['k'.repeat(40)]);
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

test('reports an oversized name in a bounded form', () => {
  const [{ name, errorCode }] = parseEntry({ name: '\u0301\u0323'.repeat(40_000) }).invalidEntries;

  expect(errorCode).toBe('nameTooLong');
  expect(name.length).toBeLessThanOrEqual(MAX_TEXT_INPUT_LENGTH);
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
  ['notUtf8', Buffer.from(CLEAN_TEXT, 'utf16le')],
  ['notUtf8', Buffer.from('\ufeffЖанна', 'utf16le')],
  ['notUtf8', Buffer.from('José;7\r\n', 'latin1')],
  ['notText', Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')],
  ['notText', new Uint8Array(16)],
  ['emptyFile', encodeText('')],
  ['emptyFile', encodeText('\ufeff \r\n')],
  ['notJson', encodeText(CLEAN_TEXT.slice(0, -5))],
  ['notJson', encodeText(' [{"name": "Ana"},]')],
  ['plainText', encodeText('hello')],
  ['plainText', encodeText('[10/01/2027 18:30] Ana: 1. Ana')],
  ['noPlayerList', encodeText('{"version":1,"players":{}}')],
  ['noPlayerList', encodeText('null')],
  ['newerVersion', encodeText('{"version":2}')],
  ['unknownVersion', encodeText('{"version":"beta","players":[]}')],
  ['tooManyEntries', encodeText(JSON.stringify(new Array(20_001).fill(0)))],
])('refuses file %# with the code %s', (code, bytes) => {
  expect(() => parsePlayerFile(bytes)).toThrow(expect.objectContaining({ code }));
  expect(() => parsePlayerFile(bytes)).toThrow(PlayerFileError);
});

test('the error for a CSV file carries its text', () => {
  expect(() => parsePlayerFile(encodeText('\ufeffname,rating\nZoë,7'))).toThrow(
    expect.objectContaining({ code: 'plainText', text: 'name,rating\nZoë,7' }),
  );
});
