import { BottomSheet } from './BottomSheet.js';
import { useSheet } from './useSheet.js';

/** A sheet that only asks for confirmation: title, message and confirmLabel. */
export function ConfirmationSheet({ onConfirm, onClosed, ...text }) {
  const sheet = useSheet(onClosed);
  const confirmation = {
    ...text,
    onConfirm: () => sheet.close(onConfirm),
    onCancel: () => sheet.close(),
  };
  return <BottomSheet sheet={sheet} confirmation={confirmation} />;
}
