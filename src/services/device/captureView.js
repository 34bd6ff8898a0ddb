import { captureRef } from 'react-native-view-shot';
import { writeSharedFile } from './sharedFiles.js';

/** Renders a mounted view to a PNG named fileName, and resolves to that file's URI. */
export async function captureView(view, fileName) {
  // In Expo Go on Android, view-shot's own file is outside the directories that File may read.
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return writeSharedFile(fileName, base64, 'base64');
}
