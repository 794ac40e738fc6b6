import { AppText } from '../../components/atoms/AppText';
import { DateBadge } from '../../components/atoms/Badge';
import { Deferred } from '../../components/atoms/Deferred';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { getOccurrenceKey } from '../../features/agenda/occurrenceText';
import { listUpcomingOccurrences, type DeviceDay } from '../../features/events/deviceDay';
import { formatUpcomingDate } from '../../features/events/eventText';
import { formatOccurrenceLabel } from '../../features/events/occurrenceLabel';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHourFormat } from '../../hooks/useClock';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import type { EventContent, EventOccurrence } from '../../types/event';

const OCCURRENCE_COUNT = 5;
/** The number of rows that fit under the event's summary on a phone. */
const INITIAL_ROW_COUNT = 3;

function NextOccurrenceRow({ occurrence, day }: { occurrence: EventOccurrence; day: DeviceDay }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const hourFormat = useHourFormat();
  return (
    <ListRow
      leading={<DateBadge date={occurrence.date} color="personalEvent" />}
      title={formatOccurrenceLabel(occurrence, t)}
      subtitle={formatUpcomingDate(occurrence, day, hourFormat, t)}
      onPress={() => navigation.navigate('DayDetail', { date: occurrence.date })}
    />
  );
}

export function NextOccurrences({ event }: { event: EventContent }) {
  const t = useTranslator();
  const day = useDeviceDay();
  const occurrences = listUpcomingOccurrences(event, day, OCCURRENCE_COUNT);
  return (
    <Section title={t('dates.nextDates')}>
      {occurrences.map((occurrence, index) => (
        <Deferred key={getOccurrenceKey(occurrence)} isInView={index < INITIAL_ROW_COUNT}>
          <NextOccurrenceRow occurrence={occurrence} day={day} />
        </Deferred>
      ))}
      {occurrences.length === 0 && <AppText color="textSecondary">{t('events.detail.noNextDates')}</AppText>}
    </Section>
  );
}
