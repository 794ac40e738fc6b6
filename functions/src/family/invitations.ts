import { DAY_MS } from '../../../src/features/calendar/durations';
import {
  INVITATION_LIFETIME_DAYS,
  MAX_DAILY_WRONG_CODE_COUNT,
  MAX_FOLLOWED_LIST_COUNT,
  MAX_FOLLOWER_COUNT,
  MAX_OPEN_INVITATION_COUNT,
} from '../../../src/features/family/familyLimits';
import {
  FAMILY_ERROR_CODES,
  type FamilyRefusal,
  type InvitationResponse,
  type ListOwner,
} from '../../../src/features/family/familyProtocol';
import { generateInvitationCode, normalizeInvitationCode } from '../../../src/features/family/invitationCode';
import { assertNotDeleted, RequestError } from '../requestError';
import type { FamilyContext, FamilyReader, FamilyTransaction, Invitation, Share } from './familyDatabase';

type Acceptance = FamilyContext & { codeHash: string; displayName: string };

const REFUSAL_MESSAGES: Record<FamilyRefusal, string> = {
  invalidCode: 'code must be that of an open invitation',
  ownCode: 'code must come from another account',
  tooManyWrongCodes: `the count of wrong codes in 24 hours must not exceed ${MAX_DAILY_WRONG_CODE_COUNT}`,
  tooManyInvitations: `the count of open invitations must not exceed ${MAX_OPEN_INVITATION_COUNT}`,
  tooManyFollowers: `the owner's count of followers must not exceed ${MAX_FOLLOWER_COUNT}`,
  tooManyFollowedLists: `the count of followed lists must not exceed ${MAX_FOLLOWED_LIST_COUNT}`,
};

function createRefusal(refusal: FamilyRefusal): RequestError {
  return new RequestError(400, FAMILY_ERROR_CODES[refusal], REFUSAL_MESSAGES[refusal]);
}

export async function createInvitation(
  context: FamilyContext,
  ownerName: string,
): Promise<InvitationResponse> {
  const { database, userId: ownerId, nowMs } = context;
  const code = generateInvitationCode(context.getRandomIndex);
  const codeHash = context.hashCode(normalizeInvitationCode(code));
  const expiresAtMs = nowMs + INVITATION_LIFETIME_DAYS * DAY_MS;
  await database.runTransaction(async transaction => {
    assertNotDeleted(await transaction.hasDeletionMarker(ownerId));
    // The TTL policy can take days to remove an expired invitation.
    const invitations = await transaction.listOwnInvitations(ownerId);
    if (
      invitations.filter(invitation => invitation.expiresAtMs > nowMs).length >= MAX_OPEN_INVITATION_COUNT
    ) {
      throw createRefusal('tooManyInvitations');
    }
    transaction.saveInvitation({ codeHash, ownerId, ownerName, expiresAtMs, excludedUserIds: [] });
  });
  return { code, expiresAt: new Date(expiresAtMs).toISOString() };
}

async function findUsableInvitation(
  reader: FamilyReader,
  { codeHash, userId, nowMs }: Acceptance,
): Promise<Invitation | undefined> {
  const invitation = await reader.findInvitation(codeHash);
  const isUsable =
    invitation &&
    invitation.expiresAtMs > nowMs &&
    !invitation.excludedUserIds.includes(userId) &&
    !(await reader.hasDeletionMarker(invitation.ownerId));
  return isUsable ? invitation : undefined;
}

async function grantShare(
  transaction: FamilyTransaction,
  { codeHash, userId, email, displayName }: Acceptance,
  { invitation, followedShares }: { invitation: Invitation; followedShares: Share[] },
): Promise<Share> {
  const { ownerId, ownerName } = invitation;
  if (ownerId === userId) {
    throw createRefusal('ownCode');
  }
  const existingShare = followedShares.find(share => share.ownerId === ownerId);
  if (!existingShare && followedShares.length >= MAX_FOLLOWED_LIST_COUNT) {
    throw createRefusal('tooManyFollowedLists');
  }
  if (!existingShare && (await transaction.listShares('ownerId', ownerId)).length >= MAX_FOLLOWER_COUNT) {
    throw createRefusal('tooManyFollowers');
  }
  const share = {
    ownerId,
    ownerName,
    followerId: userId,
    followerName: displayName,
    followerEmail: email,
    codeHashes: [...(existingShare?.codeHashes ?? []), codeHash].slice(-MAX_OPEN_INVITATION_COUNT),
  };
  transaction.deleteInvitation(invitation);
  transaction.saveShare(share);
  return share;
}

/** Resolves to null for a wrong code, because an exception would roll back the record of the attempt. */
async function redeemCode(transaction: FamilyTransaction, acceptance: Acceptance): Promise<Share | null> {
  const { codeHash, userId, nowMs } = acceptance;
  assertNotDeleted(await transaction.hasDeletionMarker(userId));
  const followedShares = await transaction.listShares('followerId', userId);
  const retriedShare = followedShares.find(({ codeHashes }) => codeHashes.includes(codeHash));
  if (retriedShare) {
    return retriedShare;
  }
  const wrongCodeTimesMs = await transaction.readWrongCodeTimesMs(userId);
  const recentTimesMs = wrongCodeTimesMs.filter(timeMs => timeMs > nowMs - DAY_MS);
  if (recentTimesMs.length >= MAX_DAILY_WRONG_CODE_COUNT) {
    throw createRefusal('tooManyWrongCodes');
  }
  const invitation = await findUsableInvitation(transaction, acceptance);
  if (!invitation) {
    transaction.saveWrongCodeTimesMs(userId, [...recentTimesMs, nowMs]);
    return null;
  }
  return grantShare(transaction, acceptance, { invitation, followedShares });
}

export async function acceptInvitation(
  context: FamilyContext,
  { code, displayName }: { code: string; displayName: string },
): Promise<ListOwner> {
  const acceptance = { ...context, codeHash: context.hashCode(normalizeInvitationCode(code)), displayName };
  const share = await context.database.runTransaction(transaction => redeemCode(transaction, acceptance));
  if (!share) {
    throw createRefusal('invalidCode');
  }
  return { ownerId: share.ownerId, ownerName: share.ownerName };
}
