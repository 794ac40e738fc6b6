import { buildEvent, buildSampleEvents } from '../../dev/sampleEvents';
import {
  crashAfterWrites,
  createBackend,
  createPhonePair,
  delayRequest,
  createFailingInterceptor,
  listTitles,
  openPhone,
  runBeforeResponse,
  summarizePhone,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { HOUR_MS, MINUTE_MS } from '../features/calendar/durations';

const EVENT = buildEvent({ title: 'Original' });
const EDIT_A = { ...EVENT, title: 'Edit A' };
const EDIT_B = { ...EVENT, title: 'Edit B' };

describe('edge cases', () => {
  test('a later deletion wins over an offline edit, which becomes one conflict copy', async () => {
    const { phoneA, phoneB } = await createPhonePair([EVENT]);
    await phoneB.saveEvent(EDIT_B);
    phoneA.services.clock.advanceBy(5 * MINUTE_MS);
    await phoneA.eventStore.deleteEvents([EVENT.id]);

    await syncInOrder(phoneA, phoneB, phoneA);

    expect(summarizePhone(phoneA)).toEqual({ events: [], copies: ['Edit B'] });
    expect(summarizePhone(phoneB)).toEqual({ events: [], copies: ['Edit B'] });
  });

  test('pulls an event that was created before the last pull and pushed after it', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    await phoneB.saveEvent(EVENT);
    phoneA.services.clock.advanceBy(HOUR_MS);
    await phoneA.saveEvent(buildEvent({ title: 'Later' }));
    await phoneA.runSync();

    await syncInOrder(phoneB, phoneA);

    expect(summarizePhone(phoneA).events).toEqual(['Later', 'Original']);
  });

  test('a push does not advance the cursor past the event of another phone', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    await phoneB.saveEvent(buildEvent({ title: 'X' }));
    await phoneA.saveEvent(buildEvent({ title: 'Y' }));

    await syncInOrder(phoneB, phoneA);

    expect(summarizePhone(phoneA).events).toEqual(['X', 'Y']);
  });

  test('a push that arrives after a later edit changes nothing', async () => {
    const { phoneA, phoneB } = await createPhonePair([EVENT]);
    const lateRequests = [];
    phoneA.interceptRequests(delayRequest(lateRequests));
    await phoneA.saveEvent(EDIT_A);
    await phoneA.runSync();
    await phoneA.saveEvent({ ...EVENT, title: 'Second edit' });
    await phoneA.runSync();

    await lateRequests[0]();
    await phoneB.runSync();

    expect(summarizePhone(phoneB)).toEqual({ events: ['Second edit'], copies: [] });
  });

  test('pulls after a push fails with a server error', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    await phoneB.saveEvent(buildEvent({ title: 'From B' }));
    await phoneB.runSync();
    await phoneA.saveEvent(EVENT);
    phoneA.interceptRequests(createFailingInterceptor('serverError'));

    await phoneA.runSync();

    expect(summarizePhone(phoneA).events).toEqual(['From B', 'Original']);
  });

  test('keeps a new event pending after its push fails with a server error', async () => {
    const { phoneA } = await createPhonePair();
    await phoneA.saveEvent(EVENT);
    phoneA.interceptRequests(createFailingInterceptor('serverError'));

    await phoneA.runSync();

    expect(phoneA.getState().pendingRecords).toMatchObject([{ title: 'Original', syncState: 'pending' }]);
    expect(phoneA.getFailureCode()).toBe('serverError');
  });
});

