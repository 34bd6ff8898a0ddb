import assert from 'node:assert/strict';
import { test } from 'node:test';
import { installPreview } from '../support/installPreview.js';
import { SAMPLE_FILE_TEXT } from '../support/sampleData.js';

const openApp = installPreview();

async function runRosterFlows(phone) {
  await phone.pickFile('Import JSON', SAMPLE_FILE_TEXT);
  await phone.tapAndCloseSheet('Merge');
  await phone.tap('Add player');
  await phone.type('Name', 'Mia');
  await phone.tap('Available', 'switch');
  await phone.tapAndCloseSheet('Save');
  await phone.swipeLeft(/^Ben Okafor,/, 200);
  await phone.waitForText('Ben Okafor deleted');
}

async function runTeamFlows(phone) {
  await phone.tap('Make teams');
  await phone.tap('Generate');
  await phone.tap(/^Ana Duarte, Team/);
  await phone.tapAndCloseSheet('Lock to Team 2');
  await phone.tap('Shuffle');
  await phone.tap(/^Team 1, strength/);
  await phone.select('Yellow');
  await phone.tapAndCloseSheet('Apply');
  await phone.tap('Add a late player');
  await phone.tapAndCloseSheet('Add Mia');
  await phone.receiveFile('Share image');
  await phone.select('Pitch view');
  await phone.receiveFile('Share image');
  await phone.tap('Save');
  await phone.type('Title', 'Offline');
  await phone.tapAndCloseSheet('Save setup');
  await phone.tap('Back');
  await phone.tap('Back');
}

async function runDataFlows(phone) {
  await phone.openTab('Saved setups');
  await phone.tap(/^Offline,/);
  await phone.tap('Back');
  await phone.openTab('Settings');
  await phone.tap('Export players');
  const { bytes } = await phone.receiveFile('Share the file');
  await phone.pickFile('Import players', bytes);
  await phone.waitForText('0 new, 28 updated, 0 invalid');
  await phone.tapAndCloseSheet('Merge');
}

test('check 12: every flow works with the network off and makes no request', async (context) => {
  const phone = await openApp(context);
  await phone.page.waitForLoadState('networkidle');
  await phone.page.context().setOffline(true);
  const requestedUrls = [];
  phone.page.on('request', (request) => requestedUrls.push(request.url()));

  await runRosterFlows(phone);
  await runTeamFlows(phone);
  await runDataFlows(phone);

  // A blob or data URL is read from the page's memory.
  assert.deepEqual(
    requestedUrls.filter((url) => !/^(blob|data):/.test(url)),
    [],
  );
});
