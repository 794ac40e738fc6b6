import { useEffect, useState } from 'react';
import { createEventIndex, type EventIndex, type EventIndexReader } from '../../features/search/eventIndex';
import { useEvents } from '../../hooks/useEvents';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventStore } from '../../store/eventStore';
import { runJob } from '../../tasks/runJob';

/** Memoized for each store, so that reopening Search indexes only what has changed since. */
const indexesByStore = new WeakMap<EventStore, EventIndex>();

function getEventIndex(eventStore: EventStore): EventIndex {
  const index = indexesByStore.get(eventStore) ?? createEventIndex();
  indexesByStore.set(eventStore, index);
  return index;
}

/**
 * Indexes the events in time slices that leave the thread free for input. Returns null until that has
 * finished once, and then a new object after each update.
 */
export function useEventIndex(): EventIndexReader | null {
  const { eventStore } = useRuntime();
  const events = useEvents();
  const [updatedIndex, setUpdatedIndex] = useState<EventIndexReader | null>(null);
  useEffect(() => {
    const index = getEventIndex(eventStore);
    const controller = new AbortController();
    const { signal } = controller;

    function updateIndex(): void {
      runJob(index.indexEvents(events), { signal, onProgress() {} }).then(
        () => setUpdatedIndex({ search: index.search }),
        error => {
          if (!signal.aborted) {
            console.error('Indexing the events failed', error);
          }
        },
      );
    }

    // The first slice starts from a timer, so that it does not delay the screen's first frame.
    const timerId = setTimeout(updateIndex, 0);
    return () => {
      clearTimeout(timerId);
      controller.abort();
    };
  }, [eventStore, events]);
  return updatedIndex;
}
