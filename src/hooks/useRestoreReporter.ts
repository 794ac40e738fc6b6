import { EventLimitError } from '../features/events/eventLimits';
import { useRuntime } from '../runtime/RuntimeContext';
import { useToast } from './useToast';

/** Returns a function that awaits a restore of `eventCount` events from the trash, and tells the user its result. */
export function useRestoreReporter(): (write: Promise<void>, eventCount?: number) => Promise<void> {
  const { services } = useRuntime();
  const showToast = useToast();
  return async function reportRestore(write, eventCount = 1) {
    try {
      await write;
    } catch (error) {
      showToast(
        error instanceof EventLimitError ? 'transfer.trash.calendarFull' : 'transfer.trash.restoreFailed',
      );
      return;
    }
    services.haptics.playSuccess();
    showToast('transfer.trash.restored', { count: eventCount });
  };
}
