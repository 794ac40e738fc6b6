import { formatMinuteOfDay } from '../../features/calendar/clockTime';
import { formatDate } from '../../features/calendar/dateFormat';
import { getLocalDate, getMinuteOfDay } from '../../features/calendar/timeZone';
import { useClockValue, useDeviceTimeZone, useHourFormat } from '../../hooks/useClock';

/** Returns a function that gives "today at 7:06 pm" or "on 14 August 2024 at 7:06 pm" in the phone's zone. */
export function useInstantFormatter(): (instantMs: number) => string {
  const timeZone = useDeviceTimeZone();
  const hourFormat = useHourFormat();
  const today = useClockValue(nowMs => getLocalDate(nowMs, timeZone));
  return instantMs => {
    const date = getLocalDate(instantMs, timeZone);
    const dateText = date === today ? 'today' : `on ${formatDate(date, 'long')}`;
    return `${dateText} at ${formatMinuteOfDay(getMinuteOfDay(instantMs, timeZone), hourFormat)}`;
  };
}
