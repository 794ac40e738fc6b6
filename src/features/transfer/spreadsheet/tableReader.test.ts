import { buildPlan, importEvents } from '../../../../tests/support/importPlan';
import { GUJARATI_CATALOG } from '../../../i18n/locales/gu';
import { EVENT_TYPES } from '../../../types/event';
import { findLayout } from './columnRoles';

const ROWS = [
  ['Vakil family, Navsari'],
  [],
  ['NAME', 'occasion', 'Date', 'Roj', 'Mah', 'Remarks'],
  ['Soli', 'BIRTHDAY', '23/07/1951'],
  ['Banoo Fui', 'Bday', '9th Sept', '', '', 'ask her'],
  ['Soli and Mani', 'Marriage', '04-11-78'],
  ['Mamavaji', 'Baaj', '', 'Srosh', 'Teer'],
  ['Jal', 'Passed away', '16.8.2023', 'Vahishtoisht', ''],
  ['શિરીન', 'જન્મદિવસ', '૦૨/૦૩/૧૯૬૨'],
  ['Pesi', 'Navjote', '31/04/2011'],
];

function joinRows(separator) {
  return ROWS.map(cells => cells.join(separator)).join('\r\n');
}

function describeEvents(text, options) {
  return importEvents(text, options).map(({ title, type, date }) => `${title} ${type} ${date}`);
}

test("reads a family's list", () => {
  expect(importEvents(joinRows(','))).toMatchObject([
    { title: 'Soli', type: 'birthday', date: '1951-07-23', repeat: 'yearlyGregorian' },
    { type: 'birthday', date: '2023-09-09', isYearKnown: false, rojIndex: null, notes: 'ask her' },
    { type: 'anniversary', date: '1978-11-04' },
    { type: 'remembrance', repeat: 'yearlyParsi', isYearKnown: false, rojIndex: 17, mahIndex: 4 },
    { type: 'remembrance', date: '2023-08-16', isBeforeSunrise: true, gathaIndex: 5 },
    { title: 'શિરીન', type: 'birthday', date: '1962-03-02' },
  ]);
});

test.each([';', '\t', '|', ', '])('reads the separator %j', separator => {
  expect(importEvents(joinRows(separator))).toEqual(importEvents(joinRows(',')));
});

test('lists an unreadable row with its number in the spreadsheet', () => {
  expect(buildPlan(joinRows(',')).skippedEntries).toMatchObject([
    { title: 'Pesi', reason: 'invalidDate', cellText: '31/04/2011', location: { rowNumber: 10 } },
  ]);
});

test.each([
  ['Soli,,', 'missingDate'],
  ["Papa's Baj,,", 'missingDate'],
  ['Our anniversary,,', 'missingDate'],
  [',23/07/1951,', 'missingName'],
  ['Soli,0/0/00,', 'missingDate'],
  ['Soli,1951,', 'invalidDate'],
  ['Soli,30/2,', 'invalidDate'],
  ['Soli,,Sarosh', 'invalidRoj'],
  ['Soli,July 23, 1951,Sarosh Tir', 'extraCells'],
])('skips the row %j as %s', (row, reason) => {
  expect(buildPlan(`Name,Born,Roj\n${row}`).skippedEntries).toMatchObject([{ reason }]);
});

test.each([
  ['Gujarati headers', 'ક્રમ,નામ,અટક,જન્મ તારીખ\n1,Soli,Vakil,૨૩ જુલાઈ ૧૯૫૧'],
  ['a Gujarati year column', 'નામ,જન્મદિવસ,જન્મનું વરસ\nSoli Vakil,23 જુલાઈ,1951'],
  ['a Gujarati place column', 'નામ,જન્મની જગ્યા,જન્મતારીખ\nSoli Vakil,સુરત,23/07/1951'],
  ['an abbreviated header', 'Full name,D.O.B. (dd/mm/yyyy),Place of birth\nSoli Vakil,23/07/1951,Surat'],
  [
    'the columns of Google Contacts',
    'First Name,Middle Name,Last Name,Organization Name,Birthday\nSoli,,Vakil,Bank,1951-07-23',
  ],
  ['a column for each part of the date', 'Name,Day,Month,Year\nSoli Vakil,23,7,1951'],
  ['the year in its own column', 'Name,Birthday,Year of birth\nSoli Vakil,23 July,1951'],
  [
    'the columns of Outlook',
    'Title,First Name,Last Name,Anniversary,Birthday\nMr,Soli,Vakil,0/0/00,7/23/1951',
  ],
  ['another name before the name', 'Pet name,Name,Born\nSolu,Soli Vakil,23/07/1951'],
  ['the name of the event before the name', 'Event name,Person name,Date\nBirthday,Soli Vakil,23/07/1951'],
  ['the surname first', 'Sur Name,Name,Born\nVakil,Soli,23/07/1951'],
  ['a surname that the name includes', 'Full name,Surname,Born\nSoli Vakil,Vakil,23/07/1951'],
  ['a date of entry', 'Name,Date added,Born\nSoli Vakil,15/03/2020,23/07/1951'],
  ['a date format in words', 'Name,Born (day/month/year)\nSoli Vakil,23/07/1951'],
  ['placeholders in empty cells', 'Name,Surname,Occasion,Date\nSoli Vakil,-,N/A,23/07/1951'],
  ['a repeated header', 'Name,Born\nName,Born\nSoli Vakil,23/07/1951'],
])('reads a table with %s', (_, text) => {
  expect(describeEvents(text)).toEqual(['Soli Vakil birthday 1951-07-23']);
});

