// Plans the user's answers to a conflict.
import type { EventContent } from '../../types/event';
import { isConflictCopy, type ConflictCopy } from './conflictCopies';
import { deriveKeptEventId } from './derivedIds';
import { planRecordDeletion, type Edit } from './editChanges';
import { hasSameContent } from './eventContent';
import { findCalendarEvent, findRecord, type Replica, type ReplicaChange, type StoredEvent } from './replica';
import { planVersionSave } from './restoreChanges';

/** `dismiss` keeps only the version that is in the calendar. */
export type ConflictChoice = 'useCopy' | 'keepBoth' | 'dismiss';

/**
 * A version that the user keeps is saved again, so that another phone's different choice conflicts with it
 * instead of overwriting it. It keeps its edit time, so that it does not displace a later edit.
 */
function buildKeepEdit(record: StoredEvent): Edit {
  return { content: record, editedAtMs: Date.parse(record.updatedAt) };
}

function listKeepEdits(replica: Replica, eventId: string): Edit[] {
  const record = findCalendarEvent(replica, eventId);
  return record ? [buildKeepEdit(record)] : [];
}

/** Derives a further id when the copy was kept before and that event has been edited since. */
function selectKeptEventId(replica: Replica, copy: EventContent): string {
  const keptEvent = { ...copy, id: deriveKeptEventId(copy.id) };
  const current = findCalendarEvent(replica, keptEvent.id);
  return !current || hasSameContent(current, keptEvent)
    ? keptEvent.id
    : selectKeptEventId(replica, keptEvent);
}

function listChoiceEdits(
  replica: Replica,
  copy: ConflictCopy,
  choice: ConflictChoice,
  nowMs: number,
): Edit[] {
  switch (choice) {
    case 'useCopy':
      return [{ content: { ...copy, id: copy.originalEventId }, editedAtMs: nowMs }];
    case 'keepBoth':
      return [
        ...listKeepEdits(replica, copy.originalEventId),
        buildKeepEdit({ ...copy, id: selectKeptEventId(replica, copy) }),
      ];
    case 'dismiss':
      return listKeepEdits(replica, copy.originalEventId);
  }
}

export function planConflictResolution(
  replica: Replica,
  { copyId, choice }: { copyId: string; choice: ConflictChoice },
  nowMs: number,
): ReplicaChange {
  const copy = findRecord(replica, copyId);
  if (!copy || !isConflictCopy(copy)) {
    return { session: replica.session };
  }
  const edits = listChoiceEdits(replica, copy, choice, nowMs);
  const { savedRecords = [], discardedVersions } = planVersionSave(replica, edits);
  const { savedRecords: tombstones = [], ...deletion } = planRecordDeletion(replica, [copy], nowMs);
  return {
    ...deletion,
    savedRecords: [...savedRecords, ...tombstones],
    discardedVersions: choice === 'dismiss' ? [{ record: copy, cause: 'dismissed' }] : discardedVersions,
  };
}

/** Accepts an event that another phone brought back after this one had deleted it. */
export function planKeepEdit(replica: Replica, eventId: string): ReplicaChange {
  return planVersionSave(replica, listKeepEdits(replica, eventId));
}
