import { TextWidget } from 'react-native-android-widget';
import type { ColorName } from '../theme/colors';
import { containsGujarati, getTextStyle } from '../theme/typography';
import type { WidgetLayout } from './widgetLayout';

// `fontWeight` selects the weight of the system's fallback font, which draws other scripts.
const VARIANTS = {
  display: { textVariant: 'display', fontWeight: '800', fontSize: 28 },
  heading: { textVariant: 'display', fontWeight: '800', fontSize: 22 },
  title: { textVariant: 'bodyStrong', fontWeight: '700', fontSize: 15 },
  label: { textVariant: 'label', fontWeight: '700', fontSize: 13 },
  detail: { textVariant: 'secondary', fontWeight: 'normal', fontSize: 13 },
} as const;

/** The blank space that Android's TextView adds above the tallest glyph of a line. */
const FONT_PADDING_EM = { latin: 0.22, gujarati: 0.09 };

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
  const { textVariant, fontWeight } = VARIANTS[variant];
  const fontSize = Math.round(VARIANTS[variant].fontSize * layout.scale);
  return (
    <TextWidget
      text={text}
      maxLines={1}
      truncate={isTruncated ? 'END' : undefined}
      allowFontScaling={false}
      style={{
        width: 'match_parent',
        fontFamily: getTextStyle(textVariant, text).fontFamily,
        fontWeight,
        fontSize,
        marginTop: -FONT_PADDING_EM[containsGujarati(text) ? 'gujarati' : 'latin'] * fontSize,
        color: layout.colors[color],
        textAlign: isCentered ? 'center' : 'left',
        adjustsFontSizeToFit: !isTruncated,
      }}
    />
  );
}
