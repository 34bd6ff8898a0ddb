import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/ServicesContext.js';
import { colors } from '../theme/colors.js';
import { sizes } from '../theme/layout.js';
import { AppText, Caption, Overline } from './AppText.js';
import { IconButton } from './IconButton.js';
import { MinusIcon, PlusIcon } from './icons.js';
import { Column, Row } from './Stack.js';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A labelled slider. It has − and + buttons, or endCaptions as [start, end] below its track. */
export function SliderField({
  label,
  value,
  valueText = String(value),
  range: { min, max, step },
  endCaptions,
  onChange,
  onRelease,
}) {
  const { playHaptic } = useServices();

  const isInRange = (newValue) => newValue >= min && newValue <= max;

  function changeValue(newValue) {
    if (newValue === value || !isInRange(newValue)) return;
    playHaptic();
    onChange(newValue);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    changeValue(nativeEvent.actionName === 'increment' ? value + step : value - step);
  }

  const renderStepButton = (verb, icon, newValue) =>
    !endCaptions && (
      <IconButton
        label={`${verb} ${label.toLowerCase()}`}
        icon={icon}
        size={sizes.input}
        isDisabled={!isInRange(newValue)}
        onPress={() => changeValue(newValue)}
      />
    );

  return (
    <Column>
      <Row isSpread>
        <Overline>{label}</Overline>
        <AppText variant={endCaptions ? 'figure' : 'figureLarge'} color={colors.accent}>
          {valueText}
        </AppText>
      </Row>
      <Row gap="md">
        {renderStepButton('Decrease', MinusIcon, value - step)}
        {/* The native slider does not answer VoiceOver's adjustments, so this view does. */}
        <Column
          fills
          accessible
          role="slider"
          aria-label={label}
          aria-valuetext={valueText}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <View aria-hidden>
            <Slider
              value={value}
              minimumValue={min}
              maximumValue={max}
              step={step}
              tapToSeek
              onValueChange={changeValue}
              onSlidingComplete={onRelease}
              minimumTrackTintColor={colors.accent}
              maximumTrackTintColor={colors.inputBorder}
              thumbTintColor={colors.text}
              style={styles.slider}
            />
          </View>
        </Column>
        {renderStepButton('Increase', PlusIcon, value + step)}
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

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
