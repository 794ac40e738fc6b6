import { ENGLISH } from '../../../tests/support/translators';
import { DAY_MS } from '../calendar/durations';
import { buildDateRange, countDaysBetween, listDates } from '../calendar/isoDate';
import { computeMoonPhase, findMoonDay, getMoonPhaseName } from './moon';

const REFERENCE_MS = Date.parse('2000-01-06T18:14Z');

test.each([
  [-1, 'No moon'],
  [1.8, 'No moon'],
  [1.9, 'Waxing crescent'],
  [7.4, 'First quarter'],
  [14.8, 'Full moon'],
  [-7.4, 'Last quarter'],
])('names the phase %d days after the reference conjunction "%s"', (ageDays, expectedName) => {
  expect(getMoonPhaseName(computeMoonPhase(REFERENCE_MS + ageDays * DAY_MS), ENGLISH)).toBe(expectedName);
});

// The solar eclipse of 2024-04-08 at 18:21 UTC, and the lunar eclipse of 2025-03-14 at 06:55 UTC.
test.each([
  ['2024-04-08', 'America/Toronto', 'amas'],
  ['2024-04-09', 'Pacific/Auckland', 'amas'],
  ['2024-04-08', 'Pacific/Auckland', null],
  ['2025-03-14', 'Asia/Kolkata', 'poonam'],
  ['2025-03-13', 'Pacific/Honolulu', 'poonam'],
])('marks %s in %s as %s', (date, timeZone, expected) => {
  expect(findMoonDay(date, timeZone)).toBe(expected);
});

test.each(['Pacific/Apia', 'Pacific/Honolulu'])('misses no Amas or Poonam in 20 years in %s', timeZone => {
  const dates = listDates(buildDateRange('2020-01-01', 7305)).filter(date => findMoonDay(date, timeZone));
  const gapsInDays = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));

  expect(Math.min(...gapsInDays)).toBeGreaterThanOrEqual(13);
  expect(Math.max(...gapsInDays)).toBe(16);
});
