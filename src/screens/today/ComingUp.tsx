import Leaf from 'lucide-react-native/icons/leaf';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { DateBadge } from '../../components/atoms/Badge';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { listDayOccurrences } from '../../features/agenda/occurrences';
import { getOccurrenceTitle } from '../../features/agenda/occurrenceText';
import { buildDateRange } from '../../features/calendar/isoDate';
import { getItemAt } from '../../features/collections';
import { describeFestival } from '../../features/festivals/festivalText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useFestivalSettings } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { IsoDate } from '../../types/calendar';
import type { FestivalOccurrence } from '../../types/festival';
import { useCountdownText } from '../shared/useCountdownText';

/** Behram Roj returns within a Mah and the Gatha days, so this range always has a festival. */
const SEARCH_DAY_COUNT = 36;

function isFirstDay({ dayNumber }: FestivalOccurrence): boolean {
  return dayNumber === 1;
}

function NextObservance({ observance: { rule, date } }: { observance: FestivalOccurrence }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const start = date === useToday() ? 'fromSunrise' : 'tomorrow';
  const { name, summary } = describeFestival(rule, t);
  const isMeatless = rule.id === 'an-roja';
  return (
    <ListRow
      icon={isMeatless ? Leaf : Sunrise}
      iconColor={isMeatless ? 'positive' : 'brand'}
      title={isMeatless ? t(`today.coming.noMeat.${start}`) : t(`today.coming.observance.${start}`, { name })}
      subtitle={isMeatless ? name : summary}
      onPress={() => navigate('FestivalDetail', { festivalId: rule.id })}
    />
  );
}

function NextFestival({ festival }: { festival: FestivalOccurrence }) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const countdownText = useCountdownText(buildDateRange(festival.date, 1));
  return (
    <ListRow
      fill="accentCard"
      leading={<DateBadge date={festival.date} color="onAccentCard" />}
      title={getOccurrenceTitle(festival, t)}
      subtitle={countdownText}
      onPress={() => navigate('FestivalDetail', { festivalId: festival.rule.id })}
    />
  );
}

/** The observances of the Parsi day that begins on `nextDate`, and the first festival from that day on. */
export function ComingUp({ nextDate }: { nextDate: IsoDate }) {
  const t = useTranslator();
  const settings = useFestivalSettings();
  const days = listDayOccurrences(buildDateRange(nextDate, SEARCH_DAY_COUNT), [], settings);
  const observances = getItemAt(days, 0).observances.filter(isFirstDay);
  const festival = days.flatMap(day => day.festivals).find(isFirstDay);
  return (
    <Section title={t('today.coming.title')}>
      {observances.map(observance => (
        <NextObservance key={observance.rule.id} observance={observance} />
      ))}
      {festival && <NextFestival festival={festival} />}
    </Section>
  );
}
