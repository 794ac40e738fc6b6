import type { Translator } from '../../../i18n/translator';
import type { IsoDate, ParsiDay, Reckoning } from '../../../types/calendar';
import type { EventContent, EventType } from '../../../types/event';
import type { SpreadsheetSummary, Table } from '../spreadsheet/spreadsheetTypes';

/** The joined calendars of a zip archive, and the names of its other files that may hold dates. */
export type CalendarArchive = { calendarText: string; unreadFileNames: string[] };

/** The text of a file, the sheets of a workbook, or the contents of a zip archive. */
export type ImportSource = string | Table[] | CalendarArchive;

export type SkipReason =
  | 'duplicate'
  | 'duplicateWithOtherStart'
  | 'duplicateInFile'
  | 'builtIn'
  | 'cancelled'
  | 'unsupportedRepeat'
  | 'endedRepeat'
  | 'editedInstance'
  | 'invalidDate'
  | 'invalidRoj'
  | 'missingDate'
  | 'missingName'
  | 'extraCells'
  | 'unknownColumns'
  | 'unreadFile'
  | 'unreadable';

/** A way in which the event that Divo stores differs from the one in the file, or goes beyond it. */
export type Adjustment =
  | 'missingTitle'
  | 'truncatedTitle'
  | 'truncatedNotes'
  | 'undecodedText'
  | 'firstDayOnly'
  | 'ignoredRepeatEnd'
  | 'ignoredExceptions'
  | 'unknownTimeZone'
  | 'movedReminder'
  | 'droppedReminder'
  | 'ignoredRoj'
  | 'rojMismatch'
  | 'uncertainDay'
  | 'uncertainOrder'
  | 'conflictingOccasions'
  | 'assumedBirthday'
  | 'assumedAfterSunrise';

/** An uncertain year may be the year of entry. `date` has a two-digit year as 20xx, and a missing one as 2000. */
export type FileDate = { date: IsoDate; yearStatus: 'stated' | 'uncertain' | 'twoDigit' | 'missing' };

/** `sheetName` is set only in a workbook with several sheets. */
export type RowLocation = { rowNumber: number; sheetName?: string };

export type CandidateDay =
  { fileDate: FileDate; parsiDay?: ParsiDay } | { fileDate?: undefined; parsiDay: ParsiDay };

/** What a file says about one event, before Divo decides its type and year. */
export type Candidate = CandidateDay & {
  id: string;
  title: string;
  notes: string;
  /** The texts that may name the occasion, most reliable first. */
  typeHints: string[];
  isBirthdayByDefault?: boolean;
  /** Dates that cannot precede `fileDate`. They decide the century of a two-digit year. */
  laterDates?: { type: EventType; fileDate: FileDate }[];
  statedFields: Partial<
    Pick<EventContent, 'time' | 'timeZone' | 'repeat' | 'reminders' | 'reckoning' | 'isBeforeSunrise'>
  >;
  adjustments: Adjustment[];
  location?: RowLocation;
};

/** An event that Divo exported with all its fields. */
export type ExportedEntry = { event: EventContent; adjustments: Adjustment[]; location?: RowLocation };

/** `title` is empty when the entry has none. `cellText` is the value that could not be read. */
export type SkippedEntry = {
  title: string;
  date: IsoDate | null;
  reason: SkipReason;
  location?: RowLocation;
  cellText?: string;
};

export type FileEntry = Candidate | ExportedEntry | SkippedEntry;

/** The result of every reader. */
export type FileContents = { entries: FileEntry[]; spreadsheet?: SpreadsheetSummary };

export type Addition = {
  event: EventContent;
  adjustments: Adjustment[];
  /** The file's year, when it may be a placeholder or the year of entry. */
  unconfirmedYear?: number;
  /** True for a single event that is over. */
  isPast?: boolean;
  /** The title of the event of which this one is a likely duplicate. */
  similarTitle?: string;
};

/** An event that Divo has with another date. Both versions have the same id. */
export type DateDifference = {
  phoneVersion: EventContent;
  fileVersion: EventContent;
  /** The file's entry as a separate event. Set when only the name matched, since it may be a namesake's. */
  namesake?: Addition;
};

export type ImportPlan = {
  additions: Addition[];
  skippedEntries: SkippedEntry[];
  differences?: DateDifference[];
  /** True when the file states no repeats or reminders, as with contacts or a family's spreadsheet. */
  isPlainList?: boolean;
  /** While it has a question, the plan is empty. */
  spreadsheet?: SpreadsheetSummary;
};

export type ImportOptions = {
  existingEvents: readonly EventContent[];
  today: IsoDate;
  deviceTimeZone: string;
  reckoning: Reckoning;
  t: Translator;
};

/** A part of an event, with the adjustments that its conversion made. */
export type Converted<Fields> = Fields & { adjustments: Adjustment[] };
