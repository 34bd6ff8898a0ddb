import assert from 'node:assert/strict';
import { test } from 'node:test';
import { installPreview } from '../support/installPreview.js';
import { SAMPLE_FILE_TEXT } from '../support/sampleData.js';

const openApp = installPreview();

async function runRosterFlows(driver) {
  await driver.pickFile('Import JSON', SAMPLE_FILE_TEXT);
  await driver.tapAndCloseSheet('Merge');
  await driver.tap('Add player');
  await driver.type('Name', 'Mia');
  await driver.tap('Available', 'switch');
  await driver.tapAndCloseSheet('Save');
  await driver.swipeLeft(/^Ben Okafor,/, 200);
  await driver.waitForText('Ben Okafor deleted');
}

async function runTeamFlows(driver) {
  await driver.tap('Make teams');
  await driver.tap('Generate');
  await driver.tap(/^Ana Duarte, Team/);
  await driver.tapAndCloseSheet('Lock to Team 2');
  await driver.tap('Shuffle');
  await driver.tap(/^Team 1, strength/);
  await driver.select('Yellow');
  await driver.tapAndCloseSheet('Apply');
  await driver.tap('Add a late player');
  await driver.tapAndCloseSheet('Add Mia');
  await driver.receiveFile('Share image');
  await driver.tap('Pitch view');
  await driver.receiveFile('Share image');
  await driver.tap('Save');
  await driver.type('Title', 'Offline');
  await driver.tapAndCloseSheet('Save setup');
  await driver.tap('Back');
  await driver.tap('Back');
}

async function runDataFlows(driver) {
  await driver.openTab('Saved setups');
  await driver.tap(/^Offline,/);
  await driver.tap('Back');
  await driver.openTab('Settings');
  await driver.tap('Export players');
  const { bytes } = await driver.receiveFile('Share the file');
  await driver.pickFile('Import players', bytes);
  await driver.waitForText('0 new, 28 updated, 0 invalid');
  await driver.tapAndCloseSheet('Merge');
}

test('check 12: every flow works with the network off and makes no request', async (context) => {
  const driver = await openApp(context);
  await driver.page.waitForLoadState('networkidle');
  await driver.page.context().setOffline(true);
  const requestedUrls = [];
  driver.page.on('request', (request) => requestedUrls.push(request.url()));

  await runRosterFlows(driver);
  await runTeamFlows(driver);
  await runDataFlows(driver);

  // A blob or data URL is read from the page's memory.
  assert.deepEqual(
    requestedUrls.filter((url) => !/^(blob|data):/.test(url)),
    [],
  );
});
