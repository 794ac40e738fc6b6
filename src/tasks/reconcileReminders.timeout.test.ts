import { buildEvent } from '../../dev/sampleEvents';
import { launchReminders, startReminders } from '../../tests/support/reminderPhone';
import { expectFireTimes } from '../../tests/support/reminderPlan';

const DUE_MS = Date.parse('2024-08-20T08:00+05:30');
const EVENT = buildEvent({ type: 'custom', date: '2024-08-20', repeat: 'none', reminders: [780, 0] });

/** Android ends a headless task after this time. */
const HEADLESS_TIMEOUT_MS = 30_000;

async function runUntilTimeout(phone) {
  phone.reconcileReminders().catch(() => {});
  await jest.advanceTimersByTimeAsync(HEADLESS_TIMEOUT_MS);
}

async function saveWithUnsettledCall(method) {
  const phone = await launchReminders();
  jest.spyOn(phone.pushGateway, method).mockReturnValueOnce(new Promise(() => {}));
  await phone.eventStore.saveEvents([EVENT]);
  await runUntilTimeout(phone);
  return phone;
}

beforeEach(() => jest.useFakeTimers());

test('schedules the other reminders when one call never settles', async () => {
  const { pushGateway } = await saveWithUnsettledCall('schedule');

  expectFireTimes(pushGateway.listPending(), [DUE_MS]);
});

describe.each(['schedule', 'listPendingIds', 'getPermission'])('when a call to %s never settles', method => {
  test('reports the failure', async () => {
    const { reminders } = await saveWithUnsettledCall(method);

    expect(reminders.lastRunStore.getState().hasFailed).toBe(true);
  });

  test('schedules every reminder on the next run', async () => {
    const phone = await saveWithUnsettledCall(method);

    await runUntilTimeout(phone);

    expect(phone.pushGateway.listPending()).toHaveLength(2);
  });
});

test('does not repeat a delivery after a kill that followed scheduling', async () => {
  const phone = await launchReminders();
  const { schedule } = phone.pushGateway;
  await phone.eventStore.saveEvents([{ ...EVENT, reminders: [0] }]);
  await new Promise(resolveScheduled => {
    jest.spyOn(phone.pushGateway, 'schedule').mockImplementationOnce((...args) => {
      resolveScheduled(schedule(...args));
      return new Promise(() => {});
    });
    phone.reconcileReminders();
  });
  phone.clock.setNowMs(DUE_MS);
  phone.pushGateway.fireDueNotifications();
  phone.deviceSettings.state.timeZone = 'Europe/London';

  await startReminders(phone.services);

  expect(phone.pushGateway.listPending()).toEqual([]);
});
