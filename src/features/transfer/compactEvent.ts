import type { EventContent } from '../../types/event';
import { EVENT_DEFAULTS } from '../events/eventSchema';

const DEFAULT_JSON_BY_FIELD = Object.entries(EVENT_DEFAULTS).map(
  ([field, value]) => [field as keyof EventContent, JSON.stringify(value)] as const,
);

/** Returns the least that `parseEventContent` needs to rebuild `event`: no default, account or sync field. */
export function compactEvent(event: EventContent): Record<string, unknown> {
  const { id, title, type, date, repeat } = event;
  const fields: Record<string, unknown> = { id, title, type, date, repeat };
  for (const [field, defaultJson] of DEFAULT_JSON_BY_FIELD) {
    if (JSON.stringify(event[field]) !== defaultJson) {
      fields[field] = event[field];
    }
  }
  return fields;
}
