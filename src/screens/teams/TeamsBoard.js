import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenSize } from '../../components/ScreenSize.js';
import { Column } from '../../components/Stack.js';
import { createLineups } from '../../features/setups/lineup.js';
import { suggestEdit } from '../../features/setups/suggestEdit.js';
import { selectShowsRatings } from '../../store/selectors.js';
import { useAppState } from '../../store/StoreContext.js';
import { spacing } from '../../theme/layout.js';
import { BalanceCard } from './board/BalanceCard.js';
import { SuggestionRow } from './board/SuggestionRow.js';
import { TeamGrid } from './board/TeamGrid.js';

/** The header, the balance card, two bands and the footer. Two pitches share the rest. */
const FIXED_HEIGHT = 335;

export function TeamsBoard({ setup, view, onSuggestionPress, ...gridProps }) {
  const { width, height, isNarrow } = useScreenSize();
  const insets = useSafeAreaInsets();
  const showsRatings = useAppState(selectShowsRatings);
  // On the pitch, an order by rating would read as defense and attack.
  const { balance, lineups } = createLineups(setup, { isRanked: showsRatings && view === 'list' });
  const suggestion = suggestEdit(setup);

  return (
    <Column gap="sm">
      <BalanceCard setup={setup} balance={balance}>
        {suggestion && (
          <SuggestionRow suggestion={suggestion} onPress={() => onSuggestionPress(suggestion)} />
        )}
      </BalanceCard>
      <TeamGrid
        lineups={lineups}
        view={view}
        width={width - 2 * spacing.lg}
        isStacked={view === 'pitch' || isNarrow}
        pitchHeight={(height - insets.top - insets.bottom - FIXED_HEIGHT) / 2}
        showsRatings={showsRatings}
        {...gridProps}
      />
    </Column>
  );
}
