import type { EventContent } from '../../types/event';
import { EVENT_TYPE_NAMES } from '../events/occurrenceLabel';
import { createTextIndex, searchTextIndex, type SearchDocument, type TypoTolerance } from './textIndex';

export type EventIndexReader = { search(query: string, tolerance: TypoTolerance): EventContent[] };

export type EventIndex = EventIndexReader & {
  /**
   * Makes the index match `events`, and touches only the events whose text differs. Each `next()` runs
   * one short batch. An unfinished update may be dropped: the next one does the remaining work.
   */
  updateInBatches(events: readonly EventContent[]): Generator<void, void>;
};

/** An added event has no `previous`, and a deleted event has no `current`. */
type EventChange = { previous?: EventContent; current?: EventContent };

/** The characters of titles and notes that one batch processes. */
const BATCH_TEXT_LENGTH = 8000;

function buildDocument({ id, title, type, notes }: EventContent): SearchDocument {
  return { id, name: title, keywords: `${EVENT_TYPE_NAMES[type]} ${notes}` };
}

function hasSameText(first: EventContent, second: EventContent): boolean {
  return first.title === second.title && first.type === second.type && first.notes === second.notes;
}

function getTextLength(event: EventContent | undefined): number {
  return event ? event.title.length + event.notes.length : 0;
}

export function createEventIndex(): EventIndex {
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

  /** Returns the length of the text that was removed from or added to the index. */
  function applyChange({ previous, current }: EventChange): number {
    if (previous && current && hasSameText(previous, current)) {
      indexedEvents.set(current.id, current);
      return 0;
    }
    if (previous) {
      textIndex.remove(buildDocument(previous));
      indexedEvents.delete(previous.id);
    }
    if (current) {
      textIndex.add(buildDocument(current));
      indexedEvents.set(current.id, current);
    }
    return getTextLength(previous) + getTextLength(current);
  }

  return {
    *updateInBatches(events) {
      let batchTextLength = 0;
      for (const change of listChanges(events)) {
        if (batchTextLength >= BATCH_TEXT_LENGTH) {
          batchTextLength = 0;
          yield;
        }
        batchTextLength += applyChange(change);
      }
    },
    search: (query, tolerance) =>
      searchTextIndex(textIndex, query, tolerance).flatMap(id => indexedEvents.get(id) ?? []),
  };
}
