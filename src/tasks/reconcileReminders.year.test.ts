import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import fc from 'fast-check';
import { buildSampleEvents } from '../../dev/sampleEvents';
import { LONDON } from '../../tests/support/cities';
import { launchReminders, startReminders } from '../../tests/support/reminderPhone';
import { DAY_MS, HOUR_MS } from '../features/calendar/durations';
import { convertToInstantMs, getLocalDate, getMinuteOfDay } from '../features/calendar/timeZone';
import { listOccurrenceDates } from '../features/events/recurrence';
import { RENEWAL_NOTICE_ID } from '../features/reminders/notificationContent';
import { GAH_IDS } from '../types/times';

dayjs.extend(utc);
dayjs.extend(timezone);

const START_MS = Date.parse('2026-01-01T00:00Z');
const END_MS = Date.parse('2027-01-01T00:00Z');
const EVENTS = buildSampleEvents(200);

/** The phone is in London for both DST changes, on 29 March and 25 October. */
const TIME_ZONE_CHANGES = [
  ['2026-02-03T05:00Z', 'Asia/Kolkata'],
  ['2026-02-20T05:00Z', 'Europe/London'],
  ['2026-05-04T10:00Z', 'America/Los_Angeles'],
  ['2026-05-18T22:00Z', 'Europe/London'],
  ['2026-08-10T12:00Z', 'Australia/Sydney'],
  ['2026-08-31T12:00Z', 'Europe/London'],
  ['2026-11-12T09:30Z', 'America/Toronto'],
  ['2026-11-26T11:00Z', 'Europe/London'],
].map(([arrival, timeZone]) => ({ atMs: Date.parse(arrival), timeZone }));

function listExpectedReminders() {
  return EVENTS.flatMap(event =>
    listOccurrenceDates(event, { startDate: '2026-01-01', endDate: '2027-02-01' }).flatMap(date =>
      event.reminders.map(minutesBefore => ({
        key: `${event.id}:${date}`,
        londonMs: dayjs
          .tz(`${date} ${event.time ?? '08:00'}`, LONDON.timeZone)
          .subtract(minutesBefore, 'minute')
          .valueOf(),
      })),
    ),
  ).filter(({ londonMs }) => londonMs > START_MS && londonMs < END_MS);
}

/** Returns a function that gives each key a fixed, seeded delay of at most `maxDelayMs`. */
function createDelaySource(maxDelayMs) {
  const delaysMs = fc.sample(fc.nat(maxDelayMs), { seed: 1396, numRuns: 10_000, unbiased: true });
  const delayMsByKey = new Map();
  return function getDelayMs(key) {
    if (!delayMsByKey.has(key)) {
      delayMsByKey.set(key, delaysMs[delayMsByKey.size]);
    }
    return delayMsByKey.get(key);
  };
}

/** On iOS a pending trigger keeps its wall-clock time. The app is not told until it next runs. */
function changeTimeZone({ deviceSettings, pushGateway }, timeZone, platform) {
  const previousZone = deviceSettings.state.timeZone;
  deviceSettings.state.timeZone = timeZone;
  for (const notification of platform === 'iOS' ? pushGateway.listPending() : []) {
    const { fireAtMs } = notification;
    notification.fireAtMs = convertToInstantMs(
      getLocalDate(fireAtMs, previousZone),
      getMinuteOfDay(fireAtMs, previousZone),
      timeZone,
    );
  }
}

/** Runs a discrete-event simulation: each step performs the soonest delivery, zone change, fetch or launch. */
async function simulateYear({ platform, hasBackgroundFetch }) {
  let phone = await launchReminders({
    now: new Date(START_MS).toISOString(),
    timeZone: LONDON.timeZone,
    settings: { city: LONDON, gahAlertIds: GAH_IDS },
    events: EVENTS,
  });
  const { services, clock, pushGateway } = phone;
  const getDeliveryDelayMs = createDelaySource(HOUR_MS);
  const getLaunchDelayMs = createDelaySource(12 * HOUR_MS);
  const actions = new Set(
    TIME_ZONE_CHANGES.map(({ atMs, timeZone }) => ({
      atMs,
      runAction: () => changeTimeZone(services, timeZone, platform),
    })),
  );
  const getFetchDelayMs = createDelaySource(DAY_MS);
  for (let dayMs = START_MS; hasBackgroundFetch && dayMs < END_MS; dayMs += DAY_MS) {
    actions.add({
      atMs: dayMs + getFetchDelayMs(dayMs),
      runAction: () => phone.reminders.refreshReminders('backgroundFetch'),
    });
  }

  function deliverNotification(id) {
    pushGateway.fireNotification(id);
    if (id === RENEWAL_NOTICE_ID && !hasBackgroundFetch) {
      const atMs = clock.getNowMs() + getLaunchDelayMs(clock.getNowMs());
      actions.add({ atMs, runAction: async () => (phone = await startReminders(services)) });
    }
  }

  let maxPendingCount = 0;
  for (;;) {
    const deliveries = pushGateway.listPending().map(({ id, fireAtMs }) => ({
      atMs: fireAtMs + getDeliveryDelayMs(id),
      runAction: () => deliverNotification(id),
    }));
    const [action] = [...actions, ...deliveries].sort((first, second) => first.atMs - second.atMs);
    if (!action || action.atMs >= END_MS) {
      return { delivered: pushGateway.delivered, maxPendingCount };
    }
    actions.delete(action);
    clock.setNowMs(Math.max(action.atMs, clock.getNowMs()));
    await action.runAction();
    maxPendingCount = Math.max(maxPendingCount, pushGateway.pending.size);
  }
}

describe.each([
  { platform: 'Android', hasBackgroundFetch: true },
  { platform: 'Android', hasBackgroundFetch: false },
  { platform: 'iOS', hasBackgroundFetch: true },
  { platform: 'iOS', hasBackgroundFetch: false },
])('a year with 200 events and all Gah alerts on $platform, daily fetch: $hasBackgroundFetch', options => {
  let result;
  beforeAll(async () => {
    result = await simulateYear(options);
  });

  test('delivers every event reminder exactly once', () => {
    const ids = result.delivered
      .filter(({ payload }) => payload.url.startsWith('divo://event/'))
      .map(({ id }) => id);
    const occurrenceKeys = ids.map(id => id.split(':', 2).join(':'));

    expect(new Set(ids).size).toBe(ids.length);
    expect(occurrenceKeys.sort()).toEqual(
      listExpectedReminders()
        .map(({ key }) => key)
        .sort(),
    );
  });

  test('never has more than 50 notifications pending', () => {
    expect(result.maxPendingCount).toBe(50);
  });

  test('asks the user to open the app only when there is no background fetch', () => {
    expect(result.delivered.some(({ id }) => id === RENEWAL_NOTICE_ID)).toBe(!options.hasBackgroundFetch);
  });
});
