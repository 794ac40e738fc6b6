// Plans the changes of sign-in and sign-out.
import { hasSameContent } from './eventContent';
import {
  buildPendingFields,
  isPending,
  listRecords,
  type AccountUser,
  type Replica,
  type ReplicaChange,
  type Session,
  type StoredEvent,
} from './replica';

/** What sign-out does with the edits that have not reached the server. */
export type PendingEditPolicy = 'hold' | 'erase';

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
    const held = heldRecordsById.get(record.id);
    const wouldOverwriteHeldEdit = held && !held.deleted && !hasSameContent(held, record);
    return wouldOverwriteHeldEdit
      ? { ...record, id: createId(), ...buildPendingFields(session, undefined) }
      : { ...record, ...buildPendingFields(session, held) };
  }

  const localRecords = listRecords(replica, null);
  return { session, savedRecords: localRecords.map(assignOwner), removedRecords: localRecords };
}

export function planSignOut(replica: Replica, policy: PendingEditPolicy): ReplicaChange {
  const accountRecords = replica.session ? listRecords(replica) : [];
  return {
    session: null,
    removedRecords: accountRecords.filter(record => policy === 'erase' || !isPending(record)),
  };
}
