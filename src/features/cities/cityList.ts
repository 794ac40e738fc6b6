import cityData from '../../data/cities.json';
import { LEGACY_TIME_ZONE_NAMES } from '../../data/legacyTimeZoneNames';
import type { City } from '../../types/city';
import { isTimeZone } from '../calendar/timeZone';
import { getItemAt } from '../collections';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { getAreaIndex, parseCityRow, type Area, type CityRow } from './cityRows';

/** In order of descending population. */
export const CITY_ROWS: CityRow[] = cityData.cities;

export const AREAS: Area[] = cityData.areas;

export function convertToCity(row: CityRow): City {
  return parseCityRow(row, AREAS);
}

export function listCities(): City[] {
  return CITY_ROWS.map(convertToCity);
}

/** Returns the largest city in `deviceTimeZone`, or Mumbai when that zone has no city or is unknown to `Intl`. */
export function findDefaultCity(deviceTimeZone: string): City {
  const getTimeZone = (row: CityRow) => getItemAt(AREAS, getAreaIndex(row)).timeZone;
  const largestRow =
    CITY_ROWS.find(row => getTimeZone(row) === deviceTimeZone) ??
    CITY_ROWS.find(row => LEGACY_TIME_ZONE_NAMES.get(getTimeZone(row)) === deviceTimeZone);
  return largestRow && isTimeZone(deviceTimeZone) ? convertToCity(largestRow) : DEFAULT_SETTINGS.city;
}
