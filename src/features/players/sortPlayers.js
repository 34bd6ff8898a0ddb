const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

export function compareNames(first, second) {
  return collator.compare(first.name, second.name);
}

export function sortByName(players) {
  return [...players].sort(compareNames);
}

/** Returns sortedPlayers with `player` inserted. Binary search keeps collator calls few. */
export function insertByName(sortedPlayers, player) {
  let lowIndex = 0;
  let highIndex = sortedPlayers.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareNames(sortedPlayers[middleIndex], player) <= 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return [...sortedPlayers.slice(0, lowIndex), player, ...sortedPlayers.slice(lowIndex)];
}
