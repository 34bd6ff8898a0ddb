import { PlayerFileError } from './PlayerFileError.js';

// A chat export also starts with a bracket, which a date or time follows.
const JSON_START_PATTERN = /^\s*(?:\{|\[(?!\d+[/.:-]\d))/;

function hasUtf16ByteOrderMark([first, second]) {
  return (first === 0xff && second === 0xfe) || (first === 0xfe && second === 0xff);
}

/** A single zero byte does not count, since UTF-16 has one in each ASCII character. */
function isBinaryByte(byte, index, bytes) {
  return byte === 0 ? bytes[index + 1] === 0 : byte < 0x09 || (byte > 0x0d && byte < 0x20);
}

function createEncodingError(bytes, options) {
  return !hasUtf16ByteOrderMark(bytes) && bytes.some(isBinaryByte)
    ? new PlayerFileError('notText', 'bytes must be text, received binary data', options)
    : new PlayerFileError('notUtf8', 'bytes must be UTF-8, received another encoding', options);
}

function createSyntaxError(text, cause) {
  const message = `bytes must be JSON: ${cause.message}`;
  if (text.trim() === '') return new PlayerFileError('emptyFile', message, { cause });
  if (JSON_START_PATTERN.test(text)) return new PlayerFileError('notJson', message, { cause });
  return new PlayerFileError('plainText', message, { cause, text });
}

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw createEncodingError(bytes, { cause });
  }
}

/** Returns the JSON value in `bytes`, or throws a PlayerFileError that says what they are instead. */
export function decodeJson(bytes) {
  const text = decodeText(bytes);
  // Zero bytes are valid UTF-8, but only binary data and UTF-16 have them.
  if (text.includes('\0')) throw createEncodingError(bytes);
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw createSyntaxError(text, cause);
  }
}
