import { normalizeText, removeInvisibleCharacters } from '../text.js';

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

// Combining accents of the Latin, Greek and Cyrillic scripts, and Arabic vowel marks.
const ACCENT_PATTERN = /[\u0300-\u036f\u064b-\u065f]/g;

const APOSTROPHE_PATTERN = /['`´‘’ʻʼ′]/g;
const HYPHEN_PATTERN = /[-\u2010-\u2015]/g;
const WORD_PATTERN = /[^\s.,()"“”\u2010-\u2015-]+/g;
const NON_ASCII_PATTERN = /[^ -~]/;

// By name, because selecting a player replaces the object, and an import repeats the roster's names.
const searchTermsByName = new Map();

function removeAccents(lowerCaseText) {
  return lowerCaseText
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

/** Returns `text` without case, accents, apostrophes and invisible characters. */
export function foldText(text) {
  const foldedText = text.toLowerCase().replace(APOSTROPHE_PATTERN, '');
  if (!NON_ASCII_PATTERN.test(foldedText)) return foldedText;
  return removeAccents(removeInvisibleCharacters(foldedText));
}

function createSearchTerms(name) {
  const foldedName = foldText(name);
  const words = foldedName.match(WORD_PATTERN)?.sort() ?? [foldedName];
  return { text: foldedName.replace(HYPHEN_PATTERN, ''), words, key: words.join(' ') };
}

/**
 * Returns the forms of the player's name that are compared: the folded `text` without hyphens, its
 * `words` in code unit order, and the `key` that joins them.
 */
export function getSearchTerms(player) {
  let searchTerms = searchTermsByName.get(player.name);
  if (searchTerms === undefined) {
    searchTerms = createSearchTerms(player.name);
    searchTermsByName.set(player.name, searchTerms);
  }
  return searchTerms;
}

/** Returns the player's folded name with its words sorted. Equal keys count as the same name. */
export function getSearchKey(player) {
  return getSearchTerms(player).key;
}

/** Returns a Map from each search key to the players who have it. */
export function groupBySearchKey(players) {
  const playersByKey = new Map();
  for (const player of players) {
    const key = getSearchKey(player);
    if (playersByKey.has(key)) playersByKey.get(key).push(player);
    else playersByKey.set(key, [player]);
  }
  return playersByKey;
}

/** Returns the players whose folded name contains every word of `query`, in any order. */
export function searchPlayers(players, query) {
  const queryWords = foldText(normalizeText(query)).replace(HYPHEN_PATTERN, ' ').match(/\S+/g);
  if (queryWords === null) return players;
  return players.filter((player) => {
    const { text } = getSearchTerms(player);
    return queryWords.every((word) => text.includes(word));
  });
}

/** Returns the players who have the same name as `name`. */
export function findPlayersByName(players, name) {
  const { key } = createSearchTerms(normalizeText(name));
  return key === '' ? [] : players.filter((player) => getSearchKey(player) === key);
}

/** Returns whether a player other than excludedId has the same name as `name`. */
export function isNameInUse(players, name, excludedId) {
  return findPlayersByName(players, name).some((player) => player.id !== excludedId);
}
