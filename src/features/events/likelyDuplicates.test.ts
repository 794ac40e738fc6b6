import { buildEvent } from '../../../dev/sampleEvents';
import { findLikelyDuplicates } from './likelyDuplicates';

const BIRTHDAY = { title: 'Sohrab Mistry', type: 'birthday', date: '1961-04-09', repeat: 'yearlyGregorian' };
const ROJ = { type: 'remembrance', repeat: 'yearlyParsi', rojIndex: 4, mahIndex: 7, gathaIndex: null };

/** Counts the duplicates with the two events in each order. */
function countDuplicates(firstFields, secondFields) {
  const events = [firstFields, secondFields].map(fields => buildEvent({ ...BIRTHDAY, ...fields }));
  return [events, [...events].reverse()].map(orderedEvents => findLikelyDuplicates(orderedEvents).size);
}

test.each([
  ['the name of the occasion', {}, { title: '🎂 Sohrab Mistry’s Birthday' }],
  ['a surname', {}, { title: 'Sohrab' }],
  ['a form of address', {}, { title: 'Uncle Sohrab' }],
  ['spelling', { title: 'Pheroze' }, { title: 'FIROZ' }],
  ['word order', { title: 'Anahita and Sam' }, { title: 'Sam & Anahita' }],
  ['a missing year', {}, { date: '2024-04-09', isYearKnown: false }],
  ['a missing date, with the same Roj and Mah', ROJ, { ...ROJ, date: '2024-02-15', isYearKnown: false }],
])('events that differ by %s are likely duplicates', (_, firstFields, secondFields) => {
  expect(countDuplicates(firstFields, secondFields)).toEqual([1, 1]);
});

test.each([
  ['a twin', { title: 'Tehmina Mistry' }],
  ['a namesake born on the same day of another year', { date: '2019-04-09' }],
  ['another occasion with no year', { type: 'anniversary', date: '2024-04-09', isYearKnown: false }],
])('%s is not a duplicate', (_, fields) => {
  expect(countDuplicates({}, fields)).toEqual([0, 0]);
});

test('each duplicate is mapped to the first event of its kind', () => {
  const events = [buildEvent(BIRTHDAY), buildEvent(BIRTHDAY), buildEvent(BIRTHDAY)];

  expect([...findLikelyDuplicates(events)]).toEqual([
    [events[1].id, events[0]],
    [events[2].id, events[0]],
  ]);
});
