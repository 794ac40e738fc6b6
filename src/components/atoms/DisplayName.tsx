import { useState } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { omitNonspacingMarks, typography } from '../../theme/typography';
import { AppText } from './AppText';

/** The mean glyph width of the widest Roj name in the display font, as a fraction of the font size. */
const GLYPH_WIDTH_RATIO = 0.62;
const LINE_HEIGHT_RATIO = 1.35;

/** One word at display size, reduced until it fits on one line. */
export function DisplayName({ name, color }: { name: string; color: ColorName }) {
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.min(
    typography.display.fontSize,
    Math.floor(width / (omitNonspacingMarks(name).length * GLYPH_WIDTH_RATIO)),
  );
  return (
    <View onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}>
      <AppText variant="display" color={color} size={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}>
        {name}
      </AppText>
    </View>
  );
}
