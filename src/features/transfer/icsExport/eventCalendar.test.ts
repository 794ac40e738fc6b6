import fc from 'fast-check';
import { buildEvent } from '../../../../dev/sampleEvents';
import { buildPlan } from '../../../../tests/support/importPlan';
import {
  eventArbitrary,
  expandIcs,
  finishJob,
  NOW_MS,
  parseVevents,
} from '../../../../tests/support/transfer';
import { ENGLISH } from '../../../../tests/support/translators';
import { createTranslator } from '../../../i18n/translator';
import { buildDateRange } from '../../calendar/isoDate';
import { convertToInstantMs } from '../../calendar/timeZone';
import { listEventOccurrences, listOccurrenceDates } from '../../events/recurrence';
import { buildEventCalendar } from './eventCalendar';

const TWENTY_YEAR_DAY_COUNT = 7305;
const LARGE_FILE_TIMEOUT_MS = 60_000;

function exportEvent(event, nowMs = NOW_MS) {
  return finishJob(buildEventCalendar([event], nowMs, ENGLISH, 'Asia/Kolkata')).text;
}

function exportLines(overrides) {
  return exportEvent(buildEvent(overrides)).split('\r\n');
}

function listEntries(overrides, endDate) {
  return expandIcs(exportEvent(buildEvent(overrides)), endDate).map(
    ({ date, summary }) => `${date} ${summary}`,
  );
}

test('ical.js expands an export to the dates of Divo, from the first date until 20 years ahead', () => {
  fc.assert(
    fc.property(eventArbitrary, event => {
      const { endDate } = buildDateRange(
        event.date > '2024-08-15' ? event.date : '2024-08-15',
        TWENTY_YEAR_DAY_COUNT,
      );

      const dates = expandIcs(exportEvent(event), endDate).map(({ date }) => date);

      expect([...new Set(dates)]).toEqual(listOccurrenceDates(event, { startDate: event.date, endDate }));
    }),
    { seed: 1394, numRuns: 300 },
  );
});

test('an export has no more entries than Divo has occurrences', () => {
  fc.assert(
    fc.property(eventArbitrary, event => {
      const range = buildDateRange(event.date, TWENTY_YEAR_DAY_COUNT);

      const entryCount = expandIcs(exportEvent(event), range.endDate).length;

      expect(entryCount).toBeLessThanOrEqual(listEventOccurrences(event, range).length);
    }),
    { seed: 1394 },
  );
});

test('UIDs are distinct, and the same in a later export', () => {
  fc.assert(
    fc.property(eventArbitrary, event => {
      const listUids = nowMs => parseVevents(exportEvent(event, nowMs)).map(vevent => vevent.uid);

      expect([...new Set(listUids(NOW_MS))]).toEqual(listUids(Date.parse('2031-02-03')));
    }),
    { seed: 1394 },
  );
});

test('another phone imports exactly the exported event', () => {
  fc.assert(
    fc.property(eventArbitrary, event => {
      const { additions } = buildPlan(exportEvent(event), { reckoning: 'kadmi' });

      expect(additions.map(addition => addition.event)).toEqual([event]);
    }),
    { seed: 1394 },
  );
});

test('the same phone imports nothing from its own export', () => {
  fc.assert(
    fc.property(eventArbitrary, event => {
      expect(buildPlan(exportEvent(event), { existingEvents: [event] }).additions).toEqual([]);
    }),
    { seed: 1394 },
  );
});

test('writes an all-day event as a date with an exclusive end', () => {
  expect(exportLines({ date: '2025-12-29', repeat: 'none' })).toEqual(
    expect.arrayContaining(['DTSTART;VALUE=DATE:20251229', 'DTEND;VALUE=DATE:20251230']),
  );
});

describe.each([
  ['80 Gujarati characters', { title: 'નવરોઝ'.repeat(16), notes: 'સાલ મુબારક' }],
  [
    'an emoji, a comma, a semicolon and a line break',
    { title: 'Jashan 🪔', notes: '🪔 Sev, ravo; dahi\nAt 8' },
  ],
])('text with %s', (_, text) => {
  const event = buildEvent({ ...text, repeat: 'yearlyGregorian' });

  test('is folded into lines of at most 75 octets', () => {
    const lineLengths = exportEvent(event)
      .split('\r\n')
      .map(line => Buffer.byteLength(line));

    expect(Math.max(...lineLengths)).toBeLessThanOrEqual(75);
  });

  test('is read back exactly from its UTF-8 bytes', () => {
    const [{ summary, description }] = parseVevents(Buffer.from(exportEvent(event)).toString());

    expect({ title: summary, notes: description }).toEqual(text);
  });
});

