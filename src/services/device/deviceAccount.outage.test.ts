// Runs the React Native build of the Firebase SDK against a local stand-in for Firebase Auth.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { deleteApp, getApps } from 'firebase/app';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { buildEmulatorConfig } from '../../../dev/emulatorConfig';
import { TEST_LOGIN } from '../../../dev/testLogin';
import { createDeviceAccountServices } from './deviceAccount';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('react-native-file-access', () => jest.requireActual('react-native-file-access/jest/mock'));

const USER_ID = 'user-id';
const ID_TOKEN = 'id-token';
const BODIES_BY_ENDPOINT = {
  'accounts:signInWithPassword': {
    localId: USER_ID,
    idToken: ID_TOKEN,
    refreshToken: 'refresh-token',
    expiresIn: '3600',
  },
  'accounts:lookup': { users: [{ localId: USER_ID, email: TEST_LOGIN.email }] },
  token: { access_token: ID_TOKEN, refresh_token: 'refresh-token', expires_in: '3600' },
};

let server;
let handleRequest;
let storedItems;

function sendSuccess(request, response) {
  response.end(JSON.stringify(BODIES_BY_ENDPOINT[request.url.match(/([^/]+)\?/)[1]]));
}

function createErrorHandler(status, message) {
  return (_, response) => response.writeHead(status).end(JSON.stringify({ error: { message } }));
}

async function startProcess() {
  await Promise.all(getApps().map(deleteApp));
  const authEmulatorUrl = `http://127.0.0.1:${server.address().port}`;
  return createDeviceAccountServices({ ...buildEmulatorConfig(), authEmulatorUrl }).auth;
}

function getIdToken(auth) {
  return auth.getIdToken(USER_ID, { forceRefresh: false });
}

/** Starts a process, and lets its first call fail with `message`. */
async function startWithError(status, message) {
  handleRequest = createErrorHandler(status, message);
  const auth = await startProcess();
  const failureCode = await getIdToken(auth).catch(error => error.code);
  return { auth, failureCode };
}

beforeEach(async () => {
  storedItems = new Map();
  createAsyncStorage.mockReturnValue({
    getItem: async key => storedItems.get(key) ?? null,
    setItem: async (key, value) => storedItems.set(key, value),
    removeItem: async key => storedItems.delete(key),
  });
  handleRequest = sendSuccess;
  server = createServer((request, response) => handleRequest(request, response)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  await (await startProcess()).signIn(TEST_LOGIN);
});

afterEach(() => server.close().closeAllConnections());

test.each([
  [503, 'The service is currently unavailable.', 'serverError'],
  [429, 'QUOTA_EXCEEDED', 'serverError'],
  [400, 'TOKEN_EXPIRED', 'unauthenticated'],
  [400, 'USER_NOT_FOUND', 'unauthenticated'],
  [400, 'USER_DISABLED', 'userDisabled'],
])('reports %i %s at process start as %s', async (status, message, expectedCode) => {
  const { failureCode } = await startWithError(status, message);

  expect(failureCode).toBe(expectedCode);
});

test('reports an outage of the user lookup alone as a server error', async () => {
  const sendError = createErrorHandler(503, 'UNAVAILABLE');
  handleRequest = (request, response) =>
    (request.url.includes('lookup') ? sendError : sendSuccess)(request, response);

  await expect(getIdToken(await startProcess())).rejects.toMatchObject({ code: 'serverError' });
});

test('serves concurrent calls in the same process after an outage', async () => {
  const { auth } = await startWithError(503, 'UNAVAILABLE');
  handleRequest = sendSuccess;

  expect(await Promise.all([getIdToken(auth), getIdToken(auth)])).toEqual([ID_TOKEN, ID_TOKEN]);
});

test('is signed in at the next process start after an outage', async () => {
  await startWithError(503, 'UNAVAILABLE');
  handleRequest = sendSuccess;

  expect(await getIdToken(await startProcess())).toBe(ID_TOKEN);
});

test.each([
  ['USER_NOT_FOUND', true],
  ['TOKEN_EXPIRED', false],
])('after the SDK has dropped the user for %s, isUserDeleted is %s', async (message, expected) => {
  const { auth } = await startWithError(400, message);

  expect(await auth.isUserDeleted()).toBe(expected);
});

describe('a sign-out while the start-up request hangs', () => {
  let completeStartUp;

  beforeEach(async () => {
    handleRequest = () => {};
    const auth = await startProcess();
    const firstCall = Promise.allSettled([getIdToken(auth)]);
    const [request, response] = await once(server, 'request');
    completeStartUp = async () => {
      handleRequest = sendSuccess;
      sendSuccess(request, response);
      await firstCall;
      await flushPromises();
    };
    await auth.signOut();
  });

  test('erases the tokens at once', async () => {
    const itemCount = storedItems.size;
    await completeStartUp();

    expect(itemCount).toBe(0);
  });

  test('is not undone by the late response', async () => {
    await completeStartUp();

    expect(storedItems.size).toBe(0);
  });
});
