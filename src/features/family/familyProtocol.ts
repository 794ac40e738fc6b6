// The wire format of family sharing, shared by the app and the Cloud Functions.
import type { SharedEvent } from './sharedEvents';

export type FamilyFunctionName = 'createInvitation' | 'acceptInvitation' | 'removeShare' | 'pullShares';

/** The `error.code` of each refusal that the user can cause. Its status is 400. */
export const FAMILY_ERROR_CODES = {
  invalidCode: 'invalid-code',
  ownCode: 'own-code',
  tooManyWrongCodes: 'too-many-wrong-codes',
  tooManyInvitations: 'too-many-invitations',
  tooManyFollowers: 'too-many-followers',
  tooManyFollowedLists: 'too-many-followed-lists',
} as const;

export type FamilyRefusal = keyof typeof FAMILY_ERROR_CODES;

export type ShareIds = { ownerId: string; followerId: string };
export type ListOwner = { ownerId: string; ownerName: string };
export type Follower = { followerId: string; displayName: string; email: string };

/** `expiresAt` is an ISO 8601 instant. */
export type InvitationResponse = { code: string; expiresAt: string };

/** `events` is the whole list, and is absent when the caller already knows `revision`. */
export type SharedCalendar<Event = SharedEvent> = ListOwner & { revision: number; events?: Event[] };

export type SharesResponse<Event = SharedEvent> = {
  calendars: SharedCalendar<Event>[];
  followers: Follower[];
};

export function findFamilyRefusal(errorCode: string | undefined): FamilyRefusal | undefined {
  const refusals = Object.keys(FAMILY_ERROR_CODES) as FamilyRefusal[];
  return refusals.find(refusal => FAMILY_ERROR_CODES[refusal] === errorCode);
}
