import { getSearchTerms, groupBySearchKey } from '../players/searchPlayers.js';

const isGuestWord = (word) => /^\+\d$/.test(word);

/** Returns whether each of `prefixes`, which are sorted longest first, begins a different word. */
function hasPrefixes(words, prefixes) {
  const unusedWords = [...words];
  return prefixes.every((prefix) => {
    const index = unusedWords.findIndex((word) => word.startsWith(prefix));
    if (index !== -1) unusedWords.splice(index, 1);
    return index !== -1;
  });
}

/** Returns the players whose words begin with the entry's. A host never matches their guest. */
function findByPrefixes(entry, roster, rosterTerms) {
  const prefixes = [...getSearchTerms(entry).words].sort(
    (first, second) => second.length - first.length,
  );
  const isGuest = prefixes.some(isGuestWord);
  return roster.filter((_, index) => {
    const { text, words } = rosterTerms[index];
    return (
      text.includes(prefixes[0]) &&
      (hasPrefixes(words, prefixes) || hasPrefixes(text.split(' '), prefixes)) &&
      words.some(isGuestWord) === isGuest
    );
  });
}

/** Returns { entry, isRepeated, isSameName, candidates, player } for each entry. */
function createMatches(entries, roster) {
  const rosterTerms = roster.map(getSearchTerms);
  const rosterByKey = groupBySearchKey(roster);
  const matchByEntry = new Map();
  for (const [key, sameEntries] of groupBySearchKey(entries)) {
    const mainEntry = sameEntries.find((entry) => entry.isIncluded) ?? sameEntries[0];
    let prefixCandidates;
    for (const entry of sameEntries) {
      const isRepeated = entry !== mainEntry;
      const isSameName = !isRepeated && rosterByKey.has(key);
      if (!isSameName) prefixCandidates ??= findByPrefixes(entry, roster, rosterTerms);
      const candidates = isSameName ? rosterByKey.get(key) : prefixCandidates;
      matchByEntry.set(entry, { entry, isRepeated, isSameName, candidates, player: null });
    }
  }
  return entries.map((entry) => matchByEntry.get(entry));
}

/** Gives each match its only unmatched candidate, until no match has exactly one. */
function assignOnlyCandidates(matches, matchedPlayers) {
  let previousCount;
  do {
    previousCount = matchedPlayers.size;
    for (const match of matches) {
      match.candidates = match.candidates.filter((player) => !matchedPlayers.has(player));
      if (match.isRepeated || match.candidates.length !== 1) continue;
      match.player = match.candidates.pop();
      matchedPlayers.add(match.player);
    }
  } while (matchedPlayers.size > previousCount);
}

/**
 * Returns { ...entry, playerId, candidateIds, isRepeated } for each entry. playerId is null for a
 * new player, and when the user must choose among candidateIds. No player is matched twice.
 *
 * isRepeated means that another entry has the same name and takes precedence. Such a row is never
 * matched without the user: it offers the remaining candidates or, with none, is unselected.
 */
export function matchPlayerList(entries, roster) {
  const matches = createMatches(entries, roster);
  const sameNameMatches = matches.filter((match) => match.isSameName);
  const includedMatches = matches.filter((match) => match.entry.isIncluded);
  const matchedPlayers = new Set();
  for (const group of [sameNameMatches, includedMatches, matches]) {
    assignOnlyCandidates(group, matchedPlayers);
  }

  return matches.map(({ entry, isRepeated, candidates, player }) => ({
    ...entry,
    isIncluded: entry.isIncluded && (!isRepeated || candidates.length > 0),
    playerId: player?.id ?? null,
    candidateIds: candidates.map((candidate) => candidate.id),
    isRepeated,
  }));
}
