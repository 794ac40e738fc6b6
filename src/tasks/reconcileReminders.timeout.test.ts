import { buildEvent } from '../../dev/sampleEvents';
import { launchReminders } from '../../tests/support/reminderPhone';
import { expectFireTimes } from '../../tests/support/reminderPlan';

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

  expectFireTimes(pushGateway.listPending(), ['2024-08-20T08:00+05:30']);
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
