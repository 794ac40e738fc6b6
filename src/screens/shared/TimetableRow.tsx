import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { ListRow } from '../../components/molecules/ListRow';
import { getTimetableKind } from '../../features/times/timetable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScheduleOptions } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';

/** Names the timetable that is in effect, and opens its screen. */
export function TimetableRow() {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const kind = getTimetableKind(useScheduleOptions());
  return (
    <ListRow
      icon={CalendarClock}
      title={t('settings.names.timetable')}
      subtitle={t(`settings.timetables.${kind}`)}
      onPress={() => navigate('Timetable')}
    />
  );
}
