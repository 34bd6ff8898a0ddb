// The weekly jobs of an organizer, and the taps that each takes.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlayer } from '../../test/createPlayers.js';
import { installPreview } from '../support/installPreview.js';
import { createSampleRoster, createSampleSetup, SAMPLE_PLAYERS } from '../support/sampleData.js';

const openApp = installPreview();

async function makeTeamsFromList(driver, text, playerCount) {
  await driver.tap('Paste a list');
  await driver.type('List of players', text);
  await driver.tap(`Check ${playerCount} names`);
  await driver.tapAndCloseSheet(`Select ${playerCount} players`);
  await driver.tap('Make teams');
  await driver.tap('Generate');
}

const describePlayers = (players) => players.map(({ name, rating }) => `${name} ${rating}`).sort();

async function readMatchPlayers(driver) {
  await driver.page.waitForFunction(() => localStorage.getItem('currentSetup'));
  return describePlayers((await driver.readStoredValue('currentSetup')).players);
}

test('this week’s 14 of 35 are selected, split and shared in 6 taps', async (context) => {
  const guests = Array.from({ length: 7 }, (_, index) => createPlayer({ name: `Guest ${index}` }));
  const driver = await openApp(context, {
    storedValues: { players: [...SAMPLE_PLAYERS, ...guests] },
  });
  const players = SAMPLE_PLAYERS.slice(2, 16);
  const lines = players.map(
    ({ name }, index) => `${index + 1}. ${name.split(' ')[0].toLowerCase()}`,
  );
  const readTapCount = await driver.countTaps();

  await makeTeamsFromList(driver, ['Thursday 8pm', ...lines].join('\n'), 14);
  await driver.receiveFile('Share image');

  assert.deepEqual(await readMatchPlayers(driver), describePlayers(players));
  assert.equal(await readTapCount(), 6);
});

test('23 rated players go from spreadsheet cells to teams in 5 taps', async (context) => {
  const driver = await openApp(context);
  const players = SAMPLE_PLAYERS.slice(0, 23);
  const rows = players.map(({ name, rating }) => `${name}\t${rating}`);
  const readTapCount = await driver.countTaps();

  await makeTeamsFromList(driver, ['Name\tRating', ...rows].join('\n'), 23);

  assert.deepEqual(await readMatchPlayers(driver), describePlayers(players));
  assert.equal(await readTapCount(), 5);
});

test('a drop-out is replaced, the teams evened and the image shared in 6 taps', async (context) => {
  const storedValues = { players: createSampleRoster(14), currentSetup: createSampleSetup(14) };
  const driver = await openApp(context, { storedValues });
  await driver.tap(/^Current teams/);
  const readTapCount = await driver.countTaps();

  await driver.tap(/^Ivo Petrov, (Reds|Blues)/);
  await driver.tapAndCloseSheet('Remove from this match');
  await driver.tap('Add a replacement');
  await driver.tapAndCloseSheet('Add Uma Rao');
  await driver.tap(/^Swap .* for /);
  await driver.receiveFile('Share image');

  assert.equal((await driver.readStoredValue('currentSetup')).balanceLabel, 'Balanced');
  assert.equal(await readTapCount(), 6);
});
