import { ENGLISH } from '../../../tests/support/translators';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { findFestivalRule } from './festivalRules';
import { formatCountdown, formatDateRule, formatFestivalDates } from './festivalText';

test.each([
  ['navroze', 'shenshai', 'Roj Hormazd, Mah Farvardin'],
  ['muktad', 'shenshai', '10 days from Roj Ashtad, Mah Aspandarmad'],
  ['jamshedi-navroz', 'shenshai', 'Every 21 March'],
  ['behram-roj', 'shenshai', 'Every Mah'],
  ['an-roja', 'shenshai', 'Roj Bahman, Mohor, Gosh, Ram'],
  ['dadyseth-atash-behram-mumbai', 'shenshai', 'Roj Sarosh, Mah Farvardin (Kadmi)'],
  ['iranshah-atash-behram-udvada', 'fasli', 'Roj Adar, Mah Adar (Shenshai)'],
])('formats the date rule of %s for a %s user', (festivalId, reckoning, expectedText) => {
  expect(formatDateRule(findFestivalRule(festivalId, DEFAULT_SETTINGS), reckoning, ENGLISH)).toBe(
    expectedText,
  );
});

test.each([
  ['2024-08-15', '2024-08-15', 'Thu, 15 Aug 2024'],
  ['2024-08-05', '2024-08-14', 'Mon, 5 Aug to Wed, 14 Aug 2024'],
  ['2024-12-31', '2025-01-04', 'Tue, 31 Dec 2024 to Sat, 4 Jan 2025'],
])('formats the dates %s to %s', (startDate, endDate, expectedText) => {
  expect(formatFestivalDates({ startDate, endDate }, ENGLISH)).toBe(expectedText);
});

test.each([
  ['2024-08-01', '2024-08-01', 'In 4 days'],
  ['2024-08-04', '2024-08-03', 'Tomorrow'],
  ['2024-08-05', '2024-08-04', 'Today, from sunrise'],
  ['2024-08-07', '2024-08-07', 'Today, day 3 of 10'],
  ['2024-08-15', '2024-08-14', 'Day 10 of 10, until sunrise'],
])('formats the countdown on %s, during the Roj of %s, as "%s"', (today, rojDate, expectedText) => {
  const range = { startDate: '2024-08-05', endDate: '2024-08-14' };

  expect(formatCountdown(range, { today, rojDate }, ENGLISH)).toBe(expectedText);
});
