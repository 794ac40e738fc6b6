import { memoizeByTranslator } from '../../i18n/memoizeByTranslator';
import type { Translator } from '../../i18n/translator';
import { getItemAt } from '../collections';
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

/** Lists matches of a whole name, then of a whole alias, then of whole words. An entry can repeat. */
function listExactMatches(entries: IndexedEntry[], queryTerms: string[]): IndexedEntry[] {
  const joinedQuery = queryTerms.join('');
  // One letter is the start of a word, and not an initial as in "D B Mehta".
  if (joinedQuery.length <= 1) {
    return [];
  }
  const wordMatches = entries.filter(({ terms }) => queryTerms.every(term => terms.has(term)));
  return [
    ...entries.filter(({ joinedNames }) => joinedNames.includes(joinedQuery)),
    ...entries.filter(({ joinedAliases }) => joinedAliases.includes(joinedQuery)),
    // "Adar roj" names Adar, and only matches a word of Dae-pa-Adar.
    ...wordMatches.filter(({ joinedNames, joinedAliases }) =>
      queryTerms.some(term => joinedNames.includes(term) || joinedAliases.includes(term)),
    ),
    ...wordMatches,
  ];
}

export function buildAlmanacIndex(t: Translator): AlmanacIndex {
  const entries = listAlmanacEntries(t).map(buildIndexedEntry);
  const textIndex = createTextIndex();
  textIndex.addAll(entries.map(buildDocument));

  function searchEntries(termQuery: TermQuery): AlmanacResult[] {
    const scoredMatches = searchTextIndex(textIndex, termQuery).map(id => getItemAt(entries, Number(id)));
    const matches = new Set([...listExactMatches(entries, termQuery.terms), ...scoredMatches]);
    return Array.from(matches, ({ result }) => result);
  }

  return { search: (query, tolerance) => searchWords(query, tolerance, searchEntries) };
}

/** Returns the index of the bundled content, which is built on the first call for each translator. */
export const getAlmanacIndex = memoizeByTranslator(buildAlmanacIndex);
