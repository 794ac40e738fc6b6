import { Canvas, Circle, Group, Oval, Path } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';

type Props = {
  /** 0 is no moon and 0.5 is full. */
  phase: number;
  isSouthernHemisphere: boolean;
};

const SIZE = 44;
const CENTER = SIZE / 2;
const RADIUS = CENTER - 3;
const RIGHT_HALF_PATH = `M${CENTER} ${CENTER - RADIUS}A${RADIUS} ${RADIUS} 0 0 1 ${CENTER} ${CENTER + RADIUS}Z`;

/** Draws a lit half disc, and an ellipse for the terminator that adds to it or covers part of it. */
export function Moon({ phase, isSouthernHemisphere }: Props) {
  const { colors } = useTheme();
  const isLitOnRight = phase < 0.5 !== isSouthernHemisphere;
  const isCrescent = phase < 0.25 || phase > 0.75;
  const terminatorRadius = RADIUS * Math.abs(Math.cos(2 * Math.PI * phase));
  return (
    <View aria-hidden style={styles.frame}>
      <Canvas style={CANVAS_SIZE}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER} color={colors.moonDark} />
        <Group origin={{ x: CENTER, y: CENTER }} transform={[{ scaleX: isLitOnRight ? 1 : -1 }]}>
          <Path path={RIGHT_HALF_PATH} color={colors.moonLit} />
        </Group>
        <Oval
          x={CENTER - terminatorRadius}
          y={CENTER - RADIUS}
          width={2 * terminatorRadius}
          height={2 * RADIUS}
          color={isCrescent ? colors.moonDark : colors.moonLit}
        />
      </Canvas>
    </View>
  );
}

const CANVAS_SIZE = { width: SIZE, height: SIZE };
const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
