import type { Replica, Session } from './replica';
import { planSignIn } from './sessionChanges';

/**
 * Replaces a session whose record was lost. Sign-out removes every synced event, so one that remains
 * names the signed-in user. Returns null when there is none. `createId` returns a random UUID.
 */
export function recoverSession(replica: Replica, createId: () => string): Session | null {
  const userId = [...replica.records.values()].find(({ syncState }) => syncState === 'synced')?.ownerId;
  return userId ? planSignIn(replica, { userId, email: '' }, createId).session : null;
}
