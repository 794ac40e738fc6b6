import { useStore } from 'zustand';
import { MAX_SHARED_EVENT_COUNT } from '../features/family/familyLimits';
import type { FamilyState } from '../features/family/familyState';
import type { FollowedEvent } from '../features/family/followedEvents';
import { countSharedEvents } from '../features/family/sharingDefaults';
import { useRuntime } from '../runtime/RuntimeContext';
import { useEventState } from './useAccount';
import { useStoreWhileFocused } from './useStoreWhileFocused';

export function useFamilyState<Value>(selectValue: (state: FamilyState) => Value): Value {
  return useStore(useRuntime().familyStore, selectValue);
}

/** Returns every followed event, also one that is hidden or merged. A calendar uses `useEvents` instead. */
export function useFollowedEvents(): FollowedEvent[] {
  return useStoreWhileFocused(useRuntime().calendarStore, state => state.followedEvents);
}

/** Returns whether a new birthday, anniversary, Navjote or remembrance starts as shared. */
export function useSharesNewEvents(): boolean {
  const isChosen = useFamilyState(state => state.choices.sharesNewEvents === true);
  return useEventState(({ events }) => isChosen && countSharedEvents(events) < MAX_SHARED_EVENT_COUNT);
}
