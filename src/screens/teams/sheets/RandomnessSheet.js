import { ActionButton } from '../../../components/ActionButton.js';
import { AppText } from '../../../components/AppText.js';
import { ShuffleIcon } from '../../../components/icons.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { selectShownSetup } from '../../../store/selectors.js';
import { useActions, useAppState } from '../../../store/StoreContext.js';
import { colors } from '../../../theme/colors.js';
import { RandomnessField } from '../../shared/RandomnessField.js';

export function RandomnessSheet({ sheet, onShuffle }) {
  const { randomness } = useAppState(selectShownSetup);
  const { setSetupRandomness } = useActions();

  return (
    <BottomSheet
      sheet={sheet}
      title="Shuffle settings"
      footer={
        <ActionButton
          label="Shuffle now"
          icon={ShuffleIcon}
          onPress={() => sheet.close(onShuffle)}
        />
      }
    >
      <AppText color={colors.textSecondary}>
        At 0% you always get the fairest teams. More randomness gives more variety and allows a
        slightly bigger gap.
      </AppText>
      <RandomnessField
        value={randomness}
        onChange={(value) => sheet.attemptAction(() => setSetupRandomness(value))}
      />
    </BottomSheet>
  );
}
