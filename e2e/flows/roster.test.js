import assert from 'node:assert/strict';
import { test } from 'node:test';
import { installPreview } from '../support/installPreview.js';
import { SAMPLE_PLAYERS } from '../support/sampleData.js';

const openApp = installPreview();
const storedValues = { players: SAMPLE_PLAYERS };

test('a swipe deletes a player, and Undo restores the row', async (context) => {
  const phone = await openApp(context, { storedValues });

  await phone.swipeLeft(/^Ben Okafor,/, 200);
  await phone.waitForText('27 selected');
  await phone.tap('Undo');

  assert.ok(await phone.findControl('button', /^Ben Okafor,/).isVisible());
});

test('the row that follows a swiped one answers a tap', async (context) => {
  const phone = await openApp(context, { storedValues });
  await phone.swipeLeft(/^Ben Okafor,/, 200);
  await phone.waitForText('27 selected');

  await phone.tap('Chloé Martin available', 'checkbox');

  assert.equal(await phone.findControl('checkbox', 'Chloé Martin available').isChecked(), false);
});

test('a change survives a reload', async (context) => {
  const phone = await openApp(context, { storedValues });

  await phone.tap('Ben Okafor available', 'checkbox');
  await phone.page.reload();

  assert.equal(await phone.findControl('checkbox', 'Ben Okafor available').isChecked(), false);
});
