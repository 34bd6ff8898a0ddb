const CHANGED_FIELD_NAMES = ['rating', 'isGoalkeeper', 'available'];

/**
 * Returns `roster` without the change from previousRoster to appliedRoster: added players go, and
 * each changed field returns to its previous value unless it has changed again since.
 */
export function revertPlayerList(roster, previousRoster, appliedRoster) {
  const indexById = (players) => new Map(players.map((player) => [player.id, player]));
  const previousById = indexById(previousRoster);
  const appliedById = indexById(appliedRoster);

  return roster.flatMap((player) => {
    const previous = previousById.get(player.id);
    const applied = appliedById.get(player.id);
    if (applied === previous) return [player];
    if (!previous) return [];
    if (player === applied) return [previous];
    const names = CHANGED_FIELD_NAMES.filter((name) => player[name] === applied[name]);
    return [{ ...player, ...Object.fromEntries(names.map((name) => [name, previous[name]])) }];
  });
}
