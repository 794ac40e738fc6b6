// The fixture holds every key that version 1 of the storage formats writes. Every release must open it.
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { signedIn, signedOut } from '../../tests/fixtures/phone-storage-v1.json';
import { listTitles, summarizePhone } from '../../tests/support/syncPhone';
import { EVENT_DEFAULTS } from '../features/events/eventSchema';
import { isRejected } from '../features/sync/replica';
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

/** Returns a version 1 event as this release holds it. */
function buildExpectedRecord({ pendingEdit, ...event }) {
  const { rejectionReason: reason, ...editFields } = pendingEdit ?? {};
  const rejection = reason ? { reason } : null;
  const absentFields = ['ceremonyDetails', 'isShared', 'isTempleSalgreh'];
  return {
    ...EVENT_DEFAULTS,
    ...event,
    absentFields,
    pendingEdit: pendingEdit && { ...editFields, rejection },
  };
}

describe.each([
  ['signed-out', signedOut],
  ['signed-in', signedIn],
])('opening a %s phone', (_, valuesByKey) => {
  test('rewrites and quarantines nothing, and removes only the removal markers', async () => {
    const expectedEntries = Object.entries(valuesByKey).filter(([, { data }]) => !data?.removedKey);

    const { services } = await openFixture(valuesByKey);

    expect(Object.fromEntries(services.storage.entries)).toEqual(encodeEntries(expectedEntries));
  });

  test('keeps every setting, and adds the language', async () => {
    const { settingsStore } = await openFixture(valuesByKey);

    expect(settingsStore.getState()).toMatchObject({ ...valuesByKey.settings.data, language: 'en' });
  });

  test('keeps every field of every event', async () => {
    const events = Object.values(valuesByKey).flatMap(({ data }) => (data?.title ? data : []));

    const { eventStore } = await openFixture(valuesByKey);

    expect([...eventStore.getState().records.values()]).toEqual(events.map(buildExpectedRecord));
  });
});

test('writes the settings as version 2 at their next change', async () => {
  const { services, settingsStore } = await openFixture(signedIn);

  await settingsStore.updateState({ theme: 'light' });

  expect(JSON.parse(services.storage.entries.get('settings'))).toMatchObject({
    version: 2,
    data: { ...signedIn.settings.data, theme: 'light', language: 'en' },
  });
});

test('loads an edited event beside the version 1 events', async () => {
  const { services, eventStore } = await openFixture(signedIn);
  const event = eventStore.getState().events.find(({ title }) => title === 'Synced');
  await eventStore.saveEvents([{ ...event, title: 'Edited' }]);
  const restartedRuntime = createAppRuntime(services);

  await restartedRuntime.loadState();

  expect(summarizePhone(restartedRuntime).events).toEqual(['Edited', 'Pending', 'Rejected']);
});

test.each([
  ['sunTimes', runtime => runtime.sunTimesStore.getState()],
  ['notificationLog', runtime => runtime.reminders.logStore.getState()],
])('reads every field of %s', async (key, getValue) => {
  expect(getValue(await openFixture(signedIn))).toEqual(signedIn[key].data);
});

test('reads every field of the session, and resets its cursor', async () => {
  const { eventStore } = await openFixture(signedIn);

  expect(eventStore.getState().session).toEqual({ ...signedIn.session.data, cursor: 0 });
});

test('remembers that the notification prompt was shown', async () => {
  const { services, reminders } = await openFixture(signedIn);
  services.pushGateway.state.permission = 'deniedOrUndetermined';

  expect(await reminders.permissionStore.refreshPermission()).toBe('denied');
});

test('shows only the local event of a signed-out phone', async () => {
  expect(summarizePhone(await openFixture(signedOut)).events).toEqual(['ફ્રેની મિસ્ત્રી 🪔']);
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

test('keeps a rejection that was stored as a sentence', async () => {
  const { eventStore } = await openFixture(signedIn);

  expect(eventStore.getState().pendingRecords.filter(isRejected)).toMatchObject([
    { title: 'Rejected', pendingEdit: { rejection: { reason: 'An account holds at most 10,000 events.' } } },
  ]);
});

test('returns a held edit to its own account', async () => {
  const { data: heldEvent } = Object.values(signedIn).find(({ data }) => data.title === 'Held');
  const { eventStore } = await openFixture(signedIn);

  await eventStore.endSession('hold');
  await eventStore.startSession({ userId: heldEvent.ownerId, email: 'other@example.com' });

  expect(listTitles(eventStore.getState().events)).toEqual(['Held']);
});
