import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { BalanceBadge } from '../../components/Badge.js';
import { cardSurface } from '../../components/Card.js';
import { Chevron } from '../../components/MenuRow.js';
import { Row } from '../../components/Stack.js';
import { TeamColorMark } from '../../components/TeamColorMark.js';
import { TouchTarget } from '../../components/TouchTarget.js';
import { useAppState } from '../../store/StoreContext.js';
import { radii, spacing } from '../../theme/layout.js';

/** Leads back to the current teams, when there are any. */
export function CurrentSetupCard({ onPress }) {
  const setup = useAppState((state) => state.currentSetup);
  if (!setup) return null;

  const teamNames = setup.teams.map((team) => team.name).join(' v ');
  return (
    <TouchTarget
      aria-label={`Current teams: ${teamNames}, ${setup.balanceLabel}`}
      onPress={onPress}
      style={styles.card}
    >
      <Row gap="xs">
        {setup.teams.map((team) => (
          <TeamColorMark key={team.index} color={team.color} shape="dot" />
        ))}
      </Row>
      <AppText variant="labelSmall" numberOfLines={1} style={styles.names}>
        {teamNames}
      </AppText>
      <BalanceBadge label={setup.balanceLabel} />
      <Chevron />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.row,
  },
  names: { flex: 1 },
});
