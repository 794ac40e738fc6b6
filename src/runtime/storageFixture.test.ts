// The fixture holds every key that version 1 of the storage formats writes. Every release must open it.
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { signedIn, signedOut } from '../../tests/fixtures/phone-storage-v1.json';
import { listTitles, summarizePhone } from '../../tests/support/syncPhone';
import { createAppRuntime } from './createAppRuntime';

const FIXTURE_WRITTEN_AT = '2024-08-15T19:30:00+05:30';

function encodeEntries(entries) {
  return Object.fromEntries(entries.map(([key, value]) => [key, JSON.stringify(value)]));
}

async function openFixture(valuesByKey) {
  const services = createFakeServices({ now: FIXTURE_WRITTEN_AT });
  await services.storage.setMany(encodeEntries(Object.entries(valuesByKey)));
  const runtime = createAppRuntime(services);
  await runtime.loadState();
  return runtime;
}

test.each([
  ['signed-out', signedOut],
  ['signed-in', signedIn],
])('opening a %s phone quarantines nothing, and removes only the removal markers', async (_, valuesByKey) => {
  const expectedEntries = Object.entries(valuesByKey).filter(([, { data }]) => !data?.removedKey);

  const { services } = await openFixture(valuesByKey);

  expect(Object.fromEntries(services.storage.entries)).toEqual(encodeEntries(expectedEntries));
});

test.each([
  ['settings', runtime => runtime.settingsStore.getState()],
  ['sunTimes', runtime => runtime.sunTimesStore.getState()],
  ['session', runtime => runtime.eventStore.getState().session],
  ['notificationLog', runtime => runtime.reminders.logStore.getState()],
])('reads every field of %s', async (key, getValue) => {
  expect(getValue(await openFixture(signedIn))).toEqual(signedIn[key].data);
});

test('remembers that the notification prompt was shown', async () => {
  const { services, reminders } = await openFixture(signedIn);
  services.pushGateway.state.permission = 'deniedOrUndetermined';

  expect(await reminders.permissionStore.refreshPermission()).toBe('denied');
});

test('shows a local event with every field', async () => {
  const { data: localEvent } = Object.values(signedOut).find(({ data }) => data?.syncState === 'local');

  const { eventStore } = await openFixture(signedOut);

  expect(eventStore.getState().events).toEqual([localEvent]);
});

test('shows the events and the conflict copy of the signed-in account', async () => {
  expect(summarizePhone(await openFixture(signedIn))).toEqual({
    events: ['Pending', 'Rejected', 'Synced'],
    copies: ['Conflict'],
  });
});

test('keeps an edit, a rejected event and a deletion pending', async () => {
  const { eventStore } = await openFixture(signedIn);

  expect(listTitles(eventStore.getState().pendingRecords)).toEqual(['Deleted', 'Pending', 'Rejected']);
});

test('returns a held edit to its own account', async () => {
  const { data: heldEvent } = Object.values(signedIn).find(({ data }) => data.title === 'Held');
  const { eventStore } = await openFixture(signedIn);

  await eventStore.endSession('hold');
  await eventStore.startSession({ userId: heldEvent.ownerId, email: 'other@example.com' });

  expect(listTitles(eventStore.getState().events)).toEqual(['Held']);
});
