/**
 * The steps that bring stored values up to date, oldest first. docs/data.md explains how to add
 * one. A step has a `version`, and functions by storage key in either of:
 * - migrateEntryByKey: (entry) => entry, for each entry of a list
 * - migrateByKey: (value, loadedValues) => value, where loadedValues has the earlier keys
 * Each must be idempotent, because an interrupted migration runs again.
 */
export const MIGRATIONS = [
  {
    version: 2,
    migrateByKey: {
      // Version 1 kept the team names and colors in the current teams only.
      settings(settings, { currentSetup }) {
        const teamStyles = currentSetup?.teams.map(({ name, color }) => ({ name, color })) ?? [];
        return { teamStyles, ...settings };
      },
    },
  },
];

export function getSchemaVersion(migrations) {
  return migrations.at(-1).version;
}
