import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton.js';
import { EmptyState, IconEmblem } from '../../components/EmptyState.js';
import { ListFilterIcon, SearchIcon, SearchXIcon, UserPlusIcon } from '../../components/icons.js';
import { Column } from '../../components/Stack.js';
import { TextField } from '../../components/TextField.js';
import { usePaintedValue } from '../../components/usePaintedValue.js';
import { MAX_PLAYER_NAME_LENGTH } from '../../features/limits.js';
import { getAvailablePlayers } from '../../features/players/roster.js';
import { searchPlayers } from '../../features/players/searchPlayers.js';
import { normalizeText, truncateText } from '../../features/text.js';
import { spacing } from '../../theme/layout.js';
import { formatCount } from '../shared/format.js';
import { PlayerList } from './PlayerList.js';
import { SelectionBar } from './SelectionBar.js';

function NoMatch({ name, onAdd }) {
  return (
    <EmptyState
      isTopAligned
      illustration={<IconEmblem icon={SearchXIcon} />}
      title="No players found"
      message={`Nobody in your roster matches “${name}”.`}
    >
      <ActionButton
        label="Add as a new player"
        variant="secondary"
        icon={UserPlusIcon}
        onPress={() => onAdd(name)}
      />
    </EmptyState>
  );
}

function NoSelectedMatch({ hasQuery, onShowAll }) {
  return (
    <EmptyState
      isTopAligned
      illustration={<IconEmblem icon={ListFilterIcon} />}
      title={hasQuery ? 'Not selected' : 'Nobody selected'}
      message="The list shows only the players who are selected."
    >
      <ActionButton label="Show everyone" variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}

/** The search field, the selection bar, and the players who match both. */
export function PlayerBrowser({ players, onAdd, onEdit }) {
  const [query, setQuery] = useState('');
  const [isFiltered, setIsFiltered] = useState(false);
  // The field shows a keystroke at once, and the list follows.
  const listedQuery = usePaintedValue(query);
  const foundPlayers = searchPlayers(players, listedQuery);
  const visiblePlayers = isFiltered ? getAvailablePlayers(foundPlayers) : foundPlayers;
  const searchedName = truncateText(normalizeText(listedQuery), MAX_PLAYER_NAME_LENGTH);

  return (
    <>
      <Column gap="xs" style={styles.toolbar}>
        <TextField
          label="Search players"
          placeholder={`Search ${formatCount(players.length, 'player')}`}
          isLabelHidden
          icon={SearchIcon}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
          clearLabel="Clear search"
        />
        <SelectionBar
          selectedPlayers={getAvailablePlayers(players)}
          visiblePlayers={visiblePlayers}
          isFiltered={isFiltered}
          onFilterChange={setIsFiltered}
        />
      </Column>
      {foundPlayers.length === 0 && <NoMatch name={searchedName} onAdd={onAdd} />}
      {foundPlayers.length > 0 && visiblePlayers.length === 0 && (
        <NoSelectedMatch hasQuery={searchedName !== ''} onShowAll={() => setIsFiltered(false)} />
      )}
      {visiblePlayers.length > 0 && (
        <PlayerList
          players={visiblePlayers}
          query={listedQuery}
          isFiltered={isFiltered}
          onEdit={onEdit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
