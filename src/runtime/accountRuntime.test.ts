import { buildEvent } from '../../dev/sampleEvents';
import { TEST_LOGIN } from '../../dev/testLogin';
import {
  crashAfterWrites,
  createBackend,
  createPhone,
  createPhonePair,
  createFailingInterceptor,
  listServerRecords,
  listTitles,
  loseResponse,
  openPhone,
  OTHER_LOGIN,
  runBeforeResponse,
  summarizePhone,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { MINUTE_MS } from '../features/calendar/durations';

const EVENT = buildEvent({ title: 'Synced' });
const HELD_EVENT = buildEvent({ title: 'Held' });

function readStoredText({ services }) {
  return [...services.storage.entries.values()].join();
}

async function signOutWithHeldEdit() {
  const { backend, phoneA: phone } = await createPhonePair([EVENT]);
  await phone.saveEvent(HELD_EVENT);
  await phone.account.signOut('hold');
  return { backend, phone };
}

async function crashAndRestart(phone, writeCount, operation) {
  const restoreStorage = crashAfterWrites(phone.services.storage, writeCount);
  await Promise.allSettled([operation()]);
  restoreStorage();
  return openPhone(phone.services);
}

describe('sign-in', () => {
  test('uploads the local events with the uid as ownerId', async () => {
    const { backend, phoneA } = await createPhonePair([EVENT]);

    expect(listServerRecords(backend)).toMatchObject([
      { ...EVENT, ownerId: phoneA.getState().session.userId },
    ]);
  });

  test('leaves the local events untouched when it is refused', async () => {
    const phone = await createPhone(createBackend());
    await phone.saveEvent(EVENT);

    await expect(phone.signIn({ ...TEST_LOGIN, password: 'incorrect' })).rejects.toThrow(
      'invalidCredentials',
    );

    expect(phone.getState()).toMatchObject({ session: null, events: [{ syncState: 'local' }] });
  });

  test('discards the credentials when the session cannot be stored', async () => {
    const phone = await createPhone(createBackend());
    phone.services.storage.failures.write = true;

    await expect(phone.signIn()).rejects.toThrow('write failure');

    expect(phone.services.account.state.idToken).toBeNull();
  });

  test.each([0, 1, 2, 3])(
    'neither loses nor duplicates an event after a crash at write %i',
    async writeCount => {
      const phone = await createPhone(createBackend());
      await phone.saveEvent(EVENT);

      const restartedPhone = await crashAndRestart(phone, writeCount, phone.signIn);

      expect(summarizePhone(restartedPhone).events).toEqual(['Synced']);
      expect(restartedPhone.getState().records.size).toBe(1);
    },
  );

  test('keeps the version in the account when an old backup was restored while signed out', async () => {
    const { phoneA } = await createPhonePair([EVENT]);
    await phoneA.account.signOut('hold');
    phoneA.services.clock.advanceBy(MINUTE_MS);
    await phoneA.saveEvent({ ...EVENT, title: 'From backup' });

    await phoneA.signIn();

    expect(summarizePhone(phoneA)).toEqual({ events: ['From backup'], copies: ['Synced'] });
  });
});

describe('sign-out', () => {
  test('removes the synced events and hides the pending ones', async () => {
    const { phone } = await signOutWithHeldEdit();

    expect(phone.getState().events).toEqual([]);
    expect(readStoredText(phone)).not.toContain('Synced');
  });

  test('all events return on signing in to the same account', async () => {
    const { phone } = await signOutWithHeldEdit();

    await phone.signIn();

    expect(summarizePhone(phone).events).toEqual(['Held', 'Synced']);
  });

  test('keeps a held edit apart from an event of another account with the same id', async () => {
    const { backend, phone } = await signOutWithHeldEdit();
    await phone.signIn(OTHER_LOGIN);
    await phone.saveEvent({ ...HELD_EVENT, title: 'Other' });
    await phone.runSync();
    await phone.account.signOut('hold');

    await phone.signIn();

    expect(listTitles(listServerRecords(backend, OTHER_LOGIN))).toEqual(['Other']);
    expect(listTitles(listServerRecords(backend))).toEqual(['Held', 'Synced']);
  });

  test('keeps both a held edit and a different local event with the same id', async () => {
    const { phone } = await signOutWithHeldEdit();
    await phone.saveEvent({ ...HELD_EVENT, title: 'Local' });

    await phone.signIn();

    expect(summarizePhone(phone).events).toEqual(['Held', 'Local', 'Synced']);
  });

  test('discards a response that arrives afterwards', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    await phoneB.saveEvent(EVENT);
    phoneA.interceptRequests(runBeforeResponse(() => phoneA.account.signOut('hold')));

    await syncInOrder(phoneB, phoneA);

    expect(phoneA.getState().records.size).toBe(0);
  });

  test('neither waits for a hanging renewal of the sign-in nor is undone by it', async () => {
    const { phoneA } = await createPhonePair([EVENT]);
    const { auth } = phoneA.services.account;
    const { signIn } = auth;
    auth.signIn = credentials => phoneA.account.signOut('hold').then(() => signIn(credentials));

    await Promise.allSettled([phoneA.signIn()]);

    expect(phoneA.getState().session).toBeNull();
  });

  test.each([
    [0, ['Synced']],
    [1, []],
  ])('is all or nothing after a crash at write %i', async (writeCount, expectedTitles) => {
    const { phoneA } = await createPhonePair([EVENT]);

    const phone = await crashAndRestart(phoneA, writeCount, () => phoneA.account.signOut('hold'));

    const { records, session } = phone.getState();
    expect(listTitles([...records.values()])).toEqual(expectedTitles);
    expect(session !== null).toBe(expectedTitles.length > 0);
  });
});

