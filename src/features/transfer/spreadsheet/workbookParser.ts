import { strFromU8, zipSync, type Unzipped } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { assertCellCount, assertRowCount } from '../import/importLimits';
import { readCell } from './cellText';
import type { Table } from './spreadsheetTypes';

/** The address of a row or a cell, and the slash that ends an empty one. */
const ADDRESS_PATTERN = /\sr=["']([A-Z]*)(\d+)["'][^<>]*?(\/?)>/g;
/** Excel's built-in format "d-mmm", or a custom one with only a day and a month. */
const YEARLESS_FORMAT_PATTERN = /numFmtId="16"|formatCode="(\[[^\]"]*\])?(d+[^\w"]+m+|m+[^\w"]+d+)(;@)?"/i;
const DEFAULT_CREATION_YEAR = 2000;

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

/** A spreadsheet app stores "2 Nov" with the year in which it was typed, and hides that year with a format. */
function findFirstEntryYear(files: Unzipped): number | undefined {
  const readXml = (path: string) => strFromU8(files[path] ?? new Uint8Array());
  if (!YEARLESS_FORMAT_PATTERN.test(readXml('xl/styles.xml'))) {
    return undefined;
  }
  return Number(/:created[^<>]*>(\d{4})/.exec(readXml('docProps/core.xml'))?.[1] ?? DEFAULT_CREATION_YEAR);
}

/** read-excel-file returns a date as midnight in UTC. */
function formatCell(value: unknown): string {
  return value instanceof Date ? String(value.toJSON()).slice(0, 10) : readCell(String(value ?? ''));
}

/** Parses the unpacked `files` of an .xlsx workbook. Throws FileRefusalError for one that is past a limit. */
export async function parseWorkbook(files: Unzipped): Promise<Table[]> {
  assertSheetSizes(files);
  // read-excel-file inflates a large entry in a Worker, so it gets an archive with no compression.
  const sheets = await readXlsxFile(zipSync(files, { level: 0 }));
  const firstEntryYear = findFirstEntryYear(files);
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    firstEntryYear,
    rows: data.flatMap((values, index) => {
      const cells = values.map(formatCell);
      return cells.some(Boolean) ? { rowNumber: index + 1, cells } : [];
    }),
  }));
}
