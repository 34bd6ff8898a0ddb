import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useScreenSize } from '../../components/ScreenSize.js';
import { Column } from '../../components/Stack.js';
import { Wordmark } from '../../components/Wordmark.js';
import { TEAM_COLORS } from '../../features/setups/teamStyle.js';
import { applyAlpha, colors } from '../../theme/colors.js';

const WIDTH = 260;
const HEIGHT = 168;
const MARKINGS = 'M130 1V167M1 46H39V122H1M1 68H15V100H1M259 46H221V122H259M259 68H245V100H259';
const POSITIONS = [
  [24, 84],
  [66, 40],
  [66, 128],
  [92, 84],
  [110, 30],
];

/** The wordmark over a pitch with two teams. A short screen needs the room for the buttons. */
export function PitchIllustration() {
  const { isShort } = useScreenSize();
  return (
    <Column gap="lg">
      <Wordmark variant="wordmarkLarge" isCentered />
      {!isShort && (
        <Svg width={WIDTH} height={HEIGHT}>
          <G stroke={applyAlpha(colors.accent, 0.45)} strokeWidth={1.5} fill="none">
            <Rect
              x={1}
              y={1}
              width={WIDTH - 2}
              height={HEIGHT - 2}
              rx={14}
              fill={applyAlpha(colors.accent, 0.05)}
            />
            <Path d={MARKINGS} />
            <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={27} />
          </G>
          {POSITIONS.map(([x, y]) => (
            <G key={`${x} ${y}`}>
              <Circle cx={x} cy={y} r={7} fill={colors.accent} />
              <Circle cx={WIDTH - x} cy={HEIGHT - y} r={7} fill={TEAM_COLORS.Orange} />
            </G>
          ))}
        </Svg>
      )}
    </Column>
  );
}
