import { TextWidget } from 'react-native-android-widget';
import type { ColorName } from '../theme/colors';
import { typography } from '../theme/typography';
import type { WidgetLayout } from './widgetLayout';

// `fontWeight` selects the weight of the system's fallback font, which draws Gujarati.
const VARIANTS = {
  display: { fontFamily: typography.display.fontFamily, fontWeight: '800', fontSize: 28 },
  heading: { fontFamily: typography.display.fontFamily, fontWeight: '800', fontSize: 22 },
  title: { fontFamily: typography.bodyStrong.fontFamily, fontWeight: '700', fontSize: 15 },
  label: { fontFamily: typography.label.fontFamily, fontWeight: '700', fontSize: 13 },
  detail: { fontFamily: typography.secondary.fontFamily, fontWeight: 'normal', fontSize: 13 },
} as const;

/** The blank space that Android's TextView adds above a line in these fonts. */
const FONT_PADDING_EM = 0.22;

type Props = {
  layout: WidgetLayout;
  text: string;
  variant: keyof typeof VARIANTS;
  color: ColorName;
  /** Ends a long text with an ellipsis. Otherwise it shrinks to fit, so that a name is never cut. */
  isTruncated?: boolean;
  isCentered?: boolean;
};

/** One line of text, as wide as its parent. */
export function WidgetText({ layout, text, variant, color, isTruncated, isCentered }: Props) {
  const fontSize = Math.round(VARIANTS[variant].fontSize * layout.scale);
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate={isTruncated ? 'END' : undefined}
      allowFontScaling={false}
      style={{
        ...VARIANTS[variant],
        width: 'match_parent',
        fontSize,
        marginTop: -FONT_PADDING_EM * fontSize,
        color: layout.colors[color],
        textAlign: isCentered ? 'center' : 'left',
        adjustsFontSizeToFit: !isTruncated,
      }}
    />
  );
}
