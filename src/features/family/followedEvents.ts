// Turns the followed lists into calendar events, and merges them with the user's own.
import type { CalendarEvent } from '../../types/event';
import { getItemAt, groupItems } from '../collections';
import { convertLeadTimes, getDefaultReminders, getTiming, type Timing } from '../reminders/leadTimes';
import { foldText } from '../text';
import type { FamilyChoices, FollowedEventChoice, FollowedList } from './familyState';
import type { SharedEvent } from './sharedEvents';

export type FollowedEvent = CalendarEvent &
  Required<Pick<CalendarEvent, 'followedFrom'>> & { isHidden: boolean };

export type FollowedEventSources = Pick<FamilyChoices, 'eventChoices'> & {
  lists: FollowedList[];
  defaultReminderMinutes: number;
};

/** Two accounts can hold one event id. The result is valid in a `divo://` link. */
export function getFollowedEventId(ownerId: string, eventId: string): string {
  return `${ownerId}_${eventId}`;
}

function selectReminders(
  event: SharedEvent,
  chosenReminders: FollowedEventChoice['reminders'],
  defaultReminderMinutes: number,
): number[] {
  return chosenReminders
    ? convertLeadTimes(chosenReminders.leadTimes, chosenReminders.timing, getTiming(event))
    : getDefaultReminders(event, defaultReminderMinutes);
}

/** Lists every followed event, the hidden ones included, with the follower's own reminders. */
export function listFollowedEvents({
  lists,
  eventChoices,
  defaultReminderMinutes,
}: FollowedEventSources): FollowedEvent[] {
  return lists.flatMap(({ ownerId, ownerName, events }) => {
    const followedFrom = { ownerId, ownerName };
    return events.map(event => {
      const id = getFollowedEventId(ownerId, event.id);
      const choice = eventChoices[id];
      const reminders = selectReminders(event, choice?.reminders, defaultReminderMinutes);
      return {
        ...event,
        id,
        reminders,
        notes: '',
        isShared: false,
        followedFrom,
        isHidden: choice?.isHidden ?? false,
      };
    });
  });
}

/** Ignores the title's case, accents, spacing and punctuation. */
function getDuplicateKey({ type, date, title }: CalendarEvent): string {
  return `${type} ${date} ${foldText(title).replace(/[\s.,'‘’()-]/g, '')}`;
}

/** Lists the other events of `candidates` that have the type, date and title of `event`. */
export function listDuplicates<Event extends CalendarEvent>(
  event: CalendarEvent,
  candidates: Event[],
): Event[] {
  const key = getDuplicateKey(event);
  return candidates.filter(
    other => other.id !== event.id && other.date === event.date && getDuplicateKey(other) === key,
  );
}

function mergeReminders(versions: CalendarEvent[], timing: Timing): number[] {
  return [
    ...new Set(versions.flatMap(version => convertLeadTimes(version.reminders, getTiming(version), timing))),
  ];
}

function mergeDuplicates(event: CalendarEvent, duplicates: CalendarEvent[]): CalendarEvent {
  if (duplicates.length === 0) {
    return event;
  }
  const versions = [event, ...duplicates];
  const remindersByTiming: Partial<Record<Timing, number[]>> = {};

  function joinGroup(version: CalendarEvent): CalendarEvent {
    const timing = getTiming(version);
    remindersByTiming[timing] ??= mergeReminders(versions, timing);
    return { ...version, id: event.id, reminders: remindersByTiming[timing] };
  }

  return { ...joinGroup(event), duplicates: duplicates.map(joinGroup) };
}

/** A followed event is shown as the first own or followed event that it duplicates. Own events are never merged. */
export function mergeCalendarEvents(
  ownEvents: CalendarEvent[],
  followedEvents: FollowedEvent[],
): CalendarEvent[] {
  const visibleEvents = followedEvents.filter(({ isHidden }) => !isHidden);
  if (visibleEvents.length === 0) {
    return ownEvents;
  }
  const groupsByKey = groupItems(visibleEvents, getDuplicateKey);
  const followedDates = new Set(visibleEvents.map(({ date }) => date));

  function takeDuplicates(event: CalendarEvent): CalendarEvent[] {
    const key = getDuplicateKey(event);
    const group = groupsByKey.get(key) ?? [];
    groupsByKey.delete(key);
    return group;
  }

  // The date is compared first, because folding every title would slow each save.
  const mergedOwnEvents = ownEvents.map(event =>
    followedDates.has(event.date) ? mergeDuplicates(event, takeDuplicates(event)) : event,
  );
  const remainingEvents = [...groupsByKey.values()].map(group =>
    mergeDuplicates(getItemAt(group, 0), group.slice(1)),
  );
  return [...mergedOwnEvents, ...remainingEvents];
}
