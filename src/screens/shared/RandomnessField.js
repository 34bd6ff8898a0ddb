import { useEffect, useEffectEvent, useState } from 'react';
import { SliderField } from '../../components/SliderField.js';
import { MAX_RANDOMNESS } from '../../features/limits.js';

const RANGE = { min: 0, max: MAX_RANDOMNESS, step: 5 };
const SETTLE_DELAY_MS = 400;

/**
 * Keeps the dragged value in local state, and calls onChange on release or SETTLE_DELAY_MS after
 * the last change, since a screen reader's adjustments have no release.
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

  return (
    <SliderField
      label="Randomness"
      value={draftValue ?? value}
      unit="%"
      range={RANGE}
      endCaptions={['Fairest', 'Most mixed']}
      onChange={setDraftValue}
      onRelease={commitValue}
    />
  );
}
