import type { MessageName } from '../../i18n/messageKey';
import { groupItems } from '../collections';
import type { SearchResult } from './search';

export type SearchGroupId = MessageName<'search.groups'>;

export type SearchRow = { key: string } & (
  | { kind: 'groupHeader'; groupId: SearchGroupId }
  | { kind: 'result'; result: SearchResult }
  | { kind: 'expandButton'; groupId: SearchGroupId; resultCount: number }
);

const GROUP_IDS: Record<SearchResult['kind'], SearchGroupId> = {
  event: 'events',
  festival: 'festivals',
  day: 'days',
  mah: 'days',
  gah: 'times',
  choghadiya: 'times',
  remembranceStart: 'remembrance',
  naamgrahan: 'remembrance',
  moonDay: 'moon',
  prayer: 'prayers',
  ownPrayer: 'ownPrayers',
  temple: 'temples',
};

const COLLAPSED_RESULT_COUNT = 6;

/** A result that the next keystroke also finds keeps its row, which then need not render again. */
function getResultKey(result: SearchResult): string {
  switch (result.kind) {
    case 'event':
      return result.event.id;
    case 'prayer':
    case 'ownPrayer':
      return result.prayer.id;
    default:
      return JSON.stringify(result);
  }
}

/** Groups `results` for a virtualized list, in the order of each group's first result. */
export function buildSearchRows(results: SearchResult[], expandedGroupIds: SearchGroupId[]): SearchRow[] {
  const groups = groupItems(results, ({ kind }) => GROUP_IDS[kind]);
  return [...groups].flatMap(([groupId, groupResults]) => {
    const resultCount = groupResults.length;
    const visibleCount = expandedGroupIds.includes(groupId) ? resultCount : COLLAPSED_RESULT_COUNT;
    const rows: SearchRow[] = [
      { key: groupId, kind: 'groupHeader', groupId },
      ...groupResults
        .slice(0, visibleCount)
        .map((result): SearchRow => ({ key: `${groupId}:${getResultKey(result)}`, kind: 'result', result })),
    ];
    if (visibleCount < resultCount) {
      rows.push({ key: `${groupId}:expand`, kind: 'expandButton', groupId, resultCount });
    }
    return rows;
  });
}
