import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';

export type TileTone = 'deep' | 'gold' | 'white';

type Props = { icon: LucideIcon; title: string; subtitle: string; tone?: TileTone; onPress(): void };

const TONE_COLORS: Record<TileTone, Record<'fill' | 'title' | 'subtitle' | 'badge' | 'icon', ColorName>> = {
  deep: {
    fill: 'brandFill',
    title: 'onBrandFill',
    subtitle: 'onBrandFill',
    badge: 'accentFill',
    icon: 'onAccentFill',
  },
  gold: {
    fill: 'accentCard',
    title: 'onAccentCard',
    subtitle: 'onAccentCard',
    badge: 'brandFill',
    icon: 'onBrandFill',
  },
  white: {
    fill: 'surfaceRaised',
    title: 'text',
    subtitle: 'textSecondary',
    badge: 'accentSurface',
    icon: 'accent',
  },
};

/** Fits a word of ten letters at the default text size. */
const MIN_TILE_WIDTH = 136;

export function Tile({ icon, title, subtitle, tone = 'white', onPress }: Props) {
  const { colors } = useTheme();
  const minWidth = MIN_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const toneColors = TONE_COLORS[tone];
  return (
    <Card fill={toneColors.fill} onPress={onPress} style={[styles.tile, { minWidth }]}>
      <View style={[styles.badge, { backgroundColor: colors[toneColors.badge] }]}>
        <Icon icon={icon} color={toneColors.icon} size={24} />
      </View>
      <AppText variant="bodyStrong" color={toneColors.title} isCentered>
        {title}
      </AppText>
      <AppText variant="secondary" color={toneColors.subtitle} isCentered>
        {subtitle}
      </AppText>
    </Card>
  );
}

/** Lays tiles out in two columns, or in one when the text is large. */
export function TileGrid({ children }: { children: ReactNode }) {
  return <View style={styles.grid}>{children}</View>;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: { flexBasis: '40%', flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: spacing.sm },
  badge: { marginBottom: spacing.xs, padding: spacing.sm, borderRadius: radius.pill },
});
