const KEYCAPS_PATTERN = /^(?:\d\ufe0f?\u20e3|🔟)+/u;

// Emoji or chat formatting, a number in Latin, Arabic or Persian digits, a separator, and the rest.
const NUMBERED_PATTERN =
  /^((?:[\p{So}\p{Emoji_Modifier} *_~#([]|\ufe0f|\u200d){0,16})([\d٠-٩۰-۹]{1,3})([ .,;:)\]/*_=>º°ª–—-]*)(.*)$/u;

// What may follow a number without a separator: "3Ana" and "3⚽" are marked, "8pm" is not.
const UNSEPARATED_NAME_PATTERN = /^(?:$|\p{Lu}\p{Ll}|\p{So})/u;

// A doubled dash is decoration, and an asterisk that is closed later starts bold text.
const BULLET_PATTERN = /^(?:[•◦‣⁃∙·●○■□▪▫►➤→]\ufe0f?|[–—-](?![–—-])|\*(?= |[^*]*$)) ?/;

const COLON_END_PATTERN = /[:：][*_]{0,2}$/;

/** Each supported digit block starts at a multiple of 16. */
function parseDigits(digits) {
  return Number(Array.from(digits, (digit) => digit.charCodeAt(0) % 16).join(''));
}

function replaceKeycaps(line) {
  return line.replace(
    KEYCAPS_PATTERN,
    (keycaps) => `${keycaps.replace(/🔟/gu, '10').replace(/\D/g, '')}. `,
  );
}

function parseNumberMark(line) {
  const [, prefix, digits, separator, rest] = NUMBERED_PATTERN.exec(replaceKeycaps(line)) ?? [];
  if (digits === undefined) return null;
  if (separator === '' && !UNSEPARATED_NAME_PATTERN.test(rest)) return null;
  // A time, date or decimal, such as "20:30".
  if (!separator.includes(' ') && /^\d/.test(rest)) return null;

  return {
    type: /[^ ,;]/.test(separator) ? 'number' : 'bareNumber',
    number: parseDigits(digits),
    text: (prefix.replace(/[#([]/g, '') + rest).trim(),
  };
}

export function endsWithColon(line) {
  return COLON_END_PATTERN.test(line);
}

/**
 * Returns { type, number, text } for a normalized line that starts with a list mark, or null.
 * `type` is 'bullet', 'number', or 'bareNumber' when no punctuation sets the number apart. `text`
 * is the line without the mark.
 */
export function parseMark(line) {
  const bullet = BULLET_PATTERN.exec(line)?.[0];
  if (bullet === undefined) return parseNumberMark(line);
  return endsWithColon(line) ? null : { type: 'bullet', text: line.slice(bullet.length) };
}
