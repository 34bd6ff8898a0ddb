import { createReader } from '../persistence/createReader.js';
import { parseStoredValues } from '../persistence/parseStoredValues.js';
import { createRecoveryKey, listRecoveryCopies } from '../persistence/recoveryKeys.js';

export function createLoadActions({ getState, setState, writer, storage, migrations, logError }) {
  const { listedKeys, rawValueByKey, readMissingKeys } = createReader(storage, logError);
  const isLoaded = () => getState().unreadKeys.length === 0;

  function describeCorruptValue(sourceKey, value) {
    const createdAt = new Date().toISOString();
    return {
      sourceKey,
      createdAt,
      recoveryKey: createRecoveryKey(sourceKey, createdAt),
      rawValue: rawValueByKey.get(sourceKey),
      loadedCount: Array.isArray(value) ? value.length : 0,
    };
  }

  /** Shows what has been read. Nothing is written, not even a repair, until that is everything. */
  function loadReadValues() {
    const result = parseStoredValues(rawValueByKey, migrations, logError);
    if (!result) {
      setState({ loadStatus: 'newerSchema' });
      return;
    }
    const { values, unreadKeys, corruptKeys, migratedKeys } = result;
    const recoveryCopies = listRecoveryCopies([...listedKeys]);
    setState({ ...values, unreadKeys, recoveryCopies, loadStatus: 'ready' });
    if (!isLoaded()) return;

    const corruptValues = corruptKeys.map((key) => describeCorruptValue(key, values[key]));
    setState({ corruptValues });
    corruptValues.forEach(writer.scheduleRecovery);
    migratedKeys.forEach(writer.scheduleWrite);
    rawValueByKey.clear();
  }

  return {
    /** Reads the keys that have not been read yet. Resolves to whether all are now loaded. */
    async loadStoredData() {
      await readMissingKeys();
      // An earlier call or resetUnreadKeys may have finished meanwhile, and changes followed it.
      if (!isLoaded()) loadReadValues();
      return isLoaded();
    },

    /** Discards the values that could not be loaded, and stores defaults under their keys. */
    resetUnreadKeys() {
      const { unreadKeys } = getState();
      if (isLoaded()) return;
      for (const key of unreadKeys) rawValueByKey.set(key, null);
      loadReadValues();
      if (isLoaded()) unreadKeys.forEach(writer.scheduleWrite);
    },
  };
}
