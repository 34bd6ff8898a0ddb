import { createPlayer } from './createPlayers.js';
import { createGeneratedSetup } from './createSetups.js';

const FIRST_NAMES = 'Ana Ben Chloé Dani Emre Femi Gus Hana Ivo Jo Kai Lena Max Noor Omar'.split(
  ' ',
);
const SYLLABLES = 'ba de fi go ka lu ma no pi ro sa te vi'.split(' ');

/** Returns playerCount players with UUID-length ids, of whom the first availableCount are selected. */
export function createLargeRoster(playerCount, getRandomNumber, availableCount = playerCount) {
  const pickItem = (items) => items[Math.floor(getRandomNumber() * items.length)];
  return Array.from({ length: playerCount }, (_, index) =>
    createPlayer({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      name: `${pickItem(FIRST_NAMES)} Mc${pickItem(SYLLABLES)}${pickItem(SYLLABLES)}${pickItem(SYLLABLES)}`,
      rating: 1 + Math.floor(getRandomNumber() * 19) / 2,
      isGoalkeeper: index % 11 === 0,
      available: index < availableCount,
    }),
  );
}

/** Returns setupCount saved 11v11 setups, one a day, from the first 22 of `players`. */
export function createSavedSetups(setupCount, players) {
  const setup = createGeneratedSetup(players.slice(0, 22), { randomness: 20 });
  return Array.from({ length: setupCount }, (_, index) => ({
    ...setup,
    id: `setup-${index}`,
    title: `Match ${index + 1}`,
    createdAt: new Date(Date.UTC(2026, 0, 1 + index)).toISOString(),
  }));
}
