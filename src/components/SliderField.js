import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { useServices } from '../services/ServicesContext.js';
import { colors } from '../theme/colors.js';
import { sizes } from '../theme/layout.js';
import { AppText, Caption, Overline } from './AppText.js';
import { IconButton } from './IconButton.js';
import { MinusIcon, PlusIcon } from './icons.js';
import { Column, Row } from './Stack.js';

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

  // Screen-reader adjustments arrive only through onValueChange.
  function changeValue(newValue) {
    if (newValue === value) return;
    playHaptic();
    onChange(newValue);
  }

  const renderStepButton = (verb, icon, newValue) =>
    !endCaptions && (
      <IconButton
        label={`${verb} ${label.toLowerCase()}`}
        icon={icon}
        size={sizes.input}
        isDisabled={newValue < min || newValue > max}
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
        <Column fills>
          <Slider
            accessibilityLabel={label}
            accessibilityValue={{ text: valueText }}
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
