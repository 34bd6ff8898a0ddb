import { useServices } from '../services/ServicesContext.js';
import { colors } from '../theme/colors.js';
import { sizes } from '../theme/layout.js';
import { AppText, Caption, Overline } from './AppText.js';
import { SliderTrack } from './SliderTrack.js';
import { Column, Row } from './Stack.js';
import { StepButton } from './StepButton.js';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A labelled slider. It has − and + buttons, or endCaptions as [start, end] below its track. */
export function SliderField({ label, value, unit = '', range, endCaptions, onChange, onRelease }) {
  const { playHaptic } = useServices();
  const valueText = `${value}${unit}`;

  function changeValue(newValue) {
    if (newValue === value || newValue < range.min || newValue > range.max) return;
    playHaptic();
    onChange(newValue);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    changeValue(nativeEvent.actionName === 'increment' ? value + range.step : value - range.step);
  }

  const stepProps = {
    subject: label.toLowerCase(),
    value,
    range,
    size: sizes.input,
    onChange: changeValue,
  };

  return (
    <Column>
      <Row isSpread>
        <Overline>{label}</Overline>
        <AppText variant={endCaptions ? 'figure' : 'figureLarge'} color={colors.accent}>
          {valueText}
        </AppText>
      </Row>
      <Row gap="md">
        {!endCaptions && <StepButton direction={-1} {...stepProps} />}
        {/* The native slider does not answer VoiceOver's adjustments, so this view does.
            role="slider" would not give it the adjustable trait on iOS. */}
        <Column
          fills
          accessible
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <SliderTrack value={value} range={range} onChange={changeValue} onRelease={onRelease} />
        </Column>
        {!endCaptions && <StepButton direction={1} {...stepProps} />}
      </Row>
      {endCaptions && (
        <Row isSpread>
          <Caption>{endCaptions[0]}</Caption>
          <Caption>{endCaptions[1]}</Caption>
        </Row>
      )}
    </Column>
  );
}
