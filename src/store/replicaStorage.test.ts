import { buildEvent } from '../../dev/sampleEvents';
import { createPhonePair, openPhone, summarizePhone, syncInOrder } from '../../tests/support/syncPhone';

const EVENT = buildEvent({ title: 'Synced' });
const OTHER_EVENT = buildEvent({ title: 'Other' });

function restartWithUnreadableRecord({ services }, key) {
  services.storage.entries.set(key, '{"vers');
  return openPhone(services);
}

test.each([
  { time: '25:99' },
  { time: '' },
  { deleted: 'false' },
  { ownerId: 'another-user' },
  { ownerId: null },
  { originalEventId: 'x' },
  { id: OTHER_EVENT.id },
  { updatedAt: 'never' },
  { reminders: [null] },
])('quarantines an event with %j', async corruptFields => {
  const { services } = (await createPhonePair([EVENT])).phoneA;
  const [key, text] = [...services.storage.entries].find(([storedKey]) => storedKey.endsWith(EVENT.id));
  const { version, data } = JSON.parse(text);
  services.storage.entries.set(key, JSON.stringify({ version, data: { ...data, ...corruptFields } }));

  const { quarantineStore } = await openPhone(services);
  await quarantineStore.loadState();

  expect(quarantineStore.getState().eventCount).toBe(1);
});

test('pulls the events of an unreadable journal record again', async () => {
  const { phoneA } = await createPhonePair([EVENT]);
  phoneA.services.storage.entries.delete(`event:${phoneA.getState().session.userId}:${EVENT.id}`);
  const phone = await restartWithUnreadableRecord(phoneA, 'journal:v1:corrupt');

  await phone.runSync();

  expect(summarizePhone(phone).events).toEqual(['Synced']);
});

test('stays signed out although a synced event was not removed', async () => {
  const { phoneA } = await createPhonePair([EVENT]);
  const { entries } = phoneA.services.storage;
  const [key, text] = [...entries].find(([storedKey]) => storedKey.endsWith(EVENT.id));
  await phoneA.account.signOut('hold');
  entries.set(key, text);

  const phone = await restartWithUnreadableRecord(phoneA, 'journal:v1:corrupt');

  expect(phone.getState().session).toBeNull();
});

describe('after an unreadable session', () => {
  test('a pending edit still reaches the other phones', async () => {
    const { phoneA, phoneB } = await createPhonePair([EVENT]);
    await phoneA.saveEvent(OTHER_EVENT);
    const phone = await restartWithUnreadableRecord(phoneA, 'session');

    await syncInOrder(phone, phoneB);

    expect(summarizePhone(phoneB).events).toEqual(['Other', 'Synced']);
  });

  test('the held edits of a signed-out account stay hidden', async () => {
    const { phoneA } = await createPhonePair([EVENT]);
    await phoneA.saveEvent(OTHER_EVENT);
    await phoneA.account.signOut('hold');

    const phone = await restartWithUnreadableRecord(phoneA, 'session');

    expect(summarizePhone(phone).events).toEqual([]);
  });
});
