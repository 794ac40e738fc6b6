import { buildEvent } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { listVersionFields } from './versionFields';

const DAY_AND_MONTH_EVENT = buildEvent({ isYearKnown: false, repeat: 'yearlyGregorian' });
const ROJ_EVENT = buildEvent({ isYearKnown: false, repeat: 'yearlyParsi' });

function listFieldIds(event, otherVersion) {
  return listVersionFields(event, otherVersion, { t: ENGLISH }).map(({ id }) => id);
}

test('lists no Roj for a birthday that has only a day and month', () => {
  expect(listFieldIds(DAY_AND_MONTH_EVENT)).toEqual(['title', 'type', 'date', 'repeat']);
});

test('identifies an event that has only a Roj and Mah by them, with no Gregorian date', () => {
  expect(listFieldIds(ROJ_EVENT, { ...ROJ_EVENT, notes: 'Pune' })).toEqual(['title', 'parsiDate', 'notes']);
});