test('reads one column for each occasion', () => {
  expect(describeEvents('Name,Born,Navjote,Married,Died\nJal,1930-02-01,-,1958-12-20,2006-01-17')).toEqual([
    'Jal birthday 1930-02-01',
    'Jal anniversary 1958-12-20',
    'Jal remembrance 2006-01-17',
  ]);
});

test('takes the occasion from the heading above a row', () => {
  const text = 'Death anniversaries\nName,Date\nJal,2006-01-17\nWeddings\nSoli,1978-11-04';

  expect(describeEvents(text)).toEqual(['Jal remembrance 2006-01-17', 'Soli anniversary 1978-11-04']);
});

test.each(['Passed away', 'In loving memory of:', 'In Memoriam', 'Baj of the family'])(
  'reads the heading %j',
  heading => {
    expect(describeEvents(`Birthdays\nName,Date\n${heading}\nJal,2006-01-17`)).toEqual([
      'Jal remembrance 2006-01-17',
    ]);
  },
);

test.each(['Label', 'Type'])('reads the event of a Google contact, with its occasion under "%s"', word => {
  const text = `Name,Birthday,Phone 1 - ${word},Event 1 - ${word},Event 1 - Value\nSoli,1951-07-23,Mobile,Anniversary,1978-11-04`;

  expect(describeEvents(text)).toEqual(['Soli birthday 1951-07-23', 'Soli anniversary 1978-11-04']);
});

test('does not read "All day event" as the occasion', () => {
  expect(describeEvents('Subject,Start Date,All day event\nSoli,7/23/1951,True')).toEqual([
    'Soli birthday 1951-07-23',
  ]);
});

test.each(['Name,Died', 'NAME OF DECEASED,Date'])('reads a second list by its own header %j', header => {
  const text = `Name,Born\nSoli,1951-07-23\n\n${header}\nJal,2006-01-17`;

  expect(describeEvents(text)).toEqual(['Soli birthday 1951-07-23', 'Jal remembrance 2006-01-17']);
});

test('takes the occasion from the header of the names', () => {
  expect(describeEvents('Name of the departed,Date\nJal,2006-01-17')).toEqual(['Jal remembrance 2006-01-17']);
});

test.each(["Name,Wife's birthday,Birthday", 'Name of Agiary,Name of relative,Date'])(
  'asks about the columns %j',
  header => {
    expect(buildPlan(`${header}\nSoli,1955-02-14,1951-07-23`).spreadsheet.question).toEqual({
      kind: 'columns',
    });
  },
);

test.each([
  'Name,Type,Birthday\nJal,Expired,1930-02-13',
  'Name,Birthday\nDeath anniversaries\nJal,2006-01-17',
])('reports the conflicting occasions of %j', text => {
  expect(buildPlan(text).additions[0].adjustments).toContain('conflictingOccasions');
});

test('takes no occasion from a header that names two', () => {
  expect(buildPlan('Name,Birth/Death\nJal,1930-02-13').additions[0].adjustments).toEqual(['assumedBirthday']);
});

test('does not read an age as a year', () => {
  expect(importEvents('Name,Birthday,Turning this year\nJal,1 Feb,76')).toMatchObject([
    { isYearKnown: false },
  ]);
});

test.each(['Nov-10', 'November ’10'])('reports that %s may be a month and a year', dateText => {
  expect(buildPlan(`Name,Died\nJal,${dateText}`).additions[0].adjustments).toContain('uncertainDay');
});

test.each([
  ['Died', '20/05/98', '1921-03-14'],
  ['Died', '20/05/10', '1921-03-14'],
  ['Married', '20/05/1948', '1921-03-14'],
  ['Navjote', '20/05/27', '2021-03-14'],
  ['Navjote', '20 May', '2021-03-14'],
])('with %s %s, reads the birth date 14/03/21 as %s', (header, laterDate, expectedDate) => {
  expect(importEvents(`Name,Born,${header}\nJal,14/03/21,${laterDate}`)[0].date).toBe(expectedDate);
});

test('puts a birth before a death whose two-digit year could be next year', () => {
  const events = importEvents('Name,Born,Died\nJal,14/03/05,20/05/25');

  expect(events.map(({ date }) => date)).toEqual(['1905-03-14', '1925-05-20']);
});

test('does not move 29/02/00 to 1900', () => {
  expect(importEvents('Name,Born,Died\nJal,29/02/00,20/05/98')[0].date).toBe('2000-02-29');
});

test.each(['Yes.', 'Yes (4 am)', 'before', 'Before sunrise', '✔️'])('reads %j as before sunrise', answer => {
  expect(importEvents(`Name,Born,Before sunrise\nJal,1930-02-01,${answer}`)).toMatchObject([
    { isBeforeSunrise: true },
  ]);
});

