import { getTimes } from 'suncalc';
import { convertToInstantMs } from '../calendar/timeZone';
import { memoizeByCityAndDate } from './memoizeByCityAndDate';

/** `sunriseMs` or `sunsetMs` is null when the sun does not cross the horizon. */
export type SunTimes = { sunriseMs: number | null; solarNoonMs: number; sunsetMs: number | null };

/** Memoized, because consecutive schedules, the widgets and the moon days all read the same dates. */
export const computeSunTimes = memoizeByCityAndDate((city, date): SunTimes => {
  // Local noon selects the solar day. The `utcOffset` argument would move a sunset after midnight
  // to the following date.
  const localNoon = new Date(convertToInstantMs(date, 12 * 60, city.timeZone));
  const { sunrise, solarNoon, sunset } = getTimes(localNoon, city.lat, city.lng);
  return {
    sunriseMs: sunrise?.getTime() ?? null,
    solarNoonMs: solarNoon.getTime(),
    sunsetMs: sunset?.getTime() ?? null,
  };
});
