import { buildEvent } from '../../dev/sampleEvents';
import { createPhonePair, loseResponse, openPhone } from '../../tests/support/syncPhone';
import { callAsUser } from './syncEvents';

const EVENT = buildEvent({ title: 'Original', isTempleSalgreh: true });

/** Pushes an edit of the phone's only event as another device. An undefined value in `fields` omits that field. */
async function pushEdit({ services, getState }, fields) {
  const { session, records } = getState();
  const [record] = records.values();
  const event = { ...record, ...fields, baseRevision: record.revision, editSequence: 1 };
  await callAsUser({ account: services.account, session }, 'pushEvents', {
    deviceId: 'other',
    events: [event],
  });
}

/** Rewrites the phone's records as version 1, and opens them again. */
function upgradePhone({ services }) {
  const { entries } = services.storage;
  for (const [key, text] of entries) {
    const data = { ...JSON.parse(text).data, isTempleSalgreh: undefined };
    entries.set(key, JSON.stringify({ version: 1, data }));
  }
  return openPhone(services);
}

test('a field that a push omits keeps its stored value', async () => {
  const { phoneA } = await createPhonePair([EVENT]);

  await pushEdit(phoneA, { title: 'Edited', isTempleSalgreh: undefined });
  await phoneA.runSync();

  expect(phoneA.getState().events).toMatchObject([{ title: 'Edited', isTempleSalgreh: true }]);
});

test('an omitted field takes its default when the stored value would make the event invalid', async () => {
  const { phoneA } = await createPhonePair([{ ...EVENT, rojIndex: 1, mahIndex: 1, gathaIndex: null }]);

  await pushEdit(phoneA, { rojIndex: undefined, mahIndex: undefined, gathaIndex: 2 });
  await phoneA.runSync();

  expect(phoneA.getState().events).toMatchObject([{ rojIndex: null, gathaIndex: 2 }]);
});

test('an upgraded phone receives the fields that the earlier release dropped', async () => {
  const phone = await upgradePhone((await createPhonePair([EVENT])).phoneB);

  await phone.runSync();

  expect(phone.getState().events).toMatchObject([{ isTempleSalgreh: true }]);
});

test('an edit that was pending at the upgrade keeps the fields that the earlier release dropped', async () => {
  const { phoneB } = await createPhonePair([EVENT]);
  await phoneB.saveEvent({ ...EVENT, title: 'Edited' });
  const phone = await upgradePhone(phoneB);

  await phone.runSync();

  expect(phone.getState().events).toMatchObject([{ title: 'Edited', isTempleSalgreh: true }]);
});

test('an edit that was held over a sign-out and the upgrade keeps those fields', async () => {
  const { phoneB } = await createPhonePair([EVENT]);
  await phoneB.saveEvent({ ...EVENT, title: 'Edited' });
  await phoneB.account.signOut('hold');
  const phone = await upgradePhone(phoneB);

  await phone.signIn();

  expect(phone.getState().events).toMatchObject([{ title: 'Edited', isTempleSalgreh: true }]);
});

test('an edit between the upgrade and the first pull keeps the event shared', async () => {
  const phone = await upgradePhone((await createPhonePair([{ ...EVENT, isShared: true }])).phoneB);

  await phone.saveEvent({ ...phone.getState().events[0], title: 'Edited' });
  await phone.runSync();

  expect(phone.getState().events).toMatchObject([{ title: 'Edited', isShared: true }]);
});

test('an event that is shared and then unshared before the first pull is private', async () => {
  const phone = await upgradePhone((await createPhonePair([EVENT])).phoneB);
  await phone.eventStore.saveSharing(new Map([[EVENT.id, true]]));
  phone.interceptRequests(loseResponse);
  await phone.runSync();

  await phone.eventStore.saveSharing(new Map([[EVENT.id, false]]));
  await phone.runSync();

  expect(phone.getState().events).toMatchObject([{ isShared: false, syncState: 'synced' }]);
});
