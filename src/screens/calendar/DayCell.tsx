import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { Touchable } from '../../components/atoms/Touchable';
import { getDayOfMonth } from '../../features/calendar/isoDate';
import { getDayNameRecord } from '../../features/calendar/parsiNames';
import { formatDaySummary, isAgiaryDay, type CalendarDay } from '../../features/calendarPage/calendarDays';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { radius, spacing } from '../../theme/metrics';
import type { IsoDate } from '../../types/calendar';
import { DayMarker, listMarkerKinds } from './DayMarker';

export type DayProps = {
  day: CalendarDay;
  isToday: boolean;
  onOpen(date: IsoDate): void;
};

export function formatDayLabel(day: CalendarDay, isToday: boolean, t: Translator): string {
  const summary = formatDaySummary(day, t);
  return isToday ? t('calendar.todaySummary', { summary }) : summary;
}

export function DayCell({ day, isToday, onOpen, nameSize }: DayProps & { nameSize: number }) {
  const t = useTranslator();
  const name = getDayNameRecord(day.parsiDate);
  const tint = isAgiaryDay(day) ? 'surfacePressed' : undefined;
  return (
    <Touchable
      aria-label={formatDayLabel(day, isToday, t)}
      fill={isToday ? 'brandFill' : tint}
      onPress={() => onOpen(day.date)}
      style={styles.cell}
    >
      <AppText variant="bodyStrong" color={isToday ? 'onBrandFill' : 'text'} maxFontSizeMultiplier={1.5}>
        {getDayOfMonth(day.date)}
      </AppText>
      {/* A seventh of the screen has no room for larger names; the week view scales fully. */}
      <AppText
        variant="cell"
        color={isToday ? 'onBrandFill' : 'textSecondary'}
        isCentered
        maxFontSizeMultiplier={1}
        style={[styles.name, { fontSize: nameSize }]}
      >
        {t.nameScript === 'english' ? (name.hyphenated ?? name.english) : name[t.nameScript]}
      </AppText>
      <View style={styles.markers}>
        {listMarkerKinds(day).map(kind => (
          <DayMarker key={kind} kind={kind} isHighlighted={isToday} />
        ))}
      </View>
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
  name: { flexGrow: 1, alignSelf: 'stretch', marginHorizontal: -1, letterSpacing: -0.2 },
  markers: { height: 12, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
