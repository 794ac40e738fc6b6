import { buildEvent } from '../../../dev/sampleEvents';
import { TROMSO } from '../../../tests/support/cities';
import { buildFestivalSettings, buildPlan, expectFireTimes } from '../../../tests/support/reminderPlan';
import { FIRE_TEMPLES } from '../../data/fireTemples';

function buildOneOffEvent(overrides) {
  return buildEvent({ type: 'custom', repeat: 'none', date: '2024-08-20', reminders: [0], ...overrides });
}

test('plans nothing with the default settings', () => {
  expect(buildPlan()).toEqual([]);
});

describe('events', () => {
  test('reminds of a birthday from 1950 the evening before and that morning', () => {
    const event = buildEvent({ date: '1950-08-20', repeat: 'yearlyGregorian', reminders: [780, 0] });

    expectFireTimes(buildPlan({ events: [event] }), ['2024-08-19T19:00+05:30', '2024-08-20T08:00+05:30']);
  });

  test('plans nothing for a past date', () => {
    expect(buildPlan({ events: [buildOneOffEvent({ date: '2024-08-15' })] })).toEqual([]);
  });

  test('looks 366 days ahead', () => {
    const events = ['2025-08-16', '2025-08-17'].map(date => buildOneOffEvent({ date }));

    expectFireTimes(buildPlan({ events }), ['2025-08-16T08:00+05:30']);
  });

  test('finds a reminder whose occurrence is beyond the lookahead', () => {
    const event = buildOneOffEvent({ date: '2026-01-01', reminders: [365 * 24 * 60] });

    expectFireTimes(buildPlan({ events: [event] }), ['2025-01-01T08:00+05:30']);
  });

  test.each([
    ['Pacific/Honolulu', '2026-08-15T08:00-10:00'],
    ['Pacific/Auckland', '2026-08-15T08:00+12:00'],
  ])(
    'fires an all-day reminder in the zone of the phone (%s), not of the city',
    (timeZone, expectedInstant) => {
      const events = [buildOneOffEvent({ date: '2026-08-15' })];

      expectFireTimes(buildPlan({ now: '2026-08-01T00:00Z', timeZone, events }), [expectedInstant]);
    },
  );

  test.each([
    ['2024-10-27', '2024-10-26T19:00+01:00'],
    ['2025-03-30', '2025-03-29T19:00Z'],
  ])('keeps the evening before at 19:00 across the DST change of %s', (date, expectedInstant) => {
    const events = [buildOneOffEvent({ date, reminders: [780] })];

    expectFireTimes(buildPlan({ timeZone: 'Europe/London', events }), [expectedInstant]);
  });

  test.each([
    ['no zone', null, '2024-08-20T17:30-04:00'],
    ['its own zone', 'Asia/Kolkata', '2024-08-20T17:30+05:30'],
    ['a zone that Intl does not know', 'Mars/Olympus', '2024-08-20T17:30-04:00'],
  ])('counts back from the time of an event with %s', (_, timeZone, expectedInstant) => {
    const events = [buildOneOffEvent({ time: '18:30', timeZone, reminders: [60] })];

    expectFireTimes(buildPlan({ timeZone: 'America/Toronto', events }), [expectedInstant]);
  });

  test('does not move an event when the reckoning setting changes', () => {
    const events = [buildEvent({ date: '2023-08-21', reminders: [0] })];

    expectFireTimes(buildPlan({ settings: { reckoning: 'kadmi' }, events }), ['2024-08-20T08:00+05:30']);
  });
});

describe('remembrances', () => {
  const death = { type: 'remembrance', date: '2024-08-15', reminders: [0] };

  test('starts with a ceremony, not with the day of death', () => {
    const [firstNotification] = buildPlan({ now: '2024-08-15T07:00+05:30', events: [buildEvent(death)] });

    expect(firstNotification.payload.body).toContain('Sarosh');
  });

  test('follows a changed observance date', () => {
    const plan = buildPlan({
      events: [buildEvent({ ...death, observanceDateOverrides: { dasmu: '2024-08-26' } })],
    });

    expectFireTimes(
      plan.filter(({ payload }) => payload.body.includes('Dasmu')),
      ['2024-08-26T08:00+05:30'],
    );
  });
});

describe('festivals', () => {
  const now = '2024-09-01T10:00+05:30';
  const kadmiTempleId = FIRE_TEMPLES.find(({ name }) => name === 'Dadyseth Atash Behram').id;

  test.each([
    ['shenshai', '2025-08-15'],
    ['kadmi', '2025-07-16'],
    ['fasli', '2025-03-21'],
  ])('reminds of Navroze in the %s reckoning', (reckoning, expectedDate) => {
    const settings = { ...buildFestivalSettings('navroze'), reckoning };

    expectFireTimes(buildPlan({ now, settings }), [`${expectedDate}T08:00+05:30`]);
  });

  test.each([
    [10, '2025-08-05'],
    [18, '2025-08-04'],
  ])('reminds once, at the start of %i days of Muktad', (muktadDayCount, expectedDate) => {
    const settings = { ...buildFestivalSettings('muktad'), muktadDayCount };

    expectFireTimes(buildPlan({ now, settings }), [`${expectedDate}T08:00+05:30`]);
  });

  test('reminds of a Roj with no Parab in each Mah', () => {
    expect(buildPlan({ settings: buildFestivalSettings('sarosh-roj') })).toHaveLength(12);
  });

  test('reminds once for a Parab whose Roj also reminds in each Mah', () => {
    const festivalReminders = ['adar-roj', 'parab-adar'].flatMap(
      id => buildFestivalSettings(id).festivalReminders,
    );

    const plan = buildPlan({ now: '2025-04-01T10:00+05:30', settings: { festivalReminders } });

    expect(plan.slice(0, 2).map(({ id }) => id)).toEqual([
      'parab-adar:2025-04-20:0',
      'adar-roj:2025-05-20:0',
    ]);
  });

  test('reminds of a followed temple at the default lead time, in its own reckoning', () => {
    const settings = { followedTempleIds: [kadmiTempleId], defaultReminderMinutes: 1440 };

    expectFireTimes(buildPlan({ settings }), ['2025-07-31T08:00+05:30']);
  });

  test('ignores the reminder of an unknown festival', () => {
    expect(buildPlan({ settings: buildFestivalSettings('unknown') })).toEqual([]);
  });
});

describe('Gah alerts', () => {
  test('fires at the sun times of the city, whatever the zone of the phone', () => {
    const plan = buildPlan({
      timeZone: 'America/Los_Angeles',
      settings: { gahAlertIds: ['rapithwin', 'aiwisruthrem'] },
    });

    expectFireTimes(plan.slice(0, 2), ['2024-08-15T12:43+05:30', '2024-08-15T19:06+05:30']);
  });

  test('resumes after the polar night', () => {
    const [firstAlert] = buildPlan({
      now: '2026-12-21T12:00Z',
      settings: { city: TROMSO, gahAlertIds: ['havan'] },
    });

    expect(new Date(firstAlert.fireAtMs).toISOString()).toMatch(/^2027-01-1[56]/);
  });
});
