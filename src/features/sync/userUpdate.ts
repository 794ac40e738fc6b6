import type { AccountUser, ReplicaChange, SignedInReplica } from './replica';

/** Stores the address that Firebase reports for the session's user. A confirmed one needs no correction. */
export function planUserUpdate(
  { session }: SignedInReplica,
  { email, isEmailConfirmed }: AccountUser,
): ReplicaChange {
  if (session.email === email && session.isEmailConfirmed === isEmailConfirmed) {
    return { session };
  }
  const requestedEmail = isEmailConfirmed ? undefined : session.requestedEmail;
  return { session: { ...session, email, isEmailConfirmed, requestedEmail } };
}
