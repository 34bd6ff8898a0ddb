import { ActionButton } from '../../components/ActionButton.js';
import { Caption } from '../../components/AppText.js';
import { ClipboardListIcon, FileDownIcon } from '../../components/icons.js';
import { Notice } from '../../components/Notice.js';
import { BottomSheet } from '../../components/sheet/BottomSheet.js';
import { PasteListSheet } from '../playerList/PasteListSheet.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { describeFileError } from './importMessages.js';

export function ImportErrorSheet({ sheet, error, onRetry }) {
  const { openSheet } = useOverlays();
  const isText = error.code === 'plainText';
  const openAsList = () => openSheet(PasteListSheet, { initialText: error.text });

  return (
    <BottomSheet
      sheet={sheet}
      title="Import players"
      footer={
        <>
          {isText && (
            <ActionButton
              label="Open as a list"
              icon={ClipboardListIcon}
              onPress={() => sheet.close(openAsList)}
            />
          )}
          <ActionButton
            label="Choose another file"
            variant={isText ? 'secondary' : 'primary'}
            icon={FileDownIcon}
            onPress={() => sheet.close(onRetry)}
          />
        </>
      }
    >
      <Notice tone="error" {...describeFileError(error)} />
      <Caption>
        Your roster has not changed. Levelkick imports the JSON files that it exports.
      </Caption>
    </BottomSheet>
  );
}
