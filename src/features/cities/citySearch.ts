import type { City, CityRow } from '../../types/city';
import { foldText } from '../text';
import { CITY_ROWS, convertToCity } from './cityList';

const MAX_RESULT_COUNT = 12;

/** Centres of the Parsi community, offered before the user types. */
const SUGGESTED_NAMES = [
  'Mumbai',
  'Pune',
  'Surat',
  'Navsari',
  'Udvada',
  'Ahmedabad',
  'Karachi',
  'Dubai',
  'London',
  'Toronto',
  'Houston',
  'Sydney',
];

const COUNTRY_ABBREVIATIONS: Record<string, string> = {
  'United Kingdom': 'uk',
  'United States': 'usa',
  'United Arab Emirates': 'uae',
};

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

function normalizeName(text: string): string {
  return foldText(text)
    .replace(/[øłđðıßæə]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(/['‘’ʻ.]/g, '')
    .replace(/[\s,()/-]+/g, ' ')
    .trim();
}

type Entry = { row: CityRow; names: string[] };

const ENTRIES: Entry[] = CITY_ROWS.map(row => {
  const [, name, , , , , , ...aliases] = row;
  return { row, names: [name, ...aliases].map(normalizeName) };
});

let fullTexts: string[] | undefined;

/** Returns each entry's names, region and country, with a space before every word. */
function listFullTexts(): string[] {
  fullTexts ??= ENTRIES.map(({ names, row: [, , region, country] }) => {
    return ` ${names.join(' ')} ${normalizeName(`${region} ${country}`)} ${COUNTRY_ABBREVIATIONS[country] ?? ''}`;
  });
  return fullTexts;
}

function findEntries(query: string): Entry[] {
  const prefixMatches = ENTRIES.filter(({ names }) => names.some(name => name.startsWith(query)));
  const exactMatches = prefixMatches.filter(({ names }) => names.includes(query));
  if (prefixMatches.length >= MAX_RESULT_COUNT) {
    return [...exactMatches, ...prefixMatches];
  }
  const wordPrefixes = query.split(' ').map(word => ` ${word}`);
  const texts = listFullTexts();
  const wordMatches = ENTRIES.filter((_, index) =>
    wordPrefixes.every(prefix => texts[index]?.includes(prefix)),
  );
  return [...exactMatches, ...prefixMatches, ...wordMatches];
}

/** Finds cities by name, former name, region or country: exact names first, then larger cities. */
export function searchCities(query: string): City[] {
  const normalizedQuery = normalizeName(query);
  const rows =
    normalizedQuery === ''
      ? SUGGESTED_NAMES.map(name => CITY_ROWS.find(row => row[1] === name)).filter(row => row !== undefined)
      : findEntries(normalizedQuery).map(({ row }) => row);
  return [...new Set(rows)].slice(0, MAX_RESULT_COUNT).map(convertToCity);
}
