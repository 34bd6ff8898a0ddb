import { MAX_FILE_BYTE_COUNT } from '../limits.js';

/** A file that is not a player list. `code` names the cause. */
export class PlayerFileError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'PlayerFileError';
    this.code = code;
  }
}

export function validateFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    const message = `byteCount must be at most ${MAX_FILE_BYTE_COUNT}, received ${byteCount}`;
    throw new PlayerFileError('fileTooLarge', message);
  }
}
