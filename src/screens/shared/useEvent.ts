import { useEvents } from '../../hooks/useEvents';
import type { PersonalEvent } from '../../types/event';

export function useEvent(eventId: string | undefined): PersonalEvent | undefined {
  const events = useEvents();
  return events.find(event => event.id === eventId);
}
