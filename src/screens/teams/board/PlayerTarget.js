import { View } from 'react-native';
import { TouchTarget } from '../../../components/TouchTarget.js';
import { formatPlayerLabel, formatRole } from '../../shared/format.js';

function describeRole(player, lineup) {
  return player.isGoalkeeper && player !== lineup.goalkeeper
    ? 'Spare goalkeeper in the field'
    : formatRole(player);
}

/** Wraps a player in the list or on the pitch. Without onPress, as in the image, it is no control. */
export function PlayerTarget({ player, lineup, showsRatings, onPress, ...props }) {
  if (!onPress) return <View {...props} />;

  const parts = [player.name, lineup.name, describeRole(player, lineup)];
  return (
    <TouchTarget
      aria-label={`${formatPlayerLabel(parts, player, showsRatings)}${player.isLocked ? ', locked' : ''}`}
      accessibilityHint="Locks, moves or swaps the player"
      onPress={() => onPress(player.id)}
      {...props}
    />
  );
}
