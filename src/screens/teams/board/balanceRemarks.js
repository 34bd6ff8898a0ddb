import { BALANCED_GAP_PERCENT } from '../../../features/balancing/strength.js';
import { hasLocks } from '../../../features/setups/setup.js';
import { joinWithAnd } from '../../shared/format.js';
import { formatGap, formatGapPercent, hasUnevenSides } from '../../shared/formatBalance.js';

function describeSizes({ teams }, balance) {
  if (hasUnevenSides(balance)) {
    return `Per player: ${balance.label}, gap ${formatGap(balance.gap)} · ${formatGapPercent(balance)}`;
  }
  const smallestSize = Math.min(...balance.sizes);
  const smallerTeams = teams.filter(({ index }) => balance.sizes[index] === smallestSize);
  const largerTeams = teams.filter((team) => !smallerTeams.includes(team));
  const [namedTeams, difference] =
    smallerTeams.length <= largerTeams.length ? [smallerTeams, 'fewer'] : [largerTeams, 'more'];
  const names = joinWithAnd(namedTeams.map(({ name }) => name));
  return `Compared per player: ${names} have one ${difference}`;
}

function describeStrengths({ teams }, { label, adjustedStrengths }) {
  if (label === 'Balanced') return `The teams are within ${BALANCED_GAP_PERCENT}% of each other`;
  const { name } = teams[adjustedStrengths.indexOf(Math.max(...adjustedStrengths))];
  return `${name} are the ${teams.length === 2 ? 'stronger' : 'strongest'} team`;
}

/** Returns { text, isProof } for each line under the gauge. There is always at least one. */
export function listBalanceRemarks(setup, balance) {
  const proofText = `No fairer split exists${hasLocks(setup) ? ' with these locks' : ''}`;
  const remarks = [
    setup.isMinimumGap && { text: proofText, isProof: true },
    balance.sizeSpread > 0 && { text: describeSizes(setup, balance) },
  ].filter(Boolean);
  return remarks.length > 0 ? remarks : [{ text: describeStrengths(setup, balance) }];
}
