import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { countCodePoints, normalizeText } from '../features/text.js';
import { colors } from '../theme/colors.js';
import { radii, sizes, spacing } from '../theme/layout.js';
import { fonts, MAX_FONT_SCALE } from '../theme/typography.js';
import { AppText, Caption, Overline } from './AppText.js';
import { Column, Row } from './Stack.js';
import { useAnnouncement } from './useAnnouncement.js';

/** characterLimit shows a count and never cuts the text. Other props go to the TextInput. */
export function TextField({
  label,
  isLabelHidden,
  icon: Icon,
  trailing,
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
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={styles.input}
          {...inputProps}
        />
        {characterLimit && characterCount > 0 && (
          <Caption
            color={characterCount > characterLimit ? colors.danger : colors.textSecondary}
            style={styles.counter}
          >
            {characterCount}/{characterLimit}
          </Caption>
        )}
        {trailing}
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
    minWidth: 0,
    minHeight: sizes.input - 2,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { flexShrink: 0, paddingRight: spacing.md },
});
