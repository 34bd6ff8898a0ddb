import { FlatList, StyleSheet } from 'react-native';
import { screenContentStyle } from '../../components/ScreenFrame.js';
import { useActions } from '../../store/StoreContext.js';
import { spacing } from '../../theme/layout.js';
import { PlayerRow } from './PlayerRow.js';

// Keys by position let a search reuse the mounted rows, which costs far less than mounting new ones.
const getRowKey = (player, index) => String(index);

export function PlayerList({ players, onEdit }) {
  const { setAvailability, deletePlayer } = useActions();
  const toggleAvailability = (player) => setAvailability([player.id], !player.available);
  const renderRow = ({ item }) => (
    <PlayerRow
      player={item}
      onEdit={onEdit}
      onToggle={toggleAvailability}
      onDelete={deletePlayer}
    />
  );

  return (
    <FlatList
      data={players}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      strictMode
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
