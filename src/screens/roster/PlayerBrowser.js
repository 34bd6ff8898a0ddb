import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '../../components/ActionButton.js';
import { EmptyState, IconEmblem } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { SearchIcon, SearchXIcon, UserPlusIcon, XIcon } from '../../components/icons.js';
import { Column, Row } from '../../components/Stack.js';
import { TextButton } from '../../components/TextButton.js';
import { TextField } from '../../components/TextField.js';
import { useScreenSize } from '../../components/useScreenSize.js';
import { searchPlayers } from '../../features/players/searchPlayers.js';
import { normalizeText } from '../../features/text.js';
import { useActions } from '../../store/StoreContext.js';
import { spacing } from '../../theme/layout.js';
import { PlayerList } from './PlayerList.js';

/** The search field, All and None, and the players who match. */
export function PlayerBrowser({ players, onAdd, onEdit }) {
  const { setAvailability } = useActions();
  const { isNarrow } = useScreenSize();
  const [query, setQuery] = useState('');
  // The field shows a keystroke at once, and the list follows in a render that can be interrupted.
  const listedQuery = useDeferredValue(query);
  const visiblePlayers = searchPlayers(players, listedQuery);

  function selectVisiblePlayers(available) {
    setAvailability(
      visiblePlayers.map((player) => player.id),
      available,
    );
  }

  const clearButton = (
    <IconButton label="Clear search" icon={XIcon} variant="subtle" onPress={() => setQuery('')} />
  );

  return (
    <>
      <Row gap="xs" style={styles.toolbar}>
        <Column fills>
          <TextField
            label="Search players"
            placeholder={isNarrow ? 'Search' : 'Search players'}
            isLabelHidden
            icon={SearchIcon}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
            trailing={query !== '' && clearButton}
          />
        </Column>
        <TextButton
          label="All"
          accessibleLabel="Select all"
          onPress={() => selectVisiblePlayers(true)}
        />
        <TextButton
          label="None"
          accessibleLabel="Select none"
          onPress={() => selectVisiblePlayers(false)}
        />
      </Row>
      {visiblePlayers.length > 0 ? (
        // A new list per query starts at the top, and renders its first screen before the rest.
        <PlayerList key={listedQuery} players={visiblePlayers} onEdit={onEdit} />
      ) : (
        <EmptyState
          isTopAligned
          illustration={<IconEmblem icon={SearchXIcon} />}
          title="No players found"
          message={`Nobody in your roster matches “${normalizeText(listedQuery)}”.`}
        >
          <ActionButton
            label="Add as a new player"
            variant="secondary"
            icon={UserPlusIcon}
            onPress={() => onAdd(normalizeText(listedQuery))}
          />
        </EmptyState>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
