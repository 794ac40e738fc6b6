// Plans the start, update, recovery and end of a session.
import type { EventContent } from '../../types/event';
import { isLocalCopy } from './conflictCopies';
import { isUntouchedImport, UNTOUCHED_IMPORT_UPDATED_AT } from './editTime';
import { hasSameContent } from './eventContent';
import {
  buildPendingFields,
  isPending,
  listRecords,
  type AccountUser,
  type Replica,
  type ReplicaChange,
  type Session,
  type SignedInReplica,
  type StoredEvent,
} from './replica';
import { listAccountTrashEntries, listDeletedEvents } from './trash';

/** What sign-out does with the edits that have not reached the server, and with the account's trash. */
export type PendingEditPolicy = 'hold' | 'erase';

/**
 * Builds the tombstone of an event that was deleted while signed out. The stored record wins a tie, so this
 * `updatedAt` deletes nothing that the account has, and still wins against a later untouched import.
 */
function buildSignInTombstone(session: Session, content: EventContent): StoredEvent {
  return {
    ...content,
    ...buildPendingFields(session, undefined),
    updatedAt: UNTOUCHED_IMPORT_UPDATED_AT,
    deleted: true,
    originalEventId: null,
  };
}

/** Starts a session, and gives it the events that have no owner. `createId` returns a random UUID. */
export function planSignIn(replica: Replica, user: AccountUser, createId: () => string): ReplicaChange {
  const heldRecords = listRecords(replica, user.userId);
  const heldRecordsById = new Map(heldRecords.map(record => [record.id, record]));
  const lastEditSequence = heldRecords
    .filter(isPending)
    .reduce((highest, { pendingEdit }) => Math.max(highest, pendingEdit.editSequence), 0);
  const session: Session = {
    ...user,
    id: createId(),
    cursor: 0,
    editSequence: lastEditSequence + 1,
    latestUpdatedAtMs: 0,
    lastSyncedAtMs: null,
    hasUnreadableEvents: false,
  };

  function assignOwner(record: StoredEvent): StoredEvent {
    if (isLocalCopy(record)) {
      return { ...record, ownerId: user.userId };
    }
    const held = heldRecordsById.get(record.id);
    const wouldOverwriteHeldEdit = held && !held.deleted && !hasSameContent(held, record);
    return wouldOverwriteHeldEdit
      ? { ...record, id: createId(), ...buildPendingFields(session, undefined) }
      : { ...record, ...buildPendingFields(session, held) };
  }

  const localRecords = listRecords(replica, null);
  const losesToHeldEdit = (record: StoredEvent) =>
    heldRecordsById.has(record.id) && (isUntouchedImport(record) || isLocalCopy(record));
  const movedRecords = localRecords.filter(record => !losesToHeldEdit(record)).map(assignOwner);
  const tombstones = listDeletedEvents(replica)
    .filter(({ id }) => !heldRecordsById.has(id))
    .map(content => buildSignInTombstone(session, content));
  return { session, savedRecords: [...tombstones, ...movedRecords], removedRecords: localRecords };
}

/** Stores the address that Firebase reports for the session's user. A confirmed one needs no correction. */
export function planUserUpdate(
  { session }: SignedInReplica,
  { email, isEmailConfirmed }: AccountUser,
): ReplicaChange {
  if (session.email === email && session.isEmailConfirmed === isEmailConfirmed) {
    return { session };
  }
  const requestedEmail = isEmailConfirmed ? undefined : session.requestedEmail;
  return { session: { ...session, email, isEmailConfirmed, requestedEmail } };
}

/**
 * Replaces a session whose record was lost. Sign-out removes every synced event, so one that remains
 * names the signed-in user. Returns null when there is none. `createId` returns a random UUID.
 */
export function recoverSession(replica: Replica, createId: () => string): Session | null {
  const userId = [...replica.records.values()].find(({ syncState }) => syncState === 'synced')?.ownerId;
  return userId ? planSignIn(replica, { userId, email: '' }, createId).session : null;
}

export function planSignOut(replica: Replica, policy: PendingEditPolicy): ReplicaChange {
  const accountRecords = replica.session ? listRecords(replica) : [];
  if (policy === 'erase') {
    return {
      session: null,
      removedRecords: accountRecords,
      erasedTrashEntries: listAccountTrashEntries(replica),
    };
  }
  return {
    session: null,
    removedRecords: accountRecords.filter(record => !isPending(record) && !isLocalCopy(record)),
  };
}
