import { lockPlayer } from '../../src/features/setups/lockPlayers.js';
import { movePlayer } from '../../src/features/setups/movePlayers.js';
import { failSharing, stallCapture } from '../support/faults.js';
import { createSampleSetup, createUnusualSetup, SAMPLE_PLAYERS } from '../support/sampleData.js';

const setup = createSampleSetup(14);
const lockedSetup = lockPlayer(setup, setup.teams[0].playerIds[2], 0).setup;
const unevenSetup = movePlayer(setup, setup.teams[0].playerIds[1], 1);

/** Returns a state on Teams. Each step is a button's name or a function of the phone. */
export function createTeamsState(currentSetup, { teamsView = 'list', steps = [], ...values } = {}) {
  return {
    storedValues: { players: SAMPLE_PLAYERS, currentSetup, settings: { teamsView }, ...values },
    async enter(phone) {
      for (const step of [/^Current teams/, ...steps]) {
        await (typeof step === 'function' ? step(phone) : phone.tap(step));
      }
    },
  };
}

const createPitchState = (currentSetup) => createTeamsState(currentSetup, { teamsView: 'pitch' });
const createSheetState = (...steps) => createTeamsState(setup, { steps });
const typeText = (label, text) => (phone) => phone.type(label, text);

export const TEAMS_STATES = {
  teams: createTeamsState(lockedSetup),
  'teams-uneven': createTeamsState(unevenSetup),
  'teams-three': createTeamsState(createSampleSetup(16, 3)),
  'teams-four': createTeamsState(createSampleSetup(20, 4)),
  'teams-unusual-names': createTeamsState(createUnusualSetup(13, 4)),
  'teams-unchanged': createTeamsState({ ...setup, randomness: 0 }, { steps: ['Shuffle'] }),
  'teams-share-busy': createSheetState(
    // The teams fade in on animation frames, which stallCapture stops.
    (phone) => phone.page.waitForTimeout(500),
    stallCapture,
    'Share image',
  ),
  'teams-share-failed': createSheetState(failSharing, 'Share image', (phone) =>
    phone.waitForText('Could not create image'),
  ),
  pitch: createPitchState(lockedSetup),
  'pitch-two-a-side': createPitchState(createSampleSetup(4)),
  'pitch-no-goalkeeper': createPitchState(createSampleSetup(10, 2, 0)),
  'pitch-fourteen': createPitchState(createSampleSetup(28, 2, 4)),
  'pitch-unusual-names': createPitchState(createUnusualSetup(17, 3)),
  'sheet-player': createSheetState(/^Ben Okafor,/),
  'sheet-player-unusual': createTeamsState(createUnusualSetup(13, 4), { steps: [/^Maximiliano/] }),
  'sheet-swap': createSheetState(/^Ben Okafor,/, 'Swap with…'),
  'sheet-move-blocked': createTeamsState(unevenSetup, {
    steps: [/, Reds, Goalkeeper/, 'Move to team…', 'Move to Blues'],
  }),
  'sheet-locked': createSheetState(/, Reds, Goalkeeper/, 'Lock to Blues'),
  'sheet-style': createSheetState(/^Reds, strength/),
  'sheet-style-errors': createSheetState(
    /^Reds, strength/,
    (phone) => phone.select('Black'),
    typeText('Name', ''),
    typeText('Hex color', '12G'),
    'Apply',
  ),
  'sheet-save': createTeamsState({ ...setup, title: '' }, { steps: ['Save'] }),
  'sheet-update': createTeamsState(setup, { setups: [setup], steps: ['Save'] }),
  'sheet-late-player': createSheetState('Add a late player'),
  'sheet-late-new-player': createSheetState('Add a late player', typeText('Name', 'Sam')),
  'sheet-randomness': createSheetState('Randomness 20%'),
};
