import { buildEvent } from '../../dev/sampleEvents';
import {
  createPhone,
  createPhonePair,
  loseResponse,
  openPhone,
  summarizePhone,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { DAY_MS, MINUTE_MS } from '../features/calendar/durations';

const EVENT = buildEvent({ title: 'Original' });
const EDIT_A = { ...EVENT, title: 'Edit A' };
const EDIT_B = { ...EVENT, title: 'Edit B' };

/** B edits first and A a minute later; both then hold Edit A, with Edit B as a conflict copy. */
async function createConflict() {
  const { phoneA, phoneB } = await createPhonePair([EVENT]);
  await phoneB.saveEvent(EDIT_B);
  phoneA.services.clock.advanceBy(MINUTE_MS);
  await phoneA.saveEvent(EDIT_A);
  await syncInOrder(phoneB, phoneA, phoneB);
  return { phoneA, phoneB, copyId: phoneB.getState().conflictCopies[0].id };
}

test('a lost response leaves one conflict copy', async () => {
  const { phoneA, phoneB } = await createPhonePair([EVENT]);
  await phoneA.saveEvent(EDIT_A);
  await phoneB.saveEvent(EDIT_B);
  phoneB.interceptRequests(loseResponse);

  await syncInOrder(phoneA, phoneB, phoneB);

  expect(summarizePhone(phoneB)).toEqual({ events: ['Edit A'], copies: ['Edit B'] });
});

test.each([
  ['useCopy', ['Edit B']],
  ['keepBoth', ['Edit A', 'Edit B']],
  ['dismiss', ['Edit A']],
])('the choice %s on both phones leaves %j and no copy', async (choice, expectedTitles) => {
  const { phoneA, phoneB, copyId } = await createConflict();

  await phoneA.eventStore.resolveConflict(copyId, choice);
  await phoneB.eventStore.resolveConflict(copyId, choice);
  await syncInOrder(phoneA, phoneB, phoneA);

  expect(summarizePhone(phoneA)).toEqual({ events: expectedTitles, copies: [] });
});

test('keeps a version that was pulled while the editor was open as a conflict copy', async () => {
  const { phoneA, phoneB } = await createPhonePair([EVENT]);
  await phoneB.saveEvent(EDIT_B);
  await syncInOrder(phoneB, phoneA);

  await phoneA.eventStore.saveEditedEvent(EDIT_A, EVENT);
  await phoneA.runSync();

  expect(summarizePhone(phoneA)).toEqual({ events: ['Edit A'], copies: ['Edit B'] });
});

test('saving an unchanged form does not undo a version that was pulled meanwhile', async () => {
  const { phoneA, phoneB } = await createPhonePair([EVENT]);
  await phoneB.saveEvent(EDIT_B);
  await syncInOrder(phoneB, phoneA);

  await phoneA.eventStore.saveEditedEvent(EVENT, EVENT);

  expect(summarizePhone(phoneA).events).toEqual(['Edit B']);
});

test('restores a deleted event from a phone whose clock is behind', async () => {
  const { phoneA, phoneB } = await createPhonePair([EVENT]);
  await phoneA.eventStore.deleteEvent(EVENT.id);
  await syncInOrder(phoneA, phoneB);
  phoneB.services.clock.advanceBy(-DAY_MS);

  await phoneB.saveEvent(EVENT);
  await syncInOrder(phoneB, phoneA);

  expect(summarizePhone(phoneA)).toEqual({ events: ['Original'], copies: [] });
});

test('treats a phone restored from a system backup as another device', async () => {
  const { backend, phoneA } = await createPhonePair([EVENT]);
  const { services } = await createPhone(backend);
  await services.storage.setMany(Object.fromEntries(phoneA.services.storage.entries));
  services.account.state.idToken = phoneA.services.account.state.idToken;
  const restoredPhone = await openPhone(services);

  await phoneA.saveEvent(EDIT_A);
  await restoredPhone.saveEvent(EDIT_B);
  await syncInOrder(phoneA, restoredPhone);

  expect(summarizePhone(restoredPhone)).toEqual({ events: ['Edit A'], copies: ['Edit B'] });
});

describe('an event restored from a backup file', () => {
  const BACKUP_UPDATED_AT = '2024-03-02T09:15:00.000Z';

  function restoreEvent({ eventStore }) {
    return eventStore.saveEvents([EVENT], new Map([[EVENT.id, BACKUP_UPDATED_AT]]));
  }

  test('wins over a deletion that the phone had received', async () => {
    const { phoneA, phoneB } = await createPhonePair([EVENT]);
    await phoneA.eventStore.deleteEvent(EVENT.id);
    await syncInOrder(phoneA, phoneB);

    await restoreEvent(phoneB);
    await syncInOrder(phoneB, phoneA);

    expect(summarizePhone(phoneA)).toEqual({ events: ['Original'], copies: [] });
  });

  test('loses to a later edit that the phone had not received', async () => {
    const { phoneA, phoneB } = await createPhonePair();
    await phoneA.saveEvent(EDIT_A);
    phoneB.services.clock.advanceBy(MINUTE_MS);

    await restoreEvent(phoneB);
    await syncInOrder(phoneA, phoneB);

    expect(summarizePhone(phoneB)).toEqual({ events: ['Edit A'], copies: ['Original'] });
  });

  test('loses to a later edit in the account when it was restored before signing in', async () => {
    const { backend } = await createPhonePair([EDIT_A]);
    const phone = await createPhone(backend);
    phone.services.clock.advanceBy(MINUTE_MS);

    await restoreEvent(phone);
    await phone.signIn();

    expect(summarizePhone(phone)).toEqual({ events: ['Edit A'], copies: ['Original'] });
  });
});
