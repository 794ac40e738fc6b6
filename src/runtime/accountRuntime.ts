import type { AccountUser, Session } from '../features/sync/replica';
import type { PendingEditPolicy } from '../features/sync/sessionChanges';
import { AccountError, type AccountServices, type Credentials } from '../services/account';
import type { TaskDependencies } from '../store/taskDependencies';
import { createWriteQueue } from '../store/writeQueue';
import { callAsUser } from '../tasks/syncEvents';
import { createSyncScheduler } from '../tasks/syncScheduler';
import type { Trigger } from '../tasks/trigger';

/** The stored session, not Firebase, decides who is signed in, so launch never waits for Firebase. */
export function createAccountRuntime(dependencies: TaskDependencies) {
  const { services, eventStore } = dependencies;
  const { statusStore, runSync, runManualSync, startRetries, resetStatus } =
    createSyncScheduler(dependencies);
  const enqueueOperation = createWriteQueue();

  function getAccountServices(): AccountServices {
    if (!services.account) {
      throw new Error('services.account must not be null');
    }
    return services.account;
  }

  function getSession(): Session {
    const { session } = eventStore.getState();
    if (!session) {
      throw new AccountError('unauthenticated', 'session must not be null');
    }
    return session;
  }

  /** Starts a session for `user`, or continues the current one, which must be theirs. */
  async function acceptUser(user: AccountUser): Promise<void> {
    const { session } = eventStore.getState();
    try {
      if (!session) {
        await eventStore.startSession(user);
      } else if (session.userId !== user.userId) {
        throw new AccountError('userMismatch', `userId (${user.userId}) must be ${session.userId}`);
      }
    } catch (error) {
      await getAccountServices().auth.signOut();
      throw error;
    }
  }

  async function authenticateUser(method: 'signIn' | 'signUp', credentials: Credentials): Promise<void> {
    await acceptUser(await getAccountServices().auth[method](credentials));
    resetStatus();
    void runSync();
  }

  /** The credentials go first: a crash in between then looks like a revoked sign-in, which loses nothing. */
  async function signOut(policy: PendingEditPolicy): Promise<void> {
    await getAccountServices().auth.signOut();
    await eventStore.endSession(policy);
    resetStatus();
  }

  async function deleteAccount(password: string): Promise<void> {
    const account = getAccountServices();
    const session = getSession();
    await acceptUser(await account.auth.signIn({ email: session.email, password }));
    await callAsUser({ account, session }, 'deleteAccount', {});
    await signOut('erase');
  }

  /** Watches for edits itself, because a `dataChange` also follows a pull or a change of settings. */
  function watchEdits(): void {
    eventStore.subscribe(({ session }, { session: previousSession }) => {
      if (session && previousSession && session.editSequence !== previousSession.editSequence) {
        void runSync();
      }
    });
  }

  async function syncOnTrigger(trigger: Trigger): Promise<void> {
    if (trigger !== 'dataChange' && trigger !== 'zoneChange') {
      await runSync();
    }
  }

  return {
    statusStore,
    watchEdits,
    syncOnTrigger,
    startRetries,
    syncNow: runManualSync,
    signIn: (credentials: Credentials) => enqueueOperation(() => authenticateUser('signIn', credentials)),
    signUp: (credentials: Credentials) => enqueueOperation(() => authenticateUser('signUp', credentials)),
    signOut: (policy: PendingEditPolicy) => enqueueOperation(() => signOut(policy)),
    deleteAccount: (password: string) => enqueueOperation(() => deleteAccount(password)),
    sendPasswordReset: (email: string) => getAccountServices().auth.sendPasswordReset(email),
  };
}
