import { useState } from 'react';
import type { EventContent } from '../../types/event';

export type Selection = ReturnType<typeof useSelection>;

/** Only `listedEvents` count as selected, so no action reaches an event that the filter hides. */
export function useSelection(listedEvents: EventContent[]) {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  function toggleEvent(eventId: string): void {
    setSelectedIds(previousIds => {
      const ids = new Set(previousIds);
      return ids.delete(eventId) ? ids : ids.add(eventId);
    });
  }

  return {
    /** Null until the user starts to select. */
    selectedIds,
    selectedEvents: selectedIds ? listedEvents.filter(({ id }) => selectedIds.has(id)) : [],
    selectEvents: (events: EventContent[]) => setSelectedIds(new Set(events.map(({ id }) => id))),
    endSelection: () => setSelectedIds(null),
    toggleEvent,
  };
}
