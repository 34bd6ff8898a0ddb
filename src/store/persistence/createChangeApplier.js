import { MAX_STORED_BYTE_COUNT } from '../../features/limits.js';
import { RuleError } from '../../features/RuleError.js';
import { STORAGE_KEYS } from './storedSchemas.js';

/** Throws when `value` is too large to store under `key`. Actions that add entries call this. */
export function validateStoredSize(key, value) {
  const byteCount = new TextEncoder().encode(JSON.stringify(value)).length;
  if (byteCount > MAX_STORED_BYTE_COUNT) {
    const message = `${key} must be at most ${MAX_STORED_BYTE_COUNT} bytes, received ${byteCount}`;
    throw new RuleError('storageFull', message, { key });
  }
}

/**
 * Returns applyChanges(changes), through which every action changes stored state. It applies all
 * of `changes` and schedules their writes, or throws and applies none.
 */
export function createChangeApplier({ getState, setState }, writer) {
  return function applyChanges(changes) {
    const changedKeys = STORAGE_KEYS.filter((key) => key in changes);
    const key = changedKeys.find((changedKey) => getState().unreadKeys.includes(changedKey));
    if (key) {
      throw new RuleError('dataNotLoaded', `${key} cannot change before it has been read`, { key });
    }
    setState(changes);
    changedKeys.forEach(writer.scheduleWrite);
  };
}
