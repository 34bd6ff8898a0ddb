/**
 * Returns a subset-sum table. table[playerIndex][count] is a bit set in which bit `sum` is 1 when
 * some `count` players from playerIndex onward have ratings that add up to `sum`.
 */
export function createSumTable(players, maxCount) {
  const table = new Array(players.length + 1);
  table[players.length] = [1n];

  for (let playerIndex = players.length - 1; playerIndex >= 0; playerIndex -= 1) {
    const rating = BigInt(players[playerIndex].rating);
    const nextRow = table[playerIndex + 1];
    const row = [1n];
    for (let count = 1; count <= Math.min(nextRow.length, maxCount); count += 1) {
      row.push((nextRow[count] ?? 0n) | (nextRow[count - 1] << rating));
    }
    table[playerIndex] = row;
  }
  return table;
}

/** Returns whether `count` of the players that one table row covers can add up to `sum`. */
export function isSumReachable(row, count, sum) {
  return ((row[count] >> BigInt(sum)) & 1n) === 1n;
}
