import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotionDuration } from '../../../components/useMotionDuration.js';
import { BALANCED_GAP_PERCENT } from '../../../features/balancing/strength.js';
import { applyAlpha, COLOR_BY_BALANCE_LABEL, colors } from '../../../theme/colors.js';
import { durations, radii } from '../../../theme/layout.js';

const ZONE_LABELS = ['Balanced', 'Close', 'Uneven'];
const MARKER_SIZE = 20;

/** Every zone spans as many percent as the first. The marker stops at the end of the last. */
const MAX_PERCENT = BALANCED_GAP_PERCENT * ZONE_LABELS.length;

export function BalanceGauge({ balance: { gapPercent, label } }) {
  const transitionDuration = useMotionDuration(durations.long);
  const markerStyle = {
    left: `${Math.min(gapPercent / MAX_PERCENT, 1) * 100}%`,
    borderColor: COLOR_BY_BALANCE_LABEL[label],
    transitionProperty: 'left',
    transitionDuration,
  };

  return (
    <View aria-hidden style={styles.gauge}>
      {ZONE_LABELS.map((zoneLabel) => {
        const alpha = zoneLabel === label ? 1 : 0.22;
        const backgroundColor = applyAlpha(COLOR_BY_BALANCE_LABEL[zoneLabel], alpha);
        return <View key={zoneLabel} style={[styles.zone, { backgroundColor }]} />;
      })}
      <View style={styles.markerRange}>
        <Animated.View testID="gauge-marker" style={[styles.marker, markerStyle]}>
          <View style={styles.markerCenter} />
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', alignItems: 'center', gap: 3, height: MARKER_SIZE },
  zone: { flex: 1, height: 8, borderRadius: radii.pill },
  markerRange: { ...StyleSheet.absoluteFill, right: MARKER_SIZE },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    padding: 2.5,
    backgroundColor: colors.card,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  markerCenter: { flex: 1, backgroundColor: colors.text, borderRadius: radii.pill },
});
