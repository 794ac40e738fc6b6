import SearchableMap from 'minisearch/SearchableMap';
import type { City } from '../../types/city';
import { AREAS, CITY_ROWS, convertToCity } from './cityList';
import { getAreaIndex, listKeys, normalizeName, type CityRow } from './cityRows';

/** One way to read a query: `name` is a city among `rows`, which the remaining words have selected. */
type Interpretation = { name: string; rows: CityRow[] };

const MAX_RESULT_COUNT = 8;
const MAX_WORD_COUNT = 6;
const COMPASS_POINTS = ['north', 'south', 'east', 'west'];

/** The shortest name that may have one typo, and the shortest that may have two. */
const MIN_LENGTHS_BY_TYPO_COUNT = { 1: 4, 2: 6 };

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

function filterRows(rows: CityRow[], substring: string): CityRow[] {
  return rows.filter(row => row.includes(substring));
}

/** Lists the cities of the states and countries whose keywords contain all of `substrings`. */
function listAreaRows(substrings: string[]): CityRow[] {
  const isMatchByArea = AREAS.map(({ keywords }) =>
    substrings.every(substring => keywords.includes(substring)),
  );
  return isMatchByArea.includes(true) ? CITY_ROWS.filter(row => isMatchByArea[getAreaIndex(row)]) : [];
}

/** Whole words take precedence, so that "mi" is Michigan and not Mississippi. */
function findAreaRows(words: string[]): CityRow[] {
  const wholeWordRows = listAreaRows(words.map(word => ` ${word} `));
  return wholeWordRows.concat(listAreaRows(words.map(word => ` ${word}`)));
}

function findMisspeltRows({ name, rows }: Interpretation, typoCount: 1 | 2): CityRow[] {
  if (name.length < MIN_LENGTHS_BY_TYPO_COUNT[typoCount]) {
    return [];
  }
  // Typos rarely change both ends of a name, and this leaves few edit distances to compute.
  const start = `|${name.slice(0, 2)}`;
  const end = `${name.slice(-3)}|`;
  const candidateRows = rows.filter(row => row.includes(start) || row.includes(end));
  const matchedKeys = SearchableMap.from(candidateRows.flatMap(listKeys).map(key => [key, key])).fuzzyGet(
    name,
    typoCount,
  );
  return candidateRows.filter(row => listKeys(row).some(key => matchedKeys.has(key)));
}

/** Lists the cities that any run of `words` names, the longest run first. */
function findMentionedRows(words: string[]): CityRow[] {
  return words
    .flatMap((_, startIndex) => words.slice(startIndex).map((_, index, rest) => rest.slice(0, index + 1)))
    .sort((first, second) => second.length - first.length)
    .flatMap(run => filterRows(CITY_ROWS, `|${run.join(' ')}|`));
}

/** Reads `words` as a name that a state or a country follows, the longest name first. */
function listAreaInterpretations(words: string[]): Interpretation[] {
  // "Bandra West" is a part of Bandra, and not a misspelt town in West Bengal.
  if (COMPASS_POINTS.includes(words.at(-1) ?? '')) {
    return [];
  }
  return words.slice(1).map((_, index) => ({
    name: words.slice(0, -index - 1).join(' '),
    rows: findAreaRows(words.slice(-index - 1)),
  }));
}

/** Yields groups of matches, best first. The slower groups come last, and a short query never reaches them. */
function* iterateCloseMatches(words: string[], interpretations: Interpretation[]): Generator<CityRow[]> {
  for (const { name, rows } of interpretations) {
    const prefixRows = filterRows(rows, `|${name}`);
    yield filterRows(prefixRows, `|${name}|`);
    // The first key is the displayed name, so "d" lists Delhi before Mumbai, which has Dadar.
    yield filterRows(prefixRows, `;|${name}`);
    yield prefixRows;
  }
  yield findAreaRows(words);
  yield filterRows(CITY_ROWS, ` ${words.join(' ')}`);
  yield interpretations.flatMap(interpretation => findMisspeltRows(interpretation, 1));
}

function* iterateDistantMatches(words: string[], interpretations: Interpretation[]): Generator<CityRow[]> {
  yield findMentionedRows(words);
  yield interpretations.flatMap(interpretation => findMisspeltRows(interpretation, 2));
}

function takeFirstRows(groups: Iterable<CityRow[]>): CityRow[] {
  const rows = new Set<CityRow>();
  for (const group of groups) {
    for (const row of group) {
      if (rows.add(row).size === MAX_RESULT_COUNT) {
        return [...rows];
      }
    }
  }
  return [...rows];
}

function findRows(query: string): CityRow[] {
  const words = query.split(' ').slice(0, MAX_WORD_COUNT);
  const interpretations = [{ name: query, rows: CITY_ROWS }, ...listAreaInterpretations(words)];
  const closeRows = takeFirstRows(iterateCloseMatches(words, interpretations));
  return closeRows.length > 0 ? closeRows : takeFirstRows(iterateDistantMatches(words, interpretations));
}

/** Finds cities by any of their names, by state or country, or by both. Equal matches are ordered by size. */
export function searchCities(query: string): City[] {
  const normalizedQuery = normalizeName(query);
  const rows =
    normalizedQuery === ''
      ? SUGGESTED_NAMES.flatMap(name => CITY_ROWS.find(row => row.includes(`;${name};`)) ?? [])
      : findRows(normalizedQuery);
  return rows.map(convertToCity);
}
