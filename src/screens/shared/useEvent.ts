import type { FollowedEvent } from '../../features/family/followedEvents';
import { useOwnEvents } from '../../hooks/useEvents';
import { useFollowedEvents } from '../../hooks/useFamily';
import type { PersonalEvent } from '../../types/event';

/** Finds one of the user's own events. */
export function useEvent(eventId: string | undefined): PersonalEvent | undefined {
  const events = useOwnEvents();
  return events.find(event => event.id === eventId);
}

/** Also finds a followed event that is hidden or merged. */
export function useOwnOrFollowedEvent(eventId: string): PersonalEvent | FollowedEvent | undefined {
  const followedEvents = useFollowedEvents();
  return useEvent(eventId) ?? followedEvents.find(({ id }) => id === eventId);
}
