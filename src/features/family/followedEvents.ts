// Turns the followed lists into calendar events, and merges them with the user's own.
import type { CalendarEvent } from '../../types/event';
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

/** Two times of one ceremony are not merged, because the first would hide a correction in the second. */
function hasConflictingTime(event: CalendarEvent, other: CalendarEvent): boolean {
  const areCeremonyTimes = event.time !== null && other.time !== null && !isBirthOrDeath(event.type);
  return areCeremonyTimes && (event.time !== other.time || event.timeZone !== other.timeZone);
}

/** Lists the other events of `candidates` that have the type, date and title of `event`, and no other time. */
export function listDuplicates<Event extends CalendarEvent>(
  event: CalendarEvent,
  candidates: Event[],
): Event[] {
  const key = getDuplicateKey(event);
  return candidates.filter(
    other =>
      other.id !== event.id &&
      other.date === event.date &&
      getDuplicateKey(other) === key &&
      !hasConflictingTime(event, other),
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

  function buildMergedVersion(version: CalendarEvent): CalendarEvent {
    const timing = getTiming(version);
    remindersByTiming[timing] ??= mergeReminders(versions, timing);
    return { ...version, id: event.id, reminders: remindersByTiming[timing] };
  }

  return { ...buildMergedVersion(event), duplicates: duplicates.map(buildMergedVersion) };
}

/** Splits `group`, whose events all have the duplicate key of `event`. */
function partitionByTime(event: CalendarEvent, group: CalendarEvent[]) {
  return {
    duplicates: group.filter(other => !hasConflictingTime(event, other)),
    otherEvents: group.filter(other => hasConflictingTime(event, other)),
  };
}

function mergeGroup([event, ...group]: CalendarEvent[]): CalendarEvent[] {
  if (!event) {
    return [];
  }
  const { duplicates, otherEvents } = partitionByTime(event, group);
  return [mergeDuplicates(event, duplicates), ...mergeGroup(otherEvents)];
}

/** A followed event is shown as the first own or followed event that it duplicates. Own events are never merged. */
export function mergeCalendarEvents(
  ownEvents: CalendarEvent[],
  followedEvents: FollowedEvent[],
): CalendarEvent[] {
  const visibleEvents: CalendarEvent[] = followedEvents.filter(({ isHidden }) => !isHidden);
  if (visibleEvents.length === 0) {
    return ownEvents;
  }
  const groupsByKey = groupItems(visibleEvents, getDuplicateKey);
  const followedDates = new Set(visibleEvents.map(({ date }) => date));

  function takeDuplicates(event: CalendarEvent): CalendarEvent[] {
    const key = getDuplicateKey(event);
    const { duplicates, otherEvents } = partitionByTime(event, groupsByKey.get(key) ?? []);
    groupsByKey.set(key, otherEvents);
    return duplicates;
  }

  // The date is compared first, because folding every title would slow each save.
  const mergedOwnEvents = ownEvents.map(event =>
    followedDates.has(event.date) ? mergeDuplicates(event, takeDuplicates(event)) : event,
  );
  return [...mergedOwnEvents, ...[...groupsByKey.values()].flatMap(mergeGroup)];
}
