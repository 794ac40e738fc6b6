import {
  getShareId,
  type FamilyDatabase,
  type FamilyTransaction,
  type Invitation,
  type Share,
} from '../../functions/src/family/familyDatabase';
import type { AccountCounters, ServerEvent } from '../../src/features/sync/mergePush';
import { createWriteQueue } from '../../src/store/writeQueue';

export type FakeAccountData = { counters: AccountCounters; storedEvents: Map<string, ServerEvent> };

/** Holds the grants in maps, and runs one transaction at a time. An account that is absent counts as deleted. */
export function createFakeFamilyDatabase(
  findAccount: (userId: string) => FakeAccountData | undefined,
): FamilyDatabase {
  const invitations = new Map<string, Invitation>();
  const shares = new Map<string, Share>();
  const wrongCodeTimesByUserId = new Map<string, number[]>();
  const enqueueTransaction = createWriteQueue();

  const transaction: FamilyTransaction = {
    hasDeletionMarker: async userId => !findAccount(userId),
    findInvitation: async codeHash => invitations.get(codeHash),
    listOwnInvitations: async userId => [...invitations.values()].filter(({ ownerId }) => ownerId === userId),
    listExcludingInvitations: async userId =>
      [...invitations.values()].filter(({ excludedUserIds }) => excludedUserIds.includes(userId)),
    listShares: async (role, userId) => [...shares.values()].filter(share => share[role] === userId),
    readWrongCodeTimesMs: async userId => wrongCodeTimesByUserId.get(userId) ?? [],
    readSharedRevision: async ownerId => findAccount(ownerId)?.counters.sharedRevision ?? 0,
    listSharedRecords: async ownerId =>
      [...(findAccount(ownerId)?.storedEvents.values() ?? [])].map(({ record }) => record),
    saveInvitation: invitation => invitations.set(invitation.codeHash, invitation),
    deleteInvitation: ({ codeHash }) => invitations.delete(codeHash),
    saveShare: share => shares.set(getShareId(share), share),
    deleteShare: share => shares.delete(getShareId(share)),
    saveWrongCodeTimesMs: (userId, timesMs) => wrongCodeTimesByUserId.set(userId, timesMs),
  };

  const runTransaction: FamilyDatabase['runTransaction'] = operation =>
    enqueueTransaction(() => operation(transaction));
  return { runTransaction, readSnapshot: runTransaction };
}
