import { createPlayer } from '../../test/createPlayers.js';
import { createFakeStorage } from '../../test/fakeServices.js';
import storedVersion1 from '../../test/fixtures/storedVersion1.json';
import { installFakeClock } from '../../test/installFakeClock.js';
import { loadStore } from '../../test/loadStore.js';
import { RuleError } from '../features/RuleError.js';

const FLOW_STEPS = [
  (actions) => actions.updateSettings({ teamsView: 'list' }),
  (actions) => actions.savePlayer(createPlayer({ name: 'Added' })),
  (actions) => actions.importPlayers([{ name: 'Imported', rating: 6 }], { replaceRoster: false }),
  (actions) => actions.updateSettings({ defaultRandomness: 60 }),
  (actions, { players }) =>
    players.length > 0 && actions.generateSetup({ teamCount: 2, format: '5v5', randomness: 20 }),
  (actions, { currentSetup }) => currentSetup && actions.shuffleTeams(),
  (actions, { currentSetup }) => currentSetup && actions.saveShownSetup('New', { asNew: true }),
];

const CORRUPT_SETUPS = JSON.stringify([...storedVersion1.setups, { id: 'corrupt' }]);

/** Runs the flow with one failing storage call. Returns the storage and each id that it ever held. */
async function runFlow(failingCallIndex) {
  const storage = createFakeStorage({ ...storedVersion1, setups: CORRUPT_SETUPS });
  storage.shouldFail = ({ callIndex }) => callIndex === failingCallIndex;
  const storedIds = new Set();
  const recordStoredIds = () =>
    [...storage.readValue('players'), ...storage.readValue('setups')]
      .filter(({ id }) => id !== 'corrupt')
      .forEach(({ id }) => storedIds.add(id));

  recordStoredIds();
  const store = await loadStore(storage);
  for (const runStep of FLOW_STEPS) {
    try {
      runStep(store.actions, store.getState());
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
    }
    await store.actions.flushWrites();
    recordStoredIds();
  }
  return { storage, storedIds };
}

installFakeClock();

test('nothing that was stored is lost, whichever storage call fails', async () => {
  const callCount = (await runFlow(-1)).storage.calls.length;
  expect(callCount).toBeGreaterThan(FLOW_STEPS.length);

  for (let callIndex = 0; callIndex < callCount; callIndex += 1) {
    const { storage, storedIds } = await runFlow(callIndex);

    const { players, setups, currentSetup, settings } = (await loadStore(storage)).getState();

    expect(new Set([...players, ...setups].map(({ id }) => id))).toEqual(storedIds);
    expect(currentSetup).not.toBeNull();
    expect(settings.defaultTeamCount).toBe(storedVersion1.settings.defaultTeamCount);
    expect([...storage.textByKey.values()]).toContain(CORRUPT_SETUPS);
  }
});
