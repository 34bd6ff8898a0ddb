import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { ListFilterIcon } from '../../components/icons.js';
import { Row } from '../../components/Stack.js';
import { TextButton } from '../../components/TextButton.js';
import { TouchTarget } from '../../components/TouchTarget.js';
import { countGoalkeepers } from '../../features/players/roster.js';
import { useActions } from '../../store/StoreContext.js';
import { applyAlpha, colors } from '../../theme/colors.js';
import { radii, spacing } from '../../theme/layout.js';
import { formatCount, formatInteger } from '../shared/format.js';
import { useOverlays } from '../shared/OverlayContext.js';

/** The selected count, which is also a filter, and All and None for visiblePlayers. */
export function SelectionBar({ selectedPlayers, visiblePlayers, isFiltered, onFilterChange }) {
  const { setAvailability } = useActions();
  const { attemptAction, showMessage } = useOverlays();
  const summary = `${formatInteger(selectedPlayers.length)} selected · ${countGoalkeepers(selectedPlayers)} GK`;
  const color = isFiltered ? colors.onAccent : colors.accent;

  function selectVisiblePlayers(available) {
    const ids = visiblePlayers
      .filter((player) => player.available !== available)
      .map(({ id }) => id);
    if (ids.length === 0 || !attemptAction(() => setAvailability(ids, available))) return;

    function undoSelection() {
      showMessage(null);
      attemptAction(() => setAvailability(ids, !available));
    }
    const text = `${formatCount(ids.length, 'player')} ${available ? 'selected' : 'unselected'}`;
    showMessage(text, { label: 'Undo', onPress: undoSelection });
  }

  return (
    <Row isSpread gap="xs">
      <TouchTarget
        role="switch"
        aria-label={`Show only the ${summary}`}
        aria-checked={isFiltered}
        onPress={() => onFilterChange(!isFiltered)}
        style={styles.filter}
      >
        <Row style={[styles.chip, isFiltered && styles.activeChip]}>
          <ListFilterIcon color={color} size={16} />
          <AppText variant="labelSmall" color={color}>
            {summary}
          </AppText>
        </Row>
      </TouchTarget>
      <Row gap="xs">
        <TextButton
          label="All"
          accessibleLabel="Select all"
          onPress={() => selectVisiblePlayers(true)}
        />
        <TextButton
          label="None"
          accessibleLabel="Select none"
          onPress={() => selectVisiblePlayers(false)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  filter: { flexShrink: 1, justifyContent: 'center' },
  chip: {
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderColor: applyAlpha(colors.accent, 0.3),
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  activeChip: { backgroundColor: colors.accent },
});
