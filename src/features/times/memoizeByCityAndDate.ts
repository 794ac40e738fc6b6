import type { IsoDate } from '../../types/calendar';
import type { City } from '../../types/city';
import { memoize, memoizeByObject } from '../memoize';

/** Returns a function that calls `computeValue` once for each `city` object and `date`. */
export function memoizeByCityAndDate<Value>(
  computeValue: (city: City, date: IsoDate) => Value,
): (city: City, date: IsoDate) => Value {
  const getCityCache = memoizeByObject((city: City) => memoize((date: IsoDate) => computeValue(city, date)));
  return (city, date) => getCityCache(city)(date);
}
