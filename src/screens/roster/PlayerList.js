import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { screenContentStyle } from '../../components/ScreenFrame.js';
import { useActions } from '../../store/StoreContext.js';
import { spacing } from '../../theme/layout.js';
import { PlayerRow } from './PlayerRow.js';

const getPlayerId = (player) => player.id;

export function PlayerList({ players, onEdit }) {
  const { setAvailability, deletePlayer } = useActions();
  const toggleAvailability = (player) => setAvailability([player.id], !player.available);

  function deleteRow(playerId) {
    // The search keyboard would cover the Undo snackbar.
    Keyboard.dismiss();
    deletePlayer(playerId);
  }

  const renderRow = ({ item }) => (
    <PlayerRow player={item} onEdit={onEdit} onToggle={toggleAvailability} onDelete={deleteRow} />
  );

  return (
    <FlatList
      data={players}
      keyExtractor={getPlayerId}
      renderItem={renderRow}
      strictMode
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...screenContentStyle, gap: spacing.sm },
});
