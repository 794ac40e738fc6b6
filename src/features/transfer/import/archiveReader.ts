// Only fflate's synchronous calls work on Hermes. The others need a browser's Worker.
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { FileRefusalError, MEGABYTE } from '../fileRefusal';
import type { Table } from '../spreadsheet/spreadsheetTypes';
import { parseWorkbook } from '../spreadsheet/workbookParser';
import { MAX_IMPORT_MEGABYTES } from './importLimits';

/** A calendar, apart from the metadata copies that macOS adds. */
const CALENDAR_PATH_PATTERN = /^(?!__MACOSX\/).*\.ics$/i;
const WORKBOOK_PATH_PATTERN = /^(xl|docProps)\/.*\.xml(\.rels)?$/;

/** fflate allocates only the size that an entry declares, so a false size cannot exhaust the memory. */
function unpackArchive(bytes: Uint8Array): Unzipped {
  let unpackedByteCount = 0;
  return unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      const isNeeded = CALENDAR_PATH_PATTERN.test(name) || WORKBOOK_PATH_PATTERN.test(name);
      unpackedByteCount += isNeeded ? Math.max(size, originalSize) : 0;
      if (unpackedByteCount > MAX_IMPORT_MEGABYTES * MEGABYTE) {
        throw new FileRefusalError('archiveTooLarge', { maxMegabytes: MAX_IMPORT_MEGABYTES });
      }
      return isNeeded;
    },
  });
}

function joinCalendars(files: Unzipped): string {
  const calendars = Object.entries(files).filter(([path]) => CALENDAR_PATH_PATTERN.test(path));
  if (calendars.length === 0) {
    throw new FileRefusalError('unknownArchive');
  }
  return calendars.map(([, bytes]) => strFromU8(bytes)).join('\n');
}

/** Returns the sheets of an .xlsx workbook, or the calendars of a zip archive as one text. Throws FileRefusalError. */
export async function readArchive(bytes: Uint8Array): Promise<Table[] | string> {
  if (bytes.length === 0) {
    throw new FileRefusalError('emptyFile');
  }
  try {
    const files = unpackArchive(bytes);
    return 'xl/workbook.xml' in files ? await parseWorkbook(files) : joinCalendars(files);
  } catch (error) {
    throw error instanceof FileRefusalError ? error : new FileRefusalError('damagedArchive');
  }
}
