import * as v from 'valibot';
import { createTeamStyles, TEAM_COLORS, teamColorSchema } from './teamStyle.js';

test.each(['#d32f2f', 'D32f2F', ' #D32F2F '])('accepts the color %j', (text) => {
  expect(v.parse(teamColorSchema, text)).toBe('#D32F2F');
});

test.each(['', '#D32F2', 'D32F2FF', '##D32F2F', 'D32G2F'])('refuses the color %j', (text) => {
  expect(v.is(teamColorSchema, text)).toBe(false);
});

test('gives an added team a color that no kept team has', () => {
  const previousTeams = [
    { name: 'Whites', color: TEAM_COLORS.White },
    { name: 'Blues', color: TEAM_COLORS.Blue },
  ];

  expect(createTeamStyles(3, previousTeams)[2]).toEqual({ name: 'Team 3', color: TEAM_COLORS.Red });
});

test.each([
  [
    ['Reds', 'Blues', 'reds'],
    ['Reds', 'Blues', 'Team 3'],
  ],
  [
    ['Team 2', null],
    ['Team 1', 'Team 2'],
  ],
  [
    ['Team 3', 'Reds', 'Reds'],
    ['Team 1', 'Reds', 'Team 3'],
  ],
])('resolves the remembered names %j to %j', (names, expectedNames) => {
  const styles = names.map((name) => name && { name, color: TEAM_COLORS.Lime });

  expect(createTeamStyles(names.length, styles).map(({ name }) => name)).toEqual(expectedNames);
});
