import Plus from 'lucide-react-native/icons/plus';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { listUpcomingEvents } from '../../features/agenda/occurrences';
import { getOccurrenceKey } from '../../features/agenda/occurrenceText';
import { formatRelativeDate } from '../../features/calendar/dateFormat';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEvents } from '../../hooks/useEvents';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';
import { OccurrenceRow } from '../shared/OccurrenceRow';

const EVENT_COUNT = 3;

export function UpcomingEvents({ today }: { today: IsoDate }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const events = useEvents();
  const occurrences = listUpcomingEvents(events, today, EVENT_COUNT);
  return (
    <Section title={t('today.events.title')}>
      {occurrences.map(occurrence => (
        <OccurrenceRow
          key={getOccurrenceKey(occurrence)}
          occurrence={occurrence}
          showsDate
          note={formatRelativeDate(occurrence.date, today, t)}
        />
      ))}
      {occurrences.length === 0 && (
        <ListRow
          icon={Plus}
          iconColor="personalEvent"
          title={t('today.events.addTitle')}
          subtitle={t('today.events.addSubtitle')}
          onPress={() => navigation.navigate('EventEditor')}
        />
      )}
    </Section>
  );
}
