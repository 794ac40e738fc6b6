import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { getMaxTitleScale, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { IconBadge } from '../atoms/Badge';
import { Card } from '../atoms/Card';
import { Chevron } from '../atoms/Chevron';

type Props = AccessibilityProps & {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Shown in place of `icon`. It moves above `title` when there is no room for an icon. */
  leading?: ReactNode;
  /** Shown in place of the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Like `trailing`, for text. It moves under `subtitle` when there is no room for an icon. */
  status?: ReactNode;
  /** A fill on which the usual text colours are legible. */
  fill?: 'surface' | 'surfaceRaised' | 'accentSurface' | 'accentCard';
  /** The colour of a crescent along the leading edge. */
  edgeColor?: ColorName;
  /** Fills the row with the brand colour. */
  isHighlighted?: boolean;
  onPress?(): void;
  /** Further lines under `subtitle`. */
  children?: ReactNode;
};

// Below these screen widths, divided by the system text scale, a long word needs the room of the decoration.
const MIN_WIDTH_FOR_CHEVRON = 350;
const MIN_WIDTH_FOR_ICON = 250;

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  trailing,
  status,
  fill = 'surface',
  edgeColor,
  isHighlighted,
  onPress,
  children,
  ...accessibilityProps
}: Props) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasChevron = onPress !== undefined && !status && width / fontScale >= MIN_WIDTH_FOR_CHEVRON;
  const isNarrow = width / fontScale < MIN_WIDTH_FOR_ICON;
  const badge = icon ? <IconBadge icon={icon} color={isHighlighted ? 'onBrandFill' : iconColor} /> : leading;
  const secondaryColor = isHighlighted ? 'onBrandFill' : 'textSecondary';
  return (
    <Card
      {...accessibilityProps}
      fill={isHighlighted ? 'brandFill' : fill}
      onPress={onPress}
      style={[styles.row, edgeColor && { borderLeftWidth: spacing.xxs, borderColor: colors[edgeColor] }]}
    >
      {!isNarrow && badge}
      <View style={styles.text}>
        {isNarrow && <View style={styles.stacked}>{leading}</View>}
        <AppText
          variant="bodyStrong"
          color={isHighlighted ? 'onBrandFill' : 'text'}
          maxFontSizeMultiplier={getMaxTitleScale(title)}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color={secondaryColor}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
        {isNarrow && <View style={styles.stacked}>{status}</View>}
      </View>
      {!isNarrow && status}
      {trailing ?? (hasChevron && <Chevron color={secondaryColor} />)}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  stacked: { alignSelf: 'flex-start' },
});
