import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { DAY_MS } from '../../src/features/calendar/durations';
import {
  INITIAL_COUNTERS,
  mergePush,
  type MergeResponse,
  type ServerEvent,
} from '../../src/features/sync/mergePush';
import {
  ACCOUNT_DELETED_CODE,
  buildPullResponse,
  MAX_PULL_EVENT_COUNT,
  type PullResponse,
  type PushRequest,
} from '../../src/features/sync/protocol';
import { decodeCounters, decodeEvent, encodeDocument, encodeEvent } from './documents';
import { RequestError } from './requestError';

/** Outlasts every request and ID token, and leaves time to retry an interrupted deletion. */
const DELETION_MARKER_TTL_MS = 30 * DAY_MS;

function assertNotDeleted(deletionMarker: DocumentSnapshot | undefined): void {
  if (deletionMarker?.exists) {
    throw new RequestError(401, ACCOUNT_DELETED_CODE, 'deletion of this account has started');
  }
}

function decodeExistingEvents(snapshots: DocumentSnapshot[]): Map<string, ServerEvent> {
  return new Map(
    snapshots.flatMap(snapshot => {
      const data = snapshot.data();
      return data ? [[snapshot.id, decodeEvent(data)]] : [];
    }),
  );
}

/** Gives access to the documents of `userId`, which must come from a verified ID token. */
export function createAccountRepository(firestore: Firestore, userId: string) {
  const markerReference = firestore.collection('accountDeletions').doc(userId);
  const userReference = firestore.collection('users').doc(userId);
  const eventCollection = userReference.collection('events');

  /** Reading the marker in the transaction orders the push wholly before or after the start of a deletion. */
  async function mergeInTransaction(transaction: Transaction, request: PushRequest): Promise<MergeResponse> {
    const eventIds = [...new Set(request.events.map(({ id }) => id))];
    const [markerSnapshot, userSnapshot, ...eventSnapshots] = await transaction.getAll(
      markerReference,
      userReference,
      ...eventIds.map(id => eventCollection.doc(id)),
    );
    assertNotDeleted(markerSnapshot);
    const userData = userSnapshot?.data();
    const { counters, changedEvents, response } = mergePush(request, {
      ownerId: userId,
      nowMs: Date.now(),
      counters: userData ? decodeCounters(userData) : INITIAL_COUNTERS,
      storedEvents: decodeExistingEvents(eventSnapshots),
    });
    changedEvents.forEach(event => transaction.set(eventCollection.doc(event.record.id), encodeEvent(event)));
    if (changedEvents.length > 0) {
      transaction.set(userReference, encodeDocument(counters), { merge: true });
    }
    return response;
  }

  function storeEvents(request: PushRequest): Promise<MergeResponse> {
    return firestore.runTransaction(transaction => mergeInTransaction(transaction, request));
  }

  async function readChanges(sinceRevision: number): Promise<PullResponse> {
    const query = eventCollection
      .where('revision', '>', sinceRevision)
      .orderBy('revision')
      .limit(MAX_PULL_EVENT_COUNT + 1);
    const [markerSnapshot, { docs }] = await Promise.all([markerReference.get(), query.get()]);
    assertNotDeleted(markerSnapshot);
    const records = docs.map(snapshot => decodeEvent(snapshot.data()).record);
    return buildPullResponse(records, sinceRevision, MAX_PULL_EVENT_COUNT);
  }

  async function deleteData(): Promise<void> {
    await markerReference.set(encodeDocument({ expiresAt: new Date(Date.now() + DELETION_MARKER_TTL_MS) }));
    await firestore.recursiveDelete(userReference);
  }

  return { storeEvents, readChanges, deleteData };
}
