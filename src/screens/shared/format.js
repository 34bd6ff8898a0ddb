import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { getSaveTime } from '../../features/setups/savedSetups.js';

/** Returns `value` with at most one decimal. */
export function formatDecimal(value) {
  return String(Number(value.toFixed(1)));
}

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value) {
  return integerFormat.format(value);
}

/** Returns "1 player" or "2,000 players". */
export function formatCount(count, noun) {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinWithAnd(texts) {
  return texts.length > 1 ? `${texts.slice(0, -1).join(', ')} and ${texts.at(-1)}` : texts[0];
}

/** Returns the non-empty `parts` as one line. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "Thu 7 Jan", with the year unless it is this one. */
export function formatDate(timestamp, { showsWeekday = true, showsTime = false } = {}) {
  const pattern = [
    showsWeekday && 'EEE',
    'd MMM',
    !isThisYear(timestamp) && 'yyyy',
    showsTime && 'HH:mm',
  ];
  return format(timestamp, pattern.filter(Boolean).join(' '));
}

export function formatRole({ isGoalkeeper }) {
  return isGoalkeeper ? 'Goalkeeper' : 'Field';
}

export function formatPlayerDetails(player, showsRatings) {
  return joinDetails(formatRole(player), showsRatings && player.rating);
}

/** Returns a player's accessible label: `parts`, then the rating where it is shown. */
export function formatPlayerLabel(parts, { rating }, showsRatings) {
  return [...parts, ...(showsRatings ? [`rating ${rating}`] : [])].join(', ');
}

/** Returns what an update changes in a player, such as ["Ana → Xavi", "6 → 7"]. */
export function listPlayerChanges(previous, next, showsRatings) {
  return [
    previous.name !== next.name && `${previous.name} → ${next.name}`,
    previous.rating !== next.rating &&
      (showsRatings ? `${previous.rating} → ${next.rating}` : 'New rating'),
    previous.isGoalkeeper !== next.isGoalkeeper && `${formatRole(previous)} → ${formatRole(next)}`,
  ].filter(Boolean);
}

export function formatTeamNames(setup) {
  return setup.teams.map((team) => team.name).join(' v ');
}

/** A saved setup with a blank title goes by the date of its last save. */
export function formatSetupTitle(setup, dateOptions) {
  return setup.title || formatDate(getSaveTime(setup), dateOptions);
}

export function formatSaveStatus(saveTime) {
  return saveTime ? `Saved ${formatDate(saveTime, { showsWeekday: false })}` : 'Not saved';
}

/** Returns a dated file name. It holds no text from the user, so it is valid everywhere. */
export function formatFileName(subject, extension, date = new Date()) {
  return `levelkick-${subject}-${format(date, 'yyyy-MM-dd')}.${extension}`;
}
