import { getTimes } from 'suncalc';
import type { IsoDate } from '../../types/calendar';
import type { City } from '../../types/city';
import { convertToInstantMs } from '../calendar/timeZone';

/** `sunriseMs` or `sunsetMs` is null when the sun does not cross the horizon. */
export type SunTimes = { sunriseMs: number | null; solarNoonMs: number; sunsetMs: number | null };

export function computeSunTimes(city: City, date: IsoDate): SunTimes {
  // Local noon selects the solar day. The `utcOffset` argument would move a sunset after midnight
  // to the following date.
  const localNoon = new Date(convertToInstantMs(date, 12 * 60, city.timeZone));
  const { sunrise, solarNoon, sunset } = getTimes(localNoon, city.lat, city.lng);
  return {
    sunriseMs: sunrise?.getTime() ?? null,
    solarNoonMs: solarNoon.getTime(),
    sunsetMs: sunset?.getTime() ?? null,
  };
}
