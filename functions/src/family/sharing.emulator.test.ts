import { createHash } from 'node:crypto';
import { connectAsAdmin, createEmulatorUser, readAccountDocuments } from '../../../dev/emulatorClient';
import { buildEvent } from '../../../dev/sampleEvents';
import indexes from '../../../firestore.indexes.json';
import { callFunction, pushEvents } from '../../../tests/support/functionRequests';
import { addEditFields } from '../../../tests/support/pushedEvents';
import { createAccountRepository } from '../accountRepository';

const CONTENT = buildEvent({
  type: 'remembrance',
  ceremonyDetails: { dasmu: { time: '10:00', place: 'Wadiaji' } },
  notes: 'Secret note',
  reminders: [1440],
  isShared: true,
});
const EVENT = addEditFields(CONTENT);
const INVALID_CODE = { status: 400, body: { error: { code: 'invalid-code' } } };
const NO_SHARES = { calendars: [], followers: [] };
const { firestore } = connectAsAdmin();

async function createCode(owner) {
  return (await callFunction(owner, 'createInvitation', { displayName: 'Freny' })).body.code;
}

function acceptCode(user, code) {
  return callFunction(user, 'acceptInvitation', { code, displayName: 'Dinaz' });
}

async function pullShares(user, knownRevisions = {}) {
  return (await callFunction(user, 'pullShares', { knownRevisions })).body;
}

async function pullCalendar(user, knownRevisions) {
  return (await pullShares(user, knownRevisions)).calendars[0];
}

async function createFamily() {
  const [owner, follower] = await Promise.all([createEmulatorUser(), createEmulatorUser()]);
  const [code] = await Promise.all([createCode(owner), pushEvents(owner, [EVENT])]);
  await acceptCode(follower, code);
  return { owner, follower, code, shareIds: { ownerId: owner.userId, followerId: follower.userId } };
}

function getInvitationReference(code) {
  return firestore.doc(`invitations/${createHash('sha256').update(code.replace('-', '')).digest('hex')}`);
}

