import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { buildUniqueLogin, connectAsAdmin, createEmulatorUser } from '../../../dev/emulatorClient';
import { buildEmulatorConfig } from '../../../dev/emulatorConfig';
import { createAccountRepository } from '../../../functions/src/accountRepository';
import { createFirebaseAuth } from './firebaseAuth';
import { createFunctionsClient } from './functionsClient';

const config = buildEmulatorConfig();
const syncApi = createFunctionsClient(config.functionsUrl);
const admin = connectAsAdmin();

let auth;
let user;

beforeEach(async () => {
  auth = createFirebaseAuth(config, () => inMemoryPersistence);
  user = await createEmulatorUser();
});

afterEach(() => Promise.all(getApps().map(deleteApp)));

test('does not initialize Firebase before the first call', () => {
  expect(getApps()).toEqual([]);
});

test.each([
  ['signIn', { password: 'incorrect' }, 'invalidCredentials'],
  ['signIn', { email: 'unknown@example.com' }, 'invalidCredentials'],
  ['signUp', {}, 'emailInUse'],
  ['signUp', { email: 'unknown' }, 'invalidEmail'],
  ['signUp', { email: 'unknown@example.com', password: 'abc' }, 'weakPassword'],
])('%s with %j rejects with %s', async (method, overrides, code) => {
  await expect(auth[method]({ ...user, ...overrides })).rejects.toMatchObject({ code });
});

test('sends a password reset link', async () => {
  await auth.sendPasswordReset(user.email);

  const response = await fetch(`${config.authEmulatorUrl}/emulator/v1/projects/${config.projectId}/oobCodes`);
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email: user.email, requestType: 'PASSWORD_RESET' }),
  );
});

test('a password reset does not reveal that an address has no account', async () => {
  await expect(auth.sendPasswordReset(buildUniqueLogin().email)).resolves.toBeUndefined();
});

test('gives no ID token for a user other than the one signed in', async () => {
  await auth.signIn(user);

  await expect(auth.getIdToken('other', { forceRefresh: false })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('reports a deleted user as unauthenticated on a token refresh', async () => {
  await auth.signIn(user);
  await admin.auth.deleteUser(user.userId);

  await expect(auth.getIdToken(user.userId, { forceRefresh: true })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('reports a refused ID token as unauthenticated', async () => {
  await expect(syncApi.callFunction('pullEvents', {}, 'expired')).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('reports a partly deleted account', async () => {
  await createAccountRepository(admin.firestore, user.userId).deleteData();

  await expect(syncApi.callFunction('pullEvents', { sinceRevision: 0 }, user.idToken)).rejects.toMatchObject({
    code: 'deletionStarted',
  });
});
