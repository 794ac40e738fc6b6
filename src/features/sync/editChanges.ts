// Plans the edits and deletions that the user makes on this phone.
import type { EventContent } from '../../types/event';
import { assertEventCount } from '../events/eventLimits';
import { computeUpdatedAt } from './editTime';
import { hasSameContent, hasSameContentAndSharing, hasSameField } from './eventContent';
import {
  buildPendingFields,
  findCalendarEvent,
  findRecord,
  isCalendarEvent,
  listRecords,
  type Replica,
  type ReplicaChange,
  type StoredEvent,
} from './replica';

export type Edit = { content: EventContent; editedAtMs: number; overrides?: Partial<StoredEvent> };

const LOCAL_FIELDS = { ownerId: null, syncState: 'local', revision: null, pendingEdit: null } as const;

export function planWrite(replica: Replica, edits: Edit[]): ReplicaChange {
  const session = replica.session && { ...replica.session, editSequence: replica.session.editSequence + 1 };
  const savedRecords = edits.map(({ content, editedAtMs, overrides }) => {
    const previous = findRecord(replica, content.id);
    return {
      ...content,
      absentFields: previous?.absentFields?.filter(field => hasSameField(previous, content, field)),
      updatedAt: computeUpdatedAt(replica, editedAtMs),
      deleted: false,
      originalEventId: null,
      ...(session ? buildPendingFields(session, previous) : LOCAL_FIELDS),
      ...overrides,
    };
  });
  return { session, savedRecords };
}

/** Sync can take a phone past the limit, so only a save that adds an event is refused. */
export function assertWithinLimit(replica: Replica, contents: EventContent[], maxEventCount?: number): void {
  const addedIds = new Set(contents.map(({ id }) => id).filter(id => !findCalendarEvent(replica, id)));
  if (addedIds.size === 0) {
    return;
  }
  const eventCount = listRecords(replica).filter(isCalendarEvent).length + addedIds.size;
  assertEventCount(eventCount, maxEventCount);
}

/** Skips unchanged events, which would otherwise compete with real edits on other phones. */
export function planSave(replica: Replica, contents: EventContent[], nowMs: number): ReplicaChange {
  assertWithinLimit(replica, contents);
  const changedContents = contents.filter(content => {
    const current = findCalendarEvent(replica, content.id);
    return !current || !hasSameContentAndSharing(current, content);
  });
  const edits = changedContents.map(content => ({ content, editedAtMs: nowMs }));
  return planWrite(replica, edits);
}

export function listEventsWithSharing(
  replica: Replica,
  isSharedById: ReadonlyMap<string, boolean>,
): EventContent[] {
  return [...isSharedById].flatMap(([id, isShared]) => {
    const current = findCalendarEvent(replica, id);
    return current ? { ...current, isShared } : [];
  });
}

/**
 * Plans the save of a form that was opened on `original`. When sync has replaced the event since, the
 * edit gets no base revision, so the server keeps the version that the user never saw as a conflict copy.
 */
export function planEdit(
  replica: Replica,
  { content, original }: { content: EventContent; original: EventContent },
  nowMs: number,
): ReplicaChange {
  const current = findCalendarEvent(replica, content.id);
  if (current?.syncState !== 'synced' || hasSameContent(current, original)) {
    return planSave(replica, [content], nowMs);
  }
  return hasSameContent(content, original)
    ? planSave(replica, [{ ...current, isShared: content.isShared }], nowMs)
    : planWrite(replica, [{ content, editedAtMs: nowMs, overrides: { revision: null } }]);
}

/** An account's record always leaves a tombstone, because an earlier push of it may still be in transit. */
export function planRecordDeletion(replica: Replica, records: StoredEvent[], nowMs: number): ReplicaChange {
  if (!replica.session) {
    return { session: null, removedRecords: records };
  }
  const edits = records.map(content => ({ content, editedAtMs: nowMs, overrides: { deleted: true } }));
  return planWrite(replica, edits);
}

export function planEventDeletion(replica: Replica, eventIds: string[], nowMs: number): ReplicaChange {
  const records = eventIds.flatMap(id => findCalendarEvent(replica, id) ?? []);
  return {
    ...planRecordDeletion(replica, records, nowMs),
    discardedVersions: records.map(record => ({ record, cause: 'deleted' })),
  };
}
