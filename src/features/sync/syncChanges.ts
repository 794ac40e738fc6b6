// Plans the changes that the server's responses cause.
import { isValidationCode } from '../validation/validationCodes';
import { isConflictCopy, isCopyInCalendar } from './conflictCopies';
import { hasKnownEditTime, isUntouchedImport } from './editTime';
import { getEventContent, hasSameContent } from './eventContent';
import type { PullResponse, PushedEvent, PushResponse, RejectedEvent, SyncRecord } from './protocol';
import {
  findCalendarEvent,
  findRecord,
  isCalendarEvent,
  isPending,
  isRejected,
  listRecords,
  type DiscardedVersion,
  type PendingEvent,
  type Rejection,
  type ReplicaChange,
  type SignedInReplica,
  type StoredEvent,
} from './replica';

export type PullPage = PullResponse & { hasUnreadableEvents: boolean };

type RecordChanges = { savedRecords: StoredEvent[]; removedRecords: StoredEvent[] };

/** Applies when the server stored an edit, but answered with a record that this release cannot read. */
const UNREADABLE_RECORD_REJECTION: Rejection = { code: 'updateRequired' };

export function buildPushedEvent(record: PendingEvent): PushedEvent {
  const { id, updatedAt, revision, pendingEdit, absentFields = [] } = record;
  const editFields = { updatedAt, baseRevision: revision, editSequence: pendingEdit.editSequence };
  if (record.deleted) {
    return { id, deleted: true, ...editFields };
  }
  // JSON omits an undefined value.
  const omittedValues = Object.fromEntries(absentFields.map(field => [field, undefined]));
  return { ...getEventContent(record), ...omittedValues, deleted: false, ...editFields };
}

function buildRejection({ code, reason }: RejectedEvent): Rejection {
  return isValidationCode(code) ? { code } : { reason };
}

function setRejection(record: PendingEvent, rejection: Rejection | null): PendingEvent {
  return { ...record, pendingEdit: { ...record.pendingEdit, rejection } };
}

/** Returns true when `record` is an untouched import whose push lost, or that another phone's file replaced. */
function isReplacedImport(record: StoredEvent, received: StoredEvent): boolean {
  const isConcurrent = isPending(record) || !hasKnownEditTime(received);
  return isConcurrent && isUntouchedImport(record) && !hasSameContent(record, received);
}

/** An edit that loses is not listed, because it becomes a conflict copy. An untouched import does not. */
function listDiscardedVersions(
  replica: SignedInReplica,
  { savedRecords, removedRecords }: RecordChanges,
): DiscardedVersion[] {
  const findNextEvent = (eventId: string) =>
    savedRecords.find(({ id }) => id === eventId) ?? findCalendarEvent(replica, eventId);
  const deletedEvents = removedRecords.filter(isCalendarEvent);
  const dismissedCopies = removedRecords
    .filter(isConflictCopy)
    .filter(copy => !isCopyInCalendar(copy, findNextEvent));
  const replacedImports = savedRecords.flatMap(saved => {
    const record = findCalendarEvent(replica, saved.id);
    return record && isReplacedImport(record, saved) ? record : [];
  });
  return [
    ...deletedEvents.map(record => ({ record, cause: 'deletedElsewhere' }) as const),
    ...dismissedCopies.map(record => ({ record, cause: 'dismissed' }) as const),
    ...replacedImports.map(record => ({ record, cause: 'replaced' }) as const),
  ];
}

/** Stores `received`. A pending record is replaced only when its id is in `confirmedIds`. */
function planServerRecords(
  replica: SignedInReplica,
  received: SyncRecord[],
  confirmedIds: ReadonlySet<string>,
): ReplicaChange & RecordChanges & Pick<SignedInReplica, 'session'> {
  const applicableRecords = received.filter(
    ({ id }) => confirmedIds.has(id) || !findRecord(replica, id)?.pendingEdit,
  );
  const latestUpdatedAtMs = Math.max(
    replica.session.latestUpdatedAtMs,
    ...received.map(({ updatedAt }) => Date.parse(updatedAt)),
  );
  const recordChanges = {
    savedRecords: applicableRecords.flatMap(record =>
      record.deleted ? [] : { ...record, pendingEdit: null },
    ),
    removedRecords: applicableRecords
      .filter(record => record.deleted)
      .flatMap(({ id }) => findRecord(replica, id) ?? []),
  };
  return {
    ...recordChanges,
    session: { ...replica.session, latestUpdatedAtMs },
    discardedVersions: listDiscardedVersions(replica, recordChanges),
  };
}

/** Settles each of `pushedRecords` as stored or rejected, unless it was edited again during the request. */
export function planPushResult(
  replica: SignedInReplica,
  pushedRecords: PendingEvent[],
  { events, rejectedEvents }: PushResponse,
): ReplicaChange {
  const settledRecords = pushedRecords.filter(
    ({ id, pendingEdit }) => findRecord(replica, id)?.pendingEdit?.editSequence === pendingEdit.editSequence,
  );
  const storedIds = new Set(events.map(({ id }) => id));
  const rejectionsById = new Map(rejectedEvents.map(event => [event.id, buildRejection(event)]));
  const rejectedRecords = settledRecords
    .filter(({ id }) => !storedIds.has(id))
    .map(record => setRejection(record, rejectionsById.get(record.id) ?? UNREADABLE_RECORD_REJECTION));
  const change = planServerRecords(replica, events, new Set(settledRecords.map(({ id }) => id)));
  return { ...change, savedRecords: [...change.savedRecords, ...rejectedRecords] };
}

export function planPullResult(replica: SignedInReplica, page: PullPage, nowMs: number): ReplicaChange {
  const { session, ...recordChanges } = planServerRecords(replica, page.events, new Set());
  return {
    ...recordChanges,
    session: {
      ...session,
      cursor: page.cursor,
      lastSyncedAtMs: page.hasMore ? session.lastSyncedAtMs : nowMs,
      hasUnreadableEvents: session.hasUnreadableEvents || page.hasUnreadableEvents,
    },
  };
}

/** Makes the next sync push the rejected edits again, and pull the skipped records again. */
export function planRetry(replica: SignedInReplica): ReplicaChange {
  const { session } = replica;
  return {
    session: session.hasUnreadableEvents ? { ...session, cursor: 0, hasUnreadableEvents: false } : session,
    savedRecords: listRecords(replica)
      .filter(isPending)
      .filter(isRejected)
      .map(record => setRejection(record, null)),
  };
}
