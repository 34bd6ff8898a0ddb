import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton.js';
import { AppText, Caption, Overline } from '../../components/AppText.js';
import { Notice } from '../../components/Notice.js';
import { BottomSheet } from '../../components/sheet/BottomSheet.js';
import { Column, Row } from '../../components/Stack.js';
import { summarizeMerge } from '../../features/playerFile/mergePlayers.js';
import { selectShowsRatings } from '../../store/selectors.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { colors } from '../../theme/colors.js';
import { formatCount, formatInteger } from '../shared/format.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { PagedList } from '../shared/PagedList.js';
import {
  describeChange,
  describeInvalidEntry,
  describeMerge,
  listImportNotes,
} from './importMessages.js';

const PAGE_SIZE = 10;

function Count({ count, label, color }) {
  return (
    <AppText variant="heading" color={count > 0 ? color : colors.textSecondary}>
      {`${formatInteger(count)} ${label}`}
    </AppText>
  );
}

function ChangeList({ changes }) {
  const showsRatings = useAppState(selectShowsRatings);
  if (changes.length === 0) return null;
  const renderChange = (change) => (
    <AppText key={change.previous.id}>{describeChange(change, showsRatings)}</AppText>
  );
  return (
    <Column gap="xs">
      <Overline>Merge would change</Overline>
      <PagedList items={changes} pageSize={PAGE_SIZE} renderItem={renderChange} />
    </Column>
  );
}

/** A button with the caption that says what it does. */
function ImportChoice({ caption, ...buttonProps }) {
  return (
    <Column gap="xs" fills>
      <ActionButton {...buttonProps} />
      {caption && <Caption isCentered>{caption}</Caption>}
    </Column>
  );
}

const renderInvalidEntry = (entry) => (
  <Notice key={entry.index} message={describeInvalidEntry(entry)} />
);

/** `file` is parsePlayerFile's result and the file's name. */
export function ImportPreviewSheet({ sheet, file }) {
  const { importPlayers } = useActions();
  const { showSavedMessage } = useOverlays();
  const roster = useAppState((state) => state.players);
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const summary = summarizeMerge(roster, file.players);
  const hasPlayers = file.players.length > 0;
  const importedText = formatCount(file.players.length, 'player');
  const rosterText = formatCount(roster.length, 'player');

  function applyImport(replaceRoster) {
    sheet.attemptAction(() => {
      importPlayers(file.players, { replaceRoster });
      sheet.close(() => showSavedMessage(`${importedText} imported`));
    });
  }

  const replaceConfirmation = {
    title: 'Replace your roster?',
    message: `This deletes the ${rosterText} in your roster and adds ${importedText} from the file. It cannot be undone.`,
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
          {!hasPlayers && <Caption isCentered>This file has no players to import</Caption>}
          <Row gap="md" style={styles.choices}>
            {roster.length > 0 && (
              <ImportChoice
                label="Replace"
                caption={hasPlayers && `Deletes your ${rosterText} first`}
                variant="destructive"
                isDisabled={!hasPlayers}
                onPress={() => setIsConfirmingReplace(true)}
              />
            )}
            <ImportChoice
              label="Merge"
              caption={hasPlayers && describeMerge(summary)}
              isDisabled={!hasPlayers}
              onPress={() => applyImport(false)}
            />
          </Row>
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
      <ChangeList changes={summary.changes} />
      <PagedList items={file.invalidEntries} pageSize={PAGE_SIZE} renderItem={renderInvalidEntry} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  choices: { alignItems: 'flex-start' },
});
