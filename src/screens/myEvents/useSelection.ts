import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { EventContent } from '../../types/event';

export type Selection = ReturnType<typeof useSelection>;

/** Only `listedEvents` count as selected, so no action reaches an event that the filter hides. */
export function useSelection(listedEvents: EventContent[]) {
  const navigation = useAppNavigation();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const endSelection = () => setSelectedIds(null);

  // Back ends the selection. A widget link or a notification tap still leaves the screen.
  usePreventRemove(selectedIds !== null, ({ data: { action } }) => {
    if (action.type === 'NAVIGATE') {
      navigation.dispatch(action);
    } else {
      endSelection();
    }
  });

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
    endSelection,
    toggleEvent,
  };
}
