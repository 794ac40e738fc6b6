import { buildEvent } from '../../../dev/sampleEvents';
import { FESTIVALS } from '../../data/festivals';
import { buildDayAfterSunrise } from '../events/deviceDay';
import { findEventCardOccurrence, getFestivalCardOccurrence } from './cardOccurrence';

/** In 2024, its Roj is on 5 August and its date is 20 August. */
const BIRTHDAY = buildEvent({ date: '1964-08-20', repeat: 'yearlyGregorianAndParsi' });

test.each([
  ['the day before the Roj', '2024-08-04', '2024-08-05'],
  ['the day after the Roj', '2024-08-06', '2024-08-05'],
  ['a day nearer to the date than to the Roj', '2024-08-15', '2024-08-20'],
  ['the 14th day after the date', '2024-09-03', '2024-08-20'],
  ['the 15th day after the date', '2024-09-04', '2025-08-05'],
])('a birthday card made on %s (%s) is dated %s', (_, today, expectedDate) => {
  const day = buildDayAfterSunrise(today, 'Asia/Kolkata');

  expect(findEventCardOccurrence(BIRTHDAY, day).date).toBe(expectedDate);
});

test.each([
  ['navroze', '2024-08-14', '2024-08-15'],
  ['navroze', '2024-08-16', '2024-08-15'],
  ['navroze', '2024-08-30', '2025-08-15'],
  ['gahambar-maidyozarem', '2024-09-26', '2024-09-26'],
])('a card for %s made on %s is dated %s', (festivalId, startDate, expectedDate) => {
  const rule = FESTIVALS.find(({ id }) => id === festivalId);

  expect(getFestivalCardOccurrence(rule, { startDate, reckoning: 'shenshai' }).date).toBe(expectedDate);
});
