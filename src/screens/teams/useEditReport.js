import { useEffect, useState } from 'react';
import { useOverlays } from '../shared/OverlayContext.js';

const HIGHLIGHT_TIMEOUT_MS = 2500;
const NO_IDS = [];

/**
 * Returns highlightedIds, and reportEdit({ text, action, playerIds }), which shows the message of
 * an edit and highlights the players who changed team for HIGHLIGHT_TIMEOUT_MS.
 */
export function useEditReport() {
  const { showMessage } = useOverlays();
  const [highlightedIds, setHighlightedIds] = useState(NO_IDS);

  useEffect(() => {
    if (highlightedIds === NO_IDS) return undefined;
    const timeout = setTimeout(() => setHighlightedIds(NO_IDS), HIGHLIGHT_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [highlightedIds]);

  function reportEdit({ text, action, playerIds = NO_IDS }) {
    showMessage(text, action);
    setHighlightedIds(playerIds);
  }

  return { highlightedIds, reportEdit };
}
