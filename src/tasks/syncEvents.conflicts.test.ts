import { buildEvent } from '../../dev/sampleEvents';
import {
  createConflict,
  createPhone,
  createPhonePair,
  describeTrash,
  listTitles,
  loseResponse,
  openPhone,
  summarizePhone,
  syncInOrder,
} from '../../tests/support/syncPhone';
import { DAY_MS, MINUTE_MS } from '../features/calendar/durations';

const EVENT = buildEvent({ title: 'Original' });
const EDIT_A = { ...EVENT, title: 'Edit A' };
const EDIT_B = { ...EVENT, title: 'Edit B' };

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
  const { phoneA, phoneB, copyId } = await createConflict(EVENT);

  await phoneA.eventStore.resolveConflict(copyId, choice);
  await phoneB.eventStore.resolveConflict(copyId, choice);
  await syncInOrder(phoneA, phoneB, phoneA);

  expect(summarizePhone(phoneA)).toEqual({ events: expectedTitles, copies: [] });
});

test.each([
  ['useCopy', 'keepBoth'],
  ['keepBoth', 'useCopy'],
  ['useCopy', 'dismiss'],
  ['dismiss', 'useCopy'],
  ['keepBoth', 'dismiss'],
  ['dismiss', 'keepBoth'],
])('both versions survive %s on one phone and then %s on the other', async (firstChoice, secondChoice) => {
  const { phoneA, phoneB, copyId } = await createConflict(EVENT);

  await phoneA.eventStore.resolveConflict(copyId, firstChoice);
  await phoneB.eventStore.resolveConflict(copyId, secondChoice);
  await syncInOrder(phoneA, phoneB, phoneA);

  const { events, copies } = summarizePhone(phoneA);
  expect(new Set([...events, ...copies])).toEqual(new Set(['Edit A', 'Edit B']));
});

test('keeping a version does not displace an edit that the phone has not received', async () => {
  const { phoneA, phoneB, copyId } = await createConflict(EVENT);
  phoneA.services.clock.advanceBy(MINUTE_MS);
  await phoneA.saveEvent({ ...EVENT, title: 'Later edit' });
  phoneB.services.clock.advanceBy(10 * MINUTE_MS);

  await phoneB.eventStore.resolveConflict(copyId, 'dismiss');
  await syncInOrder(phoneA, phoneB);

  expect(summarizePhone(phoneB)).toEqual({ events: ['Later edit'], copies: ['Edit A'] });
});

test('ignores a second choice for one conflict', async () => {
  const { phoneA, copyId } = await createConflict(EVENT);

  await Promise.all(['dismiss', 'useCopy'].map(choice => phoneA.eventStore.resolveConflict(copyId, choice)));

  expect(summarizePhone(phoneA)).toEqual({ events: ['Edit A'], copies: [] });
});

test.each([
  ['useCopy', ['Edit A: replaced'], []],
  ['keepBoth', [], []],
  ['dismiss', ['Edit B: dismissed'], ['Edit B: dismissed']],
])(
  "the choice %s leaves %j in the phone's trash and %j in the other's",
  async (choice, ...expectedTrashes) => {
    const { phoneA, phoneB, copyId } = await createConflict(EVENT);

    await phoneA.eventStore.resolveConflict(copyId, choice);
    await syncInOrder(phoneA, phoneB);

    expect([phoneA, phoneB].map(describeTrash)).toEqual(expectedTrashes);
  },
);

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
  await phoneA.eventStore.deleteEvents([EVENT.id]);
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

describe("a deletion that loses to another phone's edit", () => {
  async function deleteBeforeEdit() {
    const { phoneA, phoneB } = await createPhonePair([EVENT]);
    await phoneA.eventStore.deleteEvents([EVENT.id]);
    phoneB.services.clock.advanceBy(MINUTE_MS);
    await phoneB.saveEvent(EDIT_B);
    return { phoneA, phoneB };
  }

  function listResurrectedTitles(phone) {
    return listTitles(phone.getState().resurrectedEvents);
  }

  test('is reported when the edit reached the server first', async () => {
    const { phoneA, phoneB } = await deleteBeforeEdit();

    await syncInOrder(phoneB, phoneA);

    expect(listResurrectedTitles(phoneA)).toEqual(['Edit B']);
  });

  test('is reported when the edit reached the server later', async () => {
    const { phoneA, phoneB } = await deleteBeforeEdit();

    await syncInOrder(phoneA, phoneB, phoneA);

    expect(listResurrectedTitles(phoneA)).toEqual(['Edit B']);
  });

  test('is still reported after a restart', async () => {
    const { phoneA, phoneB } = await deleteBeforeEdit();
    await syncInOrder(phoneB, phoneA);

    expect(listResurrectedTitles(await openPhone(phoneA.services))).toEqual(['Edit B']);
  });

  test('is no longer reported once the user keeps the event', async () => {
    const { phoneA, phoneB } = await deleteBeforeEdit();
    await syncInOrder(phoneB, phoneA);

    await phoneA.eventStore.keepResurrectedEvent(EVENT.id);
    await phoneA.runSync();

    expect(listResurrectedTitles(phoneA)).toEqual([]);
  });

  test('succeeds when it is repeated', async () => {
    const { phoneA, phoneB } = await deleteBeforeEdit();
    await syncInOrder(phoneB, phoneA);

    await phoneA.eventStore.deleteEvents([EVENT.id]);
    await syncInOrder(phoneA, phoneB);

    expect(summarizePhone(phoneB)).toEqual({ events: [], copies: [] });
  });

  test('leaves that edit in place when it is undone', async () => {
    const { phoneA, phoneB } = await deleteBeforeEdit();
    await syncInOrder(phoneB, phoneA);

    await phoneA.eventStore.undoDeletion([EVENT.id]);

    expect(summarizePhone(phoneA).events).toEqual(['Edit B']);
  });
});
