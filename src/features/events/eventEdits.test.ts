import fc from 'fast-check';
import { buildEvent } from '../../../dev/sampleEvents';
import { RECKONINGS } from '../../types/calendar';
import { EVENT_REPEATS, EVENT_TYPES } from '../../types/event';
import { applyEdits, buildNewEvent } from './eventEdits';
import { parseEventContent } from './eventSchema';

const TODAY = '2024-08-15';
const EVENT = buildEvent({ date: '1980-07-16' });
const NAVROZE = { kind: 'roj', rojIndex: 1, mahIndex: 1 };

function editNewEvent(edits, initialValues) {
  const options = {
    id: EVENT.id,
    today: TODAY,
    reckoning: 'shenshai',
    defaultReminderMinutes: 780,
    initialValues,
  };
  return applyEdits(buildNewEvent(options, edits), edits, TODAY);
}

describe('a new event', () => {
  test('takes the defaults of its type', () => {
    expect(editNewEvent({ type: 'remembrance' })).toMatchObject({
      repeat: 'yearlyParsi',
      reminders: [10_080, 780, 0],
    });
  });

  test('keeps a chosen repeat and chosen reminders when its type changes', () => {
    const choices = { repeat: 'monthlyRoj', reminders: [] };

    expect(editNewEvent({ ...choices, type: 'custom' })).toMatchObject(choices);
  });

  test('keeps a given Roj and takes the next date when it was before sunrise', () => {
    const initialValues = { date: '2010-01-23', rojIndex: 8, mahIndex: 6, gathaIndex: null };

    expect(editNewEvent({ isBeforeSunrise: true }, initialValues)).toMatchObject({
      date: '2010-01-24',
      rojIndex: 8,
    });
  });

  test('keeps a given date and takes the previous Roj when it was before sunrise', () => {
    expect(editNewEvent({ isBeforeSunrise: true }, { date: '2010-01-23' })).toMatchObject({
      date: '2010-01-23',
      rojIndex: 7,
    });
  });

  test('drops a time and its reminder when it becomes a birthday', () => {
    expect(editNewEvent({ type: 'birthday', time: '03:30' })).toMatchObject({
      time: null,
      reminders: [780, 0],
    });
  });

  test('keeps the repeat of its initial values', () => {
    expect(editNewEvent({ type: 'custom' }, { repeat: 'yearlyParsi' }).repeat).toBe('yearlyParsi');
  });
});

test.each([
  [{ date: '1980-07-17' }, { rojIndex: 26, mahIndex: 11 }],
  [{ isBeforeSunrise: true }, { rojIndex: 24, mahIndex: 11 }],
  [{ reckoning: 'kadmi' }, { rojIndex: 25, mahIndex: 12 }],
  [{ date: '2024-08-12' }, { rojIndex: null, mahIndex: null, gathaIndex: 3 }],
])('recomputes the Parsi day after %j', (edits, expected) => {
  expect(applyEdits(EVENT, edits, TODAY)).toMatchObject(expected);
});

test('keeps a stored Roj when the same date is picked again', () => {
  expect(applyEdits({ ...EVENT, rojIndex: 7 }, { date: EVENT.date }, TODAY).rojIndex).toBe(7);
});

test('restores the date after a switch to Roj entry and back', () => {
  expect(applyEdits(EVENT, { parsiDay: null }, TODAY)).toEqual(EVENT);
});

test('keeps the Roj and moves the date when the reckoning of a yearless event changes', () => {
  const event = buildEvent({ date: TODAY, isYearKnown: false });

  expect(applyEdits(event, { reckoning: 'kadmi' }, TODAY)).toMatchObject({
    date: '2024-07-16',
    rojIndex: 1,
    mahIndex: 1,
  });
});

test('gives a one-time event the yearly Baj when it becomes a remembrance', () => {
  expect(applyEdits({ ...EVENT, repeat: 'none' }, { type: 'remembrance' }, TODAY).repeat).toBe('yearlyParsi');
});

test('drops the time when a stored event becomes a birthday', () => {
  const event = buildEvent({ type: 'custom', time: '03:30', timeZone: 'Europe/London' });

  expect(applyEdits(event, { type: 'birthday' }, TODAY)).toMatchObject({ time: null, timeZone: null });
});

describe('a birthday with no year', () => {
  const yearlessEvent = buildEvent({ date: '2020-09-03', repeat: 'yearlyGregorian', isYearKnown: false });

  test('has no Roj and repeats only by date', () => {
    expect(applyEdits({ ...EVENT, isBeforeSunrise: true }, { isYearKnown: false }, TODAY)).toMatchObject({
      date: '2024-07-16',
      repeat: 'yearlyGregorian',
      isBeforeSunrise: false,
      rojIndex: null,
    });
  });

  test('starts on the latest 29 February', () => {
    expect(applyEdits(yearlessEvent, { yearlessDate: '2000-02-29' }, '2027-01-08').date).toBe('2024-02-29');
  });

  test('is unchanged when the same day and month are picked again', () => {
    expect(applyEdits(yearlessEvent, { yearlessDate: '2000-09-03' }, TODAY)).toEqual(yearlessEvent);
  });

  test('gets no Roj repeat from a change of type', () => {
    expect(applyEdits(yearlessEvent, { type: 'remembrance' }, TODAY).repeat).toBe('yearlyGregorian');
  });

  test('gets its Roj with its year', () => {
    expect(applyEdits(yearlessEvent, { isYearKnown: true, date: EVENT.date }, TODAY)).toMatchObject({
      isYearKnown: true,
      rojIndex: 25,
      mahIndex: 11,
    });
  });
});

describe('for any stored event', () => {
  const fields = {
    type: fc.constantFrom(...EVENT_TYPES),
    repeat: fc.constantFrom(...EVENT_REPEATS),
    reckoning: fc.constantFrom(...RECKONINGS),
    date: fc.constantFrom('1980-07-16', '2024-03-20', '2024-08-12', TODAY),
    isBeforeSunrise: fc.boolean(),
  };
  const storedEvent = fc.oneof(
    fc.record({ ...fields, isYearKnown: fc.boolean(), monthlyRojIndex: fc.constant(19) }).map(buildEvent),
    fc.constant(
      buildEvent({ repeat: 'none', rojIndex: null, mahIndex: null, gathaIndex: null, monthlyRojIndex: 19 }),
    ),
  );
  const parsiDay = fc.constantFrom(null, NAVROZE, { kind: 'gatha', gathaIndex: 6 });
  const parameters = { seed: 1394, numRuns: 2000 };

  test('no edit changes nothing', () => {
    fc.assert(
      fc.property(storedEvent, event => void expect(applyEdits(event, {}, TODAY)).toEqual(event)),
      parameters,
    );
  });

  test('any edits give a valid event', () => {
    const property = fc.property(
      storedEvent,
      fc.record(
        { ...fields, parsiDay, isYearKnown: fc.boolean(), yearlessDate: fields.date },
        { requiredKeys: [] },
      ),
      (event, edits) => {
        const editedEvent = applyEdits(event, edits, TODAY);

        expect(parseEventContent(editedEvent)).toEqual(editedEvent);
      },
    );

    fc.assert(property, parameters);
  });
});

test('an edited remembrance keeps the zone of its ceremonies', () => {
  const remembrance = buildEvent({ type: 'remembrance', timeZone: 'Asia/Kolkata' });

  expect(applyEdits(remembrance, { title: 'Homi' }, TODAY).timeZone).toBe('Asia/Kolkata');
});
