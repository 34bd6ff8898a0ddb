import { IconButton } from './IconButton.js';
import { MinusIcon, PlusIcon } from './icons.js';

/** The − or + of a value in `range`. `direction` is -1 or 1, and `subject` ends its label. */
export function StepButton({ subject, direction, value, range, size, onChange }) {
  const newValue = value + direction * range.step;
  return (
    <IconButton
      label={`${direction < 0 ? 'Decrease' : 'Increase'} ${subject}`}
      icon={direction < 0 ? MinusIcon : PlusIcon}
      size={size}
      isDisabled={newValue < range.min || newValue > range.max}
      isRepeatable
      onPress={() => onChange(newValue)}
    />
  );
}