describe('a revoked sign-in', () => {
  async function syncAfterPasswordChange() {
    const { backend, phoneA } = await createPhonePair([EVENT]);
    backend.usersByEmail.get(TEST_LOGIN.email).password = 'new-password';
    await phoneA.saveEvent(HELD_EVENT);
    await phoneA.runSync();
    return { backend, phoneA };
  }

  async function recreateAccount() {
    const { backend, phoneA, phoneB } = await createPhonePair();
    await phoneA.saveEvent(HELD_EVENT);
    await phoneB.account.deleteAccount(TEST_LOGIN.password);
    backend.createUser(TEST_LOGIN);
    return { backend, phoneA };
  }

  test('is reported after a change of password', async () => {
    const { phoneA } = await syncAfterPasswordChange();

    expect(phoneA.getFailureCode()).toBe('unauthenticated');
  });

  test('uploads the pending edits after signing in with the new password', async () => {
    const { backend, phoneA } = await syncAfterPasswordChange();

    await phoneA.signIn({ ...TEST_LOGIN, password: 'new-password' });

    expect(listTitles(listServerRecords(backend))).toEqual(['Held', 'Synced']);
  });

  test('cannot be renewed with a new account that has the same address', async () => {
    const { phoneA } = await recreateAccount();

    await expect(phoneA.signIn()).rejects.toMatchObject({ code: 'userMismatch' });
  });

  test('uploads nothing to a new account that has the same address', async () => {
    const { backend, phoneA } = await recreateAccount();
    await Promise.allSettled([phoneA.signIn()]);

    await phoneA.runSync();

    expect(listServerRecords(backend)).toEqual([]);
  });
});

describe('account deletion', () => {
  test('leaves no event or address on the phone, even after a crash before the keys are removed', async () => {
    const { phoneA } = await createPhonePair([EVENT]);
    await phoneA.saveEvent(HELD_EVENT);
    crashAfterWrites(phoneA.services.storage, 2);

    await phoneA.account.deleteAccount(TEST_LOGIN.password);

    expect(readStoredText(phoneA)).not.toMatch(/Synced|Held|example\.com/);
  });

  test('keeps the held edits of another account', async () => {
    const { phone } = await signOutWithHeldEdit();
    await phone.signIn(OTHER_LOGIN);

    await phone.account.deleteAccount(OTHER_LOGIN.password);

    expect(readStoredText(phone)).toContain('Held');
  });

  test('erases quarantined text', async () => {
    const { services } = (await createPhonePair()).phoneA;
    services.storage.entries.set('event:corrupt', '{"title":"Rustom');
    const phone = await openPhone(services);

    await phone.account.deleteAccount(TEST_LOGIN.password);

    expect(readStoredText(phone)).not.toContain('Rustom');
  });

  test('erases the cached export files', async () => {
    const { account, services } = (await createPhonePair()).phoneA;
    const eraseCachedFiles = jest.spyOn(services.fileExchange, 'eraseCachedFiles');

    await account.deleteAccount(TEST_LOGIN.password);

    expect(eraseCachedFiles).toHaveBeenCalled();
  });

  async function loseDeletionResponse() {
    const { phoneA } = await createPhonePair([EVENT]);
    phoneA.interceptRequests(loseResponse);
    await Promise.allSettled([phoneA.account.deleteAccount(TEST_LOGIN.password)]);
    return openPhone(phoneA.services);
  }

  test('clears the phone when it is retried after a lost response', async () => {
    const phone = await loseDeletionResponse();

    await phone.account.deleteAccount(TEST_LOGIN.password);

    expect(readStoredText(phone)).not.toMatch(/Synced|example\.com/);
  });

  test('a sign-in after a lost response reports the deletion, not a wrong password', async () => {
    const phone = await loseDeletionResponse();

    await expect(phone.signIn()).rejects.toMatchObject({ code: 'userDeleted' });
  });

  test('keeps the events when the server does not confirm', async () => {
    const { phoneA } = await createPhonePair([EVENT]);
    phoneA.interceptRequests(createFailingInterceptor('serverError'));

    await expect(phoneA.account.deleteAccount(TEST_LOGIN.password)).rejects.toThrow('serverError');

    expect(summarizePhone(phoneA).events).toEqual(['Synced']);
  });
});
