import * as v from 'valibot';
import {
  MAX_RANDOMNESS,
  MAX_TEAM_COUNT,
  MIN_TEAM_COUNT,
  MIN_TEAM_SIZE,
} from '../../features/limits.js';
import { ratingSchema } from '../../features/players/playerSchema.js';
import { findOverlockedTeam } from '../../features/setups/setupRules.js';
import { teamColorSchema } from '../../features/setups/teamStyle.js';

// These schemas check what the app needs in order to use a value. They leave out the length rules
// for input, so that tightening one of those never makes stored data invalid.

const textSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
const randomnessSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_RANDOMNESS));
const teamCountSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(MIN_TEAM_COUNT),
  v.maxValue(MAX_TEAM_COUNT),
);

const snapshotSchema = v.object({
  id: textSchema,
  name: textSchema,
  rating: ratingSchema,
  isGoalkeeper: v.boolean(),
});

export const storedPlayerSchema = v.object({
  ...snapshotSchema.entries,
  available: v.boolean(),
  createdAt: v.string(),
  updatedAt: v.string(),
});

const teamSchema = v.object({
  index: v.number(),
  name: textSchema,
  color: teamColorSchema,
  playerIds: v.pipe(v.array(v.string()), v.minLength(MIN_TEAM_SIZE)),
  lockedIds: v.array(v.string()),
  strength: v.number(),
});

/** Returns whether each snapshot is in exactly one team and the locks allow a shuffle. */
function isConsistentSetup({ teamCount, teams, players }) {
  const assignedIds = teams.flatMap((team) => team.playerIds);
  const unassignedIds = new Set(players.map((player) => player.id));
  return (
    teams.length === teamCount &&
    teams.every((team, index) => team.index === index) &&
    teams.every((team) => team.lockedIds.every((id) => team.playerIds.includes(id))) &&
    assignedIds.length === players.length &&
    assignedIds.every((id) => unassignedIds.delete(id)) &&
    !findOverlockedTeam(teams)
  );
}

export const storedSetupSchema = v.pipe(
  v.object({
    id: textSchema,
    title: v.string(),
    createdAt: timestampSchema,
    teamCount: teamCountSchema,
    format: v.string(),
    randomness: randomnessSchema,
    teams: v.array(teamSchema),
    players: v.array(snapshotSchema),
    gap: v.number(),
    balanceLabel: v.picklist(['Balanced', 'Close', 'Uneven']),
    isMinimumGap: v.boolean(),
  }),
  v.check(isConsistentSetup),
);

export const SETTING_SCHEMAS = {
  defaultTeamCount: teamCountSchema,
  defaultRandomness: randomnessSchema,
  showRatingsInImage: v.boolean(),
  teamsView: v.picklist(['list', 'pitch']),
  schemaVersion: v.pipe(v.number(), v.integer()),
};

export const DEFAULT_VALUES = {
  players: [],
  setups: [],
  currentSetup: null,
  settings: {
    defaultTeamCount: 2,
    defaultRandomness: 20,
    showRatingsInImage: false,
    teamsView: 'list',
    // 0 means that no version is known, so every migration step runs.
    schemaVersion: 0,
  },
};

/** In write order. `settings` is last because it holds schemaVersion. */
export const STORAGE_KEYS = Object.keys(DEFAULT_VALUES);
