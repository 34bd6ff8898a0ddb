import { createPlayers } from '../createPlayers.js';
import { openTab, press, renderApp } from '../renderApp.js';
import {
  addPlayer,
  exportPlayers,
  getLastSharedText,
  makeTeams,
  pickFile,
  saveSetup,
  shareImage,
} from '../userSteps.js';

test('check 12: every flow completes without calling a network API', async () => {
  const requestNetwork = jest.fn(() => {
    throw new Error('The network is unavailable');
  });
  Object.assign(globalThis, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  });
  const services = await renderApp({ players: createPlayers([8, 7, 6, 5, 4]) });

  await addPlayer({ name: 'Ana' });
  await exportPlayers();
  await pickFile(services, getLastSharedText(services));
  await press('Merge');
  await openTab('Roster');
  await makeTeams({ randomness: 50 });
  await press('Shuffle');
  await shareImage();
  await saveSetup('Offline');

  expect(services.shareFile).toHaveBeenCalledTimes(2);
  expect(services.storage.readValue('setups')).toMatchObject([{ title: 'Offline' }]);
  expect(requestNetwork).not.toHaveBeenCalled();
});
