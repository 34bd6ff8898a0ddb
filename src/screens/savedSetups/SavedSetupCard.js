import { StyleSheet, View } from 'react-native';
import { AppText, Caption } from '../../components/AppText.js';
import { BalanceBadge } from '../../components/Badge.js';
import { cardSurface } from '../../components/Card.js';
import { IconButton } from '../../components/IconButton.js';
import { TrashIcon } from '../../components/icons.js';
import { Column, Row } from '../../components/Stack.js';
import { createDeleteActionProps, SwipeableRow } from '../../components/SwipeableRow.js';
import { TeamColorMark } from '../../components/TeamColorMark.js';
import { TouchTarget } from '../../components/TouchTarget.js';
import { sizes, spacing } from '../../theme/layout.js';
import { formatSetupDetails, formatSetupTitle } from '../shared/format.js';

function TeamSummary({ team }) {
  return (
    <Column fills>
      <TeamColorMark color={team.color} shape="bar" />
      <Caption numberOfLines={1} style={styles.teamName}>
        {team.name}
      </Caption>
      <AppText variant="figure">{team.strength}</AppText>
    </Column>
  );
}

export function SavedSetupCard({ setup, onOpen, onDelete }) {
  const title = formatSetupTitle(setup);
  const details = formatSetupDetails(setup);
  const deleteSetup = () => onDelete(setup.id);

  return (
    <SwipeableRow onDelete={deleteSetup}>
      <View style={cardSurface}>
        <TouchTarget
          aria-label={`${title}, ${details}, ${setup.balanceLabel}`}
          accessibilityHint="Opens the teams"
          onPress={() => onOpen(setup)}
          style={styles.content}
          {...createDeleteActionProps(deleteSetup)}
        >
          <Column gap="xs" style={styles.heading}>
            <Row style={styles.titleRow}>
              <AppText variant="label">{title}</AppText>
              <BalanceBadge label={setup.balanceLabel} />
            </Row>
            <Caption>{details}</Caption>
          </Column>
          <Row>
            {setup.teams.map((team) => (
              <TeamSummary key={team.index} team={team} />
            ))}
          </Row>
        </TouchTarget>
        <View style={styles.deleteButton}>
          <IconButton
            label={`Delete ${title}`}
            icon={TrashIcon}
            variant="subtle"
            onPress={deleteSetup}
          />
        </View>
      </View>
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.md },
  heading: { paddingRight: sizes.touchTarget - spacing.sm },
  titleRow: { flexWrap: 'wrap', rowGap: spacing.xs },
  teamName: { marginTop: 6 },
  deleteButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
