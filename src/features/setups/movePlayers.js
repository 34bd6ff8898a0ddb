import { RuleError } from '../RuleError.js';
import { createEditPreview, listUnlockedPlayers } from './previewEdits.js';
import {
  assignToTeam,
  findPlayer,
  findTeamOfPlayer,
  isPlayerLocked,
  updateSplit,
} from './setup.js';
import { calculateSizeSpread, validateTeams } from './setupRules.js';

const MAX_SIZE_SPREAD = 2;

/** Moves a player, and the player's lock, to the team at teamIndex. */
export function movePlayer(setup, playerId, teamIndex) {
  const isLocked = isPlayerLocked(setup, playerId);
  const teams = assignToTeam(setup.teams, playerId, teamIndex, { isLocked });

  // Removals can leave sizes further apart than the limit; a move that evens them is allowed.
  const sourceSize = findTeamOfPlayer(setup, playerId).playerIds.length;
  const isToSmallerTeam = setup.teams[teamIndex].playerIds.length < sourceSize;
  if (calculateSizeSpread(teams) > MAX_SIZE_SPREAD && !isToSmallerTeam) {
    const sizes = teams.map((team) => team.playerIds.length);
    const message = `team sizes must differ by at most ${MAX_SIZE_SPREAD}, received ${sizes}`;
    throw new RuleError('sizesTooUneven', message, { sizes });
  }
  validateTeams(teams, teamIndex);
  return updateSplit(setup, { teams });
}

/** Swaps a player with partnerId, an unlocked player of another team. A lock moves along. */
export function swapPlayers(setup, playerId, partnerId) {
  const sourceIndex = findTeamOfPlayer(setup, playerId).index;
  const targetIndex = findTeamOfPlayer(setup, partnerId).index;
  const isLocked = isPlayerLocked(setup, playerId);
  const movedTeams = assignToTeam(setup.teams, playerId, targetIndex, { isLocked });
  const teams = assignToTeam(movedTeams, partnerId, sourceIndex);
  validateTeams(teams, targetIndex);
  return updateSplit(setup, { teams });
}

/**
 * Returns { partner, team, gap, teamLosingGoalkeeper } for each unlocked player of another team.
 * Those of the player's role come first, then those whose swap costs no team its last goalkeeper,
 * each by smallest gap.
 */
export function listSwapOptions(setup, playerId) {
  const player = findPlayer(setup, playerId);
  const previewEdit = createEditPreview(setup);
  const hasOtherRole = ({ partner }) => partner.isGoalkeeper !== player.isGoalkeeper;
  const costsGoalkeeper = (option) => option.teamLosingGoalkeeper !== undefined;

  return listUnlockedPlayers(setup)
    .filter(({ team }) => !team.playerIds.includes(playerId))
    .map(({ player: partner, team }) => ({ partner, team, ...previewEdit(player, team, partner) }))
    .sort(
      (first, second) =>
        hasOtherRole(first) - hasOtherRole(second) ||
        costsGoalkeeper(first) - costsGoalkeeper(second) ||
        first.gap - second.gap,
    );
}
