import * as v from 'valibot';
import { playerNameSchema, ratingRangeSchema } from '../players/playerSchema.js';

const MAX_ID_LENGTH = 128;
const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?$/;
const BOOLEAN_BY_TEXT = new Map([
  ['true', true],
  ['false', false],
  ['1', true],
  ['0', false],
]);

/** Converts "7.5" and "7,5" to 7.5, and returns any other value as it is. */
export function coerceNumber(value) {
  const isDecimalText = typeof value === 'string' && DECIMAL_PATTERN.test(value.trim());
  return isDecimalText ? Number(value.replace(',', '.')) : value;
}

function coerceBoolean(value) {
  if (typeof value !== 'string' && typeof value !== 'number') return value ?? undefined;
  return BOOLEAN_BY_TEXT.get(String(value).trim().toLowerCase()) ?? value;
}

/** Only text is an id. A number is usually a row number, which must never match a player. */
function coerceId(value) {
  return (typeof value === 'string' && value.trim()) || undefined;
}

/** Returns an entry's fields in their expected types where the file spells them another way. */
export function coerceEntry(valueByKey) {
  return {
    id: coerceId(valueByKey.get('id')),
    name: valueByKey.get('name') ?? '',
    rating: coerceNumber(valueByKey.get('rating')),
    isGoalkeeper: coerceBoolean(valueByKey.get('isgoalkeeper')),
  };
}

/** The rules for the result of coerceEntry. The messages are error codes. */
export const entrySchema = v.object({
  id: v.optional(v.pipe(v.string(), v.maxLength(MAX_ID_LENGTH, 'idTooLong'))),
  name: playerNameSchema,
  rating: ratingRangeSchema,
  isGoalkeeper: v.optional(v.boolean('roleNotBoolean')),
});
