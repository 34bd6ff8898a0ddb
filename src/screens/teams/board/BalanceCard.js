import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppText, Caption } from '../../../components/AppText.js';
import { Card } from '../../../components/Card.js';
import { BadgeCheckIcon, InfoIcon, ScaleIcon } from '../../../components/icons.js';
import { Row } from '../../../components/Stack.js';
import { createTeamFillStyle } from '../../../components/TeamColorMark.js';
import { useMotionDuration } from '../../../components/useMotionDuration.js';
import { COLOR_BY_BALANCE_LABEL, colors } from '../../../theme/colors.js';
import { durations, radii, spacing } from '../../../theme/layout.js';
import { formatDecimal } from '../../shared/format.js';

/** One segment per team, sized by adjusted strength, with a tick at each equal share. */
function StrengthBar({ lineups }) {
  const transitionDuration = useMotionDuration(durations.long);
  return (
    <View aria-hidden style={styles.bar}>
      {lineups.map(({ index, color, adjustedStrength }) => (
        <Animated.View
          key={index}
          style={[
            styles.segment,
            index === 0 && styles.firstSegment,
            index === lineups.length - 1 && styles.lastSegment,
            createTeamFillStyle(color),
            { flexGrow: adjustedStrength, transitionProperty: 'flexGrow', transitionDuration },
          ]}
        />
      ))}
      {lineups.slice(1).map(({ index }) => (
        <View key={index} style={[styles.tick, { left: `${(index / lineups.length) * 100}%` }]} />
      ))}
    </View>
  );
}

function Remark({ icon: Icon, color, text }) {
  return (
    <Row>
      <Icon color={color} size={15} />
      <Caption>{text}</Caption>
    </Row>
  );
}

/** proofText, when given, says that the gap is a proved minimum. */
export function BalanceCard({ balance, lineups, proofText }) {
  const color = COLOR_BY_BALANCE_LABEL[balance.label];
  return (
    <Card gap="xs" style={styles.card}>
      <Row isSpread style={styles.summary}>
        <Row>
          <ScaleIcon color={color} size={22} />
          <AppText variant="title" color={color}>
            {balance.label}
          </AppText>
        </Row>
        <Caption>
          Gap <AppText variant="figure">{formatDecimal(balance.gap)}</AppText>
          {` · ${formatDecimal(balance.gapPercent, 1)}%`}
        </Caption>
      </Row>
      <StrengthBar lineups={lineups} />
      {proofText && <Remark icon={BadgeCheckIcon} color={colors.success} text={proofText} />}
      {balance.sizeSpread > 0 && (
        <Remark icon={InfoIcon} color={colors.accent} text="Adjusted for team size" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  summary: { flexWrap: 'wrap' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 20 },
  segment: { flexBasis: 0, height: 10 },
  firstSegment: { borderTopLeftRadius: radii.pill, borderBottomLeftRadius: radii.pill },
  lastSegment: { borderTopRightRadius: radii.pill, borderBottomRightRadius: radii.pill },
  // The border in the card's color keeps the tick visible beside a white team.
  tick: {
    position: 'absolute',
    top: 0,
    width: 5,
    height: 20,
    marginLeft: -2.5,
    backgroundColor: colors.text,
    borderColor: colors.card,
    borderWidth: 1.5,
  },
});
