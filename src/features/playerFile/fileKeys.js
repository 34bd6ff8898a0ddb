import { normalizeText, truncateText } from '../text.js';

const MAX_LISTED_KEY_COUNT = 10;
const MAX_LISTED_KEY_LENGTH = 40;

const ENTRY_KEYS = new Set(['id', 'name', 'rating', 'isgoalkeeper']);

function normalizeKey(key) {
  const lowerCaseKey = key.toLowerCase();
  return ENTRY_KEYS.has(lowerCaseKey) ? lowerCaseKey : lowerCaseKey.trim().replace(/_/g, '');
}

/**
 * Returns a Map, in which keys such as __proto__ are ordinary keys, by lower-case key without
 * underscores. Of `id` and `_id`, the key without the underscore takes precedence.
 */
export function indexByNormalizedKey(object) {
  const valueByKey = new Map();
  for (const key of Object.keys(object)) {
    const normalizedKey = normalizeKey(key);
    if (!valueByKey.has(normalizedKey) || !key.includes('_'))
      valueByKey.set(normalizedKey, object[key]);
  }
  return valueByKey;
}

/** Returns the first distinct keys of `entries` that the import does not read, for display. */
export function listIgnoredKeys(entries) {
  const keys = new Set();
  for (const entry of entries) {
    for (const key of Object.keys(entry)) keys.add(key);
  }
  const ignoredKeys = [...keys]
    .filter((key) => !ENTRY_KEYS.has(normalizeKey(key)))
    .slice(0, MAX_LISTED_KEY_COUNT)
    .map((key) => normalizeText(truncateText(key, MAX_LISTED_KEY_LENGTH)));
  return [...new Set(ignoredKeys)].filter(Boolean);
}
