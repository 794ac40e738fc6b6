import { AppText, type AppTextProps } from '../../components/atoms/AppText';
import { useSetting } from '../../hooks/useSettings';
import { typography } from '../../theme/typography';

/** The limit of `readerTextScale` multiplied by the system text size. */
const MAX_COMBINED_TEXT_SCALE = 2;

/** Text that follows the `readerTextScale` setting. */
export function ReaderText({ variant = 'prayer', style, ...textProps }: AppTextProps) {
  const textScale = useSetting('readerTextScale');
  const { fontSize, lineHeight } = typography[variant];
  return (
    <AppText
      {...textProps}
      variant={variant}
      maxFontSizeMultiplier={MAX_COMBINED_TEXT_SCALE / textScale}
      style={[{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }, style]}
    />
  );
}
