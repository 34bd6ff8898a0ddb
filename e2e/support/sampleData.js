import { readFileSync } from 'node:fs';
import { createRandom } from '../../src/features/random.js';
import { TEAM_COLORS } from '../../src/features/setups/teamStyle.js';
import { createLargeRoster } from '../../test/createLargeData.js';
import { createPlayer } from '../../test/createPlayers.js';
import { createGeneratedSetup } from '../../test/createSetups.js';

export const SAMPLE_FILE_TEXT = readFileSync(
  new URL('../../dev/sampleRoster.json', import.meta.url),
  'utf8',
);

/** 28 players; the first 4 are goalkeepers. */
export const SAMPLE_PLAYERS = JSON.parse(SAMPLE_FILE_TEXT).players.map(createPlayer);

/** Returns playerCount of the sample players, goalkeeperCount of them goalkeepers. */
function selectSamplePlayers(playerCount, goalkeeperCount = 2) {
  return [...SAMPLE_PLAYERS.slice(0, goalkeeperCount), ...SAMPLE_PLAYERS.slice(4)].slice(
    0,
    playerCount,
  );
}

/** Returns the whole sample roster with that selection available. */
export function createSampleRoster(playerCount, goalkeeperCount) {
  const selectedPlayers = selectSamplePlayers(playerCount, goalkeeperCount);
  return SAMPLE_PLAYERS.map((player) => ({
    ...player,
    available: selectedPlayers.includes(player),
  }));
}

const UNUSUAL_NAMES = [
  'Maximiliano Alessandro de la Cruz Romero',
  'محمد عبد الرحمن الفارسي',
  '欧阳明月',
  'Wolfeschlegelsteinhausenbergerdorffsenio',
  '⚽ Golazo 🔥',
  'Александр Головин',
  'Nguyễn Quang Hải',
  'Γιώργος Καραγκούνης',
];

/** Returns playerCount players, the first of them with 40-character and non-Latin names. */
export function createUnusualPlayers(playerCount) {
  return createLargeRoster(playerCount, createRandom(7)).map((player, index) => ({
    ...player,
    name: UNUSUAL_NAMES[index] ?? player.name,
  }));
}

const createStyles = (colorNameByTeamName) =>
  Object.entries(colorNameByTeamName).map(([name, color]) => ({ name, color: TEAM_COLORS[color] }));

const CLASSIC_STYLES = createStyles({ Reds: 'Red', Blues: 'Blue', Whites: 'White' });
const CUP_STYLES = createStyles({
  Lions: 'Yellow',
  Sharks: 'Cyan',
  Foxes: 'Orange',
  Wolves: 'White',
});
const UNUSUAL_STYLES = createStyles({
  'Borussia Mönchengladbach': 'Black',
  'النسور البيضاء': 'White',
  '红色闪电 ⚡': 'Yellow',
  'The Midweek Invincibles!': 'Green',
});

export function createSampleSetup(playerCount, teamCount = 2, goalkeeperCount = teamCount) {
  const isCup = teamCount === 4;
  const setup = createGeneratedSetup(selectSamplePlayers(playerCount, goalkeeperCount), {
    id: `setup-${playerCount}-${teamCount}`,
    title: isCup ? 'New Year cup' : 'Thursday night',
    previousTeams: isCup ? CUP_STYLES : CLASSIC_STYLES,
    teamCount,
  });
  return { ...setup, randomness: 20 };
}

export function createMonochromeSetup(playerCount) {
  const previousTeams = createStyles({ Lights: 'White', Darks: 'Black' });
  const players = selectSamplePlayers(playerCount);
  return createGeneratedSetup(players, { id: 'monochrome', previousTeams });
}

export function createUnusualSetup(playerCount, teamCount) {
  return createGeneratedSetup(createUnusualPlayers(playerCount), {
    id: `unusual-${playerCount}-${teamCount}`,
    title: 'Championship final at the Riverside Park',
    previousTeams: UNUSUAL_STYLES,
    teamCount,
  });
}
