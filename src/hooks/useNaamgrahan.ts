import { useStore } from 'zustand';
import { formatRecitedName, listGroupEntries } from '../features/naamgrahan/naamgrahanText';
import { useTranslator } from '../i18n/useTranslator';
import { useRuntime } from '../runtime/RuntimeContext';
import type { NaamgrahanEntry } from '../types/naamgrahan';

/** Returns the departed and the living, in the family's order. */
export function useNaamgrahan(): NaamgrahanEntry[] {
  return useStore(useRuntime().listStores.naamgrahan, state => state.items);
}

/** Returns the names that the Tandorosti recites, such as "Ervad Homi". */
export function useLivingNames(): string[] {
  const t = useTranslator();
  const entries = useNaamgrahan();
  return listGroupEntries(entries, 'living').map(entry => formatRecitedName(entry, t));
}
