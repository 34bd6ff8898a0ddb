import { memo, useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { screenContentStyle } from '../../components/ScreenFrame.js';
import { useActions } from '../../store/StoreContext.js';
import { spacing } from '../../theme/layout.js';
import { PlayerRow } from './PlayerRow.js';

const getPlayerId = (player) => player.id;

export const PlayerList = memo(function PlayerListView({ players, onEdit }) {
  const { setAvailability, deletePlayer } = useActions();
  const toggleAvailability = useCallback(
    (player) => setAvailability([player.id], !player.available),
    [setAvailability],
  );
  const renderRow = useCallback(
    ({ item }) => (
      <PlayerRow
        player={item}
        onEdit={onEdit}
        onToggle={toggleAvailability}
        onDelete={deletePlayer}
      />
    ),
    [onEdit, toggleAvailability, deletePlayer],
  );

  return (
    <FlatList
      data={players}
      keyExtractor={getPlayerId}
      renderItem={renderRow}
      strictMode
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { ...screenContentStyle, gap: spacing.sm },
});
