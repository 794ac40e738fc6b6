import type { FireTemple } from '../../data/fireTemples';
import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';
import type { FestivalRule } from '../../types/festival';
import { findFestivalRule, getRojCelebration, type FestivalSettings } from '../festivals/festivalRules';
import type { Prayer } from '../prayers/prayerCatalog';
import type { AlmanacResult } from './almanacEntries';
import { getAlmanacIndex } from './almanacIndex';
import { createEventIndex, type EventIndexReader } from './eventIndex';
import type { Tolerance } from './textIndex';

export type SearchResult =
  AlmanacResult | { kind: 'ownPrayer'; prayer: Prayer } | { kind: 'event'; event: EventContent };

/**
 * Lists the matching personal events and then the matching bundled content, each best first. Events that
 * match only with a high tolerance are never left out for bundled content, but follow its close matches.
 */
export function searchEverything(
  query: string,
  eventIndex: EventIndexReader | null,
  t: Translator,
): SearchResult[] {
  const searchEvents = (tolerance: Tolerance) =>
    (eventIndex?.search(query, tolerance) ?? []).map((event): SearchResult => ({ kind: 'event', event }));
  const almanacIndex = getAlmanacIndex(t);
  const closeEvents = searchEvents('low');
  const closeEntries = almanacIndex.search(query, 'low');
  if (closeEvents.length > 0) {
    return [...closeEvents, ...closeEntries];
  }
  return closeEntries.length > 0
    ? [...closeEntries, ...searchEvents('high')]
    : [...searchEvents('high'), ...almanacIndex.search(query, 'high')];
}

/** Raises the tolerance only when nothing is found, so that a correct spelling gets no distant matches. */
function searchWithRetry<Result>(search: (tolerance: Tolerance) => Result[]): Result[] {
  const results = search('low');
  return results.length > 0 ? results : search('high');
}

/** Indexes `events` for this one query, so it suits only a short list. */
export function searchEventList(query: string, events: EventContent[], t: Translator): EventContent[] {
  const eventIndex = createEventIndex(t);
  // Iterating the job runs it to completion.
  Array.from(eventIndex.indexEvents(events));
  return searchWithRetry(tolerance => eventIndex.search(query, tolerance));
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
