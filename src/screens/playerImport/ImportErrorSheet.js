import { ActionButton } from '../../components/ActionButton.js';
import { Caption } from '../../components/AppText.js';
import { FileDownIcon } from '../../components/icons.js';
import { Notice } from '../../components/Notice.js';
import { BottomSheet } from '../../components/sheet/BottomSheet.js';
import { useSheet } from '../../components/sheet/useSheet.js';
import { describeFileError } from './importMessages.js';

export function ImportErrorSheet({ error, onRetry, onClosed }) {
  const sheet = useSheet(onClosed);
  return (
    <BottomSheet
      sheet={sheet}
      title="Import players"
      footer={
        <ActionButton
          label="Choose another file"
          icon={FileDownIcon}
          onPress={() => sheet.close(onRetry)}
        />
      }
    >
      <Notice tone="error" {...describeFileError(error)} />
      <Caption>
        Your roster has not changed. Levelkick reads the JSON files that it exports.
      </Caption>
    </BottomSheet>
  );
}
