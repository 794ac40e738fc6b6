import { array, boolean, number, object, string } from 'yup';
import { isIsoDate } from '../calendar/isoDate';
import { eventContentSchema, parseEventContent } from '../events/eventSchema';
import { parseIfValid } from '../validation/schemaErrors';
import type { EventVersion, PushResponse, SyncRecord } from './protocol';
import type { PullPage } from './syncChanges';

export const counterSchema = number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();

/** `Date.parse` alone accepts 30 February. An instant before 1970 cannot be the time of an edit. */
function isRealInstant(instant: string): boolean {
  return isIsoDate(instant.slice(0, 10)) && Date.parse(instant) >= 0;
}

const versionSchema = eventContentSchema
  .pick(['id'])
  .shape({
    deleted: boolean(),
    updatedAt: string()
      .required()
      .datetime({ allowOffset: true })
      .test({ message: 'updatedAt must be a real instant', skipAbsent: true, test: isRealInstant }),
  })
  .required()
  .label('event');

const serverFieldsSchema = object({
  ownerId: string().required(),
  revision: counterSchema,
  originalEventId: string().nullable().defined(),
  syncState: string().oneOf(['synced', 'conflict']).required(),
});

const pushResponseSchema = object({
  events: array().required(),
  rejectedEvents: array(
    object({ id: string().nullable().defined(), code: string(), reason: string().required() }),
  ).required(),
});

const pullResponseSchema = object({
  events: array().required(),
  cursor: counterSchema,
  hasMore: boolean().required(),
});

/** Drops unknown fields, and all content of a tombstone. Throws a yup ValidationError. */
export function parseEventVersion(input: unknown): EventVersion {
  const { id, updatedAt, deleted } = versionSchema.validateSync(input, { strict: true });
  return deleted ? { id, updatedAt, deleted } : { ...parseEventContent(input), updatedAt, deleted: false };
}

function parseSyncRecord(input: unknown): SyncRecord {
  const version = parseEventVersion(input);
  const { ownerId, revision, originalEventId, syncState } = serverFieldsSchema.validateSync(input, {
    strict: true,
  });
  return { ...version, ownerId, revision, originalEventId, syncState };
}

/** Omits a record that is invalid here, such as one from a later release, so that it blocks no other. */
function parseReadableRecords(inputs: unknown[]): SyncRecord[] {
  return inputs.flatMap(input => parseIfValid(input, parseSyncRecord) ?? []);
}

export function parsePushResponse(body: object): PushResponse {
  const { events, rejectedEvents } = pushResponseSchema.validateSync(body, { strict: true });
  return { events: parseReadableRecords(events), rejectedEvents };
}

export function parsePullResponse(body: object): PullPage {
  const { events, cursor, hasMore } = pullResponseSchema.validateSync(body, { strict: true });
  const records = parseReadableRecords(events);
  return { events: records, cursor, hasMore, hasUnreadableEvents: records.length < events.length };
}
