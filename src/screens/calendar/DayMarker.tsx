import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { isAgiaryDay, isAnRoja, type CalendarDay } from '../../features/calendarPage/calendarDays';
import { COLORS_BY_SCHEME, type ColorName, type Colors } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

export type MarkerKind = 'festival' | 'event' | 'agiaryDay' | 'anRoja' | 'amas' | 'poonam';

export function listMarkerKinds(day: CalendarDay): MarkerKind[] {
  const kinds: (MarkerKind | null)[] = [
    day.festivals.length > 0 ? 'festival' : null,
    day.events.length > 0 ? 'event' : null,
    isAgiaryDay(day) ? 'agiaryDay' : null,
    isAnRoja(day) ? 'anRoja' : null,
    day.moonDay,
  ];
  return kinds.filter(kind => kind !== null);
}

const FILLS: Record<MarkerKind, ColorName> = {
  festival: 'accent',
  event: 'personalEvent',
  agiaryDay: 'flame',
  anRoja: 'positive',
  amas: 'moonDark',
  poonam: 'moonLit',
};

/** On the brand fill of a highlighted day, a marker takes its colours from the dark scheme. */
export function getMarkerStyle(
  kind: MarkerKind,
  themeColors: Colors,
  isHighlighted = false,
): StyleProp<ViewStyle> {
  const colors = isHighlighted ? COLORS_BY_SCHEME.dark : themeColors;
  return [shapes[kind], { backgroundColor: colors[FILLS[kind]], borderColor: colors.textSecondary }];
}

export function DayMarker({ kind, isHighlighted }: { kind: MarkerKind; isHighlighted?: boolean }) {
  const { colors } = useTheme();
  return <View style={getMarkerStyle(kind, colors, isHighlighted)} />;
}

const MOON = { width: 11, height: 11, borderWidth: 1, borderRadius: 6 };

/** A diamond, a dot, a flame, a leaf and two outlined discs. */
const shapes = StyleSheet.create({
  festival: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
  event: { width: 6, height: 6, borderRadius: 3 },
  agiaryDay: {
    width: 7,
    height: 7,
    marginTop: 2,
    borderRadius: 4,
    borderTopLeftRadius: 0,
    transform: [{ scaleY: 1.35 }, { rotate: '45deg' }],
  },
  anRoja: { width: 9, height: 9, borderTopLeftRadius: 9, borderBottomRightRadius: 9 },
  amas: MOON,
  poonam: MOON,
});
