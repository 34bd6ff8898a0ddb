import { createAppStore } from '../src/store/createAppStore.js';
import { createFakeServices } from './fakeServices.js';

/** Resolves to a store that has loaded `storage` and finished the writes that loading causes. */
export async function loadStore(storage, migrations) {
  storage.restartProcess();
  const store = createAppStore(createFakeServices(storage), migrations);
  await store.actions.loadStoredData();
  await store.actions.flushWrites();
  return store;
}
