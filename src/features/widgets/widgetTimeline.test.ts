import fc from 'fast-check';
import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import { APIA, LONDON, MUMBAI, REYKJAVIK, TROMSO } from '../../../tests/support/cities';
import { buildTimetableArbitrary } from '../../../tests/support/timetables';
import { ENGLISH, ENGLISH_WITH_GUJARATI_NAMES } from '../../../tests/support/translators';
import { RECKONINGS } from '../../types/calendar';
import { listDayOccurrences, listUpcomingEvents } from '../agenda/occurrences';
import { formatOccurrenceDetails } from '../agenda/occurrenceText';
import { formatClockTime } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { DAY_MS } from '../calendar/durations';
import { addDays, buildDateRange } from '../calendar/isoDate';
import { formatMahAndYear, getDayName, getGahName } from '../calendar/parsiNames';
import { getLocalDate } from '../calendar/timeZone';
import { buildDayAfterSunrise, buildDayBeforeSunrise } from '../events/deviceDay';
import { describeFestival } from '../festivals/festivalText';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { findDaySchedule, listOverlappingGahs } from '../times/daySchedule';
import { findCurrentInterval } from '../times/interval';
import { computeSunTimes } from '../times/sunTimes';
import { findWidgetContent } from './widgetSnapshot';
import { buildWidgetTimeline } from './widgetTimeline';

const OPTIONS = {
  ...DEFAULT_SETTINGS,
  today: '2024-08-08',
  events: [],
  deviceTimeZone: 'Asia/Kolkata',
  hourFormat: '12h',
  getSunTimes: computeSunTimes,
  t: ENGLISH,
};

/** Its clocks change at midnight. */
const HAVANA = {
  id: '3553478',
  name: 'Havana',
  country: 'Cuba',
  lat: 23.133,
  lng: -82.383,
  timeZone: 'America/Havana',
};

function getContentAt(instant, overrides = {}) {
  return findWidgetContent(buildWidgetTimeline({ ...OPTIONS, ...overrides }), Date.parse(instant));
}

describe('Today entries', () => {
  test('show Navroze a week after the snapshot was built', () => {
    expect(getContentAt('2024-08-15T06:25:00+05:30').todayEntry).toEqual({
      startMs: Date.parse('2024-08-15T06:20:00+05:30'),
      endMs: Date.parse('2024-08-15T12:43:00+05:30'),
      dateText: 'Thu, 15 Aug',
      dayText: 'Roj Hormazd',
      dayName: 'Hormazd',
      mahText: 'Mah Farvardin',
      yearText: '1394 YZ',
      cityName: 'Mumbai',
      gahName: 'Havan',
      gahDetailText: 'until 12:43\u00a0pm',
      festivalText: 'Navroze',
      nextDayText: null,
    });
  });

  test('keep the previous Parsi day until sunrise, and name the next', () => {
    expect(getContentAt('2024-08-15T06:15:00+05:30').todayEntry).toMatchObject({
      dateText: 'Thu, 15 Aug',
      dayName: 'Vahishtoisht',
      mahText: 'Gatha day 5',
      gahName: 'Ushahin',
      nextDayText: 'Hormazd from 6:20\u00a0am',
    });
  });

  test('show the Roj but no Gah on a polar day', () => {
    const { todayEntry } = getContentAt('2026-06-21T12:00:00Z', { city: TROMSO, today: '2026-06-21' });

    expect(todayEntry).toMatchObject({
      dayName: 'Khorshed',
      gahName: 'Sun times',
      gahDetailText: 'unavailable',
    });
  });

  test('name a one-day festival before a longer one', () => {
    expect(getContentAt('2024-08-14T10:00:00+05:30').todayEntry.festivalText).toMatch(/^Pateti · .*Muktad$/);
  });

  test.each([
    [{ reckoning: 'kadmi' }, { dayName: 'Bahman', mahText: 'Mah Ardibehesht', yearText: '1394 YZ Kadmi' }],
    [{ muktadDayCount: 10 }, { festivalText: null }],
    [{ muktadDayCount: 18 }, { festivalText: 'Muktad · Day 13 of 18' }],
    [{ hourFormat: '24h' }, { gahDetailText: 'until 12:43' }],
  ])('follow the setting %j', (setting, expectedFields) => {
    expect(getContentAt('2024-08-16T10:00:00+05:30', setting).todayEntry).toMatchObject(expectedFields);
  });

  test('follow the name script of the translator', () => {
    const { todayEntry } = getContentAt('2024-08-16T10:00:00+05:30', { t: ENGLISH_WITH_GUJARATI_NAMES });

    expect(todayEntry).toMatchObject({ dayName: 'બહમન', gahName: 'હાવન' });
  });
});

