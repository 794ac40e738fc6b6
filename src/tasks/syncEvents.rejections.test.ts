import { buildEvent } from '../../dev/sampleEvents';
import { TEST_LOGIN } from '../../dev/testLogin';
import {
  createBackend,
  createPhonePair,
  listServerRecords,
  listTitles,
  summarizePhone,
  syncInOrder,
} from '../../tests/support/syncPhone';

const EVENT = buildEvent({ title: 'Original' });

describe('rejected events', () => {
  const INVALID_EVENT = buildEvent({ title: 'Invalid', time: '10:00', timeZone: 'Mars/Olympus' });

  test('keeps a rejected event on the phone with its code', async () => {
    const { phoneA } = await createPhonePair([INVALID_EVENT, EVENT]);

    expect(summarizePhone(phoneA).events).toEqual(['Invalid', 'Original']);
    expect(phoneA.getState().pendingRecords).toMatchObject([
      { title: 'Invalid', pendingEdit: { rejection: { code: 'timeZoneUnknown' } } },
    ]);
  });

  test('syncs the other events of the push', async () => {
    const { phoneB } = await createPhonePair([INVALID_EVENT, EVENT]);

    expect(summarizePhone(phoneB).events).toEqual(['Original']);
  });

  test.each([
    ['no code', undefined],
    ['a code from a later release', 'titleReserved'],
  ])('keeps the reason of a rejection that has %s', async (_, code) => {
    const { phoneA } = await createPhonePair();
    await phoneA.saveEvent(EVENT);
    const reason = 'Choose another title.';
    phoneA.interceptRequests(async () => ({ events: [], rejectedEvents: [{ id: EVENT.id, code, reason }] }));

    await phoneA.runSync();

    expect(phoneA.getState().pendingRecords[0].pendingEdit.rejection).toEqual({ reason });
  });

  test('requires an update when a push returns a record that it cannot read', async () => {
    const { phoneA } = await createPhonePair();
    await phoneA.saveEvent(EVENT);
    phoneA.interceptRequests(async () => ({ events: [{ ...EVENT, type: 'wedding' }], rejectedEvents: [] }));

    await phoneA.runSync();

    expect(phoneA.getState().pendingRecords[0].pendingEdit.rejection).toEqual({ code: 'updateRequired' });
  });

  test('syncs a rejected event after it is corrected', async () => {
    const { phoneA, phoneB } = await createPhonePair([INVALID_EVENT]);
    await phoneA.saveEvent({ ...INVALID_EVENT, title: 'Corrected', timeZone: null });

    await syncInOrder(phoneA, phoneB);

    expect(summarizePhone(phoneB).events).toEqual(['Corrected']);
  });
});

describe('a full account', () => {
  async function pushToFullAccount() {
    const backend = createBackend();
    const user = backend.usersByEmail.get(TEST_LOGIN.email);
    user.counters = { ...user.counters, liveEventCount: 10_000 };
    return { user, ...(await createPhonePair([EVENT], backend)) };
  }

  test('rejects a new event', async () => {
    const { phoneA } = await pushToFullAccount();

    expect(phoneA.getState().pendingRecords[0].pendingEdit.rejection).toEqual({ code: 'accountFull' });
  });

  test('accepts the rejected event on a manual sync, once it is below the limit', async () => {
    const { backend, user, phoneA } = await pushToFullAccount();
    user.counters.liveEventCount -= 1;

    await phoneA.account.syncNow();

    expect(listTitles(listServerRecords(backend))).toEqual(['Original']);
  });
});

describe('a pulled record that the phone cannot read', () => {
  async function pullUnreadableRecord() {
    const { backend, phoneA, phoneB } = await createPhonePair();
    await phoneA.eventStore.saveEvents([buildEvent({ title: 'Newer' }), EVENT]);
    await phoneA.runSync();
    const [unreadableRecord] = listServerRecords(backend);
    unreadableRecord.type = 'wedding';
    await phoneB.runSync();
    return { phoneB, unreadableRecord };
  }

  test('is skipped and reported', async () => {
    const { phoneB } = await pullUnreadableRecord();

    expect(phoneB.getState()).toMatchObject({ events: [EVENT], session: { hasUnreadableEvents: true } });
  });

  test('is pulled again on a manual sync', async () => {
    const { phoneB, unreadableRecord } = await pullUnreadableRecord();
    unreadableRecord.type = 'custom';

    await phoneB.account.syncNow();

    expect(summarizePhone(phoneB).events).toEqual(['Newer', 'Original']);
  });
});
