import Sunrise from 'lucide-react-native/icons/sunrise';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { listDayOccurrences, type DayOccurrences } from '../../features/agenda/occurrences';
import { listOccurrenceTitles } from '../../features/agenda/occurrenceText';
import { addDays, buildDateRange } from '../../features/calendar/isoDate';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { getItemAt } from '../../features/collections';
import { joinDetails } from '../../features/text';
import type { DaySchedule } from '../../features/times/daySchedule';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCityTimeFormatter } from '../../hooks/useClock';
import { useDaySchedule } from '../../hooks/useDaySchedule';
import { useFestivalSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';
import { ObservanceTags } from '../shared/ObservanceTags';
import { OccurrenceRow } from '../shared/OccurrenceRow';

function useFestivals(date: IsoDate): DayOccurrences {
  const settings = useFestivalSettings();
  return getItemAt(listDayOccurrences(buildDateRange(date, 1), [], settings), 0);
}

export function TodayFestivals({ date, title }: { date: IsoDate; title: string }) {
  const { festivals, observances } = useFestivals(date);
  if (festivals.length === 0 && observances.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {festivals.map(festival => (
        <OccurrenceRow key={festival.rule.id} occurrence={festival} />
      ))}
      <ObservanceTags observances={observances} />
    </Section>
  );
}

/** Between midnight and sunrise: the Roj and the festivals that follow `schedule`. */
export function NextRoj({ schedule }: { schedule: DaySchedule }) {
  const t = useTranslator();
  const navigation = useAppNavigation();
  const formatTime = useCityTimeFormatter();
  const { date, parsiDate, startMs, gahs } = useDaySchedule(addDays(schedule.date, 1));
  const { festivals } = useFestivals(date);
  return (
    <ListRow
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
