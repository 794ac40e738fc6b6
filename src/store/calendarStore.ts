import { createStore } from 'zustand/vanilla';
import type { CalendarEvent } from '../types/event';
import type { EventStore } from './eventStore';
import type { ReadonlyStore } from './persistedStore';

type CalendarState = { events: CalendarEvent[] };

/** The one source of the events that screens, reminders and widgets show: the user's own and the followed ones. */
export function createCalendarStore(eventStore: EventStore): ReadonlyStore<CalendarState> {
  const { setState, ...store } = createStore<CalendarState>(() => ({ events: [] }));
  eventStore.subscribe(({ events }, previousState) => {
    if (events !== previousState.events) {
      setState({ events });
    }
  });
  return store;
}
