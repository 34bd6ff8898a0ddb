import { useState } from 'react';
import { parsePlayerFile } from '../../features/playerFile/parsePlayerFile.js';
import { validateFileSize } from '../../features/playerFile/PlayerFileError.js';
import { useServices } from '../../services/ServicesContext.js';
import { useActions } from '../../store/StoreContext.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { ImportErrorSheet } from './ImportErrorSheet.js';
import { ImportPreviewSheet } from './ImportPreviewSheet.js';

/** Returns { isImporting, startImport }. startImport opens the picker, and then a sheet. */
export function usePlayerImport() {
  const { pickFile, logError } = useServices();
  const { validateLoaded } = useActions();
  const { openSheet, attemptAction } = useOverlays();
  const [isImporting, setIsImporting] = useState(false);

  async function previewPickedFile() {
    const pickedFile = await pickFile(validateFileSize);
    if (!pickedFile) return;
    openSheet(ImportPreviewSheet, {
      file: { name: pickedFile.name, ...parsePlayerFile(pickedFile.bytes) },
    });
  }

  async function startImport() {
    // A preview against a roster that has not been read would give false counts.
    if (!attemptAction(validateLoaded)) return;
    setIsImporting(true);
    try {
      await previewPickedFile();
    } catch (error) {
      logError('Importing a file', error);
      openSheet(ImportErrorSheet, { error, onRetry: startImport });
    }
    setIsImporting(false);
  }

  return { isImporting, startImport };
}
