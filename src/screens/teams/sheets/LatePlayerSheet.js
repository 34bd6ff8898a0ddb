import { useRef, useState } from 'react';
import { ActionButton } from '../../../components/ActionButton.js';
import { Caption, Overline } from '../../../components/AppText.js';
import { Avatar } from '../../../components/Avatar.js';
import { PlusIcon, UserPlusIcon } from '../../../components/icons.js';
import { MenuRow } from '../../../components/MenuRow.js';
import { ErrorNotice } from '../../../components/Notice.js';
import { BottomSheet } from '../../../components/sheet/BottomSheet.js';
import { useSheet } from '../../../components/sheet/useSheet.js';
import { Column } from '../../../components/Stack.js';
import { TextField } from '../../../components/TextField.js';
import { MAX_PLAYER_NAME_LENGTH } from '../../../features/limits.js';
import { NEW_PLAYER_FIELDS, playerNameSchema } from '../../../features/players/playerSchema.js';
import { isNameInUse, searchPlayers } from '../../../features/players/searchPlayers.js';
import { useActions, useAppState } from '../../../store/StoreContext.js';
import { colors } from '../../../theme/colors.js';
import { formatInteger, formatRoleAndRating } from '../../shared/format.js';
import { PlayerAbilityFields } from '../../shared/PlayerAbilityFields.js';
import { attemptAction } from '../../shared/ruleMessages.js';
import { useNameValidation } from '../../shared/useNameValidation.js';

const MAX_LISTED_COUNT = 15;

function listAbsentPlayers(roster, setup) {
  const presentIds = new Set(setup.players.map((player) => player.id));
  return roster.filter((player) => !presentIds.has(player.id));
}

function CandidateList({ players, onSelect }) {
  const unlistedCount = players.length - MAX_LISTED_COUNT;
  return (
    <Column>
      <Overline>From your roster</Overline>
      {players.slice(0, MAX_LISTED_COUNT).map((player, index) => (
        <MenuRow
          key={player.id}
          isFirst={index === 0}
          leading={<Avatar name={player.name} />}
          title={player.name}
          accessibleLabel={`Add ${player.name}`}
          description={formatRoleAndRating(player)}
          trailing={<PlusIcon color={colors.accent} size={20} />}
          onPress={() => onSelect(player)}
        />
      ))}
      {unlistedCount > 0 && (
        <Caption isCentered>Type a name to search {formatInteger(unlistedCount)} more.</Caption>
      )}
    </Column>
  );
}

/** One field both searches the roster and names a new player. */
export function LatePlayerSheet({ setup, onMessage, onClosed }) {
  const sheet = useSheet(onClosed);
  const { saveLatePlayer } = useActions();
  const roster = useAppState((state) => state.players);
  const [absentPlayers] = useState(() => listAbsentPlayers(roster, setup));
  const [fields, setFields] = useState(NEW_PLAYER_FIELDS);
  const [errorMessage, setErrorMessage] = useState(null);
  const { nameError, validateName } = useNameValidation(
    fields.name,
    playerNameSchema,
    MAX_PLAYER_NAME_LENGTH,
  );
  const nameInputRef = useRef(null);

  const updateFields = (changes) => setFields((current) => ({ ...current, ...changes }));
  const candidates = searchPlayers(absentPlayers, fields.name);
  const isDuplicate = sheet.phase === 'open' && isNameInUse(setup.players, fields.name);
  const hasName = fields.name.trim() !== '';
  const showsNewPlayer = hasName || absentPlayers.length === 0;

  function addPlayer(playerFields) {
    attemptAction(() => {
      const { player, team } = saveLatePlayer(playerFields, playerFields.id);
      sheet.close(() => onMessage(`${player.name} joins ${team.name}.`));
    }, setErrorMessage);
  }

  return (
    <BottomSheet
      sheet={sheet}
      title="Add a late player"
      hasUnsavedInput={hasName}
      onShow={absentPlayers.length === 0 ? () => nameInputRef.current?.focus() : undefined}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          {showsNewPlayer && (
            <ActionButton
              label="Add as a new player"
              icon={UserPlusIcon}
              onPress={() => validateName() && addPlayer(fields)}
            />
          )}
        </>
      }
    >
      <TextField
        ref={nameInputRef}
        label="Name"
        placeholder={absentPlayers.length > 0 ? 'Search, or type a new name' : 'Player’s name'}
        autoCapitalize="words"
        characterLimit={MAX_PLAYER_NAME_LENGTH}
        value={fields.name}
        onChangeText={(name) => updateFields({ name })}
        errorMessage={nameError}
        hint={
          isDuplicate
            ? 'A player with this name is already in the match.'
            : 'They join the smaller side, and nobody else moves.'
        }
      />
      {candidates.length > 0 && <CandidateList players={candidates} onSelect={addPlayer} />}
      {showsNewPlayer && <PlayerAbilityFields fields={fields} onChange={updateFields} />}
    </BottomSheet>
  );
}
