import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../features/calendar/dateFormat';
import { getDayOfMonth } from '../../features/calendar/isoDate';
import { useTranslator } from '../../i18n/useTranslator';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import type { IsoDate } from '../../types/calendar';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The alpha channel, in hexadecimal, of a badge's tint. */
const TINT_ALPHA = '1A';

function Badge({ color, size, children }: { color: ColorName; size: number; children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { minWidth: size, minHeight: size, backgroundColor: colors[color] + TINT_ALPHA }]}
    >
      {children}
    </View>
  );
}

type IconBadgeProps = { icon: LucideIcon; color?: ColorName; isLarge?: boolean };

export function IconBadge({ icon, color = 'brand', isLarge }: IconBadgeProps) {
  return (
    <Badge color={color} size={isLarge ? 72 : 44}>
      <Icon icon={icon} color={color} size={isLarge ? 32 : undefined} />
    </Badge>
  );
}

type DateBadgeProps = { date: IsoDate; color?: ColorName };

export function DateBadge({ date, color = 'brand' }: DateBadgeProps) {
  const t = useTranslator();
  return (
    <Badge color={color} size={56}>
      <AppText variant="heading" color={color} maxFontSizeMultiplier={1.3} style={styles.day}>
        {getDayOfMonth(date)}
      </AppText>
      <AppText variant="label" color={color} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'shortMonth', t)}
      </AppText>
    </Badge>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  day: { marginBottom: -6 },
});
