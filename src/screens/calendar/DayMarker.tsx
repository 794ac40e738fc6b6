import { StyleSheet, View } from 'react-native';
import type { CalendarDay } from '../../features/calendarPage/calendarDays';
import type { ColorName } from '../../theme/colors';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';

export type MarkerKind = 'festival' | 'event' | 'amas' | 'poonam';

export function listMarkerKinds(day: CalendarDay): MarkerKind[] {
  const kinds: (MarkerKind | null)[] = [
    day.festivals.length > 0 ? 'festival' : null,
    day.events.length > 0 ? 'event' : null,
    day.moonDay,
  ];
  return kinds.filter(kind => kind !== null);
}

const FILLS: Record<MarkerKind, ColorName> = {
  festival: 'accent',
  event: 'personalEvent',
  amas: 'moonDark',
  poonam: 'moonLit',
};
const HIGHLIGHTED_FILLS: Record<MarkerKind, ColorName> = {
  ...FILLS,
  festival: 'accentFill',
  event: 'onBrandFill',
};

/** A diamond for a festival, a dot for an event, and a larger outlined disc for the moon. */
export function DayMarker({ kind, isHighlighted }: { kind: MarkerKind; isHighlighted?: boolean }) {
  const { colors } = useTheme();
  const shape = kind === 'festival' || kind === 'event' ? styles[kind] : styles.moon;
  const fill = (isHighlighted ? HIGHLIGHTED_FILLS : FILLS)[kind];
  return (
    <View
      style={[
        shape,
        {
          backgroundColor: colors[fill],
          borderColor: isHighlighted ? colors.onBrandFill : colors.textSecondary,
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  festival: { width: 7, height: 7, transform: [{ rotate: '45deg' }] },
  event: { width: 7, height: 7, borderRadius: radius.pill },
  moon: { width: 12, height: 12, borderWidth: 1, borderRadius: radius.pill },
});
