import fc from 'fast-check';
import ICAL from 'ical.js';
import { readFileSync } from 'node:fs';
import { buildEvent } from '../../dev/sampleEvents';
import { addDays, buildDateRange } from '../../src/features/calendar/isoDate';
import { parseEventContent } from '../../src/features/events/eventSchema';
import { isOverrideId } from '../../src/features/events/observanceNames';
import { listObservances } from '../../src/features/events/remembrance';
import { RECKONINGS } from '../../src/types/calendar';
import { EVENT_REPEATS, EVENT_TYPES } from '../../src/types/event';

export const NOW_MS = Date.parse('2024-08-15T10:00:00+05:30');

export function finishJob(job) {
  let step = job.next();
  while (!step.done) {
    step = job.next();
  }
  return step.value;
}

export function readFixture(name) {
  return readFileSync(`${__dirname}/../fixtures/${name}`, 'utf8');
}

/** Each argument holds the content lines of one VEVENT. */
export function buildIcs(...entries) {
  const lines = entries.flatMap(entryLines => ['BEGIN:VEVENT', ...entryLines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

export function parseVevents(text) {
  return new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map(vevent => new ICAL.Event(vevent, { exceptions: [] }));
}

/** Expands each VEVENT with ical.js up to `endDate`, as another calendar app would, in date order. */
export function expandIcs(text, endDate) {
  const instances = [];
  for (const vevent of parseVevents(text)) {
    const iterator = vevent.iterator();
    for (
      let start = iterator.next();
      start && start.toString().slice(0, 10) <= endDate;
      start = iterator.next()
    ) {
      instances.push({ date: start.toString().slice(0, 10), summary: vevent.summary, start, vevent });
    }
  }
  return instances.sort((first, second) => first.date.localeCompare(second.date));
}

function generateDate(startDate, dayCount) {
  return fc.nat(dayCount).map(dayOffset => addDays(startDate, dayOffset));
}

function buildOverrides(event, moves) {
  const observances =
    event.type === 'remembrance' ? listObservances(event, buildDateRange(event.date, 5000)) : [];
  const entries = moves.slice(0, observances.length).map(([selector, dayOffset]) => {
    const { id, date } = observances[selector % observances.length];
    return [id, addDays(date, dayOffset)];
  });
  return Object.fromEntries(entries.filter(([id, date]) => isOverrideId(id) && date >= event.date));
}

/** Generates valid events, with extra weight on leap days, the Fasli year end and the Shenshai Gatha days. */
export const eventArbitrary = fc
  .record({
    id: fc.noBias(fc.uuid()),
    title: fc.string({ unit: 'binary', minLength: 1, maxLength: 80 }).filter(title => title.trim() !== ''),
    notes: fc.string({
      unit: fc.constantFrom(...'a ,;:"\\n\n\r\t\0\u2028ઝ🪔'),
      maxLength: 500,
      size: 'medium',
    }),
    type: fc.constantFrom(...EVENT_TYPES, 'remembrance'),
    repeat: fc.constantFrom(...EVENT_REPEATS),
    reckoning: fc.constantFrom(...RECKONINGS),
    date: fc.oneof(
      generateDate('1890-01-01', 69_000),
      generateDate('2024-02-27', 25),
      generateDate('2023-02-27', 24),
      generateDate('2024-08-09', 7),
    ),
    isBeforeSunrise: fc.boolean(),
    isYearKnown: fc.boolean(),
    isTempleSalgreh: fc.boolean(),
    monthlyRojIndex: fc.integer({ min: 1, max: 30 }),
    time: fc.constantFrom(null, null, '00:00', '02:30', '23:59'),
    timeZone: fc.constantFrom(null, 'Asia/Kolkata', 'America/Toronto', 'Pacific/Auckland'),
    reminders: fc.uniqueArray(fc.nat(527_040), { maxLength: 3 }),
    moves: fc.array(fc.tuple(fc.nat(), fc.integer({ min: -40, max: 40 })), { maxLength: 4 }),
  })
  .map(({ moves, ...fields }) => {
    const event = buildEvent(fields);
    return parseEventContent({ ...event, observanceDateOverrides: buildOverrides(event, moves) });
  });
