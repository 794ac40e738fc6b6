// The expected dates come from a calendar that is stepped one day at a time and shares no code with the engine.
import fc from 'fast-check';
import { buildEvent } from '../../../dev/sampleEvents';
import { RECKONINGS } from '../../types/calendar';
import { EVENT_REPEATS, EVENT_TYPES } from '../../types/event';
import { listOccurrenceDates } from './recurrence';

const GATHA_MONTH = 13;
const NEW_YEAR_DATES = { shenshai: '2024-08-15', kadmi: '2024-07-16', fasli: '2024-03-21' };
/** Reaches past 2100, which is not a leap year. */
const CALENDAR_DAY_COUNT = 33_000;
const MIN_EVENT_INDEX = 400;
const MAX_EVENT_INDEX = 28_000;

function buildCalendar(reckoning) {
  const cursor = new Date(NEW_YEAR_DATES[reckoning]);
  const calendar = [];
  let [month, day] = [1, 1];
  while (calendar.length < CALENDAR_DAY_COUNT) {
    const date = cursor.toISOString().slice(0, 10);
    calendar.push({ date, month, day, index: calendar.length });
    cursor.setUTCDate(cursor.getUTCDate() + 1);
    const isYearEnd = reckoning === 'fasli' ? date.endsWith('03-20') : month === GATHA_MONTH && day === 5;
    if (isYearEnd) {
      [month, day] = [1, 1];
    } else {
      [month, day] = day === 30 ? [month + 1, 1] : [month, day + 1];
    }
  }
  return calendar;
}

function isGregorianAnniversary(calendar, index, firstDate) {
  const isEndOfFebruary = calendar[index + 1].date.endsWith('03-01');
  return firstDate.endsWith('02-29') ? isEndOfFebruary : calendar[index].date.endsWith(firstDate.slice(5));
}

function isParsiAnniversary(calendar, index, { month, day }) {
  const isYearEnd = calendar[index + 1].month < calendar[index].month;
  const isLeapDay = month === GATHA_MONTH && day === 6;
  return isLeapDay ? isYearEnd : calendar[index].month === month && calendar[index].day === day;
}

function isMonthlyRoj({ month, day }, event) {
  return month !== GATHA_MONTH && day === (event.rojIndex ?? event.monthlyRojIndex);
}

/** Returns the calendar index of each observance by id, counting forward from the Parsi day of death. */
function scanObservances(calendar, event, deathDay, endIndex) {
  const indexes = { uthamna: deathDay.index + 2, chaharum: deathDay.index + 3, dasmu: deathDay.index + 9 };
  let monthCount = 0;
  for (const calendarDay of calendar.slice(deathDay.index + 15, endIndex + 800)) {
    const { date, index } = calendarDay;
    const isFirstYear = indexes.varsi === undefined;
    if (isParsiAnniversary(calendar, index, deathDay)) {
      indexes[isFirstYear ? 'varsi' : `baj-${date}`] = index;
    } else if (isMonthlyRoj(calendarDay, event) && (isFirstYear || event.repeat === 'monthlyRoj')) {
      monthCount++;
      indexes[{ 1: 'masiso', 6: 'chhamsi' }[monthCount] ?? `monthlyRoj-${date}`] = index;
    }
  }
  return indexes;
}

/** Applies `moves` to the scanned observances, and returns the overrides and the resulting indexes. */
function moveObservances(calendar, customaryIndexes, moves, firstIndex) {
  const ids = Object.keys(customaryIndexes);
  const indexes = { ...customaryIndexes };
  const overrides = {};
  for (const { idSelector, dayOffset } of moves) {
    const id = ids[idSelector % ids.length];
    indexes[id] = Math.max(firstIndex, customaryIndexes[id] + dayOffset);
    overrides[id] = calendar[indexes[id]].date;
  }
  const sirozaIndexes = [indexes.masiso, indexes.chhamsi, indexes.varsi]
    .filter(Boolean)
    .map(index => index - 1);
  const saroshIndexes = [customaryIndexes.uthamna - 1, customaryIndexes.uthamna];
  const dawnUthamnaIndex = indexes.uthamna + 1;
  return {
    overrides,
    observanceIndexes: [...Object.values(indexes), ...sirozaIndexes, ...saroshIndexes, dawnUthamnaIndex],
  };
}

