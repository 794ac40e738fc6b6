// The format of data/cities.json, which scripts/generateCities.ts writes.
import type { City } from '../../types/city';
import { getItemAt } from '../collections';
import { foldText } from '../text';

/**
 * `areaIndex;id;name;lat;lng;|key|key|`, where each key is a normalized name. One string for each city keeps
 * the bytecode small, and can be searched without first building an index.
 */
export type CityRow = string;

/** What many cities share. `keywords` has the normalized words for it, each between two spaces. */
export type Area = Pick<City, 'region' | 'country' | 'timeZone'> & { keywords: string };

/** Letters that Unicode does not decompose into a base letter and a diacritic. */
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  ə: 'a',
};

/** Returns the lowercase words of `text`, without accents or punctuation and with one space between them. */
export function normalizeName(text: string): string {
  return foldText(text)
    .replace(/[øłđðıßæə]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/['‘’ʻ.]/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

export function formatCityRow(
  { id, name, lat, lng }: Pick<City, 'id' | 'name' | 'lat' | 'lng'>,
  areaIndex: number,
  keys: string[],
): CityRow {
  return [areaIndex, id, name, lat, lng, `|${keys.join('|')}|`].join(';');
}

export function getAreaIndex(row: CityRow): number {
  return parseInt(row, 10);
}

export function listKeys(row: CityRow): string[] {
  return row.split('|').slice(1, -1);
}

export function parseCityRow(row: CityRow, areas: Area[]): City {
  const [, id = '', name = '', lat, lng] = row.split(';');
  const { region, country, timeZone } = getItemAt(areas, getAreaIndex(row));
  return { id, name, ...(region && { region }), country, lat: Number(lat), lng: Number(lng), timeZone };
}
