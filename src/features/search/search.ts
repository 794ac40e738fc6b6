import type { FireTemple } from '../../data/fireTemples';
import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';
import type { FestivalRule } from '../../types/festival';
import { findFestivalRule, getRojCelebration, type FestivalSettings } from '../festivals/festivalRules';
import type { AlmanacResult } from './almanacEntries';
import { getAlmanacIndex } from './almanacIndex';
import type { EventIndexReader } from './eventIndex';
import { searchWithRetry } from './textIndex';

export type SearchResult = AlmanacResult | { kind: 'event'; event: EventContent };

/** Lists the matching personal events and then the matching bundled content, each best first. */
export function searchEverything(
  query: string,
  eventIndex: EventIndexReader | null,
  t: Translator,
): SearchResult[] {
  return searchWithRetry(tolerance => [
    ...(eventIndex?.search(query, tolerance) ?? []).map((event): SearchResult => ({ kind: 'event', event })),
    ...getAlmanacIndex(t).search(query, tolerance),
  ]);
}

/** Lists the distinct items that `selectItem` returns for the matching bundled content. */
function searchAlmanacItems<Item>(
  query: string,
  selectItem: (result: AlmanacResult) => Item | undefined,
  t: Translator,
): Item[] {
  const items = searchWithRetry(tolerance =>
    getAlmanacIndex(t)
      .search(query, tolerance)
      .map(selectItem)
      .filter(item => item !== undefined),
  );
  return [...new Set(items)];
}

function findResultRule(result: AlmanacResult, settings: FestivalSettings): FestivalRule | undefined {
  switch (result.kind) {
    case 'festival':
      return findFestivalRule(result.festivalId, settings);
    case 'temple':
      return findFestivalRule(result.temple.id, settings);
    case 'day':
      return result.day.kind === 'roj' ? getRojCelebration(result.day.rojIndex) : undefined;
    default:
      return undefined;
  }
}

/** Searches festivals, Roj celebrations and temple Salgrehs. */
export function searchFestivals(query: string, settings: FestivalSettings, t: Translator): FestivalRule[] {
  return searchAlmanacItems(query, result => findResultRule(result, settings), t);
}

export function searchTemples(query: string, t: Translator): FireTemple[] {
  return searchAlmanacItems(query, result => (result.kind === 'temple' ? result.temple : undefined), t);
}
