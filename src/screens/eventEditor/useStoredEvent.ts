import { useState } from 'react';
import { selectEditBase } from '../../features/sync/editBase';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventContent } from '../../types/event';
import { useEvent } from '../shared/useEvent';

/** Follows the stored event, and keeps its last version after sync deletes it, so that the form loses nothing. */
export function useStoredEvent(eventId: string | undefined) {
  const { eventStore } = useRuntime();
  const currentEvent = useEvent(eventId);
  const [openedEvent] = useState(currentEvent);
  const [storedEvent, setStoredEvent] = useState(currentEvent);
  if (currentEvent && currentEvent !== storedEvent) {
    setStoredEvent(currentEvent);
  }

  function writeEvent(event: EventContent): Promise<void> {
    if (!openedEvent || !storedEvent) {
      return eventStore.saveEvents([event]);
    }
    const base = selectEditBase({ opened: openedEvent, stored: storedEvent, edited: event });
    return eventStore.saveEditedEvent(event, base);
  }

  return { storedEvent, isDeleted: storedEvent !== undefined && currentEvent === undefined, writeEvent };
}
