// These limits keep an import within a 256 MB heap.
import { MAX_EVENT_COUNT } from '../../events/eventLimits';
import { countUtf8Bytes } from '../../text';
import { FileRefusalError, MEGABYTE } from '../fileRefusal';

/** Applies to a file, and to the unpacked contents of an archive or a workbook. */
export const MAX_IMPORT_MEGABYTES = 40;
/** The rows of a spreadsheet, the entries of a calendar or the dates of contacts. */
const MAX_ROW_COUNT = 30_000;
export const MAX_CELL_COUNT = 2_000_000;
/** The lines of a calendar or of one contact that are kept for parsing. */
export const MAX_LINE_COUNT = 400_000;

export function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new FileRefusalError('tooManyRows', { maxCount: MAX_ROW_COUNT });
  }
}

export function assertCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) {
    throw new FileRefusalError('tooManyCells', { maxCount: MAX_CELL_COUNT });
  }
}

export function assertLineCount(lineCount: number): void {
  if (lineCount > MAX_LINE_COUNT) {
    throw new FileRefusalError('tooManyLines', { maxCount: MAX_LINE_COUNT });
  }
}

/** Returns a function that passes each part of an export through, and throws once Divo could not import the total. */
export function createExportLimiter(eventCount: number): (text: string) => string {
  // One megabyte is left for the header and the time zones.
  let remainingByteCount = (MAX_IMPORT_MEGABYTES - 1) * MEGABYTE;
  return text => {
    remainingByteCount -= countUtf8Bytes(text);
    if (remainingByteCount < 0 || eventCount > MAX_EVENT_COUNT) {
      throw new FileRefusalError('exportTooLarge', {
        maxCount: MAX_EVENT_COUNT,
        maxMegabytes: MAX_IMPORT_MEGABYTES,
      });
    }
    return text;
  };
}
