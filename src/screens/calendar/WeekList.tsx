import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/atoms/AppText';
import { DateBadge } from '../../components/atoms/Badge';
import { Row } from '../../components/atoms/Row';
import { ListRow } from '../../components/molecules/ListRow';
import {
  formatEventOwner,
  formatFestivalDay,
  getOccurrenceTitle,
} from '../../features/agenda/occurrenceText';
import { formatDate } from '../../features/calendar/dateFormat';
import { formatMah, formatNamedDay } from '../../features/calendar/parsiNames';
import { isAgiaryDay, isAnRoja, type CalendarDay } from '../../features/calendarPage/calendarDays';
import { formatOccurrenceLabel } from '../../features/events/occurrenceLabel';
import { joinDetails } from '../../features/text';
import type { Translator } from '../../i18n/translator';
import { useTranslator } from '../../i18n/useTranslator';
import { getMaxTitleScale, spacing } from '../../theme/metrics';
import { formatDayLabel, type DayProps } from './DayCell';
import { DayMarker, type MarkerKind } from './DayMarker';
import type { PageProps } from './MonthGrid';

const MAX_EVENT_LINE_COUNT = 3;

function listLines({ festivals, events }: CalendarDay, t: Translator): { kind: MarkerKind; text: string }[] {
  const eventTexts = events
    .slice(0, MAX_EVENT_LINE_COUNT)
    .map(occurrence =>
      joinDetails(
        occurrence.event.title,
        formatOccurrenceLabel(occurrence, t),
        formatEventOwner(occurrence.event, t),
      ),
    );
  if (events.length > MAX_EVENT_LINE_COUNT) {
    eventTexts.push(t('calendar.moreEvents', { count: events.length - MAX_EVENT_LINE_COUNT }));
  }
  return [
    ...festivals.map(festival => ({
      kind: 'festival' as const,
      text: joinDetails(getOccurrenceTitle(festival, t), formatFestivalDay(festival, t)),
    })),
    ...eventTexts.map(text => ({ kind: 'event' as const, text })),
  ];
}

function WeekRow({ day, isToday, onOpen }: DayProps) {
  const t = useTranslator();
  const { date, parsiDate, moonDay } = day;
  return (
    <ListRow
      aria-label={formatDayLabel(day, isToday, t)}
      leading={<DateBadge date={date} color={isToday ? 'onBrandFill' : 'brand'} />}
      title={formatNamedDay(parsiDate, t)}
      subtitle={joinDetails(
        formatDate(date, 'weekday', t),
        parsiDate.kind === 'roj' && formatMah(parsiDate.mahIndex, t),
        isAgiaryDay(day) && t('calendar.agiaryDay'),
        isAnRoja(day) && t('festivals.byId.an-roja.name'),
        moonDay && t(`times.moonDays.${moonDay}`),
      )}
      fill="surfaceRaised"
      isHighlighted={isToday}
      onPress={() => onOpen(date)}
    >
      {listLines(day, t).map(({ kind, text }, index) => (
        <Row key={index} style={styles.entry}>
          <DayMarker kind={kind} isHighlighted={isToday} />
          <AppText
            variant="secondaryStrong"
            color={isToday ? 'onBrandFill' : 'text'}
            maxFontSizeMultiplier={getMaxTitleScale(text)}
            style={styles.line}
          >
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

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  entry: { alignItems: 'baseline' },
  line: { flex: 1 },
});
