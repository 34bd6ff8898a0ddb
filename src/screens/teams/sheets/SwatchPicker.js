import { StyleSheet, View } from 'react-native';
import { CheckIcon } from '../../../components/icons.js';
import { createTeamFillStyle } from '../../../components/TeamColorMark.js';
import { TouchTarget } from '../../../components/TouchTarget.js';
import { TEAM_COLORS } from '../../../features/setups/teamStyle.js';
import { colors } from '../../../theme/colors.js';
import { radii, spacing } from '../../../theme/layout.js';
import { getTeamPalette } from '../../../theme/teamPalette.js';

/** Six fit across the narrowest screen. */
const RING_SIZE = 48;

export function SwatchPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.grid}>
      {Object.entries(TEAM_COLORS).map(([name, color]) => (
        <TouchTarget
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}
        >
          <View style={[styles.ring, color === value && styles.selectedRing]}>
            <View style={[styles.swatch, createTeamFillStyle(color)]}>
              {color === value && (
                <CheckIcon color={getTeamPalette(color).kit.text} size={20} strokeWidth={3} />
              )}
            </View>
          </View>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  cell: { width: '16.66%', alignItems: 'center', paddingVertical: 2 },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    padding: 2,
    borderColor: 'transparent',
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  selectedRing: { borderColor: colors.text },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
