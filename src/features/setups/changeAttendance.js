import { createSnapshot } from '../players/playerSchema.js';
import { countGoalkeepers } from '../players/roster.js';
import { assignToTeam, getTeamPlayers, removeFromTeams, updateSplit } from './setup.js';
import { validateMatchSize, validateTeams } from './setupRules.js';

/** Returns the smallest teams; for a goalkeeper, only those without one when there are any. */
function listCandidateTeams(setup, player) {
  const smallestSize = Math.min(...setup.teams.map((team) => team.playerIds.length));
  const smallestTeams = setup.teams.filter((team) => team.playerIds.length === smallestSize);
  const teamPlayers = getTeamPlayers(setup);
  const teamsWithoutGoalkeeper = smallestTeams.filter(
    (team) => countGoalkeepers(teamPlayers[team.index]) === 0,
  );
  return player.isGoalkeeper && teamsWithoutGoalkeeper.length > 0
    ? teamsWithoutGoalkeeper
    : smallestTeams;
}

/** Adds `player`, who is not in the setup, to the weakest candidate team, and moves nobody else. */
export function addLatePlayer(setup, player) {
  const players = [...setup.players, createSnapshot(player)];
  validateMatchSize(players.length);

  const weakestTeam = listCandidateTeams(setup, player).reduce((weakest, team) =>
    team.strength < weakest.strength ? team : weakest,
  );
  const teams = assignToTeam(setup.teams, player.id, weakestTeam.index);
  return updateSplit(setup, { players, teams });
}

/** Removes a player from the setup and moves nobody else. */
export function removePlayer(setup, playerId) {
  const teams = removeFromTeams(setup.teams, playerId);
  validateTeams(teams);
  return updateSplit(setup, {
    teams,
    players: setup.players.filter((player) => player.id !== playerId),
  });
}
