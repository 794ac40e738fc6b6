import { addDays } from '../calendar/isoDate';
import { convertToInstantMs, getLocalDate, getMinuteOfDay } from '../calendar/timeZone';

const FIRST_WAKING_MINUTE = 8 * 60;
const EVENING_MINUTE = 19 * 60;
const LAST_WAKING_MINUTE = 20 * 60;

/** Returns `instantMs` if it is from 08:00 to 20:00, or else the preceding 19:00, so the result is never late. */
export function moveToWakingHours(instantMs: number, timeZone: string): number {
  const date = getLocalDate(instantMs, timeZone);
  const minuteOfDay = getMinuteOfDay(instantMs, timeZone);
  if (minuteOfDay < FIRST_WAKING_MINUTE) {
    return convertToInstantMs(addDays(date, -1), EVENING_MINUTE, timeZone);
  }
  return minuteOfDay > LAST_WAKING_MINUTE ? convertToInstantMs(date, EVENING_MINUTE, timeZone) : instantMs;
}

/** Returns the first 08:00 after `instantMs`. */
export function getNextMorningMs(instantMs: number, timeZone: string): number {
  const dayCount = getMinuteOfDay(instantMs, timeZone) < FIRST_WAKING_MINUTE ? 0 : 1;
  return convertToInstantMs(
    addDays(getLocalDate(instantMs, timeZone), dayCount),
    FIRST_WAKING_MINUTE,
    timeZone,
  );
}
