import {
  addDefaultReminders,
  addRojRepeat,
  canAddReminders,
  canAddRojBirthday,
} from '../../features/events/eventAdditions';
import { getEventContent, hasSameContentAndSharing } from '../../features/sync/eventContent';
import { findCalendarEvent } from '../../features/sync/replica';
import { useDeviceToday } from '../../hooks/useClock';
import { useRestoreReporter } from '../../hooks/useRestoreReporter';
import { useSetting } from '../../hooks/useSettings';
import { useToast } from '../../hooks/useToast';
import type { MessageKey } from '../../i18n/messageKey';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { EventContent } from '../../types/event';

export type Addition = {
  id: 'rojBirthdays' | 'reminders';
  /** The selected events to which it applies. */
  events: EventContent[];
  extendEvent(event: EventContent): EventContent;
};

/** Each action is one write, which its toast can undo. It rejects, with nothing changed, when the write fails. */
export function useBulkActions(selectedEvents: EventContent[]) {
  const { eventStore, reminders, services } = useRuntime();
  const today = useDeviceToday();
  const defaultReminderMinutes = useSetting('defaultReminderMinutes');
  const showToast = useToast();
  const reportRestore = useRestoreReporter();
  const additions: Addition[] = [
    { id: 'rojBirthdays', events: selectedEvents.filter(canAddRojBirthday), extendEvent: addRojRepeat },
    {
      id: 'reminders',
      events: selectedEvents.filter(event => canAddReminders(event, today)),
      extendEvent: event => addDefaultReminders(event, defaultReminderMinutes),
    },
  ];

  function reportSuccess(key: MessageKey, count: number, undoAction: () => void): void {
    services.haptics.playSuccess();
    showToast(key, { count }, { labelKey: 'transfer.trash.undo', onPress: undoAction });
  }

  /** Skips an event that has been edited or deleted since. */
  function undoAddition({ events, extendEvent }: Addition): void {
    const originals = events.filter(event => {
      const currentEvent = findCalendarEvent(eventStore.getState(), event.id);
      return currentEvent !== undefined && hasSameContentAndSharing(currentEvent, extendEvent(event));
    });
    eventStore.saveEvents(originals.map(getEventContent)).then(
      () => showToast('myEvents.undone'),
      () => showToast('myEvents.writeFailed'),
    );
  }

  async function applyAddition(addition: Addition): Promise<void> {
    const { id, events, extendEvent } = addition;
    await eventStore.saveEvents(events.map(getEventContent).map(extendEvent));
    reportSuccess(`myEvents.${id}.completed`, events.length, () => undoAddition(addition));
    if (id === 'reminders') {
      void reminders.requestPermission();
    }
  }

  async function deleteEvents(): Promise<void> {
    const ids = selectedEvents.map(({ id }) => id);
    await eventStore.deleteEvents(ids);
    reportSuccess(
      'myEvents.deletion.completed',
      ids.length,
      () => void reportRestore(eventStore.undoDeletion(ids), ids.length),
    );
  }

  return { additions, applyAddition, deleteEvents };
}
