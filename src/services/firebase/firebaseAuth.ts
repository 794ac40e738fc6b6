// Every use of a Firebase import is inside a function, so Metro evaluates the SDK at the first call.
import { FirebaseError, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  initializeAuth,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import type { FirebaseConfig } from '../../types/firebaseConfig';
import { AccountError, type AccountErrorCode, type AuthService } from '../account';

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

export function createFirebaseAuth(
  config: FirebaseConfig,
  createPersistence: () => Persistence,
): AuthService {
  let initializedAuth: Auth | undefined;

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

  return {
    async signIn({ email, password }) {
      const { user } = await runWithAuth(auth => signInWithEmailAndPassword(auth, email, password));
      return { userId: user.uid, email };
    },
    async signUp({ email, password }) {
      const { user } = await runWithAuth(auth => createUserWithEmailAndPassword(auth, email, password));
      return { userId: user.uid, email };
    },
    sendPasswordReset: email =>
      runWithAuth(auth => sendPasswordResetEmail(auth, email).catch(ignoreUnknownUser)),
    signOut: () => runWithAuth(auth => auth.signOut()),
    getIdToken: (userId, { forceRefresh }) =>
      runWithAuth(async auth => {
        await auth.authStateReady();
        if (auth.currentUser?.uid !== userId) {
          throw new AccountError('unauthenticated', `userId (${userId}) is not signed in`);
        }
        return auth.currentUser.getIdToken(forceRefresh);
      }),
  };
}
