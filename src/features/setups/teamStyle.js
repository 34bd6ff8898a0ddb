import * as v from 'valibot';
import { MAX_TEAM_NAME_LENGTH } from '../limits.js';
import { createNameSchema } from '../text.js';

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

/** Returns teamCount styles: those of previousTeams, then defaults in colors not yet in use. */
export function createTeamStyles(teamCount, previousTeams) {
  const styles = previousTeams.slice(0, teamCount).map(({ name, color }) => ({ name, color }));
  for (let teamIndex = styles.length; teamIndex < teamCount; teamIndex += 1) {
    const color = [DEFAULT_COLORS[teamIndex], ...DEFAULT_COLORS].find((candidate) =>
      styles.every((style) => style.color !== candidate),
    );
    styles.push({ name: `Team ${teamIndex + 1}`, color });
  }
  return styles;
}

export function styleTeam(setup, teamIndex, style) {
  const { name, color } = v.parse(teamStyleSchema, style);
  const teams = setup.teams.map((team) =>
    team.index === teamIndex ? { ...team, name, color } : team,
  );
  return { ...setup, teams };
}
