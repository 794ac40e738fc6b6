import {
  EventLimitError,
  MAX_EVENT_COUNT,
  MAX_NOTES_LENGTH,
  MAX_REMINDER_COUNT,
  MAX_TITLE_LENGTH,
} from '../../features/events/eventLimits';
import {
  FileRefusalError,
  MAX_FILE_MEGABYTES,
  type RefusalReason,
} from '../../features/transfer/fileRefusal';
import type { Adjustment, SkipReason } from '../../features/transfer/icsImport/importTypes';
import type { Translator } from '../../i18n/translator';

export const SCREEN_TITLE = 'Backup and export';

const REFUSAL_MESSAGES: Record<RefusalReason, string> = {
  tooLarge: `This file is larger than ${MAX_FILE_MEGABYTES} MB, which is the most that Divo can open.`,
  zipArchive: 'This is a zip file. Tap it in your Files app to unpack it, then choose the file inside.',
  unreadable: 'This file could not be read. Choose an .ics or .json file that has finished downloading.',
  notCalendar:
    'This is not a calendar file that Divo can read. Choose an .ics file, just as your calendar app exported it. For a Divo backup, use “Restore a backup”.',
  damagedCalendar: 'This calendar file is damaged or incomplete. Export it again from your calendar app.',
  emptyCalendar: 'This calendar file has no events in it.',
  notBackup: 'This is not a backup as Divo saved it. Choose a file whose name begins with “divo-backup”.',
  damagedBackup: 'This backup is damaged, incomplete or has been edited. Try another copy of it.',
  newerBackup: 'This backup was made by a newer version of Divo. Update Divo, then try again.',
};

export const SKIP_MESSAGES: Record<SkipReason, string> = {
  duplicate: 'Already in Divo.',
  duplicateWithOtherStart: 'Already in Divo with another date or time, which is kept.',
  builtIn: 'Divo already shows this day.',
  cancelled: 'This event was cancelled.',
  unsupportedRepeat: 'Divo imports only repeats that fall on one date each year.',
  endedRepeat: 'It has stopped repeating.',
  editedInstance: 'This is one year of a yearly event in the same file.',
  invalidDate: 'Its date is missing, or is not a real date from 1700 to 2200.',
  unreadable: 'This event is damaged in the file.',
};

export const ADJUSTMENT_MESSAGES: Record<Adjustment, string> = {
  missingTitle: 'It has no title in the file.',
  truncatedTitle: `The title is shortened to ${MAX_TITLE_LENGTH} characters.`,
  truncatedNotes: `The notes are shortened to ${MAX_NOTES_LENGTH} characters.`,
  undecodedText: 'Some letters could not be read. The file should be saved as UTF-8.',
  firstDayOnly: 'It lasts several days. Only the first is added.',
  ignoredRepeatEnd: 'It has a last year in the file, but will keep repeating in Divo.',
  ignoredExceptions: 'A year that was moved or removed will still show on the usual date.',
  unknownTimeZone: 'Its time zone is unknown, so your phone’s is used.',
  movedReminder: 'A reminder comes earlier: at the start, or at 8 in the morning for an all-day event.',
  droppedReminder: `A reminder is left out. Divo keeps ${MAX_REMINDER_COUNT}, up to a year before.`,
};

/** Explains a refusal, or returns `fallbackMessage` for any other error. */
export function formatTransferError(error: unknown, fallbackMessage: string, t: Translator): string {
  if (error instanceof FileRefusalError) {
    return REFUSAL_MESSAGES[error.reason];
  }
  return error instanceof EventLimitError
    ? t('transfer.eventLimit', { count: MAX_EVENT_COUNT })
    : fallbackMessage;
}
