import { isAvailableAsync, shareAsync } from 'expo-sharing';

const UTI_BY_MIME_TYPE = {
  'image/png': 'public.png',
  'application/json': 'public.json',
  'text/plain': 'public.plain-text',
};

/** Opens the share sheet. Resolves when the user cancels too, and may never settle on iOS. */
export async function shareFile(fileUri, mimeType) {
  if (!(await isAvailableAsync())) {
    throw new Error(`Sharing is unavailable on this device for fileUri ${fileUri}`);
  }
  await shareAsync(fileUri, { mimeType, UTI: UTI_BY_MIME_TYPE[mimeType] });
}
