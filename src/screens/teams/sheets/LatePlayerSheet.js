import { useRef, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton.js';
import { PlusIcon, UserPlusIcon } from '../../../components/icons.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { TextButton } from '../../../components/TextButton.js';
import { NEW_PLAYER_FIELDS } from '../../../features/players/playerSchema.js';
import {
  findPlayersByName,
  isNameInUse,
  searchPlayers,
} from '../../../features/players/searchPlayers.js';
import { selectShownSetup } from '../../../store/selectors.js';
import { useActions, useAppState } from '../../../store/StoreContext.js';
import { PlayerAbilityFields } from '../../shared/PlayerAbilityFields.js';
import { PlayerChoiceList } from '../../shared/PlayerChoiceList.js';
import { PlayerNameField } from '../../shared/PlayerNameField.js';
import { usePlayerForm } from '../../shared/usePlayerForm.js';

function listAbsentPlayers(roster, setup) {
  const presentIds = new Set(setup.players.map((player) => player.id));
  return roster.filter((player) => !presentIds.has(player.id));
}

function describeName({ namesakeCount, isPlaying }) {
  if (namesakeCount > 1) return 'Several players have this name. Tap the one you mean.';
  if (namesakeCount === 0 && isPlaying) return 'A player with this name is already in the match.';
  return 'They join the smaller or weaker side.';
}

/** One field both searches the roster and names a new player. */
export function LatePlayerSheet({ sheet, onEdited }) {
  const { addNewLatePlayer, addRosterLatePlayer } = useActions();
  const setup = useAppState(selectShownSetup);
  const absentPlayers = listAbsentPlayers(
    useAppState((state) => state.players),
    setup,
  );
  const form = usePlayerForm(NEW_PLAYER_FIELDS);
  const { fields, hasName } = form;
  const nameInputRef = useRef(null);
  const [newPlayerName, setNewPlayerName] = useState(null);

  // A name that is in the roster means that player, unless the user asks for a new one.
  const namesakes = findPlayersByName(absentPlayers, fields.name);
  const isPlaying = isNameInUse(setup.players, fields.name);
  const isKnownName = (namesakes.length > 0 || isPlaying) && newPlayerName !== fields.name;
  const isNewPlayer = (hasName || absentPlayers.length === 0) && !isKnownName;

  function addPlayer(action) {
    sheet.attemptAction(() => {
      const { player, team } = action();
      sheet.close(() =>
        onEdited({ text: `${player.name} joins ${team.name}.`, playerIds: [player.id] }),
      );
    });
  }
  const addRosterPlayer = (player) => addPlayer(() => addRosterLatePlayer(player));

  const knownNameButtons = (
    <>
      {namesakes.length === 1 && (
        <ActionButton
          label="Add to the match"
          icon={UserPlusIcon}
          onPress={() => addRosterPlayer(namesakes[0])}
        />
      )}
      <TextButton
        label="Someone else with this name"
        onPress={() => setNewPlayerName(fields.name)}
      />
    </>
  );
  const newPlayerButton = (
    <ActionButton
      label="Add as a new player"
      icon={UserPlusIcon}
      onPress={() => form.validateName() && addPlayer(() => addNewLatePlayer(fields))}
    />
  );

  return (
    <BottomSheet
      sheet={sheet}
      title="Add a late player"
      hasUnsavedInput={hasName}
      initialFocusRef={absentPlayers.length === 0 ? nameInputRef : undefined}
      footer={isKnownName ? knownNameButtons : isNewPlayer && newPlayerButton}
    >
      <PlayerNameField
        ref={nameInputRef}
        form={form}
        placeholder={absentPlayers.length > 0 ? 'Search, or type a new name' : 'Player’s name'}
        hint={describeName({ namesakeCount: namesakes.length, isPlaying })}
      />
      <PlayerChoiceList
        players={searchPlayers(absentPlayers, fields.name)}
        verb="Add"
        icon={PlusIcon}
        onSelect={addRosterPlayer}
      />
      {isNewPlayer && <PlayerAbilityFields fields={fields} onChange={form.updateFields} />}
    </BottomSheet>
  );
}
