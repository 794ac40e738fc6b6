import { groupItems } from '../collections';
import type { SearchResult } from './search';

export type SearchRow = { key: string } & (
  | { kind: 'groupHeader'; groupTitle: string }
  | { kind: 'result'; result: SearchResult }
  | { kind: 'expandButton'; groupTitle: string; resultCount: number }
);

const GROUP_TITLES: Record<SearchResult['kind'], string> = {
  event: 'Your events',
  festival: 'Festivals',
  day: 'Roj, Mah and Gatha days',
  mah: 'Roj, Mah and Gatha days',
  gah: 'Times',
  choghadiya: 'Times',
  prayer: 'Prayers',
  omittedPrayer: 'Prayers',
  temple: 'Fire temples',
};

const COLLAPSED_RESULT_COUNT = 6;

/** Groups `results` for a virtualized list, in the order of each group's first result. */
export function buildSearchRows(results: SearchResult[], expandedTitles: string[]): SearchRow[] {
  const groups = groupItems(results, ({ kind }) => GROUP_TITLES[kind]);
  return [...groups].flatMap(([groupTitle, groupResults]) => {
    const resultCount = groupResults.length;
    const visibleCount = expandedTitles.includes(groupTitle) ? resultCount : COLLAPSED_RESULT_COUNT;
    const rows: SearchRow[] = [
      { key: groupTitle, kind: 'groupHeader', groupTitle },
      ...groupResults
        .slice(0, visibleCount)
        .map((result, index): SearchRow => ({ key: `${groupTitle}:${index}`, kind: 'result', result })),
    ];
    if (visibleCount < resultCount) {
      rows.push({ key: `${groupTitle}:expand`, kind: 'expandButton', groupTitle, resultCount });
    }
    return rows;
  });
}
