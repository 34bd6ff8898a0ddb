import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SliderField } from '../../components/SliderField.js';
import {
  createFormatName,
  MAX_CUSTOM_TEAM_SIZE,
  MIN_CUSTOM_TEAM_SIZE,
  PRESET_TEAM_SIZES,
} from '../../features/setups/matchFormat.js';

const CUSTOM = 'custom';
const OPTIONS = [
  ...PRESET_TEAM_SIZES.map((teamSize) => ({ value: teamSize, label: createFormatName(teamSize) })),
  { value: CUSTOM, label: 'Custom' },
];
const CUSTOM_RANGE = { min: MIN_CUSTOM_TEAM_SIZE, max: MAX_CUSTOM_TEAM_SIZE, step: 1 };

/** `value` is { teamSize, isCustom }. Custom starts at defaultTeamSize. */
export function FormatField({ value, defaultTeamSize, onChange }) {
  function selectOption(option) {
    const isCustom = option === CUSTOM;
    if (!isCustom || !value.isCustom)
      onChange({ teamSize: isCustom ? defaultTeamSize : option, isCustom });
  }

  return (
    <>
      <SegmentedControl
        label="Format"
        hint="Only a label: everyone selected plays."
        options={OPTIONS}
        value={value.isCustom ? CUSTOM : value.teamSize}
        onChange={selectOption}
      />
      {value.isCustom && (
        <SliderField
          label="Players per team"
          value={value.teamSize}
          range={CUSTOM_RANGE}
          onChange={(teamSize) => onChange({ teamSize, isCustom: true })}
        />
      )}
    </>
  );
}
