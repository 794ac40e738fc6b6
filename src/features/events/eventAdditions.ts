// What an import and My events can add to an event without the editor. A valid event stays valid.
import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { getDefaultReminders } from '../reminders/leadTimes';
import { convertToParsiIndexes, getEventParsiDay } from './eventDay';

/** The Roj of a date depends on its year. The Roj of a death also needs the editor's question about sunrise. */
export function canAddRojRepeat({ type, repeat, isYearKnown }: EventContent): boolean {
  return repeat === 'yearlyGregorian' && type !== 'remembrance' && isYearKnown;
}

export function canAddRojBirthday(event: EventContent): boolean {
  return event.type === 'birthday' && canAddRojRepeat(event);
}

/** `event` must pass `canAddRojRepeat`. */
export function addRojRepeat(event: EventContent): EventContent {
  return { ...event, ...convertToParsiIndexes(getEventParsiDay(event)), repeat: 'yearlyGregorianAndParsi' };
}

export function canAddReminders({ reminders, repeat, date }: EventContent, today: IsoDate): boolean {
  return reminders.length === 0 && (repeat !== 'none' || date >= today);
}

/** `event` must pass `canAddReminders`. */
export function addDefaultReminders(event: EventContent, defaultReminderMinutes: number): EventContent {
  return { ...event, reminders: getDefaultReminders(event, defaultReminderMinutes) };
}
