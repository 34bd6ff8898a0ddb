import { STORAGE_KEYS } from './storedKeys.js';

/**
 * Returns the only code that writes the store's keys. Writes run one at a time, in the order of
 * STORAGE_KEYS and with the latest value from getStoredValue(state, key). A failure leaves that key
 * and all later ones dirty, so `settings` never gets ahead of the data that it describes.
 */
export function createWriter({ getState, setState }, storage, getStoredValue, logError) {
  const dirtyKeys = new Set();
  const pendingCopyByKey = new Map();
  let lastFlush = Promise.resolve();
  let flushTimeout;

  async function writeRecoveryCopy({ rawValue, sourceKey, recoveryKey, createdAt }) {
    await storage.setItem(recoveryKey, rawValue);
    pendingCopyByKey.delete(sourceKey);
    const copy = { sourceKey, recoveryKey, createdAt };
    setState({ recoveryCopies: [...getState().recoveryCopies, copy] });
  }

  /** Resolves to whether the key is stored. */
  async function writeKey(key) {
    if (!dirtyKeys.delete(key)) return true;
    try {
      if (pendingCopyByKey.has(key)) await writeRecoveryCopy(pendingCopyByKey.get(key));
      await storage.setItem(key, JSON.stringify(getStoredValue(getState(), key)));
      return true;
    } catch (error) {
      logError(`setItem(${key})`, error);
      dirtyKeys.add(key);
      return false;
    }
  }

  async function writeDirtyKeys() {
    let isStored = true;
    for (const key of STORAGE_KEYS) isStored &&= await writeKey(key);
    if (getState().hasWriteError === isStored) setState({ hasWriteError: !isStored });
    return isStored;
  }

  /** Writes every dirty key. Resolves to whether all writes succeeded. */
  function flushWrites() {
    clearTimeout(flushTimeout);
    lastFlush = lastFlush.then(writeDirtyKeys);
    return lastFlush;
  }

  /** Writes `key` in a later task, so that serializing it does not delay the screen's response. */
  function scheduleWrite(key) {
    dirtyKeys.add(key);
    clearTimeout(flushTimeout);
    flushTimeout = setTimeout(flushWrites, 0);
  }

  /** Stores the rawValue of corruptValue under its recoveryKey, and only then its sourceKey. */
  function scheduleRecovery(corruptValue) {
    pendingCopyByKey.set(corruptValue.sourceKey, corruptValue);
    scheduleWrite(corruptValue.sourceKey);
  }

  return { flushWrites, scheduleWrite, scheduleRecovery };
}
