import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslator } from '../../i18n/useTranslator';
import { MOTION_DURATION_MS, radius, spacing } from '../../theme/metrics';
import { useIsMotionReduced } from '../../theme/useIsMotionReduced';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Touchable } from '../atoms/Touchable';

type TabItem = { id: string; label: string; icon: LucideIcon };
type TabProps = TabItem & { isActive: boolean; onSelect(id: string): void };

const ACTIVE_OFFSET = -10;

/** Uses `Animated`, which the navigators load anyway. Reanimated would delay Today's first frame. */
function useAnimatedOffset(toValue: number): Animated.Value {
  const duration = useIsMotionReduced() ? 0 : MOTION_DURATION_MS;
  const [offset] = useState(() => new Animated.Value(toValue));
  useEffect(() => {
    Animated.timing(offset, { toValue, duration, useNativeDriver: true }).start();
  }, [offset, toValue, duration]);
  return offset;
}

function Tab({ id, label, icon, isActive, onSelect }: TabProps) {
  const t = useTranslator();
  const { colors } = useTheme();
  const translateY = useAnimatedOffset(isActive ? ACTIVE_OFFSET : 0);
  const backgroundColor = isActive ? colors.brandFill : 'transparent';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      // iOS has no trait for the tab role.
      accessibilityHint={t('app.tabHint')}
      aria-selected={isActive}
      onPress={() => onSelect(id)}
      style={styles.tab}
      pressedStyle={styles.pressed}
    >
      <Animated.View style={[styles.circle, { backgroundColor, transform: [{ translateY }] }]}>
        <Icon icon={icon} color={isActive ? 'onBrandFill' : 'textSecondary'} size={24} />
      </Animated.View>
      <AppText variant="label" color={isActive ? 'brand' : 'textSecondary'} maxFontSizeMultiplier={1.15}>
        {label}
      </AppText>
    </Touchable>
  );
}

type Props = { tabs: TabItem[]; activeIndex: number; onSelect(id: string): void };

export function TabBar({ tabs, activeIndex, onSelect }: Props) {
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
      {tabs.map((tab, index) => (
        <Tab key={tab.id} {...tab} isActive={index === activeIndex} onSelect={onSelect} />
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
