import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { PencilIcon } from '../../components/icons.js';
import { LabelledFigure } from '../../components/LabelledFigure.js';
import { NameText, useNameFitter } from '../../components/NameText.js';
import { useFontScale } from '../../components/ScreenSize.js';
import { Column, Row } from '../../components/Stack.js';
import { sizes, spacing } from '../../theme/layout.js';
import { getTeamPalette } from '../../theme/teamPalette.js';
import { textStyles } from '../../theme/typography.js';
import { formatCount, formatDecimal, joinDetails } from './format.js';

const MIN_WIDE_WIDTH = 280;
const PENCIL_WIDTH = 20;
const TOTAL_WIDTH = 50;
const AVERAGE_WIDTH = 62;

/**
 * Returns one layout for the bands of all `teams`, each `width` wide, so that they look alike.
 * A band isWide when its details stand beside the name. It hasLongName when the figure goes below.
 */
export function useBandLayout(teams, { width, isSideBySide, isEditable, showsGoalkeeperCount }) {
  const fontScale = useFontScale();
  const fitToWidth = useNameFitter();
  const showsAverage = teams.some((team) => team.playerCount !== teams[0].playerCount);
  const isWide = !isSideBySide && width / fontScale >= MIN_WIDE_WIDTH;

  const fullWidth = width - 2 * spacing.md - (isEditable ? PENCIL_WIDTH : 0);
  const sharedWidth = fullWidth - (showsAverage ? AVERAGE_WIDTH : TOTAL_WIDTH) * fontScale;
  const fitNames = (nameWidth) =>
    teams.map(({ name }) => fitToWidth(name, 'teamName', nameWidth, 2));
  const isOneFullLine = (fit) =>
    fit.lineCount === 1 && fit.fontSize === textStyles.teamName.fontSize;
  const hasLongName = !isWide && !fitNames(sharedWidth).every(isOneFullLine);
  const nameWidth = hasLongName ? fullWidth : sharedWidth;
  const lineCount = isSideBySide ? Math.max(...fitNames(nameWidth).map((fit) => fit.lineCount)) : 1;
  const nameHeight = lineCount * textStyles.teamName.lineHeight * fontScale;

  return {
    isWide,
    hasLongName,
    nameWidth,
    nameHeight,
    showsAverage,
    isEditable,
    showsGoalkeeperCount,
  };
}

/** The large figure is the one that compares, so the details give the other. */
function listDetailLines(team, { isWide, showsAverage, showsGoalkeeperCount }) {
  const goalkeepers = showsGoalkeeperCount && `${team.goalkeeperCount} GK`;
  if (!showsAverage) return [joinDetails(`Avg ${formatDecimal(team.average)}`, goalkeepers)];

  const size = formatCount(team.playerCount, 'player');
  const total = `Total ${team.total}`;
  return isWide || !goalkeepers
    ? [joinDetails(size, total, goalkeepers)]
    : [joinDetails(size, goalkeepers), total];
}

export function describeTeam({ name, total, average, playerCount, goalkeeperCount }) {
  return `${name}, strength ${total}, average ${formatDecimal(average)}, ${formatCount(playerCount, 'player')}, ${goalkeeperCount} GK`;
}

/** A team's name and figures on its color. `team` is a summary, and `layout` from useBandLayout. */
export function TeamBand({ team, layout, style }) {
  const { kit, outline } = getTeamPalette(team.color);
  const bandStyle = [styles.band, { backgroundColor: kit.fill, borderColor: outline }, style];

  const name = (
    <Row style={[styles.name, { minHeight: layout.nameHeight }]}>
      <NameText name={team.name} variant="teamName" color={kit.text} width={layout.nameWidth} />
      {layout.isEditable && <PencilIcon color={kit.text} size={14} style={styles.pencil} />}
    </Row>
  );
  const figure = (
    <LabelledFigure
      label={layout.showsAverage && 'Avg'}
      value={layout.showsAverage ? formatDecimal(team.average) : String(team.total)}
      labelVariant="tag"
      color={kit.text}
      labelColor={kit.text}
    />
  );
  const details = listDetailLines(team, layout).map((line, index) => (
    <AppText key={index} variant="detail" color={kit.text}>
      {line}
    </AppText>
  ));

  if (layout.isWide) {
    return (
      <Row style={bandStyle}>
        <Row style={styles.wideText}>
          {name}
          {details}
        </Row>
        {figure}
      </Row>
    );
  }
  return (
    <Column style={bandStyle}>
      <View style={!layout.hasLongName && styles.heading}>
        {name}
        {figure}
      </View>
      {details}
    </Column>
  );
}

const styles = StyleSheet.create({
  band: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingTop: 5,
    paddingBottom: 6,
  },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  wideText: { flex: 1, flexWrap: 'wrap', columnGap: spacing.md, rowGap: 0 },
  name: { flexShrink: 1, gap: 6 },
  pencil: { flexShrink: 0 },
});
