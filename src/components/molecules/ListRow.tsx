import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../atoms/AppText';
import { IconBadge } from '../atoms/Badge';
import { Card } from '../atoms/Card';
import { Icon } from '../atoms/Icon';

type Props = AccessibilityProps & {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  /** Shown in place of the chevron of a pressable row. */
  trailing?: ReactNode;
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
  isHighlighted,
  onPress,
  children,
  ...accessibilityProps
}: Props) {
  const { width, fontScale } = useWindowDimensions();
  const hasChevron = onPress !== undefined && width / fontScale >= MIN_WIDTH_FOR_CHEVRON;
  const hasIcon = icon !== undefined && width / fontScale >= MIN_WIDTH_FOR_ICON;
  const secondaryColor = isHighlighted ? 'onBrandFill' : 'textSecondary';
  return (
    <Card
      {...accessibilityProps}
      fill={isHighlighted ? 'brandFill' : 'surface'}
      onPress={onPress}
      style={styles.row}
    >
      {hasIcon ? <IconBadge icon={icon} color={isHighlighted ? 'onBrandFill' : iconColor} /> : leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={isHighlighted ? 'onBrandFill' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color={secondaryColor}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing ?? (hasChevron && <Icon icon={ChevronRight} color={secondaryColor} />)}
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
});
