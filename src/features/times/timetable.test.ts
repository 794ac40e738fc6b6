import fc from 'fast-check';
import { APIA, LONDON, MUMBAI, REYKJAVIK, TROMSO } from '../../../tests/support/cities';
import { buildAgiaryTimetable, buildTimetableArbitrary } from '../../../tests/support/timetables';
import { ENGLISH } from '../../../tests/support/translators';
import { formatClockTime } from '../calendar/clockTime';
import { HOUR_MS, roundToMinute } from '../calendar/durations';
import { addDays, buildDateRange, listDates } from '../calendar/isoDate';
import { listCities } from '../cities/cityList';
import { isDeepEqual } from '../objects';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { buildDaySchedule, findDaySchedule, getSunsetMs, listOverlappingGahs } from './daySchedule';
import { findCurrentInterval } from './interval';
import { computeSunTimes } from './sunTimes';
import { suggestAgiaryTimes } from './timetable';
import { agiaryTimesSchema } from './timetableSchema';

const MEAN_NOON = { kind: 'meanNoon', agiaryTimes: null };
const SYDNEY = listCities().find(city => city.timeZone === 'Australia/Sydney');

const buildOptions = (city, timetable) => ({
  city,
  timetable,
  reckoning: 'shenshai',
  getSunTimes: computeSunTimes,
});
const buildSchedule = (city, date, timetable) => buildDaySchedule(date, buildOptions(city, timetable));

/** An asterisk marks a Gah that is reported as a fallback. */
function formatStarts(city, date, timetable) {
  const { gahs, fallbackGahIds = [] } = buildSchedule(city, date, timetable);
  return gahs
    .map(
      ({ id, startMs }) =>
        formatClockTime(startMs, city.timeZone, '24h', ENGLISH) + (fallbackGahIds.includes(id) ? '*' : ''),
    )
    .join(' ');
}

test.each(['2024-08-15', '2024-11-03', '2025-02-11'])('local mean noon in Mumbai is 12:38 on %s', date => {
  expect(formatStarts(MUMBAI, date, MEAN_NOON)).toMatch(/ 12:38 15:38 \S+ 00:38$/);
});

test('local mean noon falls on the right date in a zone that is across the date line', () => {
  expect(formatStarts(APIA, '2027-01-06', MEAN_NOON)).toMatch(/ 12:27 15:27 \S+ 00:27$/);
});

test("starts the Gahs at an Agiary's times", () => {
  expect(formatStarts(MUMBAI, '2024-08-15', buildAgiaryTimetable(MUMBAI))).toBe(
    '05:44 12:40 15:40 20:18 00:40',
  );
});

test.each([
  { city: LONDON, date: '2027-03-27', expected: '12:40 15:40' },
  { city: LONDON, date: '2027-03-28', expected: '13:40 16:40' },
  { city: SYDNEY, date: '2027-01-15', expected: '13:40 16:40' },
  { city: SYDNEY, date: '2027-07-15', expected: '12:40 15:40' },
])('keeps the fixed times in standard time in $city.name on $date', ({ city, date, expected }) => {
  expect(formatStarts(city, date, buildAgiaryTimetable(city))).toContain(expected);
});

test("follows the sun outside the Agiary's city", () => {
  expect(buildSchedule(LONDON, '2024-08-15', buildAgiaryTimetable(MUMBAI))).toEqual(
    buildSchedule(LONDON, '2024-08-15'),
  );
});

test('starts an early Havan before its Roj', () => {
  const instantMs = Date.parse('2024-08-15T06:00+05:30');

  const schedule = findDaySchedule(instantMs, buildOptions(MUMBAI, buildAgiaryTimetable(MUMBAI)));

  expect([schedule.date, findCurrentInterval(listOverlappingGahs(schedule), instantMs).id]).toEqual([
    '2024-08-14',
    'havan',
  ]);
});

test('a late Aiwisruthrem does not move the sunset', () => {
  const schedule = buildSchedule(MUMBAI, '2024-08-15', buildAgiaryTimetable(MUMBAI));

  expect(getSunsetMs(schedule)).toBe(Date.parse('2024-08-15T19:06+05:30'));
});

test('only Uzirin falls back when its fixed time is after the start of Aiwisruthrem', () => {
  const timetable = buildAgiaryTimetable(LONDON, {
    uzirinMinuteOfDay: 16 * 60,
    aiwisruthremMinutesAfterSunset: 0,
  });

  expect(formatStarts(LONDON, '2026-12-12', timetable)).toBe('07:21 12:40 14:54* 15:51 00:40');
});

