import { useEffect, useState } from 'react';
import { memoizeByObject } from '../../features/memoize';
import { createEventIndex, type EventIndexReader } from '../../features/search/eventIndex';
import { useEvents } from '../../hooks/useEvents';
import { useTranslator } from '../../i18n/useTranslator';
import { runJob } from '../../tasks/runJob';

/** Each runtime has its own translator. Reopening Search indexes only what has changed since. */
const getEventIndex = memoizeByObject(createEventIndex);

/**
 * Indexes the events in time slices that leave the thread free for input. Returns null until that has
 * finished once, and then a new object after each update.
 */
export function useEventIndex(): EventIndexReader | null {
  const t = useTranslator();
  const events = useEvents();
  const [updatedIndex, setUpdatedIndex] = useState<EventIndexReader | null>(null);
  useEffect(() => {
    const index = getEventIndex(t);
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
  }, [events, t]);
  return updatedIndex;
}
