import { screen } from '@testing-library/react-native';
import { createFixedSetup } from '../createSetups.js';
import { advanceTime, getControl } from '../renderApp.js';
import { renderTeams, shareImage } from '../userSteps.js';

const setup = createFixedSetup(
  [
    [2.5, 9.5, 6.5],
    [8.5, 3.5, 7.5],
  ],
  { goalkeeperIds: ['p2'] },
);
const isRating = (text) => setup.players.some(({ rating }) => String(rating) === text);
const isName = (text) => /^P\d$/.test(text);

describe.each(['list', 'pitch'])('the %s image', (teamsView) => {
  test('has no controls', async () => {
    await renderTeams(setup, { settings: { teamsView } });

    expect((await shareImage()).controlCount).toBe(0);
  });

  test('has no individual ratings by default', async () => {
    await renderTeams(setup, { settings: { teamsView } });

    expect((await shareImage()).texts.filter(isRating)).toEqual([]);
  });

  test('lists players alphabetically after the goalkeeper', async () => {
    await renderTeams(setup, { settings: { teamsView } });

    expect((await shareImage()).texts.filter(isName)).toEqual(['P2', 'P0', 'P1', 'P3', 'P4', 'P5']);
  });

  test('has the ratings when the setting is on', async () => {
    await renderTeams(setup, { settings: { teamsView, showRatingsInImage: true } });

    expect((await shareImage()).texts.filter(isRating)).toHaveLength(6);
  });
});

test('names the file by date, never by the title', async () => {
  const { captureView } = await renderTeams({ ...setup, title: '../a/b' });

  await shareImage();

  expect(captureView.mock.lastCall[1]).toMatch(/^levelkick-teams-2027-01-10\.png$/);
});

test.each(['captureView', 'shareFile'])('offers a working Retry when %s rejects', async (name) => {
  const services = await renderTeams(setup);
  services[name].mockRejectedValueOnce(new Error(`${name} failed`));

  await shareImage();
  expect(screen.getByText('Could not create image')).toBeOnTheScreen();
  await shareImage('Retry');

  expect(screen.queryByText('Could not create image')).toBeNull();
  expect(services.shareFile).toHaveBeenCalled();
});

test('is busy only for a while when the share sheet never settles', async () => {
  const { shareFile } = await renderTeams(setup);
  shareFile.mockReturnValue(new Promise(() => {}));

  await shareImage();
  expect(getControl('Share image')).toBeBusy();
  await advanceTime(2000);

  expect(getControl('Share image')).toBeEnabled();
});

test.each([
  ['Thursday night', 'Thursday night'],
  ['', 'Team 1 v Team 2'],
])('with the title %j, the image is headed %j', async (title, expectedHeading) => {
  await renderTeams({ ...setup, title });

  expect((await shareImage()).texts[0]).toBe(expectedHeading);
});

test('the image has no date', async () => {
  await renderTeams(setup);

  expect((await shareImage()).texts.join()).not.toMatch(/Jan|match day/i);
});

test('the image of unequal teams compares averages, and gives sizes and totals', async () => {
  await renderTeams(
    createFixedSetup([
      [6, 6, 7],
      [6, 6.5],
    ]),
  );

  expect((await shareImage()).texts).toEqual(
    expect.arrayContaining([
      '3 v 2 · compared per player',
      '6.3',
      '3 players · Total 19',
      '2 players · Total 12.5',
    ]),
  );
});

test('the image of uneven sides says so, with the sizes', async () => {
  await renderTeams(
    createFixedSetup([
      [5, 5, 5, 5],
      [5, 5],
    ]),
  );

  expect((await shareImage()).texts).toEqual(expect.arrayContaining(['UNEVEN SIDES', '4 v 2']));
});

test('a failed capture is logged with its cause', async () => {
  const { captureView, logError } = await renderTeams(setup);
  const error = new Error('view has no size');
  captureView.mockRejectedValueOnce(error);

  await shareImage();

  expect(logError).toHaveBeenCalledWith('Sharing image/png', error);
});
