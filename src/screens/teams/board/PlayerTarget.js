import { View } from 'react-native';
import { TouchTarget } from '../../../components/TouchTarget.js';
import { formatRole } from '../../shared/format.js';

/** Wraps a player in the list or on the pitch. Without onPress, as in the image, it is no control. */
export function PlayerTarget({ player, teamName, onPress, ...props }) {
  if (!onPress) return <View {...props} />;

  const lockText = player.isLocked ? ', locked' : '';
  return (
    <TouchTarget
      aria-label={`${player.name}, ${teamName}, ${formatRole(player)}, rating ${player.rating}${lockText}`}
      accessibilityHint="Locks, moves or swaps the player"
      onPress={() => onPress(player.id)}
      {...props}
    />
  );
}
