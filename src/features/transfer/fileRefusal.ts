import type { MessageValues } from '../../i18n/translator';
import { EventLimitError, MAX_EVENT_COUNT } from '../events/eventLimits';

export const MAX_IMPORT_MEGABYTES = 20;

export type RefusalReason =
  | 'tooLarge'
  | 'zipArchive'
  | 'unreadable'
  | 'notCalendar'
  | 'damagedCalendar'
  | 'emptyCalendar'
  | 'notBackup'
  | 'damagedBackup'
  | 'newerBackup'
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
  if (byteCount > maxMegabytes * 1024 * 1024) {
    throw new FileRefusalError('tooLarge', { maxMegabytes });
  }
}

export function assertEventCount(eventCount: number): void {
  if (eventCount > MAX_EVENT_COUNT) {
    throw new EventLimitError(eventCount);
  }
}
