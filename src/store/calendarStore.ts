import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { selectKnownTimeZone } from '../features/calendar/timeZone';
import {
  listFollowedEvents,
  mergeCalendarEvents,
  type FollowedEvent,
  type FollowedEventSources,
} from '../features/family/followedEvents';
import type { CalendarEvent } from '../types/event';
import type { Settings } from '../types/settings';
import type { EventStore } from './eventStore';
import type { FamilyStore } from './familyStore';
import type { ReadonlyStore } from './persistedStore';

type CalendarState = {
  /** The user's own and followed events, with duplicates merged. */
  events: CalendarEvent[];
  /** Every followed event, also one that is hidden or merged. */
  followedEvents: FollowedEvent[];
};

type Stores = {
  eventStore: EventStore;
  familyStore: FamilyStore;
  settingsStore: ReadonlyStore<Settings>;
  deviceStore: ReadonlyStore<{ timeZone: string }>;
};

/** The one source of the events that screens, reminders and widgets show. It stores nothing itself. */
export function createCalendarStore({
  eventStore,
  familyStore,
  settingsStore,
  deviceStore,
}: Stores): ReadonlyStore<CalendarState> {
  const { setState, ...store } = createStore<CalendarState>(() => ({ events: [], followedEvents: [] }));
  let previousSources: FollowedEventSources | undefined;

  function publishEvents(followedEvents: FollowedEvent[]): void {
    const { city } = settingsStore.getState();
    const timeZone = selectKnownTimeZone(deviceStore.getState().timeZone, city.timeZone);
    setState({
      events: mergeCalendarEvents(eventStore.getState().events, followedEvents, timeZone),
      followedEvents,
    });
  }

  function refreshFollowedEvents(): void {
    const { lists, choices } = familyStore.getState();
    const { defaultReminderMinutes } = settingsStore.getState();
    const sources = { lists, eventChoices: choices.eventChoices, defaultReminderMinutes };
    if (!shallow(sources, previousSources)) {
      previousSources = sources;
      publishEvents(listFollowedEvents(sources));
    }
  }

  familyStore.subscribe(refreshFollowedEvents);
  settingsStore.subscribe(refreshFollowedEvents);
  eventStore.subscribe(({ events }, previousState) => {
    if (events !== previousState.events) {
      publishEvents(store.getState().followedEvents);
    }
  });
  deviceStore.subscribe(({ timeZone }, previousState) => {
    if (timeZone !== previousState.timeZone) {
      publishEvents(store.getState().followedEvents);
    }
  });
  return store;
}
