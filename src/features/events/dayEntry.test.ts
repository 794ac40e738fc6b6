import { buildEvent } from '../../../dev/sampleEvents';
import { buildStoredBase, isDateMissing, isSunriseAnswerMissing } from './dayEntry';

const TODAY = '2024-08-15';
const EVENT = buildEvent({ date: '1980-07-16' });

test.each([
  ['anniversary', 'remembrance', true],
  ['remembrance', 'birthday', true],
  ['custom', 'remembrance', false],
  ['anniversary', 'birthday', false],
  ['remembrance', 'custom', false],
])('isDateMissing for a stored %s that becomes a %s is %s', (storedType, type, expected) => {
  expect(isDateMissing({ ...EVENT, type }, { type }, { storedEvent: { ...EVENT, type: storedType } })).toBe(
    expected,
  );
});

test.each(['storedEvent', 'initialValues'])('the date of a yearless %s is no date of birth', sourceName => {
  const source = { [sourceName]: { ...EVENT, isYearKnown: false } };

  expect(isDateMissing(EVENT, { parsiDay: null }, source)).toBe(true);
});

describe('an event with only a day and month', () => {
  const yearlessEvent = { ...EVENT, repeat: 'yearlyGregorian', isYearKnown: false };

  test('has no default day', () => {
    expect(isDateMissing(yearlessEvent, { isYearKnown: false }, {})).toBe(true);
  });

  test.each(['birthday', 'anniversary'])('has no default year as a stored %s', type => {
    const storedEvent = { ...yearlessEvent, type };

    expect(isDateMissing({ ...EVENT, type }, { isYearKnown: true }, { storedEvent })).toBe(true);
  });
});

test('a birthday that becomes a remembrance loses its answer about sunrise', () => {
  const base = buildStoredBase({ ...EVENT, isBeforeSunrise: true }, { type: 'remembrance' }, TODAY);

  expect(base.isBeforeSunrise).toBe(false);
});

test.each([
  { name: 'a stored birthday', stored: EVENT, expected: true },
  {
    name: 'a stored remembrance with no year',
    stored: { ...EVENT, type: 'remembrance', isYearKnown: false },
    expected: true,
  },
  { name: 'a stored remembrance', stored: { ...EVENT, type: 'remembrance' }, expected: false },
])('isSunriseAnswerMissing is $expected for a date of death on $name', ({ stored, expected }) => {
  expect(isSunriseAnswerMissing({ ...EVENT, type: 'remembrance' }, {}, stored)).toBe(expected);
});
