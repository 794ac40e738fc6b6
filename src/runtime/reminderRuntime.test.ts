import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildEvent } from '../../dev/sampleEvents';
import { seedStorage } from '../../dev/seedStorage';
import { expectFireTimes } from '../../tests/support/reminderPlan';
import { MINUTE_MS } from '../features/calendar/durations';
import { createAppRuntime } from './createAppRuntime';

async function createRuntime() {
  const services = createFakeServices();
  await seedStorage(services, {
    events: [buildEvent({ date: '2024-08-20', repeat: 'none', reminders: [0] })],
  });
  return createAppRuntime(services);
}

function flushPromises() {
  return new Promise(resolve => setTimeout(resolve));
}

test('schedules from a background fetch, with no UI', async () => {
  const { runBackgroundFetch, services } = await createRuntime();

  await runBackgroundFetch();

  expectFireTimes(services.pushGateway.listPending(), ['2024-08-20T08:00+05:30']);
});

test('follows a change of zone while the app is open', async () => {
  const { loadState, startForegroundTasks, services } = await createRuntime();
  await loadState();
  startForegroundTasks();
  await flushPromises();

  services.deviceSettings.state.timeZone = 'Europe/London';
  services.clock.advanceBy(MINUTE_MS);
  await flushPromises();

  expectFireTimes(services.pushGateway.listPending(), ['2024-08-20T08:00+01:00']);
});
