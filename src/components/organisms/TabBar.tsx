import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../../i18n/useTranslator';
import { MOTION_DURATION_MS, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';

type TabProps = { label: string; icon: LucideIcon; isActive: boolean; onPress(): void };

const ACTIVE_OFFSET = -10;

function Tab({ label, icon, isActive, onPress }: TabProps) {
  const t = useTranslator();
  const { colors } = useTheme();
  const raisedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isActive ? ACTIVE_OFFSET : 0, { duration: MOTION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="tab"
      aria-label={label}
      // iOS has no trait for the tab role.
      accessibilityHint={t('app.tabHint')}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
      pressedStyle={styles.pressed}
    >
      <Animated.View
        style={[styles.circle, raisedStyle, { backgroundColor: isActive ? colors.brandFill : 'transparent' }]}
      >
        <Icon icon={icon} color={isActive ? 'onBrandFill' : 'textSecondary'} size={24} />
      </Animated.View>
      <AppText variant="label" color={isActive ? 'brand' : 'textSecondary'} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ tabs }: { tabs: (TabProps & { id: string })[] }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surfaceRaised,
          boxShadow: `0 -4px 16px ${colors.shadow}`,
        },
      ]}
    >
      {tabs.map(({ id, ...tabProps }) => (
        <Tab key={id} {...tabProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xxs,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  tab: { flex: 1, minHeight: 64, alignItems: 'center' },
  pressed: { opacity: 0.7 },
  circle: {
    width: 48,
    height: 48,
    marginBottom: -spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
