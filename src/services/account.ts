import { findFamilyRefusal, type FamilyRefusal } from '../features/family/familyProtocol';
import { ACCOUNT_DELETED_CODE, type FunctionName } from '../features/sync/protocol';
import type { AccountUser } from '../features/sync/replica';

export type Credentials = { email: string; password: string };

export type AccountErrorCode =
  | 'unreachable'
  | 'serverError'
  | 'unauthenticated'
  | 'deletionStarted'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyAttempts'
  | 'userDisabled'
  | 'userDeleted'
  | 'userMismatch'
  | FamilyRefusal;

export class AccountError extends Error {
  readonly code: AccountErrorCode;

  constructor(code: AccountErrorCode, message: string = code) {
    super(message);
    this.code = code;
  }
}

/** Classifies an error response of a Cloud Function by its HTTP status and `error.code`. */
export function classifyErrorResponse(status: number, errorCode: string | undefined): AccountErrorCode {
  if (status === 401) {
    return errorCode === ACCOUNT_DELETED_CODE ? 'deletionStarted' : 'unauthenticated';
  }
  return findFamilyRefusal(errorCode) ?? 'serverError';
}

/** `deviceError` is a failure on the phone itself, such as a failed write. */
export type FailureCode = AccountErrorCode | 'deviceError';

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof AccountError ? error.code : 'deviceError';
}

/** A refusal or a network failure rejects with AccountError. */
export type AuthService = {
  signIn(credentials: Credentials): Promise<AccountUser>;
  signUp(credentials: Credentials): Promise<AccountUser>;
  /** Also resolves when no account has that address. */
  sendPasswordReset(email: string): Promise<void>;
  /** Reads the current address of the signed-in `userId`, and whether it is confirmed. */
  fetchUser(userId: string): Promise<AccountUser>;
  sendConfirmation(userId: string): Promise<void>;
  /** Sends a link to `newEmail` that makes it the user's address. It needs a recent `signIn`. */
  requestEmailChange(userId: string, newEmail: string): Promise<void>;
  /** Resolves to true only when the server says that the user who last signed in no longer exists. */
  isUserDeleted(): Promise<boolean>;
  /** Never waits for the network. */
  signOut(): Promise<void>;
  /** Rejects with the code `unauthenticated` unless `userId` is signed in. */
  getIdToken(userId: string, options: { forceRefresh: boolean }): Promise<string>;
};

export type SyncApi = {
  /** Resolves to the JSON object of a successful response, and otherwise rejects with AccountError. */
  callFunction(name: FunctionName, body: object, idToken: string): Promise<object>;
};

export type AccountServices = {
  auth: AuthService;
  syncApi: SyncApi;
  /** Returns a random id that is kept outside the system's backups. A change of it is harmless. */
  getInstallationId(): Promise<string>;
};
