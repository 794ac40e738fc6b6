import MiniSearch, { type QueryCombination } from 'minisearch';
import { memoize } from '../memoize';
import { omitGenericWords } from './genericWords';
import { listIndexTerms, splitTerms } from './searchTerms';
import { foldSpelling } from './spelling';

/** A match in `name` ranks above one in `aliases`, and that above one in `keywords`. */
export type SearchDocument = { id: string; name: string; aliases?: string; keywords?: string };

export type TextIndex = MiniSearch<SearchDocument>;

/** A low tolerance forgives one typo in a long word, and generic words. A high one forgives more of both. */
export type Tolerance = 'low' | 'high';

export type TermQuery = { terms: string[]; operator: 'AND' | 'OR'; tolerance: Tolerance };

/** The shortest term that may have one typo, and the shortest that may have two. */
const MIN_LENGTHS_BY_TOLERANCE: Record<Tolerance, number[]> = { low: [5], high: [4, 5] };

/** Many words share a spelling key already, so only a longer key may have a typo. */
const MIN_KEY_LENGTHS = [6];

/** A shorter term begins too many words to be searched in other spellings, or without the other terms. */
const MIN_DISTINCTIVE_LENGTH = 3;

const FIELD_BOOSTS = { name: 6, aliases: 3, keywords: 1 };

/** An unfinished word ranks above a typo. An exact match has the weight 1. */
const INEXACT_MATCH_WEIGHTS = { prefix: 0.6, fuzzy: 0.2 };

/** Uppercase keeps the keys apart from the terms. The typed spelling matches both, and so ranks first. */
function getSpellingKey(term: string): string {
  return foldSpelling(term).toUpperCase();
}

function isDistinctive(term: string): boolean {
  return term.length >= MIN_DISTINCTIVE_LENGTH;
}

export function createTextIndex(): TextIndex {
  // Most words occur many times, and folding them is slower than indexing them.
  const listTermAndKey = memoize((term: string) => [...new Set([term, getSpellingKey(term)])]);

  function listVariants(term: string, field?: string): string[] {
    // Keywords are mostly ordinary English, and their keys would double the index.
    return field === 'keywords' ? [term] : listTermAndKey(term);
  }

  return new MiniSearch<SearchDocument>({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: listIndexTerms,
    processTerm: listVariants,
    searchOptions: {
      boost: FIELD_BOOSTS,
      prefix: true,
      weights: INEXACT_MATCH_WEIGHTS,
      tokenize: term => [term],
      processTerm: term => term,
    },
  });
}

function countAllowedTypos(term: string, minLengths: number[]): number {
  const isWord = /^\p{L}/u.test(term);
  return isWord ? minLengths.filter(minLength => term.length >= minLength).length : 0;
}

/** Matches `term` as it was typed, or in another spelling. */
function buildSubquery(term: string, tolerance: Tolerance): QueryCombination {
  const typedQuery = { queries: [term], fuzzy: countAllowedTypos(term, MIN_LENGTHS_BY_TOLERANCE[tolerance]) };
  const key = getSpellingKey(term);
  const keyQuery = { queries: [key], fuzzy: countAllowedTypos(key, MIN_KEY_LENGTHS) };
  return isDistinctive(key) ? { combineWith: 'OR', queries: [typedQuery, keyQuery] } : typedQuery;
}

/** Lists the ids of the matching documents, best first. The terms also match as one word. */
export function searchTextIndex(index: TextIndex, { terms, operator, tolerance }: TermQuery): string[] {
  const termsQuery: QueryCombination = {
    combineWith: operator,
    queries: [...new Set(terms)].map(term => buildSubquery(term, tolerance)),
  };
  const joinedQueries = terms.length > 1 ? [buildSubquery(terms.join(''), tolerance)] : [];
  return index.search({ combineWith: 'OR', queries: [termsQuery, ...joinedQueries] }).map(({ id }) => id);
}

/** Searches for the words of `query`. When nothing has them all, searches again for fewer of them. */
export function searchWords<Result>(
  query: string,
  tolerance: Tolerance,
  search: (termQuery: TermQuery) => Result[],
): Result[] {
  const allTerms = splitTerms(query);
  const specificTerms = omitGenericWords(allTerms);
  const terms = tolerance === 'low' ? allTerms : specificTerms;
  const results = search({ terms, operator: 'AND', tolerance });
  if (results.length > 0 || terms.length === 1) {
    return results;
  }
  if (tolerance === 'high') {
    return search({ terms: terms.filter(isDistinctive), operator: 'OR', tolerance: 'low' });
  }
  const hasGenericWords = specificTerms.length < allTerms.length;
  return hasGenericWords ? search({ terms: specificTerms, operator: 'AND', tolerance }) : [];
}
