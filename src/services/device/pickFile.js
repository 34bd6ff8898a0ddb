import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

// Android may report JSON as octet-stream. Text files are offered so that the app can explain
// what is wrong with one.
const MIME_TYPES = ['application/json', 'text/*', 'application/octet-stream'];

/**
 * Opens the file picker and resolves to { name, bytes }, or to null on cancel. validateSize
 * receives the byte count before the file is read, and throws to prevent the read.
 */
export async function pickFile(validateSize) {
  // In Expo Go on Android, the picker's copy is outside the directories that File may read. So
  // Android reads the content URI, which is the user's own file and must not be deleted.
  const isCopy = Platform.OS === 'ios';
  const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: isCopy });
  if (!assets) return null;

  const file = new File(assets[0].uri);
  try {
    // The picker's own size field can be missing.
    validateSize(file.size);
    return { name: assets[0].name, bytes: await file.bytes() };
  } finally {
    if (isCopy && file.exists) file.delete();
  }
}
