import { useState } from 'react';
import { parsePlayerFile } from '../../features/playerFile/parsePlayerFile.js';
import { validateFileSize } from '../../features/playerFile/PlayerFileError.js';
import { useServices } from '../../services/ServicesContext.js';
import { ImportErrorSheet } from './ImportErrorSheet.js';
import { ImportPreviewSheet } from './ImportPreviewSheet.js';

/** Returns { isImporting, startImport, importSheet }. The screen renders importSheet. */
export function usePlayerImport(showMessage) {
  const { pickFile } = useServices();
  const [isImporting, setIsImporting] = useState(false);
  const [outcome, setOutcome] = useState(null); // { file } or { error }

  async function startImport() {
    setIsImporting(true);
    try {
      const pickedFile = await pickFile(validateFileSize);
      if (pickedFile) {
        setOutcome({ file: { name: pickedFile.name, ...parsePlayerFile(pickedFile.bytes) } });
      }
    } catch (error) {
      setOutcome({ error });
    } finally {
      setIsImporting(false);
    }
  }

  const clearOutcome = () => setOutcome(null);
  const importSheet = (
    <>
      {outcome?.file && (
        <ImportPreviewSheet file={outcome.file} onMessage={showMessage} onClosed={clearOutcome} />
      )}
      {outcome?.error && (
        <ImportErrorSheet error={outcome.error} onRetry={startImport} onClosed={clearOutcome} />
      )}
    </>
  );

  return { isImporting, startImport, importSheet };
}
