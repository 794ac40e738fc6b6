import { buildEvent } from '../../../dev/sampleEvents';
import { convertToParsiDate } from '../calendar/parsiDate';
import { listObservances } from './remembrance';

const ALL_DATES = { startDate: '2000-01-01', endDate: '2030-12-31' };

function getDatesById(overrides, range = ALL_DATES) {
  const event = buildEvent({ type: 'remembrance', date: '2010-01-23', ...overrides });
  return Object.fromEntries(listObservances(event, range).map(({ id, date }) => [id, date]));
}

function listIds(overrides, range) {
  return Object.keys(getDatesById(overrides, range));
}

test('matches the published example of a death on 8/6/1379', () => {
  const dates = getDatesById({ date: '2010-01-23' });

  expect(convertToParsiDate(dates.dasmu, 'shenshai')).toMatchObject({ rojIndex: 17, mahIndex: 6 });
  expect(dates).toMatchObject({ chhamsi: '2010-07-22', varsi: '2011-01-23' });
});

test('lists the first month in order', () => {
  expect(Object.entries(getDatesById({}, { startDate: '2010-01-01', endDate: '2010-02-28' }))).toEqual([
    ['sarosh2', '2010-01-24'],
    ['uthamna', '2010-01-25'],
    ['sarosh3', '2010-01-25'],
    ['dawnUthamna', '2010-01-26'],
    ['chaharum', '2010-01-26'],
    ['dasmu', '2010-02-01'],
    ['masisoSiroza', '2010-02-21'],
    ['masiso', '2010-02-22'],
  ]);
});

test('counts from the previous date for a death before sunrise', () => {
  expect(getDatesById({ date: '2010-01-24', isBeforeSunrise: true })).toEqual(
    getDatesById({ date: '2010-01-23', ceremonyDetails: { paidust: { date: '2010-01-24' } } }),
  );
});

test('counts the Gatha days for Dasmu and skips them for Masiso, after a death on 28/12', () => {
  expect(getDatesById({ date: '2024-08-07' })).toMatchObject({
    dasmu: '2024-08-16',
    masiso: '2024-09-11',
    chhamsi: '2025-02-08',
    varsi: '2025-08-07',
  });
});

describe('a death on a Gatha day', () => {
  test.each([
    { monthlyRojIndex: 13, masiso: '2024-08-27', chhamsi: '2025-01-24' },
    { monthlyRojIndex: 12, masiso: '2024-09-25', chhamsi: '2025-02-22' },
  ])(
    'has Masiso on the first Roj $monthlyRojIndex at least 15 days later',
    ({ monthlyRojIndex, ...expected }) => {
      expect(getDatesById({ date: '2024-08-12', monthlyRojIndex })).toMatchObject(expected);
    },
  );

  test('has no monthly observance until the family chooses a Roj', () => {
    expect(listIds({ date: '2024-08-12' }, { startDate: '2024-08-16', endDate: '2025-08-12' })).toEqual([
      'dasmu',
      'varsiSiroza',
      'varsi',
    ]);
  });
});

describe('after the first year', () => {
  const range = { startDate: '2012-01-01', endDate: '2012-02-29' };

  test('a yearly repeat has only the Baj', () => {
    expect(listIds({ repeat: 'yearlyParsi' }, range)).toEqual(['baj-2012-01-23']);
  });

  test('a monthly repeat has the Roj of each other Mah too', () => {
    expect(listIds({ repeat: 'monthlyRoj' }, range)).toEqual(['baj-2012-01-23', 'monthlyRoj-2012-02-22']);
  });
});

test('has only the Baj when the year of death is not known', () => {
  expect(listIds({ isYearKnown: false }, { startDate: '2009-01-01', endDate: '2011-12-31' })).toEqual([
    'baj-2010-01-23',
    'baj-2011-01-23',
  ]);
});

describe('a changed date', () => {
  test('moves the Siroza with its ceremony', () => {
    expect(getDatesById({ observanceDateOverrides: { masiso: '2010-02-25' } })).toMatchObject({
      masisoSiroza: '2010-02-24',
      masiso: '2010-02-25',
    });
  });

  test('moves a Siroza alone', () => {
    expect(getDatesById({ observanceDateOverrides: { masisoSiroza: '2010-02-20' } })).toMatchObject({
      masisoSiroza: '2010-02-20',
      masiso: '2010-02-22',
    });
  });

  test('appears in a range that lacks the customary date', () => {
    const observanceDateOverrides = { 'baj-2012-01-23': '2012-02-05' };

    expect(
      getDatesById({ observanceDateOverrides }, { startDate: '2012-02-01', endDate: '2012-02-29' }),
    ).toEqual(observanceDateOverrides);
  });

  test('adds no second Baj after the date of death is corrected', () => {
    const event = { date: '2010-01-24', observanceDateOverrides: { 'baj-2012-01-23': '2012-02-05' } };

    expect(listIds(event, { startDate: '2012-01-01', endDate: '2012-12-31' })).toEqual(['baj-2012-01-24']);
  });

  test('adds no monthly Roj after the family stops keeping it', () => {
    const observanceDateOverrides = { 'monthlyRoj-2012-02-22': '2012-02-23' };

    expect(getDatesById({ observanceDateOverrides })).toEqual(getDatesById({}));
  });

  test('falls back to the customary date when it precedes the death', () => {
    expect(getDatesById({ observanceDateOverrides: { dasmu: '2009-02-01' } }).dasmu).toBe('2010-02-01');
  });
});
