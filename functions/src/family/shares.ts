import type { SharedCalendar, ShareIds, SharesResponse } from '../../../src/features/family/familyProtocol';
import { convertToSharedEvent } from '../../../src/features/sync/mergeSharing';
import { assertNotDeleted, RequestError } from '../requestError';
import type { FamilyContext, FamilyReader, Share } from './familyDatabase';

/** Removing a share that does not exist succeeds, so that the request can be retried. */
export async function removeShare(
  { database, userId }: FamilyContext,
  { ownerId, followerId }: ShareIds,
): Promise<void> {
  if (userId !== ownerId && userId !== followerId) {
    throw new RequestError(400, 'invalid-request', 'ownerId or followerId must be the id of the caller');
  }
  await database.runTransaction(async transaction => {
    assertNotDeleted(await transaction.hasDeletionMarker(userId));
    const callerShares = await transaction.listShares(userId === ownerId ? 'ownerId' : 'followerId', userId);
    const share = callerShares.find(ids => ids.ownerId === ownerId && ids.followerId === followerId);
    if (!share) {
      return;
    }
    for (const invitation of await transaction.listOwnInvitations(ownerId)) {
      const excludedUserIds = [...new Set([...invitation.excludedUserIds, followerId])];
      transaction.saveInvitation({ ...invitation, excludedUserIds });
    }
    transaction.deleteShare(share);
  });
}

async function readCalendar(
  reader: FamilyReader,
  { ownerId, ownerName }: Share,
  knownRevision: number | undefined,
): Promise<SharedCalendar> {
  const revision = await reader.readSharedRevision(ownerId);
  if (revision === knownRevision) {
    return { ownerId, ownerName, revision };
  }
  const records = await reader.listSharedRecords(ownerId);
  return {
    ownerId,
    ownerName,
    revision,
    events: records.flatMap(record => convertToSharedEvent(record) ?? []),
  };
}

export function pullShares(
  { database, userId }: FamilyContext,
  knownRevisions: Record<string, number>,
): Promise<SharesResponse> {
  return database.readSnapshot(async reader => {
    const [hasDeletionMarker, followedShares, ownShares] = await Promise.all([
      reader.hasDeletionMarker(userId),
      reader.listShares('followerId', userId),
      reader.listShares('ownerId', userId),
    ]);
    assertNotDeleted(hasDeletionMarker);
    return {
      calendars: await Promise.all(
        followedShares.map(share => readCalendar(reader, share, knownRevisions[share.ownerId])),
      ),
      followers: ownShares.map(({ followerId, followerName, followerEmail }) => ({
        followerId,
        displayName: followerName,
        email: followerEmail,
      })),
    };
  });
}

/** Removes the caller from every invitation and share. The deletion marker must already block new ones. */
export function deleteGrants({ database, userId }: FamilyContext): Promise<void> {
  return database.runTransaction(async transaction => {
    const [ownInvitations, excludingInvitations, ownShares, followedShares] = await Promise.all([
      transaction.listOwnInvitations(userId),
      transaction.listExcludingInvitations(userId),
      transaction.listShares('ownerId', userId),
      transaction.listShares('followerId', userId),
    ]);
    ownInvitations.forEach(transaction.deleteInvitation);
    for (const invitation of excludingInvitations) {
      const excludedUserIds = invitation.excludedUserIds.filter(id => id !== userId);
      transaction.saveInvitation({ ...invitation, excludedUserIds });
    }
    [...ownShares, ...followedShares].forEach(transaction.deleteShare);
  });
}
