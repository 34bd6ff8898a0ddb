import { EmptyState, IconEmblem } from '../../components/EmptyState.js';
import { RefreshCwIcon } from '../../components/icons.js';
import { ScreenFrame } from '../../components/ScreenFrame.js';

export function UpdateRequiredScreen() {
  return (
    <ScreenFrame>
      <EmptyState
        illustration={<IconEmblem icon={RefreshCwIcon} />}
        title="Update Levelkick"
        message="Your data was saved by a newer version of the app. It is untouched, and opens again once you install the update."
      />
    </ScreenFrame>
  );
}
