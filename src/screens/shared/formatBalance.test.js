import { formatGap, formatGapPercent } from './formatBalance.js';

test.each([
  [0, 'Balanced', '0%'],
  [4.96, 'Balanced', '5%'],
  [5.01, 'Close', '5.1%'],
  [9.99, 'Close', '10%'],
  [10.01, 'Uneven', '10.1%'],
])('%d percent beside %s reads %s', (gapPercent, label, expectedText) => {
  expect(formatGapPercent({ gap: gapPercent, gapPercent, label })).toBe(expectedText);
});

test.each([
  [0, '0'],
  [0.045, '0.1'],
  [2.857, '2.9'],
])('a gap of %d reads %s', (gap, expectedText) => {
  expect(formatGap(gap)).toBe(expectedText);
});