function buildScenario(calendar, kind, { firstIndex, rangeOffset, rangeLength, moves, ...fields }) {
  const parsiDay = calendar[fields.isBeforeSunrise ? firstIndex - 1 : firstIndex];
  const startIndex = firstIndex + rangeOffset;
  const rangeDays = calendar.slice(startIndex, startIndex + rangeLength);
  const event = buildEvent({
    ...kind,
    ...fields,
    date: calendar[firstIndex].date,
    ...(parsiDay.month === GATHA_MONTH
      ? { rojIndex: null, mahIndex: null, gathaIndex: parsiDay.day }
      : { rojIndex: parsiDay.day, mahIndex: parsiDay.month, gathaIndex: null }),
  });
  const customaryIndexes = scanObservances(calendar, event, parsiDay, startIndex + rangeLength);
  const { overrides, observanceIndexes } = moveObservances(calendar, customaryIndexes, moves, firstIndex);

  function isRepeat(index) {
    if (event.repeat.includes('Gregorian') && isGregorianAnniversary(calendar, index, event.date)) {
      return true;
    }
    if (event.repeat === 'none' || event.repeat === 'yearlyGregorian') {
      return false;
    }
    if (event.type === 'remembrance') {
      return observanceIndexes.includes(index);
    }
    return event.repeat === 'monthlyRoj'
      ? isMonthlyRoj(calendar[index], event)
      : isParsiAnniversary(calendar, index, parsiDay);
  }

  return {
    event: { ...event, observanceDateOverrides: overrides },
    range: { startDate: rangeDays[0].date, endDate: rangeDays.at(-1).date },
    expectedDates: rangeDays
      .filter(({ index }) => index === firstIndex || (index > firstIndex && isRepeat(index)))
      .map(({ date }) => date),
  };
}

function buildInputArbitrary(calendar, repeat) {
  const boundaryIndexes = calendar
    .slice(MIN_EVENT_INDEX, MAX_EVENT_INDEX)
    .filter(
      ({ date, month, day }) => month === GATHA_MONTH || (month === 1 && day === 1) || date.endsWith('02-29'),
    )
    .map(({ index }) => index);
  const rojIndex = fc.integer({ min: 1, max: 30 });
  return fc.record({
    firstIndex: fc.oneof(
      fc.integer({ min: MIN_EVENT_INDEX, max: MAX_EVENT_INDEX }),
      fc.constantFrom(...boundaryIndexes),
    ),
    rangeOffset: fc.integer({ min: -MIN_EVENT_INDEX, max: 1500 }),
    rangeLength: fc.integer({ min: 1, max: 1500 }),
    isBeforeSunrise: fc.boolean(),
    monthlyRojIndex: repeat === 'monthlyRoj' ? rojIndex : fc.option(rojIndex),
    moves: fc.array(fc.record({ idSelector: fc.nat(), dayOffset: fc.integer({ min: -400, max: 400 }) }), {
      maxLength: 3,
    }),
  });
}

describe.each(RECKONINGS)('%s', reckoning => {
  const calendar = buildCalendar(reckoning);
  const kinds = EVENT_TYPES.flatMap(type => EVENT_REPEATS.map(repeat => ({ type, repeat, reckoning })));

  test.each(kinds)('listOccurrenceDates equals a day-by-day scan for $type with repeat $repeat', kind => {
    const property = fc.property(buildInputArbitrary(calendar, kind.repeat), input => {
      const { event, range, expectedDates } = buildScenario(calendar, kind, input);
      const listSingleDay = date => listOccurrenceDates(event, { startDate: date, endDate: date });

      expect(listOccurrenceDates(event, range)).toEqual(expectedDates);
      expect(expectedDates.flatMap(listSingleDay)).toEqual(expectedDates);
    });

    fc.assert(property, { seed: 1394, numRuns: kind.type === 'remembrance' ? 400 : 60 });
  });
});
