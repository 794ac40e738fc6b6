import { useState } from 'react';
import { hasStartedSharing, listSuggestedEvents } from '../../features/family/sharingDefaults';
import { sortByName } from '../../features/myEvents/eventOrder';
import { useOwnEvents } from '../../hooks/useEvents';
import { useFamilyState } from '../../hooks/useFamily';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventContent } from '../../types/event';

/** Holds only the values that the checklist sets, so that the other events follow a sync in the meantime. */
export function useChecklist() {
  const { eventStore, familyStore } = useRuntime();
  const events = sortByName(useOwnEvents());
  const [isCheckedById, setIsCheckedById] = useState(() => {
    const suggestedEvents = hasStartedSharing(familyStore.getState(), events)
      ? []
      : listSuggestedEvents(events);
    return new Map(suggestedEvents.map(({ id }) => [id, true]));
  });
  const storedAnswer = useFamilyState(state => state.choices.sharesNewEvents) ?? true;
  const [sharesNewEvents, setSharesNewEvents] = useState(storedAnswer);
  const [hasChangedSelection, setHasChangedSelection] = useState(false);
  const isChecked = ({ id, isShared }: EventContent) => isCheckedById.get(id) ?? isShared;

  function setChecked(changedEvents: EventContent[], isNowChecked: boolean): void {
    setHasChangedSelection(true);
    setIsCheckedById(
      previous => new Map([...previous, ...changedEvents.map(({ id }) => [id, isNowChecked] as const)]),
    );
  }

  async function saveChecklist(): Promise<void> {
    await eventStore.saveSharing(isCheckedById);
    await familyStore.updateChoices({ sharesNewEvents });
  }

  const hasChanges = hasChangedSelection || sharesNewEvents !== storedAnswer;
  return { events, isChecked, setChecked, sharesNewEvents, setSharesNewEvents, hasChanges, saveChecklist };
}
