// Plans the changes that the user makes on this phone.
import type { EventContent } from '../../types/event';
import { EventLimitError, MAX_EVENT_COUNT } from '../events/eventLimits';
import { deriveKeptEventId } from './derivedIds';
import { hasSameContent } from './eventContent';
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

export type ConflictChoice = 'useCopy' | 'keepBoth' | 'dismiss';

const LOCAL_FIELDS = { ownerId: null, syncState: 'local', revision: null, pendingEdit: null } as const;

/** An edit follows every edit and deletion that the phone has received, even when `editedAtMs` is earlier. */
function computeUpdatedAt({ session }: Replica, editedAtMs: number): string {
  return new Date(Math.max(editedAtMs, (session?.latestUpdatedAtMs ?? 0) + 1)).toISOString();
}

function planWrite(
  replica: Replica,
  contents: EventContent[],
  nowMs: number,
  overrides?: Partial<StoredEvent>,
): ReplicaChange {
  const session = replica.session && { ...replica.session, editSequence: replica.session.editSequence + 1 };
  const updatedAt = computeUpdatedAt(replica, nowMs);
  const savedRecords = contents.map(content => ({
    ...content,
    updatedAt,
    deleted: false,
    originalEventId: null,
    ...(session ? buildPendingFields(session, findRecord(replica, content.id)) : LOCAL_FIELDS),
    ...overrides,
  }));
  return { session, savedRecords };
}

/** Sync can take a phone past the limit, so only a save that adds an event is refused. */
function assertWithinLimit(replica: Replica, contents: EventContent[]): void {
  const addedIds = new Set(contents.map(({ id }) => id).filter(id => !findCalendarEvent(replica, id)));
  if (addedIds.size === 0) {
    return;
  }
  const eventCount = listRecords(replica).filter(isCalendarEvent).length + addedIds.size;
  if (eventCount > MAX_EVENT_COUNT) {
    throw new EventLimitError(eventCount);
  }
}

/** Skips unchanged events, which would otherwise compete with real edits on other phones. */
export function planSave(
  replica: Replica,
  contents: EventContent[],
  nowMs: number,
  updatedAtById?: ReadonlyMap<string, string>,
): ReplicaChange {
  assertWithinLimit(replica, contents);
  const changedContents = contents.filter(content => {
    const current = findCalendarEvent(replica, content.id);
    return !current || !hasSameContent(current, content);
  });
  const { session, savedRecords } = planWrite(replica, changedContents, nowMs);
  return {
    session,
    savedRecords: savedRecords?.map(record => {
      const editedAt = updatedAtById?.get(record.id);
      return editedAt ? { ...record, updatedAt: computeUpdatedAt(replica, Date.parse(editedAt)) } : record;
    }),
  };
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
    ? { session: replica.session }
    : planWrite(replica, [content], nowMs, { revision: null });
}

/** An account's event always leaves a tombstone, because an earlier push of it may still be in transit. */
export function planDelete(replica: Replica, id: string, nowMs: number): ReplicaChange {
  const { session } = replica;
  const record = findRecord(replica, id);
  if (!record) {
    return { session };
  }
  return session
    ? planWrite(replica, [record], nowMs, { deleted: true })
    : { session, removedRecords: [record] };
}

export function planConflictResolution(
  replica: Replica,
  { copyId, choice }: { copyId: string; choice: ConflictChoice },
  nowMs: number,
): ReplicaChange {
  const copy = findRecord(replica, copyId);
  if (!copy?.originalEventId) {
    return { session: replica.session };
  }
  const deletion = planDelete(replica, copyId, nowMs);
  if (choice === 'dismiss') {
    return deletion;
  }
  const id = choice === 'useCopy' ? copy.originalEventId : deriveKeptEventId(copyId);
  const save = planSave(replica, [{ ...copy, id }], nowMs);
  return { ...save, savedRecords: [save, deletion].flatMap(change => change.savedRecords ?? []) };
}
