import fc from 'fast-check';
import { readCsvFixture } from '../../../tests/support/csvFixture';
import { RECKONINGS } from '../../types/calendar';
import { addDays, countDaysBetween, SUPPORTED_RANGE } from './isoDate';
import { convertToIsoDate, convertToParsiDate } from './parsiDate';

const supportedDates = fc
  .nat(countDaysBetween(SUPPORTED_RANGE.startDate, SUPPORTED_RANGE.endDate))
  .map(dayCount => addDays(SUPPORTED_RANGE.startDate, dayCount));

test.each(readCsvFixture('published-dates.csv'))(
  'matches the published $reckoning date of $gregorian_date',
  row => {
    const fields = {
      rojIndex: row.roj_index,
      mahIndex: row.mah_index,
      gathaIndex: row.gatha_index,
      year: row.yz_year,
    };
    const statedFields = Object.entries(fields)
      .filter(([, text]) => text !== '')
      .map(([name, text]) => [name, Number(text)]);

    expect(convertToParsiDate(row.gregorian_date, row.reckoning)).toMatchObject(
      Object.fromEntries(statedFields),
    );
  },
);

test.each(RECKONINGS)('round-trips any date from 1700 to 2200 in the %s reckoning', reckoning => {
  fc.assert(
    fc.property(supportedDates, date => {
      expect(convertToIsoDate(convertToParsiDate(date, reckoning), reckoning)).toBe(date);
    }),
    { seed: 1394, numRuns: 5000, examples: [[SUPPORTED_RANGE.startDate], [SUPPORTED_RANGE.endDate]] },
  );
});

test('puts the Kadmi Gatha days inside the Shenshai Mah Aspandarmad', () => {
  expect(convertToParsiDate('2024-07-15', 'kadmi')).toEqual({ kind: 'gatha', year: 1393, gathaIndex: 5 });
  expect(convertToParsiDate('2024-07-15', 'shenshai')).toEqual({
    kind: 'roj',
    year: 1393,
    mahIndex: 12,
    rojIndex: 5,
  });
});

test.each([
  ['2024-03-20', 6],
  ['2025-03-20', 5],
  ['2100-03-20', 5],
])('ends the Fasli year on %s with Gatha %i', (date, gathaIndex) => {
  expect(convertToParsiDate(date, 'fasli')).toMatchObject({ kind: 'gatha', gathaIndex });
});

test.each([
  [{ kind: 'gatha', year: 1394, gathaIndex: 6 }, 'gathaIndex (6)'],
  [{ kind: 'roj', year: 1394, mahIndex: 13, rojIndex: 1 }, 'mahIndex (13)'],
  [{ kind: 'roj', year: 1394, mahIndex: 1, rojIndex: 0 }, 'rojIndex (0)'],
])('rejects the nonexistent Parsi date %j', (parsiDate, expectedMessage) => {
  expect(() => convertToIsoDate(parsiDate, 'shenshai')).toThrow(expectedMessage);
});

test.each(['15/08/2024', '2025-02-30'])('rejects %s, which is not an ISO date', date => {
  expect(() => convertToParsiDate(date, 'shenshai')).toThrow(`date (${date})`);
});
