import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { hyphenateText } from '../../features/prayers/hyphenation';
import type { LineRow } from '../../features/prayers/passageRows';
import { convertScript } from '../../features/prayers/prayerScript';
import { useSetting } from '../../hooks/useSettings';
import type { ColorName } from '../../theme/colors';
import { MAX_CONTENT_WIDTH, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { PrayerScript } from '../../types/prayer';
import { ReaderText, usePrayerFontSize } from './ReaderText';

export const READING_PADDING = spacing.xs;
const LINE_PADDING = spacing.sm;

const TONE_FILLS = { undertone: 'surfacePressed', counted: 'surfaceRaised' } as const;

export function getLineText({ source, text }: LineRow, script: PrayerScript): string {
  return source === 'user' ? text : convertScript(text, script);
}

function getLineColor({ isHighlighted, tone }: LineRow): ColorName {
  if (isHighlighted) {
    return 'brand';
  }
  return tone === 'undertone' ? 'textSecondary' : 'text';
}

/** One line of recited words. The lines of an undertone passage or a counted prayer join into one card. */
export function VerseLine({ line }: { line: LineRow }) {
  const { colors } = useTheme();
  const script = useSetting('prayerScript');
  const lineWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * (READING_PADDING + LINE_PADDING);
  const maxWidthEm = lineWidth / usePrayerFontSize();
  const { tone, isFirst, isLast, caption, verseNumber } = line;
  return (
    <View
      style={[
        styles.line,
        tone && { backgroundColor: colors[TONE_FILLS[tone]] },
        isFirst && styles.firstLine,
        isLast && styles.lastLine,
      ]}
    >
      {verseNumber !== undefined && (
        <AppText
          variant="label"
          color="accent"
          isCentered
          style={[styles.number, { backgroundColor: colors.accentSurface }]}
        >
          {verseNumber}
        </AppText>
      )}
      {caption !== undefined && (
        <ReaderText variant="bodyStrong" color={tone === 'undertone' ? 'accent' : 'brand'} isCentered>
          {caption}
        </ReaderText>
      )}
      <ReaderText color={getLineColor(line)} isCentered>
        {hyphenateText(getLineText(line, script), maxWidthEm)}
      </ReaderText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The vertical padding distinguishes a pause from a line that only wraps.
  line: { gap: spacing.xs, paddingHorizontal: LINE_PADDING, paddingVertical: spacing.sm / 2 },
  firstLine: {
    marginTop: spacing.xxs,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
  },
  lastLine: {
    marginBottom: spacing.xxs,
    paddingBottom: spacing.md,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  number: { alignSelf: 'center', minWidth: 28, padding: 5, overflow: 'hidden', borderRadius: 14 },
});
