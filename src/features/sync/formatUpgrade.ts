// An earlier release dropped the event fields that it did not know, so an upgraded phone holds their defaults.
import { EVENT_DOCUMENT_MIGRATIONS } from '../formats/migrations';
import { getCurrentVersion, migrateData, type Fields } from '../formats/versioning';
import { isDeepEqual } from '../objects';
import type { PushedEvent } from './protocol';
import type { Session } from './replica';

export const EVENT_VERSION = getCurrentVersion(EVENT_DOCUMENT_MIGRATIONS);

function getPulledVersion({ cursor, pulledEventVersion = 1 }: Session): number {
  return cursor === 0 ? EVENT_VERSION : pulledEventVersion;
}

/** Returns 0 after an upgrade, so that every record is pulled again with all its fields. */
export function getSinceRevision(session: Session): number {
  return getPulledVersion(session) < EVENT_VERSION ? 0 : session.cursor;
}

/** Until that pull, omits each new field that holds its default, so that the server keeps its stored value. */
export function omitUnpulledFields(event: PushedEvent, session: Session): PushedEvent {
  const newFields = migrateData({}, getPulledVersion(session), EVENT_DOCUMENT_MIGRATIONS) as Fields;
  const entries = Object.entries(event).filter(([field, value]) => !isDeepEqual(value, newFields[field]));
  return Object.fromEntries(entries) as PushedEvent;
}
