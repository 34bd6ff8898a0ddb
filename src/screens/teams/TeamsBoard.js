import { useScreenSize } from '../../components/useScreenSize.js';
import { createLineups } from '../../features/setups/lineup.js';
import { hasLocks } from '../../features/setups/setup.js';
import { BalanceCard } from './board/BalanceCard.js';
import { TeamGrid } from './board/TeamGrid.js';

function describeProof(setup) {
  if (!setup.isMinimumGap) return null;
  return hasLocks(setup) ? 'No fairer split exists with these locks' : 'No fairer split exists';
}

export function TeamsBoard({ setup, view, onTeamPress, onPlayerPress }) {
  const { isNarrow } = useScreenSize();
  const { balance, lineups } = createLineups(setup, { isRanked: true });

  return (
    <>
      <BalanceCard balance={balance} lineups={lineups} proofText={describeProof(setup)} />
      <TeamGrid
        lineups={lineups}
        view={view}
        columnCount={view === 'pitch' || isNarrow ? 1 : 2}
        showsRatings
        onTeamPress={onTeamPress}
        onPlayerPress={onPlayerPress}
      />
    </>
  );
}
