import { formatClockTime } from '../../features/calendar/clockTime';
import { formatDate } from '../../features/calendar/dateFormat';
import { getYear } from '../../features/calendar/isoDate';
import { getLocalDate } from '../../features/calendar/timeZone';
import { useDeviceTimeZone, useDeviceToday, useHourFormat } from '../../hooks/useClock';
import { useTranslator } from '../../i18n/useTranslator';

/** Returns a function that formats an instant in the phone's zone, with its year unless that is the current one. */
export function useFireTimeFormatter(): (fireAtMs: number) => { date: string; time: string } {
  const t = useTranslator();
  const timeZone = useDeviceTimeZone();
  const hourFormat = useHourFormat();
  const currentYear = getYear(useDeviceToday());
  return function formatFireTime(fireAtMs) {
    const date = getLocalDate(fireAtMs, timeZone);
    return {
      date: formatDate(date, getYear(date) === currentYear ? 'short' : 'medium', t),
      time: formatClockTime(fireAtMs, timeZone, hourFormat, t),
    };
  };
}
