import type { OwnPrayer } from '../../types/prayer';
import { convertOwnPrayer } from '../prayers/ownPrayers';
import { foldText } from '../text';
import type { SearchResult } from './search';
import { createTextIndex, searchTextIndex, searchWords, type TextIndex } from './textIndex';

/** Every change to the own prayers creates a new list, and so a new index. */
const indexesByList = new WeakMap<OwnPrayer[], TextIndex>();

function getIndex(ownPrayers: OwnPrayer[]): TextIndex {
  let index = indexesByList.get(ownPrayers);
  if (!index) {
    index = createTextIndex();
    index.addAll(ownPrayers.map(({ id, title, text }) => ({ id, name: title, keywords: text })));
    indexesByList.set(ownPrayers, index);
  }
  return index;
}

/** Puts the own prayers whose title contains `query` before `results`, and the other matches after them. */
export function addOwnPrayerResults(
  results: SearchResult[],
  query: string,
  ownPrayers: OwnPrayer[],
): SearchResult[] {
  if (ownPrayers.length === 0) {
    return results;
  }
  const matchingIds = searchWords(query, 'low', termQuery =>
    searchTextIndex(getIndex(ownPrayers), termQuery),
  );
  const matches = ownPrayers.filter(({ id }) => matchingIds.includes(id));
  const titleMatches = matches.filter(({ title }) => foldText(title).includes(foldText(query)));
  const buildResult = (ownPrayer: OwnPrayer): SearchResult => ({
    kind: 'ownPrayer',
    prayer: convertOwnPrayer(ownPrayer),
  });
  const isReplaced = (result: SearchResult) =>
    result.kind === 'prayer' && matches.some(({ replacedPrayerId }) => replacedPrayerId === result.prayer.id);
  return [
    ...titleMatches.map(buildResult),
    ...results.filter(result => !isReplaced(result)),
    ...matches.filter(match => !titleMatches.includes(match)).map(buildResult),
  ];
}
