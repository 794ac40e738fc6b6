import { buildEvent } from '../../../dev/sampleEvents';
import { buildPlan, expectFireTimes } from '../../../tests/support/reminderPlan';

describe('a ceremony at dawn', () => {
  function planChaharum(overrides) {
    const events = [buildEvent({ type: 'remembrance', date: '2024-08-15', ...overrides })];
    return buildPlan({ events }).filter(({ payload }) => payload.body.includes('Chaharum'));
  }

  test.each([
    { reminders: [10_080, 0] },
    { reminders: [10_080, 780, 0] },
    { reminders: [60], time: '15:00' },
  ])('reminds the evening before, and not after dawn, with %j', overrides => {
    expectFireTimes(planChaharum(overrides), ['2024-08-17T19:00+05:30']);
  });

  test('keeps an earlier reminder', () => {
    expectFireTimes(planChaharum({ reminders: [1440] }), [
      '2024-08-17T08:00+05:30',
      '2024-08-17T19:00+05:30',
    ]);
  });
});

describe('a remembrance in Mumbai, on a phone in Toronto', () => {
  function planCeremony(name, ceremonyDetails = {}) {
    const fields = { type: 'remembrance', date: '2024-08-15', timeZone: 'Asia/Kolkata', reminders: [780, 0] };
    const plan = buildPlan({
      events: [buildEvent({ ...fields, ceremonyDetails })],
      timeZone: 'America/Toronto',
    });
    return plan.filter(({ payload }) => payload.body.includes(name));
  }

  test('reminds of the dawn Uthamna on the evening before in Mumbai', () => {
    expectFireTimes(planCeremony('Uthamna before dawn'), ['2024-08-17T19:00+05:30']);
  });

  test('reminds of a timed ceremony only before it', () => {
    expectFireTimes(planCeremony('Dasmu', { dasmu: { time: '10:00' } }), ['2024-08-23T19:00-04:00']);
  });

  test("reminds of a ceremony that has no time by the phone's clock", () => {
    expectFireTimes(planCeremony('Dasmu'), ['2024-08-23T19:00-04:00', '2024-08-24T08:00-04:00']);
  });
});

describe.each(['birthday', 'remembrance'])('a %s that is stored with a time', type => {
  test.each([
    ['03:30', [60], '2024-08-19T19:00+05:30'],
    ['03:30', [120, 60, 0], '2024-08-19T19:00+05:30'],
    ['23:30', [60], '2024-08-20T19:00+05:30'],
    ['15:00', [60], '2024-08-20T14:00+05:30'],
  ])('of %s, with the lead times %j, reminds at %s', (time, reminders, expectedInstant) => {
    const event = buildEvent({ type, date: '2021-08-21', repeat: 'yearlyParsi', time, reminders });

    expectFireTimes(buildPlan({ events: [event] }), [expectedInstant]);
  });
});

test('keeps the early reminder of a ceremony that has its own time', () => {
  const event = buildEvent({
    type: 'custom',
    date: '2024-08-20',
    repeat: 'none',
    time: '06:30',
    reminders: [60],
  });

  expectFireTimes(buildPlan({ events: [event] }), ['2024-08-20T05:30+05:30']);
});
