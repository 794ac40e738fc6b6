import { FileRefusalError, type RefusalReason } from '../fileRefusal';
import { readCalendar } from '../icsImport/calendarReader';
import type { Job } from '../job';
import { parseDelimitedText } from '../spreadsheet/delimitedParser';
import type { SpreadsheetAnswers } from '../spreadsheet/spreadsheetTypes';
import { readTables } from '../spreadsheet/tableReader';
import { readContacts } from './contactsReader';
import { formatTitle } from './importText';
import type { FileContents, ImportOptions, ImportSource, SkippedEntry } from './importTypes';

const SIGNATURE_LENGTH = 1000;

/** The first match wins. A binary file has runs of NULs, and UTF-16 text has single ones. */
const REFUSED_SIGNATURES: [RefusalReason, RegExp][] = [
  ['backupFile', /^\{\s*"format":\s*"divo-backup"/],
  ['unknownFormat', /^(\{|<[!?a-z]|%PDF)|\0\0/i],
  ['notUtf8', /\0/],
];

function buildUnreadFileEntry(fileName: string): SkippedEntry {
  return { title: formatTitle(fileName), date: null, reason: 'unreadFile' };
}

/** Chooses the reader by the content, since mail and chat apps rename files. Throws FileRefusalError. */
export function* readSource(
  source: ImportSource,
  answers: SpreadsheetAnswers,
  options: ImportOptions,
): Job<FileContents> {
  if (Array.isArray(source)) {
    return yield* readTables(source, answers);
  }
  if (typeof source !== 'string') {
    const entries = yield* readCalendar(source.calendarText, options);
    return { entries: [...source.unreadFileNames.map(buildUnreadFileEntry), ...entries] };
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
