import { strToU8, zipSync } from 'fflate';
import { buildSampleWorkbook } from '../../../../dev/sampleWorkbook';
import { buildPlan, importEvents } from '../../../../tests/support/importPlan';
import { buildIcs } from '../../../../tests/support/transfer';
import { readArchive } from './archiveReader';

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

function buildSparseWorkbook() {
  const xml =
    '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>';
  return buildSampleWorkbook({ Dates: [] }, { xmlOverrides: { 'xl/worksheets/sheet1.xml': xml } });
}

test.each([
  ['a truncated workbook', () => buildSampleWorkbook({ Dates: ROWS }).slice(0, 300), 'damagedArchive'],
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
