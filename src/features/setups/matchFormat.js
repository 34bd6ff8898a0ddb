export const PRESET_TEAM_SIZES = [5, 7, 9, 11];
export const MIN_CUSTOM_TEAM_SIZE = 3;
export const MAX_CUSTOM_TEAM_SIZE = 11;

export function createFormatName(teamSize) {
  return `${teamSize}v${teamSize}`;
}

/** Returns { teamSize, isCustom } for the size of the smallest team, within the custom range. */
export function createDefaultFormat(playerCount, teamCount) {
  const realSize = Math.floor(playerCount / teamCount);
  const teamSize = Math.min(Math.max(realSize, MIN_CUSTOM_TEAM_SIZE), MAX_CUSTOM_TEAM_SIZE);
  return { teamSize, isCustom: !PRESET_TEAM_SIZES.includes(teamSize) };
}
