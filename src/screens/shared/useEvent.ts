import type { FollowedEvent } from '../../features/family/followedEvents';
import { useFollowedEvents } from '../../hooks/useFamily';
import { useStoreWhileFocused } from '../../hooks/useStoreWhileFocused';
import { useRuntime } from '../../runtime/RuntimeContext';
import type { PersonalEvent } from '../../types/event';

/** Finds one of the user's own events. */
export function useEvent(eventId: string | undefined): PersonalEvent | undefined {
  return useStoreWhileFocused(useRuntime().eventStore, ({ events }) =>
    events.find(({ id }) => id === eventId),
  );
}

/** Also finds a followed event that is hidden or merged. */
export function useOwnOrFollowedEvent(eventId: string): PersonalEvent | FollowedEvent | undefined {
  const followedEvents = useFollowedEvents();
  return useEvent(eventId) ?? followedEvents.find(({ id }) => id === eventId);
}
