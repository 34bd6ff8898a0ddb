import { ActionButton } from '../../components/ActionButton.js';
import { EmptyState, IconEmblem } from '../../components/EmptyState.js';
import { TriangleAlertIcon } from '../../components/icons.js';
import { ScreenFrame } from '../../components/ScreenFrame.js';
import { colors } from '../../theme/colors.js';

export function CrashScreen({ onReset }) {
  return (
    <ScreenFrame>
      <EmptyState
        illustration={<IconEmblem icon={TriangleAlertIcon} color={colors.warning} />}
        title="Something went wrong"
        message="This screen could not be shown. Your players and teams are still here."
      >
        <ActionButton label="Back to roster" onPress={onReset} />
      </EmptyState>
    </ScreenFrame>
  );
}
