import { ActionButton } from '../../components/ActionButton.js';
import { Caption } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import {
  ArrowRightIcon,
  ClipboardListIcon,
  FileDownIcon,
  UserPlusIcon,
} from '../../components/icons.js';
import { ScreenHeader } from '../../components/ScreenHeader.js';
import { TextButton } from '../../components/TextButton.js';
import { MIN_MATCH_SIZE } from '../../features/limits.js';
import { getAvailablePlayers } from '../../features/players/roster.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { usePlayerImport } from '../playerImport/usePlayerImport.js';
import { PasteListSheet } from '../playerList/PasteListSheet.js';
import { AppScreen } from '../shared/AppScreen.js';
import { NotLoadedState } from '../shared/NotLoadedState.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { PlayerEditSheet } from '../shared/PlayerEditSheet.js';
import { RatingsToggle } from '../shared/RatingsToggle.js';
import { CurrentSetupCard } from './CurrentSetupCard.js';
import { PitchIllustration } from './PitchIllustration.js';
import { PlayerBrowser } from './PlayerBrowser.js';

/** Make teams opens from this count. Match setup then says how many more are needed. */
const MIN_SELECTED_COUNT = 2;

function EmptyRoster({ onAdd, onPaste }) {
  const { isImporting, startImport } = usePlayerImport();
  return (
    <EmptyState
      illustration={<PitchIllustration />}
      title="No players yet"
      message="Add your group, give everyone a rating and get fair teams in seconds."
    >
      <ActionButton label="Add player" icon={UserPlusIcon} onPress={onAdd} />
      <ActionButton
        label="Paste a list"
        variant="secondary"
        icon={ClipboardListIcon}
        onPress={onPaste}
      />
      <TextButton
        label="Import JSON"
        icon={FileDownIcon}
        isBusy={isImporting}
        onPress={startImport}
      />
    </EmptyState>
  );
}

export function RosterScreen({ navigation }) {
  const players = useAppState((state) => state.players);
  const isLoaded = useAppState((state) => !state.unreadKeys.includes('players'));
  const { viewSetup } = useActions();
  const { openSheet } = useOverlays();

  const addPlayer = (initialName) => openSheet(PlayerEditSheet, { initialName });
  const editPlayer = (player) => openSheet(PlayerEditSheet, { player });
  const pasteList = () => openSheet(PasteListSheet);
  const hasPlayers = players.length > 0;
  const isEmpty = isLoaded && !hasPlayers;
  const selectedCount = getAvailablePlayers(players).length;

  function openCurrentTeams() {
    viewSetup(null);
    navigation.navigate('Teams');
  }

  return (
    <AppScreen
      hasTabBar
      header={
        <>
          <ScreenHeader title="Roster" subtitle={isEmpty && <Caption>0 selected</Caption>}>
            {hasPlayers && (
              <>
                <RatingsToggle />
                <IconButton label="Paste a list" icon={ClipboardListIcon} onPress={pasteList} />
                <IconButton label="Add player" icon={UserPlusIcon} onPress={addPlayer} />
              </>
            )}
          </ScreenHeader>
          <CurrentSetupCard onPress={openCurrentTeams} />
        </>
      }
      footer={
        <>
          {hasPlayers && selectedCount < MIN_MATCH_SIZE && (
            <Caption isCentered>Teams need at least {MIN_MATCH_SIZE} players.</Caption>
          )}
          <ActionButton
            label="Make teams"
            trailingIcon={ArrowRightIcon}
            isDisabled={selectedCount < MIN_SELECTED_COUNT}
            onPress={() => navigation.navigate('MatchSetup')}
          />
        </>
      }
    >
      {!isLoaded && <NotLoadedState storageKey="players" />}
      {isEmpty && <EmptyRoster onAdd={addPlayer} onPaste={pasteList} />}
      {hasPlayers && <PlayerBrowser players={players} onAdd={addPlayer} onEdit={editPlayer} />}
    </AppScreen>
  );
}
