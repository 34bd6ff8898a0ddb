import { ActionButton } from '../../components/ActionButton.js';
import { IconButton } from '../../components/IconButton.js';
import { ShareIcon, ShuffleIcon, UndoIcon } from '../../components/icons.js';
import { Notice } from '../../components/Notice.js';
import { useScreenSize } from '../../components/ScreenSize.js';
import { Row } from '../../components/Stack.js';
import { selectCanUndo } from '../../store/selectors.js';
import { useAppState } from '../../store/StoreContext.js';
import { sizes } from '../../theme/layout.js';

export function TeamsFooter({ imageShare, onUndo, onShuffle }) {
  const canUndo = useAppState(selectCanUndo);
  const showsIcons = !useScreenSize().isNarrow;

  return (
    <>
      {imageShare.hasFailed && (
        <Notice
          tone="error"
          title="Could not create image"
          actions={[{ label: 'Retry', onPress: imageShare.shareImage }]}
        />
      )}
      <Row>
        <IconButton
          label="Undo last change"
          icon={UndoIcon}
          size={sizes.button}
          isDisabled={!canUndo}
          isRepeatable
          onPress={onUndo}
        />
        <ActionButton
          label="Shuffle"
          variant="secondary"
          icon={showsIcons && ShuffleIcon}
          flex={3}
          isRepeatable
          onPress={onShuffle}
        />
        <ActionButton
          label="Share image"
          icon={showsIcons && ShareIcon}
          flex={4}
          isBusy={imageShare.isBusy}
          onPress={imageShare.shareImage}
        />
      </Row>
    </>
  );
}
