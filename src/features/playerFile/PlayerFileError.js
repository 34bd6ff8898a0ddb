import { MAX_FILE_BYTE_COUNT } from '../limits.js';

/** A file that is not a player list. `code` names the cause; for plainText, `text` is the content. */
export class PlayerFileError extends Error {
  constructor(code, message, { text, ...options } = {}) {
    super(message, options);
    this.name = 'PlayerFileError';
    this.code = code;
    this.text = text;
  }
}

export function validateFileSize(byteCount) {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    const message = `byteCount must be at most ${MAX_FILE_BYTE_COUNT}, received ${byteCount}`;
    throw new PlayerFileError('fileTooLarge', message);
  }
}
