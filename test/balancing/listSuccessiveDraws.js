import { generateTeams } from '../../src/features/balancing/generateTeams.js';

const HISTORY_LENGTH = 10;

/** Returns the teams, as arrays of players, of drawCount draws that each know the last 10. */
export function listSuccessiveDraws(input, drawCount) {
  const splits = [];
  while (splits.length < drawCount) {
    const recentSplits = splits.slice(-HISTORY_LENGTH).reverse();
    splits.push(generateTeams({ ...input, recentSplits }).teamPlayerIds);
  }
  const findPlayer = (id) => input.players.find((player) => player.id === id);
  return splits.map((split) => split.map((ids) => ids.map(findPlayer)));
}
