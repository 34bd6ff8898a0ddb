import { extractInitials } from './extractInitials.js';

const SCOTTISH_FLAG = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';

test.each([
  ['ana', 'A'],
  ['Jan van der Berg', 'JB'],
  ['Γιώργος Καραγκούνης', 'ΓΚ'],
  ['(Big) Sam 🔥', 'BS'],
  ['🔥', '🔥'],
  ['🇧🇷🇵🇹', '🇧🇷'],
  [SCOTTISH_FLAG, SCOTTISH_FLAG],
  ['🏃🏽‍♀️🔥', '🏃🏽‍♀️'],
  ['\u202e🔥', '🔥'],
  ['\u3164\u200b', '?'],
])('extracts from %s the initials %s', (name, expectedInitials) => {
  expect(extractInitials(name)).toBe(expectedInitials);
});
