import { useStore } from 'zustand';
import type { EventState } from '../features/sync/eventState';
import type { Session } from '../features/sync/replica';
import { useRuntime } from '../runtime/RuntimeContext';
import type { SyncStatus } from '../tasks/syncScheduler';

export function useEventState<Value>(selectValue: (state: EventState) => Value): Value {
  return useStore(useRuntime().eventStore, selectValue);
}

/** Returns null while signed out. */
export function useSession(): Session | null {
  return useEventState(state => state.session);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useRuntime().account.statusStore);
}
