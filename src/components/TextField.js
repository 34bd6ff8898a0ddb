import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { countCodePoints, MAX_TEXT_INPUT_LENGTH, normalizeText } from '../features/text.js';
import { colors } from '../theme/colors.js';
import { radii, sizes, spacing } from '../theme/layout.js';
import { fonts, MAX_FONT_SCALE } from '../theme/typography.js';
import { AppText, Caption, Overline } from './AppText.js';
import { IconButton } from './IconButton.js';
import { XIcon } from './icons.js';
import { Column, Row } from './Stack.js';
import { useAnnouncement } from './useAnnouncement.js';

/**
 * characterLimit shows a count, and clearLabel a button that empties the field.
 * Other props go to the TextInput.
 */
export function TextField({
  label,
  isLabelHidden,
  icon: Icon,
  clearLabel,
  inputHeight,
  characterLimit,
  errorMessage,
  hint,
  onFocusChange,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(errorMessage);
  const characterCount = countCodePoints(normalizeText(inputProps.value));

  function changeFocus(hasFocus) {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
  }

  return (
    <Column gap="sm">
      {!isLabelHidden && <Overline>{label}</Overline>}
      <Row style={[styles.box, isFocused && styles.focused, errorMessage && styles.invalid]}>
        {Icon && <Icon color={colors.textSecondary} size={19} />}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          autoComplete="off"
          keyboardAppearance="dark"
          returnKeyType="done"
          maxLength={MAX_TEXT_INPUT_LENGTH}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, inputHeight && [styles.multiline, { height: inputHeight }]]}
          {...inputProps}
        />
        {characterLimit && characterCount > 0 && (
          <Caption
            color={characterCount > characterLimit ? colors.danger : colors.textSecondary}
            style={[styles.counter, !clearLabel && styles.lastItem]}
          >
            {characterCount}/{characterLimit}
          </Caption>
        )}
        {clearLabel && inputProps.value !== '' && (
          <IconButton
            label={clearLabel}
            icon={XIcon}
            variant="subtle"
            isRepeatable
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </Row>
      {errorMessage && (
        <AppText variant="caption" color={colors.danger}>
          {errorMessage}
        </AppText>
      )}
      {hint && !errorMessage && <Caption>{hint}</Caption>}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingLeft: 14,
    backgroundColor: colors.input,
    borderColor: colors.inputBorder,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minHeight: sizes.input - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  multiline: { paddingTop: spacing.md, paddingBottom: spacing.md, textAlignVertical: 'top' },
  counter: { flexShrink: 0 },
  lastItem: { paddingRight: spacing.md },
});
