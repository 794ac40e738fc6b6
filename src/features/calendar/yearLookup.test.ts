import { RECKONINGS } from '../../types/calendar';
import { isInRange, SUPPORTED_RANGE } from './isoDate';
import { convertToParsiDate } from './parsiDate';
import { findMonthInYear, listDatesInYear, PARSI_YEARS } from './yearLookup';

const NAVROZE = { kind: 'roj', rojIndex: 1, mahIndex: 1 };
const PATETI = { kind: 'gatha', gathaIndex: 5 };

test.each(['2024', ' 2024 ', '1394', '1394 YZ', 'Y.Z. 1394', '૧૩૯૪'])('reads the year "%s"', yearText => {
  expect(listDatesInYear(NAVROZE, yearText, 'shenshai')).toEqual(['2024-08-15']);
});

test.each(['64', '1069', '1569', '1699', '2201', '-2024', '20245', 'next year'])(
  'returns null for "%s"',
  yearText => {
    expect(listDatesInYear(NAVROZE, yearText, 'shenshai')).toBeNull();
  },
);

test('lists both dates of a day that falls twice in a leap year', () => {
  const day = convertToParsiDate('2024-01-01', 'shenshai');

  expect(listDatesInYear(day, '2024', 'shenshai')).toEqual(['2024-01-01', '2024-12-31']);
});

test.each(RECKONINGS)('keeps the first and last %s years inside the supported range', reckoning => {
  const [firstDate] = listDatesInYear(NAVROZE, String(PARSI_YEARS.min), reckoning);
  const [lastDate] = listDatesInYear(PATETI, String(PARSI_YEARS.max), reckoning);

  expect(isInRange(firstDate, SUPPORTED_RANGE)).toBe(true);
  expect(isInRange(lastDate, SUPPORTED_RANGE)).toBe(true);
});

test.each([
  [8, '1394', 'shenshai', '2024-08-15'],
  [7, '1394', 'shenshai', '2025-07-01'],
  [7, '1394', 'kadmi', '2024-07-16'],
  [7, '1200', 'shenshai', null],
  [7, '2101', 'shenshai', null],
])('finds month %i of the year %s (%s) on %s', (month, yearText, reckoning, expected) => {
  expect(findMonthInYear(month, yearText, reckoning)).toBe(expected);
});
