import { lockPlayer } from '../../src/features/setups/lockPlayers.js';
import { listSwapOptions, movePlayer, swapPlayers } from '../../src/features/setups/movePlayers.js';
import { findPlayer } from '../../src/features/setups/setup.js';
import { failSharing, stallCapture } from '../support/faults.js';
import {
  createMonochromeSetup,
  createSampleSetup,
  createUnusualSetup,
  SAMPLE_PLAYERS,
} from '../support/sampleData.js';

const setup = createSampleSetup(14);
const lockedSetup = lockPlayer(setup, setup.teams[0].playerIds[2], 0).setup;
const fieldPlayerId = setup.teams[0].playerIds.find((id) => !findPlayer(setup, id).isGoalkeeper);
const unevenSidesSetup = movePlayer(setup, fieldPlayerId, 1);
const monochromeSetup = createMonochromeSetup(14);
const strongPlayerId = SAMPLE_PLAYERS.find(({ name }) => name === 'Ivo Petrov').id;
const worstSwap = listSwapOptions(monochromeSetup, strongPlayerId).findLast(
  ({ partner }) => !partner.isGoalkeeper,
);
const unevenSetup = swapPlayers(monochromeSetup, strongPlayerId, worstSwap.partner.id);

/** Returns a state on Teams. Each step is a button's name or a function of the driver. */
export function createTeamsState(currentSetup, { teamsView = 'list', steps = [], ...values } = {}) {
  return {
    storedValues: { players: SAMPLE_PLAYERS, currentSetup, settings: { teamsView }, ...values },
    async enter(driver) {
      for (const step of [/^Current teams/, ...steps]) {
        await (typeof step === 'function' ? step(driver) : driver.tap(step));
      }
    },
  };
}

const createPitchState = (currentSetup) => createTeamsState(currentSetup, { teamsView: 'pitch' });
const createSheetState = (...steps) => createTeamsState(setup, { steps });
const typeText = (label, text) => (driver) => driver.type(label, text);

export const TEAMS_STATES = {
  teams: createTeamsState(lockedSetup),
  'teams-uneven': createTeamsState(unevenSetup),
  'teams-uneven-sides': createTeamsState(unevenSidesSetup),
  'teams-suggestion-applied': createTeamsState(unevenSetup, { steps: [/^Swap .* for /] }),
  'teams-unequal': createTeamsState({ ...createSampleSetup(15, 2, 4), title: '' }),
  'teams-three': createTeamsState(createSampleSetup(24, 3)),
  'teams-three-hidden': createTeamsState(createSampleSetup(23, 3), {
    settings: { hideRatings: true },
  }),
  'teams-four': createTeamsState(createSampleSetup(28, 4), { setups: [createSampleSetup(28, 4)] }),
  'teams-removed': createSheetState(/^Ben Okafor,/, 'Remove from this match'),
  'teams-no-pitch': createTeamsState(createUnusualSetup(30, 2), { steps: ['Pitch view'] }),
  'teams-unusual-names': createTeamsState(createUnusualSetup(13, 4)),
  'teams-unchanged': createTeamsState({ ...setup, randomness: 0 }, { steps: ['Shuffle'] }),
  'teams-share-busy': createSheetState(stallCapture, 'Share image'),
  'teams-share-failed': createSheetState(failSharing, 'Share image', (driver) =>
    driver.waitForText('Could not create image'),
  ),
  pitch: createPitchState(lockedSetup),
  'pitch-black-white': createPitchState(createMonochromeSetup(10)),
  'pitch-two-a-side': createPitchState(createSampleSetup(4)),
  'pitch-no-goalkeeper': createPitchState(createSampleSetup(10, 2, 0)),
  'pitch-fourteen': createPitchState(createSampleSetup(28, 2, 4)),
  'pitch-unusual-names': createPitchState(createUnusualSetup(17, 3)),
  'sheet-player': createSheetState(/^Ben Okafor,/),
  'sheet-player-unusual': createTeamsState(createUnusualSetup(13, 4), { steps: [/^Maximiliano/] }),
  'sheet-swap': createSheetState(/^Ben Okafor,/, 'Swap with…'),
  'sheet-move-blocked': createTeamsState(unevenSidesSetup, {
    steps: [/, Reds, Goalkeeper/, 'Move to team…', 'Move to Blues'],
  }),
  'sheet-locked': createSheetState(/, Reds, Goalkeeper/, 'Lock to Blues'),
  'sheet-style': createSheetState(/^Reds, strength/),
  'sheet-style-errors': createSheetState(
    /^Reds, strength/,
    (driver) => driver.select('Black'),
    typeText('Name', 'Blues'),
    typeText('Hex color', '12G'),
    'Apply',
  ),
  'sheet-save': createTeamsState({ ...setup, title: '' }, { steps: ['Save'] }),
  'sheet-update': createTeamsState(setup, { setups: [setup], steps: ['Save'] }),
  'sheet-late-player': createSheetState('Add a late player'),
  'sheet-late-new-player': createSheetState('Add a late player', typeText('Name', 'Sam')),
  'sheet-late-known-player': createSheetState('Add a late player', typeText('Name', 'Uma Rao')),
  'sheet-edit-player': createSheetState(/^Ben Okafor,/, 'Edit player', (driver) =>
    driver.waitForText('Role'),
  ),
  'sheet-randomness': createSheetState('Randomness 20%'),
};
