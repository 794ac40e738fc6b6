import { EventLimitError, MAX_EVENT_COUNT } from '../events/eventLimits';

export const MAX_FILE_MEGABYTES = 20;

export type RefusalReason =
  | 'tooLarge'
  | 'zipArchive'
  | 'unreadable'
  | 'notCalendar'
  | 'damagedCalendar'
  | 'emptyCalendar'
  | 'notBackup'
  | 'damagedBackup'
  | 'newerBackup';

/** Thrown when a whole file is refused, before anything is stored. */
export class FileRefusalError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason) {
    super(`file was refused with reason (${reason})`);
    this.reason = reason;
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_MEGABYTES * 1024 * 1024) {
    throw new FileRefusalError('tooLarge');
  }
}

export function assertEventCount(eventCount: number): void {
  if (eventCount > MAX_EVENT_COUNT) {
    throw new EventLimitError(eventCount);
  }
}
