// Parses CSV, TSV and text pasted from a spreadsheet.
import Papa from 'papaparse';
import { FileRefusalError } from '../fileRefusal';
import { assertCellCount, assertRowCount, MAX_CELL_COUNT } from '../import/importLimits';
import { readCell } from './cellText';
import { findLayout, guessLayout, hasRequiredColumns } from './columnRoles';
import type { Row, Table } from './spreadsheetTypes';

const DASH_DELIMITER = ' - ';
/** The forms of DASH_DELIMITER in a typed list. A short dash with no space is a part of a name or a date. */
const DASH_PATTERN = /:-|—|[ \u00A0][-–][ \u00A0]/;
/** Applies only to a line without DASH_PATTERN, because it also matches the stray space in "23-07- 51". */
const ONE_SPACE_DASH_PATTERN = /[ \u00A0][-–]|[-–][ \u00A0]/;
/** A bullet, or the dashes around a heading. */
const OUTER_DASH_PATTERN = /^\s*[-–—]+\s|\s[-–—]+\s*$/g;
/** A dash that stands for an empty cell of a comma-separated row. */
const DASH_CELL_PATTERN = /, ?[-–—] ?,/;
/** The earlier one wins a tie, since the later ones also occur inside cells. */
const DELIMITERS = ['\t', ';', '|', DASH_DELIMITER, ': ', ','];
const SAMPLE_LENGTH = 20_000;

function splitAtDashes(line: string): string[] {
  if (DASH_CELL_PATTERN.test(line)) {
    return [line];
  }
  const innerText = line.replace(OUTER_DASH_PATTERN, '');
  const pattern = DASH_PATTERN.test(innerText) ? DASH_PATTERN : ONE_SPACE_DASH_PATTERN;
  return innerText.split(pattern, MAX_CELL_COUNT + 1);
}

function normalizeDashes(text: string, delimiter: string): string {
  if (delimiter !== DASH_DELIMITER) {
    return text;
  }
  let cellCount = 0;
  return text.replace(/.+/g, line => {
    const cells = splitAtDashes(line);
    cellCount += cells.length;
    assertCellCount(cellCount);
    return cells.join(DASH_DELIMITER);
  });
}

/** Returns 2 for a known header, 1 for cells that look like names and days, and otherwise 0. */
function rankLayout(rows: string[][]): number {
  return findLayout(rows) ? 2 : Number(hasRequiredColumns(guessLayout(rows).roles));
}

/** The number of rows that `delimiter` splits decides between layouts of the same rank. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(normalizeDashes(sample, delimiter), {
    delimiter,
    skipEmptyLines: 'greedy',
  });
  return rankLayout(data) * SAMPLE_LENGTH + data.filter(cells => cells.length > 1).length;
}

/** Papa Parse's own guess needs the same number of cells in each row, so a title above the header defeats it. */
function findDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => scoreDelimiter(sample, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Two ditto marks (") are parsed as one quoted cell, which begins and ends with the separators beside them. */
function containsRows(cell: string, delimiter: string): boolean {
  if (cell.startsWith(delimiter)) {
    return cell.endsWith('\n') || (cell.includes('\n') && cell.endsWith(delimiter));
  }
  return cell.startsWith('\n') && cell.endsWith(delimiter);
}

/** A Divo export escapes every quote, so it has no ditto marks. */
function isDivoExport([headerRow]: Row[]): boolean {
  return findLayout([headerRow?.cells ?? []])?.roles.includes('divoData') ?? false;
}

function assertSeparatorCount(text: string, separator: string): void {
  let separatorCount = 0;
  for (let index = text.indexOf(separator); index >= 0; index = text.indexOf(separator, index + 1)) {
    assertCellCount(++separatorCount);
  }
}

/** Throws FileRefusalError. */
export function parseDelimitedText(fileText: string): Table {
  const delimiter = findDelimiter(fileText);
  ['\n', '\r'].forEach(separator => assertSeparatorCount(fileText, separator));
  const text = normalizeDashes(fileText, delimiter);
  assertSeparatorCount(text, delimiter);
  const rows: Row[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber++;
      const hasJoinedRows = data.some(cell => containsRows(cell, delimiter)) && !isDivoExport(rows);
      // After an unpaired quote, the following rows would be read as a part of one cell.
      if (errors.length > 0 || hasJoinedRows) {
        throw new FileRefusalError('unpairedQuote', { rowNumber });
      }
      const cells = data.map(readCell);
      if (cells.some(Boolean)) {
        rows.push({ rowNumber, cells });
        assertRowCount(rows.length);
      }
    },
  });
  return { name: '', rows };
}
