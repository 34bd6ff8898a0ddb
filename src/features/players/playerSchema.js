import * as v from 'valibot';
import { MAX_PLAYER_NAME_LENGTH, MAX_RATING, MIN_RATING, RATING_STEP } from '../limits.js';
import { createNameSchema } from '../text.js';

export const NEW_PLAYER_FIELDS = { name: '', rating: 5, isGoalkeeper: false, available: true };

export const playerNameSchema = createNameSchema({ maxLength: MAX_PLAYER_NAME_LENGTH });

/** A rating before it is rounded to a step. The messages are error codes. */
export const ratingRangeSchema = v.pipe(
  v.number('ratingNotNumber'),
  v.minValue(MIN_RATING, 'ratingOutOfRange'),
  v.maxValue(MAX_RATING, 'ratingOutOfRange'),
);

export const ratingSchema = v.pipe(ratingRangeSchema, v.multipleOf(RATING_STEP, 'ratingOffStep'));

/** The fields that the user edits. */
export const playerFieldsSchema = v.object({
  name: playerNameSchema,
  rating: ratingSchema,
  isGoalkeeper: v.boolean(),
  available: v.boolean(),
});

export function roundRating(rating) {
  return Math.round(rating / RATING_STEP) * RATING_STEP;
}

/** Returns the fields that a setup and the export file keep of a player. */
export function createSnapshot({ id, name, rating, isGoalkeeper }) {
  return { id, name, rating, isGoalkeeper };
}
