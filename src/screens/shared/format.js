import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';

/** Returns `value` with at most maxDecimalCount decimals and no trailing zeros. */
export function formatDecimal(value, maxDecimalCount = 2) {
  return String(Number(value.toFixed(maxDecimalCount)));
}

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value) {
  return integerFormat.format(value);
}

/** Returns "1 player" or "2,000 players". */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDate(timestamp) {
  return format(timestamp, isThisYear(timestamp) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

export function formatRole({ isGoalkeeper }) {
  return isGoalkeeper ? 'Goalkeeper' : 'Field';
}

export function formatRoleAndRating(player) {
  return `${formatRole(player)} · ${player.rating}`;
}

/** A setup with a blank title goes by its date. */
export function formatSetupTitle(setup) {
  return setup.title || formatDate(setup.createdAt);
}

/** Returns the line under a setup's title, with the date unless the title shows it. */
export function formatSetupDetails(setup) {
  const date = setup.title && formatDate(setup.createdAt);
  return [date, setup.format, formatCount(setup.players.length, 'player')]
    .filter(Boolean)
    .join(' · ');
}

/** Returns a dated file name. It holds no text from the user, so it is valid everywhere. */
export function formatFileName(subject, extension, date = new Date()) {
  return `levelkick-${subject}-${format(date, 'yyyy-MM-dd')}.${extension}`;
}
