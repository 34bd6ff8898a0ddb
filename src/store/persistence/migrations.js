/**
 * The steps that bring stored values up to date, oldest first. docs/data.md explains how to add
 * one. A step is { version, migrateByKey: { [storageKey]: (value) => value } }, and each function
 * must be idempotent, because an interrupted migration runs again.
 */
export const MIGRATIONS = [
  // Version 1 is the first format, so it converts nothing.
  { version: 1, migrateByKey: {} },
];

export function getSchemaVersion(migrations) {
  return migrations.at(-1).version;
}

/** Applies to the value of `key` every step that is newer than storedVersion. */
export function migrateValue(key, value, storedVersion, migrations) {
  return migrations
    .filter((step) => step.version > storedVersion && step.migrateByKey[key])
    .reduce((migratedValue, step) => step.migrateByKey[key](migratedValue), value);
}