test('only Ushahin falls back when its fixed time is before a late Aiwisruthrem', () => {
  const { fallbackGahIds } = buildSchedule(REYKJAVIK, '2026-06-21', buildAgiaryTimetable(REYKJAVIK));

  expect(fallbackGahIds).toEqual(['ushahin']);
});

test('Havan falls back to sunrise when the night is too short for its offset', () => {
  const timetable = buildAgiaryTimetable(REYKJAVIK, { havanMinutesBeforeSunrise: 120 });

  expect(formatStarts(REYKJAVIK, '2026-06-21', timetable)).toMatch(/^02:55\* /);
});

test('suggests valid Agiary times for every bundled city', () => {
  const isValid = city => agiaryTimesSchema.isValidSync(suggestAgiaryTimes(city, '2027-07-01'));

  expect(listCities().filter(city => !isValid(city))).toEqual([]);
});

describe('for any city and date', () => {
  const cityArbitrary = fc.oneof(
    fc.constantFrom(...listCities()),
    fc.constantFrom(...listCities().filter(city => Math.abs(city.lat) > 59)),
  );
  const dateArbitrary = fc.nat(73_000).map(dayCount => addDays('1900-01-01', dayCount));
  const caseArbitrary = cityArbitrary.chain(city =>
    fc.record({ city: fc.constant(city), date: dateArbitrary, timetable: buildTimetableArbitrary(city) }),
  );
  const assertForAnyCase = checkCase =>
    fc.assert(fc.property(caseArbitrary, checkCase), { seed: 1396, numRuns: 1000 });

  /** The current Gah can change only at a boundary, so the instants on either side of each cover all others. */
  function listWrongInstants({ city, date, timetable }, dayCount) {
    const schedules = listDates(buildDateRange(addDays(date, -1), dayCount + 2)).map(day =>
      buildSchedule(city, day, timetable),
    );
    const gahs = schedules.flatMap(schedule => schedule.gahs);
    return [...schedules, ...gahs]
      .flatMap(({ startMs, endMs }) => [startMs - 1, startMs, endMs - 1, endMs])
      .filter(instantMs => instantMs >= schedules[0].endMs && instantMs < schedules.at(-1).startMs)
      .filter(instantMs => {
        const schedule = schedules.find(({ endMs }) => instantMs < endMs);
        const runningGahs = gahs.filter(({ startMs, endMs }) => startMs <= instantMs && instantMs < endMs);
        const currentGah = findCurrentInterval(listOverlappingGahs(schedule), instantMs);
        const expectedCount = schedule.gahs.length > 0 ? 1 : 0;
        return runningGahs.length !== expectedCount || !isDeepEqual(currentGah, runningGahs[0]);
      });
  }

  test('every instant of a run of days with sun times has exactly one current Gah', () => {
    assertForAnyCase(testCase => void expect(listWrongInstants(testCase, 4)).toEqual([]));
  });

  test('that also holds next to the polar days of a year in Tromsø', () => {
    const timetable = buildAgiaryTimetable(TROMSO, { havanMinutesBeforeSunrise: 120 });

    expect(listWrongInstants({ city: TROMSO, date: '2026-01-01', timetable }, 365)).toEqual([]);
  });

  test('every Gah has a positive length', () => {
    assertForAnyCase(({ city, date, timetable }) => {
      expect(buildSchedule(city, date, timetable).gahs.filter(gah => gah.endMs <= gah.startMs)).toEqual([]);
    });
  });

  test('the Roj and the Choghadiyas follow the sun under any timetable', () => {
    assertForAnyCase(({ city, date, timetable }) => {
      const { gahs, ...sunSchedule } = buildSchedule(city, date);

      expect(buildSchedule(city, date, timetable)).toMatchObject(sunSchedule);
    });
  });

  test('the default timetable gives sunrise, noon, noon + 3 h, sunset and noon + 12 h', () => {
    assertForAnyCase(({ city, date }) => {
      const { gahs, endMs } = buildSchedule(city, date, DEFAULT_SETTINGS.timetable);
      fc.pre(gahs.length > 0);
      const [sunriseMs, noonMs, sunsetMs] = Object.values(computeSunTimes(city, date)).map(roundToMinute);
      const selectStartMs = (hourCount, fromMs, toMs) =>
        noonMs + hourCount * HOUR_MS > fromMs && noonMs + hourCount * HOUR_MS < toMs
          ? noonMs + hourCount * HOUR_MS
          : roundToMinute((fromMs + toMs) / 2);

      expect(gahs.map(gah => gah.startMs)).toEqual([
        sunriseMs,
        noonMs,
        selectStartMs(3, noonMs, sunsetMs),
        sunsetMs,
        selectStartMs(12, sunsetMs, endMs),
      ]);
    });
  });
});
