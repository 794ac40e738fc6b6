// The wire format, shared by the app and the Cloud Functions.
import type { EventContent } from '../../types/event';
import type { FamilyFunctionName } from '../family/familyProtocol';

export const FUNCTIONS_REGION = 'asia-south1';
export const MAX_PUSH_EVENT_COUNT = 200;
export const MAX_PULL_EVENT_COUNT = 500;

/** The `error.code` of the 401 response for an account whose deletion has started. */
export const ACCOUNT_DELETED_CODE = 'account-deleted';

export type FunctionName = 'pushEvents' | 'pullEvents' | 'deleteAccount' | FamilyFunctionName;

/** One version of an event. A tombstone has no content. */
export type EventVersion = { updatedAt: string } & (
  (EventContent & { deleted: false }) | { id: string; deleted: true }
);

export type PushedEvent = EventVersion & {
  /** The revision that the edit started from, or null when it started from none that is current. */
  baseRevision: number | null;
  editSequence: number;
  /** Set by the server: the fields that the request lacks, and that hold their default values. */
  absentFields?: (keyof EventContent)[];
};

export type SyncRecord = EventVersion & {
  ownerId: string;
  /** A server timestamp in milliseconds that strictly increases within an account. */
  revision: number;
  /** Set on a conflict copy. */
  originalEventId: string | null;
  syncState: 'synced' | 'conflict';
};

export type RejectedEvent = {
  /** Null when the rejected value had no string id. */
  id: string | null;
  /** A ValidationCode or `malformedEvent`. An earlier server sends none, and a later one may send others. */
  code?: string;
  /** English text, for a phone that cannot translate `code`. */
  reason: string;
};

export type PushRequest = { deviceId: string; events: PushedEvent[] };
export type PushResponse = { events: SyncRecord[]; rejectedEvents: RejectedEvent[] };
export type PullResponse = { events: SyncRecord[]; cursor: number; hasMore: boolean };

/** Builds one page from the records after `sinceRevision`, which must be in order of revision. */
export function buildPullResponse(
  records: SyncRecord[],
  sinceRevision: number,
  pageSize: number,
): PullResponse {
  const events = records.slice(0, pageSize);
  return { events, cursor: events.at(-1)?.revision ?? sinceRevision, hasMore: records.length > pageSize };
}
