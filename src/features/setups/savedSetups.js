/** A setup that schema version 1 stored has no savedAt. */
export function getSaveTime(setup) {
  return setup.savedAt ?? setup.createdAt;
}

export function sortByLastSave(setups) {
  return [...setups].sort(
    (first, second) => Date.parse(getSaveTime(second)) - Date.parse(getSaveTime(first)),
  );
}

function createContentKey({ title, teams, players }) {
  return JSON.stringify([
    title,
    teams.map(({ name, color, playerIds, lockedIds }) => [
      [name, color],
      [...playerIds].sort(),
      [...lockedIds].sort(),
    ]),
    players.map(({ id, name, rating, isGoalkeeper }) => [id, name, rating, isGoalkeeper]).sort(),
  ]);
}

/** Returns the entry of savedSetups that holds `setup` as it is now, if any. */
export function findSavedCopy(savedSetups, setup) {
  const savedSetup = savedSetups.find(({ id }) => id === setup.id);
  return savedSetup && createContentKey(savedSetup) === createContentKey(setup) ? savedSetup : null;
}
