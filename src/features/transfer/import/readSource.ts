import { FileRefusalError, type RefusalReason } from '../fileRefusal';
import { readCalendar } from '../icsImport/calendarReader';
import type { Job } from '../job';
import { parseDelimitedText } from '../spreadsheet/delimitedParser';
import type { SpreadsheetAnswers, Table } from '../spreadsheet/spreadsheetTypes';
import { readTables } from '../spreadsheet/tableReader';
import { readContacts } from './contactsReader';
import type { FileContents, ImportOptions } from './importTypes';

const SIGNATURE_LENGTH = 1000;

/** The first match wins. UTF-16 text, read as UTF-8, has a NUL beside each Latin letter, digit and separator. */
const REFUSED_SIGNATURES: [RefusalReason, RegExp][] = [
  ['backupFile', /^\{\s*"format":\s*"divo-backup"/],
  ['notUtf8', /^\uFFFD\uFFFD[^\uFFFD].*\0|^\0?([^\0]\0){4}/],
  ['unknownFormat', /^(\{|<[!?a-z]|%PDF|\uFFFD\uFFFD)|\0\0/i],
];

/** Chooses the reader by the content, since mail and chat apps rename files. Throws FileRefusalError. */
export function* readSource(
  source: string | Table[],
  answers: SpreadsheetAnswers,
  options: ImportOptions,
): Job<FileContents> {
  if (typeof source !== 'string') {
    return yield* readTables(source, answers);
  }
  // `trimStart` also removes a byte order mark.
  const text = source.trimStart();
  const signature = text.slice(0, SIGNATURE_LENGTH);
  if (/^BEGIN:VCALENDAR/i.test(signature)) {
    return { entries: yield* readCalendar(text, options) };
  }
  if (/^BEGIN:VCARD/i.test(signature)) {
    return { entries: yield* readContacts(text) };
  }
  const [refusalReason] = REFUSED_SIGNATURES.find(([, pattern]) => pattern.test(signature)) ?? [];
  if (refusalReason) {
    throw new FileRefusalError(refusalReason);
  }
  return yield* readTables([parseDelimitedText(source)], answers);
}
