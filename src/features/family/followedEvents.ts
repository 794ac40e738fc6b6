// Turns the followed lists into calendar events, and merges them with the user's own.
import type { CalendarEvent } from '../../types/event';
import { parseMinuteOfDay } from '../calendar/clockTime';
import { convertToInstantMs, selectKnownTimeZone } from '../calendar/timeZone';
import { groupItems } from '../collections';
import { isBirthOrDeath } from '../events/eventDay';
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

/** Returns null for an all-day event, and for a time of birth or death, at which no ceremony begins. */
function findStartMs({ type, date, time, timeZone }: CalendarEvent, deviceTimeZone: string): number | null {
  return time === null || isBirthOrDeath(type)
    ? null
    : convertToInstantMs(date, parseMinuteOfDay(time), selectKnownTimeZone(timeZone, deviceTimeZone));
}

function hasConflictingObservanceTime(event: CalendarEvent, other: CalendarEvent): boolean {
  return Object.entries(event.ceremonyDetails).some(([id, { time }]) => {
    const otherTime = other.ceremonyDetails[id]?.time;
    return time !== undefined && otherTime !== undefined && time !== otherTime;
  });
}

/** Two times of one ceremony are not merged, because the first would hide a correction in the second. */
function hasConflictingTime(event: CalendarEvent, other: CalendarEvent, deviceTimeZone: string): boolean {
  const startMs = findStartMs(event, deviceTimeZone);
  const otherStartMs = findStartMs(other, deviceTimeZone);
  return (
    (startMs !== null && otherStartMs !== null && startMs !== otherStartMs) ||
    hasConflictingObservanceTime(event, other)
  );
}

/** Lists the other events of `candidates` that have the type, date and title of `event`, and no other time. */
export function listDuplicates<Event extends CalendarEvent>(
  event: CalendarEvent,
  candidates: Event[],
  deviceTimeZone: string,
): Event[] {
  const key = getDuplicateKey(event);
  return candidates.filter(
    other =>
      other.id !== event.id &&
      other.date === event.date &&
      getDuplicateKey(other) === key &&
      !hasConflictingTime(event, other, deviceTimeZone),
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
  const knownTimeZone = versions.find(({ timeZone }) => timeZone !== null)?.timeZone ?? null;

  function buildMergedVersion(version: CalendarEvent): CalendarEvent {
    const timing = getTiming(version);
    remindersByTiming[timing] ??= mergeReminders(versions, timing);
    // An all-day remembrance needs the zone of its ceremonies, whichever version has it.
    const timeZone = timing === 'allDay' ? knownTimeZone : version.timeZone;
    return { ...version, id: event.id, timeZone, reminders: remindersByTiming[timing] };
  }

  return { ...buildMergedVersion(event), duplicates: duplicates.map(buildMergedVersion) };
}

/** Splits `group`, whose events all have the duplicate key of `event`. */
function partitionByTime(event: CalendarEvent, group: CalendarEvent[], deviceTimeZone: string) {
  return {
    duplicates: group.filter(other => !hasConflictingTime(event, other, deviceTimeZone)),
    otherEvents: group.filter(other => hasConflictingTime(event, other, deviceTimeZone)),
  };
}

function mergeGroup([event, ...group]: CalendarEvent[], deviceTimeZone: string): CalendarEvent[] {
  if (!event) {
    return [];
  }
  const { duplicates, otherEvents } = partitionByTime(event, group, deviceTimeZone);
  return [mergeDuplicates(event, duplicates), ...mergeGroup(otherEvents, deviceTimeZone)];
}

/** A followed event is shown as the first own or followed event that it duplicates. Own events are never merged. */
export function mergeCalendarEvents(
  ownEvents: CalendarEvent[],
  followedEvents: FollowedEvent[],
  deviceTimeZone: string,
): CalendarEvent[] {
  const visibleEvents: CalendarEvent[] = followedEvents.filter(({ isHidden }) => !isHidden);
  if (visibleEvents.length === 0) {
    return ownEvents;
  }
  const groupsByKey = groupItems(visibleEvents, getDuplicateKey);
  const followedDates = new Set(visibleEvents.map(({ date }) => date));

  function takeDuplicates(event: CalendarEvent): CalendarEvent[] {
    const key = getDuplicateKey(event);
    const { duplicates, otherEvents } = partitionByTime(event, groupsByKey.get(key) ?? [], deviceTimeZone);
    groupsByKey.set(key, otherEvents);
    return duplicates;
  }

  // The date is compared first, because folding every title would slow each save.
  const mergedOwnEvents = ownEvents.map(event =>
    followedDates.has(event.date) ? mergeDuplicates(event, takeDuplicates(event)) : event,
  );
  return [
    ...mergedOwnEvents,
    ...[...groupsByKey.values()].flatMap(group => mergeGroup(group, deviceTimeZone)),
  ];
}
