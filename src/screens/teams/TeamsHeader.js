import { IconButton } from '../../components/IconButton.js';
import { BookmarkIcon, ListIcon, ShirtIcon } from '../../components/icons.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { Row } from '../../components/Stack.js';
import { TextButton } from '../../components/TextButton.js';
import { useScreenSize } from '../../components/useScreenSize.js';

const VIEW_OPTIONS = [
  { value: 'list', label: 'List view', icon: ListIcon },
  { value: 'pitch', label: 'Pitch view', icon: ShirtIcon },
];

/** `view` is null when there is no choice of view. */
export function TeamsHeader({ view, onBack, onViewChange, onSave }) {
  const SaveButton = useScreenSize().isNarrow ? IconButton : TextButton;
  return (
    <ScreenHeader title="Teams" onBack={onBack}>
      <Row>
        {view && (
          <SegmentedControl
            label="View"
            isIconOnly
            options={VIEW_OPTIONS}
            value={view}
            onChange={onViewChange}
          />
        )}
        <SaveButton label="Save" icon={BookmarkIcon} onPress={onSave} />
      </Row>
    </ScreenHeader>
  );
}
