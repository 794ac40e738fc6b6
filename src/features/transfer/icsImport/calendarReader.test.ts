import { buildEvent, buildSampleEvents } from '../../../../dev/sampleEvents';
import { buildPlan, importEvents } from '../../../../tests/support/importPlan';
import { buildIcs, finishJob, NOW_MS, readFixture } from '../../../../tests/support/transfer';
import { ENGLISH } from '../../../../tests/support/translators';
import { EventLimitError } from '../../events/eventLimits';
import { buildEventCalendar } from '../icsExport/eventCalendar';

const GOOGLE_TEXT = readFixture('google-style.ics');

test('reads a file in the style of Google Calendar', () => {
  expect(buildPlan(GOOGLE_TEXT)).toMatchObject({
    additions: [
      {
        event: {
          title: "Rustom's birthday",
          type: 'birthday',
          date: '1964-08-20',
          repeat: 'yearlyGregorian',
          reminders: [900],
        },
        adjustments: [],
      },
      {
        event: {
          title: 'ઝરીનની નવજોત',
          date: '2024-09-21',
          time: '18:30',
          notes: 'Albless Baug\nCeremony at sunset, dinner afterwards.\nBring the ses and the silver tray.',
        },
        adjustments: [],
      },
      { event: { title: 'Trip to Udvada', date: '2024-11-01' }, adjustments: ['firstDayOnly'] },
    ],
    skippedEntries: [
      { title: 'Yoga', reason: 'unsupportedRepeat' },
      { title: 'Yoga (moved)', reason: 'unsupportedRepeat' },
      { title: 'Lunch at the café', reason: 'cancelled' },
    ],
  });
});

test('reads a file in the style of Apple Calendar', () => {
  expect(buildPlan(readFixture('apple-style.ics')).additions).toMatchObject([
    {
      event: {
        type: 'birthday',
        date: '2024-02-29',
        isYearKnown: false,
        repeat: 'yearlyGregorian',
        reminders: [1380],
      },
      adjustments: [],
    },
    {
      event: { date: '2024-10-12', time: '19:00', timeZone: 'America/Toronto', reminders: [] },
      adjustments: [],
    },
  ]);
});

test('reads a file in the style of Outlook', () => {
  expect(buildPlan(readFixture('outlook-style.ics')).additions).toMatchObject([
    {
      event: { date: '2024-09-15', time: '01:30', timeZone: 'Asia/Kolkata', reminders: [15], notes: '' },
      adjustments: [],
    },
    { event: { date: '2024-12-14', time: '19:30', timeZone: 'Asia/Kolkata' }, adjustments: [] },
    {
      event: {
        type: 'anniversary',
        date: '1991-12-27',
        time: null,
        repeat: 'yearlyGregorian',
        reminders: [1560],
      },
      adjustments: [],
    },
  ]);
});

test.each([
  ['LF line endings', GOOGLE_TEXT.replaceAll('\r\n', '\n')],
  ['a byte order mark', `\uFEFF${GOOGLE_TEXT}`],
  ['surrounding blank lines', `\r\n${GOOGLE_TEXT}\r\n\r\n`],
  ['lowercase component names', GOOGLE_TEXT.replace(/(BEGIN|END):\w+/g, line => line.toLowerCase())],
  ['spaces at the ends of lines', GOOGLE_TEXT.replace(/\r\n(?! )/g, '  \r\n')],
  ['a no-break space and a NUL in a title', GOOGLE_TEXT.replace('Trip to Udvada', 'Trip\u00A0to Udvada\0')],
  ['CR line endings', GOOGLE_TEXT.replaceAll('\r\n', '\r')],
  ['a comment after its end', `${GOOGLE_TEXT}X-NOTE:generated in 3 ms`],
  ['the calendar twice', GOOGLE_TEXT + GOOGLE_TEXT],
])('a file with %s gives the same events', (_, text) => {
  expect(importEvents(text)).toEqual(importEvents(GOOGLE_TEXT));
});

test.each(['google-style.ics', 'apple-style.ics', 'outlook-style.ics'])(
  'importing %s twice adds nothing, even after the events were renamed',
  name => {
    const existingEvents = importEvents(readFixture(name)).map(event => ({ ...event, title: 'Renamed' }));

    expect(importEvents(readFixture(name), { existingEvents, today: '2029-01-01' })).toEqual([]);
  },
);

test('skips an event that the user also entered in Divo', () => {
  const existingEvents = [buildEvent({ title: "Rustom's Birthday", repeat: 'yearlyGregorianAndParsi' })];

  expect(buildPlan(GOOGLE_TEXT, { existingEvents }).skippedEntries.at(-1).reason).toBe('duplicate');
});

test('adds a birthday when Divo has only its Roj birthday', () => {
  const existingEvents = [buildEvent({ title: "Rustom's birthday", repeat: 'yearlyParsi' })];

  expect(importEvents(GOOGLE_TEXT, { existingEvents })[0].title).toBe("Rustom's birthday");
});

test("skips an event of another phone's export that the user also entered on this phone", () => {
  const overrides = { repeat: 'yearlyGregorianAndParsi' };
  const { text } = finishJob(buildEventCalendar([buildEvent(overrides)], NOW_MS, ENGLISH, 'Asia/Kolkata'));

  expect(importEvents(text, { existingEvents: [buildEvent(overrides)] })).toEqual([]);
});

