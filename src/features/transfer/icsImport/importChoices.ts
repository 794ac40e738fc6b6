import type { IsoDate } from '../../../types/calendar';
import type { EventContent } from '../../../types/event';
import { parseEventContent } from '../../events/eventSchema';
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

export function applyImportChoices(
  event: EventContent,
  { rojRepeatIds, defaultReminderIds }: ImportChoices,
  defaultReminderMinutes: number,
): EventContent {
  const changes: Partial<EventContent> = {};
  if (rojRepeatIds.has(event.id)) {
    changes.repeat = 'yearlyGregorianAndParsi';
  }
  if (defaultReminderIds.has(event.id)) {
    changes.reminders = getDefaultReminders(event, defaultReminderMinutes);
  }
  return Object.keys(changes).length === 0 ? event : parseEventContent({ ...event, ...changes });
}
