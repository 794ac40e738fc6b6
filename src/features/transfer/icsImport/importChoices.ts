import type { IsoDate } from '../../../types/calendar';
import type { EventContent } from '../../../types/event';
import { getDefaultReminders } from '../../reminders/leadTimes';

/** The events that the user chose, in the preview, to extend. */
export type ImportChoices = { rojRepeatIds: ReadonlySet<string>; defaultReminderIds: ReadonlySet<string> };

/** The Roj of a date depends on its year. The Roj of a death also needs the editor's question about sunrise. */
export function canAddRojRepeat({ type, repeat, isYearKnown, rojIndex, gathaIndex }: EventContent): boolean {
  const hasParsiDay = isYearKnown && (rojIndex ?? gathaIndex) !== null;
  return repeat === 'yearlyGregorian' && type !== 'remembrance' && hasParsiDay;
}

/** Google Calendar exports no alarm for an event that uses the calendar's default notification. */
export function canAddReminders({ reminders, repeat, date }: EventContent, today: IsoDate): boolean {
  return reminders.length === 0 && (repeat !== 'none' || date >= today);
}

/** A valid event stays valid, provided that `rojRepeatIds` holds only events that pass `canAddRojRepeat`. */
export function applyImportChoices(
  event: EventContent,
  { rojRepeatIds, defaultReminderIds }: ImportChoices,
  defaultReminderMinutes: number,
): EventContent {
  return {
    ...event,
    repeat: rojRepeatIds.has(event.id) ? 'yearlyGregorianAndParsi' : event.repeat,
    reminders: defaultReminderIds.has(event.id)
      ? getDefaultReminders(event, defaultReminderMinutes)
      : event.reminders,
  };
}
