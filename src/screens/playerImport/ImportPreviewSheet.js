import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton.js';
import { AppText, Caption } from '../../components/AppText.js';
import { ErrorNotice, Notice } from '../../components/Notice.js';
import { BottomSheet } from '../../components/sheet/BottomSheet.js';
import { useSheet } from '../../components/sheet/useSheet.js';
import { Column } from '../../components/Stack.js';
import { TextButton } from '../../components/TextButton.js';
import { summarizeMerge } from '../../features/playerFile/mergePlayers.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { colors } from '../../theme/colors.js';
import { formatCount, formatInteger } from '../shared/format.js';
import { attemptAction } from '../shared/ruleMessages.js';
import { describeInvalidEntry, describeMerge, listImportNotes } from './importMessages.js';

const INVALID_ENTRY_PAGE_SIZE = 10;

function Count({ count, label, color }) {
  return (
    <AppText variant="heading" color={count > 0 ? color : colors.textSecondary}>
      {`${formatInteger(count)} ${label}`}
    </AppText>
  );
}

function InvalidEntryList({ entries }) {
  const [shownCount, setShownCount] = useState(INVALID_ENTRY_PAGE_SIZE);
  return (
    <>
      {entries.slice(0, shownCount).map((entry) => (
        <Notice key={entry.index} message={describeInvalidEntry(entry)} />
      ))}
      {entries.length > shownCount && (
        <TextButton
          label={`Show more (${formatInteger(entries.length - shownCount)} left)`}
          onPress={() => setShownCount(shownCount + INVALID_ENTRY_PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** `file` is parsePlayerFile's result and the file's name. */
export function ImportPreviewSheet({ file, onMessage, onClosed }) {
  const sheet = useSheet(onClosed);
  const { importPlayers } = useActions();
  const roster = useAppState((state) => state.players);
  // Fixed at opening, so that the counts do not change while the sheet slides out.
  const [summary] = useState(() => ({
    ...summarizeMerge(roster, file.players),
    rosterSize: roster.length,
  }));
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  const hasPlayers = file.players.length > 0;
  const importedText = formatCount(file.players.length, 'player');

  function applyImport(replaceRoster) {
    attemptAction(
      () => {
        importPlayers(file.players, { replaceRoster });
        sheet.close(() => onMessage(`${importedText} imported`));
      },
      (message) => {
        setIsConfirmingReplace(false);
        setErrorMessage(message);
      },
    );
  }

  const replaceConfirmation = {
    title: 'Replace your roster?',
    message: `This deletes the ${formatCount(summary.rosterSize, 'player')} in your roster and adds ${importedText} from the file. It cannot be undone.`,
    confirmLabel: 'Delete and replace',
    onConfirm: () => applyImport(true),
    onCancel: () => setIsConfirmingReplace(false),
  };

  return (
    <BottomSheet
      sheet={sheet}
      title="Import players"
      confirmation={isConfirmingReplace ? replaceConfirmation : undefined}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <ActionButton label="Merge" isDisabled={!hasPlayers} onPress={() => applyImport(false)} />
          <Caption isCentered>
            {hasPlayers ? describeMerge(summary) : 'This file has no players to import'}
          </Caption>
          <ActionButton
            label="Replace"
            variant="destructive"
            isDisabled={!hasPlayers}
            onPress={() => setIsConfirmingReplace(true)}
          />
        </>
      }
    >
      <Column>
        <AppText variant="heading">
          <Count count={summary.newCount} label="new" color={colors.success} />,{' '}
          <Count count={summary.updatedCount} label="updated" color={colors.accent} />,{' '}
          <Count count={file.invalidEntries.length} label="invalid" color={colors.warning} />
        </AppText>
        <Caption numberOfLines={2}>{file.name}</Caption>
      </Column>
      {listImportNotes({ ...file, ...summary }).map((note) => (
        <Notice key={note} tone="info" message={note} />
      ))}
      <InvalidEntryList entries={file.invalidEntries} />
    </BottomSheet>
  );
}
