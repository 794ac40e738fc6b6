import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { buildSampleWorkbook } from '../../../../dev/sampleWorkbook';
import { buildPlan, importEvents } from '../../../../tests/support/importPlan';
import { buildIcs } from '../../../../tests/support/transfer';
import { readArchive } from './archiveReader';
import { isSelectedByDefault } from './importChoices';

const ROWS = [
  ['Name', 'Date'],
  ['Jal', { date: '2006-01-07' }],
];

test('reads every calendar of a zip archive', async () => {
  const buildCalendar = title => strToU8(buildIcs([`SUMMARY:${title}`, 'DTSTART:20250101']));
  const bytes = zipSync({
    'a.ics': buildCalendar('પરબ'),
    'empty.ics': strToU8(buildIcs()),
    'Takeout/b.ics': buildCalendar('Picnic'),
    '__MACOSX/._a.ics': new Uint8Array([0, 255]),
  });

  expect(importEvents(await readArchive(bytes))).toMatchObject([{ title: 'પરબ' }, { title: 'Picnic' }]);
});

test('lists each unread file of a zip archive that may hold dates', async () => {
  const bytes = zipSync({
    'a.ics': strToU8(buildIcs(['SUMMARY:Picnic', 'DTSTART:20250101'])),
    'Takeout/contacts.vcf': strToU8('BEGIN:VCARD'),
    'family.CSV': strToU8('Name,Born'),
    'truncated.ics': strToU8('BEGIN:VCALENDAR'),
    'index.html': strToU8('<p>'),
    '__MACOSX/._family.CSV': new Uint8Array([0, 255]),
  });

  expect(buildPlan(await readArchive(bytes)).skippedEntries).toMatchObject([
    { title: 'contacts.vcf', reason: 'unreadFile' },
    { title: 'family.CSV', reason: 'unreadFile' },
    { title: 'truncated.ics', reason: 'unreadFile' },
  ]);
});

test('reads every sheet of a workbook that has a header, with its name as the occasion', async () => {
  const bytes = buildSampleWorkbook({
    About: [['Kept by Mani']],
    Baj: ROWS,
    Weddings: [ROWS[0], ['Soli', '4 Nov 1978']],
  });

  expect(buildPlan(await readArchive(bytes))).toMatchObject({
    additions: [
      { event: { type: 'remembrance', date: '2006-01-07' } },
      { event: { type: 'anniversary', date: '1978-11-04' } },
    ],
    skippedEntries: [{ title: 'About', reason: 'unknownColumns' }],
  });
});

test('does not trust a recent year that the format of a workbook hides', async () => {
  const bytes = buildSampleWorkbook({ Birthdays: ROWS }, { dateFormatId: 16 });

  expect(buildPlan(await readArchive(bytes)).additions).toMatchObject([
    { event: { isYearKnown: false }, unconfirmedYear: 2006 },
  ]);
});

test.each(['d&quot; &quot;mmmm', 'ddd\\,\\ d\\ mmm', '[$-409]d\\-mmm;@'])(
  'does not trust a recent year under the custom format %s',
  async formatCode => {
    const stylesXml = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="164"/></cellXfs></styleSheet>`;
    const bytes = buildSampleWorkbook({ Birthdays: ROWS }, { xmlOverrides: { 'xl/styles.xml': stylesXml } });

    expect(buildPlan(await readArchive(bytes)).additions).toMatchObject([{ unconfirmedYear: 2006 }]);
  },
);

test('does not select the 1st of a month when a format of the workbook hides days', async () => {
  const bytes = buildSampleWorkbook(
    { Birthdays: [...ROWS, ['Soli', { date: '1951-07-01' }]] },
    { dateFormatId: 17 },
  );

  expect(buildPlan(await readArchive(bytes)).additions.map(isSelectedByDefault)).toEqual([true, false]);
});

test.each([
  ['1951-03-07', ['uncertainOrder']],
  ['1951-03-03', []],
  ['1951-03-27', []],
])('gives the stored date %s beside a text date the adjustments %j', async (date, expectedAdjustments) => {
  const bytes = buildSampleWorkbook({ Birthdays: [ROWS[0], ['Soli', { date }], ['Mani', '23/07/1955']] });

  expect(buildPlan(await readArchive(bytes)).additions[0].adjustments).toEqual(expectedAdjustments);
});

test('reads no date from serial day 0', async () => {
  const bytes = buildSampleWorkbook({ Birthdays: [ROWS[0], ['Soli', { date: '1899-12-30' }]] });

  expect(buildPlan(await readArchive(bytes)).skippedEntries).toMatchObject([{ reason: 'missingDate' }]);
});

test.each([
  ['1', { date: '2006-01-07' }],
  ['true', { date: '2006-01-07' }],
  ['1', '38724'],
])('counts serial days from 1904 when date1904 is %j and the cell is %j', async (value, cell) => {
  const files = unzipSync(buildSampleWorkbook({ Birthdays: [ROWS[0], ['Jal', cell]] }));
  const workbookXml = strFromU8(files['xl/workbook.xml']).replace(
    '<sheets>',
    `<workbookPr date1904="${value}"/><sheets>`,
  );
  const bytes = zipSync({ ...files, 'xl/workbook.xml': strToU8(workbookXml) });

  expect(importEvents(await readArchive(bytes))).toMatchObject([{ date: '2010-01-08' }]);
});

function buildSparseWorkbook() {
  const xml =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  return buildSampleWorkbook({ Dates: [] }, { xmlOverrides: { 'xl/worksheets/sheet1.xml': xml } });
}

test.each([
  ['a truncated workbook', () => buildSampleWorkbook({ Dates: ROWS }).slice(0, 300), 'damagedArchive'],
  [
    'an archive of a truncated calendar',
    () => zipSync({ 'a.ics': strToU8('BEGIN:VCALENDAR') }),
    'damagedCalendar',
  ],
  ['an archive of other files', () => zipSync({ 'content.xml': strToU8('<a/>') }), 'unknownArchive'],
  [
    'over 40 MB of contents',
    () => zipSync({ 'a.ics': new Uint8Array(42_000_000) }, { level: 0 }),
    'archiveTooLarge',
  ],
  ['a value in the last cell of a sheet', buildSparseWorkbook, 'tooManyCells'],
])('refuses %s', async (_, buildBytes, reason) => {
  await expect(readArchive(buildBytes())).rejects.toThrow(reason);
});