describe('Events entries', () => {
  const getRows = events => getContentAt('2024-08-15T10:00:00+05:30', { events }).eventsEntry.rows;

  test('link each row to its event', () => {
    const event = buildEvent({ date: '1964-08-20', repeat: 'yearlyGregorian' });

    expect(getRows([event])).toEqual([
      {
        title: 'Rustom',
        dateText: 'Tue, 20 Aug',
        detailText: 'Birthday · turns 60',
        link: `divo://event/${event.id}`,
      },
    ]);
  });

  test.each([
    ['2024-08-15', 'Today'],
    ['2024-08-16', 'Tomorrow'],
    ['2026-12-23', '23 Dec 2026'],
  ])('show %s as "%s"', (date, dateText) => {
    expect(getRows([buildEvent({ date, repeat: 'none' })])).toMatchObject([{ dateText }]);
  });

  test('drop an event on the day after it', () => {
    expect(getRows([buildEvent({ date: '2024-08-14', repeat: 'none' })])).toEqual([]);
  });

  test('keep a Roj birthday until sunrise', () => {
    const { eventsEntry } = getContentAt('2024-08-15T03:00+05:30', {
      events: [buildEvent({ date: '2023-08-15' })],
    });

    expect(eventsEntry.rows).toMatchObject([{ dateText: 'Until sunrise' }]);
  });

  test('show an event in another zone at the date and time of the phone', () => {
    const event = buildEvent({
      type: 'navjote',
      date: '2024-08-14',
      time: '20:00',
      timeZone: 'America/Toronto',
    });

    expect(getRows([event])).toMatchObject([
      { dateText: 'Today', detailText: 'Navjote · 5:30\u00a0am your time' },
    ]);
  });

  test('show an event whose own date is two days before that of the phone', () => {
    const event = buildEvent({
      date: '2024-08-13',
      repeat: 'none',
      time: '23:30',
      timeZone: 'Pacific/Pago_Pago',
    });

    const { eventsEntry } = getContentAt('2024-08-15T10:00+14:00', {
      events: [event, ...['2024-08-20', '2024-08-21', '2024-08-22'].map(date => buildEvent({ date }))],
      deviceTimeZone: 'Pacific/Kiritimati',
    });

    expect(eventsEntry.rows[0]).toMatchObject({ dateText: 'Today', link: `divo://event/${event.id}` });
  });

  test('name remembrance days by their ceremony', () => {
    const rows = getRows([buildEvent({ type: 'remembrance', date: '2024-08-14' })]);

    expect(rows.map(row => row.detailText)).toEqual(['Sarosh', 'Uthamna', 'Sarosh']);
  });
});

