// What the sharing rules need from a database. Firestore and the fake backend each implement it.
import type { ShareIds } from '../../../src/features/family/familyProtocol';
import type { SyncRecord } from '../../../src/features/sync/protocol';

/** An open invitation. Accepting it deletes it. */
export type Invitation = {
  codeHash: string;
  ownerId: string;
  ownerName: string;
  expiresAtMs: number;
  /** The followers who were removed, or left, after it was issued. */
  excludedUserIds: string[];
};

export type Share = ShareIds & {
  ownerName: string;
  followerName: string;
  followerEmail: string;
  /** The codes that the follower used for this share, by which a retry is recognized. */
  codeHashes: string[];
};

export type FamilyReader = {
  hasDeletionMarker(userId: string): Promise<boolean>;
  findInvitation(codeHash: string): Promise<Invitation | undefined>;
  listOwnInvitations(ownerId: string): Promise<Invitation[]>;
  listExcludingInvitations(excludedUserId: string): Promise<Invitation[]>;
  listShares(role: keyof ShareIds, userId: string): Promise<Share[]>;
  readWrongCodeTimesMs(userId: string): Promise<number[]>;
  readSharedRevision(ownerId: string): Promise<number>;
  /** Lists at least the records that have `isShared` set. */
  listSharedRecords(ownerId: string): Promise<SyncRecord[]>;
};

/** Every read must precede the first write. */
export type FamilyTransaction = FamilyReader & {
  saveInvitation(invitation: Invitation): void;
  deleteInvitation(invitation: Invitation): void;
  saveShare(share: Share): void;
  deleteShare(share: Share): void;
  saveWrongCodeTimesMs(userId: string, timesMs: number[]): void;
};

export type FamilyDatabase = {
  runTransaction<Result>(operation: (transaction: FamilyTransaction) => Promise<Result>): Promise<Result>;
  /** All reads of `operation` see the database at one instant, and take no lock. */
  readSnapshot<Result>(operation: (reader: FamilyReader) => Promise<Result>): Promise<Result>;
};

/** One request. `userId` and `email` must come from a verified ID token. */
export type FamilyContext = {
  database: FamilyDatabase;
  userId: string;
  email: string;
  nowMs: number;
  getRandomIndex(length: number): number;
  hashCode(code: string): string;
};

export function getShareId({ ownerId, followerId }: ShareIds): string {
  return `${ownerId}_${followerId}`;
}
