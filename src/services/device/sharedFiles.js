import { Directory, File, Paths } from 'expo-file-system';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

/** Writes a file for the share sheet into the cache, and resolves to its URI. */
export async function writeSharedFile(fileName, content, encoding = 'utf8') {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  file.write(content, { encoding });
  return file.uri;
}

/** Runs at start-up, because a receiving app may still read a file after the sheet closes. */
export async function deleteSharedFiles() {
  const directory = getSharedDirectory();
  if (directory.exists) directory.delete();
}
