import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TORAN } from '../../assets/artwork/toran';
import type { Mood } from '../../features/festivals/festivalMood';
import { HERO_GRADIENTS } from '../../theme/gradients';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { GahId } from '../../types/times';
import { Artwork } from '../atoms/Artwork';
import { GradientFill } from '../atoms/GradientFill';

/** A flame whose base is at the origin. */
const FLAME_PATH = 'M0 0C-30 0-44-22-40-46C-36-72-6-84 2-124C18-100 42-78 42-44C42-18 26 0 0 0Z';
const FLAME_SCALES = [1, 0.72, 0.44];

function FlamePattern() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.pattern]}>
      <Svg width={170} height={234} viewBox="-45 -124 90 124" style={styles.flame}>
        {FLAME_SCALES.map(scale => (
          <Path
            key={scale}
            d={FLAME_PATH}
            transform={[scale, 0, 0, scale, 0, 0]}
            fill={colors.accentFill}
            opacity={0.05}
          />
        ))}
      </Svg>
    </View>
  );
}

type Props = {
  gahId?: GahId;
  /** Any mood removes the flame pattern, to make room for artwork. A joyful one hangs a toran. */
  mood?: Mood;
  children: ReactNode;
};

export function HeroCard({ gahId = 'havan', mood, children }: Props) {
  const gradient = HERO_GRADIENTS[gahId];
  return (
    <View style={[styles.card, { backgroundColor: gradient[1] }]}>
      <GradientFill colors={gradient} />
      {mood === undefined && <FlamePattern />}
      {mood === 'joyful' && <Artwork drawing={TORAN} style={styles.toran} />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.lg },
  content: { gap: spacing.md, padding: spacing.lg },
  pattern: { overflow: 'hidden', pointerEvents: 'none' },
  flame: { position: 'absolute', top: -24, right: -44 },
  toran: { width: '100%', marginBottom: spacing.xxs - spacing.lg },
});
