import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import {
  planConflictResolution,
  planDelete,
  planEdit,
  planSave,
  type ConflictChoice,
} from '../features/sync/editChanges';
import { applyReplicaChange, buildEventState, type EventState } from '../features/sync/eventState';
import type { AccountUser, Replica, ReplicaChange, SignedInReplica } from '../features/sync/replica';
import { planSignIn, planSignOut, type PendingEditPolicy } from '../features/sync/sessionChanges';
import type { Clock } from '../services/system';
import type { EventContent } from '../types/event';
import type { ReadonlyStore } from './persistedStore';
import type { RecordStorage } from './recordStorage';
import { readReplica, writeReplicaChange } from './replicaStorage';
import { createWriteQueue } from './writeQueue';

/** Each change is one atomic write. Its promise resolves after the write, or rejects with nothing changed. */
export type EventStore = ReadonlyStore<EventState> & {
  loadState(): Promise<void>;
  /**
   * Creates or replaces events. Each of `contents` must come from `parseEventContent`. Rejects with
   * EventLimitError or the storage error. `updatedAtById` replaces the clock for events restored from a backup.
   */
  saveEvents(contents: EventContent[], updatedAtById?: ReadonlyMap<string, string>): Promise<void>;
  /** Saves a form that was opened on `original`, without losing a version that sync has brought since. */
  saveEditedEvent(content: EventContent, original: EventContent): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
  resolveConflict(copyId: string, choice: ConflictChoice): Promise<void>;
  startSession(user: AccountUser): Promise<void>;
  endSession(policy: PendingEditPolicy): Promise<void>;
  /** Commits the result of `planChange`, unless the session `sessionId` has ended. */
  commitInSession(sessionId: string, planChange: (replica: SignedInReplica) => ReplicaChange): Promise<void>;
};

export function createEventStore(storage: RecordStorage, clock: Clock): EventStore {
  const { setState, ...store } = createStore(() => buildEventState({ session: null, records: new Map() }));
  const enqueueWrite = createWriteQueue();

  function commitChange(planChange: (replica: Replica, nowMs: number) => ReplicaChange): Promise<void> {
    return enqueueWrite(async () => {
      const state = store.getState();
      const change = planChange(state, clock.getNowMs());
      await writeReplicaChange(storage, change, state.session);
      setState(applyReplicaChange(state, change));
    });
  }

  return {
    ...store,
    loadState: () => enqueueWrite(async () => setState(buildEventState(await readReplica(storage)))),
    saveEvents: (contents, updatedAtById) =>
      commitChange((replica, nowMs) => planSave(replica, contents, nowMs, updatedAtById)),
    saveEditedEvent: (content, original) =>
      commitChange((replica, nowMs) => planEdit(replica, { content, original }, nowMs)),
    deleteEvent: eventId => commitChange((replica, nowMs) => planDelete(replica, eventId, nowMs)),
    resolveConflict: (copyId, choice) =>
      commitChange((replica, nowMs) => planConflictResolution(replica, { copyId, choice }, nowMs)),
    startSession: user => commitChange(replica => planSignIn(replica, user, createUuid)),
    endSession: policy => commitChange(replica => planSignOut(replica, policy)),
    commitInSession: (sessionId, planChange) =>
      commitChange(({ session, records }) =>
        session?.id === sessionId ? planChange({ session, records }) : { session },
      ),
  };
}
