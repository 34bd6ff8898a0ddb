import {
  BALANCED_GAP_PERCENT,
  CLOSE_GAP_PERCENT,
  GAP_EPSILON,
} from '../../features/balancing/strength.js';
import { formatDecimal } from './format.js';

const DISPLAY_STEP = 0.1;
const MIN_PERCENT_BY_LABEL = {
  Balanced: 0,
  Close: BALANCED_GAP_PERCENT,
  Uneven: CLOSE_GAP_PERCENT,
};

/** Never rounds a gap above 0 down to 0. */
export function formatGap(gap) {
  return formatDecimal(gap > GAP_EPSILON ? Math.max(gap, DISPLAY_STEP) : 0);
}

/** Never rounds down to the limit of a better label: 5.01% is Close, and reads "5.1%". */
export function formatGapPercent({ gap, gapPercent, label }) {
  const minPercent = gap > GAP_EPSILON ? MIN_PERCENT_BY_LABEL[label] + DISPLAY_STEP : 0;
  return `${formatDecimal(Math.max(gapPercent, minPercent))}%`;
}

/** The gap compares averages, which says nothing about a side that is 2 or more players short. */
export function hasUnevenSides({ sizeSpread }) {
  return sizeSpread > 1;
}

export function formatHeadline(balance) {
  return hasUnevenSides(balance) ? 'Uneven sides' : balance.label;
}

/** Returns "8 v 7", or "4 × 7" for four teams of one size. */
export function formatSizes({ sizes, sizeSpread }) {
  return sizes.length === 4 && sizeSpread === 0 ? `4 × ${sizes[0]}` : sizes.join(' v ');
}

/** Returns the headline, with the sizes when they are the reason for it. */
export function formatVerdict(balance) {
  return hasUnevenSides(balance) ? `Uneven sides, ${formatSizes(balance)}` : balance.label;
}
