// The trash holds the versions that have left the calendar. Users see it as "Recently removed". It is never synced.
import type { EventContent } from '../../types/event';
import { DAY_MS } from '../calendar/durations';
import { groupItems } from '../collections';
import { getEventContent, hasSameContent } from './eventContent';
import {
  findCalendarEvent,
  type DiscardedVersion,
  type Replica,
  type ReplicaChange,
  type StoredEvent,
  type TrashEntry,
} from './replica';

export const TRASH_RETENTION_DAYS = 30;

export type TrashChange = { savedTrashEntries: TrashEntry[]; removedTrashEntries: TrashEntry[] };

export function isExpired({ removedAtMs }: TrashEntry, nowMs: number): boolean {
  return nowMs - removedAtMs > TRASH_RETENTION_DAYS * DAY_MS;
}

/** Lists the entries that have no owner and those of the signed-in account. */
export function listTrashEntries({ session, trash }: Replica): TrashEntry[] {
  return [...trash.values()].filter(({ ownerId }) => ownerId === null || ownerId === session?.userId);
}

export function listAccountTrashEntries({ session, trash }: Replica): TrashEntry[] {
  return [...trash.values()].filter(({ ownerId }) => ownerId === session?.userId);
}

function isDeletion({ cause }: TrashEntry): boolean {
  return cause === 'deleted';
}

/** Lists the events that were deleted on this phone, each once. */
export function listDeletedEvents(replica: Replica): EventContent[] {
  const deletions = listTrashEntries(replica).filter(isDeletion);
  return [...new Map(deletions.map(({ content }) => [content.id, content])).values()];
}

/** Lists the events that were deleted on this phone and that sync has brought back. */
export function listResurrectedEvents(replica: Replica): StoredEvent[] {
  return listDeletedEvents(replica)
    .flatMap(({ id }) => findCalendarEvent(replica, id) ?? [])
    .filter(({ syncState }) => syncState === 'synced');
}

/** Lists the ids of the shared events in the trash of `previous` that have returned to `current` as private ones. */
export function listUnsharedIds(previous: Replica, current: Replica): string[] {
  const removedIds = listTrashEntries(previous)
    .filter(({ content }) => content.isShared && !findCalendarEvent(previous, content.id))
    .map(({ content }) => content.id);
  return [...new Set(removedIds)].filter(id => findCalendarEvent(current, id)?.isShared === false);
}

function buildEntry({ record, cause }: DiscardedVersion, id: string, removedAtMs: number): TrashEntry {
  const content = { ...getEventContent(record), id: record.originalEventId ?? record.id };
  return { id, ownerId: record.ownerId, removedAtMs, cause, content };
}

/**
 * Adds the versions that `change` discards, and removes the entries that it brings back or repeats. A `deleted`
 * entry keeps that cause until the user next changes the event on this phone, which `listResurrectedEvents`
 * relies on. `createId` returns a random UUID.
 */
export function planTrashChange(
  replica: Replica,
  { savedRecords = [], discardedVersions = [], erasedTrashEntries = [] }: ReplicaChange,
  { nowMs, createId }: { nowMs: number; createId(): string },
): TrashChange {
  const addedEntries = discardedVersions.map(version => buildEntry(version, createId(), nowMs));
  const liveRecords = savedRecords.filter(({ deleted }) => !deleted);
  const newContents = [...liveRecords, ...addedEntries.map(({ content }) => content)];
  const newContentsById = groupItems(newContents, ({ id }) => id);
  const isRedundant = ({ content }: TrashEntry) =>
    newContentsById.get(content.id)?.some(newContent => hasSameContent(newContent, content));

  const editedIds = new Set([
    ...liveRecords.filter(({ syncState }) => syncState !== 'synced').map(({ id }) => id),
    ...addedEntries.filter(isDeletion).map(({ content }) => content.id),
  ]);
  const changeableEntries = listTrashEntries(replica).filter(
    entry => !isDeletion(entry) || editedIds.has(entry.content.id),
  );
  const supersededDeletions = changeableEntries
    .filter(entry => isDeletion(entry) && !isRedundant(entry))
    .map((entry): TrashEntry => ({ ...entry, cause: 'replaced' }));
  return {
    savedTrashEntries: [...supersededDeletions, ...addedEntries],
    removedTrashEntries: [...erasedTrashEntries, ...changeableEntries.filter(isRedundant)],
  };
}

export function applyTrashChange({ trash }: Replica, change: TrashChange): Replica['trash'] {
  const nextTrash = new Map(trash);
  change.removedTrashEntries.forEach(({ id }) => nextTrash.delete(id));
  change.savedTrashEntries.forEach(entry => nextTrash.set(entry.id, entry));
  return nextTrash;
}
