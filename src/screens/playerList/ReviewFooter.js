import { ActionButton } from '../../components/ActionButton.js';
import { Caption } from '../../components/AppText.js';
import { isNewPlayer, needsChoice } from '../../features/playerList/reviewRows.js';
import { formatCount } from '../shared/format.js';

function describeOutcome(rows, roster) {
  const includedRows = rows.filter((row) => row.isIncluded);
  if (includedRows.length === 0) return 'Tick who plays.';

  const newCount = includedRows.filter(isNewPlayer).length;
  const unresolvedCount = rows.filter((row) => needsChoice(row) && !row.heading).length;
  return [
    newCount > 0 && `Adds ${formatCount(newCount, 'new player')}.`,
    unresolvedCount > 0 && `Leaves out ${formatCount(unresolvedCount, 'unclear name')}.`,
    roster.length > includedRows.length - newCount && 'Everyone else is unselected.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function ReviewFooter({ rows, roster, onConfirm }) {
  const selectedCount = rows.filter((row) => row.isIncluded).length;
  return (
    <>
      <Caption isCentered>{describeOutcome(rows, roster)}</Caption>
      <ActionButton
        label={`Select ${formatCount(selectedCount, 'player')}`}
        isDisabled={selectedCount === 0}
        onPress={onConfirm}
      />
    </>
  );
}
