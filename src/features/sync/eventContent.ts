import type { EventContent } from '../../types/event';
import { eventContentSchema } from '../events/eventSchema';

const CONTENT_FIELDS = Object.keys(eventContentSchema.fields) as (keyof EventContent)[];

/** Returns `event` without its sync fields. */
export function getEventContent(event: EventContent): EventContent {
  return Object.fromEntries(CONTENT_FIELDS.map(field => [field, event[field]])) as EventContent;
}

/** Returns a value that `===` can compare. The order of reminders and of map keys has no meaning. */
function normalizeField(value: EventContent[keyof EventContent]): unknown {
  if (typeof value !== 'object' || value === null) {
    return value;
  }
  const items = Array.isArray(value) ? [...value] : Object.entries(value);
  return items.sort().join();
}

export function hasSameContent(first: EventContent, second: EventContent): boolean {
  return CONTENT_FIELDS.every(field => normalizeField(first[field]) === normalizeField(second[field]));
}
