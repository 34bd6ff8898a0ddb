import { MAX_MATCH_SIZE, MAX_ROSTER_SIZE, MIN_TEAM_SIZE } from '../../features/limits.js';
import { MAX_LIST_LENGTH, MAX_LIST_NAME_COUNT } from '../../features/playerList/parsePlayerList.js';
import { RuleError } from '../../features/RuleError.js';
import { formatInteger } from './format.js';

export const DATA_NAME_BY_KEY = {
  players: 'players',
  setups: 'saved setups',
  currentSetup: 'current teams',
  recentSplits: 'shuffle history',
  settings: 'settings',
};

export const TEAM_NAME_IN_USE_MESSAGE = 'Another team has this name.';

const MESSAGE_BY_CODE = {
  tooManyLocks: ({ teamName }) =>
    `Too many locked players for ${teamName}. Unlock one of its players first.`,
  teamNameInUse: () => TEAM_NAME_IN_USE_MESSAGE,
  invalidValue: () => 'That value cannot be saved, so nothing was changed.',
  noNames: () => 'No names found. Put each name on its own line, or separate them with commas.',
  listTooLong: () =>
    `This text is too long. A list can have up to ${formatInteger(MAX_LIST_LENGTH)} characters.`,
  tooManyNames: ({ nameCount }) =>
    `This list has ${formatInteger(nameCount)} names. Paste up to ${MAX_LIST_NAME_COUNT} at a time.`,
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

/** Returns whether `action` was accepted. onRefused receives a refusal in the user's words. */
export function catchRefusal(action, onRefused) {
  try {
    action();
    return true;
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    onRefused(MESSAGE_BY_CODE[error.code](error.details));
    return false;
  }
}

/** Returns the inline message for an error code of a name schema, or null without a code. */
export function describeNameError(errorCode, maxLength) {
  if (!errorCode) return null;
  return errorCode === 'nameTooLong' ? `Use ${maxLength} characters or fewer.` : 'Enter a name.';
}
