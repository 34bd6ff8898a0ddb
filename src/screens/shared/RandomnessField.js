import { useEffect, useEffectEvent, useState } from 'react';
import { SliderField } from '../../components/SliderField.js';
import { MAX_RANDOMNESS } from '../../features/limits.js';

const RANGE = { min: 0, max: MAX_RANDOMNESS, step: 5 };
const SETTLE_DELAY_MS = 400;

/**
 * Follows the finger by itself, and calls onChange once the value settles: on release, or after a
 * pause, since a screen reader's adjustments have no release.
 */
export function RandomnessField({ value, onChange }) {
  const [draftValue, setDraftValue] = useState(null);

  function commitValue(newValue) {
    setDraftValue(null);
    if (newValue !== value) onChange(newValue);
  }
  const commitDraft = useEffectEvent(() => commitValue(draftValue));

  useEffect(() => {
    if (draftValue === null) return undefined;
    const timeout = setTimeout(() => commitDraft(), SETTLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [draftValue]);

  const displayedValue = draftValue ?? value;
  return (
    <SliderField
      label="Randomness"
      value={displayedValue}
      valueText={`${displayedValue}%`}
      range={RANGE}
      endCaptions={['Fairest', 'Most mixed']}
      onChange={setDraftValue}
      onRelease={commitValue}
    />
  );
}
