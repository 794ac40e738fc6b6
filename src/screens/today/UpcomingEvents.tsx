import Plus from 'lucide-react-native/icons/plus';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { listUpcomingEvents } from '../../features/agenda/occurrences';
import { getOccurrenceKey } from '../../features/agenda/occurrenceText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeviceDay } from '../../hooks/useDaySchedule';
import { useEvents } from '../../hooks/useEvents';
import { useTranslator } from '../../i18n/useTranslator';
import { OccurrenceRow } from '../shared/OccurrenceRow';

const EVENT_COUNT = 3;

export function UpcomingEvents() {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const events = useEvents();
  const day = useDeviceDay();
  const occurrences = listUpcomingEvents(events, day, EVENT_COUNT);
  return (
    <Section title={t('today.events.title')}>
      {occurrences.map(occurrence => (
        <OccurrenceRow
          key={getOccurrenceKey(occurrence)}
          occurrence={occurrence}
          showsDate
          countdownDay={day}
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
