import { v4 as createUuid } from 'uuid';
import { RequestError } from '../../functions/src/requestError';
import type { FunctionName } from '../../src/features/sync/protocol';
import {
  AccountError,
  classifyErrorResponse,
  type AccountServices,
  type Credentials,
} from '../../src/services/account';
import type { FakeBackend, FakeUser } from './fakeBackend';

/** Intercepts one request. `sendRequest` forwards it to the backend. */
type Interceptor = (sendRequest: () => Promise<object>) => Promise<object>;

type FakeAccountState = {
  installationId: string;
  idToken: string | null;
  /** Each request consumes the first interceptor, if any. */
  interceptors: Interceptor[];
  requestNames: FunctionName[];
};

/** The token includes the credentials, so that a change of address or password revokes it. */
function buildIdToken({ userId, email, password }: FakeUser): string {
  return `${userId}:${email}:${password}`;
}

function convertToAccountUser({ userId, email, isEmailConfirmed }: FakeUser) {
  return { userId, email, isEmailConfirmed };
}

function cloneThroughJson(body: object): object {
  return JSON.parse(JSON.stringify(body));
}

function throwAsAccountError(error: unknown): never {
  throw error instanceof RequestError
    ? new AccountError(classifyErrorResponse(error.status, error.code), error.message)
    : error;
}

/** One phone's connection to `backend`. */
export function createFakeAccountServices(
  backend: FakeBackend,
): AccountServices & { state: FakeAccountState } {
  const state: FakeAccountState = {
    installationId: createUuid(),
    idToken: null,
    interceptors: [],
    requestNames: [],
  };

  function verifyIdToken(idToken: string | null): FakeUser {
    const user = [...backend.usersByEmail.values()].find(candidate => buildIdToken(candidate) === idToken);
    if (!user) {
      throw new AccountError('unauthenticated');
    }
    return user;
  }

  async function signIn({ email, password }: Credentials) {
    const user = backend.usersByEmail.get(email);
    if (user?.password !== password) {
      throw new AccountError('invalidCredentials');
    }
    state.idToken = buildIdToken(user);
    return convertToAccountUser(user);
  }

  async function getIdToken(userId: string): Promise<string> {
    if (!state.idToken?.startsWith(userId)) {
      throw new AccountError('unauthenticated');
    }
    return state.idToken;
  }

  async function isUserDeleted(): Promise<boolean> {
    const { idToken } = state;
    return (
      idToken !== null && ![...backend.usersByEmail.values()].some(({ userId }) => idToken.startsWith(userId))
    );
  }

  async function callFunction(name: FunctionName, body: object, idToken: string): Promise<object> {
    const sendRequest = async () =>
      backend
        .handleRequest(verifyIdToken(idToken), name, cloneThroughJson(body))
        .then(cloneThroughJson, throwAsAccountError);
    state.requestNames.push(name);
    const intercept = state.interceptors.shift();
    return intercept ? intercept(sendRequest) : sendRequest();
  }

  return {
    state,
    auth: {
      signIn,
      signUp: async credentials => signIn(backend.createUser(credentials, { isEmailConfirmed: false })),
      sendPasswordReset: async () => {},
      fetchUser: async () => convertToAccountUser(verifyIdToken(state.idToken)),
      sendConfirmation: async () => backend.sendConfirmation(verifyIdToken(state.idToken)),
      requestEmailChange: async (_, newEmail) =>
        backend.sendConfirmation(verifyIdToken(state.idToken), newEmail),
      isUserDeleted,
      async signOut() {
        state.idToken = null;
      },
      getIdToken,
    },
    syncApi: { callFunction },
    getInstallationId: async () => state.installationId,
  };
}
