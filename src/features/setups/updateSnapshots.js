import { updateSplit } from './setup.js';

/**
 * Returns `setup` with the name, rating and role that `players` have for those who are in it, or
 * the same object when none differs. Nobody moves, and the locks stay.
 */
export function updateSnapshots(setup, players) {
  const playerById = new Map(players.map((player) => [player.id, player]));
  const snapshots = setup.players.map((snapshot) => {
    const { name, rating, isGoalkeeper } = playerById.get(snapshot.id) ?? snapshot;
    return { ...snapshot, name, rating, isGoalkeeper };
  });
  const isChanged = (field) =>
    snapshots.some((snapshot, index) => snapshot[field] !== setup.players[index][field]);

  if (isChanged('rating') || isChanged('isGoalkeeper')) {
    return updateSplit(setup, { players: snapshots });
  }
  return isChanged('name') ? { ...setup, players: snapshots } : setup;
}
