import { Directory, File, Paths } from 'expo-file-system';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/** Returns a File in the cache directory that holds the files made for the share sheet. */
export function prepareSharedFile(fileName) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Resolves to the file's URI. */
export async function writeSharedFile(fileName, text) {
  const file = prepareSharedFile(fileName);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

/** Runs at start-up, because a receiving app may still read a file after the sheet closes. */
export async function deleteSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
