import { useWriteReporter } from '../../hooks/useWriteReporter';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { NaamgrahanEntry } from '../../types/naamgrahan';

export type ListChange = (entries: NaamgrahanEntry[]) => NaamgrahanEntry[];

/** Returns a function that saves a change. After a failed write it tells the user and resolves to false. */
export function useUpdateNaamgrahan(): (applyChange: ListChange) => Promise<boolean> {
  const { naamgrahan } = useRuntime().listStores;
  const reportWrite = useWriteReporter('naamgrahan.saveFailed');
  return applyChange => reportWrite(naamgrahan.updateState(({ items }) => ({ items: applyChange(items) })));
}
