// What is in view without scrolling.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enterState, SCREEN_STATES } from '../states/screenStates.js';
import { createTeamsState } from '../states/teamsStates.js';
import { installPreview } from '../support/installPreview.js';
import { createSampleSetup } from '../support/sampleData.js';
import { PHONE_SIZES } from '../support/startPreview.js';

const openApp = installPreview();

async function openState(context, state, size) {
  const driver = await openApp(context, { ...state, size });
  await enterState(driver, state);
  return driver;
}

/** Resolves to the number of `locator`'s elements that end above the button named buttonName. */
async function countAboveButton(driver, locator, buttonName) {
  const { y } = await driver.findControl('button', buttonName).boundingBox();
  const bottoms = await locator.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().bottom),
  );
  return bottoms.filter((bottom) => bottom <= y).length;
}

for (const [playerCount, teamCount] of [
  [14, 2],
  [23, 3],
  [24, 3],
  [27, 4],
  [28, 4],
]) {
  test(`every band of ${playerCount} players in ${teamCount} teams is in view`, async (context) => {
    const driver = await openState(
      context,
      createTeamsState(createSampleSetup(playerCount, teamCount)),
    );

    const bands = driver.page.getByRole('button', { name: /, strength / });

    assert.equal(await countAboveButton(driver, bands, 'Shuffle'), teamCount);
  });
}

test('Roster shows nine rows', async (context) => {
  const driver = await openState(context, SCREEN_STATES.roster);

  assert.equal(await countAboveButton(driver, driver.page.getByRole('checkbox'), 'Make teams'), 9);
});

for (const size of [
  PHONE_SIZES.small,
  { width: 360, height: 740, insets: { top: 24, bottom: 24 } },
]) {
  test(`both warnings of Match setup are in view at ${size.width} × ${size.height}`, async (context) => {
    const driver = await openState(context, SCREEN_STATES['match-warnings'], size);

    const warnings = driver.page.getByText(/^15 players don’t split|^Only 1 goalkeeper/);

    assert.equal(await countAboveButton(driver, warnings, 'Generate'), 2);
  });
}

test('two storage notices leave a row and Make teams in view on a small phone', async (context) => {
  const driver = await openState(
    context,
    SCREEN_STATES['fault-corrupt-and-write'],
    PHONE_SIZES.small,
  );

  const rowCount = await countAboveButton(driver, driver.page.getByRole('checkbox'), 'Make teams');
  const button = await driver.findControl('button', 'Make teams').boundingBox();
  const tab = await driver.findControl('tab', 'Roster').boundingBox();

  assert.ok(rowCount >= 1);
  assert.ok(button.y + button.height <= tab.y);
});
