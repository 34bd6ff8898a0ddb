import { getSchemaVersion } from '../persistence/migrations.js';
import { parseSchemaVersion, parseStoredValue } from '../persistence/parseStoredValue.js';
import { createRecoveryKey } from '../persistence/recoveryKeys.js';
import { DEFAULT_VALUES, STORAGE_KEYS } from '../persistence/storedSchemas.js';

/** Returns a Map from each key to its raw value or null. A key whose read fails is left out. */
async function readRawValues(storage, keys) {
  const results = await Promise.allSettled(keys.map(async (key) => storage.getItem(key)));
  return new Map(
    results.flatMap(({ status, value }, index) =>
      status === 'fulfilled' ? [[keys[index], value]] : [],
    ),
  );
}

export function createLoadActions({ getState, setState, writer, storage, migrations }) {
  const schemaVersion = getSchemaVersion(migrations);

  function loadRawValue(key, rawValue, { storedVersion, isVersionKnown }) {
    const { value, isCorrupt } = parseStoredValue(key, rawValue, storedVersion, migrations);
    setState({ [key]: value, unreadKeys: getState().unreadKeys.filter((other) => other !== key) });

    if (isCorrupt) {
      const recoveryKey = createRecoveryKey(key, new Date().toISOString());
      const corruptValue = { sourceKey: key, recoveryKey, rawValue };
      writer.requireRecoveryCopy(corruptValue);
      // Without the settings, a value of a newer schema is indistinguishable from a corrupt one.
      if (isVersionKnown) writer.scheduleWrite(key);
      setState({ corruptValues: [...getState().corruptValues, corruptValue] });
    }
  }

  /** Stores the current schemaVersion once every other key is stored in that version. */
  async function completeMigration() {
    const { settings, unreadKeys } = getState();
    if (settings.schemaVersion === schemaVersion || unreadKeys.length > 0) return;

    const isStored = (key) => getState()[key] !== DEFAULT_VALUES[key];
    STORAGE_KEYS.filter(isStored).forEach(writer.scheduleWrite);
    if (!(await writer.flush())) return;

    setState({ settings: { ...getState().settings, schemaVersion } });
    writer.scheduleWrite('settings');
  }

  function loadRawValues(rawValueByKey) {
    const storedVersion = rawValueByKey.has('settings')
      ? parseSchemaVersion(rawValueByKey.get('settings'))
      : getState().settings.schemaVersion;
    if (storedVersion > schemaVersion) {
      setState({ loadStatus: 'newerSchema' });
      return undefined;
    }

    const isVersionKnown =
      rawValueByKey.has('settings') || !getState().unreadKeys.includes('settings');
    for (const [key, rawValue] of rawValueByKey)
      loadRawValue(key, rawValue, { storedVersion, isVersionKnown });
    setState({ loadStatus: 'ready' });
    return completeMigration();
  }

  return {
    async loadStoredData() {
      await loadRawValues(await readRawValues(storage, STORAGE_KEYS));
    },

    /** Reads the unread keys again. Resolves to whether all keys are now loaded. */
    async retryLoad() {
      const rawValueByKey = await readRawValues(storage, getState().unreadKeys);
      // On iOS, a key whose read failed reads as null afterwards, so null does not mean empty.
      const isUsable = ([key, rawValue]) =>
        rawValue !== null && getState().unreadKeys.includes(key);
      await loadRawValues(new Map([...rawValueByKey].filter(isUsable)));
      return getState().unreadKeys.length === 0;
    },

    /** Gives up the values that could not be read and stores defaults in their place. */
    async startFresh() {
      const { unreadKeys } = getState();
      await loadRawValues(
        new Map(unreadKeys.map((key) => [key, JSON.stringify(DEFAULT_VALUES[key])])),
      );
      unreadKeys.forEach(writer.scheduleWrite);
    },

    flushWrites: writer.flush,
  };
}