test('notes that look like ICS lines stay text', () => {
  const text = exportEvent(buildEvent({ notes: 'a\r\nEND:VEVENT\rBEGIN:VEVENT\nSUMMARY:b' }));

  expect(text.match(/^BEGIN:VEVENT/gm)).toHaveLength(1);
});

test.each([
  ['eventCalendar', 'X-WR-CALNAME:a\\, b'],
  ['alarmDescription', 'DESCRIPTION:a\\, b'],
])('escapes the translated %s', (messageName, expectedLine) => {
  const catalog = { transfer: { ics: { [messageName]: 'a, b' } } };
  const t = createTranslator({ language: 'en', nameScript: 'english' }, catalog);

  const { text } = finishJob(buildEventCalendar([buildEvent({ reminders: [0] })], NOW_MS, t, 'Asia/Kolkata'));

  expect(text.split('\r\n')).toContain(expectedLine);
});

test('a birthday and a Roj birthday are one entry until their dates differ', () => {
  expect(listEntries({ date: '2026-08-15', repeat: 'yearlyGregorianAndParsi' }, '2028-12-31')).toEqual([
    '2026-08-15 Rustom',
    '2027-08-15 Rustom',
    '2028-08-14 Rustom (Roj birthday)',
    '2028-08-15 Rustom',
  ]);
});

test('a birth before sunrise repeats on the Roj of the previous date', () => {
  expect(listEntries({ date: '2025-07-16', isBeforeSunrise: true }, '2026-12-31')).toEqual([
    '2025-07-16 Rustom',
    '2026-07-15 Rustom (Roj birthday)',
  ]);
});

test('a Baj that the family moved appears only on its new date', () => {
  const overrides = {
    type: 'remembrance',
    date: '2010-01-23',
    observanceDateOverrides: { 'baj-2025-01-19': '2025-01-21' },
  };

  expect(listEntries(overrides, '2026-12-31').slice(-3)).toEqual([
    '2024-01-20 Rustom (Baj)',
    '2025-01-21 Rustom (Baj)',
    '2026-01-19 Rustom (Baj)',
  ]);
});

test.each(['America/Toronto', 'Australia/Sydney', 'Asia/Kolkata'])(
  'a time in %s is the same instant as in Divo each month',
  timeZone => {
    const event = buildEvent({ date: '2005-01-01', repeat: 'monthlyRoj', time: '18:30', timeZone });

    const instances = expandIcs(exportEvent(event), '2044-12-31');

    expect(instances.map(({ start }) => start.toUnixTime() * 1000)).toEqual(
      listOccurrenceDates(event, { startDate: event.date, endDate: '2044-12-31' }).map(date =>
        convertToInstantMs(date, 18 * 60 + 30, timeZone),
      ),
    );
  },
);

test('a time with no zone is a floating time', () => {
  expect(exportLines({ date: '2025-01-05', time: '18:30' })).toContain('DTSTART:20250105T183000');
});

test.each([
  [null, 0, 'TRIGGER:PT8H'],
  [null, 780, 'TRIGGER:-PT5H'],
  ['18:30', 60, 'TRIGGER:-PT1H'],
])('with time %s, a reminder %i minutes before is %s', (time, minutesBefore, expectedLine) => {
  expect(exportLines({ time, reminders: [minutesBefore] })).toContain(expectedLine);
});

test(
  'remembrances whose past ceremonies exceed the size limit are exported, and import again',
  () => {
    const events = Array.from({ length: 900 }, (_, index) =>
      buildEvent({
        title: `Homi ${index}`,
        type: 'remembrance',
        date: '2010-01-23',
        notes: '🪔'.repeat(500),
      }),
    );

    const { text } = finishJob(buildEventCalendar(events, NOW_MS, ENGLISH, 'Asia/Kolkata'));

    expect(buildPlan(text).additions.map(({ event }) => event)).toEqual(events);
  },
  LARGE_FILE_TIMEOUT_MS,
);

test.each(['DTSTART;TZID=Europe/London:20240817T154000', 'TZID:Europe/London'])(
  'a timed ceremony in London is exported with %s',
  expectedLine => {
    const lines = exportLines({
      type: 'remembrance',
      date: '2024-08-15',
      timeZone: 'Europe/London',
      ceremonyDetails: { uthamna: { time: '15:40' } },
    });

    expect(lines).toContain(expectedLine);
  },
);

test('a remembrance with a timed ceremony in London imports again', () => {
  const event = buildEvent({
    type: 'remembrance',
    date: '2024-08-15',
    timeZone: 'Europe/London',
    ceremonyDetails: { uthamna: { time: '23:40' } },
  });

  expect(buildPlan(exportEvent(event)).additions).toMatchObject([{ event }]);
});
