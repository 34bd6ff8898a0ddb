import { Platform } from 'react-native';
import { createRandom } from '../src/features/random.js';

/**
 * Returns an in-memory storage. A string in initialValues is stored as it is, and any other value
 * as JSON. While shouldFail({ method, key, callIndex }) returns true, calls reject.
 */
export function createFakeStorage(initialValues = {}) {
  const textByKey = new Map(
    Object.entries(initialValues).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );

  const createMethod = (method, run) => async (key, value) => {
    const call = { method, key, callIndex: storage.calls.length };
    storage.calls.push(call);
    if (storage.shouldFail(call)) throw new Error(`${method} failed for key ${key}`);
    return run(key, value);
  };

  const storage = {
    getItem: createMethod('getItem', (key) => textByKey.get(key) ?? null),
    setItem: createMethod('setItem', (key, value) => void textByKey.set(key, value)),
    removeItem: createMethod('removeItem', (key) => void textByKey.delete(key)),
    getAllKeys: createMethod('getAllKeys', () => [...textByKey.keys()]),

    textByKey,
    calls: [],
    shouldFail: () => false,
    readValue: (key) => JSON.parse(textByKey.get(key) ?? 'null'),
    listWrittenKeys: () =>
      storage.calls.filter(({ method }) => method === 'setItem').map(({ key }) => key),
  };
  return storage;
}

let createdIdCount = 0;

/** Returns the services that App takes, as Jest mocks. textByFileUri holds the written files. */
export function createFakeServices(storage = createFakeStorage()) {
  const textByFileUri = new Map();
  return {
    appVersion: '1.2.3',
    storage,
    createId: () => `created-${(createdIdCount += 1)}`,
    getRandomNumber: createRandom(1),
    playHaptic: jest.fn(),
    hideSplashScreen: jest.fn(),
    captureView: jest.fn(async (view, fileName) => `file:///cache/${fileName}`),
    writeSharedFile: jest.fn(async (fileName, text) => {
      textByFileUri.set(`file:///cache/${fileName}`, text);
      return `file:///cache/${fileName}`;
    }),
    deleteSharedFiles: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
    saveToDirectory: Platform.OS === 'android' ? jest.fn(async () => true) : null,
    textByFileUri,
  };
}
