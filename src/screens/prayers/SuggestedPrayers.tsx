import Sparkle from 'lucide-react-native/icons/sparkle';
import { listSuggestions } from '../../features/prayers/prayerGroups';
import { findMoonDay } from '../../features/times/moon';
import { useCurrentSchedule } from '../../hooks/useDaySchedule';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { PrayerRow } from '../shared/PrayerRow';

/** The prayers that many people add on the running day. Most days have none. */
export function SuggestedPrayers() {
  const t = useTranslator();
  const city = useSetting('city');
  const { date, parsiDate } = useCurrentSchedule();
  return listSuggestions(parsiDate, findMoonDay(date, city)).map(({ prayer, reason }) => (
    <PrayerRow
      key={reason}
      prayer={prayer}
      icon={Sparkle}
      iconColor="accent"
      subtitle={t(`prayers.suggestions.${reason}`)}
    />
  ));
}
