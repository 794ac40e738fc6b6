import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Icon } from '../../components/atoms/Icon';
import { Touchable } from '../../components/atoms/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

const SHORTCUTS = [
  { route: 'PrayNow', icon: BookOpen, labelKey: 'today.shortcuts.prayNow' },
  { route: 'Times', icon: Clock, labelKey: 'today.shortcuts.times' },
  { route: 'EventEditor', icon: Plus, labelKey: 'today.shortcuts.addEvent' },
  { route: 'Converter', icon: ArrowLeftRight, labelKey: 'today.shortcuts.convert' },
] as const;

/** Below this screen width, divided by the system text scale, the labels need two rows of two. */
const MIN_WIDTH_FOR_ONE_ROW = 275;

export function Shortcuts() {
  const t = useTranslator();
  const { colors } = useTheme();
  const { navigate } = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const shortcutWidth = width / fontScale >= MIN_WIDTH_FOR_ONE_ROW ? '25%' : '50%';
  return (
    <View style={styles.shortcuts}>
      {SHORTCUTS.map(({ route, icon, labelKey }) => (
        <Touchable
          key={route}
          onPress={() => navigate(route)}
          style={[styles.shortcut, { width: shortcutWidth }]}
        >
          <View style={[styles.circle, { backgroundColor: colors.accentSurface }]}>
            <Icon icon={icon} color="onAccentCard" size={26} />
          </View>
          <AppText variant="secondaryStrong" isCentered style={styles.label}>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  shortcut: { alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.xxs, borderRadius: radius.md },
  circle: { padding: spacing.md, borderRadius: radius.pill },
  label: { fontSize: 14 },
});
