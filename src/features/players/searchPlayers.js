import { normalizeText } from '../text.js';

// Letters that Unicode does not decompose into a base letter and an accent.
const BASE_LETTERS = { ø: 'o', ł: 'l', đ: 'd', ð: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

// Combining accents of the Latin, Greek and Cyrillic scripts, and Arabic vowel marks.
const ACCENT_PATTERN = /[\u0300-\u036f\u064b-\u065f]/g;

const searchKeyByPlayer = new WeakMap();

function createSearchKey(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENT_PATTERN, '')
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter]);
}

/** Returns the player's name without case or accents. Equal keys count as the same name. */
export function getSearchKey(player) {
  let searchKey = searchKeyByPlayer.get(player);
  if (searchKey === undefined) {
    searchKey = createSearchKey(player.name);
    searchKeyByPlayer.set(player, searchKey);
  }
  return searchKey;
}

/** Returns the players whose name contains `query`, ignoring case and accents. */
export function searchPlayers(players, query) {
  const queryKey = createSearchKey(normalizeText(query));
  if (queryKey === '') return players;
  return players.filter((player) => getSearchKey(player).includes(queryKey));
}

/** Returns whether a player other than excludedId has `name`, ignoring case and accents. */
export function isNameInUse(players, name, excludedId) {
  const nameKey = createSearchKey(normalizeText(name));
  return (
    nameKey !== '' &&
    players.some((player) => player.id !== excludedId && getSearchKey(player) === nameKey)
  );
}
