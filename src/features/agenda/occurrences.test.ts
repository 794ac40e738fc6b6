import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { buildDateRange } from '../calendar/isoDate';
import { buildDayAfterSunrise } from '../events/deviceDay';
import { describeFestival } from '../festivals/festivalText';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { listDayOccurrences, listUpcomingEvents } from './occurrences';

function getDay(date, events = []) {
  return listDayOccurrences(buildDateRange(date, 1), events, DEFAULT_SETTINGS)[0];
}

function listUpcomingDates(events, startDate) {
  return listUpcomingEvents(events, buildDayAfterSunrise(startDate, 'Asia/Kolkata'), 3).map(
    ({ date }) => date,
  );
}

describe('listDayOccurrences', () => {
  test('includes a day on which nothing falls', () => {
    expect(getDay('2024-08-18')).toEqual({ date: '2024-08-18', festivals: [], observances: [], events: [] });
  });

  test('separates observances from festivals', () => {
    expect(getDay('2024-08-15')).toMatchObject({
      festivals: [{ rule: { id: 'navroze' } }],
      observances: [{ rule: { id: 'fire-temple-days' } }],
    });
  });

  test('lists a one-day festival before the longer ones around it', () => {
    const names = getDay('2025-08-14').festivals.map(({ rule }) => describeFestival(rule, ENGLISH).name);

    expect(names).toEqual(['Pateti', 'Hamaspathmaidyem Gahambar', 'Muktad']);
  });

  test('lists all-day events first, and the others by time', () => {
    const events = ['18:30', null, '09:00'].map(time => buildEvent({ date: '2024-08-18', time }));

    expect(getDay('2024-08-18', events).events.map(({ event }) => event.time)).toEqual([
      null,
      '09:00',
      '18:30',
    ]);
  });

  test.each([{ reckoning: 'kadmi' }, { reckoning: 'fasli' }, { muktadDayCount: 18 }])(
    'moves festivals and no personal event with %j',
    change => {
      const range = buildDateRange('2024-01-01', 366);
      const events = buildSampleEvents(70);
      const defaultDays = listDayOccurrences(range, events, DEFAULT_SETTINGS);

      const changedDays = listDayOccurrences(range, events, { ...DEFAULT_SETTINGS, ...change });

      expect(changedDays.map(day => day.festivals)).not.toEqual(defaultDays.map(day => day.festivals));
      expect(changedDays.map(day => day.events)).toEqual(defaultDays.map(day => day.events));
    },
  );
});

describe('listUpcomingEvents', () => {
  test('returns the soonest occurrences, from the start date on', () => {
    const dates = ['2024-12-01', '2024-08-14', '2024-08-15', '2025-02-01', '2024-09-01'];
    const events = dates.map(date => buildEvent({ date, repeat: 'none' }));

    expect(listUpcomingDates(events, '2024-08-15')).toEqual(['2024-08-15', '2024-09-01', '2024-12-01']);
  });

  test('lists a yearly event once on its own day', () => {
    expect(listUpcomingDates([buildEvent({ date: '2024-08-15' })], '2024-08-15')).toEqual(['2024-08-15']);
  });

  test('finds a yearly event whose next date is 366 days after its last', () => {
    const event = buildEvent({ date: '1960-08-14', repeat: 'yearlyGregorian' });

    expect(listUpcomingDates([event], '2023-08-15')).toEqual(['2024-08-14']);
  });

  test('orders events in different zones by their start', () => {
    const events = [
      buildEvent({ date: '2024-08-15', time: '22:00', timeZone: 'America/Toronto', repeat: 'none' }),
      buildEvent({ date: '2024-08-16', time: '07:00', repeat: 'none' }),
    ];

    expect(listUpcomingDates(events, '2024-08-15')).toEqual(['2024-08-16', '2024-08-15']);
  });

  test('finds an event that begins years later', () => {
    expect(listUpcomingDates([buildEvent({ date: '2030-01-01' })], '2024-08-15')).toEqual(['2030-01-01']);
  });
});
