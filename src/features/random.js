import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Returns a replacement for Math.random whose sequence depends on `seed` alone. */
export function createRandom(seed) {
  const generator = mersenne(seed);
  return () => uniformFloat64(generator);
}

/** Returns a copy of `items` in uniformly random order (Fisher–Yates). */
export function shuffleItems(items, getRandomNumber) {
  const shuffledItems = [];
  for (let index = 0; index < items.length; index += 1) {
    const otherIndex = Math.floor(getRandomNumber() * (index + 1));
    shuffledItems[index] = shuffledItems[otherIndex];
    shuffledItems[otherIndex] = items[index];
  }
  return shuffledItems;
}
