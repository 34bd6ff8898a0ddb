import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { RoleBadge } from '../../../components/Badge.js';
import { LockIcon } from '../../../components/icons.js';
import { colors } from '../../../theme/colors.js';
import { spacing } from '../../../theme/layout.js';
import { PlayerTarget } from './PlayerTarget.js';

/** A team's players as rows, goalkeeper first. Only an interactive list shows locks. */
export function TeamList({ lineup, showsRatings, onPlayerPress }) {
  const players = [lineup.goalkeeper, ...lineup.fieldPlayers].filter(Boolean);

  // Keys by position let a shuffle update the rows instead of mounting them again.
  return players.map((player, index) => (
    <PlayerTarget
      key={index}
      player={player}
      teamName={lineup.name}
      onPress={onPlayerPress}
      style={styles.row}
    >
      <AppText style={styles.name}>{player.name}</AppText>
      {onPlayerPress && player.isLocked && <LockIcon color={colors.accent} size={15} />}
      {player.isGoalkeeper && <RoleBadge isGoalkeeper />}
      {showsRatings && (
        <AppText variant="figureSmall" color={colors.textSecondary} style={styles.rating}>
          {player.rating}
        </AppText>
      )}
    </PlayerTarget>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderTopColor: colors.divider,
    borderTopWidth: 1,
  },
  name: { flex: 1 },
  rating: { flexShrink: 0 },
});
