// Times the screens in a production build of the dev entry, in Chromium with a throttled CPU.
// Usage: npm run benchmark:ui [-- cpuSlowdown]
import { randomInt } from 'node:crypto';
import { getPercentile } from '../scripts/benchmark/statistics.js';
import { serializePlayerFile } from '../src/features/playerFile/serializePlayerFile.js';
import { createRandom } from '../src/features/random.js';
import { createLargeRoster, createSavedSetups } from '../test/createLargeData.js';
import { createStepTimer, IDLE_DELAY_MS } from './support/createStepTimer.js';
import { startPreview } from './support/startPreview.js';

const CPU_SLOWDOWN = Number(process.argv[2] ?? 4);
const RUN_COUNT = 3;
const SELECTED_COUNT = 22;

const SHEET = '[aria-modal]';
const CHECKBOXES = '[role=checkbox]';
const ROSTER_ROWS = '[aria-label*=", rating"]';
const TEAM_PLAYERS = '[aria-label*=", Team "]';

async function measureTeams(driver, { timeTap, timeDownload }) {
  await timeTap('Make teams', '[aria-label=Generate]', 'Make teams');
  await timeTap('Generate', TEAM_PLAYERS, 'Generate');
  await timeTap('Shuffle', TEAM_PLAYERS, 'Shuffle');
  await timeDownload('Share image', 'Share image');
  await timeTap('open Team style', SHEET, /^Team 1, strength/);
  await driver.tapAndCloseSheet('Close');
  await timeTap('pitch view', TEAM_PLAYERS, 'Pitch view');
  await driver.tap('List view');
  await timeTap('hide ratings on Teams', TEAM_PLAYERS, 'Hide ratings');
  await driver.tap('Show ratings');
  await timeTap('open a player', SHEET, /, Team 1, Field/);
  await timeTap('Swap with', SHEET, 'Swap with…');
  await driver.tap('Back');
  await driver.tap('Move to team…');
  await timeTap('Move', TEAM_PLAYERS, 'Move to Team 2');
  await timeTap('suggestion', TEAM_PLAYERS, /^Move .* to Team 1/);
  await timeTap('Undo', TEAM_PLAYERS, 'Undo last change');
  await timeTap('open Add a late player', SHEET, 'Add a late player');
  await driver.tapAndCloseSheet('Close');
  await driver.tap('Back');
  await driver.tap('Back');
}

async function measureRoster(driver, { timeTap, timeEvent }) {
  const { page } = driver;
  await page.waitForTimeout(IDLE_DELAY_MS);
  const firstLabel = await page.locator(CHECKBOXES).first().getAttribute('aria-label');
  await timeTap('checkbox', CHECKBOXES, firstLabel, 'checkbox');
  await driver.tap('Select none');
  await timeTap('All', CHECKBOXES, 'Select all');
  await timeTap('hide ratings on Roster', ROSTER_ROWS, 'Hide ratings');
  await driver.tap('Show ratings');
  await timeTap('open Add player', SHEET, 'Add player');
  await driver.tapAndCloseSheet('Close');

  await page.getByLabel('Search players').focus();
  const pressKey = (key) => () => page.keyboard.press(key);
  await timeEvent('keystroke', '[aria-label="Clear search"]', 'keydown', pressKey('i'));
  await page.keyboard.press('Backspace');
  await timeEvent('search results', ROSTER_ROWS, 'keydown', pressKey('k'));
  await driver.tap('Clear search');
}

async function measureList(driver, { timeTap }, players) {
  const lines = players.slice(0, SELECTED_COUNT).map(({ name }, index) => `${index + 1}. ${name}`);
  await timeTap('open Paste a list', SHEET, 'Paste a list');
  await driver.type('List of players', lines.join('\n'));
  await timeTap('Check names', '[aria-label$=" plays"]', /^Check \d+ names$/);
  await timeTap('Select players', '[role=switch]', /^Select \d+ players$/);
  await timeTap('selected-only filter', ROSTER_ROWS, /^Show only/, 'switch');
  await driver.tap(/^Show only/, 'switch');
  await driver.tap('Select all');
}

async function measureData(driver, { timeTap, timeEvent }, players) {
  await timeTap('open Saved setups', '[role=tab][aria-selected=true]', 'Saved setups', 'tab');
  await timeTap('reopen a setup', TEAM_PLAYERS, /^Match 300,/);
  await driver.tap('Back');
  await driver.openTab('Settings');
  const fileText = serializePlayerFile(players, new Date().toISOString());
  await timeEvent('import preview', SHEET, 'fileread', () =>
    driver.pickFile('Import players', fileText),
  );
  await timeTap('Merge', '[aria-label="Export players"]', 'Merge');
}

/**
 * Runs each flow twice, and resolves to [first, repeated] milliseconds by step. A first use includes
 * compiling the code, which a browser does on demand and Hermes does at build time.
 */
async function measureRun(preview, playerCount) {
  const players = createLargeRoster(
    playerCount,
    createRandom(randomInt(1_000_000)),
    SELECTED_COUNT,
  );
  const driver = await preview.openApp({
    // Each of the two imports adds one player and updates all others.
    storedValues: { players: players.slice(0, -2), setups: createSavedSetups(300, players) },
    beforeLoad: ({ devTools }) =>
      devTools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN }),
  });
  const stepTimer = createStepTimer(driver);
  await stepTimer.timeStart('start');
  for (const measureFlow of [measureTeams, measureRoster, measureList, measureData]) {
    await measureFlow(driver, stepTimer, players.slice(0, -1));
    await measureFlow(driver, stepTimer, players);
  }
  await driver.close();
  return stepTimer.durationsByStep;
}

const preview = await startPreview();
const table = {};
try {
  for (const playerCount of [30, 2000]) {
    const runs = [];
    while (runs.length < RUN_COUNT) runs.push(await measureRun(preview, playerCount));
    for (const [step, durations] of Object.entries(runs[0])) {
      const medians = durations.map((_, index) =>
        Math.round(
          getPercentile(
            runs.map((run) => run[step][index]),
            50,
          ),
        ),
      );
      table[step] = { ...table[step], [`${playerCount} players`]: medians.join(' / ') };
    }
  }
} finally {
  await preview.close();
}
console.log(
  `First / repeated use in milliseconds, median of ${RUN_COUNT} runs, CPU slowdown ${CPU_SLOWDOWN}×`,
);
console.table(table);
