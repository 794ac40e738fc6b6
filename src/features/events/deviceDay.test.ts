import { buildEvent } from '../../../dev/sampleEvents';
import {
  buildDayAfterSunrise,
  buildDayBeforeSunrise,
  findDeviceStart,
  listUpcomingOccurrences,
} from './deviceDay';

function findNextDate(fields, day) {
  return listUpcomingOccurrences(buildEvent(fields), day, 1)[0]?.date;
}

test.each([
  ['yearlyParsi', '2027-01-07'],
  ['monthlyRoj', '2027-01-07'],
  ['yearlyGregorian', '2028-01-07'],
])('before sunrise, the next date of a %s repeat that fell yesterday is %s', (repeat, expected) => {
  const day = buildDayBeforeSunrise('2027-01-08', 'Asia/Kolkata');

  expect(findNextDate({ date: '2026-01-07', repeat }, day)).toBe(expected);
});

test('keeps an event of yesterday that starts today on the phone', () => {
  const fields = { date: '2027-01-08', time: '20:00', timeZone: 'America/Toronto', repeat: 'none' };

  expect(findNextDate(fields, buildDayAfterSunrise('2027-01-09', 'Asia/Kolkata'))).toBe('2027-01-08');
});

test('drops an event of today that started yesterday on the phone', () => {
  const fields = { date: '2027-01-10', time: '09:00', timeZone: 'Asia/Kolkata', repeat: 'none' };

  expect(findNextDate(fields, buildDayAfterSunrise('2027-01-10', 'America/Los_Angeles'))).toBeUndefined();
});

test.each(['Asia/Calcutta', 'Mars/Olympus'])(
  'finds no other start for an event in %s on a phone in India',
  timeZone => {
    const occurrence = { date: '2027-01-10', event: buildEvent({ time: '09:00', timeZone }) };

    expect(findDeviceStart(occurrence, 'Asia/Kolkata')).toBeNull();
  },
);
