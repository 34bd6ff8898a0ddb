import { useState } from 'react';
import { Notice } from '../../components/Notice.js';
import { ConfirmationSheet } from '../../components/sheet/ConfirmationSheet.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { DATA_NAME_BY_KEY } from './ruleMessages.js';
import { useRecoveryShare } from './useRecoveryShare.js';

export function WriteErrorNotice() {
  const hasWriteError = useAppState((state) => state.hasWriteError);
  const { flushWrites } = useActions();
  if (!hasWriteError) return null;

  return (
    <Notice
      tone="error"
      title="Not saved"
      message="Your latest changes are not stored yet. The phone may be out of space."
      actions={[{ label: 'Retry', onPress: flushWrites }]}
    />
  );
}

function ReadErrorNotice({ unreadKeys }) {
  const { retryLoad, startFresh } = useActions();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const dataNames = unreadKeys.map((key) => DATA_NAME_BY_KEY[key]).join(', ');

  return (
    <>
      <Notice
        tone="error"
        title={`Could not load your ${dataNames}`}
        message={
          hasRetryFailed
            ? 'Still no luck. Close Levelkick fully and open it again.'
            : 'Nothing has been changed or deleted.'
        }
        actions={[
          { label: 'Start fresh', onPress: () => setIsConfirming(true) },
          { label: 'Retry', onPress: async () => setHasRetryFailed(!(await retryLoad())) },
        ]}
      />
      {isConfirming && (
        <ConfirmationSheet
          title="Start fresh?"
          message={`This deletes the ${dataNames} that could not be loaded. It cannot be undone.`}
          confirmLabel="Delete and start fresh"
          onConfirm={startFresh}
          onClosed={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function CorruptValueNotice({ corruptValue }) {
  const { dismissCorruptValue } = useActions();
  const { errorMessage, shareCopy } = useRecoveryShare();

  return (
    <Notice
      title={`Some of your ${DATA_NAME_BY_KEY[corruptValue.sourceKey]} could not be read`}
      message={
        errorMessage ?? 'Everything else is here. A copy of the damaged data is kept in Settings.'
      }
      actions={[
        { label: 'Dismiss', onPress: () => dismissCorruptValue(corruptValue.recoveryKey) },
        { label: 'Share copy', onPress: () => shareCopy(corruptValue) },
      ]}
    />
  );
}

/** Shows a failed write, and the most pressing fault from loading. */
export function StorageNotices() {
  const unreadKeys = useAppState((state) => state.unreadKeys);
  const corruptValue = useAppState((state) => state.corruptValues[0]);
  const hasReadError = unreadKeys.length > 0;

  return (
    <>
      <WriteErrorNotice />
      {hasReadError && <ReadErrorNotice unreadKeys={unreadKeys} />}
      {!hasReadError && corruptValue && <CorruptValueNotice corruptValue={corruptValue} />}
    </>
  );
}
