import * as v from 'valibot';
import { sortByName } from '../../features/players/sortPlayers.js';
import { migrateValue } from './migrations.js';
import {
  DEFAULT_VALUES,
  SETTING_SCHEMAS,
  storedPlayerSchema,
  storedSetupSchema,
} from './storedSchemas.js';

function parseEntries(schema, json) {
  const entries = v.parse(v.array(v.unknown()), json);
  const entryById = new Map();
  for (const entry of entries) {
    const { success, output } = v.safeParse(schema, entry, { abortEarly: true });
    if (success && !entryById.has(output.id)) entryById.set(output.id, output);
  }
  return { value: [...entryById.values()], isCorrupt: entryById.size < entries.length };
}

function parseSettings(json) {
  const storedSettings = v.parse(v.record(v.string(), v.unknown()), json);
  const value = { ...DEFAULT_VALUES.settings };
  let isCorrupt = false;
  for (const [name, schema] of Object.entries(SETTING_SCHEMAS)) {
    if (v.is(schema, storedSettings[name])) value[name] = storedSettings[name];
    else isCorrupt ||= name in storedSettings;
  }
  return { value, isCorrupt };
}

/** Each parser returns the valid part of a value, or throws when no part is usable. */
const PARSER_BY_KEY = {
  players(json) {
    const { value, isCorrupt } = parseEntries(storedPlayerSchema, json);
    return { value: sortByName(value), isCorrupt };
  },
  setups: (json) => parseEntries(storedSetupSchema, json),
  currentSetup: (json) => ({
    value: v.parse(v.nullable(storedSetupSchema), json),
    isCorrupt: false,
  }),
  settings: parseSettings,
};

/**
 * Migrates and validates the raw text stored under `key`. Returns { value, isCorrupt }, where
 * `value` holds whatever was valid and isCorrupt says that something was left out.
 */
export function parseStoredValue(key, rawValue, storedVersion, migrations) {
  if (rawValue === null) return { value: DEFAULT_VALUES[key], isCorrupt: false };
  try {
    return PARSER_BY_KEY[key](migrateValue(key, JSON.parse(rawValue), storedVersion, migrations));
  } catch {
    return { value: DEFAULT_VALUES[key], isCorrupt: true };
  }
}

/** Returns the schemaVersion in the raw `settings` text, or 0 when there is none. */
export function parseSchemaVersion(rawSettings) {
  return parseStoredValue('settings', rawSettings, 0, []).value.schemaVersion;
}
