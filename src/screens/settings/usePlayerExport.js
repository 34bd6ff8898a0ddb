import { useState } from 'react';
import { serializePlayerFile } from '../../features/playerFile/serializePlayerFile.js';
import { useServices } from '../../services/ServicesContext.js';
import { formatFileName } from '../shared/format.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { useShareTask } from '../shared/useShareTask.js';
import { ExportSheet } from './ExportSheet.js';

const MIME_TYPE = 'application/json';

/**
 * Returns { isExporting, retryExport, startExport }. retryExport is null unless the
 * last export failed. Where a directory picker exists, a sheet offers it beside sharing.
 */
export function usePlayerExport(players) {
  const { openSheet, showMessage } = useOverlays();
  const { writeSharedFile, saveToDirectory, logError } = useServices();
  const shareTask = useShareTask();
  // Null while the last export was a share.
  const [saveStatus, setSaveStatus] = useState(null);

  const createFileName = () => formatFileName('players', 'json');
  const createFileText = () => serializePlayerFile(players, new Date().toISOString());

  function sharePlayers() {
    setSaveStatus(null);
    shareTask.shareCreatedFile(
      () => writeSharedFile(createFileName(), createFileText()),
      MIME_TYPE,
    );
  }

  async function savePlayers() {
    const fileName = createFileName();
    setSaveStatus('busy');
    try {
      const isSaved = await saveToDirectory(fileName, MIME_TYPE, createFileText());
      if (isSaved) showMessage(`Saved ${fileName}`);
      setSaveStatus('idle');
    } catch (error) {
      logError('saveToDirectory', error);
      setSaveStatus('failed');
    }
  }

  const hasFailed = saveStatus ? saveStatus === 'failed' : shareTask.hasFailed;
  const repeatExport = saveStatus ? savePlayers : sharePlayers;

  return {
    isExporting: shareTask.isBusy || saveStatus === 'busy',
    retryExport: hasFailed ? repeatExport : null,
    startExport: saveToDirectory
      ? () => openSheet(ExportSheet, { onShare: sharePlayers, onSave: savePlayers })
      : sharePlayers,
  };
}
