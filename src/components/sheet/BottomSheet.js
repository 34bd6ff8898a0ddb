import { memo, useState } from 'react';
import { colors } from '../../theme/colors.js';
import { ActionButton } from '../ActionButton.js';
import { AppText } from '../AppText.js';
import { useAnnouncement } from '../useAnnouncement.js';
import { SheetLayout } from './SheetLayout.js';
import { SheetModal } from './SheetModal.js';

function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  errorMessage,
}) {
  useAnnouncement(`${title} ${message}`);
  return (
    <SheetLayout
      title={title}
      errorMessage={errorMessage}
      onClose={onCancel}
      footer={
        <>
          <ActionButton label={confirmLabel} variant="destructive" onPress={onConfirm} />
          <ActionButton label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <AppText color={colors.textSecondary}>{message}</AppText>
    </SheetLayout>
  );
}

/** Keeps showing its last children while isFrozen, when the data behind them has changed. */
const FreezableContent = memo(
  function Content({ children }) {
    return children;
  },
  (previousProps, { isFrozen }) => isFrozen,
);

/**
 * The app's one sheet. `sheet` is its controller, with the errorMessage to show. `confirmation`,
 * when set, replaces the content: { title, message, confirmLabel, onConfirm, onCancel }. With
 * hasUnsavedInput, closing asks first. Other props go to SheetLayout.
 */
export function BottomSheet({
  sheet,
  confirmation,
  hasUnsavedInput,
  initialFocusRef,
  ...layoutProps
}) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const discardConfirmation = {
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    onConfirm: () => sheet.close(),
    onCancel: () => setIsConfirmingDiscard(false),
  };
  const activeConfirmation = isConfirmingDiscard ? discardConfirmation : confirmation;
  const requestClose = () => (hasUnsavedInput ? setIsConfirmingDiscard(true) : sheet.close());

  return (
    <SheetModal
      sheet={sheet}
      initialFocusRef={initialFocusRef}
      isFullHeight={layoutProps.hasOwnList && !activeConfirmation}
      onBack={activeConfirmation?.onCancel ?? layoutProps.onBack ?? requestClose}
      onBackdropPress={activeConfirmation?.onCancel ?? requestClose}
    >
      <FreezableContent isFrozen={sheet.phase !== 'open'}>
        {activeConfirmation ? (
          <Confirmation errorMessage={sheet.errorMessage} {...activeConfirmation} />
        ) : (
          <SheetLayout errorMessage={sheet.errorMessage} onClose={requestClose} {...layoutProps} />
        )}
      </FreezableContent>
    </SheetModal>
  );
}
