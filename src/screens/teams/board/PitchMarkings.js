import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme/colors.js';

const STRIPE_INDEXES = [0, 1, 2, 3, 4, 5];
const CIRCLE_RADIUS = 42;

/** Half a pitch in flat fills, which capture reliably. The goal is at the top unless isFlipped. */
export function PitchMarkings({ isFlipped }) {
  const goalSide = isFlipped ? 'bottom' : 'top';
  const halfwaySide = isFlipped ? 'top' : 'bottom';
  return (
    <View style={styles.surface}>
      {STRIPE_INDEXES.map((index) => (
        <View key={index} style={[styles.stripe, index % 2 === 1 && styles.darkStripe]} />
      ))}
      <View style={[styles.line, styles.boundary, { [goalSide]: 7, [halfwaySide]: -2 }]} />
      <View style={[styles.line, styles.penaltyArea, { [goalSide]: 7 }]} />
      <View style={[styles.line, styles.goalArea, { [goalSide]: 7 }]} />
      <View style={[styles.line, styles.centerCircle, { [halfwaySide]: -CIRCLE_RADIUS }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { ...StyleSheet.absoluteFill, overflow: 'hidden', backgroundColor: colors.pitch },
  stripe: { flex: 1 },
  darkStripe: { backgroundColor: colors.pitchStripe },
  line: { position: 'absolute', borderColor: colors.pitchLine, borderWidth: 1.5 },
  boundary: { left: 7, right: 7 },
  penaltyArea: { left: '27%', right: '27%', height: 68 },
  goalArea: { left: '39%', right: '39%', height: 26 },
  centerCircle: {
    left: '50%',
    marginLeft: -CIRCLE_RADIUS,
    width: CIRCLE_RADIUS * 2,
    height: CIRCLE_RADIUS * 2,
    borderRadius: CIRCLE_RADIUS,
  },
});
