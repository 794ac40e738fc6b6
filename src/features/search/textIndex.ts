import MiniSearch from 'minisearch';
import { listIndexTerms, splitTerms } from './searchTerms';

/** A match in `name` ranks above one in `aliases`, and that above one in `keywords`. */
export type SearchDocument = { id: string; name: string; aliases?: string; keywords?: string };

export type TextIndex = MiniSearch<SearchDocument>;

export type TypoTolerance = 'low' | 'high';

/** The shortest term that may have one typo, and the shortest that may have two. */
const MIN_LENGTHS_BY_TOLERANCE: Record<TypoTolerance, number[]> = { low: [5], high: [4, 5] };

const FIELD_BOOSTS = { name: 6, aliases: 3, keywords: 1 };

/** An unfinished word ranks above a typo. An exact match has the weight 1. */
const INEXACT_MATCH_WEIGHTS = { prefix: 0.6, fuzzy: 0.2 };

export function createTextIndex(): TextIndex {
  return new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: listIndexTerms,
    searchOptions: { boost: FIELD_BOOSTS, prefix: true, weights: INEXACT_MATCH_WEIGHTS },
  });
}

function countAllowedTypos(term: string, tolerance: TypoTolerance): number {
  const isWord = /^\p{L}/u.test(term);
  return isWord
    ? MIN_LENGTHS_BY_TOLERANCE[tolerance].filter(minLength => term.length >= minLength).length
    : 0;
}

/** Lists, best first, the ids of the documents that match every term of `query`, or its terms as one word. */
export function searchTextIndex(index: TextIndex, query: string, tolerance: TypoTolerance): string[] {
  const terms = splitTerms(query);
  const joinedTerms = terms.length > 1 ? [terms.join('')] : [];
  const results = index.search(
    { combineWith: 'OR', queries: [{ combineWith: 'AND', queries: [...new Set(terms)] }, ...joinedTerms] },
    { fuzzy: term => countAllowedTypos(term, tolerance) },
  );
  return results.map(({ id }) => id);
}

/** Raises the tolerance only when nothing is found, so that a correct spelling gets no distant matches. */
export function searchWithRetry<Result>(search: (tolerance: TypoTolerance) => Result[]): Result[] {
  const results = search('low');
  return results.length > 0 ? results : search('high');
}
