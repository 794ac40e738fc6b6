import type { MessageKey } from '../i18n/messageKey';
import { useRuntime } from '../runtime/RuntimeContext';
import { useToast } from './useToast';

/** Returns a function that awaits `write`. After a failure it shows `failureKey` and resolves to false. */
export function useWriteReporter(failureKey: MessageKey): (write: Promise<void>) => Promise<boolean> {
  const { haptics } = useRuntime().services;
  const showToast = useToast();
  return async function reportWrite(write) {
    try {
      await write;
    } catch {
      showToast(failureKey);
      return false;
    }
    haptics.playSelection();
    return true;
  };
}
