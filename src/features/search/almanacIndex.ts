import type { Translator } from '../../i18n/translator';
import { getItemAt, groupItems } from '../collections';
import { memoizeByObject } from '../memoize';
import { listAlmanacEntries, type AlmanacEntry, type AlmanacResult } from './almanacEntries';
import { splitTerms } from './searchTerms';
import {
  createTextIndex,
  searchTextIndex,
  searchWords,
  type SearchDocument,
  type TermQuery,
  type Tolerance,
} from './textIndex';

type AlmanacIndex = { search(query: string, tolerance: Tolerance): AlmanacResult[] };

/** A joined name has no spaces: "khordadsal" for "Khordad Sal". */
type IndexedEntry = AlmanacEntry & { joinedNames: string[]; joinedAliases: string[]; terms: Set<string> };

function buildIndexedEntry(entry: AlmanacEntry): IndexedEntry {
  const { names, aliases, keywords } = entry;
  return {
    ...entry,
    joinedNames: names.map(name => splitTerms(name).join('')),
    joinedAliases: aliases.map(alias => splitTerms(alias).join('')),
    terms: new Set(splitTerms([...names, ...aliases, ...keywords].join(' '))),
  };
}

function buildDocument(
  { names, aliases, keywords, joinedNames }: IndexedEntry,
  entryIndex: number,
): SearchDocument {
  return {
    id: String(entryIndex),
    name: names.join(' '),
    aliases: aliases.join(' '),
    keywords: [...keywords, ...joinedNames].join(' '),
  };
}

/** Maps each joined name and alias to its entries. Those that have it as a name come first. */
function groupByJoinedName(entries: IndexedEntry[]): Map<string, { entry: IndexedEntry }[]> {
  const names = entries.flatMap(entry => entry.joinedNames.map(joinedName => ({ joinedName, entry })));
  const aliases = entries.flatMap(entry => entry.joinedAliases.map(joinedName => ({ joinedName, entry })));
  return groupItems([...names, ...aliases], ({ joinedName }) => joinedName);
}

/** Lists the `entries` that have each of `queryTerms` as a whole word. An entry can repeat. */
function listWordMatches(entries: IndexedEntry[], queryTerms: string[]): IndexedEntry[] {
  const wordMatches = entries.filter(({ terms }) => queryTerms.every(term => terms.has(term)));
  return [
    // "Adar roj" names Adar, and only matches a word of Dae-pa-Adar.
    ...wordMatches.filter(({ joinedNames, joinedAliases }) =>
      queryTerms.some(term => joinedNames.includes(term) || joinedAliases.includes(term)),
    ),
    ...wordMatches,
  ];
}

export function buildAlmanacIndex(t: Translator): AlmanacIndex {
  const entries = listAlmanacEntries(t).map(buildIndexedEntry);
  const entriesByJoinedName = groupByJoinedName(entries);
  const textIndex = createTextIndex();
  textIndex.addAll(entries.map(buildDocument));

  const getEntry = (entryIndex: number) => getItemAt(entries, entryIndex);

  /** Lists matches of a whole name or alias, and then the matches of whole words among `matchIndexes`. */
  function listExactMatches(queryTerms: string[], matchIndexes: number[]): IndexedEntry[] {
    const joinedQuery = queryTerms.join('');
    // One letter is the start of a word, and not an initial as in "D B Mehta".
    if (joinedQuery.length <= 1) {
      return [];
    }
    const nameMatches = (entriesByJoinedName.get(joinedQuery) ?? []).map(({ entry }) => entry);
    const sortedIndexes = [...matchIndexes].sort((first, second) => first - second);
    return [...nameMatches, ...listWordMatches(sortedIndexes.map(getEntry), queryTerms)];
  }

  function searchEntries(termQuery: TermQuery): AlmanacResult[] {
    const matchIndexes = searchTextIndex(textIndex, termQuery).map(Number);
    const matches = new Set([
      ...listExactMatches(termQuery.terms, matchIndexes),
      ...matchIndexes.map(getEntry),
    ]);
    return Array.from(matches, ({ result }) => result);
  }

  return { search: (query, tolerance) => searchWords(query, tolerance, searchEntries) };
}

/** Returns the index of the bundled content, which is built on the first call for each translator. */
export const getAlmanacIndex = memoizeByObject(buildAlmanacIndex);
