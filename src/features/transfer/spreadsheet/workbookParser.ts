import { strFromU8, strToU8, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { SPREADSHEET_EPOCH_DATE } from '../import/dateText';
import { assertCellCount, assertRowCount } from '../import/importLimits';
import { readCell } from './cellText';
import type { DateHints, Table } from './spreadsheetTypes';

/** The address of a row or a cell, and the slash that ends an empty one. */
const ADDRESS_PATTERN = /\sr=["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;
/** A locale, a color or literal text in a number format. */
const FORMAT_LITERAL_PATTERN = /\[[^[\]]*\]|&quot;.*?&quot;|\\./g;
/** The built-in number formats that hide a part of the date. A workbook has only their ids. */
const PARTIAL_FORMATS_BY_ID: Record<string, string> = { 16: 'd-mmm', 17: 'mmm-yy' };
const NUMERIC_DATE_PATTERN = /^\d\d?[/-]\d\d?[/-](19|20)?\d\d$/;
const DEFAULT_CREATION_YEAR = 2000;

function readXml(files: Unzipped, path: string): string {
  return strFromU8(files[path] ?? new Uint8Array());
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);
}

/** read-excel-file allocates every cell up to the last row and column that have a value. */
function assertSheetSizes(files: Unzipped): void {
  let rowCount = 0;
  let cellCount = 0;
  for (const [, bytes] of Object.entries(files).filter(([path]) => path.startsWith('xl/worksheets/'))) {
    let lastRowNumber = 0;
    let columnCount = 0;
    for (const [, letters, digits, emptyMarker] of strFromU8(bytes).matchAll(ADDRESS_PATTERN)) {
      const rowNumber = Number(digits);
      assertCellCount(rowNumber);
      if (letters && !emptyMarker) {
        rowCount += rowNumber > lastRowNumber ? 1 : 0;
        assertRowCount(rowCount);
        lastRowNumber = Math.max(lastRowNumber, rowNumber);
        columnCount = Math.max(columnCount, getColumnNumber(letters));
      }
    }
    cellCount += lastRowNumber * columnCount;
    assertCellCount(cellCount);
  }
}

function listNumberFormats(files: Unzipped): string[] {
  const matches = readXml(files, 'xl/styles.xml').matchAll(/formatCode="([^"]*)"|numFmtId="(\d+)"/g);
  return Array.from(matches, ([, code, id = '']) =>
    (code ?? PARTIAL_FORMATS_BY_ID[id] ?? '').replace(FORMAT_LITERAL_PATTERN, '').toLowerCase(),
  );
}

/** A spreadsheet app adds the current year to "2 Nov" and day 1 to "Nov 1951", and hides them with a format. */
function findDateHints(files: Unzipped): DateHints {
  const formats = listNumberFormats(files);
  const hasYearlessFormat = formats.some(
    format => format.includes('d') && format.includes('m') && !format.includes('y'),
  );
  const creationYear = /:created[^<>]*>(\d{4})/.exec(readXml(files, 'docProps/core.xml'))?.[1];
  const is1904System = /date1904="(1|true)"/.test(readXml(files, 'xl/workbook.xml'));
  return {
    epochDate: is1904System ? '1904-01-01' : SPREADSHEET_EPOCH_DATE,
    firstEntryYear: hasYearlessFormat ? Number(creationYear ?? DEFAULT_CREATION_YEAR) : undefined,
    hasDaylessFormat: formats.some(format => format.includes('y') && !format.includes('d')),
  };
}

/** An app that expects the month first stores 03/07/1951 as 7 March, and leaves 23/07/1951 as text. */
function mayHaveSwappedDates(rows: unknown[][]): boolean {
  const hasValue = (isMatch: (value: unknown) => boolean) => rows.some(values => values.some(isMatch));
  return (
    hasValue(value => typeof value === 'string' && NUMERIC_DATE_PATTERN.test(value)) &&
    !hasValue(value => value instanceof Date && value.getUTCDate() > 12)
  );
}

/** read-excel-file returns a date in UTC. Serial day 0 is a time alone, or a formula that copies an empty cell. */
function formatCell(value: unknown): string {
  return value instanceof Date
    ? String(value.toJSON()).slice(0, 10).replace(SPREADSHEET_EPOCH_DATE, '')
    : readCell(String(value ?? ''));
}

/**
 * read-excel-file inflates a large entry in a Worker, so the result has no compression. It also ignores
 * date1904="true", which would move each date by four years and a day.
 */
function repackWorkbook(files: Unzipped): ReturnType<typeof zipSync> {
  const workbookXml = readXml(files, 'xl/workbook.xml').replace('date1904="true"', 'date1904="1"');
  return zipSync({ ...files, 'xl/workbook.xml': strToU8(workbookXml) }, { level: 0 });
}

/** Parses the unpacked `files` of an .xlsx workbook. Throws FileRefusalError for one that is past a limit. */
export async function parseWorkbook(files: Unzipped): Promise<Table[]> {
  assertSheetSizes(files);
  const sheets = await readXlsxFile(repackWorkbook(files));
  const dateHints = findDateHints(files);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    dateHints: { ...dateHints, mayHaveSwappedDates: mayHaveSwappedDates(data) },
    rows: data.flatMap((values, index) => {
      const cells = values.map(formatCell);
      return cells.some(Boolean) ? { rowNumber: index + 1, cells } : [];
    }),
  }));
}
