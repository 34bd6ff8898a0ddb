import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRandom } from '../../src/features/random.js';
import { createLargeRoster } from '../../test/createLargeData.js';
import { installPreview } from '../support/installPreview.js';
import { SAMPLE_PLAYERS } from '../support/sampleData.js';

const openApp = installPreview();
const storedValues = { players: SAMPLE_PLAYERS };

test('a swipe deletes a player, and Undo restores the row', async (context) => {
  const driver = await openApp(context, { storedValues });

  await driver.swipeLeft(/^Ben Okafor,/, 200);
  await driver.waitForText('27 selected');
  await driver.tap('Undo');

  assert.ok(await driver.findControl('button', /^Ben Okafor,/).isVisible());
});

test('the row that follows a swiped one answers a tap', async (context) => {
  const driver = await openApp(context, { storedValues });
  await driver.swipeLeft(/^Ben Okafor,/, 200);
  await driver.waitForText('27 selected');

  await driver.tap('Chloé Martin available', 'checkbox');

  assert.equal(await driver.findControl('checkbox', 'Chloé Martin available').isChecked(), false);
});

test('a change survives a reload', async (context) => {
  const driver = await openApp(context, { storedValues });

  await driver.tap('Ben Okafor available', 'checkbox');
  await driver.page.reload();

  assert.equal(await driver.findControl('checkbox', 'Ben Okafor available').isChecked(), false);
});

test('the row that is reused after a swipe is at rest', async (context) => {
  const driver = await openApp(context, { storedValues });
  await driver.swipeLeft(/^Ben Okafor,/, 200);
  await driver.waitForText('27 selected');
  await driver.page.waitForTimeout(500);

  const offsets = await driver.page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) => checkboxes.map((checkbox) => checkbox.getBoundingClientRect().x));

  assert.equal(new Set(offsets).size, 1);
});

test('the last row scrolls clear of a snackbar', async (context) => {
  const driver = await openApp(context, { storedValues });
  await driver.tap('Select none');
  const undoBox = await driver.findControl('button', 'Undo').boundingBox();

  await driver.page.mouse.move(100, 400);
  for (let index = 0; index < 4; index += 1) {
    await driver.page.mouse.wheel(0, 2000);
    await driver.page.waitForTimeout(200);
  }

  const rowBox = await driver.findControl('checkbox', 'Zoë Janssen available').boundingBox();
  assert.ok(rowBox.y + rowBox.height <= undoBox.y);
});

test('a scrolled roster mounts no more rows while another screen covers it', async (context) => {
  const players = createLargeRoster(300, createRandom(1), 22);
  const driver = await openApp(context, { storedValues: { players } });
  await driver.page.mouse.move(100, 400);
  await driver.page.mouse.wheel(0, 3000);
  await driver.page.waitForTimeout(500);
  const countRows = () => driver.page.locator('[role=checkbox]').count();
  const initialRowCount = await countRows();

  await driver.tap('Make teams');
  await driver.tap('Back');

  assert.equal(await countRows(), initialRowCount);
});

test('the search field keeps its focus when the list returns to its top', async (context) => {
  const driver = await openApp(context, { storedValues });
  await driver.page.mouse.move(100, 400);
  await driver.page.mouse.wheel(0, 300);
  await driver.page.waitForTimeout(500);
  const searchField = driver.findControl('textbox', 'Search players');

  await searchField.pressSequentially('an', { delay: 400 });

  assert.equal(await searchField.inputValue(), 'an');
});

test('the first row is as high as the others, so a reused row leaves no gap', async (context) => {
  const driver = await openApp(context, { storedValues });

  const heights = await driver.page
    .getByRole('checkbox')
    .evaluateAll((checkboxes) => checkboxes.map(({ parentElement }) => parentElement.offsetHeight));

  assert.equal(heights[0], heights[1]);
});

test('a tap just too late for Undo does not reach the checkbox below', async (context) => {
  const driver = await openApp(context, { storedValues });
  await driver.swipeLeft(/^Ben Okafor,/, 200);
  const { x, y, width, height } = await driver.findControl('button', 'Undo').boundingBox();
  await driver.page.waitForFunction(() =>
    document.querySelector('[aria-hidden=true] [aria-label=Undo]'),
  );

  await driver.page.touchscreen.tap(x + width / 2, y + height / 2);
  await driver.page.waitForTimeout(200);

  assert.ok(await driver.page.getByText('27 selected').isVisible());
});

test('a double tap on Add player leaves its sheet open', async (context) => {
  const driver = await openApp(context, { storedValues });

  await driver.doubleTap('Add player', 100);
  await driver.page.waitForTimeout(600);

  assert.ok(await driver.findControl('textbox', 'Name').isVisible());
});
