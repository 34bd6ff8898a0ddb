import { MAX_STORED_BYTE_COUNT } from '../../features/limits.js';
import { parseValue, RuleError } from '../../features/RuleError.js';
import { DEFINITION_BY_KEY, STORAGE_KEYS } from './storedKeys.js';

const countStoredBytes = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

/** Throws unless every key has been read. On iOS, any write after a failed read loses that key. */
export function validateLoaded({ unreadKeys }) {
  if (unreadKeys.length === 0) return;
  const message = `unreadKeys must be empty before a change, received ${unreadKeys}`;
  throw new RuleError('dataNotLoaded', message, { key: unreadKeys[0] });
}

/** Checks only the entries that previousEntries lacks, which keeps a tap in a long list quick. */
function validateEntries(key, entries, previousEntries) {
  const { entrySchema, validateEntryCount } = DEFINITION_BY_KEY[key];
  const validEntries = new Set(previousEntries);
  for (const entry of entries) if (!validEntries.has(entry)) parseValue(entrySchema, entry, key);
  if (entries.length > previousEntries.length) validateEntryCount?.(entries.length);
}

/** A value that is over the limit already may still shrink. */
function validateSize(key, value, previousValue) {
  const byteCount = countStoredBytes(value);
  if (byteCount > MAX_STORED_BYTE_COUNT && byteCount > countStoredBytes(previousValue)) {
    const message = `${key} must be at most ${MAX_STORED_BYTE_COUNT} bytes, received ${byteCount}`;
    throw new RuleError('storageFull', message, { key });
  }
}

/**
 * Returns applyChanges(changes), through which every action changes stored state. It applies all
 * of `changes` and schedules their writes, or throws RuleError and applies none.
 */
export function createChangeApplier({ getState, setState }, writer) {
  return function applyChanges(changes) {
    const state = getState();
    validateLoaded(state);
    const changedKeys = STORAGE_KEYS.filter((key) => key in changes && changes[key] !== state[key]);
    for (const key of changedKeys) {
      const { schema } = DEFINITION_BY_KEY[key];
      if (schema) parseValue(schema, changes[key], key);
      else validateEntries(key, changes[key], state[key]);
      validateSize(key, changes[key], state[key]);
    }
    setState(changes);
    changedKeys.forEach(writer.scheduleWrite);
  };
}
