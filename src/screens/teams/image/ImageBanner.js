import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Shirt } from '../../../components/Shirt.js';
import { Column, Row } from '../../../components/Stack.js';
import { applyAlpha, colors } from '../../../theme/colors.js';
import { radii, spacing } from '../../../theme/layout.js';
import { getTeamPalette } from '../../../theme/teamPalette.js';
import { formatSetupDetails, formatSetupTitle } from '../../shared/format.js';

const CIRCLE_SIZE = 104;
const LINE_COLOR = applyAlpha(colors.accent, 0.3);

/** The teams' shirts in a center circle, on either side of the halfway line. */
function KickoffEmblem({ teams }) {
  const shirtSize = teams.length === 2 ? 40 : 32;
  return (
    <View style={styles.emblem}>
      <View style={styles.halfwayLine} />
      <View style={styles.circle}>
        {teams.map((team) => (
          <Shirt key={team.index} kit={getTeamPalette(team.color).kit} size={shirtSize} />
        ))}
      </View>
    </View>
  );
}

export function ImageBanner({ setup }) {
  return (
    <Row gap="md" style={styles.banner}>
      <Column fills gap="xs" style={styles.text}>
        <AppText variant="overline" color={colors.accent}>
          Match day
        </AppText>
        <AppText variant="headingLarge">{formatSetupTitle(setup)}</AppText>
        <AppText color={colors.textSecondary}>{formatSetupDetails(setup)}</AppText>
      </Column>
      <KickoffEmblem teams={setup.teams} />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.screenTop,
    borderBottomColor: LINE_COLOR,
    borderBottomWidth: 1.5,
  },
  text: { paddingVertical: spacing.lg },
  emblem: { alignSelf: 'stretch', justifyContent: 'center', paddingVertical: spacing.md },
  halfwayLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: CIRCLE_SIZE / 2 - 1,
    width: 2,
    backgroundColor: LINE_COLOR,
  },
  circle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderColor: LINE_COLOR,
    borderWidth: 2,
    borderRadius: radii.pill,
  },
});
