import { useStore } from 'zustand';
import type { EventState } from '../features/sync/eventState';
import { useRuntime } from '../runtime/RuntimeContext';
import type { SyncStatus } from '../tasks/syncScheduler';

export function useEventState<Value>(selectValue: (state: EventState) => Value): Value {
  return useStore(useRuntime().eventStore, selectValue);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useRuntime().account.statusStore);
}
