import { StyleSheet } from 'react-native';
import { AppText, Caption } from '../../components/AppText.js';
import { RoleBadge } from '../../components/Badge.js';
import { Checkbox, CHECKBOX_WIDTH } from '../../components/Checkbox.js';
import { NameText } from '../../components/NameText.js';
import { useScreenSize } from '../../components/ScreenSize.js';
import { SHEET_PADDING } from '../../components/sheet/SheetLayout.js';
import { Column, Row } from '../../components/Stack.js';
import { StepButton } from '../../components/StepButton.js';
import { TouchTarget } from '../../components/TouchTarget.js';
import { isNewPlayer, needsChoice } from '../../features/playerList/reviewRows.js';
import { NEW_PLAYER_FIELDS } from '../../features/players/playerSchema.js';
import { applyFields } from '../../features/players/upsertPlayers.js';
import { selectShowsRatings } from '../../store/selectors.js';
import { useAppState } from '../../store/StoreContext.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/layout.js';
import { formatRole, joinDetails, listPlayerChanges } from '../shared/format.js';
import { RATING_RANGE } from '../shared/PlayerAbilityFields.js';

const STEPPER_WIDTH = 130;
const MARK_WIDTH = 64;
const MAX_NAMED_CANDIDATE_COUNT = 2;

function RatingStepper({ row, onChange }) {
  const rating = row.rating ?? NEW_PLAYER_FIELDS.rating;
  const stepProps = {
    subject: `rating of ${row.name}`,
    value: rating,
    range: RATING_RANGE,
    onChange: (value) => onChange(row.id, { rating: value }),
  };
  return (
    <Row gap="none" isSpread style={styles.stepper}>
      <StepButton direction={-1} {...stepProps} />
      <AppText variant="figure" isCentered maxFontSizeMultiplier={1}>
        {rating}
      </AppText>
      <StepButton direction={1} {...stepProps} />
    </Row>
  );
}

function describeCandidates({ candidateIds }, playerById) {
  if (candidateIds.length > MAX_NAMED_CANDIDATE_COUNT)
    return `${candidateIds.length} players match`;
  const names = candidateIds.map((id) => playerById.get(id).name);
  return names.length === 1 ? `${names[0]} or someone new` : names.join(' or ');
}

/** Returns the row's name, its role, the line below the name, and what it changes in a player. */
function describeRow(row, playerById, showsRatings) {
  const player = playerById.get(row.playerId);
  if (!player) {
    const details = needsChoice(row)
      ? describeCandidates(row, playerById)
      : joinDetails(formatRole(row), row.isRepeated && 'Listed twice');
    return { name: row.name, isGoalkeeper: false, details, changes: '' };
  }
  const next = applyFields(player, { rating: row.rating, isGoalkeeper: row.isGoalkeeper });
  // The source of a table row would show its rating.
  const sourceText = row.rating === undefined ? row.sourceText : row.name;
  return {
    name: player.name,
    isGoalkeeper: next.isGoalkeeper,
    details: sourceText !== player.name && `“${sourceText}”`,
    changes: joinDetails(...listPlayerChanges(player, next, showsRatings)),
  };
}

export function ReviewRow({ row, playerById, onChoose, onChange }) {
  const showsRatings = useAppState(selectShowsRatings);
  const { name, isGoalkeeper, details, changes } = describeRow(row, playerById, showsRatings);
  const showsStepper = isNewPlayer(row) && row.isIncluded;
  const markWidth = showsStepper ? STEPPER_WIDTH : MARK_WIDTH;
  const nameWidth = useScreenSize().width - 2 * SHEET_PADDING - CHECKBOX_WIDTH - markWidth;

  function toggleRow() {
    if (needsChoice(row)) onChoose(row);
    else onChange(row.id, { isIncluded: !row.isIncluded });
  }

  return (
    <Row gap="none" style={styles.row}>
      <TouchTarget
        aria-label={[name, details, changes].filter(Boolean).join(', ')}
        accessibilityHint="Chooses which player this is"
        onPress={() => onChoose(row)}
        style={styles.details}
      >
        <Column fills>
          <NameText
            name={name}
            variant="label"
            color={row.isIncluded ? colors.text : colors.textSecondary}
            width={nameWidth}
          />
          {details && <Caption numberOfLines={2}>{details}</Caption>}
          {changes !== '' && <Caption color={colors.warning}>{changes}</Caption>}
        </Column>
        {isGoalkeeper && <RoleBadge isGoalkeeper />}
        {needsChoice(row) && (
          <AppText variant="labelSmall" color={colors.accent} style={styles.chooseLabel}>
            Choose
          </AppText>
        )}
      </TouchTarget>
      {showsStepper && <RatingStepper row={row} onChange={onChange} />}
      <Checkbox
        label={`${name} plays`}
        isChecked={row.isIncluded}
        isRepeatable={!needsChoice(row)}
        onPress={toggleRow}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin lines the checkbox up with the sheet's edge.
  row: { marginRight: -spacing.md, borderTopColor: colors.divider, borderTopWidth: 1 },
  details: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: 6,
  },
  stepper: { width: STEPPER_WIDTH },
  chooseLabel: { flexShrink: 0 },
});
