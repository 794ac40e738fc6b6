import { buildEvent, buildSampleEvents } from '../../../dev/sampleEvents';
import { ENGLISH } from '../../../tests/support/translators';
import { buildDateRange } from '../calendar/isoDate';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import { listDayOccurrences } from './occurrences';
import { formatEventTime, formatOccurrenceDetails, getOccurrenceKey } from './occurrenceText';

function listOccurrences(startDate, dayCount, events = []) {
  return listDayOccurrences(buildDateRange(startDate, dayCount), events, DEFAULT_SETTINGS).flatMap(day => [
    ...day.festivals,
    ...day.events,
  ]);
}

test('gives every occurrence of a year its own key', () => {
  const remembrance = buildEvent({
    type: 'remembrance',
    date: '2024-03-01',
    observanceDateOverrides: { uthamna: '2024-03-04' },
  });

  const keys = listOccurrences('2024-01-01', 366, [remembrance, ...buildSampleEvents(70)]).map(
    getOccurrenceKey,
  );

  expect(keys).toEqual([...new Set(keys)]);
});

test.each([
  ['2024-08-07', 'Day 3 of 10 · Welcoming the departed'],
  ['2024-08-15', 'The Parsi New Year'],
])('formats the details of the festival on %s', (date, expectedText) => {
  expect(formatOccurrenceDetails(listOccurrences(date, 1)[0], '12h', ENGLISH)).toBe(expectedText);
});

test('names the event’s time zone after the time of a ceremony', () => {
  const remembrance = buildEvent({
    type: 'remembrance',
    date: '2024-03-01',
    timeZone: 'Europe/London',
    ceremonyDetails: { dasmu: { time: '10:00' } },
  });
  const dasmu = listOccurrences('2024-03-10', 1, [remembrance]).at(-1);

  expect(formatOccurrenceDetails(dasmu, '12h', ENGLISH)).toBe('Dasmu · 10:00\u00a0am London time');
});

test.each([
  [{ time: null }, '12h', null],
  [{ time: '18:30' }, '24h', '18:30'],
  [{ time: '18:30', timeZone: 'Asia/Calcutta' }, '12h', '6:30\u00a0pm India time'],
  [{ time: '18:30', timeZone: 'America/Los_Angeles' }, '12h', '6:30\u00a0pm Los Angeles time'],
])('formats the event time %j in the %s format', (fields, hourFormat, expectedText) => {
  expect(formatEventTime(buildEvent(fields), hourFormat, ENGLISH)).toBe(expectedText);
});
