export const PRESET_TEAM_SIZES = [5, 7, 9, 11];
export const MIN_CUSTOM_TEAM_SIZE = 3;
export const MAX_CUSTOM_TEAM_SIZE = 11;

export function createFormatName(teamSize) {
  return `${teamSize}v${teamSize}`;
}

/** Returns the preset closest to the selection's team size, the smaller one on a tie. */
export function findNearestPresetSize(playerCount, teamCount) {
  const getDistance = (presetSize) => Math.abs(presetSize - playerCount / teamCount);
  return PRESET_TEAM_SIZES.reduce((nearest, presetSize) =>
    getDistance(presetSize) < getDistance(nearest) ? presetSize : nearest,
  );
}
