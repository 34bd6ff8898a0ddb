export const MIN_RATING = 1;
export const MAX_RATING = 10;
export const RATING_STEP = 0.5;

export const MIN_TEAM_COUNT = 2;
export const MAX_TEAM_COUNT = 4;
export const MIN_TEAM_SIZE = 2;
export const MIN_MATCH_SIZE = MIN_TEAM_COUNT * MIN_TEAM_SIZE;
export const MAX_RANDOMNESS = 100;

// Text lengths are counted in code points.
export const MAX_PLAYER_NAME_LENGTH = 40;
export const MAX_TEAM_NAME_LENGTH = 24;
export const MAX_TITLE_LENGTH = 40;

/** Keeps the stored roster below MAX_STORED_BYTE_COUNT. */
export const MAX_ROSTER_SIZE = 2000;

/** Keeps the shared image within the height that iOS can capture. */
export const MAX_MATCH_SIZE = 100;

/** Android's AsyncStorage writes larger values, then may fail to read them. */
export const MAX_STORED_BYTE_COUNT = 1_000_000;

export const MAX_FILE_BYTE_COUNT = 1_048_576;
