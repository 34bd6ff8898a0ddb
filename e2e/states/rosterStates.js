import {
  createSampleRoster,
  createSampleSetup,
  createUnusualPlayers,
  createUnusualSetup,
} from '../support/sampleData.js';

const storedValues = { players: createSampleRoster(14) };

function createMatchState(playerCount, goalkeeperCount, choice) {
  return {
    storedValues: { players: createSampleRoster(playerCount, goalkeeperCount) },
    async enter(driver) {
      await driver.tap('Make teams');
      if (choice) await driver.select(choice);
    },
  };
}

async function startAdding(driver, name) {
  await driver.tap('Add player');
  await driver.type('Name', name);
}

function createAddState(name, buttonName) {
  return {
    storedValues,
    async enter(driver) {
      await startAdding(driver, name);
      if (buttonName) await driver.tap(buttonName);
    },
  };
}

export const ROSTER_STATES = {
  'roster-empty': {},
  roster: { storedValues },
  'roster-current-teams': {
    storedValues: { ...storedValues, currentSetup: createSampleSetup(14) },
  },
  'roster-unusual-names': {
    storedValues: { players: createUnusualPlayers(8), currentSetup: createUnusualSetup(12, 4) },
  },
  'roster-ratings-hidden': { storedValues: { ...storedValues, settings: { hideRatings: true } } },
  'roster-filtered': {
    storedValues: { players: createSampleRoster(5) },
    enter: (driver) => driver.tap(/^Show only/, 'switch'),
  },
  'roster-filtered-empty': {
    storedValues: { players: createSampleRoster(0) },
    enter: (driver) => driver.tap(/^Show only/, 'switch'),
  },
  'roster-none-selected': { storedValues, enter: (driver) => driver.tap('Select none') },
  'roster-no-results': {
    storedValues,
    enter: (driver) => driver.type('Search players', 'Zinedine'),
  },
  'roster-swiping': {
    storedValues,
    enter: (driver) => driver.swipeLeft(/^Ben Okafor,/, 130, { isHeld: true }),
  },
  'roster-deleted': {
    storedValues,
    async enter(driver) {
      await driver.swipeLeft(/^Ben Okafor,/, 200);
      await driver.waitForText('Ben Okafor deleted');
    },
  },
  'player-add': createAddState('Mia Novak'),
  'player-add-duplicate': createAddState('Sam K'),
  'player-add-another': createAddState('Mia Novak', 'Save & add another'),
  'player-add-error': createAddState('', 'Save'),
  'player-discard': createAddState('Mia', 'Close'),
  'player-edit': { storedValues, enter: (driver) => driver.tap(/^Ana Duarte,/) },
  'player-delete': {
    storedValues,
    async enter(driver) {
      await driver.tap(/^Ana Duarte,/);
      await driver.tap('Delete');
    },
  },
  'match-warnings': createMatchState(15, 1),
  'match-custom': createMatchState(12, 0, 'Custom'),
  'match-four-teams': createMatchState(27, 4, '4'),
  'match-too-few': createMatchState(5, 2, '4'),
};
