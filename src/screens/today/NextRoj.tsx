import Sunrise from 'lucide-react-native/icons/sunrise';
import { ListRow } from '../../components/molecules/ListRow';
import { listOccurrenceTitles } from '../../features/agenda/occurrenceText';
import { addDays } from '../../features/calendar/isoDate';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { joinDetails } from '../../features/text';
import type { DaySchedule } from '../../features/times/daySchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useDaySchedule } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import { useDayFestivals } from '../shared/useDayFestivals';

/** Between midnight and sunrise: the Roj and the festivals that follow `schedule`. */
export function NextRoj({ schedule }: { schedule: DaySchedule }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const formatTime = useCityTimeFormatter();
  const { date, parsiDate, startMs, gahs } = useDaySchedule(addDays(schedule.date, 1));
  const { festivals } = useDayFestivals(date);
  return (
    <ListRow
      fill="accentSurface"
      icon={Sunrise}
      iconColor="accent"
      title={t(gahs.length > 0 ? 'today.nextRoj.fromSunrise' : 'today.nextRoj.fromTime', {
        time: formatTime(startMs),
      })}
      subtitle={joinDetails(formatParsiDay(parsiDate, t), ...listOccurrenceTitles(festivals, t))}
      onPress={() => navigation.navigate('DayDetail', { date })}
    />
  );
}
