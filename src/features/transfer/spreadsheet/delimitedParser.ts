// Parses CSV, TSV and text pasted from a spreadsheet.
import Papa from 'papaparse';
import { FileRefusalError } from '../fileRefusal';
import { assertCellCount, assertRowCount } from '../import/importLimits';
import { readCell } from './cellText';
import { findLayout } from './columnRoles';
import type { Row, Table } from './spreadsheetTypes';

/** The earlier one wins a tie, since the later ones also occur inside cells. */
const DELIMITERS = ['\t', ';', '|', ' - ', ': ', ','];
const SAMPLE_LENGTH = 20_000;

/** Papa Parse's own guess needs the same number of cells in each row, so a title above the header defeats it. */
function findDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(sample, {
      delimiter,
      skipEmptyLines: 'greedy',
    });
    return findLayout(data) ? Infinity : data.filter(cells => cells.length > 1).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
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
  [delimiter, '\n', '\r'].forEach(separator => assertSeparatorCount(fileText, separator));
  const rows: Row[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(fileText.replace(/\r\n?/g, '\n'), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      rowNumber++;
      // After an unpaired quote, the following rows would be read as a part of one cell.
      if (errors.length > 0) {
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
