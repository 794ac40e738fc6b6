import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { addOwnerTimeZone } from '../features/family/sharedTimeZone';
import { planConflictResolution, planKeepEdit, type ConflictChoice } from '../features/sync/conflictChanges';
import { listEventsWithSharing, planEdit, planEventDeletion, planSave } from '../features/sync/editChanges';
import { applyReplicaChange, buildEventState, type EventState } from '../features/sync/eventState';
import type { AccountUser, Replica, ReplicaChange, SignedInReplica } from '../features/sync/replica';
import {
  planBackupRestore,
  planDeletionUndo,
  planEventImport,
  planImportUndo,
  planTrashRestore,
  type BackupRecords,
} from '../features/sync/restoreChanges';
import { planSignIn, planSignOut, type PendingEditPolicy } from '../features/sync/sessionChanges';
import { planTrashChange } from '../features/sync/trash';
import type { Clock } from '../services/system';
import type { EventContent } from '../types/event';
import type { ReadonlyStore } from './persistedStore';
import type { RecordStorage } from './recordStorage';
import { readReplica, writeReplicaChange } from './replicaStorage';
import { createWriteQueue } from './writeQueue';

/**
 * Each change is one atomic write. Its promise resolves after the write, or rejects with EventLimitError or
 * the storage error, with nothing changed. Each EventContent must come from `parseEventContent`.
 */
export type EventStore = ReadonlyStore<EventState> & {
  loadState(): Promise<void>;
  /** Creates or edits events. */
  saveEvents(contents: EventContent[]): Promise<void>;
  /** Saves a form that was opened on `original`, without losing a version that sync has brought since. */
  saveEditedEvent(content: EventContent, original: EventContent): Promise<void>;
  saveSharing(isSharedById: ReadonlyMap<string, boolean>): Promise<void>;
  /** Adds the `contents` that the calendar lacks, and saves `replacements` over their stored versions. */
  importEvents(contents: EventContent[], replacements?: EventContent[]): Promise<void>;
  undoImport(addedIds: string[], replacedVersions: EventContent[]): Promise<void>;
  /** Adds the events and conflict copies that the phone lacks, and replaces the events in `replacedIds`. */
  restoreBackup(backup: BackupRecords, replacedIds: ReadonlySet<string>): Promise<void>;
  restoreTrashEntries(entryIds: string[]): Promise<void>;
  deleteEvents(eventIds: string[]): Promise<void>;
  undoDeletion(eventIds: string[]): Promise<void>;
  keepResurrectedEvent(eventId: string): Promise<void>;
  resolveConflict(copyId: string, choice: ConflictChoice): Promise<void>;
  startSession(user: AccountUser): Promise<void>;
  endSession(policy: PendingEditPolicy): Promise<void>;
  /** Commits the result of `planChange`, unless the session `sessionId` has ended. */
  commitInSession(sessionId: string, planChange: (replica: SignedInReplica) => ReplicaChange): Promise<void>;
};

export function createEventStore(
  storage: RecordStorage,
  clock: Clock,
  getTimeZone: () => string,
): EventStore {
  const { setState, ...store } = createStore(() =>
    buildEventState({ session: null, records: new Map(), trash: new Map() }),
  );
  const enqueueWrite = createWriteQueue();

  function commitChange(planChange: (replica: Replica, nowMs: number) => ReplicaChange): Promise<void> {
    return enqueueWrite(async () => {
      const state = store.getState();
      const nowMs = clock.getNowMs();
      const replicaChange = planChange(state, nowMs);
      const trashChange = planTrashChange(state, replicaChange, { nowMs, createId: createUuid });
      const change = { ...replicaChange, ...trashChange };
      await writeReplicaChange(storage, change, state.session);
      setState(applyReplicaChange(state, change));
    });
  }

  const addTimeZone = (content: EventContent) =>
    content.isShared
      ? addOwnerTimeZone(content, { nowMs: clock.getNowMs(), timeZone: getTimeZone() })
      : content;

  return {
    ...store,
    loadState: () =>
      enqueueWrite(async () => setState(buildEventState(await readReplica(storage, clock.getNowMs())))),
    saveEvents: contents =>
      commitChange((replica, nowMs) => planSave(replica, contents.map(addTimeZone), nowMs)),
    saveEditedEvent: (content, original) =>
      commitChange((replica, nowMs) => planEdit(replica, { content: addTimeZone(content), original }, nowMs)),
    saveSharing: isSharedById =>
      commitChange((replica, nowMs) =>
        planSave(replica, listEventsWithSharing(replica, isSharedById).map(addTimeZone), nowMs),
      ),
    importEvents: (contents, replacements = []) =>
      commitChange((replica, nowMs) => planEventImport(replica, { contents, replacements }, nowMs)),
    undoImport: (addedIds, replacedVersions) =>
      commitChange((replica, nowMs) => planImportUndo(replica, { addedIds, replacedVersions }, nowMs)),
    restoreBackup: (backup, replacedIds) =>
      commitChange((replica, nowMs) => planBackupRestore(replica, { backup, replacedIds }, nowMs)),
    restoreTrashEntries: entryIds =>
      commitChange((replica, nowMs) => planTrashRestore(replica, entryIds, nowMs)),
    deleteEvents: eventIds => commitChange((replica, nowMs) => planEventDeletion(replica, eventIds, nowMs)),
    undoDeletion: eventIds => commitChange((replica, nowMs) => planDeletionUndo(replica, eventIds, nowMs)),
    keepResurrectedEvent: eventId => commitChange(replica => planKeepEdit(replica, eventId)),
    resolveConflict: (copyId, choice) =>
      commitChange((replica, nowMs) => planConflictResolution(replica, { copyId, choice }, nowMs)),
    startSession: user => commitChange(replica => planSignIn(replica, user, createUuid)),
    endSession: policy => commitChange(replica => planSignOut(replica, policy)),
    commitInSession: (sessionId, planChange) =>
      commitChange(({ session, records, trash }) =>
        session?.id === sessionId ? planChange({ session, records, trash }) : { session },
      ),
  };
}
