import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildEvent } from '../../dev/sampleEvents';
import { seedStorage } from '../../dev/seedStorage';
import { startReminders } from '../../tests/support/reminderPhone';
import { HOUR_MS, MINUTE_MS } from '../features/calendar/durations';
import { addDays } from '../features/calendar/isoDate';
import { GAH_IDS } from '../types/times';

const DUE_MS = Date.parse('2024-08-20T08:00+05:30');

function buildOneOffEvent(date) {
  return buildEvent({ type: 'custom', date, repeat: 'none', reminders: [0] });
}

const EVENT = buildOneOffEvent('2024-08-20');

async function launchOnAndroid(seed = { events: [EVENT] }) {
  const services = createFakeServices();
  services.pushGateway.needsBackupAlarm = true;
  await seedStorage(services, seed);
  return startReminders(services);
}

/** No trigger fires meanwhile, as if notifee had lost each one. */
function fireAlarmInNewProcess({ services, clock, backgroundScheduler }) {
  clock.setNowMs(backgroundScheduler.state.runAtMs);
  backgroundScheduler.state.runAtMs = null;
  return startReminders(services);
}

test('sets the alarm one minute after the next reminder', async () => {
  const { backgroundScheduler } = await launchOnAndroid();

  expect(backgroundScheduler.state.runAtMs).toBe(DUE_MS + MINUTE_MS);
});

test('sets no alarm when there is no reminder', async () => {
  const { backgroundScheduler } = await launchOnAndroid({});

  expect(backgroundScheduler.state.runAtMs).toBeNull();
});

test('displays a lost reminder once, under the id of its trigger', async () => {
  const phone = await launchOnAndroid();
  const [{ id, payload }] = phone.pushGateway.listPending();

  await fireAlarmInNewProcess(phone);
  phone.pushGateway.fireDueNotifications();
  await startReminders(phone.services);

  expect(phone.pushGateway.delivered).toMatchObject([{ id, payload }]);
});

test('does not display a reminder that the system delivered', async () => {
  const phone = await launchOnAndroid();
  phone.clock.setNowMs(DUE_MS);
  phone.pushGateway.fireDueNotifications();

  await fireAlarmInNewProcess(phone);

  expect(phone.pushGateway.delivered).toHaveLength(1);
});

test('does not schedule a displayed reminder again after travel westward', async () => {
  const phone = await fireAlarmInNewProcess(await launchOnAndroid());
  phone.deviceSettings.state.timeZone = 'Europe/London';

  await startReminders(phone.services);

  expect(phone.pushGateway.listPending()).toEqual([]);
});

test('does not display the lost reminder of a deleted event', async () => {
  const phone = await launchOnAndroid();
  await phone.eventStore.deleteEvents([EVENT.id]);

  await fireAlarmInNewProcess(phone);

  expect(phone.pushGateway.delivered).toEqual([]);
});

test('retries a failed display on the next run', async () => {
  const phone = await launchOnAndroid();
  jest.spyOn(phone.pushGateway, 'display').mockRejectedValueOnce(new Error('Simulated failure'));
  await fireAlarmInNewProcess(phone);

  await startReminders(phone.services);

  expect(phone.pushGateway.delivered).toHaveLength(1);
});

test('sets the next alarm although the run fails', async () => {
  const phone = await launchOnAndroid({ events: [EVENT, buildOneOffEvent('2024-08-21')] });
  jest.spyOn(phone.pushGateway, 'listPendingIds').mockRejectedValueOnce(new Error('Simulated failure'));

  await fireAlarmInNewProcess(phone).catch(() => new Promise(resolve => setImmediate(resolve)));

  expect(phone.backgroundScheduler.state.runAtMs).toBe(Date.parse('2024-08-21T08:01+05:30'));
});

test('displays only the alert of the current Gah when the alarm is hours late', async () => {
  const phone = await launchOnAndroid({ settings: { gahAlertIds: GAH_IDS } });
  phone.clock.advanceBy(8 * HOUR_MS);

  await startReminders(phone.services);

  expect(phone.pushGateway.delivered).toMatchObject([{ payload: { title: 'Uzirin Geh' } }]);
});

test.each([
  [
    'more reminders than can be pending',
    Array.from({ length: 70 }, (_, index) => addDays('2024-08-20', index)),
  ],
  ['a reminder beyond the lookahead', ['2027-08-20']],
])('delivers %s from alarms alone', async (_, dates) => {
  const phone = await launchOnAndroid({ events: dates.map(buildOneOffEvent) });

  while (phone.backgroundScheduler.state.runAtMs !== null) {
    await fireAlarmInNewProcess(phone);
  }

  expect(phone.pushGateway.delivered).toHaveLength(dates.length);
});
