import { buildEvent } from '../../../dev/sampleEvents';
import { buildYearlessStart, computeParsiIndexes, getEventParsiYear } from './eventDay';

test.each([
  { date: '1980-07-16', isBeforeSunrise: false, expected: { rojIndex: 25, mahIndex: 11, gathaIndex: null } },
  { date: '1980-07-16', isBeforeSunrise: true, expected: { rojIndex: 24, mahIndex: 11, gathaIndex: null } },
  { date: '2024-08-15', isBeforeSunrise: true, expected: { rojIndex: null, mahIndex: null, gathaIndex: 5 } },
])('computes the Parsi day of $date with isBeforeSunrise $isBeforeSunrise', ({ expected, ...start }) => {
  expect(computeParsiIndexes({ ...start, reckoning: 'shenshai' })).toEqual(expected);
});

test.each([
  { rojIndex: 1, expectedDate: '2024-08-15' },
  { rojIndex: 2, expectedDate: '2023-08-17' },
])(
  'starts Roj $rojIndex of Mah 1 with no year on $expectedDate, its latest date',
  ({ rojIndex, expectedDate }) => {
    const start = buildYearlessStart({ kind: 'roj', rojIndex, mahIndex: 1 }, 'shenshai', '2024-08-15');

    expect(start).toMatchObject({ date: expectedDate, isYearKnown: false });
  },
);

test.each([
  { reckoning: 'fasli', expectedIndex: 6 },
  { reckoning: 'kadmi', expectedIndex: 5 },
])('stores Gatha 6 as Gatha $expectedIndex in $reckoning', ({ reckoning, expectedIndex }) => {
  expect(buildYearlessStart({ kind: 'gatha', gathaIndex: 6 }, reckoning, '2025-08-15').gathaIndex).toBe(
    expectedIndex,
  );
});

test('gives a birth before sunrise on Navroze the previous year', () => {
  expect(getEventParsiYear(buildEvent({ date: '2024-08-15', isBeforeSunrise: true }))).toBe(1393);
});
