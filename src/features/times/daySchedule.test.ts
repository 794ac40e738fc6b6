import fc from 'fast-check';
import { APIA, LONDON, MUMBAI, REYKJAVIK, TROMSO } from '../../../tests/support/cities';
import { ENGLISH } from '../../../tests/support/translators';
import { formatClockTime } from '../calendar/clockTime';
import { HOUR_MS, MINUTE_MS } from '../calendar/durations';
import { addDays, buildDateRange, listDates } from '../calendar/isoDate';
import { getLocalDate } from '../calendar/timeZone';
import { listCities } from '../cities/cityList';
import { buildDaySchedule, findDaySchedule } from './daySchedule';
import { findCurrentInterval } from './interval';
import { computeSunTimes } from './sunTimes';

const buildOptions = city => ({ city, reckoning: 'shenshai', getSunTimes: computeSunTimes });
const buildSchedule = (city, date) => buildDaySchedule(date, buildOptions(city));

function findDateAndGah(city, instant) {
  const instantMs = Date.parse(instant);
  const { date, gahs } = findDaySchedule(instantMs, buildOptions(city));
  return [date, findCurrentInterval(gahs, instantMs)?.id];
}

function expectGaplessDay(city, date) {
  const schedule = buildSchedule(city, date);
  expect(schedule.endMs).toBeGreaterThan(schedule.startMs);
  expect(buildSchedule(city, addDays(date, 1)).startMs).toBe(schedule.endMs);
  expect(findDaySchedule(schedule.startMs, buildOptions(city)).date).toBe(date);
  expect(findDaySchedule(schedule.endMs - 1, buildOptions(city)).date).toBe(date);
  for (const periods of [schedule.gahs, schedule.choghadiyas].filter(list => list.length > 0)) {
    expect([...periods.map(period => period.startMs), schedule.endMs]).toEqual([
      schedule.startMs,
      ...periods.map(period => period.endMs),
    ]);
    expect(periods.filter(period => !(period.endMs > period.startMs))).toEqual([]);
  }
}

test('starts the five Gahs at sunrise, noon, noon + 3 h, sunset and noon + 12 h', () => {
  const { gahs } = buildSchedule(MUMBAI, '2024-08-15');

  expect(
    gahs.map(({ id, startMs }) => `${id} ${formatClockTime(startMs, MUMBAI.timeZone, '24h', ENGLISH)}`),
  ).toEqual(['havan 06:20', 'rapithwin 12:43', 'uzirin 15:43', 'aiwisruthrem 19:06', 'ushahin 00:43']);
});

test.each([
  { city: MUMBAI, instant: '2024-08-15T04:30Z', expected: ['2024-08-15', 'havan'] },
  { city: MUMBAI, instant: '2024-08-15T06:15+05:30', expected: ['2024-08-14', 'ushahin'] },
  { city: MUMBAI, instant: '2024-08-15T06:25+05:30', expected: ['2024-08-15', 'havan'] },
  { city: REYKJAVIK, instant: '2023-06-26T00:01Z', expected: ['2023-06-25', 'uzirin'] },
  { city: REYKJAVIK, instant: '2026-12-21T16:00Z', expected: ['2026-12-21', 'aiwisruthrem'] },
])('finds $expected at $instant in $city.name', ({ city, instant, expected }) => {
  expect(findDateAndGah(city, instant)).toEqual(expected);
});

test.each([
  { city: LONDON, date: '2021-03-27', sunrise: '2021-03-27T05:47Z' },
  { city: LONDON, date: '2021-03-28', sunrise: '2021-03-28T06:45+01:00' },
  { city: APIA, date: '2027-01-06', sunrise: '2027-01-06T06:05+13:00' },
])('starts $date in $city.name within a minute of $sunrise', ({ city, date, sunrise }) => {
  expect(Math.abs(buildSchedule(city, date).startMs - Date.parse(sunrise))).toBeLessThanOrEqual(MINUTE_MS);
});

test.each([
  ['2025-03-12', 'rapithwin'],
  ['2025-03-13', 'secondHavan'],
  ['2025-08-14', 'secondHavan'],
  ['2025-08-15', 'rapithwin'],
])('names the second Gah of %s %s', (date, expectedId) => {
  expect(buildSchedule(MUMBAI, date).gahs[1].id).toBe(expectedId);
});

test('starts Uzirin midway between noon and sunset on a short day', () => {
  const uzirin = buildSchedule(REYKJAVIK, '2026-12-21').gahs[2];

  expect(formatClockTime(uzirin.startMs, REYKJAVIK.timeZone, '24h', ENGLISH)).toBe('14:28');
});

test.each(['2026-06-21', '2026-12-21'])('has no periods in Tromsø on %s', date => {
  expect(buildSchedule(TROMSO, date)).toMatchObject({ gahs: [], choghadiyas: [] });
});

test('changes the Roj 6 hours before solar noon when the sun does not rise', () => {
  const { solarNoonMs } = computeSunTimes(TROMSO, '2026-12-21');

  expect(Math.abs(solarNoonMs - 6 * HOUR_MS - buildSchedule(TROMSO, '2026-12-21').startMs)).toBeLessThan(
    MINUTE_MS,
  );
});

test.each([
  ['2024-08-11', 'udveg', 'shubh'],
  ['2024-08-12', 'amrit', 'chal'],
  ['2024-08-13', 'rog', 'kaal'],
  ['2024-08-14', 'labh', 'udveg'],
  ['2024-08-15', 'shubh', 'amrit'],
  ['2024-08-16', 'chal', 'rog'],
  ['2024-08-17', 'kaal', 'labh'],
])('starts the Choghadiya of %s with %s by day and %s by night', (date, dayId, nightId) => {
  const { choghadiyas } = buildSchedule(MUMBAI, date);

  expect([choghadiyas[0].id, choghadiyas[8].id]).toEqual([dayId, nightId]);
});

test('follows the day sequence and then the night sequence', () => {
  const ids = buildSchedule(MUMBAI, '2024-08-11').choghadiyas.map(slot => slot.id);

  expect(ids.join(' ')).toBe(
    'udveg chal labh amrit kaal shubh rog udveg shubh amrit chal rog kaal labh udveg shubh',
  );
});

test('orders the periods and leaves no gap, for any bundled city and date', () => {
  const dates = fc.nat(73_000).map(dayCount => addDays('1900-01-01', dayCount));

  fc.assert(fc.property(fc.constantFrom(...listCities()), dates, expectGaplessDay), {
    seed: 1394,
    numRuns: 3000,
  });
});

test.each(listCities().filter(city => Math.abs(city.lat) > 64))(
  'leaves no gap on any day of a year in $name',
  city => {
    listDates(buildDateRange('2026-01-01', 365)).forEach(date => expectGaplessDay(city, date));
  },
);

test('puts solar noon on the requested date in every bundled city', () => {
  const getNoonDate = city => getLocalDate(computeSunTimes(city, '2027-01-06').solarNoonMs, city.timeZone);

  expect(listCities().filter(city => getNoonDate(city) !== '2027-01-06')).toEqual([]);
});
