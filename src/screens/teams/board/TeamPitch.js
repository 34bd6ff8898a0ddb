import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { extractInitials } from '../../../components/extractInitials.js';
import { LockIcon, StarIcon } from '../../../components/icons.js';
import { NameText } from '../../../components/NameText.js';
import { Shirt } from '../../../components/Shirt.js';
import { createPitchRows } from '../../../features/setups/lineup.js';
import { colors } from '../../../theme/colors.js';
import { radii, spacing } from '../../../theme/layout.js';
import { getTeamPalette } from '../../../theme/teamPalette.js';
import { PitchMarkings } from './PitchMarkings.js';
import { PlayerTarget } from './PlayerTarget.js';

const MIN_SHIRT_SIZE = 42;
const MAX_SHIRT_SIZE = 72;
const SHIRT_WIDTH_SHARE = 0.62;
const NAME_TAG_HEIGHT = 20;
const NAME_TAG_PADDING = 6;

/**
 * Returns the largest shirt size at which every one of `lineups` fits `width` and `height`. Pitches
 * that are too tall at any size have to scroll, so then only the width counts.
 */
export function calculateShirtSize(lineups, width, height) {
  const rowsByTeam = lineups.map(({ fieldPlayers }) => createPitchRows(fieldPlayers));
  const rowCount = Math.max(...rowsByTeam.map((rows) => rows.length)) + 1;
  const rowLength = Math.max(...rowsByTeam.map((rows) => rows[0].length));
  const sizeByWidth = Math.min((width / rowLength) * SHIRT_WIDTH_SHARE, MAX_SHIRT_SIZE);
  const sizeByHeight = (height - 2 * spacing.sm) / rowCount - NAME_TAG_HEIGHT;
  return Math.floor(
    sizeByHeight < MIN_SHIRT_SIZE ? sizeByWidth : Math.min(sizeByWidth, sizeByHeight),
  );
}

/** A star sets the rating apart from a squad number. */
function RatingMark({ rating, shirtSize }) {
  return (
    <View style={[styles.mark, styles.ratingMark, { left: shirtSize * 0.66 }]}>
      <StarIcon color={colors.textSecondary} fill={colors.textSecondary} size={9} />
      <AppText variant="tag" allowFontScaling={false} numberOfLines={1}>
        {rating}
      </AppText>
    </View>
  );
}

function PitchPlayer({ player, lineup, width, shirtSize, showsRatings, isHighlighted, onPress }) {
  const { kit, goalkeeperKit } = getTeamPalette(lineup.color);
  return (
    <PlayerTarget
      player={player}
      lineup={lineup}
      showsRatings={showsRatings}
      onPress={onPress}
      style={[styles.player, { width }]}
    >
      <View>
        <Shirt
          kit={player === lineup.goalkeeper ? goalkeeperKit : kit}
          size={shirtSize}
          label={extractInitials(player.name)}
        />
        {showsRatings && <RatingMark rating={player.rating} shirtSize={shirtSize} />}
        {onPress && player.isLocked && (
          <View style={[styles.mark, styles.lockMark]}>
            <LockIcon color={colors.accent} size={12} strokeWidth={2.5} />
          </View>
        )}
      </View>
      <View style={[styles.nameTag, isHighlighted && styles.highlightedTag]}>
        <NameText
          name={player.name}
          variant="detail"
          color={isHighlighted ? colors.onAccent : colors.text}
          width={width - 2 * NAME_TAG_PADDING}
          isCentered
        />
      </View>
    </PlayerTarget>
  );
}

/** A team on half a pitch: the goalkeeper in goal and the rest in even rows, with no positions. */
export function TeamPitch({
  lineup,
  width,
  isFlipped,
  highlightedIds,
  onPlayerPress,
  ...playerProps
}) {
  const goalRow = lineup.goalkeeper ? [lineup.goalkeeper] : [];
  const renderRow = (players, rowIndex) => (
    <View key={rowIndex} style={styles.row}>
      {players.map((player, index) => (
        <PitchPlayer
          key={index}
          player={player}
          lineup={lineup}
          width={(width - spacing.sm) / Math.max(players.length, 2) - spacing.xs}
          isHighlighted={highlightedIds?.includes(player.id)}
          onPress={onPlayerPress}
          {...playerProps}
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
  pitch: { flexGrow: 1, minHeight: 188, gap: 2, paddingVertical: spacing.sm },
  field: { flexGrow: 1, justifyContent: 'space-around', gap: 2 },
  reversed: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs, minHeight: 28 },
  player: { alignItems: 'center' },
  nameTag: {
    maxWidth: '100%',
    paddingHorizontal: NAME_TAG_PADDING,
    paddingVertical: 1,
    backgroundColor: colors.pitchLabel,
    borderRadius: spacing.sm,
  },
  highlightedTag: { backgroundColor: colors.accent },
  mark: { position: 'absolute', backgroundColor: colors.pitchLabel, borderRadius: radii.pill },
  ratingMark: {
    bottom: 2,
    width: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 1,
  },
  lockMark: { top: -2, left: -10, padding: spacing.xs },
});
