import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Drawing } from '../../assets/artwork/drawing';
import { DRAWING_COLORS } from '../../theme/drawingColors';

/** With round caps, a dash of this length is a dot. */
const DOT_LENGTH = 0.01;

/** A decorative picture. `style` sets its width, and its height follows. */
export function Artwork({ drawing, style }: { drawing: Drawing; style: StyleProp<ViewStyle> }) {
  const { width, height, layers } = drawing;
  return (
    <View aria-hidden style={[{ aspectRatio: width / height, pointerEvents: 'none' }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {layers.map(({ path, fill, stroke, strokeWidth, dotSpacing }, index) => (
          <Path
            key={index}
            d={path}
            fill={fill ? DRAWING_COLORS[fill] : 'none'}
            stroke={stroke && DRAWING_COLORS[stroke]}
            strokeWidth={strokeWidth}
            strokeDasharray={dotSpacing && [DOT_LENGTH, dotSpacing]}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
}
