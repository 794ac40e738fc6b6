import type { MessageValues } from '../../i18n/translator';

export const MEGABYTE = 1024 * 1024;

export type RefusalReason =
  | 'tooLarge'
  | 'zipArchive'
  | 'unreadable'
  | 'tooManyRows'
  | 'tooManyCells'
  | 'tooManyLines'
  | 'archiveTooLarge'
  | 'exportTooLarge'
  | 'emptyFile'
  | 'unknownFormat'
  | 'notUtf8'
  | 'backupFile'
  | 'unknownArchive'
  | 'damagedArchive'
  | 'unpairedQuote'
  | 'noDateColumn'
  | 'damagedContacts'
  | 'noContactDates'
  | 'damagedCalendar'
  | 'emptyCalendar'
  | 'notBackup'
  | 'damagedBackup'
  | 'newerBackup'
  | 'ownPrayersFull'
  | 'tooManyEntries';

/** Thrown when a whole file is refused, before anything is stored. */
export class FileRefusalError extends Error {
  readonly reason: RefusalReason;
  /** The values for the message of `reason`. */
  readonly values?: MessageValues;

  constructor(reason: RefusalReason, values?: MessageValues) {
    super(`file was refused with reason (${reason})`);
    this.reason = reason;
    this.values = values;
  }
}

export function assertFileSize(byteCount: number, maxMegabytes: number): void {
  if (byteCount > maxMegabytes * MEGABYTE) {
    throw new FileRefusalError('tooLarge', { maxMegabytes });
  }
}
