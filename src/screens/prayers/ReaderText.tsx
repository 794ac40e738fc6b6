import { AppText, type AppTextProps } from '../../components/atoms/AppText';
import { useSetting } from '../../hooks/useSettings';
import { typography } from '../../theme/typography';

/** Body text at 200%. The system text size enlarges no further, so that sacred words rarely break across lines. */
const MAX_SYSTEM_FONT_SIZE = 34;

/** Text that follows the `readerTextScale` setting. */
export function ReaderText({ variant = 'prayer', style, ...textProps }: AppTextProps) {
  const textScale = useSetting('readerTextScale');
  const { fontSize, lineHeight } = typography[variant];
  return (
    <AppText
      {...textProps}
      variant={variant}
      maxFontSizeMultiplier={Math.max(1, MAX_SYSTEM_FONT_SIZE / (fontSize * textScale))}
      style={[{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }, style]}
    />
  );
}
