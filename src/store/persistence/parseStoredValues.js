import * as v from 'valibot';
import { getSchemaVersion } from './migrations.js';
import { DEFAULT_VALUES, DEFINITION_BY_KEY, STORAGE_KEYS } from './storedKeys.js';

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

// Each parser returns { value, isCorrupt }, with the valid part of `json` as the value.

function parseEntries(json, { entrySchema, sortEntries = (entries) => entries }) {
  const entryById = new Map();
  for (const entry of json) {
    const { success, output } = v.safeParse(entrySchema, entry, { abortEarly: true });
    if (success && !entryById.has(output.id)) entryById.set(output.id, output);
  }
  return { value: sortEntries([...entryById.values()]), isCorrupt: entryById.size < json.length };
}

function parseFields(json, { schema, defaultValue }) {
  const value = { ...defaultValue, ...json };
  const invalidNames = Object.keys(schema.entries).filter(
    (name) => !v.is(schema.entries[name], value[name]),
  );
  for (const name of invalidNames) value[name] = defaultValue[name];
  return { value, isCorrupt: invalidNames.length > 0 };
}

function parseWhole(json, { schema, defaultValue }) {
  const { success, output } = v.safeParse(schema, json);
  return { value: success ? output : defaultValue, isCorrupt: !success };
}

/** Returns how a key's value is parsed, and emptyJson, which replaces one of the wrong type. */
function getFormat({ entrySchema, defaultValue }) {
  if (entrySchema) return { parse: parseEntries, hasType: Array.isArray, emptyJson: [] };
  if (isRecord(defaultValue)) return { parse: parseFields, hasType: isRecord, emptyJson: {} };
  return { parse: parseWhole, hasType: () => true, emptyJson: defaultValue };
}

/** Returns { json, isCorrupt } for the text stored under `key`, which is null for an empty key. */
function decodeValue(key, rawValue, logError) {
  const { hasType, emptyJson } = getFormat(DEFINITION_BY_KEY[key]);
  if (rawValue === null) return { json: emptyJson, isCorrupt: false };
  try {
    const json = JSON.parse(rawValue);
    if (hasType(json)) return { json, isCorrupt: false };
  } catch (error) {
    logError(`JSON.parse(${key})`, error);
  }
  return { json: emptyJson, isCorrupt: true };
}

/** An entry whose migration throws becomes null, which the entry schema counts as corrupt. */
function applyMigration(step, key, json, loadedValues, logError) {
  const migratedJson = step.migrateByKey?.[key] ? step.migrateByKey[key](json, loadedValues) : json;
  if (!step.migrateEntryByKey?.[key]) return migratedJson;
  return migratedJson.map((entry) => {
    try {
      return step.migrateEntryByKey[key](entry);
    } catch (error) {
      logError(`migration ${step.version} of an entry of ${key}`, error);
      return null;
    }
  });
}

/**
 * Migrates and validates the texts of rawValueByKey, a Map. Returns null when they are of a newer
 * schema, and otherwise:
 * - values: every key's valid part or default
 * - unreadKeys: the keys that the Map lacks, or whose migration threw as a whole
 * - corruptKeys: the keys of which something was left out
 * - migratedKeys: the keys whose stored text is of an older version
 */
export function parseStoredValues(rawValueByKey, migrations, logError) {
  const readKeys = STORAGE_KEYS.filter((key) => rawValueByKey.has(key));
  const decodedByKey = new Map(
    readKeys.map((key) => [key, decodeValue(key, rawValueByKey.get(key), logError)]),
  );
  const versionField = decodedByKey.get('settings')?.json.schemaVersion;
  const storedVersion = Number.isInteger(versionField) ? versionField : 0;
  const schemaVersion = getSchemaVersion(migrations);
  if (storedVersion > schemaVersion) return null;

  const steps = migrations.filter((step) => step.version > storedVersion);
  const values = { ...DEFAULT_VALUES };
  const unreadKeys = new Set(STORAGE_KEYS);
  const corruptKeys = [];
  for (const [key, decoded] of decodedByKey) {
    const definition = DEFINITION_BY_KEY[key];
    try {
      const json = steps.reduce(
        (stepJson, step) => applyMigration(step, key, stepJson, values, logError),
        decoded.json,
      );
      const { value, isCorrupt } = getFormat(definition).parse(json, definition);
      values[key] = value;
      unreadKeys.delete(key);
      if (isCorrupt || decoded.isCorrupt) corruptKeys.push(key);
    } catch (error) {
      logError(`migration of ${key}`, error);
    }
  }

  const isMigrated = (key) =>
    steps.some(
      (step) => key === 'settings' || step.migrateByKey?.[key] || step.migrateEntryByKey?.[key],
    );
  return {
    values: { ...values, settings: { ...values.settings, schemaVersion } },
    unreadKeys: [...unreadKeys],
    corruptKeys,
    migratedKeys: STORAGE_KEYS.filter(isMigrated),
  };
}
