import { SegmentedControl } from '../../components/SegmentedControl.js';
import { MAX_TEAM_COUNT, MIN_TEAM_COUNT } from '../../features/limits.js';

const OPTIONS = Array.from({ length: MAX_TEAM_COUNT - MIN_TEAM_COUNT + 1 }, (_, index) => ({
  value: MIN_TEAM_COUNT + index,
  label: String(MIN_TEAM_COUNT + index),
}));

export function TeamCountField({ value, onChange }) {
  return <SegmentedControl label="Teams" options={OPTIONS} value={value} onChange={onChange} />;
}
