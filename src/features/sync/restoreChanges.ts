// Plans the saves of versions that do not come from the editor: those of a file, the trash or a conflict.
import type { EventContent } from '../../types/event';
import { MAX_EVENT_COUNT } from '../events/eventLimits';
import { isCopyInCalendar, type ConflictCopyContent } from './conflictCopies';
import { assertWithinLimit, planEventDeletion, planWrite, type Edit } from './editChanges';
import { UNKNOWN_EDIT_TIME_MS, UNTOUCHED_IMPORT_UPDATED_AT } from './editTime';
import { hasSameContent } from './eventContent';
import {
  findCalendarEvent,
  findRecord,
  getCurrentOwnerId,
  type DiscardedVersion,
  type Replica,
  type ReplicaChange,
  type StoredEvent,
} from './replica';
import { listTrashEntries } from './trash';

export type BackupRecords = { events: EventContent[]; conflictCopies: ConflictCopyContent[] };

/** A shared event also keeps its zone if `content` has none, since followers would read the time in theirs. */
function keepSharing(content: EventContent, current: EventContent | undefined): EventContent {
  return current?.isShared
    ? { ...content, isShared: true, timeZone: content.timeZone ?? current.timeZone }
    : { ...content, isShared: false };
}

/**
 * Every import, restore, Undo and conflict choice saves through this function. A version that it replaces
 * goes to the trash, and `isShared` keeps its current value. Throws EventLimitError.
 */
export function planVersionSave(replica: Replica, edits: Edit[], maxEventCount?: number): ReplicaChange {
  const contents = edits.map(({ content }) => content);
  assertWithinLimit(replica, contents, maxEventCount);
  const discardedVersions = contents.flatMap<DiscardedVersion>(content => {
    const record = findCalendarEvent(replica, content.id);
    return record && !hasSameContent(record, content) ? { record, cause: 'replaced' } : [];
  });
  const editsWithSharing = edits.map(({ content, ...edit }) => ({
    ...edit,
    content: keepSharing(content, findCalendarEvent(replica, content.id)),
  }));
  return { ...planWrite(replica, editsWithSharing), discardedVersions };
}

function buildEdits(contents: EventContent[], editedAtMs: number, overrides?: Edit['overrides']): Edit[] {
  return contents.map(content => ({ content, editedAtMs, overrides }));
}

export function listMissingEvents(replica: Replica, contents: EventContent[]): EventContent[] {
  return contents.filter(({ id }) => !findCalendarEvent(replica, id));
}

export function listMissingCopies(replica: Replica, copies: ConflictCopyContent[]): ConflictCopyContent[] {
  return copies.filter(
    copy => !findRecord(replica, copy.id) && !isCopyInCalendar(copy, id => findCalendarEvent(replica, id)),
  );
}

/** Adds the `contents` that the calendar lacks. Each of `replacements` is an ordinary edit. */
export function planEventImport(
  replica: Replica,
  { contents, replacements }: { contents: EventContent[]; replacements: EventContent[] },
  nowMs: number,
): ReplicaChange {
  const overrides = replica.session ? {} : { updatedAt: UNTOUCHED_IMPORT_UPDATED_AT };
  const edits = buildEdits(listMissingEvents(replica, contents), UNKNOWN_EDIT_TIME_MS, overrides);
  return planVersionSave(replica, [...edits, ...buildEdits(replacements, nowMs)]);
}

export function planImportUndo(
  replica: Replica,
  { addedIds, replacedVersions }: { addedIds: string[]; replacedVersions: EventContent[] },
  nowMs: number,
): ReplicaChange {
  const deletion = planEventDeletion(replica, addedIds, nowMs);
  const changes = [deletion, planVersionSave(replica, buildEdits(replacedVersions, nowMs))];
  return {
    ...deletion,
    savedRecords: changes.flatMap(({ savedRecords = [] }) => savedRecords),
    discardedVersions: changes.flatMap(({ discardedVersions = [] }) => discardedVersions),
  };
}

/** Sync can take a phone past MAX_EVENT_COUNT, and that phone's backup must still fit on an empty one. */
export function getRestoreEventLimit({ events }: BackupRecords): number {
  return Math.max(MAX_EVENT_COUNT, events.length);
}

function buildLocalCopy(replica: Replica, copy: ConflictCopyContent): StoredEvent {
  return {
    ...copy,
    ownerId: getCurrentOwnerId(replica),
    updatedAt: new Date(UNKNOWN_EDIT_TIME_MS).toISOString(),
    deleted: false,
    syncState: 'conflict',
    revision: null,
    pendingEdit: null,
  };
}

/** Adds what the phone lacks, and replaces the events in `replacedIds`. */
export function planBackupRestore(
  replica: Replica,
  { backup, replacedIds }: { backup: BackupRecords; replacedIds: ReadonlySet<string> },
  nowMs: number,
): ReplicaChange {
  const replacements = backup.events.filter(({ id }) => replacedIds.has(id));
  const additions = listMissingEvents(replica, backup.events).filter(({ id }) => !replacedIds.has(id));
  const edits = [...buildEdits(additions, UNKNOWN_EDIT_TIME_MS), ...buildEdits(replacements, nowMs)];
  const { savedRecords = [], ...change } = planVersionSave(replica, edits, getRestoreEventLimit(backup));
  const copies = listMissingCopies(replica, backup.conflictCopies).map(copy => buildLocalCopy(replica, copy));
  return { ...change, savedRecords: [...copies, ...savedRecords] };
}

export function planTrashRestore(replica: Replica, entryIds: string[], nowMs: number): ReplicaChange {
  const selectedIds = new Set(entryIds);
  const contents = listTrashEntries(replica)
    .filter(({ id }) => selectedIds.has(id))
    .map(({ content }) => content);
  return planVersionSave(replica, buildEdits(contents, nowMs));
}

/** Leaves alone an event that sync has already brought back, since that version is the later one. */
export function planDeletionUndo(replica: Replica, eventIds: string[], nowMs: number): ReplicaChange {
  const deletedIds = new Set(eventIds);
  const contents = listTrashEntries(replica)
    .filter(({ cause, content }) => cause === 'deleted' && deletedIds.has(content.id))
    .map(({ content }) => content);
  return planVersionSave(replica, buildEdits(listMissingEvents(replica, contents), nowMs));
}
