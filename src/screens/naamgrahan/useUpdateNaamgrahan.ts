import { useToast } from '../../hooks/useToast';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { NaamgrahanEntry } from '../../types/naamgrahan';

export type ListChange = (entries: NaamgrahanEntry[]) => NaamgrahanEntry[];

/** Returns a function that saves a change. After a failed write it tells the user and resolves to false. */
export function useUpdateNaamgrahan(): (applyChange: ListChange) => Promise<boolean> {
  const { listStores, services } = useRuntime();
  const showToast = useToast();
  return async function updateNaamgrahan(applyChange) {
    try {
      await listStores.naamgrahan.updateState(({ items }) => ({ items: applyChange(items) }));
    } catch {
      showToast('naamgrahan.saveFailed');
      return false;
    }
    services.haptics.playSelection();
    return true;
  };
}
