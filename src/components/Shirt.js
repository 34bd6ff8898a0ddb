import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { AppText } from './AppText.js';

const OUTLINE = 'M17 3C19 8 29 8 31 3L40 6.5L47 17L40.5 22L37 18V44H11V18L7.5 22L1 17L8 6.5Z';
const SLEEVES = 'M8 6.5L11 18L7.5 22L1 17ZM40 6.5L37 18L40.5 22L47 17Z';
const COLLAR = 'M17 3C19 8 29 8 31 3L33 3.8C31 12 17 12 15 3.8Z';

/** `kit` comes from getTeamPalette. `label` is printed on the chest. */
export function Shirt({ kit, size = 32, label }) {
  const labelStyle = { fontSize: Math.max(11, size * 0.25), lineHeight: size * 0.34 };
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d={OUTLINE}
          fill={kit.fill}
          stroke={kit.edge}
          strokeWidth={1.4}
          strokeLinejoin="round"
        />
        <Path d={SLEEVES + COLLAR} fill={kit.shade} />
      </Svg>
      {label !== undefined && (
        <View style={styles.chest}>
          <AppText variant="tag" color={kit.text} allowFontScaling={false} style={labelStyle}>
            {label}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chest: { ...StyleSheet.absoluteFill, top: '8%', alignItems: 'center', justifyContent: 'center' },
});
