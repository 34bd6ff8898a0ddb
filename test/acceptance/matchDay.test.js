import { screen } from '@testing-library/react-native';
import { createPlayer, createPlayers } from '../createPlayers.js';
import { createGeneratedSetup } from '../createSetups.js';
import {
  getControl,
  openTab,
  press,
  renderApp,
  restartApp,
  selectOption,
  typeText,
} from '../renderApp.js';
import { listTeamMembers, makeTeams, renderTeams, saveSetup, shareImage } from '../userSteps.js';

const players = [
  createPlayer({ name: 'Ana', rating: 8 }),
  ...createPlayers([9, 7, 7, 6, 6, 5, 5, 4, 3]),
];

test('check 7: a locked player stays in Team 2 while five shuffles change the teams', async () => {
  await renderApp({ players });
  await makeTeams({ randomness: 80 });
  await press(/^Ana,/);
  await press('Lock to Team 2');

  for (let shuffleIndex = 0; shuffleIndex < 5; shuffleIndex += 1) {
    const previousMembers = listTeamMembers('Team 2');
    await press('Shuffle');

    expect(listTeamMembers('Team 2')).toContain('Ana');
    expect(listTeamMembers('Team 2')).not.toEqual(previousMembers);
  }
});

test('check 8: a new name and color persist after Save and reopen', async () => {
  const previousTeams = [{ name: 'Team 1', color: '#FFFFFF' }];
  const services = await renderTeams(createGeneratedSetup(players, { previousTeams }));

  await press(/^Team 1, strength/);
  await typeText('Name', 'Reds');
  await selectOption('Red');
  await press('Apply');
  expect(getControl(/^Reds, strength/)).toBeOnTheScreen();

  await saveSetup('Thursday');
  services.storage.textByKey.delete('currentSetup');
  await restartApp(services);
  await openTab('Saved setups');
  await press(/^Thursday,/);
  await press(/^Reds, strength/);

  expect(screen.getByLabelText('Hex color')).toHaveDisplayValue('D32F2F');
});

test('check 9: Share image opens the share sheet with a PNG of the teams', async () => {
  const services = await renderTeams(createGeneratedSetup(players));

  const { texts, fillColors } = await shareImage();

  expect(services.shareFile.mock.calls).toEqual([[expect.stringMatching(/\.png$/), 'image/png']]);
  expect(texts).toEqual(
    expect.arrayContaining(['Team 1', 'Team 2', '30', ...players.map((player) => player.name)]),
  );
  expect(fillColors).toEqual(expect.arrayContaining(['#D32F2F', '#1F6FEB']));
});
