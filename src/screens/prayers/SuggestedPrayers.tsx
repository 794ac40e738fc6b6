import Sparkle from 'lucide-react-native/icons/sparkle';
import { listSuggestions, type Suggestion } from '../../features/prayers/prayerGroups';
import { findMoonDay } from '../../features/times/moon';
import { useCurrentSchedule } from '../../hooks/useDaySchedule';
import { useSetting } from '../../hooks/useSettings';
import { useTranslator } from '../../i18n/useTranslator';
import { PrayerRow } from '../shared/PrayerRow';

/** Returns the prayers that many people add on the running day. Most days have none. */
export function useSuggestions(): Suggestion[] {
  const city = useSetting('city');
  const { date, parsiDate } = useCurrentSchedule();
  return listSuggestions(parsiDate, findMoonDay(date, city));
}

export function SuggestionRow({ suggestion: { prayer, reason } }: { suggestion: Suggestion }) {
  const t = useTranslator();
  return (
    <PrayerRow
      prayer={prayer}
      icon={Sparkle}
      iconColor="accent"
      subtitle={t(`prayers.suggestions.${reason}`)}
    />
  );
}

export function SuggestedPrayers() {
  return useSuggestions().map(suggestion => (
    <SuggestionRow key={suggestion.reason} suggestion={suggestion} />
  ));
}
