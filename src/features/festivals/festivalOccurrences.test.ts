import fc from 'fast-check';
import { RECKONINGS } from '../../types/calendar';
import { addDays } from '../calendar/isoDate';
import { convertToParsiDate } from '../calendar/parsiDate';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import {
  getNextFestivalRange,
  getNextMahRange,
  listFestivalOccurrences,
  listNextFestivalRanges,
  listNextNamedDayDates,
} from './festivalOccurrences';
import { findFestivalRule, listCalendarRules } from './festivalRules';

const YEAR_1394 = { startDate: '2024-08-15', endDate: '2025-08-14' };

function getRule(festivalId, settings = {}) {
  return findFestivalRule(festivalId, { ...DEFAULT_SETTINGS, ...settings });
}

function getNextRange(festivalId, startDate, reckoning = 'shenshai') {
  return getNextFestivalRange(getRule(festivalId), { startDate, reckoning });
}

function countStartsInYear(isSelected) {
  return listCalendarRules(DEFAULT_SETTINGS)
    .filter(isSelected)
    .flatMap(rule => listFestivalOccurrences(rule, YEAR_1394, 'shenshai'))
    .filter(({ dayNumber }) => dayNumber === 1).length;
}

describe('listFestivalOccurrences', () => {
  test('lists 15 Parabs in a year', () => {
    expect(countStartsInYear(({ kind }) => kind === 'rojEqualsMah')).toBe(15);
  });

  test('lists 12 Behram Roj in a year', () => {
    expect(countStartsInYear(({ id }) => id === 'behram-roj')).toBe(12);
  });

  test('lists 6 Gahambars in a year', () => {
    expect(countStartsInYear(({ id }) => id.startsWith('gahambar-'))).toBe(6);
  });

  test('finds a multi-day festival from a range that starts in its middle', () => {
    const range = { startDate: '2024-08-07', endDate: '2024-08-08' };

    expect(listFestivalOccurrences(getRule('muktad'), range, 'shenshai')).toMatchObject([
      { date: '2024-08-07', dayNumber: 3 },
      { date: '2024-08-08', dayNumber: 4 },
    ]);
  });

  test('continues the 18-day Muktad to Roj Amardad of the new year', () => {
    const range = { startDate: '2024-08-21', endDate: '2024-08-31' };

    expect(
      listFestivalOccurrences(getRule('muktad', { muktadDayCount: 18 }), range, 'shenshai'),
    ).toMatchObject([{ date: '2024-08-21', dayNumber: 18 }]);
  });

  test('lists a rule with several Roj in date order', () => {
    const range = { startDate: '2024-08-15', endDate: '2024-09-15' };

    const dates = listFestivalOccurrences(getRule('an-roja'), range, 'shenshai').map(({ date }) => date);

    expect(dates).toEqual(['2024-08-16', '2024-08-26', '2024-08-28', '2024-09-04', '2024-09-15']);
  });
});

describe('getNextFestivalRange', () => {
  // Printed by Parsi Times, zoroastrians.net and frashogard.com.
  test.each([
    ['kukadaru-baj', 'shenshai', '2007-09-08'],
    ['parab-avan', 'shenshai', '2010-03-26'],
    ['zarthost-no-diso', 'shenshai', '2016-05-24'],
    ['homaji-ni-baj', 'shenshai', '2016-06-04'],
    ['parab-adar', 'shenshai', '2019-04-22'],
    ['pateti', 'shenshai', '2022-08-15'],
    ['chulah-nu-varas', 'shenshai', '2025-04-19'],
    ['parab-meher', 'fasli', '2023-10-02'],
    ['anjuman-atash-behram-mumbai', 'shenshai', '2025-09-16'],
    ['vakil-atash-behram-surat', 'shenshai', '1823-12-05'],
  ])('matches the published date of %s (%s): %s', (festivalId, reckoning, expectedDate) => {
    expect(getNextRange(festivalId, `${expectedDate.slice(0, 4)}-01-01`, reckoning).startDate).toBe(
      expectedDate,
    );
  });

  test.each(['2024-01-01', '2024-08-05', '2024-08-14'])(
    'returns Muktad of 2024-08-05 to 2024-08-14 from %s',
    startDate => {
      expect(getNextRange('muktad', startDate)).toEqual({ startDate: '2024-08-05', endDate: '2024-08-14' });
    },
  );

  test('moves to the next year on the day after a festival ends', () => {
    expect(getNextRange('muktad', '2024-08-15').startDate).toBe('2025-08-05');
  });

  test.each([
    ['shenshai', '2024-08-15'],
    ['kadmi', '2024-07-16'],
    ['fasli', '2024-03-21'],
  ])('puts the %s Navroze on %s', (reckoning, expectedDate) => {
    expect(getNextRange('navroze', '2024-01-01', reckoning).startDate).toBe(expectedDate);
  });

  test.each(RECKONINGS)('keeps Jamshedi Navroz on 21 March in the %s reckoning', reckoning => {
    expect(getNextRange('jamshedi-navroz', '2024-01-01', reckoning).startDate).toBe('2024-03-21');
  });

  test.each(RECKONINGS)('keeps the Dadyseth Salgreh on Shenshai 22/12 in the %s reckoning', reckoning => {
    const { startDate } = getNextRange('dadyseth-atash-behram-mumbai', '2024-01-01', reckoning);

    expect(convertToParsiDate(startDate, 'shenshai')).toMatchObject({ rojIndex: 22, mahIndex: 12 });
  });
});

test('listNextFestivalRanges returns the requested count for any rule, reckoning and date', () => {
  const property = fc.property(
    fc.constantFrom(...listCalendarRules(DEFAULT_SETTINGS)),
    fc.constantFrom(...RECKONINGS),
    fc.integer({ min: 0, max: 73_000 }).map(dayOffset => addDays('1900-01-01', dayOffset)),
    fc.constantFrom(1, 5),
    (rule, reckoning, startDate, count) => {
      expect(listNextFestivalRanges(rule, count, { startDate, reckoning })).toHaveLength(count);
    },
  );

  fc.assert(property, { seed: 1394, numRuns: 2000 });
});

describe('listNextNamedDayDates', () => {
  test('finds a Roj across the six Gatha days of a Fasli leap year', () => {
    const options = { startDate: '2024-03-15', reckoning: 'fasli' };

    expect(listNextNamedDayDates({ kind: 'roj', rojIndex: 30 }, 1, options)).toEqual(['2024-04-19']);
  });

  test('lists a Gatha day once a year', () => {
    const options = { startDate: '2027-01-01', reckoning: 'shenshai' };

    expect(listNextNamedDayDates({ kind: 'gatha', gathaIndex: 5 }, 2, options)).toEqual([
      '2027-08-14',
      '2028-08-13',
    ]);
  });

  test.each(RECKONINGS)('lists the sixth Gatha day only in Fasli leap years for a %s user', reckoning => {
    const options = { startDate: '2093-01-01', reckoning };

    expect(listNextNamedDayDates({ kind: 'gatha', gathaIndex: 6 }, 2, options)).toEqual([
      '2096-03-20',
      '2104-03-20',
    ]);
  });
});

test.each([
  ['2024-09-13', { startDate: '2024-08-15', endDate: '2024-09-13' }],
  ['2024-09-14', { startDate: '2025-08-15', endDate: '2025-09-13' }],
])('getNextMahRange returns the current or next Mah Farvardin on %s', (startDate, expectedRange) => {
  expect(getNextMahRange(1, { startDate, reckoning: 'shenshai' })).toEqual(expectedRange);
});
