import { buildEvent } from '../../../dev/sampleEvents';
import { keepChangedDates, listAffectedDates, moveCeremonyDetails } from './changedDates';
import { applyEdits } from './eventEdits';
import { parseEventContent } from './eventSchema';
import { updateArrangement } from './observanceEdits';

const EVENT = buildEvent({ type: 'remembrance', date: '2010-01-23' });

function getStoredFields({ observanceDateOverrides, ceremonyDetails }) {
  return [observanceDateOverrides, ceremonyDetails];
}

test.each(['paidust', 'sarosh2', 'dawnUthamna'])(
  'stores the date of %s where a version 1 phone ignores it',
  id => {
    expect(getStoredFields(updateArrangement(EVENT, id, { date: '2010-01-27' }))).toEqual([
      {},
      { [id]: { date: '2010-01-27' } },
    ]);
  },
);

test('stores the date of Dasmu where a version 1 phone reads it', () => {
  expect(getStoredFields(updateArrangement(EVENT, 'dasmu', { date: '2010-02-02', time: '10:00' }))).toEqual([
    { dasmu: '2010-02-02' },
    { dasmu: { time: '10:00' } },
  ]);
});

test('leaves no entry after the last value is removed', () => {
  const event = updateArrangement(EVENT, 'dasmu', { time: '10:00' });

  expect(updateArrangement(event, 'dasmu', { time: undefined })).toStrictEqual(EVENT);
});

test.each([
  { observanceDateOverrides: { paidust: '2010-01-24' } },
  { ceremonyDetails: [] },
  { ceremonyDetails: { party: { time: '10:00' } } },
  { ceremonyDetails: { dasmu: { date: '2010-02-02' } } },
  { ceremonyDetails: { paidust: { time: '24:00' } } },
  { ceremonyDetails: { paidust: { place: 'x'.repeat(121) } } },
  { ceremonyDetails: { paidust: { notes: 'Private' } } },
])('the schema refuses %j', fields => {
  expect(() => parseEventContent({ ...EVENT, ...fields })).toThrow(/Invalid$/);
});

describe('a corrected day of death', () => {
  const storedEvent = {
    ...EVENT,
    ceremonyDetails: { paidust: { date: '2010-01-24', time: '16:00' }, 'baj-2012-01-23': { place: 'Home' } },
  };
  const event = applyEdits(storedEvent, { date: '2010-01-22' }, '2024-08-15');

  test('affects the day of the Paidust', () => {
    expect(listAffectedDates(storedEvent, event)).toEqual([
      { id: 'paidust', date: '2010-01-24', correctedId: 'paidust' },
    ]);
  });

  test('keeps the time of a Paidust whose day is reset', () => {
    expect(keepChangedDates(event, []).ceremonyDetails.paidust).toEqual({ time: '16:00' });
  });

  test('moves the place of a Baj to the corrected Baj', () => {
    expect(moveCeremonyDetails(storedEvent, event).ceremonyDetails['baj-2012-01-22']).toEqual({
      place: 'Home',
    });
  });
});