/** Lists the path of every document whose path or data holds the id or the address of `user`. */
async function listTraces({ userId, email }) {
  const collections = [
    ...(await firestore.listCollections()),
    ...(await firestore.doc(`users/${userId}`).listCollections()),
  ];
  const snapshots = await Promise.all(collections.map(collection => collection.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter(snapshot =>
      [userId, email].some(text => (snapshot.ref.path + JSON.stringify(snapshot.data())).includes(text)),
    )
    .map(({ ref }) => ref.path);
}

describe('a follower', () => {
  test('receives a shared event without its notes, reminders or sync fields', async () => {
    const { owner, follower } = await createFamily();
    const { notes, reminders, isShared, ...sharedFields } = CONTENT;

    expect(await pullShares(follower)).toEqual({
      calendars: [{ ownerId: owner.userId, ownerName: 'Freny', revision: 1, events: [sharedFields] }],
      followers: [],
    });
  });

  test('receives no events for a known revision', async () => {
    const { owner, follower } = await createFamily();

    expect(await pullCalendar(follower, { [owner.userId]: 1 })).toEqual({
      ownerId: owner.userId,
      ownerName: 'Freny',
      revision: 1,
    });
  });

  test('sees no trace of a private event or an edited note, even in the revision', async () => {
    const { owner, follower } = await createFamily();
    const response = await pullShares(follower);

    await pushEvents(owner, [addEditFields(), { ...EVENT, notes: 'Another note', editSequence: 2 }]);

    expect(await pullShares(follower)).toEqual(response);
  });

  test('receives no conflict copy', async () => {
    const { owner, follower } = await createFamily();

    await pushEvents(
      owner,
      [{ ...EVENT, title: 'Winner', updatedAt: '2024-08-16T00:00:00.000Z' }],
      'phone-b',
    );

    expect((await readAccountDocuments(owner)).events).toHaveLength(2);
    expect((await pullCalendar(follower)).events).toMatchObject([{ title: 'Winner' }]);
  });

  test.each([{ deleted: true }, { isShared: false }])(
    'receives nothing of an event after %j',
    async fields => {
      const { owner, follower } = await createFamily();

      await pushEvents(owner, [{ ...EVENT, ...fields, editSequence: 2 }]);

      expect((await pullCalendar(follower, { [owner.userId]: 1 })).events).toEqual([]);
    },
  );

  test('keeps an event that a phone of the first release edits', async () => {
    const { owner, follower } = await createFamily();
    const { isShared, ceremonyDetails, isTempleSalgreh, ...version1Fields } = EVENT;

    await pushEvents(owner, [{ ...version1Fields, title: 'Edited', editSequence: 2 }]);

    expect((await pullCalendar(follower)).events).toMatchObject([{ title: 'Edited', ceremonyDetails }]);
  });

  test.each([{ title: 'Forged' }, { deleted: true }])("cannot push %j to the owner's event", async fields => {
    const { owner, follower } = await createFamily();
    const documents = await readAccountDocuments(owner);

    await pushEvents(follower, [{ ...EVENT, ...fields, ownerId: owner.userId, editSequence: 2 }]);

    expect(await readAccountDocuments(owner)).toEqual(documents);
  });

  test('is shown to the owner with the address of their account', async () => {
    const { owner, follower } = await createFamily();

    expect(await pullShares(owner)).toEqual({
      calendars: [],
      followers: [{ followerId: follower.userId, displayName: 'Dinaz', email: follower.email }],
    });
  });
});

describe('a stranger', () => {
  test.each(['createInvitation', 'acceptInvitation', 'removeShare', 'pullShares'])(
    'cannot call %s signed out',
    async name => {
      expect((await callFunction({}, name, {})).status).toBe(401);
    },
  );

  test('gets nothing by naming the owner', async () => {
    const { owner } = await createFamily();

    expect(await pullShares(await createEmulatorUser(), { [owner.userId]: 0 })).toEqual(NO_SHARES);
  });

  test('cannot remove a share', async () => {
    const { follower, shareIds } = await createFamily();

    const { status } = await callFunction(await createEmulatorUser(), 'removeShare', shareIds);

    expect(status).toBe(400);
    expect((await pullShares(follower)).calendars).toHaveLength(1);
  });
});

describe('a code', () => {
  test('is stored only as a hash, with the expiry that the TTL policy names', async () => {
    const { body } = await callFunction(await createEmulatorUser(), 'createInvitation', {
      displayName: 'Freny',
    });
    const { fieldPath } = indexes.fieldOverrides.find(
      ({ collectionGroup, ttl }) => ttl && collectionGroup === 'invitations',
    );

    const data = (await getInvitationReference(body.code).get()).data();

    expect(JSON.stringify(data)).not.toMatch(new RegExp(body.code.replace('-', '-?')));
    expect(data[fieldPath].toMillis()).toBe(Date.parse(body.expiresAt));
  });

  test('admits one of two accounts that race for it', async () => {
    const [owner, ...relatives] = await Promise.all([
      createEmulatorUser(),
      createEmulatorUser(),
      createEmulatorUser(),
    ]);
    const code = await createCode(owner);

    const responses = await Promise.all(relatives.map(relative => acceptCode(relative, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
    expect((await pullShares(owner)).followers).toHaveLength(1);
  });

  test('can be retried by the account that used it', async () => {
    const { owner, follower, code } = await createFamily();

    expect((await acceptCode(follower, code)).body).toEqual({ ownerId: owner.userId, ownerName: 'Freny' });
  });

  test('gets the same response when it is wrong, used or expired', async () => {
    const { owner, code: usedCode } = await createFamily();
    const expiredCode = await createCode(owner);
    await getInvitationReference(expiredCode).update({ expiresAt: new Date(Date.now() - 1) });
    const user = await createEmulatorUser();

    const response = await acceptCode(user, '22222-22222');

    expect(response).toMatchObject(INVALID_CODE);
    expect([await acceptCode(user, usedCode), await acceptCode(user, expiredCode)]).toEqual([
      response,
      response,
    ]);
  });

  test('is refused after 10 wrong ones', async () => {
    const [owner, user] = await Promise.all([createEmulatorUser(), createEmulatorUser()]);
    for (let index = 0; index < 10; index++) {
      await acceptCode(user, '22222-22222');
    }

    expect((await acceptCode(user, await createCode(owner))).body.error.code).toBe('too-many-wrong-codes');
  });
});

describe.each(['owner', 'follower'])('after the %s has removed a share', role => {
  test('neither the used code nor an earlier unused one admits the follower', async () => {
    const family = await createFamily();
    const earlierCode = await createCode(family.owner);
    await callFunction(family[role], 'removeShare', family.shareIds);

    await acceptCode(family.follower, family.code);
    await acceptCode(family.follower, earlierCode);

    expect(await pullShares(family.follower)).toEqual(NO_SHARES);
  });

  test('a later code admits the follower again', async () => {
    const family = await createFamily();
    await callFunction(family[role], 'removeShare', family.shareIds);

    expect((await acceptCode(family.follower, await createCode(family.owner))).status).toBe(200);
  });
});

describe.each(['owner', 'follower'])("deleting the %s's account", role => {
  test('leaves nothing of it but its deletion marker', async () => {
    const family = await createFamily();
    const { owner, follower, shareIds } = family;
    await Promise.all([createCode(owner), createCode(follower), acceptCode(family[role], '22222-22222')]);
    await callFunction(owner, 'removeShare', shareIds);
    await acceptCode(follower, await createCode(owner));
    await acceptCode(owner, await createCode(follower));

    await callFunction(family[role], 'deleteAccount', {});

    expect(await listTraces(family[role])).toEqual([`accountDeletions/${family[role].userId}`]);
  });

  test('blocks a new share from the moment that it starts', async () => {
    const users = { owner: await createEmulatorUser(), follower: await createEmulatorUser() };
    const code = await createCode(users.owner);
    await createAccountRepository(firestore, users[role].userId).deleteData();

    const { body } = await acceptCode(users.follower, code);

    expect(body.error.code).toBe(role === 'owner' ? 'invalid-code' : 'account-deleted');
  });
});
