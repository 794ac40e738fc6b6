import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';
import { getTextStyle } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { Row } from './Row';

export type InputProps = Omit<TextInputProps, 'style'> & {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
};

export function Input({ leading, trailing, isInvalid, onFocus, onBlur, ...inputProps }: InputProps) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getTextStyle('body', inputProps.value || inputProps.placeholder || '');
  const validBorderColor = isFocused ? colors.brand : colors.surface;
  return (
    <Row
      style={[
        styles.frame,
        { backgroundColor: colors.surface, borderColor: isInvalid ? colors.negative : validBorderColor },
      ]}
    >
      {leading}
      <TextInput
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.brand}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text, fontFamily, fontSize },
        ]}
      />
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { paddingLeft: spacing.md, paddingRight: spacing.xxs, borderWidth: 2, borderRadius: radius.md },
  // The frame shows focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
