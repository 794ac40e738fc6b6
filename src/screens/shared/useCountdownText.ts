import { formatCountdown } from '../../features/festivals/festivalText';
import { useToday } from '../../hooks/useClock';
import { useRojDate } from '../../hooks/useDaySchedule';
import { useTranslator } from '../../i18n/useTranslator';
import type { DateRange } from '../../types/calendar';

/** Returns the countdown to a festival or Roj on `range`, in the selected city. */
export function useCountdownText(range: DateRange): string {
  const t = useTranslator();
  const today = useToday();
  const rojDate = useRojDate();
  return formatCountdown(range, { today, rojDate }, t);
}
