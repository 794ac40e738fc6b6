// The stored format of a followed list. It has one part, unless it is too large for one value.
import type { FollowedList } from '../features/family/familyState';
import { splitByValueLimit } from '../services/storageLimits';
import { hasValidSharedFields } from './eventRecords';
import type { RecordFormat } from './recordStorage';

/** `list` holds only the events of this part. */
type ListPart = { index: number; partCount: number; list: FollowedList };

const UNKNOWN_REVISION = -1;

function parsePart(data: unknown): ListPart {
  const part = data as ListPart;
  const { ownerId, ownerName, revision, events } = part.list;
  const hasOwner = typeof ownerId === 'string' && typeof ownerName === 'string';
  const hasCounters = [part.index, part.partCount, revision].every(Number.isInteger);
  if (!hasOwner || !hasCounters || !events.every(hasValidSharedFields)) {
    throw new TypeError(`the list of ownerId (${ownerId}) has a missing or invalid field`);
  }
  return part;
}

export const LIST_PART_FORMAT: RecordFormat<ListPart> = { migrations: [], parseData: parsePart };

export function splitList(list: FollowedList): ListPart[] {
  const eventGroups = splitByValueLimit(list.events);
  return eventGroups.map((events, index) => ({
    index,
    partCount: eventGroups.length,
    list: { ...list, events },
  }));
}

/**
 * Rebuilds each owner's list. One that lacks a part is pulled again at the next sync. A part beyond `partCount`
 * is left by a crash after its list became shorter, and is ignored.
 */
export function joinListParts(allParts: ListPart[]): FollowedList[] {
  const firstParts = allParts.filter(({ index }) => index === 0);
  return firstParts.map(({ list, partCount }) => {
    const parts = allParts
      .filter(part => part.list.ownerId === list.ownerId && part.index < partCount)
      .sort((first, second) => first.index - second.index);
    return {
      ...list,
      events: parts.flatMap(part => part.list.events),
      revision: parts.length === partCount ? list.revision : UNKNOWN_REVISION,
    };
  });
}
