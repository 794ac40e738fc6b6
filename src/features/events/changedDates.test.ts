import { buildEvent } from '../../../dev/sampleEvents';
import { keepChangedDates, listAffectedDates } from './changedDates';
import { applyEdits } from './eventEdits';

const EVENT = buildEvent({
  type: 'remembrance',
  date: '2010-01-23',
  observanceDateOverrides: { dasmu: '2010-02-02', 'baj-2012-01-23': '2012-02-05' },
});

function editEvent(edits) {
  return applyEdits(EVENT, edits, '2024-08-15');
}

test.each([
  [{ date: '2009-01-23' }, 2],
  [{ isBeforeSunrise: true }, 2],
  [{ reckoning: 'fasli' }, 2],
  [{ title: 'Homi' }, 0],
  [{ monthlyRojIndex: 19 }, 0],
])('the edit %j affects %i changed dates', (edits, expectedCount) => {
  expect(listAffectedDates(EVENT, editEvent(edits))).toHaveLength(expectedCount);
});

describe('keepChangedDates', () => {
  function getKeptDates(date) {
    const event = editEvent({ date });
    return keepChangedDates(event, listAffectedDates(EVENT, event)).observanceDateOverrides;
  }

  test('moves a changed Baj to the id of the corrected Baj', () => {
    expect(getKeptDates('2010-01-24')).toEqual({ dasmu: '2010-02-02', 'baj-2012-01-24': '2012-02-05' });
  });

  test('drops a date before the death, and a Baj that is months from the corrected one', () => {
    expect(getKeptDates('2010-06-23')).toEqual({});
  });
});
