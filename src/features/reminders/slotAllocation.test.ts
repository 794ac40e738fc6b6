import fc from 'fast-check';
import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import {
  buildFestivalSettings,
  buildPlan,
  buildPlanWithNotice,
  expectFireTimes,
} from '../../../tests/support/reminderPlan';
import { GAH_IDS } from '../../types/times';
import { serializeMinuteOfDay } from '../calendar/clockTime';
import { addDays } from '../calendar/isoDate';
import { getMinuteOfDay } from '../calendar/timeZone';

const ALL_GAH_ALERTS = { gahAlertIds: GAH_IDS };
const isNotice = ({ payload }) => payload.title.startsWith('Open Divo');
const isGahAlert = ({ payload }) => payload.channel === 'gahAlerts';
const listReminderIds = notifications => notifications.flatMap(({ reminderIds }) => reminderIds).sort();

/** Builds one-off events, by default on successive days from 1 September 2024. */
function buildEvents(eventCount, getOverrides = () => ({})) {
  return Array.from({ length: eventCount }, (_, index) =>
    buildEvent({
      repeat: 'none',
      date: addDays('2024-09-01', index),
      reminders: [0],
      ...getOverrides(index),
    }),
  );
}

test('adds no notice when exactly 50 reminders exist', () => {
  const plan = buildPlanWithNotice({ events: buildEvents(50) });

  expect(plan).toHaveLength(50);
  expect(plan.filter(isNotice)).toEqual([]);
});

test('puts the notice 24 hours before the first omitted reminder', () => {
  const plan = buildPlanWithNotice({ events: buildEvents(51) });

  expect(listReminderIds(plan)).toHaveLength(49);
  expectFireTimes(plan.filter(isNotice), ['2024-10-19T08:00+05:30']);
});

test.each([
  ['a yearly event', { events: [buildEvent({ reminders: [0] })] }],
  ['an event in three years', { events: buildEvents(1, () => ({ date: '2027-08-15' })) }],
  ['a festival', { settings: buildFestivalSettings('navroze') }],
])('puts the notice on the last full day of the lookahead for %s', (_, options) => {
  expectFireTimes(buildPlanWithNotice(options).filter(isNotice), ['2025-08-15T08:00+05:30']);
});

test('adds no notice for a yearly event that has no reminder', () => {
  expect(buildPlanWithNotice({ events: [buildEvent({ reminders: [] })] })).toEqual([]);
});

test('keeps a slot for the notice when 50 reminders precede one beyond the lookahead', () => {
  const events = [...buildEvents(50), ...buildEvents(1, () => ({ date: '2027-08-15' }))];

  const plan = buildPlanWithNotice({ events });

  expect(plan).toHaveLength(50);
  expectFireTimes(plan.filter(isNotice), ['2024-10-19T08:00+05:30']);
});

test.each([
  [100, 20],
  [10, 39],
])('leaves, beside %i reminders, %i slots for Gah alerts', (eventCount, expectedAlertCount) => {
  const plan = buildPlanWithNotice({ settings: ALL_GAH_ALERTS, events: buildEvents(eventCount) });

  expect(plan).toHaveLength(50);
  expect(plan.filter(isGahAlert)).toHaveLength(expectedAlertCount);
});

describe('with 60 events and Gah alerts', () => {
  const options = { settings: ALL_GAH_ALERTS, events: buildEvents(60) };

  test('puts one notice before the last Gah alert', () => {
    const plan = buildPlanWithNotice(options);

    expect(plan.find(isNotice).fireAtMs).toBeLessThan(plan.findLast(isGahAlert).fireAtMs);
  });

  test('puts another notice 24 hours before the first omitted reminder', () => {
    expectFireTimes(buildPlanWithNotice(options).filter(isNotice).slice(1), ['2024-09-28T08:00+05:30']);
  });

  test.each(['Asia/Kolkata', 'America/Toronto'])('keeps both notices from 08:00 to 20:00 in %s', timeZone => {
    const noticeHours = ['02:00', '07:00', '13:00', '17:00', '22:00']
      .flatMap(time => buildPlanWithNotice({ ...options, timeZone, now: `2024-08-15T${time}+05:30` }))
      .filter(isNotice)
      .map(({ fireAtMs }) => getMinuteOfDay(fireAtMs, timeZone) / 60);

    expect(noticeHours.filter(hour => hour >= 8 && hour <= 20)).toHaveLength(10);
  });
});

test('puts the reminders of one instant that do not fit into a summary', () => {
  const plan = buildPlanWithNotice({ events: buildEvents(60, () => ({ date: '2024-09-01' })) });

  expect(listReminderIds(plan)).toHaveLength(60);
  expect(plan.at(-1).payload).toMatchObject({
    title: '12 reminders',
    body: `${'Rustom · Sun, 1 Sep\n'.repeat(5)}and 7 more in your Agenda`,
    url: 'divo://agenda',
  });
});

test('keeps a slot for tomorrow morning when 60 reminders are due this evening', () => {
  const plan = buildPlanWithNotice({
    events: buildEvents(60, () => ({ date: '2024-08-16', reminders: [780, 0] })),
  });

  expect(plan.length).toBeLessThanOrEqual(50);
  expect(listReminderIds(plan)).toHaveLength(120);
});

test('adds a notice for a distant reminder that follows a summary', () => {
  const plan = buildPlanWithNotice({
    events: buildEvents(600, index => ({ date: index === 0 ? '2025-08-01' : '2024-08-20' })),
  });

  expectFireTimes(plan.filter(isNotice), ['2025-07-31T08:00+05:30']);
});

test.each([
  ['10:00', 11, '2024-08-15T11:49+05:30'],
  ['10:00', 22, '2024-08-15T19:00+05:30'],
  ['21:00', 22, '2024-08-16T08:00+05:30'],
])(
  'at %s, with 60 reminders in hour %i of the same day, puts the notice at %s',
  (time, hour, expectedInstant) => {
    const events = buildEvents(60, index => ({
      date: '2024-08-15',
      time: serializeMinuteOfDay(hour * 60 + index),
    }));

    const plan = buildPlanWithNotice({ now: `2024-08-15T${time}+05:30`, events });

    expectFireTimes(plan.filter(isNotice), [expectedInstant]);
  },
);

test('keeps a prefix of the reminders that the events have when each is planned alone', () => {
  const inputs = fc.record({
    eventCount: fc.integer({ min: 1, max: 1500 }),
    now: fc
      .date({ min: new Date('2024-01-01'), max: new Date('2029-01-01'), noInvalidDate: true })
      .map(date => date.toISOString()),
    timeZone: fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Europe/London'),
  });
  const property = fc.property(inputs, ({ eventCount, ...options }) => {
    const events = buildSampleEvents(eventCount);

    const plan = buildPlanWithNotice({ ...options, events });

    const allNotifications = events.flatMap(event => buildPlan({ ...options, events: [event] }));
    const lastFireAtMs = plan.findLast(notification => !isNotice(notification)).fireAtMs;
    const expectedNotifications = allNotifications.filter(({ fireAtMs }) => fireAtMs <= lastFireAtMs);
    expect(listReminderIds(plan)).toEqual(listReminderIds(expectedNotifications));
    const omittedTimesMs = allNotifications
      .map(({ fireAtMs }) => fireAtMs)
      .filter(fireAtMs => fireAtMs > lastFireAtMs);
    expect(plan.find(isNotice)?.fireAtMs ?? Infinity).toBeLessThanOrEqual(Math.min(...omittedTimesMs));
  });

  fc.assert(property, { seed: 1394, numRuns: 40 });
});
