import { IconButton } from '../../components/IconButton.js';
import { EyeIcon, EyeOffIcon } from '../../components/icons.js';
import { selectShowsRatings } from '../../store/selectors.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { useOverlays } from './OverlayContext.js';

export function RatingsToggle() {
  const showsRatings = useAppState(selectShowsRatings);
  const { updateSettings } = useActions();
  const { attemptAction } = useOverlays();
  return (
    <IconButton
      label={showsRatings ? 'Hide ratings' : 'Show ratings'}
      icon={showsRatings ? EyeIcon : EyeOffIcon}
      variant={showsRatings ? 'accent' : 'tinted'}
      onPress={() => attemptAction(() => updateSettings({ hideRatings: showsRatings }))}
    />
  );
}
