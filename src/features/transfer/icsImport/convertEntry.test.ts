import { buildPlan } from '../../../../tests/support/importPlan';
import { buildIcs } from '../../../../tests/support/transfer';

const ALL_DAY_START = 'DTSTART;VALUE=DATE:20160627';

/** The first property of a name is the one that is read, so `lines` can replace the summary. */
function importEntry(...lines) {
  const { additions, skippedEntries } = buildPlan(buildIcs([...lines, 'UID:a', 'SUMMARY:Jashan']));
  return additions[0] ?? skippedEntries[0];
}

function buildAlarms(...triggerLines) {
  return triggerLines.flatMap(line => ['BEGIN:VALARM', 'ACTION:DISPLAY', line, 'END:VALARM']);
}

test('a date with the next date as its end is one day with no time', () => {
  expect(importEntry(ALL_DAY_START, 'DTEND;VALUE=DATE:20160628')).toMatchObject({
    event: { date: '2016-06-27', time: null, repeat: 'none' },
    adjustments: [],
  });
});

test.each([
  ['DTSTART:20160627', { date: '2016-06-27', time: null, timeZone: null }],
  ['DTSTART:20160627T090000', { date: '2016-06-27', time: '09:00', timeZone: null }],
  ['DTSTART:20160627T200000Z', { date: '2016-06-28', time: '01:30', timeZone: 'Asia/Kolkata' }],
  ['DTSTART;TZID=Etc/UTC:20160627T200000', { date: '2016-06-28', time: '01:30', timeZone: 'Asia/Kolkata' }],
  [
    'DTSTART;TZID=Europe/London:20160627T230000',
    { date: '2016-06-27', time: '23:00', timeZone: 'Europe/London' },
  ],
])('reads %s', (line, expectedStart) => {
  expect(importEntry(line)).toMatchObject({ event: expectedStart, adjustments: [] });
});

test.each(['India Standard Time', 'BST'])(
  'keeps the clock time and says so when the file does not define %s',
  name => {
    expect(importEntry(`DTSTART;TZID=${name}:20160627T090000`)).toMatchObject({
      event: { time: '09:00', timeZone: null },
      adjustments: ['unknownTimeZone'],
    });
  },
);

test.each([
  'X-NO-START:1',
  'DTSTART;VALUE=DATE:20230229',
  'DTSTART:20160627T250000',
  'DTSTART:soon',
  'DTSTART;VALUE=DATE:45010101',
])('skips %s as an invalid date', line => {
  expect(importEntry(line).reason).toBe('invalidDate');
});

test.each([
  ['FREQ=YEARLY;', 'yearlyGregorian', []],
  ['FREQ=YEARLY;WKST=SU;BYMONTH=6;BYMONTHDAY=27', 'yearlyGregorian', []],
  ['FREQ=MONTHLY;INTERVAL=12;BYMONTHDAY=27', 'yearlyGregorian', []],
  ['FREQ=DAILY;INTERVAL=365', 'yearlyParsi', []],
  ['FREQ=YEARLY;COUNT=10', 'yearlyGregorian', ['ignoredRepeatEnd']],
  ['FREQ=YEARLY;COUNT=99999999', 'yearlyGregorian', ['ignoredRepeatEnd']],
  ['FREQ=YEARLY;UNTIL=20300627T000000Z', 'yearlyGregorian', ['ignoredRepeatEnd']],
  ['FREQ=YEARLY;UNTIL=20160626T183000Z;BYMONTHDAY=27;BYMONTH=6', 'yearlyGregorian', []],
  ['FREQ=YEARLY;UNTIL=20170626', 'none', []],
  ['FREQ=WEEKLY;COUNT=1', 'none', []],
])('reads the rule %s as %s', (rule, repeat, adjustments) => {
  expect(importEntry(ALL_DAY_START, `RRULE:${rule}`)).toMatchObject({ event: { repeat }, adjustments });
});

