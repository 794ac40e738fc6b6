import { useWindowDimensions } from 'react-native';
import { AppText, type AppTextProps } from '../../components/atoms/AppText';
import { useSetting } from '../../hooks/useSettings';
import { typography } from '../../theme/typography';

/** Body text at 200%. The system text size enlarges no further, so that sacred words rarely break across lines. */
const MAX_SYSTEM_FONT_SIZE = 34;

function getMaxFontScale(fontSize: number): number {
  return Math.max(1, MAX_SYSTEM_FONT_SIZE / fontSize);
}

/** Returns the size at which the recited words are drawn, after the reader's and the system's text scale. */
export function usePrayerFontSize(): number {
  const { fontScale } = useWindowDimensions();
  const fontSize = typography.prayer.fontSize * useSetting('readerTextScale');
  return fontSize * Math.min(fontScale, getMaxFontScale(fontSize));
}

/** Text that follows the `readerTextScale` setting. */
export function ReaderText({ variant = 'prayer', ...textProps }: AppTextProps) {
  const textScale = useSetting('readerTextScale');
  const { fontSize, lineHeight } = typography[variant];
  return (
    <AppText
      {...textProps}
      variant={variant}
      maxFontSizeMultiplier={getMaxFontScale(fontSize * textScale)}
      size={{ fontSize: fontSize * textScale, lineHeight: lineHeight * textScale }}
    />
  );
}
