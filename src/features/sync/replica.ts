// The phone's copy of the events. Pure functions plan each change, and the event store commits it atomically.
import type { EventContent, PersonalEvent } from '../../types/event';
import type { ValidationCode } from '../validation/validationCodes';

/** The server's English `reason` is kept only when it came with no code that this release knows. */
export type Rejection = { code: ValidationCode } | { reason: string };

export type PendingEdit = {
  /** The session in which the event became pending. It determines the `deviceId` of the push. */
  sessionId: string;
  editSequence: number;
  /** Set when the server has refused the edit. */
  rejection: Rejection | null;
};

export type StoredEvent = PersonalEvent & {
  /** The server's revision of a synced record, or the one that a pending edit started from. */
  revision: number | null;
  pendingEdit: PendingEdit | null;
  /** The fields that hold a migration's default, not a stored or edited value. A push omits them. */
  absentFields?: (keyof EventContent)[];
};

export type PendingEvent = StoredEvent & { pendingEdit: PendingEdit };

export type AccountUser = {
  userId: string;
  /** Empty in a recovered session, until Firebase has reported it. */
  email: string;
  /** Absent until Firebase has reported it. */
  isEmailConfirmed?: boolean;
};

/** Lasts from a sign-in to the next sign-out. */
export type Session = AccountUser & {
  id: string;
  cursor: number;
  editSequence: number;
  /** The latest `updatedAt` received. New edits are stamped after it, even when the phone's clock is behind. */
  latestUpdatedAtMs: number;
  lastSyncedAtMs: number | null;
  /** True when a pull skipped a record that this release cannot read. */
  hasUnreadableEvents: boolean;
  /** The address that replaces `email` once the user opens the link that was sent to it. */
  requestedEmail?: string;
};

/** `deleted` is a deletion on this phone, and `dismissed` a conflict copy that was not kept. */
export const TRASH_CAUSES = ['deleted', 'deletedElsewhere', 'replaced', 'dismissed'] as const;
type TrashCause = (typeof TRASH_CAUSES)[number];

/** One event can have several entries. `content.id` is the event's id, also for a conflict copy. */
export type TrashEntry = {
  id: string;
  ownerId: string | null;
  removedAtMs: number;
  cause: TrashCause;
  content: EventContent;
};

export type DiscardedVersion = { record: StoredEvent; cause: TrashCause };

export type Replica = {
  session: Session | null;
  /** Every record by `getRecordKey`, including the pending edits of accounts that are signed out. */
  records: ReadonlyMap<string, StoredEvent>;
  /** Every entry by its id, including those of accounts that are signed out. */
  trash: ReadonlyMap<string, TrashEntry>;
};

export type SignedInReplica = Replica & { session: Session };

export type ReplicaChange = {
  session: Session | null;
  savedRecords?: StoredEvent[];
  removedRecords?: StoredEvent[];
  /** The versions that go to the trash. */
  discardedVersions?: DiscardedVersion[];
  erasedTrashEntries?: TrashEntry[];
};

/** The key includes the owner, because a backup or an import can put one id into two accounts. */
export function getRecordKey({ id, ownerId }: Pick<StoredEvent, 'id' | 'ownerId'>): string {
  return ownerId === null ? id : `${ownerId}:${id}`;
}

export function getCurrentOwnerId({ session }: Replica): string | null {
  return session?.userId ?? null;
}

export function findRecord(replica: Replica, id: string): StoredEvent | undefined {
  return replica.records.get(getRecordKey({ id, ownerId: getCurrentOwnerId(replica) }));
}

/** Lists the records of `ownerId`, which defaults to the signed-in user, or to null while signed out. */
export function listRecords(replica: Replica, ownerId = getCurrentOwnerId(replica)): StoredEvent[] {
  return [...replica.records.values()].filter(record => record.ownerId === ownerId);
}

export function isPending(record: StoredEvent): record is PendingEvent {
  return record.pendingEdit !== null;
}

export function isRejected({ pendingEdit }: PendingEvent): boolean {
  return pendingEdit.rejection !== null;
}

export function isCalendarEvent(record: StoredEvent): boolean {
  return !record.deleted && record.originalEventId === null;
}

export function findCalendarEvent(replica: Replica, id: string): StoredEvent | undefined {
  const record = findRecord(replica, id);
  return record && isCalendarEvent(record) ? record : undefined;
}

/** Returns the sync fields of an edit that `session` makes on top of `previous`. */
export function buildPendingFields(session: Session, previous: StoredEvent | undefined) {
  return {
    ownerId: session.userId,
    syncState: 'pending',
    revision: previous?.revision ?? null,
    pendingEdit: {
      sessionId: previous?.pendingEdit?.sessionId ?? session.id,
      editSequence: session.editSequence,
      rejection: null,
    },
  } satisfies Partial<StoredEvent>;
}
