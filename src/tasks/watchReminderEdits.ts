import { shallow } from 'zustand/vanilla/shallow';
import { isDeepEqual } from '../features/objects';
import { updateExtraReminders } from '../features/reminders/extraReminders';
import { listFestivalSubscriptions } from '../features/reminders/festivalSubscriptions';
import type { ReminderSources } from '../features/reminders/occurrenceReminders';
import { hasSameContent } from '../features/sync/eventContent';
import type { EventState } from '../features/sync/eventState';
import { findCalendarEvent } from '../features/sync/replica';
import type { NotificationLogStore } from '../store/notificationLogStore';
import { readDeviceTimeZone, type TaskDependencies } from '../store/taskDependencies';
import type { CalendarEvent, PersonalEvent } from '../types/event';

/** Lists the events that were created or edited on this phone. One that arrives from the server is 'synced'. */
function listSavedEvents(state: EventState, previousState: EventState): PersonalEvent[] {
  return state.events.filter((event, index) => {
    if (event === previousState.events[index] || event.syncState === 'synced') {
      return false;
    }
    const previousEvent = findCalendarEvent(previousState, event.id);
    return !previousEvent || (previousEvent !== event && !hasSameContent(previousEvent, event));
  });
}

function listChangedEvents(events: CalendarEvent[], previousEvents: CalendarEvent[]): CalendarEvent[] {
  const previousEventsById = new Map(previousEvents.map(event => [event.id, event]));
  return events.filter(event => !isDeepEqual(event, previousEventsById.get(event.id)));
}

/**
 * Updates the extra reminders whenever the user saves an event or turns a reminder on, or a followed event
 * changes. The reminder task, which runs after the same change, writes them. Call it after the stores have loaded.
 */
export function watchReminderEdits(dependencies: TaskDependencies, logStore: NotificationLogStore): void {
  const { eventStore, calendarStore, settingsStore, services } = dependencies;

  function handleSave(savedSources: ReminderSources): void {
    logStore.setExtraReminders(
      updateExtraReminders(savedSources, {
        nowMs: services.clock.getNowMs(),
        timeZone: readDeviceTimeZone(dependencies),
        extraReminders: logStore.getState().extraReminders,
      }),
    );
  }

  eventStore.subscribe((state, previousState) => {
    if (state.events !== previousState.events) {
      handleSave({ events: listSavedEvents(state, previousState), festivals: [] });
    }
  });
  calendarStore.subscribe(({ events, followedEvents }, previousState) => {
    if (followedEvents !== previousState.followedEvents) {
      // A merged event reminds under the id that it has in `events`.
      handleSave({ events: listChangedEvents(events, previousState.events), festivals: [] });
    }
  });
  settingsStore.subscribe((settings, previousSettings) => {
    const festivals = listFestivalSubscriptions(settings);
    if (settings.notificationsEnabled && !previousSettings.notificationsEnabled) {
      handleSave({ events: calendarStore.getState().events, festivals });
      return;
    }
    const previousFestivals = listFestivalSubscriptions(previousSettings);
    handleSave({
      events: [],
      festivals: festivals.filter(
        festival => !previousFestivals.some(previous => shallow(festival, previous)),
      ),
    });
  });
}
