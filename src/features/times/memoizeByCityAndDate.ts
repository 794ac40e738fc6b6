import type { IsoDate } from '../../types/calendar';
import type { City } from '../../types/city';
import { memoize } from '../memoize';

/** Returns a function that calls `computeValue` once for each `city` object and `date`. */
export function memoizeByCityAndDate<Value>(
  computeValue: (city: City, date: IsoDate) => Value,
): (city: City, date: IsoDate) => Value {
  const gettersByCity = new WeakMap<City, (date: IsoDate) => Value>();
  return (city, date) => {
    let getValue = gettersByCity.get(city);
    if (!getValue) {
      getValue = memoize(cityDate => computeValue(city, cityDate));
      gettersByCity.set(city, getValue);
    }
    return getValue(date);
  };
}
