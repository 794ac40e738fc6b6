import type { PersonalEvent } from '../../types/event';
import { isConflictCopy, type ConflictCopy } from './conflictCopies';
import { hasSameContentAndSharing } from './eventContent';
import {
  getRecordKey,
  isCalendarEvent,
  isPending,
  listRecords,
  type PendingEvent,
  type Replica,
  type ReplicaChange,
  type StoredEvent,
  type TrashEntry,
} from './replica';
import { applyTrashChange, listResurrectedEvents, listTrashEntries, type TrashChange } from './trash';

/** The replica, and the lists that the current user sees of it. */
export type EventState = Replica & {
  /**
   * The user's own events: no tombstones and no conflict copies. The array is replaced
   * only when their content changes, so read up-to-date sync fields from `records`.
   */
  events: PersonalEvent[];
  conflictCopies: ConflictCopy[];
  /** The events that were deleted on this phone and that sync has brought back. */
  resurrectedEvents: StoredEvent[];
  /** The edits and deletions that the server has not accepted yet. */
  pendingRecords: PendingEvent[];
  trashEntries: TrashEntry[];
};

export function buildEventState(replica: Replica): EventState {
  const records = listRecords(replica);
  return {
    ...replica,
    events: records.filter(isCalendarEvent),
    conflictCopies: records.filter(isConflictCopy),
    resurrectedEvents: listResurrectedEvents(replica),
    pendingRecords: records.filter(isPending),
    trashEntries: listTrashEntries(replica),
  };
}

function hasSameEvents(events: PersonalEvent[], otherEvents: PersonalEvent[]): boolean {
  return (
    events.length === otherEvents.length &&
    events.every((event, index) => {
      const otherEvent = otherEvents[index];
      return otherEvent === event || (otherEvent && hasSameContentAndSharing(event, otherEvent));
    })
  );
}

export function applyReplicaChange(state: EventState, change: ReplicaChange & TrashChange): EventState {
  const { session, savedRecords = [], removedRecords = [] } = change;
  if (session?.id === state.session?.id && savedRecords.length + removedRecords.length === 0) {
    return { ...state, session };
  }
  const records = new Map(state.records);
  removedRecords.forEach(record => records.delete(getRecordKey(record)));
  savedRecords.forEach(record => records.set(getRecordKey(record), record));
  const nextState = buildEventState({ session, records, trash: applyTrashChange(state, change) });
  return hasSameEvents(state.events, nextState.events) ? { ...nextState, events: state.events } : nextState;
}
