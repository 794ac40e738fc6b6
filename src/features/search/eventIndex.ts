import { ENGLISH_TRANSLATOR } from '../../i18n/englishTranslator';
import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';
import { getEventTypeName } from '../events/eventText';
import { mapWithProgress, type Job } from '../transfer/job';
import {
  createTextIndex,
  searchTextIndex,
  searchWords,
  type SearchDocument,
  type Tolerance,
} from './textIndex';

export type EventIndexReader = { search(query: string, tolerance: Tolerance): EventContent[] };

export type EventIndex = EventIndexReader & {
  /**
   * Makes the index match `events`, and touches only the events whose text differs.
   * An unfinished job may be dropped: the next one does the remaining work.
   */
  indexEvents(events: readonly EventContent[]): Job<void>;
};

/** An added event has no `previous`, and a deleted event has no `current`. */
type EventChange = { previous?: EventContent; current?: EventContent };

const INDEXED_FIELDS = ['title', 'type', 'isTempleSalgreh', 'notes'] as const;

/** An event is also found by the name of its type, in the language of `t` and in English. */
function buildDocument(event: EventContent, t: Translator): SearchDocument {
  const typeNames = new Set([getEventTypeName(event, t), getEventTypeName(event, ENGLISH_TRANSLATOR)]);
  return { id: event.id, name: event.title, keywords: [...typeNames, event.notes].join(' ') };
}

function hasSameText(first: EventContent, second: EventContent): boolean {
  return INDEXED_FIELDS.every(field => first[field] === second[field]);
}

export function createEventIndex(t: Translator): EventIndex {
  const textIndex = createTextIndex();
  const indexedEvents = new Map<string, EventContent>();

  function listChanges(events: readonly EventContent[]): EventChange[] {
    const eventIds = new Set(events.map(({ id }) => id));
    const deletedEvents = [...indexedEvents.values()].filter(({ id }) => !eventIds.has(id));
    const savedEvents = events.filter(event => indexedEvents.get(event.id) !== event);
    return [
      ...deletedEvents.map(previous => ({ previous })),
      ...savedEvents.map(current => ({ previous: indexedEvents.get(current.id), current })),
    ];
  }

  function applyChange({ previous, current }: EventChange): void {
    if (previous && current && hasSameText(previous, current)) {
      indexedEvents.set(current.id, current);
      return;
    }
    if (previous) {
      textIndex.remove(buildDocument(previous, t));
      indexedEvents.delete(previous.id);
    }
    if (current) {
      textIndex.add(buildDocument(current, t));
      indexedEvents.set(current.id, current);
    }
  }

  return {
    *indexEvents(events) {
      yield* mapWithProgress(listChanges(events), applyChange);
    },
    search: (query, tolerance) =>
      searchWords(query, tolerance, termQuery => searchTextIndex(textIndex, termQuery)).flatMap(
        id => indexedEvents.get(id) ?? [],
      ),
  };
}
