import { useState } from 'react';
import { ActionButton } from '../../components/ActionButton.js';
import { AppText, Caption } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { ArrowRightIcon, FileDownIcon, UserPlusIcon } from '../../components/icons.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { countGoalkeepers, getAvailablePlayers } from '../../features/players/roster.js';
import { useAppState } from '../../store/StoreContext.js';
import { colors } from '../../theme/colors.js';
import { sizes } from '../../theme/layout.js';
import { usePlayerImport } from '../playerImport/usePlayerImport.js';
import { AppScreen } from '../shared/AppScreen.js';
import { formatInteger } from '../shared/format.js';
import { NotLoadedState } from '../shared/NotLoadedState.js';
import { useSnackbar } from '../shared/useSnackbar.js';
import { CurrentSetupCard } from './CurrentSetupCard.js';
import { PitchIllustration } from './PitchIllustration.js';
import { PlayerBrowser } from './PlayerBrowser.js';
import { PlayerEditSheet } from './PlayerEditSheet.js';

const MIN_SELECTED_COUNT = 2;

function SelectionSummary({ selectedPlayers, playerCount }) {
  const selectedText = `${formatInteger(selectedPlayers.length)} selected`;
  if (playerCount === 0) return <Caption>{selectedText}</Caption>;
  return (
    <Caption>
      <AppText variant="label" color={colors.accent}>
        {selectedText}
      </AppText>
      {` of ${formatInteger(playerCount)} · ${countGoalkeepers(selectedPlayers)} GK`}
    </Caption>
  );
}

function EmptyRoster({ isImporting, onAdd, onImport }) {
  return (
    <EmptyState
      illustration={<PitchIllustration />}
      title="No players yet"
      message="Add your group, give everyone a rating and get fair teams in seconds."
    >
      <ActionButton label="Add player" icon={UserPlusIcon} onPress={onAdd} />
      <ActionButton
        label="Import JSON"
        variant="secondary"
        icon={FileDownIcon}
        isBusy={isImporting}
        onPress={onImport}
      />
    </EmptyState>
  );
}

export function RosterScreen({ navigation }) {
  const players = useAppState((state) => state.players);
  const isLoaded = useAppState((state) => !state.unreadKeys.includes('players'));
  const [message, showMessage] = useSnackbar();
  const { isImporting, startImport, importSheet } = usePlayerImport(showMessage);
  const [editorProps, setEditorProps] = useState(null);

  const addPlayer = (initialName) => setEditorProps({ initialName });
  const editPlayer = (player) => setEditorProps({ player });
  const hasPlayers = players.length > 0;
  const selectedPlayers = getAvailablePlayers(players);
  const canMakeTeams = selectedPlayers.length >= MIN_SELECTED_COUNT;

  return (
    <AppScreen
      hasTabBar
      message={message}
      header={
        <>
          <ScreenHeader
            title="Roster"
            subtitle={
              <SelectionSummary selectedPlayers={selectedPlayers} playerCount={players.length} />
            }
          >
            {hasPlayers && (
              <IconButton
                label="Add player"
                icon={UserPlusIcon}
                size={sizes.input}
                onPress={addPlayer}
              />
            )}
          </ScreenHeader>
          <CurrentSetupCard onPress={() => navigation.navigate('Teams')} />
        </>
      }
      footer={
        <>
          {hasPlayers && !canMakeTeams && (
            <Caption isCentered>Select at least {MIN_SELECTED_COUNT} players.</Caption>
          )}
          <ActionButton
            label="Make teams"
            trailingIcon={ArrowRightIcon}
            isDisabled={!canMakeTeams}
            onPress={() => navigation.navigate('MatchSetup')}
          />
        </>
      }
    >
      {!isLoaded && <NotLoadedState storageKey="players" />}
      {isLoaded && !hasPlayers && (
        <EmptyRoster isImporting={isImporting} onAdd={addPlayer} onImport={startImport} />
      )}
      {hasPlayers && <PlayerBrowser players={players} onAdd={addPlayer} onEdit={editPlayer} />}
      {editorProps && (
        <PlayerEditSheet
          {...editorProps}
          onMessage={showMessage}
          onClosed={() => setEditorProps(null)}
        />
      )}
      {importSheet}
    </AppScreen>
  );
}
