import { Keyboard, StyleSheet } from 'react-native';
import { RecyclingList } from '../../components/RecyclingList.js';
import { ContentEnd } from '../../components/ScreenFrame.js';
import { selectShowsRatings } from '../../store/selectors.js';
import { useActions, useAppState } from '../../store/StoreContext.js';
import { spacing } from '../../theme/layout.js';
import { useOverlays } from '../shared/OverlayContext.js';
import { PlayerRow } from './PlayerRow.js';

/** The list returns to its top whenever `query` or isFiltered changes. */
export function PlayerList({ players, query, isFiltered, onEdit }) {
  const { setAvailability, deletePlayer } = useActions();
  const { attemptAction } = useOverlays();
  const showsRatings = useAppState(selectShowsRatings);
  const lastIndex = players.length - 1;

  const toggleAvailability = (player) =>
    attemptAction(() => setAvailability([player.id], !player.available));

  function deleteRow(playerId) {
    // The search keyboard would cover the Undo snackbar.
    Keyboard.dismiss();
    return attemptAction(() => deletePlayer(playerId));
  }

  const renderRow = ({ item, index }) => (
    <PlayerRow
      player={item}
      isFirst={index === 0}
      isLast={index === lastIndex}
      isFiltered={isFiltered}
      showsRatings={showsRatings}
      onEdit={onEdit}
      onToggle={toggleAvailability}
      onDelete={deleteRow}
    />
  );

  return (
    <RecyclingList
      scrollResetKey={`${isFiltered} ${query}`}
      data={players}
      renderItem={renderRow}
      ListFooterComponent={ContentEnd}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
