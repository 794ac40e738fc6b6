import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { HERO_GRADIENTS } from '../../theme/gradients';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { GahId } from '../../types/times';

/** A flame whose base is at the origin. */
const FLAME_PATH = 'M0 0C-30 0-44-22-40-46C-36-72-6-84 2-124C18-100 42-78 42-44C42-18 26 0 0 0Z';
const FLAME_SCALES = [1, 0.72, 0.44];

export function HeroCard({ gahId = 'havan', children }: { gahId?: GahId; children: ReactNode }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = HERO_GRADIENTS[gahId];
  return (
    <View style={[styles.card, { backgroundColor: endColor }]}>
      <View aria-hidden style={styles.background}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={startColor} />
              <Stop offset="1" stopColor={endColor} />
            </LinearGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#${gradientId})`} />
        </Svg>
        <Svg width={170} height={234} viewBox="-45 -124 90 124" style={styles.flame}>
          {FLAME_SCALES.map(scale => (
            <Path
              key={scale}
              d={FLAME_PATH}
              transform={`scale(${scale})`}
              fill={colors.accentFill}
              opacity={0.05}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, overflow: 'hidden', borderRadius: radius.lg },
  background: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  flame: { position: 'absolute', top: -24, right: -44 },
});
