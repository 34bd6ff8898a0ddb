import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChevronRightIcon, SearchIcon, UserPlusIcon } from '../../components/icons.js';
import { MenuRow } from '../../components/MenuRow.js';
import { SHEET_PADDING } from '../../components/sheet/SheetLayout.js';
import { TextField } from '../../components/TextField.js';
import { listUnassignedPlayers, needsChoice } from '../../features/playerList/reviewRows.js';
import { searchPlayers } from '../../features/players/searchPlayers.js';
import { colors } from '../../theme/colors.js';
import { spacing } from '../../theme/layout.js';
import { PlayerChoiceList } from '../shared/PlayerChoiceList.js';

/** Covers the review while the user picks who `row` is. onSelect gets an id, or null for new. */
export function PlayerChooser({ row, rows, roster, onSelect }) {
  const [query, setQuery] = useState('');
  const players = listUnassignedPlayers(roster, rows, row.id);
  const listedPlayers =
    needsChoice(row) && query.trim() === ''
      ? players.filter(({ id }) => row.candidateIds.includes(id))
      : searchPlayers(players, query);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.cover}
      contentContainerStyle={styles.content}
    >
      <TextField
        label={`Who is “${row.name}”?`}
        placeholder="Search your roster"
        icon={SearchIcon}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      <MenuRow
        isFirst
        icon={UserPlusIcon}
        title="A new player"
        description={`Adds ${row.name} to your roster`}
        onPress={() => onSelect(null)}
      />
      <PlayerChoiceList
        players={listedPlayers}
        verb="Choose"
        icon={ChevronRightIcon}
        onSelect={({ id }) => onSelect(id)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.sheet },
  content: { gap: spacing.sm, paddingHorizontal: SHEET_PADDING, paddingVertical: spacing.xs },
});
