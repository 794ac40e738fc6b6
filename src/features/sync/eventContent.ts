import type { EventContent } from '../../types/event';
import { CONTENT_FIELDS } from '../events/eventSchema';
import { isDeepEqual } from '../objects';

/** Returns `event` without its sync fields. */
export function getEventContent(event: EventContent): EventContent {
  return Object.fromEntries(CONTENT_FIELDS.map(field => [field, event[field]])) as EventContent;
}

function sortReminders({ reminders = [] }: Partial<EventContent>): number[] {
  return [...reminders].sort((first, second) => first - second);
}

/** The order of reminders and of map keys has no meaning. */
export function hasSameField(
  first: Partial<EventContent>,
  second: Partial<EventContent>,
  field: keyof EventContent,
): boolean {
  return field === 'reminders'
    ? isDeepEqual(sortReminders(first), sortReminders(second))
    : isDeepEqual(first[field], second[field]);
}

/** Ignores `isShared`, which belongs to the event and not to one version of it. */
export function hasSameContent(first: EventContent, second: EventContent): boolean {
  return CONTENT_FIELDS.every(field => field === 'isShared' || hasSameField(first, second, field));
}

export function hasSameContentAndSharing(first: EventContent, second: EventContent): boolean {
  return first.isShared === second.isShared && hasSameContent(first, second);
}
