import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import fc from 'fast-check';
import { ENGLISH } from '../../../tests/support/translators';
import { formatClockTime } from './clockTime';
import { addDays } from './isoDate';
import { convertToInstantMs, getLocalDate } from './timeZone';

dayjs.extend(utc);
dayjs.extend(timezone);

const TIME_ZONES = [
  'Asia/Kolkata',
  'Europe/London',
  'America/Toronto',
  'Australia/Lord_Howe',
  'Pacific/Apia',
];

afterEach(() => jest.restoreAllMocks());

test.each(TIME_ZONES)('agrees with the dayjs timezone plugin on noon in %s', timeZone => {
  fc.assert(
    fc.property(fc.nat(7300), dayCount => {
      const date = addDays('2015-01-01', dayCount);

      expect(
        dayjs(convertToInstantMs(date, 12 * 60, timeZone))
          .tz(timeZone)
          .format('YYYY-MM-DD HH:mm'),
      ).toBe(`${date} 12:00`);
    }),
    { seed: 1394, numRuns: 300 },
  );
});

test('reads Mumbai time during the hour that North America skips', () => {
  const instantMs = Date.parse('2027-03-13T21:00Z');

  expect(getLocalDate(instantMs, 'Asia/Kolkata')).toBe('2027-03-14');
  expect(formatClockTime(instantMs, 'Asia/Kolkata', '24h', ENGLISH)).toBe('02:30');
});

test.each([
  ['2021-03-28T00:59Z', '00:59'],
  ['2021-03-28T01:00Z', '02:00'],
])('formats %s in London as %s on the transition day', (instant, expectedTime) => {
  expect(formatClockTime(Date.parse(instant), 'Europe/London', '24h', ENGLISH)).toBe(expectedTime);
});

test.each([
  ['2024-08-15T00:05Z', '12:05\u00a0am'],
  ['2024-08-15T12:05Z', '12:05\u00a0pm'],
])('formats %s on the 12-hour clock as %s', (instant, expectedTime) => {
  expect(formatClockTime(Date.parse(instant), 'UTC', '12h', ENGLISH)).toBe(expectedTime);
});

test('moves a skipped time forward by the length of the gap', () => {
  expect(convertToInstantMs('2027-03-14', 150, 'America/Toronto')).toBe(Date.parse('2027-03-14T03:30-04:00'));
});

test('resolves a repeated time to its first instant', () => {
  expect(convertToInstantMs('2027-11-07', 90, 'America/Toronto')).toBe(Date.parse('2027-11-07T01:30-04:00'));
});

test('uses Asia/Calcutta when Intl rejects Asia/Kolkata', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Asia/Kolkata') {
      throw new RangeError('Incorrect timeZone information provided');
    }
    return new DateTimeFormat(locale, options);
  });
  jest.resetModules();
  const { getMinuteOfDay } = jest.requireActual('./timeZone');

  expect(getMinuteOfDay(Date.parse('2024-08-15T04:30Z'), 'Asia/Kolkata')).toBe(10 * 60);
});
