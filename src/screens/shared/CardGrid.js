import { StyleSheet, View } from 'react-native';
import { Column } from '../../components/Stack.js';
import { spacing } from '../../theme/layout.js';

/** Returns `items` in rows of columnCount; the last row can be shorter. */
export function splitIntoRows(items, columnCount) {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

/** Returns two columns for two or four teams. Three would leave an empty cell, so they get one. */
export function calculateGrid(teamCount, width, isStacked) {
  const columnCount = isStacked || teamCount === 3 ? 1 : 2;
  return { columnCount, cardWidth: (width - (columnCount - 1) * spacing.sm) / columnCount };
}

/** Sets `cards`, which are keyed elements that fill their cell, in rows of columnCount. */
export function CardGrid({ cards, columnCount }) {
  return (
    <Column gap="sm">
      {splitIntoRows(cards, columnCount).map((rowCards, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {rowCards}
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
