import { DateBadge } from '../../components/atoms/Badge';
import { ListRow } from '../../components/molecules/ListRow';
import { formatDate } from '../../features/calendar/dateFormat';
import { buildDateRange, listDates } from '../../features/calendar/isoDate';
import { getItemAt } from '../../features/collections';
import { findMoonDay, type MoonDay } from '../../features/times/moon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { useUpcomingOptions } from '../shared/useUpcomingOptions';

/** Three lunar months. */
const LISTED_DAY_COUNT = 89;

/** Amas or Poonam with its next dates. A tap opens the first of them. */
export function MoonDayRow({ moonDay }: { moonDay: MoonDay }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const city = useSetting('city');
  const { startDate } = useUpcomingOptions();
  const dates = listDates(buildDateRange(startDate, LISTED_DAY_COUNT)).filter(
    date => findMoonDay(date, city) === moonDay,
  );
  const nextDate = getItemAt(dates, 0);
  return (
    <ListRow
      leading={<DateBadge date={nextDate} />}
      title={t(`calendar.day.moonDays.${moonDay}`)}
      subtitle={dates.map(date => formatDate(date, 'medium', t)).join('\n')}
      onPress={() => navigate('DayDetail', { date: nextDate })}
    />
  );
}
