import { AppText, Caption } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { BookmarkIcon, ListIcon, ShirtIcon } from '../../components/icons.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { useScreenSize } from '../../components/ScreenSize.js';
import { Row } from '../../components/Stack.js';
import { TextButton } from '../../components/TextButton.js';
import { fitsPitch, MAX_PITCH_TEAM_SIZE } from '../../features/setups/lineup.js';
import { calculateSetupBalance } from '../../features/setups/setup.js';
import { selectSaveTime } from '../../store/selectors.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography.js';
import { formatSaveStatus, joinDetails } from '../shared/format.js';
import { formatSizes } from '../shared/formatBalance.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { RatingsToggle } from '../shared/RatingsToggle.js';

function ViewToggle({ setup, view }) {
  const { updateSettings } = useActions();
  const { attemptAction, showMessage } = useOverlays();
  const isList = view === 'list';

  function toggleView() {
    if (fitsPitch(setup))
      attemptAction(() => updateSettings({ teamsView: isList ? 'pitch' : 'list' }));
    else
      showMessage(
        `The pitch has room for ${MAX_PITCH_TEAM_SIZE} players a team, so these teams show as a list.`,
      );
  }

  return (
    <IconButton
      label={isList ? 'Pitch view' : 'List view'}
      icon={isList ? ShirtIcon : ListIcon}
      variant={fitsPitch(setup) ? 'accent' : 'subtle'}
      onPress={toggleView}
    />
  );
}

export function TeamsHeader({ setup, view, onBack, onSave }) {
  const saveTime = useAppState((state) => selectSaveTime(state, setup));
  const { isNarrow } = useScreenSize();
  const SaveButton = isNarrow ? IconButton : TextButton;
  const details = joinDetails(
    formatSizes(calculateSetupBalance(setup)),
    formatSaveStatus(saveTime),
  );
  const title = setup.title && (
    <AppText
      variant="teamName"
      role="heading"
      numberOfLines={isNarrow ? 2 : 1}
      maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
    >
      {setup.title}
    </AppText>
  );

  return (
    <ScreenHeader
      title={title || 'Teams'}
      subtitle={<Caption maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>{details}</Caption>}
      onBack={onBack}
    >
      <Row gap="none">
        <RatingsToggle />
        <ViewToggle setup={setup} view={view} />
        <SaveButton label="Save" icon={BookmarkIcon} variant="accent" onPress={onSave} />
      </Row>
    </ScreenHeader>
  );
}
