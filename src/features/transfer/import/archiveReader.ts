// Only fflate's synchronous calls work on Hermes. The others need a browser's Worker.
import { strFromU8, unzipSync, type Unzipped } from 'fflate';
import { FileRefusalError, MEGABYTE } from '../fileRefusal';
import { parseWorkbook } from '../spreadsheet/workbookParser';
import { assertRowCount, MAX_IMPORT_MEGABYTES } from './importLimits';
import type { CalendarArchive, ImportSource } from './importTypes';

/** `dataPaths` lists every file that may hold dates, whether or not it is in `files`. */
type Archive = { files: Unzipped; dataPaths: string[] };

/** A calendar, apart from the metadata copies that macOS adds. */
const CALENDAR_PATH_PATTERN = /^(?!__MACOSX\/).*\.ics$/i;
const DATA_PATH_PATTERN = /^(?!__MACOSX\/).*\.(ics|vc[fs]|[ct]sv|txt|xls[xm]?|ods|numbers|zip)$/i;
const WORKBOOK_PATH_PATTERN = /^(xl|docProps)\/.*\.xml(\.rels)?$/;

/** fflate allocates only the size that an entry declares, so a false size cannot exhaust the memory. */
function unpackArchive(bytes: Uint8Array): Archive {
  const dataPaths: string[] = [];
  let unpackedByteCount = 0;
  const files = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (DATA_PATH_PATTERN.test(name)) {
        dataPaths.push(name);
        assertRowCount(dataPaths.length);
      }
      const isNeeded = CALENDAR_PATH_PATTERN.test(name) || WORKBOOK_PATH_PATTERN.test(name);
      unpackedByteCount += isNeeded ? Math.max(size, originalSize) : 0;
      if (unpackedByteCount > MAX_IMPORT_MEGABYTES * MEGABYTE) {
        throw new FileRefusalError('archiveTooLarge', { maxMegabytes: MAX_IMPORT_MEGABYTES });
      }
      return isNeeded;
    },
  });
  return { files, dataPaths };
}

function joinCalendars({ files, dataPaths }: Archive): CalendarArchive {
  const calendars = Object.entries(files)
    .filter(([path]) => CALENDAR_PATH_PATTERN.test(path))
    .map(([path, bytes]) => [path, strFromU8(bytes)] as const);
  const completeTextsByPath = new Map(calendars.filter(([, text]) => /END:VCALENDAR/i.test(text)));
  if (completeTextsByPath.size === 0) {
    throw new FileRefusalError(calendars.length === 0 ? 'unknownArchive' : 'damagedCalendar');
  }
  return {
    calendarText: [...completeTextsByPath.values()].join('\n'),
    unreadFileNames: dataPaths
      .filter(path => !completeTextsByPath.has(path))
      .map(path => path.slice(path.lastIndexOf('/') + 1)),
  };
}

/** Returns the sheets of an .xlsx workbook, or the calendars of a zip archive. Throws FileRefusalError. */
export async function readArchive(bytes: Uint8Array): Promise<ImportSource> {
  if (bytes.length === 0) {
    throw new FileRefusalError('emptyFile');
  }
  try {
    const archive = unpackArchive(bytes);
    return 'xl/workbook.xml' in archive.files ? await parseWorkbook(archive.files) : joinCalendars(archive);
  } catch (error) {
    throw error instanceof FileRefusalError ? error : new FileRefusalError('damagedArchive');
  }
}
