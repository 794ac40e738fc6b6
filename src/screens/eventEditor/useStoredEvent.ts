import { useState } from 'react';
import { shallow } from 'zustand/shallow';
import { hasSameContent } from '../../features/sync/eventContent';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventContent } from '../../types/event';
import { useEvent } from '../shared/useEvent';

/** Returns whether `edited` replaces a field that changed between `opened` and `stored`. */
function hasFieldConflict(edited: EventContent, opened: EventContent, stored: EventContent): boolean {
  const fields = Object.keys(edited) as (keyof EventContent)[];
  return fields.some(
    field => !shallow(stored[field], opened[field]) && !shallow(stored[field], edited[field]),
  );
}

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
    // The form shows a synced change unless the user edited that field. A hidden one becomes a conflict copy.
    const hidesSyncedChange =
      hasFieldConflict(event, openedEvent, storedEvent) && !hasSameContent(event, openedEvent);
    return eventStore.saveEditedEvent(event, hidesSyncedChange ? openedEvent : storedEvent);
  }

  return { storedEvent, isDeleted: storedEvent !== undefined && currentEvent === undefined, writeEvent };
}
