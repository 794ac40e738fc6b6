import { compareByDate } from '../calendar/isoDate';
import { groupItems } from '../collections';
import { compareByTimeOfDay } from '../events/observanceNames';
import type { OccurrenceReminder } from './reminder';

/** The reminders that one notification delivers. They have the same `fireAtMs`. */
export type ReminderGroup = OccurrenceReminder[];

function getGroupKey({ id, fireAtMs, occurrence }: OccurrenceReminder): string {
  return 'observanceId' in occurrence ? `${occurrence.event.id}:${fireAtMs}` : id;
}

function compareByStart(
  { occurrence: first }: OccurrenceReminder,
  { occurrence: second }: OccurrenceReminder,
): number {
  return 'observanceId' in first && 'observanceId' in second
    ? compareByDate(first, second) || compareByTimeOfDay(first.observanceId, second.observanceId)
    : 0;
}

/** The observances of one remembrance that remind at one instant form a group. Any other reminder is alone. */
export function groupReminders(reminders: OccurrenceReminder[]): ReminderGroup[] {
  return [...groupItems(reminders, getGroupKey).values()].map(group => group.sort(compareByStart));
}
