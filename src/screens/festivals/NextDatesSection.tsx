import { DateBadge } from '../../components/atoms/Badge';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { convertToParsiDate } from '../../features/calendar/parsiDate';
import { formatParsiDate, formatWithReckoning } from '../../features/calendar/parsiNames';
import { formatFestivalDates } from '../../features/festivals/festivalText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import type { DateRange, Reckoning } from '../../types/calendar';

export const NEXT_DATE_COUNT = 5;

type Props = {
  ranges: DateRange[];
  /** The reckoning that gave `ranges`, when it does not follow the setting. */
  sourceReckoning?: Reckoning | null;
};

/** Lists `ranges`, each with its first Parsi date in the user's reckoning. A tap opens that day. */
export function NextDatesSection({ ranges, sourceReckoning }: Props) {
  const t = useTranslator();
  const { navigate } = useAppNavigation();
  const userReckoning = useSetting('reckoning');
  const reckoning = sourceReckoning ?? userReckoning;
  return (
    <Section title={t('dates.nextDates')}>
      {ranges.map(({ startDate, endDate }) => {
        const dateText = formatParsiDate(convertToParsiDate(startDate, userReckoning), t);
        const parsiDateText =
          reckoning === userReckoning ? dateText : formatWithReckoning(dateText, userReckoning, t);
        return (
          <ListRow
            key={startDate}
            leading={<DateBadge date={startDate} color="accent" />}
            title={formatFestivalDates({ startDate, endDate }, t)}
            subtitle={startDate === endDate ? parsiDateText : t('dates.fromDate', { date: parsiDateText })}
            onPress={() => navigate('DayDetail', { date: startDate, reckoning })}
          />
        );
      })}
    </Section>
  );
}
