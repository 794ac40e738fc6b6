import { setTimeout as sleep } from 'node:timers/promises';
import { connectAsAdmin, createEmulatorUser, readAccountDocuments } from '../../dev/emulatorClient';
import { buildSampleEvents } from '../../dev/sampleEvents';
import indexes from '../../firestore.indexes.json';
import { callFunction, pullEvents, pushEvents } from '../../tests/support/functionRequests';
import { addEditFields } from '../../tests/support/pushedEvents';
import { createAccountRepository } from './accountRepository';

const EVENT = addEditFields();
const VALID_BODIES = {
  pushEvents: { deviceId: 'phone-a', events: [EVENT] },
  pullEvents: { sinceRevision: 0 },
  deleteAccount: {},
};
const UNAUTHENTICATED = { status: 401, body: { error: { code: 'unauthenticated' } } };
const NO_DOCUMENTS = { user: undefined, events: [] };
const { auth, firestore } = connectAsAdmin();

async function createOwnerWithEvent() {
  const owner = await createEmulatorUser();
  await pushEvents(owner, [EVENT]);
  return owner;
}

describe.each(Object.entries(VALID_BODIES))('%s', (name, body) => {
  test('refuses a signed-out caller', async () => {
    expect(await callFunction({}, name, body)).toMatchObject(UNAUTHENTICATED);
  });

  test('refuses a malformed token', async () => {
    expect(await callFunction({ idToken: 'not-a-token' }, name, body)).toMatchObject(UNAUTHENTICATED);
  });

  test('refuses the token of a deleted user', async () => {
    const user = await createEmulatorUser();
    await callFunction(user, 'deleteAccount', {});

    expect(await callFunction(user, name, body)).toMatchObject(UNAUTHENTICATED);
  });

  test('neither returns nor changes the events of a user whom the body names', async () => {
    const owner = await createOwnerWithEvent();
    const documents = await readAccountDocuments(owner);
    const ownerFields = { uid: owner.userId, ownerId: owner.userId };
    const events = [{ ...EVENT, ...ownerFields, title: 'Forged', editSequence: 2 }];

    const response = await callFunction(await createEmulatorUser(), name, {
      ...body,
      ...ownerFields,
      events,
    });

    expect(response.status).toBe(200);
    expect(JSON.stringify(response.body)).not.toContain(EVENT.title);
    expect(documents.events).toHaveLength(1);
    expect(await readAccountDocuments(owner)).toEqual(documents);
  });
});

test('stores no forged ownerId, role, entitlements or sync field', async () => {
  const user = await createEmulatorUser();
  const fieldNames = [
    'ownerId',
    'role',
    'entitlements',
    'revision',
    'syncState',
    'originalEventId',
    'writer',
  ];
  const forgedFields = Object.fromEntries(fieldNames.map(name => [name, 'forged']));
  const events = [EVENT, { ...addEditFields(), deleted: true }].map(event => ({ ...event, ...forgedFields }));

  await callFunction(user, 'pushEvents', { ...forgedFields, deviceId: 'phone-a', events });

  const documents = await readAccountDocuments(user);
  expect(documents.events.map(({ ownerId }) => ownerId)).toEqual([user.userId, user.userId]);
  expect(JSON.stringify(documents)).not.toMatch(/forged|"role"|entitlements/);
});

describe('account deletion', () => {
  test('removes the documents and the auth user', async () => {
    const owner = await createOwnerWithEvent();

    expect(await callFunction(owner, 'deleteAccount', {})).toEqual({ status: 200, body: {} });

    expect(await readAccountDocuments(owner)).toEqual(NO_DOCUMENTS);
    await expect(auth.getUser(owner.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  test('leaves a marker that holds only the expiry which the TTL policy names', async () => {
    const user = await createEmulatorUser();
    const { collectionGroup, fieldPath } = indexes.fieldOverrides.find(({ ttl }) => ttl);

    await callFunction(user, 'deleteAccount', {});

    const marker = (await firestore.doc(`${collectionGroup}/${user.userId}`).get()).data();
    expect(marker).toEqual({ schemaVersion: 1, [fieldPath]: expect.anything() });
    expect(marker[fieldPath].toMillis()).toBeGreaterThan(Date.now());
  });

  test.each([0, 50, 150, 400])(
    'leaves nothing when it starts %i ms into a series of pushes',
    async delayMs => {
      const user = await createOwnerWithEvent();
      async function pushUntilRefused(deviceId) {
        for (let editSequence = 1; ; editSequence++) {
          const events = buildSampleEvents(20).map(event => addEditFields({ ...event, editSequence }));
          const { status } = await pushEvents(user, events, deviceId);
          if (status !== 200) {
            return status;
          }
        }
      }

      const [pushStatus] = await Promise.all([
        pushUntilRefused('phone-b'),
        sleep(delayMs).then(() => callFunction(user, 'deleteAccount', {})),
      ]);

      expect(pushStatus).toBe(401);
      expect(await readAccountDocuments(user)).toEqual(NO_DOCUMENTS);
    },
  );

  test('refuses a push whose token was verified before the deletion', async () => {
    const user = await createOwnerWithEvent();
    const repository = createAccountRepository(firestore, user.userId);
    await callFunction(user, 'deleteAccount', {});

    await expect(repository.storeEvents(VALID_BODIES.pushEvents)).rejects.toMatchObject({ status: 401 });

    expect(await readAccountDocuments(user)).toEqual(NO_DOCUMENTS);
  });

  test('refuses a pull after it stopped before deleting the auth user', async () => {
    const user = await createOwnerWithEvent();
    await createAccountRepository(firestore, user.userId).deleteData();

    expect(await pullEvents(user)).toMatchObject({ error: { code: 'account-deleted' } });
  });

  test('can be retried after it stopped before deleting the auth user', async () => {
    const user = await createOwnerWithEvent();
    await createAccountRepository(firestore, user.userId).deleteData();

    await callFunction(user, 'deleteAccount', {});

    await expect(auth.getUser(user.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
});
