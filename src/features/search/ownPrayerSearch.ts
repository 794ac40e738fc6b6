import type { OwnPrayer } from '../../types/prayer';
import { memoizeByObject } from '../memoize';
import { convertOwnPrayer } from '../prayers/ownPrayers';
import { foldText } from '../text';
import type { SearchResult } from './search';
import { splitTerms } from './searchTerms';
import { createTextIndex, searchTextIndex, searchWords, type TextIndex } from './textIndex';

/** The texts are scanned, because indexing their words would delay the first keystroke. */
type OwnPrayerIndex = { titleIndex: TextIndex; foldedTexts: string[] };

function buildIndex(ownPrayers: OwnPrayer[]): OwnPrayerIndex {
  const titleIndex = createTextIndex();
  titleIndex.addAll(ownPrayers.map(({ id, title }) => ({ id, name: title })));
  return { titleIndex, foldedTexts: ownPrayers.map(({ text }) => foldText(text)) };
}

/** Every change to the own prayers creates a new list, and so a new index. */
const getIndex = memoizeByObject(buildIndex);

function buildResult(ownPrayer: OwnPrayer): SearchResult {
  return { kind: 'ownPrayer', prayer: convertOwnPrayer(ownPrayer) };
}

/** Puts the own prayers whose title matches `query` before `results`, and those whose text matches after them. */
export function addOwnPrayerResults(
  results: SearchResult[],
  query: string,
  ownPrayers: OwnPrayer[],
): SearchResult[] {
  const terms = splitTerms(query);
  if (ownPrayers.length === 0 || terms.length === 0) {
    return results;
  }
  const index = getIndex(ownPrayers);
  const titleMatchIds = searchWords(query, 'low', termQuery => searchTextIndex(index.titleIndex, termQuery));
  const titleMatches = ownPrayers.filter(({ id }) => titleMatchIds.includes(id));
  const textMatches = ownPrayers.filter(
    ({ id }, prayerIndex) =>
      !titleMatchIds.includes(id) && terms.every(term => index.foldedTexts[prayerIndex]?.includes(term)),
  );
  const replacedIds = [...titleMatches, ...textMatches].map(({ replacedPrayerId }) => replacedPrayerId);
  return [
    ...titleMatches.map(buildResult),
    ...results.filter(result => result.kind !== 'prayer' || !replacedIds.includes(result.prayer.id)),
    ...textMatches.map(buildResult),
  ];
}
