import { useRef, useState } from 'react';
import { ActionButton } from '../../components/ActionButton.js';
import { TrashIcon } from '../../components/icons.js';
import { ErrorNotice } from '../../components/Notice.js';
import { BottomSheet } from '../../components/sheet/BottomSheet.js';
import { useSheet } from '../../components/sheet/useSheet.js';
import { Row } from '../../components/Stack.js';
import { SwitchRow } from '../../components/SwitchRow.js';
import { TextField } from '../../components/TextField.js';
import { useAnnouncement } from '../../components/useAnnouncement.js';
import { MAX_PLAYER_NAME_LENGTH } from '../../features/limits.js';
import { NEW_PLAYER_FIELDS, playerNameSchema } from '../../features/players/playerSchema.js';
import { isNameInUse } from '../../features/players/searchPlayers.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { PlayerAbilityFields } from '../shared/PlayerAbilityFields.js';
import { attemptAction } from '../shared/ruleMessages.js';
import { WriteErrorNotice } from '../shared/StorageNotices.js';
import { useNameValidation } from '../shared/useNameValidation.js';

const FIELD_NAMES = Object.keys(NEW_PLAYER_FIELDS);

/** Edits `player`, or without one adds players, the first of them named initialName. */
export function PlayerEditSheet({ player, initialName = '', onMessage, onClosed }) {
  const sheet = useSheet(onClosed);
  const { savePlayer, deletePlayer } = useActions();
  const roster = useAppState((state) => state.players);
  const nameInputRef = useRef(null);
  const [fields, setFields] = useState(player ?? { ...NEW_PLAYER_FIELDS, name: initialName });
  const [addedName, setAddedName] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const { nameError, validateName } = useNameValidation(
    fields.name,
    playerNameSchema,
    MAX_PLAYER_NAME_LENGTH,
  );

  const updateFields = (changes) => setFields((current) => ({ ...current, ...changes }));
  const focusName = () => nameInputRef.current?.focus();
  const hasUnsavedInput = player
    ? FIELD_NAMES.some((name) => fields[name] !== player[name])
    : fields.name.trim() !== '';

  function saveFields(onSaved) {
    setErrorMessage(null);
    if (!validateName()) focusName();
    else attemptAction(() => onSaved(savePlayer(fields, player?.id)), setErrorMessage);
  }

  function finishEditing(savedPlayer) {
    // A new row can be out of sight in a long list, so the addition is confirmed in words.
    sheet.close(player ? undefined : () => onMessage(`${savedPlayer.name} added`));
  }

  function startNextPlayer(savedPlayer) {
    setAddedName(savedPlayer.name);
    setFields(NEW_PLAYER_FIELDS);
    focusName();
  }

  const addedHint = addedName && `${addedName} added. Who’s next?`;
  useAnnouncement(addedHint);
  const isDuplicate = sheet.phase === 'open' && isNameInUse(roster, fields.name, player?.id);

  const deleteConfirmation = {
    title: 'Delete player?',
    message: `${player?.name} will leave your roster. Teams you already made keep their players.`,
    confirmLabel: 'Delete',
    onConfirm: () => sheet.close(() => deletePlayer(player.id)),
    onCancel: () => setIsConfirmingDelete(false),
  };

  return (
    <BottomSheet
      sheet={sheet}
      title={player ? 'Edit player' : 'Add player'}
      hasUnsavedInput={hasUnsavedInput}
      confirmation={isConfirmingDelete ? deleteConfirmation : undefined}
      onShow={player ? undefined : focusName}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Row gap="md">
            {player ? (
              <ActionButton
                label="Delete"
                variant="destructive"
                icon={TrashIcon}
                flex={1}
                onPress={() => setIsConfirmingDelete(true)}
              />
            ) : (
              <ActionButton
                label="Save & add another"
                variant="secondary"
                flex={2}
                onPress={() => saveFields(startNextPlayer)}
              />
            )}
            <ActionButton label="Save" flex={1} onPress={() => saveFields(finishEditing)} />
          </Row>
        </>
      }
    >
      <WriteErrorNotice />
      <TextField
        ref={nameInputRef}
        label="Name"
        placeholder="Player’s name"
        autoCapitalize="words"
        characterLimit={MAX_PLAYER_NAME_LENGTH}
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
        errorMessage={nameError}
        hint={isDuplicate ? 'Another player has this name. You can still save.' : addedHint}
      />
      <PlayerAbilityFields fields={fields} onChange={updateFields} />
      <SwitchRow
        label="Available"
        description="Included when you make teams"
        value={fields.available}
        onChange={(available) => updateFields({ available })}
      />
    </BottomSheet>
  );
}
