import { Platform } from 'react-native';
import { createRandom } from '../src/features/random.js';

/** iOS keeps a longer value in a file of its own, and a shorter one in its manifest. */
const MAX_INLINE_LENGTH = 1024;

/**
 * Returns an in-memory storage. A string in initialValues is stored as it is, and any other value
 * as JSON. While shouldFail({ method, key, callIndex }) returns true, calls reject; while
 * shouldStall does, they never settle.
 *
 * Under the iOS preset it has AsyncStorage's manifest behavior: a failed read of a long value hides
 * the key until restartProcess(), and any write before that deletes the value.
 */
export function createFakeStorage(initialValues = {}) {
  const textByKey = new Map(
    Object.entries(initialValues).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const droppedKeys = new Set();

  function saveManifest() {
    for (const key of droppedKeys) textByKey.delete(key);
    droppedKeys.clear();
  }

  const createMethod = (method, runCall) => async (key, value) => {
    const call = { method, key, callIndex: storage.calls.length };
    storage.calls.push(call);
    if (storage.shouldStall(call)) await new Promise(() => {});
    if (storage.shouldFail(call)) {
      const isFileRead = method === 'getItem' && textByKey.get(key)?.length > MAX_INLINE_LENGTH;
      if (isFileRead && Platform.OS === 'ios') droppedKeys.add(key);
      throw new Error(`${method} failed for key ${key}`);
    }
    if (method === 'setItem' || method === 'removeItem') saveManifest();
    return runCall(key, value);
  };

  const storage = {
    getItem: createMethod('getItem', (key) =>
      droppedKeys.has(key) ? null : (textByKey.get(key) ?? null),
    ),
    setItem: createMethod('setItem', (key, value) => void textByKey.set(key, value)),
    removeItem: createMethod('removeItem', (key) => void textByKey.delete(key)),
    getAllKeys: createMethod('getAllKeys', () =>
      [...textByKey.keys()].filter((key) => !droppedKeys.has(key)),
    ),

    textByKey,
    calls: [],
    shouldFail: () => false,
    shouldStall: () => false,
    restartProcess: () => droppedKeys.clear(),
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
    logError: jest.fn(),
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
