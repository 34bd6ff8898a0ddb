import { FootprintsIcon, HandIcon } from '../../components/icons.js';
import { SegmentedControl } from '../../components/SegmentedControl.js';
import { SliderField } from '../../components/SliderField.js';
import { MAX_RATING, MIN_RATING, RATING_STEP } from '../../features/limits.js';

export const RATING_RANGE = { min: MIN_RATING, max: MAX_RATING, step: RATING_STEP };
const ROLE_OPTIONS = [
  { value: false, label: 'Field', icon: FootprintsIcon },
  { value: true, label: 'Goalkeeper', icon: HandIcon },
];

/** The rating and role of a player form. onChange receives the changed field as an object. */
export function PlayerAbilityFields({ fields, onChange }) {
  return (
    <>
      <SliderField
        label="Rating"
        value={fields.rating}
        range={RATING_RANGE}
        onChange={(rating) => onChange({ rating })}
      />
      <SegmentedControl
        label="Role"
        options={ROLE_OPTIONS}
        value={fields.isGoalkeeper}
        onChange={(isGoalkeeper) => onChange({ isGoalkeeper })}
      />
    </>
  );
}
