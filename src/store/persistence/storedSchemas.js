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
// for input, so that tightening one of those never makes stored data invalid. They keep fields
// that they do not know, which a newer version may have stored.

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

const snapshotSchema = v.looseObject({
  id: textSchema,
  name: textSchema,
  rating: ratingSchema,
  isGoalkeeper: v.boolean(),
});

export const storedPlayerSchema = v.looseObject({
  ...snapshotSchema.entries,
  available: v.boolean(),
  createdAt: v.string(),
  updatedAt: v.string(),
});

const teamStyleSchema = v.looseObject({ name: textSchema, color: teamColorSchema });

const teamSchema = v.looseObject({
  ...teamStyleSchema.entries,
  index: v.number(),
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
  v.looseObject({
    id: textSchema,
    title: v.string(),
    createdAt: timestampSchema,
    savedAt: v.optional(timestampSchema),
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

export const recentSplitsSchema = v.array(
  v.pipe(v.array(v.array(v.string())), v.maxLength(MAX_TEAM_COUNT)),
);

export const settingsSchema = v.looseObject({
  defaultTeamCount: teamCountSchema,
  defaultRandomness: randomnessSchema,
  showRatingsInImage: v.boolean(),
  hideRatings: v.boolean(),
  teamsView: v.picklist(['list', 'pitch']),
  teamStyles: v.array(v.nullable(teamStyleSchema)),
  schemaVersion: v.pipe(v.number(), v.integer()),
});
