import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALE } from '../../theme/metrics';
import { getTextStyle, type TextSize, type TextVariant } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** Replaces the size of `variant`. A size in `style` could clip Gujarati vowel signs. */
  size?: TextSize;
  color?: ColorName;
  isCentered?: boolean;
};

/** Text that is already large grows less with the system text size, so that a long word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1, title: 1.2, heading: 1.6 };

function getOwnText(children: ReactNode): string {
  if (Array.isArray(children)) {
    return children.map(getOwnText).join('');
  }
  return typeof children === 'string' ? children : '';
}

export function AppText({
  variant = 'body',
  size,
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        getTextStyle(variant, getOwnText(textProps.children), size),
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
