// Times the screens in a production build of the dev entry, in Chromium with a throttled CPU.
// Usage: npm run benchmark:ui [-- cpuSlowdown]
import { randomInt } from 'node:crypto';
import { getPercentile } from '../scripts/benchmark/statistics.js';
import { serializePlayerFile } from '../src/features/playerFile/serializePlayerFile.js';
import { createLargeRoster, createSavedSetups } from '../test/createLargeData.js';
import { createRandom } from '../test/createRandom.js';
import { createStopwatch } from './support/createStopwatch.js';
import { startPreview } from './support/startPreview.js';

const CPU_SLOWDOWN = Number(process.argv[2] ?? 4);
const RUN_COUNT = 5;
const SELECTED_COUNT = 22;

const SHEET = '[aria-modal]';
const CHECKBOXES = '[role=checkbox]';
const TEAM_PLAYERS = '[aria-label*=", Team "]';

async function measureTeams(phone, { timeTap, timeDownload }) {
  await timeTap('Make teams', '[aria-label=Generate]', 'Make teams');
  await timeTap('Generate', TEAM_PLAYERS, 'Generate');
  await timeTap('Shuffle', TEAM_PLAYERS, 'Shuffle');
  await timeDownload('Share image', 'Share image');
  await timeTap('open Team style', SHEET, /^Team 1, strength/);
  await phone.tapAndCloseSheet('Close');
  await timeTap('pitch view', TEAM_PLAYERS, 'Pitch view', 'radio');
  await phone.select('List view');
  await phone.tap('Back');
  await phone.tap('Back');
}

async function measureRoster(phone, { timeTap, timeEvent }) {
  const { page } = phone;
  const firstLabel = await page.locator(CHECKBOXES).first().getAttribute('aria-label');
  await timeTap('checkbox', CHECKBOXES, firstLabel, 'checkbox');
  await phone.tap('Select none');
  await timeTap('All', CHECKBOXES, 'Select all');
  await timeTap('open Add player', SHEET, 'Add player');
  await phone.tapAndCloseSheet('Close');

  await page.getByLabel('Search players').focus();
  const pressKey = (key) => () => page.keyboard.press(key);
  await timeEvent('keystroke', '[aria-label="Clear search"]', 'keydown', pressKey('i'));
  await page.keyboard.press('Backspace');
  await timeEvent('search results', '[aria-label*=", rating"]', 'keydown', pressKey('k'));
}

async function measureData(phone, { timeTap, timeEvent }, players) {
  await timeTap('open Saved setups', '[aria-label^="Match "]', 'Saved setups', 'tab');
  await timeTap('reopen a setup', TEAM_PLAYERS, /^Match 300,/);
  await phone.tap('Back');
  await phone.openTab('Settings');
  const fileText = serializePlayerFile(players, new Date().toISOString());
  await timeEvent('import preview', SHEET, 'fileread', () =>
    phone.pickFile('Import players', fileText),
  );
  await timeTap('Merge', '[aria-label="Export players"]', 'Merge');
}

async function measureRun(preview, storedValues, importedPlayers) {
  const phone = await preview.openApp({
    storedValues,
    beforeLoad: ({ devTools }) =>
      devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN }),
  });
  const stopwatch = createStopwatch(phone);
  await stopwatch.timeStart('start');
  for (const measure of [measureTeams, measureRoster, measureData]) {
    await measure(phone, stopwatch, importedPlayers);
  }
  await phone.close();
  return stopwatch.durationByStep;
}

const preview = await startPreview();
const table = {};
try {
  for (const playerCount of [30, 2000]) {
    const runs = [];
    for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
      const getRandomNumber = createRandom(randomInt(1_000_000));
      const players = createLargeRoster(playerCount, getRandomNumber, SELECTED_COUNT);
      // The import adds the one player whom the roster lacks, and updates all others.
      const storedValues = {
        players: players.slice(0, -1),
        setups: createSavedSetups(300, players),
      };
      runs.push(await measureRun(preview, storedValues, players));
    }
    for (const step of Object.keys(runs[0])) {
      const median = Math.round(
        getPercentile(
          runs.map((run) => run[step]),
          50,
        ),
      );
      table[step] = { ...table[step], [`${playerCount} players`]: median };
    }
  }
} finally {
  await preview.close();
}
console.log(
  `Median milliseconds of ${RUN_COUNT} runs, ${CPU_SLOWDOWN}× CPU slowdown, 300 saved setups`,
);
console.table(table);