describe('push and pull', () => {
  test('syncs a change of observanceDateOverrides alone', async () => {
    const remembrance = buildEvent({ type: 'remembrance', observanceDateOverrides: { dasmu: '1964-08-30' } });
    const { phoneA, phoneB } = await createPhonePair([remembrance]);
    await phoneA.saveEvent({ ...remembrance, observanceDateOverrides: { dasmu: '1964-08-31' } });

    await syncInOrder(phoneA, phoneB);

    expect(phoneB.getState().events[0].observanceDateOverrides).toEqual({ dasmu: '1964-08-31' });
  });

  test('transfers more events than one batch or page holds', async () => {
    const { phoneB } = await createPhonePair(buildSampleEvents(501));

    expect(phoneB.getState().events).toHaveLength(501);
  });

  test('makes one request for events and one for shares when nothing is new', async () => {
    const { phoneA } = await createPhonePair([EVENT]);
    const { requestNames } = phoneA.services.account.state;
    requestNames.length = 0;

    await phoneA.runSync();

    expect(requestNames).toEqual(['pullEvents', 'pullShares']);
  });

  test('keeps the identity of events when the server only confirms an edit', async () => {
    const { phoneA } = await createPhonePair();
    await phoneA.saveEvent(EVENT);
    const { events } = phoneA.getState();

    await phoneA.runSync();

    expect(phoneA.getState().pendingRecords).toEqual([]);
    expect(phoneA.getState().events).toBe(events);
  });

  test('removes a tombstone from storage once the server confirms it', async () => {
    const { phoneA } = await createPhonePair([EVENT]);
    await phoneA.eventStore.deleteEvents([EVENT.id]);

    await phoneA.runSync();

    expect(await phoneA.services.storage.getAllKeys()).toEqual(['session', expect.stringMatching(/^trash:/)]);
  });

  test('pushes an edit that was made during a push', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    await phoneA.saveEvent(EVENT);
    phoneA.interceptRequests(runBeforeResponse(() => phoneA.saveEvent(EDIT_A)));

    await syncInOrder(phoneA, phoneB);

    expect(summarizePhone(phoneB)).toEqual({ events: ['Edit A'], copies: [] });
  });

  test('a pull does not overwrite an edit that was made during it', async () => {
    const { phoneA, phoneB } = await createPhonePair([EVENT]);
    await phoneB.saveEvent(EDIT_B);
    phoneA.interceptRequests(runBeforeResponse(() => phoneA.saveEvent(EDIT_A)));

    await syncInOrder(phoneB, phoneA);

    expect(summarizePhone(phoneA).events).toEqual(['Edit A']);
  });

  test('refreshes the ID token once after a 401', async () => {
    const { phoneA } = await createPhonePair();
    const getIdToken = jest.spyOn(phoneA.services.account.auth, 'getIdToken');
    phoneA.interceptRequests(createFailingInterceptor('unauthenticated'));

    await phoneA.runSync();

    expect(getIdToken.mock.calls.map(([, { forceRefresh }]) => forceRefresh)).toEqual([false, true, false]);
    expect(phoneA.getFailureCode()).toBeNull();
  });

  test.each([0, 1, 2, 3])('completes a pull that crashed after %i writes', async writeCount => {
    const events = buildSampleEvents(4);
    const { phoneA, phoneB } = await createPhonePair(events, createBackend({ pageSize: 2 }));
    await Promise.all(events.slice(1).map(({ id }) => phoneA.eventStore.deleteEvents([id])));
    await phoneA.saveEvent(EVENT);
    await phoneA.runSync();
    const restoreStorage = crashAfterWrites(phoneB.services.storage, writeCount);
    await phoneB.runSync();
    restoreStorage();

    const restartedPhone = await openPhone(phoneB.services);
    await restartedPhone.runSync();

    expect(summarizePhone(restartedPhone).events).toEqual(listTitles([EVENT, events[0]]));
  });

  test('pulls an event again that an earlier run of the app quarantined', async () => {
    const { phoneB } = await createPhonePair([EVENT]);
    const { entries } = phoneB.services.storage;
    const eventKey = [...entries.keys()].find(key => key.endsWith(EVENT.id));
    entries.set(eventKey, '{"vers');
    await openPhone(phoneB.services);

    const restartedPhone = await openPhone(phoneB.services);
    await restartedPhone.runSync();

    expect(summarizePhone(restartedPhone).events).toEqual(['Original']);
  });
});
