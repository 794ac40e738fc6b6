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

async function listSentEmails() {
  const response = await fetch(`${config.authEmulatorUrl}/emulator/v1/projects/${config.projectId}/oobCodes`);
  return (await response.json()).oobCodes.filter(({ email }) => email === user.email);
}

async function openSentLink() {
  const [{ oobLink }] = await listSentEmails();
  await fetch(oobLink);
}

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

  expect(await listSentEmails()).toMatchObject([{ requestType: 'PASSWORD_RESET' }]);
});

test('reports the address of a new account as unconfirmed', async () => {
  expect(await auth.signUp(buildUniqueLogin())).toMatchObject({ isEmailConfirmed: false });
});

test('reports the address as confirmed once its link is opened', async () => {
  await auth.signIn(user);
  await auth.sendConfirmation(user.userId);

  await openSentLink();

  expect(await auth.fetchUser(user.userId)).toMatchObject({ isEmailConfirmed: true });
});

test('signs the same user in with a corrected address once its link is opened', async () => {
  const { email } = buildUniqueLogin();
  await auth.signIn(user);
  await auth.requestEmailChange(user.userId, email);

  await openSentLink();

  expect(await auth.signIn({ ...user, email })).toEqual({
    userId: user.userId,
    email,
    isEmailConfirmed: true,
  });
});

test('reports the user as deleted after deleteAccount', async () => {
  await auth.signIn(user);

  await syncApi.callFunction('deleteAccount', {}, user.idToken);

  expect(await auth.isUserDeleted()).toBe(true);
});

test('does not report the user as deleted after a change of password', async () => {
  await auth.signIn(user);

  await admin.auth.updateUser(user.userId, { password: 'new-password' });

  expect(await auth.isUserDeleted()).toBe(false);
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
