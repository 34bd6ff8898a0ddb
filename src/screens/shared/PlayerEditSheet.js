import { useRef, useState } from 'react';
import { ActionButton } from '../../components/ActionButton.js';
import { TrashIcon } from '../../components/icons.js';
import { BottomSheet } from '../../components/sheet/BottomSheet.js';
import { Row } from '../../components/Stack.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { NEW_PLAYER_FIELDS } from '../../features/players/playerSchema.js';
import { isNameInUse } from '../../features/players/searchPlayers.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { useOverlays } from './OverlayContext.js';
import { PlayerAbilityFields } from './PlayerAbilityFields.js';
import { PlayerNameField } from './PlayerNameField.js';
import { WriteErrorNotice } from './StorageNotices.js';
import { usePlayerForm } from './usePlayerForm.js';

const FIELD_NAMES = Object.keys(NEW_PLAYER_FIELDS);

/**
 * Edits `player`, or without one adds players, the first of them named initialName. With
 * isFromTeams it leaves out Available and Delete, neither of which changes the teams.
 */
export function PlayerEditSheet({ sheet, player, initialName = '', isFromTeams }) {
  const { savePlayer, deletePlayer } = useActions();
  const { showSavedMessage } = useOverlays();
  const roster = useAppState((state) => state.players);
  const form = usePlayerForm(player ?? { ...NEW_PLAYER_FIELDS, name: initialName });
  const { fields, hasName, updateFields } = form;
  const nameInputRef = useRef(null);
  const [addedName, setAddedName] = useState(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  const hasUnsavedInput = player
    ? FIELD_NAMES.some((name) => fields[name] !== player[name])
    : hasName;
  const editsViewedSetup = isFromTeams && hasUnsavedInput;
  const focusName = () => nameInputRef.current?.focus();

  function saveFields(onSaved) {
    if (!form.validateName()) focusName();
    else sheet.attemptAction(() => onSaved(savePlayer(fields, player?.id, { editsViewedSetup })));
  }

  // The row can be out of sight in a long list or under a search, so a message confirms the save.
  const closeAfterSave = (name) =>
    sheet.close(() => showSavedMessage(`${name} ${player ? 'saved' : 'added'}`));

  function saveAndClose() {
    if (addedName && !hasName) closeAfterSave(addedName);
    else saveFields(({ name }) => closeAfterSave(name));
  }

  function startNextPlayer({ name }) {
    setAddedName(name);
    updateFields(NEW_PLAYER_FIELDS);
    focusName();
  }

  function deleteAndClose() {
    if (sheet.attemptAction(() => deletePlayer(player.id))) sheet.close();
  }

  const addedHint = addedName && `${addedName} added. Who’s next?`;
  useAnnouncement(addedHint);
  const isDuplicate = isNameInUse(roster, fields.name, player?.id);

  const deleteConfirmation = {
    title: 'Delete player?',
    message: `${player?.name} will leave your roster. Teams you already made keep their players.`,
    confirmLabel: 'Delete',
    onConfirm: deleteAndClose,
    onCancel: () => setIsConfirmingDelete(false),
  };

  return (
    <BottomSheet
      sheet={sheet}
      title={player ? 'Edit player' : 'Add player'}
      hasUnsavedInput={hasUnsavedInput}
      confirmation={isConfirmingDelete ? deleteConfirmation : undefined}
      initialFocusRef={player ? undefined : nameInputRef}
      footer={
        <Row gap="md">
          {player && !isFromTeams && (
            <ActionButton
              label="Delete"
              variant="destructive"
              icon={TrashIcon}
              flex={1}
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
          {!player && (
            <ActionButton
              label="Save & add another"
              variant="secondary"
              flex={2}
              onPress={() => saveFields(startNextPlayer)}
            />
          )}
          <ActionButton label="Save" flex={1} onPress={saveAndClose} />
        </Row>
      }
    >
      <WriteErrorNotice />
      <PlayerNameField
        ref={nameInputRef}
        form={form}
        hint={isDuplicate ? 'Another player has this name. You can still save.' : addedHint}
      />
      <PlayerAbilityFields fields={fields} onChange={updateFields} />
      {!isFromTeams && (
        <SwitchRow
          label="Available"
          description="Included when you make teams"
          value={fields.available}
          onChange={(available) => updateFields({ available })}
        />
      )}
    </BottomSheet>
  );
}