test.each([
  ['19600131', 1],
  ['19600229', 2],
])('reads the last day of the month from %s as a yearly date', (date, month) => {
  const { event } = importEntry(
    `DTSTART;VALUE=DATE:${date}`,
    `RRULE:FREQ=YEARLY;BYMONTHDAY=-1;BYMONTH=${month}`,
  );

  expect(event).toMatchObject({ repeat: 'yearlyGregorian' });
});

test('skips the last day of February when it starts on the 28th', () => {
  const { reason } = importEntry('DTSTART;VALUE=DATE:19610228', 'RRULE:FREQ=YEARLY;BYMONTHDAY=-1;BYMONTH=2');

  expect(reason).toBe('unsupportedRepeat');
});

test.each([
  ['RRULE:FREQ=YEARLY;COUNT=9', 'endedRepeat'],
  ['RRULE:FREQ=YEARLY;UNTIL=20200627', 'endedRepeat'],
  ['RRULE:FREQ=MONTHLY', 'unsupportedRepeat'],
  ['RRULE:FREQ=YEARLY;INTERVAL=2', 'unsupportedRepeat'],
  ['RRULE:FREQ=YEARLY;BYMONTH=6;BYDAY=4MO', 'unsupportedRepeat'],
  ['RRULE:FREQ=YEARLY;BYMONTH=6,12', 'unsupportedRepeat'],
  ['RRULE:RSCALE=PERSIAN;FREQ=YEARLY', 'unsupportedRepeat'],
  ['RDATE;VALUE=DATE:20170703', 'unsupportedRepeat'],
])('skips an event with %s as %s', (line, reason) => {
  expect(importEntry(ALL_DAY_START, line).reason).toBe(reason);
});

test.each([
  [['TRIGGER:-PT5H', 'TRIGGER:PT8H'], [780, 0], []],
  [['TRIGGER:-PT5H', 'TRIGGER:-PT300M'], [780], []],
  [['TRIGGER;VALUE=DATE-TIME:20160626T133000Z'], [780], []],
  [['TRIGGER;RELATED=END:-P2D'], [1920], []],
  [['TRIGGER:PT9H'], [0], ['movedReminder']],
  [['TRIGGER:-P400D', 'TRIGGER:never'], [], ['droppedReminder']],
  [['TRIGGER:PT1H', 'TRIGGER:PT2H', 'TRIGGER:PT3H', 'TRIGGER:PT4H'], [420, 360, 300], ['droppedReminder']],
])('converts the all-day alarms %j to %j minutes before 08:00', (triggerLines, reminders, adjustments) => {
  expect(importEntry(ALL_DAY_START, 'DURATION:P1D', ...buildAlarms(...triggerLines))).toMatchObject({
    event: { reminders },
    adjustments,
  });
});

test.each([
  ['an empty title', 'SUMMARY: ', { title: 'Untitled event' }, 'missingTitle'],
  ['a long title', `SUMMARY:${'🪔'.repeat(81)}`, { title: `${'🪔'.repeat(79)}…` }, 'truncatedTitle'],
  ['long notes', `DESCRIPTION:${'a'.repeat(501)}`, { notes: `${'a'.repeat(499)}…` }, 'truncatedNotes'],
  ['bytes that were not UTF-8', 'SUMMARY:Caf\uFFFD', { title: 'Caf\uFFFD' }, 'undecodedText'],
  ['several days', 'DURATION:P2D', { date: '2016-06-27' }, 'firstDayOnly'],
])('adds an event with %s and reports the change', (_, line, event, adjustment) => {
  expect(importEntry(ALL_DAY_START, line)).toMatchObject({ event, adjustments: [adjustment] });
});

test('a dinner that ends after midnight is not reported as several days', () => {
  expect(importEntry('DTSTART:20160627T200000', 'DTEND:20160628T010000').adjustments).toEqual([]);
});

