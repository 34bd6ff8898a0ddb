import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../services/ServicesContext.js';
import { useActions } from '../../store/StoreContext.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { RandomnessSheet } from './sheets/RandomnessSheet.js';
import { describeRepeat, describeShuffleResult } from './teamsMessages.js';

/**
 * Returns { shuffleAndReport, openRandomness, reportRepeat }. reportRepeat(setup, result) explains
 * a draw that brought no new teams. reportEdit is useEditReport's.
 */
export function useShuffle(reportEdit) {
  const { playHaptic } = useServices();
  const { shuffleTeams } = useActions();
  const { openSheet, attemptAction } = useOverlays();

  const openRandomness = () => openSheet(RandomnessSheet, { onShuffle: shuffleAndReport });

  const reportRepeat = (setup, result) => {
    const { text, offersRandomness } = describeRepeat(setup, result);
    reportEdit({
      text,
      action: offersRandomness && { label: 'Randomness', onPress: openRandomness },
    });
  };

  const shuffleAndReport = () =>
    attemptAction(() => {
      const result = shuffleTeams();
      playHaptic();
      if (result.isRepeat || !result.isChanged) {
        reportRepeat(result.setup, result);
      } else {
        reportEdit({ text: null });
        AccessibilityInfo.announceForAccessibility(describeShuffleResult(result.setup));
      }
    });

  return { shuffleAndReport, openRandomness, reportRepeat };
}
