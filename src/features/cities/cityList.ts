import cityRows from '../../data/cities.json';
import type { City, CityRow } from '../../types/city';

/** In order of descending population. */
export const CITY_ROWS = cityRows as CityRow[];

export function convertToCity([id, name, region, country, lat, lng, timeZone]: CityRow): City {
  return { id, name, ...(region !== '' && { region }), country, lat, lng, timeZone };
}

export function listCities(): City[] {
  return CITY_ROWS.map(convertToCity);
}
