import { buildEvent } from '../../dev/sampleEvents';
import { launchReminders, startReminders } from '../../tests/support/reminderPhone';
import { expectFireTimes } from '../../tests/support/reminderPlan';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../features/calendar/durations';
import { addDays } from '../features/calendar/isoDate';
import { GAH_IDS } from '../types/times';

const DUE_MS = Date.parse('2024-08-20T08:00+05:30');

function buildOneOffEvent(overrides) {
  return buildEvent({ date: '2024-08-20', repeat: 'none', reminders: [0], ...overrides });
}

const event = buildOneOffEvent();
const fortyEvents = Array.from({ length: 40 }, (_, index) =>
  buildOneOffEvent({ date: addDays('2024-08-20', index * 3), reminders: [1440, 780, 0] }),
);

/** Schedules the reminder of `event`, and then moves the clock to `offsetMs` after it is due. */
async function launchAndAdvanceClock(offsetMs) {
  const phone = await launchReminders({ events: [event] });
  phone.clock.setNowMs(DUE_MS + offsetMs);
  phone.pushGateway.calls.length = 0;
  return phone;
}

function changeTimeZone(phone, timeZone) {
  phone.deviceSettings.state.timeZone = timeZone;
  return phone.reconcileReminders();
}

describe('changes', () => {
  test('makes no call when nothing has changed', async () => {
    const phone = await launchReminders({ settings: { gahAlertIds: GAH_IDS }, events: fortyEvents });
    phone.pushGateway.calls.length = 0;
    const setMany = jest.spyOn(phone.storage, 'setMany');

    for (let runIndex = 0; runIndex < 20; runIndex++) {
      phone.clock.advanceBy(MINUTE_MS);
      await phone.reconcileReminders();
    }

    expect(phone.pushGateway.calls).toEqual([]);
    expect(setMany).not.toHaveBeenCalled();
  });

  test.each([
    [0, 0],
    [60, 19],
  ])('keeps the soonest of 120 reminders pending after %i days', async (dayCount, firstEventIndex) => {
    const phone = await launchReminders({ events: fortyEvents });

    phone.clock.advanceBy(dayCount * DAY_MS);
    phone.pushGateway.fireDueNotifications();
    await phone.reconcileReminders();

    const urls = phone.pushGateway.listPending().map(({ payload }) => payload.url);
    const expectedUrls = fortyEvents
      .slice(firstEventIndex)
      .flatMap(({ id }) => Array(3).fill(`divo://event/${id}`));
    expect(urls).toHaveLength(50);
    expect(urls.filter(url => url !== 'divo://today')).toEqual(expectedUrls.slice(0, 49));
  });

  test('reschedules only the reminder whose text changed', async () => {
    const phone = await launchReminders({ events: [event, buildOneOffEvent()] });
    phone.pushGateway.calls.length = 0;

    await phone.eventStore.saveEvents([{ ...event, title: 'Freny' }]);
    await phone.reconcileReminders();

    const { id } = phone.pushGateway.listPending().find(({ payload }) => payload.title === 'Freny');
    expect(phone.pushGateway.calls).toEqual([{ method: 'schedule', id }]);
  });

  test('reminds again when an event moves to later in the day after its reminder', async () => {
    const phone = await launchReminders({ events: [{ ...event, time: '08:00' }] });
    phone.clock.setNowMs(DUE_MS);
    phone.pushGateway.fireDueNotifications();

    await phone.eventStore.saveEvents([{ ...event, time: '18:00' }]);
    await phone.reconcileReminders();

    expectFireTimes(phone.pushGateway.listPending(), ['2024-08-20T18:00+05:30']);
  });

  describe.each([
    ['the master switch', (phone, isOn) => phone.settingsStore.updateState({ notificationsEnabled: isOn })],
    ['the permission', (phone, isOn) => (phone.pushGateway.state.permission = isOn ? 'granted' : 'denied')],
  ])('%s', (_, setEnabled) => {
    test('cancels the reminders when it is turned off', async () => {
      const phone = await launchReminders({ events: [event] });

      await setEnabled(phone, false);
      await phone.reconcileReminders();

      expect(phone.pushGateway.listPending()).toEqual([]);
    });

    test('schedules the reminders when it is turned on again', async () => {
      const phone = await launchReminders({ events: [event] });
      await setEnabled(phone, false);
      await phone.reconcileReminders();

      await setEnabled(phone, true);
      await phone.reconcileReminders();

      expectFireTimes(phone.pushGateway.listPending(), [DUE_MS]);
    });
  });
});

