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
    async enter(phone) {
      await phone.tap('Make teams');
      if (choice) await phone.select(choice);
    },
  };
}

async function startAdding(phone, name) {
  await phone.tap('Add player');
  await phone.type('Name', name);
}

function createAddState(name, buttonName) {
  return {
    storedValues,
    async enter(phone) {
      await startAdding(phone, name);
      if (buttonName) await phone.tap(buttonName);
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
  'roster-none-selected': { storedValues, enter: (phone) => phone.tap('Select none') },
  'roster-no-results': { storedValues, enter: (phone) => phone.type('Search players', 'Zinedine') },
  'roster-swiping': {
    storedValues,
    enter: (phone) => phone.swipeLeft(/^Ben Okafor,/, 130, { isHeld: true }),
  },
  'roster-deleted': {
    storedValues,
    async enter(phone) {
      await phone.swipeLeft(/^Ben Okafor,/, 200);
      await phone.waitForText('Ben Okafor deleted');
    },
  },
  'player-add': createAddState('Mia Novak'),
  'player-add-duplicate': createAddState('Sam K'),
  'player-add-another': createAddState('Mia Novak', 'Save & add another'),
  'player-add-error': createAddState('', 'Save'),
  'player-discard': createAddState('Mia', 'Close'),
  'player-edit': { storedValues, enter: (phone) => phone.tap(/^Ana Duarte,/) },
  'player-delete': {
    storedValues,
    async enter(phone) {
      await phone.tap(/^Ana Duarte,/);
      await phone.tap('Delete');
    },
  },
  'match-warnings': createMatchState(15, 1),
  'match-custom': createMatchState(12, 0, 'Custom'),
  'match-four-teams': createMatchState(27, 4, '4'),
  'match-too-few': createMatchState(5, 2, '4'),
};
