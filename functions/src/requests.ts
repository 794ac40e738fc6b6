/// <reference lib="es2024.string" />
import { array, object, string, ValidationError, type Schema } from 'yup';
import { CONTENT_FIELDS } from '../../src/features/events/eventSchema';
import { isPlainObject } from '../../src/features/objects';
import type { MergeResponse } from '../../src/features/sync/mergePush';
import {
  MAX_PUSH_EVENT_COUNT,
  type PushedEvent,
  type PushRequest,
  type PushResponse,
  type RejectedEvent,
} from '../../src/features/sync/protocol';
import { counterSchema, parseEventVersion } from '../../src/features/sync/wireSchemas';
import type { EventContent } from '../../src/types/event';
import { buildRejectedEvent, convertToRejectedEvent, describeValidationError } from './rejections';
import { RequestError } from './requestError';

const pushSchema = object({
  deviceId: string()
    .required()
    .matches(/^[\x20-\x7e]{1,128}$/, 'deviceId must be 1 to 128 printable ASCII characters'),
  events: array().required(),
});
const editSchema = object({ baseRevision: counterSchema.nullable(), editSequence: counterSchema });
const pullSchema = object({ sinceRevision: counterSchema });

export function parseBody<Body>(schema: Schema<Body>, body: object): Body {
  try {
    return schema.validateSync(body, { strict: true });
  } catch (error) {
    throw ValidationError.isError(error)
      ? new RequestError(400, 'invalid-request', describeValidationError(error))
      : error;
  }
}

/** Firestore stores UTF-8, which cannot encode a lone surrogate. */
function buildWellFormedTexts({ title, notes, ceremonyDetails }: EventContent): Partial<EventContent> {
  const ceremonies = Object.entries(ceremonyDetails).map(([id, details]) => [
    id,
    details.place === undefined ? details : { ...details, place: details.place.toWellFormed() },
  ]);
  return {
    title: title.toWellFormed(),
    notes: notes.toWellFormed(),
    ceremonyDetails: Object.fromEntries(ceremonies),
  };
}

function parsePushedEvent(input: unknown): PushedEvent {
  const version = parseEventVersion(input);
  const { baseRevision, editSequence } = editSchema.validateSync(input, { strict: true });
  const event = { ...version, baseRevision, editSequence };
  if (event.deleted) {
    return event;
  }
  const absentFields = CONTENT_FIELDS.filter(field => isPlainObject(input) && input[field] === undefined);
  return { ...event, ...buildWellFormedTexts(event), absentFields };
}

/** Validates a push, passes its valid events to `storeEvents`, and rejects each invalid event alone. */
export async function handlePush(
  body: object,
  storeEvents: (request: PushRequest) => Promise<MergeResponse>,
): Promise<PushResponse> {
  const { deviceId, events: inputs } = parseBody(pushSchema, body);
  if (inputs.length > MAX_PUSH_EVENT_COUNT) {
    const message = `events.length (${inputs.length}) must not exceed ${MAX_PUSH_EVENT_COUNT}`;
    throw new RequestError(413, 'too-many-events', message);
  }
  const events: PushedEvent[] = [];
  const invalidEvents: RejectedEvent[] = [];
  for (const input of inputs) {
    try {
      events.push(parsePushedEvent(input));
    } catch (error) {
      if (!ValidationError.isError(error)) {
        throw error;
      }
      const id = isPlainObject(input) && typeof input.id === 'string' ? input.id : null;
      invalidEvents.push(convertToRejectedEvent(id, error));
    }
  }
  const response = await storeEvents({ deviceId, events });
  const unmergedEvents = response.rejectedEvents.map(({ id, code }) => buildRejectedEvent(id, code));
  return { ...response, rejectedEvents: [...invalidEvents, ...unmergedEvents] };
}

export function parseSinceRevision(body: object): number {
  return parseBody(pullSchema, body).sinceRevision;
}
