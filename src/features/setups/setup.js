// The accessors and the one updater of a setup. docs/data.md describes its fields.
import { calculateBalance } from '../balancing/strength.js';
import { MAX_TITLE_LENGTH } from '../limits.js';
import { createNameSchema } from '../text.js';

export const setupTitleSchema = createNameSchema({
  maxLength: MAX_TITLE_LENGTH,
  isRequired: false,
});

/** Returns one array of player snapshots per team. */
export function getTeamPlayers({ teams, players }) {
  const playerById = new Map(players.map((player) => [player.id, player]));
  return teams.map((team) => team.playerIds.map((id) => playerById.get(id)));
}

/** Returns one array of player ids per team. */
export function getSplit(setup) {
  return setup.teams.map((team) => team.playerIds);
}

export function calculateSetupBalance(setup) {
  return calculateBalance(getTeamPlayers(setup));
}

/** Returns the ids of the players of `setup` who are in another team, or none, in previousSetup. */
export function listMovedPlayerIds(previousSetup, setup) {
  return setup.teams.flatMap(({ index, playerIds }) =>
    playerIds.filter((id) => !previousSetup.teams[index].playerIds.includes(id)),
  );
}

export function findPlayer(setup, playerId) {
  return setup.players.find((player) => player.id === playerId);
}

export function findTeamOfPlayer(setup, playerId) {
  return setup.teams.find((team) => team.playerIds.includes(playerId));
}

export function isPlayerLocked(setup, playerId) {
  return setup.teams.some((team) => team.lockedIds.includes(playerId));
}

export function hasLocks(setup) {
  return setup.teams.some((team) => team.lockedIds.length > 0);
}

/**
 * Returns `setup` with `changes` to its teams or players, and the stored figures recomputed.
 * isMinimumGap is cleared unless `changes` sets it, so a proof cannot outlive its split.
 */
export function updateSplit(setup, changes) {
  const changedSetup = { ...setup, isMinimumGap: false, ...changes };
  const { totals, gap, label } = calculateSetupBalance(changedSetup);
  return {
    ...changedSetup,
    teams: changedSetup.teams.map((team) => ({ ...team, strength: totals[team.index] })),
    gap,
    balanceLabel: label,
  };
}

/** Returns `teams` without playerId and its lock. */
export function removeFromTeams(teams, playerId) {
  const isOther = (id) => id !== playerId;
  return teams.map((team) => ({
    ...team,
    playerIds: team.playerIds.filter(isOther),
    lockedIds: team.lockedIds.filter(isOther),
  }));
}

/** Returns `teams` with playerId in the team at teamIndex and in no other. */
export function assignToTeam(teams, playerId, teamIndex, { isLocked = false } = {}) {
  return removeFromTeams(teams, playerId).map((team) => {
    if (team.index !== teamIndex) return team;
    const lockedIds = isLocked ? [...team.lockedIds, playerId] : team.lockedIds;
    return { ...team, playerIds: [...team.playerIds, playerId], lockedIds };
  });
}
