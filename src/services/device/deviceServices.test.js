import { getDocumentAsync } from 'expo-document-picker';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import {
  contentByUri,
  Directory,
  readUris,
  resetFileSystem,
} from '../../../test/fakeFileSystem.js';
import { deviceServices } from './deviceServices.js';
import { saveToDirectory } from './saveToDirectory.js';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../../../test/fakeFileSystem.js'));
jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const { captureView, deleteSharedFiles, pickFile, shareFile, writeSharedFile } = deviceServices;

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
});

describe('captureView', () => {
  function captureContent(content) {
    captureRef.mockResolvedValue(btoa(content));
    return captureView({}, 'teams.png');
  }

  test('resolves to a named file with the decoded capture', async () => {
    const fileUri = await captureContent('png');

    expect(fileUri).toBe('file:///cache/shared/teams.png');
    expect(contentByUri.get(fileUri)).toBe('png');
  });

  test('replaces an earlier image of the same name', async () => {
    await captureContent('first');

    expect(contentByUri.get(await captureContent('second'))).toBe('second');
  });

  test('captures at the size of the view', async () => {
    await captureContent('png');

    expect(captureRef.mock.lastCall[1]).toEqual({ format: 'png', result: 'base64' });
  });

  test('rejects when captureRef throws synchronously', async () => {
    captureRef.mockImplementation(() => {
      throw new Error('RNViewShot is undefined');
    });

    await expect(captureView({}, 'teams.png')).rejects.toThrow('RNViewShot');
  });
});

describe('shareFile', () => {
  test('passes the type in the forms that Android and iOS read', async () => {
    isAvailableAsync.mockResolvedValue(true);

    await shareFile('file:///a.png', 'image/png');

    expect(shareAsync).toHaveBeenCalledWith('file:///a.png', {
      mimeType: 'image/png',
      UTI: 'public.png',
    });
  });

  test('rejects when sharing is unavailable', async () => {
    isAvailableAsync.mockResolvedValue(false);

    await expect(shareFile('file:///a.png', 'image/png')).rejects.toThrow('unavailable');
  });
});

describe('shared files', () => {
  test('a second export replaces the first', async () => {
    await writeSharedFile('players.json', 'first');

    expect(contentByUri.get(await writeSharedFile('players.json', 'second'))).toBe('second');
  });

  test('are all deleted', async () => {
    await writeSharedFile('players.json', 'text');

    await deleteSharedFiles();

    expect(contentByUri.size).toBe(0);
  });

  test('can be deleted when there are none', async () => {
    await expect(deleteSharedFiles()).resolves.toBeUndefined();
  });
});

describe('pickFile', () => {
  const bytes = Uint8Array.of(1, 2, 3);
  const acceptSize = () => {};
  const refuseSize = (byteCount) => {
    throw new Error(`byteCount ${byteCount} is too large`);
  };

  beforeEach(() => {
    getDocumentAsync.mockImplementation(async ({ copyToCacheDirectory }) => {
      const uri = copyToCacheDirectory ? 'file:///cache/picked' : 'content://documents/1';
      contentByUri.set(uri, bytes);
      return { assets: [{ uri, name: 'a.json' }] };
    });
  });

  test('resolves to the name and bytes', async () => {
    await expect(pickFile(acceptSize)).resolves.toEqual({ name: 'a.json', bytes });
  });

  test('does not read a file whose size is refused', async () => {
    await expect(pickFile(refuseSize)).rejects.toThrow('byteCount 3');

    expect(readUris).toEqual([]);
  });

  test.each([acceptSize, refuseSize])(
    'deletes iOS’s copy, and never the user’s file on Android, after %p',
    async (validateSize) => {
      await Promise.allSettled([pickFile(validateSize)]);

      expect([...contentByUri.keys()]).toEqual(
        Platform.OS === 'ios' ? [] : ['content://documents/1'],
      );
    },
  );

  test('resolves to null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await expect(pickFile(acceptSize)).resolves.toBeNull();
  });
});

describe('saveToDirectory', () => {
  const saveFile = () => saveToDirectory('players.json', 'application/json', 'text');

  test('is offered on Android only', () => {
    expect(deviceServices.saveToDirectory).toBe(Platform.OS === 'android' ? saveToDirectory : null);
  });

  test('writes into the picked directory', async () => {
    Directory.pickDirectoryAsync.mockResolvedValue(new Directory('file:///documents'));

    await saveFile();

    expect(contentByUri.get('file:///documents/players.json')).toBe('text');
  });

  test('resolves to false on cancel', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    await expect(saveFile()).resolves.toBe(false);
  });

  test('rejects on any other error', async () => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error('no activity'));

    await expect(saveFile()).rejects.toThrow('no activity');
  });
});

test('logError writes the operation and the error to the local log', () => {
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = new Error('disk full');

  deviceServices.logError('setItem(players)', error);

  expect(warnSpy).toHaveBeenCalledWith('setItem(players) failed:', error);
});
