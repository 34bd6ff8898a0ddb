import { matchPlayerList } from './matchPlayerList.js';
import { parsePlayerList } from './parsePlayerList.js';

/** Each roster player's id is their name. */
function matchText(text, rosterNames) {
  const roster = rosterNames.map((name) => ({ id: name, name }));
  return matchPlayerList(parsePlayerList(text).entries, roster);
}

const listPlayerIds = (text, rosterNames) =>
  matchText(text, rosterNames).map((row) => row.playerId);

test.each([
  ['chloe', 'Chloé'],
  ["o'neil", 'O’Neil'],
  ['Carlos Ze', 'Zé Carlos'],
  ['jeanluc', 'Jean-Luc Roy'],
  ['ben', 'Ben Okafor'],
  ['Okafor', 'Ben Okafor'],
  ['Ben O.', 'Ben Okafor'],
  ['A Ab', 'Abel Acosta'],
  ['Noel +1', 'Noel +1'],
])('%j matches %s', (name, rosterName) => {
  const row = matchPlayerList([{ name, isIncluded: true }], [{ id: 'a', name: rosterName }])[0];

  expect(row).toMatchObject({ name, playerId: 'a', candidateIds: [] });
});

test.each([
  ['Chole', 'Chloé'],
  ['Ana', 'Hana'],
  ['Ben Okafor', 'Ben'],
  ['Sam S', 'Sam Kerr'],
  ['Noel +1', 'Noel'],
  ['Noel', 'Noel +1'],
])('%j is not %s', (name, rosterName) => {
  const row = matchPlayerList([{ name, isIncluded: true }], [{ id: 'a', name: rosterName }])[0];

  expect(row).toMatchObject({ playerId: null, candidateIds: [] });
});

test('the same name takes precedence over a longer one', () => {
  expect(listPlayerIds('Sam', ['Sam Kerr', 'Sam'])).toEqual(['Sam']);
});

test('the same name in a later entry takes precedence over a prefix', () => {
  expect(listPlayerIds('Sam\n~Sam Kerr~', ['Sam Kerr'])).toEqual([null, 'Sam Kerr']);
});

test('several candidates are left to the user', () => {
  expect(matchText('Sam', ['Sam Kerr', 'Sam Oduya'])).toMatchObject([
    { playerId: null, candidateIds: ['Sam Kerr', 'Sam Oduya'] },
  ]);
});

test('players who share a name are left to the user', () => {
  expect(matchText('Sam', ['Sam', 'SAM', 'Sam Kerr'])[0].candidateIds).toEqual(['Sam', 'SAM']);
});

test('a candidate whom a later entry matches leaves the other one', () => {
  expect(listPlayerIds('Sam\nSam O', ['Sam Kerr', 'Sam Oduya'])).toEqual(['Sam Kerr', 'Sam Oduya']);
});

test('no player is matched twice', () => {
  expect(listPlayerIds('Al\nAle', ['Alex'])).toEqual(['Alex', null]);
});

test.each(['~Alex~\nAlex', '~Al~\nAle'])('the included entry of %j gets the player', (text) => {
  expect(listPlayerIds(text, ['Alex'])).toEqual([null, 'Alex']);
});

describe('a repeated name', () => {
  test.each([
    ['a roster player', ['Ana']],
    ['a new player', []],
  ])('of %s is unselected', (_, rosterNames) => {
    expect(matchText('Ana\nana', rosterNames)).toMatchObject([
      { isIncluded: true, isRepeated: false },
      { isIncluded: false, isRepeated: true, playerId: null },
    ]);
  });

  test('offers another candidate without matching them', () => {
    expect(matchText('Sam\nSam', ['Sam', 'Sam Kerr'])[1]).toMatchObject({
      isIncluded: true,
      playerId: null,
      candidateIds: ['Sam Kerr'],
    });
  });
});
