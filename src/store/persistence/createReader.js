import { STORAGE_KEYS } from './storedKeys.js';

/**
 * Returns the only code that reads the store's keys. readMissingKeys() adds to rawValueByKey the
 * text of each key that it can read, or null for an empty one, and adds to listedKeys.
 */
export function createReader(storage, logError) {
  const listedKeys = new Set();
  const rawValueByKey = new Map();

  async function readKey(key) {
    try {
      const rawValue = await storage.getItem(key);
      // On iOS a key whose read failed is unlisted and reads as null until the app restarts.
      if (rawValue !== null || !listedKeys.has(key)) rawValueByKey.set(key, rawValue);
    } catch (error) {
      logError(`getItem(${key})`, error);
    }
  }

  async function readMissingKeys() {
    try {
      for (const key of await storage.getAllKeys()) listedKeys.add(key);
    } catch (error) {
      // Without a listing, a later null could not be told from an empty key, so nothing is read.
      logError('getAllKeys', error);
      return;
    }
    await Promise.all(STORAGE_KEYS.filter((key) => !rawValueByKey.has(key)).map(readKey));
  }

  return { listedKeys, rawValueByKey, readMissingKeys };
}
