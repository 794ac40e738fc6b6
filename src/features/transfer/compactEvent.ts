import type { EventContent } from '../../types/event';
import { EVENT_DEFAULTS } from '../events/eventSchema';
import { hasSameField } from '../sync/eventContent';

/** No file carries `isShared`. */
const OPTIONAL_FIELDS = Object.keys(EVENT_DEFAULTS).filter(
  field => field !== 'isShared',
) as (keyof EventContent)[];

/** Returns the least that `parseEventContent` needs to rebuild `event`: no default, account or sync field. */
export function compactEvent(event: EventContent): Record<string, unknown> {
  const { id, title, type, date, repeat } = event;
  const fields: Record<string, unknown> = { id, title, type, date, repeat };
  for (const field of OPTIONAL_FIELDS) {
    if (!hasSameField(event, EVENT_DEFAULTS, field)) {
      fields[field] = event[field];
    }
  }
  return fields;
}
