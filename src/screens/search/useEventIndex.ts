import { useEffect, useState } from 'react';
import { createEventIndex, type EventIndex, type EventIndexReader } from '../../features/search/eventIndex';
import { useEvents } from '../../hooks/useEvents';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventStore } from '../../store/eventStore';

/** Memoized for each store, so that reopening Search indexes only what has changed since. */
const indexesByStore = new WeakMap<EventStore, EventIndex>();

function getEventIndex(eventStore: EventStore): EventIndex {
  const index = indexesByStore.get(eventStore) ?? createEventIndex();
  indexesByStore.set(eventStore, index);
  return index;
}

/**
 * Indexes the events in batches that leave the thread free for input. Returns null until that has
 * finished once, and then a new object after each update.
 */
export function useEventIndex(): EventIndexReader | null {
  const { eventStore } = useRuntime();
  const events = useEvents();
  const [updatedIndex, setUpdatedIndex] = useState<EventIndexReader | null>(null);
  useEffect(() => {
    const index = getEventIndex(eventStore);
    const batches = index.updateInBatches(events);
    let timerId = setTimeout(runBatch, 0);

    function runBatch(): void {
      if (batches.next().done) {
        setUpdatedIndex({ search: index.search });
      } else {
        timerId = setTimeout(runBatch, 0);
      }
    }

    return () => clearTimeout(timerId);
  }, [eventStore, events]);
  return updatedIndex;
}
