import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

// Android may report JSON as octet-stream. Text files are offered so that the app can explain
// what is wrong with one.
const MIME_TYPES = ['application/json', 'text/*', 'application/octet-stream'];

/**
 * Opens the file picker and resolves to { name, bytes }, or to null on cancel. validateSize
 * receives the byte count before the file is read, and throws to prevent the read.
 */
export async function pickFile(validateSize) {
  const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: true });
  if (!assets) return null;

  const file = new File(assets[0].uri);
  try {
    // The picker's own size field can be missing.
    validateSize(file.size);
    return { name: assets[0].name, bytes: await file.bytes() };
  } finally {
    if (file.exists) file.delete();
  }
}
