/**
 * Returns a subset-sum table. table[groupIndex][count] is a bit set in which bit `sum` is 1 when
 * some `count` players of the groups from groupIndex onward have `sum` half points together.
 */
export function createSumTable(groups, maxCount) {
  const row = [1n, ...new Array(maxCount).fill(0n)];
  const table = [[...row]];
  for (const { players, halfPointRating } of [...groups].reverse()) {
    const shift = BigInt(halfPointRating);
    for (let index = 0; index < players.length; index += 1) {
      for (let count = maxCount; count > 0; count -= 1) row[count] |= row[count - 1] << shift;
    }
    table.unshift([...row]);
  }
  return table;
}

/** Returns whether `count` of the players that one table row covers can add up to `sum`. */
export function isSumReachable(row, count, sum) {
  return ((row[count] >> BigInt(sum)) & 1n) === 1n;
}
