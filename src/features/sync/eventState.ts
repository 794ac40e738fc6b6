import type { PersonalEvent } from '../../types/event';
import { hasSameContent } from './eventContent';
import {
  getRecordKey,
  isCalendarEvent,
  isConflictCopy,
  isPending,
  listRecords,
  type PendingEvent,
  type Replica,
  type ReplicaChange,
  type StoredEvent,
} from './replica';

/** The replica, and the lists that the current user sees of it. */
export type EventState = Replica & {
  /**
   * The events that appear in the calendar: no tombstones and no conflict copies. The array is replaced
   * only when their content changes, so read up-to-date sync fields from `records`.
   */
  events: PersonalEvent[];
  conflictCopies: StoredEvent[];
  /** The edits and deletions that the server has not accepted yet. */
  pendingRecords: PendingEvent[];
};

export function buildEventState(replica: Replica): EventState {
  const records = listRecords(replica);
  return {
    ...replica,
    events: records.filter(isCalendarEvent),
    conflictCopies: records.filter(isConflictCopy),
    pendingRecords: records.filter(isPending),
  };
}

function hasSameEvents(events: PersonalEvent[], otherEvents: PersonalEvent[]): boolean {
  return (
    events.length === otherEvents.length &&
    events.every((event, index) => {
      const otherEvent = otherEvents[index];
      return otherEvent === event || (otherEvent && hasSameContent(event, otherEvent));
    })
  );
}

export function applyReplicaChange(state: EventState, change: ReplicaChange): EventState {
  const { session, savedRecords = [], removedRecords = [] } = change;
  if (session?.id === state.session?.id && savedRecords.length + removedRecords.length === 0) {
    return { ...state, session };
  }
  const records = new Map(state.records);
  removedRecords.forEach(record => records.delete(getRecordKey(record)));
  savedRecords.forEach(record => records.set(getRecordKey(record), record));
  const nextState = buildEventState({ session, records });
  return hasSameEvents(state.events, nextState.events) ? { ...nextState, events: state.events } : nextState;
}
