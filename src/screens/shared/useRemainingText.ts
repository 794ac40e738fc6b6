import { formatDuration } from '../../features/calendar/clockTime';
import { useNowMs } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';

/** Returns "2 hr 5 min left". Its caller renders every minute. */
export function useRemainingText(endMs: number): string {
  const t = useTranslator();
  const duration = formatDuration(endMs - useNowMs(), t);
  return t('today.gah.remaining', { duration });
}
