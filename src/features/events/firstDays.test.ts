import { buildEvent } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { updateArrangement } from './observanceEdits';
import { formatObservanceDate, formatObservanceRoj } from './observanceText';
import { formatOccurrenceLabel } from './occurrenceLabel';
import { listEventOccurrences } from './recurrence';
import { findObservance, listFirstDays } from './remembranceSchedule';

const EVENT = buildEvent({ type: 'remembrance', date: '2010-01-23' });

const FROM_SECOND_DAY = [
  '2010-01-24 sarosh2',
  '2010-01-25 uthamna',
  '2010-01-25 sarosh3',
  '2010-01-26 dawnUthamna',
  '2010-01-26 chaharum',
];

function setPaidust(event, date) {
  return updateArrangement(event, 'paidust', { date });
}

function describeFirstDays(event) {
  return listFirstDays(event).map(({ id, date }) => `${date} ${id}`);
}

function listLabels(event, startDate, endDate = startDate) {
  return listEventOccurrences(event, { startDate, endDate }).map(occurrence =>
    formatOccurrenceLabel(occurrence, ENGLISH),
  );
}

test('a death in the afternoon, with the Paidust that day, has three Sarosh evenings', () => {
  expect(describeFirstDays(setPaidust(EVENT, '2010-01-23'))).toEqual([
    '2010-01-23 paidust',
    '2010-01-23 sarosh1',
    ...FROM_SECOND_DAY,
  ]);
});

test('a Paidust on the second day has no Sarosh before it', () => {
  expect(describeFirstDays(setPaidust(EVENT, '2010-01-24'))).toEqual([
    '2010-01-24 paidust',
    ...FROM_SECOND_DAY,
  ]);
});

test('a death at 23:00 has no ceremony on its date, even before the Paidust is fixed', () => {
  expect(listLabels({ ...EVENT, time: '23:00' }, '2010-01-23')).toEqual(['Day of passing']);
});

test('a death at 03:00 counts from the previous date, and has its Paidust on its own date', () => {
  const event = buildEvent({ type: 'remembrance', date: '2010-01-24', isBeforeSunrise: true });

  expect(describeFirstDays(event)).toEqual(['2010-01-24 paidust', ...FROM_SECOND_DAY]);
});

test('a death on a Gatha day counts on into the new year', () => {
  const event = setPaidust(buildEvent({ type: 'remembrance', date: '2024-08-13' }), '2024-08-14');

  expect(
    listFirstDays(event).map(observance => [
      observance.id,
      observance.date,
      formatObservanceRoj(observance, event, ENGLISH),
    ]),
  ).toEqual([
    ['paidust', '2024-08-14', 'Gatha Vahishtoisht'],
    ['sarosh2', '2024-08-14', 'Gatha Vahishtoisht'],
    ['uthamna', '2024-08-15', 'Roj Hormazd, Mah Farvardin'],
    ['sarosh3', '2024-08-15', 'Roj Hormazd, Mah Farvardin'],
    ['dawnUthamna', '2024-08-16', 'Roj Hormazd, Mah Farvardin'],
    ['chaharum', '2024-08-16', 'Roj Bahman, Mah Farvardin'],
  ]);
});

describe('a Paidust whose day is not fixed', () => {
  test('shows both possible dates', () => {
    expect(formatObservanceDate(findObservance(EVENT, 'paidust'), 'medium', ENGLISH)).toBe(
      'Sat, 23 Jan or Sun, 24 Jan',
    );
  });

  test('is not in the calendar', () => {
    expect(listLabels(EVENT, '2010-01-23', '2010-01-24')).toEqual(['Day of passing', 'Sarosh']);
  });
});

test('lists the day of passing before the ceremonies of the same date', () => {
  expect(listLabels(setPaidust(EVENT, '2010-01-23'), '2010-01-23')).toEqual([
    'Day of passing',
    'Paidust',
    'Sarosh',
  ]);
});

test.each([
  ['2010-01-27', '2010-01-28'],
  ['2012-03-01', '2012-03-02'],
])('an Uthamna that is moved to %s has the one before dawn on %s', (date, expectedDate) => {
  expect(listLabels(updateArrangement(EVENT, 'uthamna', { date }), expectedDate)).toEqual([
    'Uthamna before dawn',
  ]);
});
