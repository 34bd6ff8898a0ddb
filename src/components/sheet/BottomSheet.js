import { useState } from 'react';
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
}) {
  useAnnouncement(`${title} ${message}`);
  return (
    <SheetLayout
      title={title}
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

/**
 * The app's one sheet. `sheet` comes from useSheet. `confirmation`, when set, replaces the content:
 * { title, message, confirmLabel, onConfirm, onCancel }. With hasUnsavedInput, closing asks first.
 * Other props go to SheetLayout.
 */
export function BottomSheet({ sheet, confirmation, hasUnsavedInput, onShow, ...layoutProps }) {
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
      onShow={onShow}
      onBack={activeConfirmation?.onCancel ?? layoutProps.onBack ?? requestClose}
      onBackdropPress={activeConfirmation?.onCancel ?? requestClose}
    >
      {activeConfirmation ? (
        <Confirmation {...activeConfirmation} />
      ) : (
        <SheetLayout onClose={requestClose} {...layoutProps} />
      )}
    </SheetModal>
  );
}
