import { buildEvent } from '../../dev/sampleEvents';
import { createPhonePair, openPhone } from '../../tests/support/syncPhone';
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

function rewriteAsVersion1({ entries }) {
  for (const [key, text] of entries) {
    const data = { ...JSON.parse(text).data, isTempleSalgreh: undefined, pulledEventVersion: undefined };
    entries.set(key, JSON.stringify({ version: 1, data }));
  }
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
  const { services } = (await createPhonePair([EVENT])).phoneB;
  rewriteAsVersion1(services.storage);
  const phone = await openPhone(services);

  await phone.runSync();

  expect(phone.getState().events).toMatchObject([{ isTempleSalgreh: true }]);
});

test('an edit that was pending at the upgrade keeps the fields that the earlier release dropped', async () => {
  const { phoneB } = await createPhonePair([EVENT]);
  await phoneB.saveEvent({ ...EVENT, title: 'Edited' });
  rewriteAsVersion1(phoneB.services.storage);
  const phone = await openPhone(phoneB.services);

  await phone.runSync();

  expect(phone.getState().events).toMatchObject([{ title: 'Edited', isTempleSalgreh: true }]);
});
