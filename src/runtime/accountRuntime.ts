import type { AccountUser, Session } from '../features/sync/replica';
import { planUserUpdate, type PendingEditPolicy } from '../features/sync/sessionChanges';
import { AccountError, getFailureCode, type AccountServices, type Credentials } from '../services/account';
import type { TaskDependencies } from '../store/taskDependencies';
import { createWriteQueue } from '../store/writeQueue';
import { createFamilyRequests } from '../tasks/familyRequests';
import { callAsUser } from '../tasks/syncEvents';
import { createSyncScheduler } from '../tasks/syncScheduler';
import type { Trigger } from '../tasks/trigger';

const SIGN_OUT_SYNC_TIMEOUT_MS = 5_000;

/** The stored session, not Firebase, decides who is signed in, so launch never waits for Firebase. */
export function createAccountRuntime(dependencies: TaskDependencies) {
  const { services, eventStore, familyStore, quarantineStore } = dependencies;
  const { pullShares, ...family } = createFamilyRequests(dependencies);
  const { statusStore, runSync, runManualSync, startRetries, resetStatus } = createSyncScheduler(
    dependencies,
    pullShares,
  );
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

  /** Discards Firebase's sign-in when `acceptSignIn` rejects, so that no tokens stay without their session. */
  async function signOutOnFailure(acceptSignIn: () => Promise<void>): Promise<void> {
    try {
      await acceptSignIn();
    } catch (error) {
      await getAccountServices().auth.signOut();
      throw error;
    }
  }

  async function saveUser(user: AccountUser): Promise<void> {
    const session = getSession();
    if (session.userId !== user.userId) {
      throw new AccountError('userMismatch', `userId (${user.userId}) must be ${session.userId}`);
    }
    await eventStore.commitInSession(session.id, replica => planUserUpdate(replica, user));
  }

  /** Signs the session's user in again. Firebase refuses a deleted user as it does a wrong password. */
  async function renewSignIn(credentials: Credentials): Promise<void> {
    const { auth } = getAccountServices();
    try {
      const user = await auth.signIn(credentials);
      await signOutOnFailure(() => saveUser(user));
    } catch (error) {
      const isUserDeleted = getFailureCode(error) === 'invalidCredentials' && (await auth.isUserDeleted());
      throw isUserDeleted ? new AccountError('userDeleted') : error;
    }
  }

  function restartSync(): void {
    resetStatus();
    void runSync();
  }

  /** The session has already changed, so a failure is only logged. The next sync or launch reads again. */
  function reloadFamily(): Promise<void> {
    return familyStore.loadState().catch(error => console.error('Loading the followed lists failed', error));
  }

  async function startSession(user: AccountUser): Promise<void> {
    await signOutOnFailure(() => eventStore.startSession(user));
    await reloadFamily();
  }

  async function signIn(credentials: Credentials): Promise<void> {
    if (eventStore.getState().session) {
      await renewSignIn(credentials);
    } else {
      await startSession(await getAccountServices().auth.signIn(credentials));
    }
    restartSync();
  }

  async function signUp(credentials: Credentials): Promise<void> {
    const { auth } = getAccountServices();
    if (eventStore.getState().session) {
      throw new AccountError('userMismatch', 'session must be null');
    }
    const user = await auth.signUp(credentials);
    await startSession(user);
    restartSync();
    // A failure leaves the address unconfirmed, and Account then offers a new link.
    auth.sendConfirmation(user.userId).catch(() => {});
  }

  /** Requesting the current address clears `requestedEmail`, and sends a new confirmation link. */
  async function requestEmailChange(newEmail: string, password: string): Promise<void> {
    const { auth } = getAccountServices();
    const { id, userId, email } = getSession();
    const requestedEmail = newEmail === email ? undefined : newEmail;
    await renewSignIn({ email, password });
    await (requestedEmail ? auth.requestEmailChange(userId, requestedEmail) : auth.sendConfirmation(userId));
    await eventStore.commitInSession(id, ({ session }) => ({ session: { ...session, requestedEmail } }));
  }

  async function refreshUnconfirmedUser(): Promise<void> {
    const { session } = eventStore.getState();
    if (services.account && session && !session.isEmailConfirmed) {
      await saveUser(await services.account.auth.fetchUser(session.userId));
    }
  }

  /** Never rejects. A failed refresh has the same cause as a failed sync, which `statusStore` reports. */
  async function syncAndRefreshUser(startSync: () => Promise<void>): Promise<void> {
    await Promise.allSettled([startSync(), refreshUnconfirmedUser()]);
  }

  /** Resolves after a sync, or after a short timeout, so that a hanging server cannot block sign-out. */
  function syncBeforeSignOut(): Promise<void> {
    const timeout = new Promise<void>(resolve =>
      services.clock.startTimer(resolve, SIGN_OUT_SYNC_TIMEOUT_MS),
    );
    return Promise.race([runManualSync(), timeout]);
  }

  /** Erases the credentials first, so that a crash before `endSession` acts as a revoked sign-in and loses no data. */
  async function signOut(policy: PendingEditPolicy): Promise<void> {
    await getAccountServices().auth.signOut();
    if (policy === 'erase') {
      await familyStore.eraseChoices();
    }
    await eventStore.endSession(policy);
    await reloadFamily();
    resetStatus();
  }

  /** Can be repeated after any failure, a lost response included, because the credentials are erased last. */
  async function deleteAccount(password: string): Promise<void> {
    const account = getAccountServices();
    const session = getSession();
    if (!(await account.auth.isUserDeleted())) {
      await renewSignIn({ email: session.email, password });
      await callAsUser({ account, session }, 'deleteAccount', {});
    }
    await Promise.all([
      quarantineStore.eraseRecords(),
      services.fileExchange.eraseCachedFiles(),
      familyStore.eraseChoices(),
    ]);
    await eventStore.endSession('erase');
    await reloadFamily();
    await account.auth.signOut();
    resetStatus();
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
      await syncAndRefreshUser(runSync);
    }
  }

  return {
    statusStore,
    family,
    watchEdits,
    syncOnTrigger,
    startRetries,
    syncNow: () => syncAndRefreshUser(runManualSync),
    syncBeforeSignOut,
    // It is not queued behind a request. A renewal that ends after it finds no session, and is discarded.
    signOut,
    signIn: (credentials: Credentials) => enqueueOperation(() => signIn(credentials)),
    signUp: (credentials: Credentials) => enqueueOperation(() => signUp(credentials)),
    requestEmailChange: (newEmail: string, password: string) =>
      enqueueOperation(() => requestEmailChange(newEmail, password)),
    sendConfirmation: () => getAccountServices().auth.sendConfirmation(getSession().userId),
    deleteAccount: (password: string) => enqueueOperation(() => deleteAccount(password)),
    sendPasswordReset: (email: string) => getAccountServices().auth.sendPasswordReset(email),
  };
}
