import { BottomSheet } from './BottomSheet.js';

/** A sheet that only asks for confirmation: title, message and confirmLabel. */
export function ConfirmationSheet({ sheet, onConfirm, ...text }) {
  const confirmation = {
    ...text,
    onConfirm: () => sheet.close(onConfirm),
    onCancel: () => sheet.close(),
  };
  return <BottomSheet sheet={sheet} confirmation={confirmation} />;
}
