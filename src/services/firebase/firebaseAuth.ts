// Every use of a Firebase import is inside a function, so Metro evaluates the SDK at the first call.
import { deleteApp, FirebaseError, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  initializeAuth,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  verifyBeforeUpdateEmail,
  type Auth,
  type Persistence,
  type User,
} from 'firebase/auth';
import type { AccountUser } from '../../features/sync/replica';
import type { FirebaseConfig } from '../../types/firebaseConfig';
import { AccountError, type AccountErrorCode, type AuthService } from '../account';
import { fetchRefreshTokenStatus } from './refreshTokenStatus';
import type { StoredSignIn } from './storedSignIn';

const ERROR_CODES: Record<string, AccountErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'userDisabled',
  'auth/user-token-expired': 'unauthenticated',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/invalid-refresh-token': 'unauthenticated',
};

/** Hides whether an address has an account, also in a project without enumeration protection. */
function ignoreUnknownUser(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found')) {
    throw error;
  }
}

function convertToAccountUser({ uid, email, emailVerified }: User): AccountUser {
  return { userId: uid, email: email ?? '', isEmailConfirmed: emailVerified };
}

async function waitForUser(auth: Auth): Promise<User | null> {
  await auth.authStateReady();
  return auth.currentUser;
}

/** With `storedSignIn`, which must be the source of `createPersistence`, a sign-in survives an outage. */
export function createFirebaseAuth(
  config: FirebaseConfig,
  createPersistence: () => Persistence,
  storedSignIn?: StoredSignIn,
): AuthService {
  let initializedAuth: Auth | undefined;
  let restoration: Promise<User> | undefined;

  function createAuth(): Auth {
    const app = initializeApp({ apiKey: config.apiKey, projectId: config.projectId });
    const auth = initializeAuth(app, { persistence: createPersistence() });
    if (config.authEmulatorUrl) {
      connectAuthEmulator(auth, config.authEmulatorUrl, { disableWarnings: true });
    }
    return auth;
  }

  async function runWithAuth<Result>(operation: (auth: Auth) => Promise<Result>): Promise<Result> {
    try {
      initializedAuth ??= createAuth();
      return await operation(initializedAuth);
    } catch (error) {
      throw error instanceof FirebaseError
        ? new AccountError(ERROR_CODES[error.code] ?? 'serverError', error.message)
        : error;
    }
  }

  /** Restarts the SDK, which has no user, when the stored sign-in is still valid. */
  async function restoreUser({ app }: Auth): Promise<User> {
    const refreshToken = await storedSignIn?.readRefreshToken();
    const status = refreshToken ? await fetchRefreshTokenStatus(config, refreshToken) : 'absent';
    if (status !== 'valid') {
      throw new AccountError(
        status === 'userDisabled' ? status : 'unauthenticated',
        `the status (${status}) of the refresh token must be valid`,
      );
    }
    initializedAuth = undefined;
    await deleteApp(app);
    const user = await runWithAuth(waitForUser);
    if (!user) {
      throw new AccountError('serverError', 'the SDK did not restore a user whose refresh token is valid');
    }
    return user;
  }

  function ensureUserRestored(auth: Auth): Promise<User> {
    restoration ??= restoreUser(auth).finally(() => {
      restoration = undefined;
    });
    return restoration;
  }

  function runAsUser<Result>(userId: string, operation: (user: User) => Promise<Result>): Promise<Result> {
    return runWithAuth(async auth => {
      const user = (await waitForUser(auth)) ?? (await ensureUserRestored(auth));
      if (user.uid !== userId) {
        throw new AccountError('unauthenticated', `userId (${userId}) is not signed in`);
      }
      return operation(user);
    });
  }

  /** Waits for the SDK's start-up request, which stores the user again and can take a minute to time out. */
  async function signOutOfSdk(auth: Auth): Promise<void> {
    await auth.signOut();
    if (!auth.currentUser) {
      await storedSignIn?.eraseUser();
    }
  }

  return {
    async signIn({ email, password }) {
      const { user } = await runWithAuth(auth => signInWithEmailAndPassword(auth, email, password));
      return convertToAccountUser(user);
    },
    async signUp({ email, password }) {
      const { user } = await runWithAuth(auth => createUserWithEmailAndPassword(auth, email, password));
      return convertToAccountUser(user);
    },
    sendPasswordReset: email =>
      runWithAuth(auth => sendPasswordResetEmail(auth, email).catch(ignoreUnknownUser)),
    fetchUser: userId =>
      runAsUser(userId, async user => {
        await user.reload();
        return convertToAccountUser(user);
      }),
    sendConfirmation: userId => runAsUser(userId, user => sendEmailVerification(user)),
    requestEmailChange: (userId, newEmail) =>
      runAsUser(userId, user => verifyBeforeUpdateEmail(user, newEmail)),
    async isUserDeleted() {
      const refreshToken =
        initializedAuth?.currentUser?.refreshToken ?? (await storedSignIn?.readRefreshToken());
      return (
        refreshToken !== undefined && (await fetchRefreshTokenStatus(config, refreshToken)) === 'userDeleted'
      );
    },
    async signOut() {
      await storedSignIn?.eraseUser();
      runWithAuth(signOutOfSdk).catch(error => console.error('Firebase sign-out failed', error));
    },
    getIdToken: (userId, { forceRefresh }) => runAsUser(userId, user => user.getIdToken(forceRefresh)),
  };
}
