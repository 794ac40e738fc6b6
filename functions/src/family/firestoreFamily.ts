import type { DocumentData, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { createHash, randomInt } from 'node:crypto';
import { getAccountReferences } from '../accountRepository';
import { decodeCounters, decodeDocument, decodeEvent, encodeDocument } from '../documents';
import type { Caller } from '../requestHandler';
import {
  getShareId,
  type FamilyContext,
  type FamilyTransaction,
  type Invitation,
  type Share,
} from './familyDatabase';

/** `expiresAt` is a timestamp, as the TTL policy requires. */
function encodeInvitation({ expiresAtMs, ...fields }: Invitation): DocumentData {
  return encodeDocument({ ...fields, expiresAt: new Date(expiresAtMs) });
}

function decodeInvitation(data: DocumentData): Invitation {
  const { expiresAt, ...fields } = decodeDocument(data);
  return { ...fields, expiresAtMs: expiresAt.toMillis() } as Invitation;
}

function wrapTransaction(firestore: Firestore, transaction: Transaction): FamilyTransaction {
  const invitations = firestore.collection('invitations');
  const shares = firestore.collection('shares');
  const getAccount = (userId: string) => getAccountReferences(firestore, userId);
  const getWrongCodesReference = (userId: string) =>
    getAccount(userId).userReference.collection('limits').doc('wrongCodes');

  async function runQuery<Value>(query: Query, decodeData: (data: DocumentData) => Value): Promise<Value[]> {
    return (await transaction.get(query)).docs.map(snapshot => decodeData(snapshot.data()));
  }

  return {
    hasDeletionMarker: async userId => (await transaction.get(getAccount(userId).markerReference)).exists,
    async findInvitation(codeHash) {
      const data = (await transaction.get(invitations.doc(codeHash))).data();
      return data && decodeInvitation(data);
    },
    listOwnInvitations: ownerId => runQuery(invitations.where('ownerId', '==', ownerId), decodeInvitation),
    listExcludingInvitations: userId =>
      runQuery(invitations.where('excludedUserIds', 'array-contains', userId), decodeInvitation),
    listShares: (role, userId) =>
      runQuery(shares.where(role, '==', userId), data => decodeDocument(data) as Share),
    async readWrongCodeTimesMs(userId) {
      const data = (await transaction.get(getWrongCodesReference(userId))).data();
      return data ? decodeDocument(data).timesMs : [];
    },
    readSharedRevision: async ownerId =>
      decodeCounters((await transaction.get(getAccount(ownerId).userReference)).data()).sharedRevision,
    listSharedRecords: ownerId =>
      runQuery(
        getAccount(ownerId).eventCollection.where('isShared', '==', true),
        data => decodeEvent(data).record,
      ),
    saveInvitation: invitation =>
      transaction.set(invitations.doc(invitation.codeHash), encodeInvitation(invitation)),
    deleteInvitation: ({ codeHash }) => transaction.delete(invitations.doc(codeHash)),
    saveShare: share => transaction.set(shares.doc(getShareId(share)), encodeDocument(share)),
    deleteShare: share => transaction.delete(shares.doc(getShareId(share))),
    saveWrongCodeTimesMs: (userId, timesMs) =>
      transaction.set(getWrongCodesReference(userId), encodeDocument({ timesMs })),
  };
}

export function createFamilyContext(firestore: Firestore, { userId, email }: Caller): FamilyContext {
  return {
    userId,
    email,
    nowMs: Date.now(),
    getRandomIndex: randomInt,
    hashCode: code => createHash('sha256').update(code).digest('hex'),
    database: {
      runTransaction: operation =>
        firestore.runTransaction(transaction => operation(wrapTransaction(firestore, transaction))),
      readSnapshot: operation =>
        firestore.runTransaction(transaction => operation(wrapTransaction(firestore, transaction)), {
          readOnly: true,
        }),
    },
  };
}
