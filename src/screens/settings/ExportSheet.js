import { FolderIcon, ShareIcon } from '../../components/icons.js';
import { MenuRow } from '../../components/MenuRow.js';
import { BottomSheet } from '../../components/sheet/BottomSheet.js';
import { Column } from '../../components/Stack.js';

export function ExportSheet({ sheet, onShare, onSave }) {
  return (
    <BottomSheet sheet={sheet} title="Export players">
      <Column>
        <MenuRow
          isFirst
          icon={ShareIcon}
          title="Share the file"
          description="Send it with another app"
          onPress={() => sheet.close(onShare)}
        />
        <MenuRow
          icon={FolderIcon}
          title="Save to a folder"
          description="Choose where to keep it"
          onPress={() => sheet.close(onSave)}
        />
      </Column>
    </BottomSheet>
  );
}
