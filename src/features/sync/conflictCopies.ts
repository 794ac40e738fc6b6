import type { EventContent } from '../../types/event';
import { deriveKeptEventId } from './derivedIds';
import { hasSameContent } from './eventContent';
import type { StoredEvent } from './replica';

export type ConflictCopyContent = EventContent & { originalEventId: string };
export type ConflictCopy = StoredEvent & ConflictCopyContent;

export function isConflictCopy(record: StoredEvent): record is ConflictCopy {
  return !record.deleted && record.originalEventId !== null;
}

/** A push cannot create a conflict copy, so one that was restored from a backup exists only on this phone. */
export function isLocalCopy(record: StoredEvent): boolean {
  return isConflictCopy(record) && record.revision === null;
}

/** Returns true when "Use this one" or "Keep both" has put `copy` in the calendar. */
export function isCopyInCalendar(
  copy: ConflictCopyContent,
  findEvent: (id: string) => EventContent | undefined,
): boolean {
  return [copy.originalEventId, deriveKeptEventId(copy.id)].some(id => {
    const event = findEvent(id);
    return event !== undefined && hasSameContent(event, { ...copy, id });
  });
}
