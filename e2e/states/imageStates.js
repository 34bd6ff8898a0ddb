import {
  createMonochromeSetup,
  createSampleSetup,
  createUnusualSetup,
} from '../support/sampleData.js';
import { createTeamsState } from './teamsStates.js';

const SETUPS_FOR_BOTH_VIEWS = {
  '5v5-black-white': createMonochromeSetup(10),
  '7v7': createSampleSetup(14),
  '8v7': createSampleSetup(15),
  '11v11': createUnusualSetup(22, 2),
  'three-unequal': createUnusualSetup(17, 3),
  'four-of-11': createUnusualSetup(44, 4),
};

/** The states on Teams from which an image is shared. */
export const IMAGE_STATES = {
  ...Object.fromEntries(
    Object.entries(SETUPS_FOR_BOTH_VIEWS).flatMap(([name, setup]) =>
      ['list', 'pitch'].map((teamsView) => [
        `${teamsView}-${name}`,
        createTeamsState(setup, { teamsView }),
      ]),
    ),
  ),
  'list-100-in-two': createTeamsState(createUnusualSetup(100, 2)),
  'list-100-in-four': createTeamsState(createUnusualSetup(100, 4)),
  'pitch-four-of-14': createTeamsState(createUnusualSetup(56, 4), { teamsView: 'pitch' }),
  'pitch-three-of-14': createTeamsState(createUnusualSetup(42, 3), { teamsView: 'pitch' }),
  'list-with-ratings': createTeamsState(createSampleSetup(14), {
    settings: { showRatingsInImage: true },
  }),
};
