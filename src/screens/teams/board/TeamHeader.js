import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../../components/AppText.js';
import { PencilIcon } from '../../../components/icons.js';
import { Shirt } from '../../../components/Shirt.js';
import { Column, Row } from '../../../components/Stack.js';
import { createTeamFillStyle } from '../../../components/TeamColorMark.js';
import { TouchTarget } from '../../../components/TouchTarget.js';
import { colors } from '../../../theme/colors.js';
import { spacing } from '../../../theme/layout.js';
import { getTeamPalette } from '../../../theme/teamPalette.js';
import { formatCount, formatDecimal } from '../../shared/format.js';

function formatFigures({ average, goalkeeperCount }) {
  return `Avg ${formatDecimal(average, 1)} · ${goalkeeperCount} GK`;
}

function formatSize({ isSmallerTeam, adjustedStrength, playerCount }) {
  return isSmallerTeam
    ? `Counts as ${formatDecimal(adjustedStrength)}`
    : formatCount(playerCount, 'player');
}

function TeamName({ name, isEditable, isSpread }) {
  return (
    <Row isSpread={isSpread}>
      <AppText variant="label">{name}</AppText>
      {isEditable && <PencilIcon color={colors.textSecondary} size={15} style={styles.pencil} />}
    </Row>
  );
}

function TallContent({ lineup, showsSize, isEditable, hasLongName }) {
  return (
    <Column>
      <View style={hasLongName && styles.twoLineName}>
        <TeamName name={lineup.name} isEditable={isEditable} isSpread />
      </View>
      <Row isSpread>
        <AppText variant="figureLarge">{lineup.total}</AppText>
        <Shirt kit={getTeamPalette(lineup.color).kit} />
      </Row>
      <Caption>{formatFigures(lineup)}</Caption>
      {showsSize && <Caption>{formatSize(lineup)}</Caption>}
    </Column>
  );
}

function WideContent({ lineup, showsSize, isEditable }) {
  return (
    <Row gap="md">
      <Column fills>
        <TeamName name={lineup.name} isEditable={isEditable} />
        <Caption>
          {formatFigures(lineup)}
          {showsSize && ` · ${formatSize(lineup)}`}
        </Caption>
      </Column>
      <AppText variant="figureLarge" style={styles.wideTotal}>
        {lineup.total}
      </AppText>
    </Row>
  );
}

/**
 * A team's color, name and figures: tall for a card that stands beside another, else wide.
 * hasLongName reserves two lines for the name, so that neighboring cards stay in line.
 */
export function TeamHeader({ lineup, isTall, showsSize, hasLongName, onPress }) {
  const Content = isTall ? TallContent : WideContent;
  const content = (
    <Content
      lineup={lineup}
      showsSize={showsSize}
      hasLongName={hasLongName}
      isEditable={Boolean(onPress)}
    />
  );
  const style = [
    isTall ? styles.tall : styles.wide,
    { backgroundColor: getTeamPalette(lineup.color).headerFill },
  ];
  const label = `${lineup.name}, strength ${lineup.total}, ${formatFigures(lineup)}, ${formatSize(lineup)}`;

  return (
    <>
      <View style={[createTeamFillStyle(lineup.color), styles.colorBar]} />
      {onPress ? (
        <TouchTarget
          aria-label={label}
          accessibilityHint="Changes the name and color"
          onPress={() => onPress(lineup.index)}
          style={style}
        >
          {content}
        </TouchTarget>
      ) : (
        <View style={style}>{content}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  colorBar: { height: 6, borderTopWidth: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  tall: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  wide: { paddingHorizontal: 14, paddingVertical: 5 },
  twoLineName: { minHeight: 40 },
  pencil: { flexShrink: 0 },
  wideTotal: { flexShrink: 0, fontSize: 30, lineHeight: 36 },
});
