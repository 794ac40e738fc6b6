import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createFakeAccountServices } from '../../../dev/fakes/fakeAccount';
import { createFakeBackend } from '../../../dev/fakes/fakeBackend';
import { buildEvent } from '../../../dev/sampleEvents';
import { seedStorage } from '../../../dev/seedStorage';
import { launchOnEvent, pickValue } from '../../../tests/support/eventActions';
import { enterText, pressButton, performAction } from '../../../tests/support/launchApp';
import { createAppRuntime } from '../../runtime/createAppRuntime';

const CREDENTIALS = { email: 'freny@example.com', password: 'sagan-ni-sev' };
const EVENT = buildEvent({ type: 'remembrance', date: '2024-08-15', reminders: [0] });

/** Opens EVENT on a rendered phone. `otherPhone` has no UI and shares the account. */
async function launchTwoPhones() {
  const backend = createFakeBackend({ getNowMs: () => Date.parse('2024-08-15T11:00:00+05:30') });
  const createServices = () => ({ ...createFakeServices(), account: createFakeAccountServices(backend) });
  const { runtime: phone } = await launchOnEvent(EVENT, { services: createServices() });
  const otherPhone = createAppRuntime(createServices());
  await seedStorage(otherPhone.services, {});
  await otherPhone.loadState();
  await performAction(() => phone.account.signUp(CREDENTIALS));
  await otherPhone.account.signIn(CREDENTIALS);
  await otherPhone.account.syncNow();
  return { phone, otherPhone };
}

async function editTitleWhileSyncing(otherPhoneChange) {
  const { phone, otherPhone } = await launchTwoPhones();
  await pressButton('Edit');
  await enterText('Title', 'Rustom Mama');
  await otherPhone.eventStore.saveEvents([{ ...EVENT, ...otherPhoneChange }]);
  await otherPhone.account.syncNow();
  await performAction(phone.account.syncNow);
  phone.services.clock.advanceBy(1000);
  await pressButton('Save');
  return phone.eventStore.getState();
}

test('merges a change to another field that arrives while the editor is open', async () => {
  const change = { date: '2024-08-16', rojIndex: 2, notes: 'From the other phone' };

  expect(await editTitleWhileSyncing(change)).toMatchObject({
    events: [{ ...change, title: 'Rustom Mama' }],
    pendingRecords: [],
    conflictCopies: [],
  });
});

test('keeps a change to the same field as a conflict copy', async () => {
  expect(await editTitleWhileSyncing({ title: 'Rusi' })).toMatchObject({
    events: [{ title: 'Rustom Mama' }],
    conflictCopies: [{ title: 'Rusi' }],
  });
});

test('reminds of a changed observance date on the other phone', async () => {
  const { phone, otherPhone } = await launchTwoPhones();

  await pressButton('Dasmu');
  await pickValue(phone.services, /^Date:/, '2024-08-26');
  await pressButton('Save');
  await otherPhone.runBackgroundFetch();

  const fireTimesMs = otherPhone.services.pushGateway.listPending().map(({ fireAtMs }) => fireAtMs);
  expect(fireTimesMs).toContain(Date.parse('2024-08-26T08:00:00+05:30'));
  expect(fireTimesMs).not.toContain(Date.parse('2024-08-24T08:00:00+05:30'));
});
