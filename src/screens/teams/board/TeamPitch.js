import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { extractInitials } from '../../../components/extractInitials.js';
import { HandIcon, LockIcon } from '../../../components/icons.js';
import { Shirt } from '../../../components/Shirt.js';
import { createPitchRows } from '../../../features/setups/lineup.js';
import { colors } from '../../../theme/colors.js';
import { radii, spacing } from '../../../theme/layout.js';
import { getTeamPalette } from '../../../theme/teamPalette.js';
import { PitchMarkings } from './PitchMarkings.js';
import { PlayerTarget } from './PlayerTarget.js';

const SHIRT_SIZE = 38;

function getShirtLabel(player, isInGoal, showsRatings) {
  if (showsRatings) return player.rating;
  return isInGoal ? 'GK' : extractInitials(player.name);
}

function ShirtMark({ icon: Icon, color, side }) {
  return (
    <View style={[styles.mark, { [side]: -12 }]}>
      <Icon color={color} size={12} strokeWidth={2.5} />
    </View>
  );
}

function PitchPlayer({ player, lineup, showsRatings, onPress }) {
  const { kit, goalkeeperKit } = getTeamPalette(lineup.color);
  const isInGoal = player === lineup.goalkeeper;
  return (
    <PlayerTarget player={player} teamName={lineup.name} onPress={onPress} style={styles.player}>
      <View>
        <Shirt
          kit={isInGoal ? goalkeeperKit : kit}
          size={SHIRT_SIZE}
          label={getShirtLabel(player, isInGoal, showsRatings)}
        />
        {onPress && player.isLocked && (
          <ShirtMark icon={LockIcon} color={colors.accent} side="right" />
        )}
        {player.isGoalkeeper && !isInGoal && (
          <ShirtMark icon={HandIcon} color={colors.warning} side="left" />
        )}
      </View>
      <View style={styles.nameTag}>
        {/* A tap shows the whole name; the image has no taps, so it never shortens one. */}
        <AppText variant="tag" isCentered numberOfLines={onPress ? 2 : undefined}>
          {player.name}
        </AppText>
      </View>
    </PlayerTarget>
  );
}

/** A team on half a pitch: the goalkeeper in goal and the rest in even rows, with no positions. */
export function TeamPitch({ lineup, isFlipped, showsRatings, onPlayerPress }) {
  const goalRow = lineup.goalkeeper ? [lineup.goalkeeper] : [];
  const renderRow = (players, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {players.map((player, index) => (
        <PitchPlayer
          key={index}
          player={player}
          lineup={lineup}
          showsRatings={showsRatings}
          onPress={onPlayerPress}
        />
      ))}
    </View>
  );

  return (
    <View style={[styles.pitch, isFlipped && styles.reversed]}>
      <PitchMarkings isFlipped={isFlipped} />
      {renderRow(goalRow)}
      <View style={[styles.field, isFlipped && styles.reversed]}>
        {createPitchRows(lineup.fieldPlayers).map(renderRow)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pitch: { flexGrow: 1, minHeight: 188, gap: spacing.xs, padding: spacing.sm },
  field: { flexGrow: 1, justifyContent: 'space-around', gap: spacing.xs },
  reversed: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, minHeight: 28 },
  player: { flex: 1, maxWidth: '42%', alignItems: 'center' },
  nameTag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    backgroundColor: colors.pitchLabel,
    borderRadius: spacing.sm,
  },
  mark: {
    position: 'absolute',
    top: -2,
    padding: spacing.xs,
    backgroundColor: colors.pitchLabel,
    borderRadius: radii.pill,
  },
});
