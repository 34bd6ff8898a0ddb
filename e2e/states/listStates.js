import { createRandom } from '../../src/features/random.js';
import { createLargeRoster } from '../../test/createLargeData.js';
import { createPlayer } from '../../test/createPlayers.js';
import { createSampleRoster } from '../support/sampleData.js';

const ROSTER = [...createSampleRoster(14), createPlayer({ name: 'Sam Oduya', available: false })];

const CHAT_LIST = `Thursday 8pm at the rec
1. Ana (GK)
2. ben
3. Sam
4. Big Ted +1
5. Chloe
6. Hana (paid)

Reserves:
1. Uma`;

const TABLE =
  'Name\tPosition\tRating\nBen Okafor\tGoalkeeper\t7\nMaximiliano Alessandro de la Cruz\tForward\t8.5';
const AMBIGUOUS_TABLE = 'Name\tPace\tShot\nAda Voss\t7\t6\nBo Lindqvist\t4\t9';

/** Each step is the name of a button. */
function createPasteState(text, steps = [], players = ROSTER) {
  return {
    storedValues: { players },
    async enter(driver) {
      await driver.tap('Paste a list');
      await driver.type('List of players', text);
      for (const step of steps) await driver.tap(step);
    },
  };
}

const CHECK = /^Check \d+ names?$/;

export const LIST_STATES = {
  'paste-empty': createPasteState(''),
  paste: createPasteState(CHAT_LIST),
  'paste-nothing-found': createPasteState('1.\n2.\n3.'),
  'paste-too-long': createPasteState('Ana Duarte, '.repeat(8400)),
  'paste-review': createPasteState(CHAT_LIST, [CHECK]),
  'paste-review-table': createPasteState(TABLE, [CHECK]),
  'paste-review-no-ratings': createPasteState(AMBIGUOUS_TABLE, [CHECK], []),
  'paste-choose': createPasteState(CHAT_LIST, [CHECK, /^Sam, /]),
  'paste-confirmed': createPasteState(CHAT_LIST, [CHECK, /^Select \d+ players$/]),
  'paste-roster-full': createPasteState(
    'Zed, Zoe',
    [CHECK, 'Select 2 players'],
    createLargeRoster(2000, createRandom(1)),
  ),
};
