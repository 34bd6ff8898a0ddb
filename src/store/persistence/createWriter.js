import { STORAGE_KEYS } from './storedSchemas.js';

/** Returns the value to store for `key`. An entry stays stored while its deletion can be undone. */
function getStoredValue(state, key) {
  const { pendingDeletion } = state;
  return pendingDeletion?.key === key ? [...state[key], pendingDeletion.entry] : state[key];
}

/**
 * Returns the only code that writes the store's keys. Writes run one at a time, always with the
 * latest state. A key whose write fails stays dirty and is retried with the next flush.
 */
export function createWriter({ getState, setState }, storage) {
  const dirtyKeys = new Set();
  const pendingCopyByKey = new Map();
  let lastFlush = Promise.resolve();
  let flushTimeout;

  async function writeKey(key) {
    const copy = pendingCopyByKey.get(key);
    if (copy) {
      await storage.setItem(copy.recoveryKey, copy.rawValue);
      pendingCopyByKey.delete(key);
    }
    await storage.setItem(key, JSON.stringify(getStoredValue(getState(), key)));
  }

  async function writeDirtyKeys() {
    if (getState().loadStatus === 'newerSchema') return false;

    let hasWriteError = false;
    for (const key of STORAGE_KEYS) {
      if (!dirtyKeys.delete(key)) continue;
      try {
        await writeKey(key);
      } catch {
        dirtyKeys.add(key);
        hasWriteError = true;
      }
    }
    if (hasWriteError !== getState().hasWriteError) setState({ hasWriteError });
    return !hasWriteError;
  }

  /** Writes every dirty key. Resolves to whether all writes succeeded. */
  function flush() {
    clearTimeout(flushTimeout);
    lastFlush = lastFlush.then(writeDirtyKeys);
    return lastFlush;
  }

  /** Writes `key` in a later task, so that serializing it does not delay the screen's response. */
  function scheduleWrite(key) {
    dirtyKeys.add(key);
    clearTimeout(flushTimeout);
    flushTimeout = setTimeout(flush, 0);
  }

  /** Makes every write of sourceKey depend on first storing rawValue under recoveryKey. */
  function requireRecoveryCopy({ sourceKey, recoveryKey, rawValue }) {
    pendingCopyByKey.set(sourceKey, { recoveryKey, rawValue });
  }

  return { flush, scheduleWrite, requireRecoveryCopy };
}
