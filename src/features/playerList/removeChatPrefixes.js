import { normalizeText } from '../text.js';
import { parseMark } from './parseMark.js';

// The time and sender of a copied message: "[10/01, 20:15] Ana: " or "10/01/27, 20:15 - Ana: ".
const CHAT_PREFIX_PATTERN =
  /^\p{Cf}?(?=.{0,24}\d[:.]\d\d)(?:\[[^\]]{4,32}\]|\d{1,4}[./-]\d[^\]]{4,28}? -) [^:]{1,60}: /u;

/** Among several messages, the sender may be the player, so a prefix goes only before a mark. */
export function removeChatPrefixes(rawLines) {
  const texts = rawLines.map((rawLine) => rawLine.replace(CHAT_PREFIX_PATTERN, ''));
  const messageCount = texts.filter((text, index) => text !== rawLines[index]).length;
  if (messageCount <= 1) return texts;
  return texts.map((text, index) => (parseMark(normalizeText(text)) ? text : rawLines[index]));
}
