import { buildEvent, buildSampleEvents } from '../../dev/sampleEvents';
import { TEST_LOGIN } from '../../dev/testLogin';
import {
  crashAfterWrites,
  createBackend,
  createPhone,
  createPhonePair,
  describeTrash,
  openPhone,
  OTHER_LOGIN,
  summarizePhone,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { DAY_MS } from '../features/calendar/durations';

const EVENT = buildEvent({ title: 'Original', notes: 'Order sev', reminders: [780] });

async function deleteWhileSignedOut() {
  const phone = await createPhone(createBackend());
  await phone.saveEvent(EVENT);
  await phone.eventStore.deleteEvents([EVENT.id]);
  return phone;
}

async function deleteOnPhoneA() {
  const { phoneA, phoneB } = await createPhonePair([EVENT]);
  await phoneA.eventStore.deleteEvents([EVENT.id]);
  await syncInOrder(phoneA, phoneB);
  return { phoneA, phoneB };
}

function restoreAllEntries(phone) {
  return phone.eventStore.restoreTrashEntries(phone.getState().trashEntries.map(({ id }) => id));
}

function readStoredText({ services }) {
  return [...services.storage.entries.values()].join();
}

test('restores every field of a deleted event after a restart 30 days later', async () => {
  const { services } = await deleteWhileSignedOut();
  services.clock.advanceBy(30 * DAY_MS);
  const phone = await openPhone(services);

  await restoreAllEntries(phone);

  expect(phone.getState()).toMatchObject({ events: [EVENT], trashEntries: [] });
});

test('erases an entry at the first launch after 30 days', async () => {
  const { services } = await deleteWhileSignedOut();
  services.clock.advanceBy(30 * DAY_MS + 1);

  await openPhone(services);

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('opens on a full disk although an entry has expired', async () => {
  const { services } = await deleteWhileSignedOut();
  services.clock.advanceBy(31 * DAY_MS);
  services.storage.failures.write = true;

  expect(describeTrash(await openPhone(services))).toEqual([]);
});

test('does not load a corrupt entry', async () => {
  const { services } = await deleteWhileSignedOut();
  const [[key, text]] = services.storage.entries;
  services.storage.entries.set(key, text.replace(EVENT.date, '1964-02-30'));

  expect(describeTrash(await openPhone(services))).toEqual([]);
});

test('an ordinary edit adds no entry on either phone', async () => {
  const { phoneA, phoneB } = await createPhonePair([EVENT]);

  await phoneA.saveEvent({ ...EVENT, title: 'Edited' });
  await syncInOrder(phoneA, phoneB);

  expect([phoneA, phoneB].flatMap(describeTrash)).toEqual([]);
});

test('keeps an event that another phone deleted', async () => {
  const { phoneB } = await deleteOnPhoneA();

  expect(describeTrash(phoneB)).toEqual(['Original: deletedElsewhere']);
});

test('keeps a deleted event whose deletion the server rejects', async () => {
  const { phoneA } = await createPhonePair([EVENT]);
  await phoneA.eventStore.deleteEvents([EVENT.id]);
  phoneA.interceptRequests(async () => ({
    events: [],
    rejectedEvents: [{ id: EVENT.id, reason: 'Refused' }],
  }));

  await phoneA.runSync();

  expect(describeTrash(phoneA)).toEqual(['Original: deleted']);
});

test('Undo after a sync restores the event on the other phone and empties its trash', async () => {
  const { phoneA, phoneB } = await deleteOnPhoneA();

  await phoneA.eventStore.undoDeletion([EVENT.id]);
  await syncInOrder(phoneA, phoneB);

  expect(phoneB.getState()).toMatchObject({ events: [EVENT], conflictCopies: [], trashEntries: [] });
});

test('a restore exchanges an entry with the version in the calendar', async () => {
  const phone = await deleteWhileSignedOut();
  await phone.saveEvent({ ...EVENT, title: 'Edited' });

  await restoreAllEntries(phone);

  expect([summarizePhone(phone).events, describeTrash(phone)]).toEqual([['Original'], ['Edited: replaced']]);
});

describe('several events', () => {
  const EVENTS = buildSampleEvents(3);
  const EVENT_IDS = EVENTS.map(({ id }) => id);

  test('move to the trash in one write', async () => {
    const { phoneA } = await createPhonePair(EVENTS);
    crashAfterWrites(phoneA.services.storage, 1);

    await phoneA.eventStore.deleteEvents(EVENT_IDS);

    const { events, trashEntries } = (await openPhone(phoneA.services)).getState();
    expect([events.length, trashEntries.length]).toEqual([0, 3]);
  });

  test('return from the trash in one write', async () => {
    const { phoneA } = await createPhonePair(EVENTS);
    await phoneA.eventStore.deleteEvents(EVENT_IDS);
    crashAfterWrites(phoneA.services.storage, 1);

    await phoneA.eventStore.undoDeletion(EVENT_IDS);

    const { events, trashEntries } = (await openPhone(phoneA.services)).getState();
    expect([events.length, trashEntries.length]).toEqual([3, 0]);
  });
});

describe("an account's entries", () => {
  test('are hidden after sign-out', async () => {
    const { phoneA } = await deleteOnPhoneA();

    await phoneA.account.signOut('hold');

    expect(describeTrash(phoneA)).toEqual([]);
  });

  test('return when that account signs in again', async () => {
    const { phoneA } = await deleteOnPhoneA();
    await phoneA.account.signOut('hold');

    await phoneA.signIn();

    expect(describeTrash(phoneA)).toEqual(['Original: deleted']);
  });

  test('cannot be restored into another account by Undo', async () => {
    const { phoneA } = await deleteOnPhoneA();
    await phoneA.account.signOut('hold');
    await phoneA.signIn(OTHER_LOGIN);

    await phoneA.eventStore.undoDeletion([EVENT.id]);

    expect(summarizePhone(phoneA).events).toEqual([]);
  });

  test('are erased with the account', async () => {
    const { phoneA } = await deleteOnPhoneA();

    await phoneA.account.deleteAccount(TEST_LOGIN.password);

    expect(readStoredText(phoneA)).not.toContain('Original');
  });
});

test('an entry from before a sign-in stays visible', async () => {
  const phone = await deleteWhileSignedOut();

  await phone.signIn();

  expect(describeTrash(phone)).toEqual(['Original: deleted']);
});