test('reports an imported event that has since moved in the other calendar', () => {
  const movedText = GOOGLE_TEXT.replace('19640820', '19640819');

  const { differences } = buildPlan(movedText, { existingEvents: importEvents(GOOGLE_TEXT) });

  expect(differences).toMatchObject([
    { phoneVersion: { date: '1964-08-20' }, fileVersion: { date: '1964-08-19' } },
  ]);
});

describe.each([
  ['no UID', []],
  ['one shared UID', ['UID:shared@example.com']],
])('events with %s', (_, uidLines) => {
  const text = buildIcs(
    [...uidLines, 'SUMMARY:First', 'DTSTART;VALUE=DATE:20250101'],
    [...uidLines, 'SUMMARY:Second', 'DTSTART;VALUE=DATE:20250101'],
  );

  test('are all added', () => {
    expect(importEvents(text)).toHaveLength(2);
  });

  test('get the same ids on each import', () => {
    expect(importEvents(text)).toEqual(importEvents(text));
  });
});

describe('an instance of a yearly event with a RECURRENCE-ID', () => {
  function importInstance(...lines) {
    const master = ['UID:a', 'SUMMARY:Picnic', 'DTSTART;VALUE=DATE:20200126', 'RRULE:FREQ=YEARLY'];
    return buildPlan(
      buildIcs(['UID:a', 'SUMMARY:Picnic', 'RECURRENCE-ID;VALUE=DATE:20250126', ...lines], master),
    );
  }

  test('is added as a one-off event when it was moved', () => {
    expect(importInstance('DTSTART;VALUE=DATE:20250202').additions).toMatchObject([
      { event: { date: '2025-02-02', repeat: 'none' } },
      { event: { date: '2020-01-26' }, adjustments: ['ignoredExceptions'] },
    ]);
  });

  test('is skipped when it kept its date', () => {
    expect(importInstance('DTSTART;VALUE=DATE:20250126').skippedEntries).toMatchObject([
      { reason: 'editedInstance' },
    ]);
  });
});

test('offers the date of an event that another phone corrected and exported', () => {
  const event = buildEvent();
  const correctedEvent = buildEvent({ id: event.id, date: '1965-08-20' });
  const { text } = finishJob(buildEventCalendar([correctedEvent], NOW_MS, ENGLISH, 'Asia/Kolkata'));

  expect(buildPlan(text, { existingEvents: [event] }).differences).toEqual([
    { phoneVersion: event, fileVersion: correctedEvent },
  ]);
});

test.each([
  ['the version with the highest SEQUENCE', ['SEQUENCE:2'], ['SEQUENCE:3']],
  [
    'the moved form of a series with one instance',
    ['RRULE:FREQ=YEARLY;UNTIL=20251130'],
    ['RECURRENCE-ID;VALUE=DATE:20250208'],
  ],
])('adds only %s', (_, firstLines, secondLines) => {
  const text = buildIcs(
    ['UID:a', 'SUMMARY:Humbandagi', 'DTSTART;VALUE=DATE:20250208', ...firstLines],
    ['UID:a', 'SUMMARY:Humbandagi', 'DTSTART;VALUE=DATE:20250215', ...secondLines],
  );

  expect(importEvents(text)).toMatchObject([{ date: '2025-02-15' }]);
});

test.each([
  [['20230612', '20240612', '20250612'], '2024-06-12'],
  [['20230301', '20240229', '20250301'], '2024-02-29'],
])("joins Google's single events %j for a contact into one birthday with no year", (dates, expectedDate) => {
  const entries = dates.map(date => [
    `UID:${date.slice(0, 4)}_BIRTHDAY_9f@google.com`,
    `DTSTART;VALUE=DATE:${date}`,
    "SUMMARY:Tehmi's birthday",
  ]);

  expect(importEvents(buildIcs(...entries))).toMatchObject([
    { type: 'birthday', repeat: 'yearlyGregorian', date: expectedDate, isYearKnown: false },
  ]);
});

describe('a malformed event', () => {
  const text = GOOGLE_TEXT.replace('FREQ=YEARLY', 'FREQ=SOMETIMES');

  test('is listed as unreadable', () => {
    expect(buildPlan(text).skippedEntries[0]).toEqual({
      title: "Rustom's birthday",
      date: null,
      reason: 'unreadable',
    });
  });

  test('does not affect the other events', () => {
    expect(buildPlan(text).additions).toHaveLength(2);
  });
});

test('does not expand a time zone rule that repeats each second', () => {
  const text = readFixture('outlook-style.ics').replace('FREQ=YEARLY;BYDAY=1SU;BYMONTH=11', 'FREQ=SECONDLY');

  expect(buildPlan(text).additions[0].adjustments).toEqual(['unknownTimeZone']);
});

test.each([
  ['a file with no last line', GOOGLE_TEXT.replace('END:VCALENDAR', ''), 'damagedCalendar'],
  ['a truncated file', GOOGLE_TEXT.slice(0, 700), 'damagedCalendar'],
  ['an event with no end line', GOOGLE_TEXT.replace('END:VEVENT', ''), 'damagedCalendar'],
  ['an event with no begin line', GOOGLE_TEXT.replace('BEGIN:VEVENT', ''), 'damagedCalendar'],
  ['a calendar with no event', buildIcs(), 'emptyCalendar'],
])('refuses %s', (_, text, reason) => {
  expect(() => buildPlan(text)).toThrow(reason);
});

test('refuses a file that would exceed the event limit', () => {
  expect(() => buildPlan(GOOGLE_TEXT, { existingEvents: buildSampleEvents(9_998) })).toThrow(EventLimitError);
});
