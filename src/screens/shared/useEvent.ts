import { useOwnEvents } from '../../hooks/useEvents';
import type { PersonalEvent } from '../../types/event';

/** Finds one of the user's own events. */
export function useEvent(eventId: string | undefined): PersonalEvent | undefined {
  const events = useOwnEvents();
  return events.find(event => event.id === eventId);
}