describe('cold start', () => {
  test('schedules again after the pending list was emptied', async () => {
    const { services, pushGateway } = await launchReminders({ events: [event] });
    pushGateway.pending.clear();

    await startReminders(services);

    expectFireTimes(pushGateway.listPending(), [DUE_MS]);
  });

  test('reschedules a reminder that the system still lists', async () => {
    const { services, pushGateway } = await launchAndAdvanceClock(-HOUR_MS);

    await startReminders(services);

    expect(pushGateway.calls).toMatchObject([{ method: 'schedule' }]);
  });

  test('does not reschedule a reminder that is 5 seconds late', async () => {
    const { services, pushGateway } = await launchAndAdvanceClock(5000);

    await startReminders(services);

    expect(pushGateway.calls).toEqual([]);
  });

  test('fires in one minute a reminder that a force-stop lost hours ago', async () => {
    const { services, pushGateway } = await launchAndAdvanceClock(4 * HOUR_MS);

    await startReminders(services);

    expectFireTimes(pushGateway.listPending(), ['2024-08-20T12:01+05:30']);
  });

  test('schedules again when the log is corrupt', async () => {
    const { services, pushGateway, storage } = await launchAndAdvanceClock(-HOUR_MS);
    storage.entries.set(
      'notificationLog',
      '{"version":1,"data":{"notifications":[{}],"deliveredReminders":[]}}',
    );

    await startReminders(services);

    expect(pushGateway.calls).toMatchObject([{ method: 'schedule' }]);
  });
});

describe('late delivery', () => {
  test.each([-30_000, 5000, 23 * HOUR_MS])(
    'does not reschedule a pending reminder %i ms after it is due',
    async offsetMs => {
      const phone = await launchAndAdvanceClock(offsetMs);

      await phone.reconcileReminders();

      expect(phone.pushGateway.calls).toEqual([]);
    },
  );

  test('cancels a late reminder whose event was deleted', async () => {
    const phone = await launchAndAdvanceClock(5000);

    await phone.eventStore.deleteEvents([event.id]);
    await phone.reconcileReminders();

    expect(phone.pushGateway.listPending()).toEqual([]);
  });

  test('cancels a reminder that is more than 24 hours late', async () => {
    const phone = await launchAndAdvanceClock(25 * HOUR_MS);

    await phone.reconcileReminders();

    expect(phone.pushGateway.listPending()).toEqual([]);
  });
});

describe('travel', () => {
  test('delivers once when the phone changes zone eastward past 08:00', async () => {
    const phone = await launchAndAdvanceClock(-HOUR_MS);

    await changeTimeZone(phone, 'Asia/Singapore');
    phone.clock.advanceBy(MINUTE_MS);
    phone.pushGateway.fireDueNotifications();
    await changeTimeZone(phone, 'Asia/Kolkata');

    expect(phone.pushGateway.delivered).toHaveLength(1);
    expect(phone.pushGateway.listPending()).toEqual([]);
  });

  test('does not deliver again when the phone changes zone westward and restarts', async () => {
    const phone = await launchAndAdvanceClock(0);
    phone.pushGateway.fireDueNotifications();

    await changeTimeZone(phone, 'Europe/London');
    await startReminders(phone.services);

    expect(phone.pushGateway.calls).toEqual([]);
  });

  test('reschedules a reminder whose instant is unchanged, because iOS moves its trigger', async () => {
    const phone = await launchReminders({ events: [{ ...event, time: '08:00', timeZone: 'Asia/Kolkata' }] });
    phone.pushGateway.calls.length = 0;

    await changeTimeZone(phone, 'Europe/London');

    expect(phone.pushGateway.calls).toMatchObject([{ method: 'schedule' }]);
  });

  test('uses the zone of the city when Intl does not know that of the phone', async () => {
    const { pushGateway } = await launchReminders({ timeZone: 'Mars/Olympus', events: [event] });

    expectFireTimes(pushGateway.listPending(), [DUE_MS]);
  });
});

describe('failures', () => {
  test('schedules the other reminders when one fails', async () => {
    const phone = await launchReminders();
    jest.spyOn(phone.pushGateway, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));
    await phone.eventStore.saveEvents([{ ...event, reminders: [780, 0] }]);

    await expect(phone.reconcileReminders()).rejects.toThrow('Simulated failure');

    expectFireTimes(phone.pushGateway.listPending(), [DUE_MS]);
  });

  test('rejects when a change of text fails', async () => {
    const phone = await launchReminders({ events: [event] });
    jest.spyOn(phone.pushGateway, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));
    await phone.eventStore.saveEvents([{ ...event, title: 'Freny' }]);

    await expect(phone.reconcileReminders()).rejects.toThrow();
  });

  test('retries a failed change of text on the next run', async () => {
    const phone = await launchReminders({ events: [event] });
    jest.spyOn(phone.pushGateway, 'schedule').mockRejectedValueOnce(new Error('Simulated failure'));
    await phone.eventStore.saveEvents([{ ...event, title: 'Freny' }]);
    await phone.reconcileReminders().catch(() => {});

    await phone.reconcileReminders();

    expect(phone.pushGateway.listPending()).toMatchObject([{ payload: { title: 'Freny' } }]);
  });

  test('rejects when the log cannot be written', async () => {
    const phone = await launchReminders();
    await phone.eventStore.saveEvents([event]);
    phone.storage.failures.write = true;

    await expect(phone.reconcileReminders()).rejects.toThrow('storage write failure');
  });

  test('keeps a late reminder across a restart although the log could not be written', async () => {
    const phone = await launchReminders();
    await phone.eventStore.saveEvents([event]);
    phone.storage.failures.write = true;
    await phone.reconcileReminders().catch(() => {});
    phone.storage.failures.write = false;
    phone.clock.setNowMs(DUE_MS + MINUTE_MS);

    await startReminders(phone.services);

    expectFireTimes(phone.pushGateway.listPending(), ['2024-08-20T08:02+05:30']);
  });
});
