import { EventLimitError } from '../features/events/eventLimits';
import { listUnsharedIds } from '../features/sync/trash';
import { useRuntime } from '../runtime/RuntimeContext';
import { useToast } from './useToast';

/** Returns a function that awaits a restore of `eventCount` events from the trash, and tells the user its result. */
export function useRestoreReporter(): (write: Promise<void>, eventCount?: number) => Promise<void> {
  const { eventStore, services } = useRuntime();
  const showToast = useToast();

  function shareEvents(ids: string[]): void {
    eventStore.saveSharing(new Map(ids.map(id => [id, true]))).then(
      () => showToast('family.event.shared'),
      () => showToast('settings.saveFailed'),
    );
  }

  return async function reportRestore(write, eventCount = 1) {
    // The store publishes a change only after its write.
    const previousState = eventStore.getState();
    try {
      await write;
    } catch (error) {
      showToast(
        error instanceof EventLimitError ? 'transfer.trash.calendarFull' : 'transfer.trash.restoreFailed',
      );
      return;
    }
    services.haptics.playSuccess();
    const unsharedIds = listUnsharedIds(previousState, eventStore.getState());
    if (unsharedIds.length === 0) {
      showToast('transfer.trash.restored', { count: eventCount });
      return;
    }
    showToast(
      'transfer.trash.restoredUnshared',
      { count: eventCount },
      { labelKey: 'transfer.trash.shareAgain', onPress: () => shareEvents(unsharedIds) },
    );
  };
}
