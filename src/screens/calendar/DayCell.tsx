import { StyleSheet, Text, View } from 'react-native';
import { Touchable } from '../../components/atoms/Touchable';
import { getDayOfMonth } from '../../features/calendar/isoDate';
import {
  formatCellName,
  formatDaySummary,
  isMahStart,
  type CalendarDay,
} from '../../features/calendarPage/calendarDays';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import { getTextStyle, typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { IsoDate } from '../../types/calendar';
import { getMarkerStyle, listMarkerKinds } from './DayMarker';

export type DayProps = {
  day: CalendarDay;
  isToday: boolean;
  onOpen(date: IsoDate): void;
};

export function formatDayLabel(day: CalendarDay, isToday: boolean, t: Translator): string {
  const summary = formatDaySummary(day, t);
  return isToday ? t('calendar.todaySummary', { summary }) : summary;
}

/** A month mounts 31 of these at once, so it uses `Text` and `View` without the app's wrappers. */
export function DayCell({ day, isToday, onOpen, nameSize }: DayProps & { nameSize: number }) {
  const t = useTranslator();
  const { colors } = useTheme();
  const name = formatCellName(day.parsiDate, t);
  const markerKinds = listMarkerKinds(day);
  const tint = isMahStart(day.parsiDate) ? 'accentSurface' : undefined;
  return (
    <Touchable
      aria-label={formatDayLabel(day, isToday, t)}
      fill={isToday ? 'brandFill' : tint}
      onPress={() => onOpen(day.date)}
      style={styles.cell}
    >
      <Text
        maxFontSizeMultiplier={1.5}
        style={[styles.number, { color: isToday ? colors.onBrandFill : colors.text }]}
      >
        {getDayOfMonth(day.date)}
      </Text>
      {/* A seventh of the screen has no room for larger names; the week view scales fully. */}
      <Text
        allowFontScaling={false}
        style={[
          styles.name,
          getTextStyle('cell', name, { fontSize: nameSize, lineHeight: typography.cell.lineHeight }),
          { color: isToday ? colors.onBrandFill : colors.textSecondary },
        ]}
      >
        {name}
      </Text>
      {markerKinds.length > 0 && (
        <View style={styles.markers}>
          {markerKinds.map(kind => (
            <View key={kind} style={getMarkerStyle(kind, colors, isToday)} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minHeight: 70,
    alignItems: 'center',
    paddingVertical: spacing.xxs,
    borderRadius: radius.sm,
  },
  number: { ...typography.heading, fontSize: 19, lineHeight: 24 },
  name: { alignSelf: 'stretch', textAlign: 'center', letterSpacing: -0.2 },
  markers: { height: 13, flexDirection: 'row', alignItems: 'center', gap: 3 },
});
