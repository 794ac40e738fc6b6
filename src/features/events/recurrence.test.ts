import { buildEvent } from '../../../dev/sampleEvents';
import { listEventOccurrences, listNextOccurrences, listOccurrenceDates } from './recurrence';

function listDatesInYears(overrides, startYear, endYear) {
  return listOccurrenceDates(buildEvent(overrides), {
    startDate: `${startYear}-01-01`,
    endDate: `${endYear}-12-31`,
  });
}

test('lists only the first date of an event that does not repeat', () => {
  expect(listDatesInYears({ date: '2026-08-15', repeat: 'none' }, 2025, 2030)).toEqual(['2026-08-15']);
});

test('moves 29 February to the 28th in common years only', () => {
  expect(listDatesInYears({ date: '2024-02-29', repeat: 'yearlyGregorian' }, 2025, 2028)).toEqual([
    '2025-02-28',
    '2026-02-28',
    '2027-02-28',
    '2028-02-29',
  ]);
});

test('repeats a Parsi date every 365 days, and never before the first date', () => {
  expect(listDatesInYears({ date: '2026-08-15', repeat: 'yearlyParsi' }, 2025, 2028)).toEqual([
    '2026-08-15',
    '2027-08-15',
    '2028-08-14',
  ]);
});

test('repeats a birth before sunrise on the Roj of the previous date', () => {
  expect(listDatesInYears({ date: '2026-08-15', isBeforeSunrise: true }, 2026, 2027)).toEqual([
    '2026-08-15',
    '2027-08-14',
  ]);
});

test('repeats on the stored Roj when it differs from the Roj of the first date', () => {
  expect(listDatesInYears({ date: '1980-07-16', rojIndex: 1, mahIndex: 1 }, 2024, 2024)).toEqual([
    '2024-08-15',
  ]);
});

test('moves the sixth Fasli Gatha to the fifth in common years', () => {
  const event = { date: '2024-03-20', reckoning: 'fasli' };

  expect(buildEvent(event).gathaIndex).toBe(6);
  expect(listDatesInYears(event, 2027, 2028)).toEqual(['2027-03-20', '2028-03-20']);
});

test('skips the Gatha days in a monthly repeat', () => {
  const event = buildEvent({ date: '2024-06-11', repeat: 'monthlyRoj' });

  expect(listOccurrenceDates(event, { startDate: '2024-01-01', endDate: '2024-09-14' })).toEqual([
    '2024-06-11',
    '2024-07-11',
    '2024-08-15',
    '2024-09-14',
  ]);
});

test('merges both birthdays while they coincide, and lists each after a leap day', () => {
  const event = buildEvent({ date: '2026-08-15', repeat: 'yearlyGregorianAndParsi' });

  expect(listEventOccurrences(event, { startDate: '2027-01-01', endDate: '2028-12-31' })).toMatchObject([
    { date: '2027-08-15', basis: 'gregorianAndParsi' },
    { date: '2028-08-14', basis: 'parsi' },
    { date: '2028-08-15', basis: 'gregorian' },
  ]);
});

describe('listNextOccurrences', () => {
  const listNextDates = (overrides, maxCount) =>
    listNextOccurrences(buildEvent(overrides), '2024-08-15', maxCount).map(({ date }) => date);

  test('includes the start date', () => {
    expect(listNextDates({ date: '1960-08-15', repeat: 'yearlyGregorian' }, 2)).toEqual([
      '2024-08-15',
      '2025-08-15',
    ]);
  });

  test('finds an event that starts many years later', () => {
    expect(listNextDates({ date: '2060-01-01', repeat: 'none' }, 1)).toEqual(['2060-01-01']);
  });

  test('is empty for a past event that does not repeat', () => {
    expect(listNextDates({ date: '2024-08-14', repeat: 'none' }, 5)).toEqual([]);
  });
});