test.each([
  ['Papa death anniversary', 'remembrance'],
  ["Anniversary of Soli's passing", 'remembrance'],
  ['Memorial anniversary for Soli', 'remembrance'],
  ['Soli baaj anniversary', 'remembrance'],
  ['સોલીની વરસી', 'remembrance'],
  ["Meena Baj's birthday", 'birthday'],
  ['Birth anniversary of Soli', 'birthday'],
  ['🎂 Soli', 'birthday'],
  ['Our anniversary', 'anniversary'],
  ['Renew the licence', 'custom'],
])('a yearly "%s" has the type %s', (summary, type) => {
  expect(importEntry(ALL_DAY_START, 'RRULE:FREQ=YEARLY', `SUMMARY:${summary}`).event.type).toBe(type);
});

function importBirthday(date, lines) {
  return importEntry(`DTSTART;VALUE=DATE:${date}`, 'RRULE:FREQ=YEARLY', 'SUMMARY:Mani birthday', ...lines);
}

test.each([
  ['16040627', [], undefined],
  ['19700627', ['X-NEXTCLOUD-BC-UNKNOWN-YEAR:1'], undefined],
  ['19000627', [], 1900],
  ['19040627', [], 1904],
  ['20160627', ['CREATED:20160101T000000Z'], 2016],
  ['20030627', [], 2003],
  ['20250627', ['CREATED:20200101T000000Z'], 2025],
])('a birthday from %s with %j has no year and no Roj', (date, lines, unconfirmedYear) => {
  const { event, ...addition } = importBirthday(date, lines);

  expect([event, addition.unconfirmedYear]).toMatchObject([
    { type: 'birthday', date: '2024-06-27', isYearKnown: false, rojIndex: null },
    unconfirmedYear,
  ]);
});

test.each([
  ['19700627', [], '1970-06-27'],
  ['20030627', ['CREATED:20160101T000000Z'], '2003-06-27'],
  ['19700627', ['X-NEXTCLOUD-BC-UNKNOWN-YEAR:0', 'X-NEXTCLOUD-BC-YEAR:1939'], '1939-06-27'],
])('a birthday from %s with %j is on %s', (date, lines, expectedDate) => {
  expect(importBirthday(date, lines).event).toMatchObject({ date: expectedDate, isYearKnown: true });
});

test.each([
  ['DTSTART;TZID=America/Chicago:20160627T000000', 'DTEND;TZID=America/Chicago:20160628T000000'],
  ['DTSTART:20160627T000000', 'DTEND:20160627T235900'],
  ['DTSTART:20160626T183000Z', 'DTEND:20160627T183000Z'],
])('%s to %s is an all-day event', (...lines) => {
  expect(importEntry(...lines).event).toMatchObject({ date: '2016-06-27', time: null, timeZone: null });
});

test('a yearly time in a Windows zone stays in that zone', () => {
  const { event } = importEntry('DTSTART;TZID=Pacific Standard Time:20160627T090000', 'RRULE:FREQ=YEARLY');

  expect(event).toMatchObject({ time: '09:00', timeZone: 'America/Los_Angeles' });
});

test.each([
  ['<p>Sev &amp\\; dahi</p><i>at&nbsp\\;six</i>', 'Sev & dahi\nat six'],
  ['<a href="https://example.com/map">Map</a>', 'Map (https://example.com/map)'],
  ['Ask Mani <mani@example.com>', 'Ask Mani <mani@example.com>'],
])('reads the description %s as plain text', (description, notes) => {
  expect(importEntry(ALL_DAY_START, `DESCRIPTION:${description}`).event.notes).toBe(notes);
});

test('decodes a quoted-printable title', () => {
  const line = 'SUMMARY;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=AA=AA=E0=AA=\r\n=B0=E0=AA=AC';

  expect(importEntry(ALL_DAY_START, line).event.title).toBe('પરબ');
});
