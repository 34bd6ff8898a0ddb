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
    const phone = await openApp(context);
    await phone.pickFile('Import JSON', SAMPLE_FILE_TEXT);
    await phone.tapAndCloseSheet('Merge');
    await phone.tap('Make teams');
    await phone.select(teamCount);
    await phone.moveSlider('Randomness', 0);
    await phone.tap('Generate');
    await phone.waitForText('No fairer split exists');

    const players = await listShownPlayers(phone);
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
  const phone = await openApp(context);
  await phone.page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('touchstart', () => (window.tapCount += 1), { capture: true });
  });

  await phone.tap('Add player');
  for (const [index, { name, rating }] of SAMPLE_PLAYERS.slice(2, 12).entries()) {
    await phone.page.waitForFunction(() => document.activeElement.ariaLabel === 'Name');
    await phone.page.keyboard.type(name);
    await phone.moveSlider('Rating', (rating - 1) / 9);
    if (index < 2) await phone.select('Goalkeeper');
    await (index < 9 ? phone.tap('Save & add another') : phone.tapAndCloseSheet('Save'));
  }
  await phone.tap('Make teams');
  await phone.tap('Generate');
  await phone.receiveFile('Share image');

  assert.equal((await listShownPlayers(phone)).length, 10);
  assert.equal(await phone.page.evaluate(() => window.tapCount), 26);
});
