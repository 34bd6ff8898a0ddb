import { EmptyState, IconEmblem } from '../../components/EmptyState.js';
import { FileWarningIcon } from '../../components/icons.js';
import { colors } from '../../theme/colors.js';
import { DATA_NAME_BY_KEY } from './ruleMessages.js';

/** Stands in for a list that could not be read, which must not look like an empty one. */
export function NotLoadedState({ storageKey }) {
  return (
    <EmptyState
      illustration={<IconEmblem icon={FileWarningIcon} color={colors.textSecondary} />}
      title="Not loaded"
      message={`Your ${DATA_NAME_BY_KEY[storageKey]} will show here as soon as they can be read.`}
    />
  );
}
