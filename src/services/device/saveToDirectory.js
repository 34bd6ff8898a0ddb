import { Directory } from 'expo-file-system';

/** Writes a file to a directory that the user picks. Resolves to false on cancel. */
export async function saveToDirectory(fileName, mimeType, text) {
  let directory;
  try {
    directory = await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error.code === 'ERR_PICKER_CANCELLED') return false;
    throw error;
  }
  directory.createFile(fileName, mimeType).write(text);
  return true;
}
