import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { DateBadge } from '../../components/atoms/Badge';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import { formatFestivalDay, getOccurrenceTitle } from '../../features/agenda/occurrenceText';
import { formatNamedDay, getMahName } from '../../features/calendar/parsiNames';
import { formatDaySummary, isAgiaryDay, type CalendarDay } from '../../features/calendarPage/calendarDays';
import { formatOccurrenceLabel } from '../../features/events/occurrenceLabel';
import { joinDetails } from '../../features/text';
import { MOON_DAY_NAMES } from '../../features/times/moon';
import { spacing } from '../../theme/metrics';
import type { NameScript } from '../../types/calendar';
import type { DayProps } from './DayCell';
import { DayMarker, type MarkerKind } from './DayMarker';
import type { PageProps } from './MonthGrid';

const MAX_EVENT_LINE_COUNT = 3;

function listLines(
  { festivals, events }: CalendarDay,
  script: NameScript,
): { kind: MarkerKind; text: string }[] {
  const eventTexts = events
    .slice(0, MAX_EVENT_LINE_COUNT)
    .map(occurrence => joinDetails(occurrence.event.title, formatOccurrenceLabel(occurrence)));
  if (events.length > MAX_EVENT_LINE_COUNT) {
    eventTexts.push(`and ${events.length - MAX_EVENT_LINE_COUNT} more`);
  }
  return [
    ...festivals.map(festival => ({
      kind: 'festival' as const,
      text: joinDetails(getOccurrenceTitle(festival, script), formatFestivalDay(festival)),
    })),
    ...eventTexts.map(text => ({ kind: 'event' as const, text })),
  ];
}

function WeekRow({ day, isToday, script, onOpen }: DayProps) {
  const { date, parsiDate, moonDay } = day;
  return (
    <ListRow
      aria-label={`${formatDaySummary(day, script)}${isToday ? ', today' : ''}`}
      leading={<DateBadge date={date} caption="shortWeekday" color={isToday ? 'onBrandFill' : 'brand'} />}
      title={formatNamedDay(parsiDate, script)}
      subtitle={joinDetails(
        parsiDate.kind === 'roj' && `Mah ${getMahName(parsiDate.mahIndex, script)}`,
        isAgiaryDay(day) && 'Agiary day',
        moonDay && MOON_DAY_NAMES[moonDay],
      )}
      isHighlighted={isToday}
      onPress={() => onOpen(date)}
    >
      {listLines(day, script).map(({ kind, text }, index) => (
        <Row key={index}>
          <DayMarker kind={kind} isHighlighted={isToday} />
          <AppText variant="secondaryStrong" color={isToday ? 'onBrandFill' : 'text'} style={styles.line}>
            {text}
          </AppText>
        </Row>
      ))}
    </ListRow>
  );
}

export function WeekList({ days, today, ...dayProps }: PageProps) {
  return (
    <View style={styles.list}>
      {days.map((day, index) => (
        <WeekRow key={index} day={day} isToday={day.date === today} {...dayProps} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.xs }, line: { flex: 1, minWidth: 0 } });
