import assert from 'node:assert/strict';
import { test } from 'node:test';
import { installPreview } from '../support/installPreview.js';
import { SAMPLE_FILE_TEXT, SAMPLE_PLAYERS } from '../support/sampleData.js';

const openApp = installPreview();

/** Resolves to { name, teamName, isGoalkeeper } for each player on Teams. */
async function listShownPlayers({ page }) {
  const rows = page.getByRole('button', { name: /, Team \d, / });
  const labels = await rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  return labels
    .map((label) => label.split(', '))
    .map(([name, teamName, role]) => ({ name, teamName, isGoalkeeper: role === 'Goalkeeper' }));
}

const EXPECTED_SIZES_BY_TEAM_COUNT = { 2: [14, 14], 3: [9, 9, 10], 4: [7, 7, 7, 7] };

for (const [teamCount, expectedSizes] of Object.entries(EXPECTED_SIZES_BY_TEAM_COUNT)) {
  test(`the 28 sample players go from a file into ${teamCount} proved teams`, async (context) => {
    const driver = await openApp(context);
    await driver.pickFile('Import JSON', SAMPLE_FILE_TEXT);
    await driver.tapAndCloseSheet('Merge');
    await driver.tap('Make teams');
    await driver.select(teamCount);
    await driver.moveSlider('Randomness', 0);
    await driver.tap('Generate');
    await driver.waitForText('No fairer split exists');

    const players = await listShownPlayers(driver);
    const teams = expectedSizes.map((_, index) =>
      players.filter(({ teamName }) => teamName === `Team ${index + 1}`),
    );
    const listNames = (list) => list.map(({ name }) => name).sort();
    assert.deepEqual(listNames(players), listNames(SAMPLE_PLAYERS));
    assert.deepEqual(
      teams.map((team) => team.length).sort((first, second) => first - second),
      expectedSizes,
    );
    assert.ok(teams.every((team) => team.some((player) => player.isGoalkeeper)));
  });
}

test('a new user enters ten friends and shares their teams within 35 taps', async (context) => {
  const driver = await openApp(context);
  const readTapCount = await driver.countTaps();

  await driver.tap('Add player');
  for (const [index, { name, rating }] of SAMPLE_PLAYERS.slice(2, 12).entries()) {
    await driver.page.waitForFunction(() => document.activeElement.ariaLabel === 'Name');
    await driver.page.keyboard.type(name);
    await driver.moveSlider('Rating', (rating - 1) / 9);
    if (index < 2) await driver.select('Goalkeeper');
    await (index < 9 ? driver.tap('Save & add another') : driver.tapAndCloseSheet('Save'));
  }
  await driver.tap('Make teams');
  await driver.tap('Generate');
  await driver.receiveFile('Share image');

  assert.equal((await listShownPlayers(driver)).length, 10);
  assert.equal(await readTapCount(), 26);
});
