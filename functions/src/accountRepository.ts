import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { DAY_MS } from '../../src/features/calendar/durations';
import { mergePush, type MergeResponse, type ServerEvent } from '../../src/features/sync/mergePush';
import {
  buildPullResponse,
  MAX_PULL_EVENT_COUNT,
  type PullResponse,
  type PushRequest,
} from '../../src/features/sync/protocol';
import { decodeCounters, decodeEvent, encodeDocument, encodeEvent } from './documents';
import { assertNotDeleted } from './requestError';

/** Outlasts every request and ID token, and leaves time to retry an interrupted deletion. */
const DELETION_MARKER_TTL_MS = 30 * DAY_MS;

export function getAccountReferences(firestore: Firestore, userId: string) {
  const userReference = firestore.collection('users').doc(userId);
  return {
    markerReference: firestore.collection('accountDeletions').doc(userId),
    userReference,
    eventCollection: userReference.collection('events'),
  };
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
  const { markerReference, userReference, eventCollection } = getAccountReferences(firestore, userId);

  /** Reading the marker in the transaction orders the push wholly before or after the start of a deletion. */
  async function mergeInTransaction(transaction: Transaction, request: PushRequest): Promise<MergeResponse> {
    const eventIds = [...new Set(request.events.map(({ id }) => id))];
    const [markerSnapshot, userSnapshot, ...eventSnapshots] = await transaction.getAll(
      markerReference,
      userReference,
      ...eventIds.map(id => eventCollection.doc(id)),
    );
    assertNotDeleted(markerSnapshot?.exists === true);
    const { counters, changedEvents, response } = mergePush(request, {
      ownerId: userId,
      nowMs: Date.now(),
      counters: decodeCounters(userSnapshot?.data()),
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
    assertNotDeleted(markerSnapshot.exists);
    const records = docs.map(snapshot => decodeEvent(snapshot.data()).record);
    return buildPullResponse(records, sinceRevision, MAX_PULL_EVENT_COUNT);
  }

  async function deleteData(): Promise<void> {
    await markerReference.set(encodeDocument({ expiresAt: new Date(Date.now() + DELETION_MARKER_TTL_MS) }));
    await firestore.recursiveDelete(userReference);
  }

  return { storeEvents, readChanges, deleteData };
}
