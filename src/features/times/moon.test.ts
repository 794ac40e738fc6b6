import { APIA, LONDON, MUMBAI, TROMSO } from '../../../tests/support/cities';
import { readCsvFixture } from '../../../tests/support/csvFixture';
import { ENGLISH } from '../../../tests/support/translators';
import { DAY_MS } from '../calendar/durations';
import { buildDateRange, countDaysBetween, listDates } from '../calendar/isoDate';
import { computeMoonPhase, findMoonDay, getMoonPhaseName } from './moon';

const REFERENCE_MS = Date.parse('2000-01-06T18:14Z');
/** Its sunrise is among the latest in UTC. */
const NOME = { ...LONDON, name: 'Nome', lat: 64.501, lng: -165.406, timeZone: 'America/Nome' };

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

test.each(readCsvFixture('moon-days.csv'))(
  'matches the published $kind of $date in Mumbai',
  ({ date, kind }) => {
    expect(findMoonDay(date, MUMBAI)).toBe(kind);
  },
);

// The conjunction is at 01:54 on 2027-01-08 in Mumbai.
test('assigns a conjunction before sunrise to the previous date', () => {
  expect(['2027-01-07', '2027-01-08'].map(date => findMoonDay(date, MUMBAI))).toEqual(['amas', null]);
});

test('assigns the same conjunction to the next date in a city where the sun has risen', () => {
  expect(findMoonDay('2027-01-08', APIA)).toBe('amas');
});

test.each([APIA, NOME, TROMSO])('misses no Amas or Poonam in 20 years in $name', city => {
  const dates = listDates(buildDateRange('2020-01-01', 7305)).filter(date => findMoonDay(date, city));
  const gapsInDays = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));

  expect(Math.min(...gapsInDays)).toBeGreaterThanOrEqual(13);
  expect(Math.max(...gapsInDays)).toBe(16);
});
