import { useRef, useState } from 'react';
import { useServices } from '../../services/ServicesContext.js';

/** The share sheet's promise may never settle on iOS, so repeat taps are ignored only this long. */
const SHARE_SHEET_TIMEOUT_MS = 2000;

/**
 * Returns { isBusy, hasFailed, shareCreatedFile }. shareCreatedFile(createFile, mimeType) awaits
 * createFile for a file URI and opens the share sheet. It reports no success, because the sheet
 * does not say whether the user cancelled.
 */
export function useShareTask() {
  const { shareFile, logError } = useServices();
  const [status, setStatus] = useState('idle');
  const latestAttemptRef = useRef(0);

  async function shareCreatedFile(createFile, mimeType) {
    if (status === 'busy') return;
    latestAttemptRef.current += 1;
    const attempt = latestAttemptRef.current;
    const finishAttempt = (newStatus) =>
      attempt === latestAttemptRef.current && setStatus(newStatus);

    let timeout;
    setStatus('busy');
    try {
      const fileUri = await createFile();
      timeout = setTimeout(() => finishAttempt('idle'), SHARE_SHEET_TIMEOUT_MS);
      await shareFile(fileUri, mimeType);
      finishAttempt('idle');
    } catch (error) {
      logError(`Sharing ${mimeType}`, error);
      finishAttempt('failed');
    } finally {
      clearTimeout(timeout);
    }
  }

  return { isBusy: status === 'busy', hasFailed: status === 'failed', shareCreatedFile };
}