describe('at any instant of the 60 days', () => {
  const dateArbitrary = fc.nat(3 * 365).map(dayCount => addDays('2026-01-01', dayCount));
  const offsetArbitrary = fc.noBias(fc.integer({ min: 0, max: 60 * DAY_MS }));

  function expectEntryToMatchToday(entry, instantMs, options) {
    const { city, hourFormat, t } = options;
    const today = getLocalDate(instantMs, city.timeZone);
    const schedule = findDaySchedule(instantMs, options);
    const gah = findCurrentInterval(listOverlappingGahs(schedule), instantMs);

    expect(entry.dateText).toBe(formatDate(today, 'short', ENGLISH));
    expect(entry.dayName).toBe(getDayName(schedule.parsiDate, t));
    expect(`${entry.mahText} · ${entry.yearText}`).toContain(formatMahAndYear(schedule.parsiDate, t));
    expect(entry.nextDayText !== null).toBe(schedule.date < today);
    expect(`${entry.gahName} ${entry.gahDetailText}`).toBe(
      gah
        ? `${getGahName(gah.id, t)} until ${formatClockTime(gah.endMs, city.timeZone, hourFormat, ENGLISH)}`
        : 'Sun times unavailable',
    );
    const [{ festivals }] = listDayOccurrences(buildDateRange(schedule.date, 1), [], options);
    const festivalNames = entry.festivalText?.replace(/ · Day \d+ of \d+$/, '').split(' · ') ?? [];
    expect(festivalNames.sort()).toEqual(festivals.map(({ rule }) => describeFestival(rule, t).name).sort());
  }

  test('the Today entry equals what Today shows', () => {
    const settingsArbitrary = fc
      .record({
        city: fc.constantFrom(MUMBAI, LONDON, HAVANA, APIA, REYKJAVIK, TROMSO),
        today: dateArbitrary,
        reckoning: fc.constantFrom(...RECKONINGS),
        t: fc.constantFrom(ENGLISH, ENGLISH_WITH_GUJARATI_NAMES),
        muktadDayCount: fc.constantFrom(10, 18),
        hourFormat: fc.constantFrom('12h', '24h'),
      })
      .chain(settings =>
        buildTimetableArbitrary(settings.city).map(timetable => ({ ...settings, timetable })),
      );
    fc.assert(
      fc.property(settingsArbitrary, fc.array(offsetArbitrary, { minLength: 10 }), (settings, offsetsMs) => {
        const options = { ...OPTIONS, ...settings };
        const snapshot = buildWidgetTimeline(options);
        for (const offsetMs of offsetsMs) {
          const instantMs = snapshot.todayEntries[0].startMs + offsetMs;
          expectEntryToMatchToday(findWidgetContent(snapshot, instantMs).todayEntry, instantMs, options);
        }
      }),
      { seed: 1394 },
    );
  });

  test.each([
    ['the start of DST', LONDON, '2027-03-01'],
    ['the end of DST', LONDON, '2027-10-01'],
    ['a skipped midnight', HAVANA, '2027-03-01'],
    ['a repeated midnight', HAVANA, '2027-10-15'],
    ['sunsets after midnight', REYKJAVIK, '2027-06-01'],
    ['the start of the polar day', TROMSO, '2027-05-01'],
    ['the polar night', TROMSO, '2026-11-22'],
  ])('both ends of every Today entry equal what Today shows across %s', (_, city, today) => {
    const options = { ...OPTIONS, city, today };
    const snapshot = buildWidgetTimeline(options);

    for (const { startMs } of snapshot.todayEntries.slice(1)) {
      for (const instantMs of [startMs - 1, startMs]) {
        expectEntryToMatchToday(findWidgetContent(snapshot, instantMs).todayEntry, instantMs, options);
      }
    }
  });

  test('the Events entry lists the events that Today lists', () => {
    const singleEvents = ['2027-05-01', '2031-01-01', '2032-01-01'].map(date =>
      buildEvent({ date, repeat: 'none' }),
    );
    const settingsArbitrary = fc.record({
      events: fc.oneof(
        fc.subarray([...buildSampleEvents(7), ...singleEvents], { maxLength: 4 }),
        fc.subarray(buildSampleEvents(500)),
      ),
      today: dateArbitrary,
      deviceTimeZone: fc.constantFrom(LONDON.timeZone, APIA.timeZone, 'America/Los_Angeles'),
    });
    fc.assert(
      fc.property(settingsArbitrary, offsetArbitrary, (settings, offsetMs) => {
        const options = { ...OPTIONS, city: LONDON, ...settings };
        const snapshot = buildWidgetTimeline(options);
        const instantMs = snapshot.todayEntries[0].startMs + offsetMs;
        const today = getLocalDate(instantMs, options.deviceTimeZone);
        const buildDay =
          findDaySchedule(instantMs, options).date < today ? buildDayBeforeSunrise : buildDayAfterSunrise;
        const occurrences = listUpcomingEvents(options.events, buildDay(today, options.deviceTimeZone), 3);

        expect(findWidgetContent(snapshot, instantMs).eventsEntry.rows).toMatchObject(
          occurrences.map(occurrence => ({
            link: `divo://event/${occurrence.event.id}`,
            detailText: formatOccurrenceDetails(occurrence, '12h', ENGLISH),
          })),
        );
      }),
      { seed: 1394 },
    );
  });
});