test.each(['Before sunset', 'After midnight'])('does not read %j as a side of sunrise', answer => {
  const { additions } = buildPlan(`Name,Died,Before sunrise\nJal,2006-01-17,${answer}`);

  expect(additions[0].adjustments).toEqual(['assumedAfterSunrise']);
});

test('takes the reckoning from the header of the Roj', () => {
  expect(importEvents('Name,Roj (Kadmi),Mah\nJal,Adar,Dae')).toMatchObject([{ reckoning: 'kadmi' }]);
});

test('reads a Roj and Mah in a column of dates', () => {
  expect(importEvents('Name,Baj\nJal,Roj Adar Mah Dae')).toMatchObject([{ rojIndex: 9, mahIndex: 10 }]);
});

test('reports an assumed birthday', () => {
  expect(buildPlan('Name,Date\nJal,2006-01-17').additions[0].adjustments).toEqual(['assumedBirthday']);
});

test('keeps an occasion that has no type in the title', () => {
  expect(describeEvents('Name,Occasion,Date\nPesi,Navar,2012-05-06')).toEqual([
    'Pesi (Navar) custom 2012-05-06',
  ]);
});

test('does not read the Roj of a living person as a Baj', () => {
  expect(describeEvents('Name,Born,Died,Roj,Mah\nAva,2023-08-16,,Hormazd,Farvardin')).toEqual([
    'Ava birthday 2023-08-16',
  ]);
});

test('reads the Roj of each occasion from its own columns', () => {
  expect(importEvents('Name,Born,Baj Roj,Baj Mah\nJal,1930-02-01,Adar,Dae')).toMatchObject([
    { type: 'birthday' },
    { type: 'remembrance', rojIndex: 9, mahIndex: 10 },
  ]);
});

describe('the order of day and month', () => {
  test.each([
    ['25/12/1950', '1951-07-03'],
    ['12/25/1950', '1951-03-07'],
  ])('follows %s in the same column', (otherDate, expectedDate) => {
    expect(importEvents(`Name,Born\nSoli,03/07/1951\nMani,${otherDate}`)[0].date).toBe(expectedDate);
  });

  test.each([
    ['no date decides it', ''],
    ['the dates disagree', '\nMani,25/12/1950\nJal,12/25/1950'],
  ])('is asked for when %s', (_, otherRows) => {
    expect(buildPlan(`Name,Born\nSoli,03/07/1951${otherRows}`)).toMatchObject({
      additions: [],
      spreadsheet: { question: { kind: 'dateOrder', cellText: '03/07/1951' } },
    });
  });
});

test('suggests roles for the columns of a table with no header', () => {
  const { columns } = buildPlan('1,Behram,Baj,17/01/2006,Adar,Dae').spreadsheet;

  expect(columns.map(({ role }) => role)).toEqual(['ignored', 'name', 'occasion', 'date', 'roj', 'mah']);
});

test('suggests a year column for a date that a comma splits', () => {
  const { columns } = buildPlan('Soli, July 23, 1951').spreadsheet;

  expect(columns.map(({ role }) => role)).toEqual(['name', 'date', 'year']);
});

test('asks about the columns of a table with no header', () => {
  expect(buildPlan('Jal,17/01/2006').spreadsheet.question).toEqual({ kind: 'columns' });
});

describe('the words of the Gujarati screens', () => {
  const { editor, events, transfer } = GUJARATI_CATALOG;
  // Only the export writes a Divo data column, and its headers are in English.
  const columnLabels = Object.entries(transfer.columns.roles).filter(([role]) => role !== 'divoData');

  test.each(columnLabels)('reads the label of the role %s as a header', (role, label) => {
    expect(findLayout([[label, 'Name', 'Date']]).roles[0]).toBe(role);
  });

  test.each(EVENT_TYPES)('reads the label of the type %s as an occasion', type => {
    const text = `નામ,પ્રસંગ,તારીખ\nસોલી,${events.types[type]},23/07/2024`;

    expect(describeEvents(text, { today: '2024-07-23' })).toEqual([`સોલી ${type} 2024-07-23`]);
  });

  test.each(['anniversary', 'remembrance'])('reads the label of the type %s as a heading', type => {
    const text = `નામ,તારીખ\n${events.types[type]},\nસોલી,23/07/1991`;

    expect(describeEvents(text)).toEqual([`સોલી ${type} 1991-07-23`]);
  });

  test('reads the names of the departed as remembrances', () => {
    const text = `${editor.titlePlaceholders.remembrance},તારીખ\nસોલી,23/07/1991`;

    expect(describeEvents(text)).toEqual(['સોલી remembrance 1991-07-23']);
  });

  test('infers no occasion from મરહુમ before a name', () => {
    expect(describeEvents('નામ,તારીખ\nમરહુમ સોલી,23/07/1931')).toEqual(['મરહુમ સોલી birthday 1931-07-23']);
  });

  test('reads the example of a pasted list', () => {
    expect(describeEvents(transfer.paste.example)).toEqual(['રુસ્તમ birthday 1956-03-14']);
  });
});
