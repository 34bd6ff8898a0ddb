import { extractInitials } from './extractInitials.js';

test.each([
  ['ana', 'A'],
  ['Jan van der Berg', 'JB'],
  ['Γιώργος Καραγκούνης', 'ΓΚ'],
  ['(Big) Sam 🔥', 'BS'],
  ['🔥', '🔥'],
])('extracts from %s the initials %s', (name, expectedInitials) => {
  expect(extractInitials(name)).toBe(expectedInitials);
});
