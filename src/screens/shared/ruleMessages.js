import { MAX_MATCH_SIZE, MAX_ROSTER_SIZE, MIN_TEAM_SIZE } from '../../features/limits.js';
import { RuleError } from '../../features/RuleError.js';
import { formatInteger } from './format.js';

export const DATA_NAME_BY_KEY = {
  players: 'players',
  setups: 'saved setups',
  currentSetup: 'current teams',
  settings: 'settings',
};

const MESSAGE_BY_CODE = {
  tooManyLocks: ({ teamName }) => `Too many locked players for ${teamName}`,
  teamTooSmall: ({ teamName }) => `${teamName} needs at least ${MIN_TEAM_SIZE} players.`,
  sizesTooUneven: ({ sizes }) =>
    `That would make it ${sizes.join(' v ')}. Teams can differ by 2 players at most, so swap instead.`,
  matchFull: () => `A match can have up to ${MAX_MATCH_SIZE} players.`,
  rosterFull: ({ playerCount }) =>
    `The roster can hold ${formatInteger(MAX_ROSTER_SIZE)} players, and this would make it ${formatInteger(playerCount)}.`,
  storageFull: ({ key }) =>
    `There is no room for this: your ${DATA_NAME_BY_KEY[key]} can use up to 1 MB. Delete some, then try again.`,
  dataNotLoaded: ({ key }) =>
    `Your ${DATA_NAME_BY_KEY[key]} could not be loaded. Choose Retry or Start fresh before making changes.`,
};

/** Runs `action`. When a rule refuses it, passes the reason in the user's words to onRefused. */
export function attemptAction(action, onRefused) {
  try {
    action();
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    onRefused(MESSAGE_BY_CODE[error.code](error.details));
  }
}

/** Returns the inline message for an error code of a name schema, or null without a code. */
export function describeNameError(errorCode, maxLength) {
  if (!errorCode) return null;
  return errorCode === 'nameTooLong' ? `Use ${maxLength} characters or fewer.` : 'Enter a name.';
}
