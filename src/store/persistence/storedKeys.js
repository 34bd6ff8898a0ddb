import * as v from 'valibot';
import { validateRosterSize } from '../../features/players/roster.js';
import { sortByName } from '../../features/players/sortPlayers.js';
import {
  recentSplitsSchema,
  settingsSchema,
  storedPlayerSchema,
  storedSetupSchema,
} from './storedSchemas.js';

/**
 * Every stored key, for loading and for each change alike. A list of entries with ids has an
 * entrySchema, and any other value a `schema`. The keys are in write order: `settings` is last
 * because it holds schemaVersion.
 */
export const DEFINITION_BY_KEY = {
  players: {
    defaultValue: [],
    entrySchema: storedPlayerSchema,
    sortEntries: sortByName,
    validateEntryCount: validateRosterSize,
  },
  setups: { defaultValue: [], entrySchema: storedSetupSchema },
  currentSetup: { defaultValue: null, schema: v.nullable(storedSetupSchema) },
  recentSplits: { defaultValue: [], schema: recentSplitsSchema },
  settings: {
    defaultValue: {
      defaultTeamCount: 2,
      defaultRandomness: 20,
      showRatingsInImage: false,
      hideRatings: false,
      teamsView: 'list',
      teamStyles: [],
      // 0 means that no version is known, so every migration runs.
      schemaVersion: 0,
    },
    schema: settingsSchema,
  },
};

export const STORAGE_KEYS = Object.keys(DEFINITION_BY_KEY);

export const DEFAULT_VALUES = Object.fromEntries(
  STORAGE_KEYS.map((key) => [key, DEFINITION_BY_KEY[key].defaultValue]),
);
