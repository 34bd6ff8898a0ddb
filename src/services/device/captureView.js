import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { prepareSharedFile } from './sharedFiles.js';

/** Renders a mounted view to a PNG named fileName, and resolves to that file's URI. */
export async function captureView(view, fileName) {
  // The result is a bare path on iOS and a file URI on Android, with a generated name.
  const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
  try {
    const capturedFile = new File(location.startsWith('file:') ? location : `file://${location}`);
    const file = prepareSharedFile(fileName);
    await capturedFile.copy(file, { overwrite: true });
    return file.uri;
  } finally {
    releaseCapture(location);
  }
}
