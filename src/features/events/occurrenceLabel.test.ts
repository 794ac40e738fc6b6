import { buildEvent } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { formatOccurrenceLabel } from './occurrenceLabel';
import { listNextOccurrences } from './recurrence';

function formatNextLabel(overrides, startDate = '2024-01-01') {
  return formatOccurrenceLabel(listNextOccurrences(buildEvent(overrides), startDate, 1)[0], ENGLISH);
}

test.each([
  ['Birthday · turns 60', { date: '1964-08-20', repeat: 'yearlyGregorian' }],
  ['Roj birthday · turns 60', { date: '1964-08-20' }],
  ['Roj birthday · turns 61', { date: '1964-01-05' }],
  ['Birthday and Roj birthday · turns 1', { date: '2023-02-01', repeat: 'yearlyGregorianAndParsi' }],
  ['Roj birthday', { date: '2023-08-20', isYearKnown: false }],
  ['Birthday', { date: '2024-08-20' }],
  ['21st anniversary', { type: 'anniversary', date: '2003-12-12', repeat: 'yearlyGregorian' }],
  ['22nd anniversary', { type: 'anniversary', date: '2002-12-12', repeat: 'yearlyGregorian' }],
  ['23rd anniversary', { type: 'anniversary', date: '2001-12-12', repeat: 'yearlyGregorian' }],
  ['25th anniversary', { type: 'anniversary', date: '1999-12-12', repeat: 'yearlyGregorian' }],
  ['11th Navjote anniversary by Roj', { type: 'navjote', date: '2013-05-01' }],
  ['Yearly by Roj', { type: 'custom' }],
  ['Monthly Roj', { type: 'custom', repeat: 'monthlyRoj' }],
  ['Day of passing', { type: 'remembrance', date: '2024-03-01' }],
  ['Dasmu', { type: 'remembrance', date: '2023-12-25' }],
  ['Baj', { type: 'remembrance' }],
  ['Remembrance', { type: 'remembrance', repeat: 'yearlyGregorian' }],
])('reads "%s" for %j', (expected, overrides) => {
  expect(formatNextLabel(overrides)).toBe(expected);
});

test('counts the age of a birth on Navroze whose stored day is the last Gatha', () => {
  const event = { date: '2023-08-16', rojIndex: null, mahIndex: null, gathaIndex: 5 };

  expect(formatNextLabel(event)).toBe('Roj birthday · turns 1');
});

test('shows no age on a stored Roj that follows the birth by a day', () => {
  expect(formatNextLabel({ date: '2024-08-15', rojIndex: 2 }, '2024-08-16')).toBe('Roj birthday');
});

test('counts Gregorian years across the whole supported range', () => {
  const event = { type: 'anniversary', date: '1700-01-01', repeat: 'yearlyGregorian' };

  expect(formatNextLabel(event, '2200-01-01')).toBe('500th anniversary');
});
