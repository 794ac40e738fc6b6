import { buildEvent } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { CONTENT_FIELDS } from '../events/eventSchema';
import { listVersionFields } from './versionFields';

const DAY_AND_MONTH_EVENT = buildEvent({ isYearKnown: false, repeat: 'yearlyGregorian' });
const ROJ_EVENT = buildEvent({ isYearKnown: false, repeat: 'yearlyParsi' });
const REMEMBRANCE = buildEvent({ type: 'remembrance', date: '2010-01-23', time: '10:00' });
const GATHA_EVENT = buildEvent({ date: '2024-08-12' });

/** Two versions of an event never differ in `id` or `isShared`. */
const VERSIONED_FIELDS = CONTENT_FIELDS.filter(field => field !== 'id' && field !== 'isShared');

/** The test of a new content field fails until the field has a value here and `listVersionFields` shows it. */
const CHANGED_VALUES = {
  title: 'Papa',
  type: 'custom',
  isTempleSalgreh: true,
  date: '2010-01-24',
  time: '11:00',
  timeZone: 'Europe/London',
  repeat: 'monthlyRoj',
  reckoning: 'kadmi',
  rojIndex: 1,
  mahIndex: 1,
  gathaIndex: 1,
  isBeforeSunrise: true,
  isYearKnown: false,
  monthlyRojIndex: 19,
  observanceDateOverrides: { dasmu: '2010-02-02' },
  ceremonyDetails: { uthamna: { place: 'Doongerwadi' } },
  reminders: [120],
  notes: 'Pune',
};

function listDifferingTexts(event, otherVersion) {
  return listVersionFields(event, otherVersion, { hourFormat: '12h', t: ENGLISH })
    .filter(({ isDifferent }) => isDifferent)
    .map(({ text }) => text);
}

function listFieldIds(event, otherVersion) {
  return listVersionFields(event, otherVersion, { t: ENGLISH }).map(({ id }) => id);
}

test('lists no Roj for a birthday that has only a day and month', () => {
  expect(listFieldIds(DAY_AND_MONTH_EVENT)).toEqual(['title', 'type', 'date', 'repeat']);
});

test('identifies an event that has only a Roj and Mah by them, with no Gregorian date', () => {
  expect(listFieldIds(ROJ_EVENT, { ...ROJ_EVENT, notes: 'Pune' })).toEqual(['title', 'parsiDate', 'notes']);
});

test.each(VERSIONED_FIELDS)('shows a difference in %s', field => {
  const event = field === 'gathaIndex' ? GATHA_EVENT : REMEMBRANCE;

  expect(listDifferingTexts({ ...event, [field]: CHANGED_VALUES[field] ?? event[field] }, event)).not.toEqual(
    [],
  );
});

test.each([
  [{ paidust: { date: '2010-01-24' } }, 'Paidust: 24 January 2010'],
  [{ uthamna: { time: '15:40' } }, 'Uthamna: 3:40\u00a0pm'],
  [{ sarosh3: { place: 'Home' } }, 'Sarosh · 25 January 2010: Home'],
  [{ 'baj-2012-01-23': { place: 'Home' } }, 'Baj · 23 January 2012: Home'],
])('shows the ceremony details %j', (ceremonyDetails, expectedText) => {
  expect(listDifferingTexts({ ...REMEMBRANCE, ceremonyDetails }, REMEMBRANCE)).toEqual([expectedText]);
});
