import { createRandom } from '../../src/features/random.js';
import { createLargeRoster, createSavedSetups } from '../../test/createLargeData.js';
import {
  createReadFailure,
  failSharing,
  failStorageWrites,
  openFailingTeams,
} from '../support/faults.js';
import { createSampleSetup, createUnusualSetup, SAMPLE_PLAYERS } from '../support/sampleData.js';
import { createTeamsState } from './teamsStates.js';

const players = SAMPLE_PLAYERS;
const setups = [
  createSampleSetup(14),
  { ...createSampleSetup(20, 4), createdAt: '2027-01-02T10:00:00.000Z' },
  { ...createUnusualSetup(13, 3), createdAt: '2026-12-20T10:00:00.000Z' },
  { ...createSampleSetup(5), title: '', createdAt: '2026-12-13T10:00:00.000Z' },
];
const corruptValues = { players: [...players.slice(0, 5), { name: 'Broken' }] };

const MIXED_FILE = JSON.stringify([
  ...players.slice(0, 2),
  { name: 'Mia Novak', rating: 7.3 },
  { name: 'Ben Okafor', rating: '6,5', position: 'CB' },
  { name: 'Sam K', rating: 12 },
]);

function createTabState(tabName, storedValues, enterTab) {
  return {
    storedValues,
    async enter(driver) {
      await driver.openTab(tabName);
      await enterTab?.(driver);
    },
  };
}

function createImportState(content, buttonName, roster = players) {
  return createTabState('Settings', { players: roster }, async (driver) => {
    await driver.pickFile('Import players', content);
    await (buttonName ? driver.tap(buttonName) : driver.findControl('button', 'Close').waitFor());
  });
}

/** Returns as many setups as fit in 1,000,000 bytes. */
function createFullSetups() {
  const manySetups = createSavedSetups(400, createLargeRoster(22, createRandom(1)));
  while (Buffer.byteLength(JSON.stringify(manySetups)) > 1_000_000) manySetups.pop();
  return manySetups;
}

export const DATA_STATES = {
  'saved-empty': createTabState('Saved setups', {}),
  saved: createTabState('Saved setups', { setups }),
  'saved-deleted': createTabState('Saved setups', { setups }, (driver) =>
    driver.tap('Delete Thursday night'),
  ),
  settings: createTabState('Settings', { players }),
  'settings-empty-roster': createTabState('Settings', {}),
  'settings-recovered': createTabState('Settings', corruptValues, (driver) =>
    driver.tap('Dismiss'),
  ),
  export: createTabState('Settings', { players }, (driver) => driver.tap('Export players')),
  'export-failed': createTabState('Settings', { players }, async (driver) => {
    await failSharing(driver);
    await driver.tap('Export players');
    await driver.tapAndCloseSheet('Share the file');
  }),
  'import-preview': createImportState(MIXED_FILE),
  'import-replace': createImportState(MIXED_FILE, 'Replace'),
  'import-nothing-valid': createImportState('[{"name":"Ana"},{"rating":5},7]'),
  'import-plain-text': createImportState('name,rating\nAna,7'),
  'import-invalid-file': createImportState('{"players": ['),
  'import-roster-full': createImportState(
    MIXED_FILE,
    'Merge',
    createLargeRoster(2000, createRandom(1)),
  ),
  'fault-write': {
    storedValues: { players },
    async enter(driver) {
      await failStorageWrites(driver);
      await driver.tap('Select none');
    },
  },
  'fault-read': { beforeLoad: createReadFailure('players') },
  'fault-start-fresh': {
    beforeLoad: createReadFailure('players'),
    enter: (driver) => driver.tap('Start fresh'),
  },
  'fault-corrupt': { storedValues: corruptValues },
  'fault-corrupt-and-write': {
    storedValues: corruptValues,
    async enter(driver) {
      await failStorageWrites(driver);
      await driver.tap('Ana Duarte available', 'checkbox');
    },
  },
  'fault-storage-full': createTeamsState(createSampleSetup(28, 2), {
    setups: createFullSetups(),
    steps: ['Save', 'Save setup'],
  }),
  'fault-newer-schema': { storedValues: { settings: { schemaVersion: 99 } } },
  'fault-crash': {
    expectsErrors: true,
    storedValues: { currentSetup: setups[0] },
    enter: openFailingTeams,
  },
};
