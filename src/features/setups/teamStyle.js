import * as v from 'valibot';
import { MAX_TEAM_COUNT, MAX_TEAM_NAME_LENGTH } from '../limits.js';
import { parseValue, RuleError } from '../RuleError.js';
import { createNameSchema, normalizeText } from '../text.js';

export const TEAM_COLORS = {
  Red: '#D32F2F',
  Orange: '#FF7A1A',
  Yellow: '#FFD21F',
  Lime: '#B6F02C',
  Green: '#1FBF62',
  Teal: '#00C2B2',
  Cyan: '#00D4FF',
  Blue: '#1F6FEB',
  Purple: '#8B5CF6',
  Pink: '#FF5CA8',
  White: '#FFFFFF',
  Black: '#111111',
};

const DEFAULT_COLORS = [TEAM_COLORS.Red, TEAM_COLORS.Blue, TEAM_COLORS.White, TEAM_COLORS.Purple];

export const teamNameSchema = createNameSchema({ maxLength: MAX_TEAM_NAME_LENGTH });

/** Accepts six hex digits in any letter case, with or without #, and returns #RRGGBB. */
export const teamColorSchema = v.pipe(
  v.string('colorInvalid'),
  v.trim(),
  v.regex(/^#?[\da-f]{6}$/i, 'colorInvalid'),
  v.transform((text) => `#${text.slice(-6).toUpperCase()}`),
);

const teamStyleSchema = v.object({ name: teamNameSchema, color: teamColorSchema });

const createDefaultName = (teamIndex) => `Team ${teamIndex + 1}`;

/** Returns whether a team other than the one at teamIndex has `name`, in any letter case. */
export function isTeamNameInUse(teams, teamIndex, name) {
  const key = normalizeText(name).toLowerCase();
  return teams.some((team, index) => index !== teamIndex && team.name.toLowerCase() === key);
}

/** A default name can collide in turn, so this repeats until no name does. */
function resetCollidingNames(styles) {
  const index = styles.findLastIndex(
    ({ name }, teamIndex) =>
      name !== createDefaultName(teamIndex) && isTeamNameInUse(styles, teamIndex, name),
  );
  if (index === -1) return styles;
  const resetStyles = [...styles];
  resetStyles[index] = { ...styles[index], name: createDefaultName(index) };
  return resetCollidingNames(resetStyles);
}

/**
 * Returns teamCount styles. rememberedStyles has a style or null by team index; a team without one
 * gets its default name and a color that no other team has.
 */
export function createTeamStyles(teamCount, rememberedStyles) {
  const styles = Array.from({ length: teamCount }, (_, teamIndex) => rememberedStyles[teamIndex]);
  for (const [teamIndex, style] of styles.entries()) {
    const unusedColor = [DEFAULT_COLORS[teamIndex], ...DEFAULT_COLORS].find((color) =>
      styles.every((other) => other?.color !== color),
    );
    const { name = createDefaultName(teamIndex), color = unusedColor } = style ?? {};
    styles[teamIndex] = { name, color };
  }
  return resetCollidingNames(styles);
}

/** Returns rememberedStyles with the name and color of `team` at its index. */
export function rememberTeamStyle(rememberedStyles, { index, name, color }) {
  return Array.from({ length: MAX_TEAM_COUNT }, (_, teamIndex) =>
    teamIndex === index ? { name, color } : (rememberedStyles[teamIndex] ?? null),
  );
}

export function styleTeam(setup, teamIndex, style) {
  const { name, color } = parseValue(teamStyleSchema, style, 'style');
  if (isTeamNameInUse(setup.teams, teamIndex, name)) {
    throw new RuleError('teamNameInUse', `style.name must be unique, received ${name}`);
  }
  const teams = setup.teams.map((team) =>
    team.index === teamIndex ? { ...team, name, color } : team,
  );
  return { ...setup, teams };
}
