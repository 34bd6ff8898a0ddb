import { mergePlayers } from '../src/features/playerFile/mergePlayers.js';
import sampleFile from './sampleRoster.json';

const KEY_PREFIX = 'sample:';

/** Returns a storage that starts with the sample roster, apart from the data of a plain start. */
export function createSampleStorage({ storage, createId }) {
  const timestamp = new Date().toISOString();
  const samplePlayers = mergePlayers([], sampleFile.players, { createId, timestamp });

  return {
    async getItem(key) {
      const initialValue = key === 'players' ? JSON.stringify(samplePlayers) : null;
      return (await storage.getItem(KEY_PREFIX + key)) ?? initialValue;
    },
    setItem: (key, value) => storage.setItem(KEY_PREFIX + key, value),
    removeItem: (key) => storage.removeItem(KEY_PREFIX + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys
        .filter((key) => key.startsWith(KEY_PREFIX))
        .map((key) => key.slice(KEY_PREFIX.length));
    },
  };
}
