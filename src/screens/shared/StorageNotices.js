import { useState } from 'react';
import { Notice } from '../../components/Notice.js';
import { NoticeArea } from '../../components/NoticeArea.js';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { formatInteger, joinWithAnd } from './format.js';
import { useOverlays } from './OverlayContext.js';
import { DATA_NAME_BY_KEY } from './ruleMessages.js';
import { useRecoveryShare } from './useRecoveryShare.js';

export function WriteErrorNotice({ isCompact }) {
  const hasWriteError = useAppState((state) => state.hasWriteError);
  const { flushWrites } = useActions();
  if (!hasWriteError) return null;

  return (
    <Notice
      tone="error"
      title="Not saved"
      message={
        !isCompact && 'Your latest changes are not stored yet. The phone may be out of space.'
      }
      actions={[{ label: 'Retry', onPress: flushWrites }]}
    />
  );
}

function ReadErrorNotice({ unreadKeys }) {
  const { loadStoredData, resetUnreadKeys } = useActions();
  const { openSheet } = useOverlays();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const dataNames = joinWithAnd(unreadKeys.map((key) => DATA_NAME_BY_KEY[key]));

  function confirmReset() {
    openSheet(ConfirmationSheet, {
      title: 'Start fresh?',
      message: `This deletes the ${dataNames} that could not be loaded. It cannot be undone.`,
      confirmLabel: 'Delete and start fresh',
      onConfirm: resetUnreadKeys,
    });
  }

  return (
    <Notice
      tone="error"
      title={`Could not load your ${unreadKeys.length > 2 ? 'data' : dataNames}`}
      message={
        hasRetryFailed
          ? 'Still no luck. Close Levelkick fully and open it again.'
          : 'Nothing has been changed or deleted.'
      }
      actions={[
        { label: 'Start fresh', onPress: confirmReset },
        { label: 'Retry', onPress: async () => setHasRetryFailed(!(await loadStoredData())) },
      ]}
    />
  );
}

function describeLoadedPart({ sourceKey, loadedCount }) {
  if (sourceKey === 'settings') return 'Those are back at their defaults.';
  return `${loadedCount > 0 ? formatInteger(loadedCount) : 'None'} could be loaded.`;
}

function CorruptValueNotice({ corruptValue }) {
  const { sourceKey, recoveryKey } = corruptValue;
  const { dismissCorruptValue } = useActions();
  const { errorMessage, shareCopy } = useRecoveryShare();
  const isCopyStored = useAppState((state) =>
    state.recoveryCopies.some((copy) => copy.recoveryKey === recoveryKey),
  );
  const copyText = isCopyStored ? 'A copy is kept in Settings.' : 'No copy is stored yet.';

  return (
    <Notice
      title={`Damaged ${DATA_NAME_BY_KEY[sourceKey]}`}
      message={errorMessage ?? `${describeLoadedPart(corruptValue)} ${copyText}`}
      actions={[
        { label: 'Dismiss', onPress: () => dismissCorruptValue(recoveryKey) },
        { label: 'Share copy', onPress: () => shareCopy(corruptValue) },
      ]}
    />
  );
}

/** Shows a failed read. Once all is read, it shows a failed write and the first corrupt value. */
export function StorageNotices() {
  const unreadKeys = useAppState((state) => state.unreadKeys);
  const hasWriteError = useAppState((state) => state.hasWriteError);
  const corruptValue = useAppState((state) => state.corruptValues[0]);
  if (unreadKeys.length === 0 && !hasWriteError && !corruptValue) return null;

  return (
    <NoticeArea>
      {unreadKeys.length > 0 && <ReadErrorNotice unreadKeys={unreadKeys} />}
      <WriteErrorNotice isCompact={Boolean(corruptValue)} />
      {corruptValue && <CorruptValueNotice corruptValue={corruptValue} />}
    </NoticeArea>
  );
}
