import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../components/AppText.js';
import { BalanceBadge } from '../../components/Badge.js';
import { cardSurface } from '../../components/Card.js';
import { Chevron } from '../../components/MenuRow.js';
import { Column, Row } from '../../components/Stack.js';
import { TeamColorMark } from '../../components/TeamColorMark.js';
import { TouchTarget } from '../../components/TouchTarget.js';
import { calculateSetupBalance } from '../../features/setups/setup.js';
import { selectSaveTime } from '../../store/selectors.js';
import { useAppState } from '../../store/StoreContext.js';
import { radii, spacing } from '../../theme/layout.js';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/typography.js';
import { formatSaveStatus, formatTeamNames, joinDetails } from '../shared/format.js';
import { formatHeadline, formatSizes, formatVerdict } from '../shared/formatBalance.js';

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_DISPLAY_FONT_SCALE };

function SetupCard({ setup, onPress }) {
  const saveTime = useAppState((state) => selectSaveTime(state, setup));
  const balance = calculateSetupBalance(setup);
  const teamNames = formatTeamNames(setup);
  const status = formatSaveStatus(saveTime);

  return (
    <TouchTarget
      aria-label={`Current teams: ${joinDetails(setup.title, teamNames)}, ${formatVerdict(balance)}, ${status}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="xs" style={styles.marks}>
        {setup.teams.map((team) => (
          <TeamColorMark key={team.index} color={team.color} />
        ))}
      </Row>
      <Column fills>
        <AppText variant="labelSmall" {...LINE_PROPS}>
          {setup.title || teamNames}
        </AppText>
        <Caption {...LINE_PROPS}>
          {joinDetails(status, setup.title && teamNames, formatSizes(balance))}
        </Caption>
      </Column>
      <BalanceBadge label={formatHeadline(balance)} />
      <Chevron />
    </TouchTarget>
  );
}

/** Leads back to the current teams, when there are any. */
export function CurrentSetupCard({ onPress }) {
  const setup = useAppState((state) => state.currentSetup);
  return setup && <SetupCard setup={setup} onPress={onPress} />;
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
  },
  // Two marks to a line.
  marks: { width: 28, flexWrap: 'wrap' },
});
