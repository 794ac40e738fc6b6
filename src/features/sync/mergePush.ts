// The server's merge rules. The Cloud Function runs them inside a Firestore transaction.
import { MAX_EVENT_COUNT } from '../events/eventLimits';
import { eventContentSchema } from '../events/eventSchema';
import { MAX_SHARED_EVENT_COUNT } from '../family/familyLimits';
import { isDeepEqual } from '../objects';
import type { ValidationCode } from '../validation/validationCodes';
import { deriveConflictCopyId, type EditId } from './derivedIds';
import { isUntouchedImport } from './editTime';
import { hasSameContent, hasSameField } from './eventContent';
import { convertToSharedEvent, isSharedVersion, resolveSharingConflict, setSharing } from './mergeSharing';
import type { EventVersion, PushedEvent, PushRequest, SyncRecord } from './protocol';

export type ServerEvent = {
  record: SyncRecord;
  /** The edit that produced `record`. */
  writer: EditId;
  /** The highest `editSequence` handled for each device. */
  handledEdits: EditId[];
  /** Set when a conflict gave `record` another `isShared` than `writer` sent. */
  isSharingOverridden?: true;
};

export type AccountCounters = {
  lastRevision: number;
  liveEventCount: number;
  sharedEventCount: number;
  /** Counts the changes that followers can see, so it reveals no private edit. */
  sharedRevision: number;
};

export const INITIAL_COUNTERS: AccountCounters = {
  lastRevision: 0,
  liveEventCount: 0,
  sharedEventCount: 0,
  sharedRevision: 0,
};

type MergeInput = {
  ownerId: string;
  nowMs: number;
  counters: AccountCounters;
  /** Must contain every stored event whose id is in the request. */
  storedEvents: ReadonlyMap<string, ServerEvent>;
};

/** A push response whose rejections have no `reason` yet. */
export type MergeResponse = { events: SyncRecord[]; rejectedEvents: { id: string; code: ValidationCode }[] };

type MergeResult = { counters: AccountCounters; changedEvents: ServerEvent[]; response: MergeResponse };

/** The intermediate state of the account during one push. */
type Draft = MergeInput & { changedEvents: Map<string, ServerEvent>; conflictCopies: SyncRecord[] };

function findEvent(draft: Draft, id: string): ServerEvent | undefined {
  return draft.changedEvents.get(id) ?? draft.storedEvents.get(id);
}

function isLive(event: ServerEvent | undefined): boolean {
  return event !== undefined && !event.record.deleted && event.record.originalEventId === null;
}

function writeEvent(draft: Draft, event: ServerEvent): void {
  const { id } = event.record;
  const previous = findEvent(draft, id);
  const sharedEvent = convertToSharedEvent(event.record);
  const previousSharedEvent = convertToSharedEvent(previous?.record);
  draft.counters.liveEventCount += Number(isLive(event)) - Number(isLive(previous));
  draft.counters.sharedEventCount += Number(sharedEvent !== null) - Number(previousSharedEvent !== null);
  draft.counters.sharedRevision += Number(!isDeepEqual(sharedEvent, previousSharedEvent));
  draft.changedEvents.set(id, event);
}

function createRecord(draft: Draft, version: EventVersion, originalEventId: string | null): SyncRecord {
  const revision = Math.max(draft.nowMs, draft.counters.lastRevision + 1);
  draft.counters.lastRevision = revision;
  const syncState = originalEventId === null ? 'synced' : 'conflict';
  return { ...version, ownerId: draft.ownerId, revision, originalEventId, syncState };
}

function writeConflictCopy(draft: Draft, supersededVersion: EventVersion, writer: EditId): void {
  if (!supersededVersion.deleted && !isUntouchedImport(supersededVersion)) {
    const copyId = deriveConflictCopyId(supersededVersion.id, writer);
    const record = createRecord(
      draft,
      { ...supersededVersion, id: copyId, isShared: false },
      supersededVersion.id,
    );
    writeEvent(draft, { record, writer, handledEdits: [] });
    draft.conflictCopies.push(record);
  }
}

/** An untouched import conflicts even with the same content, so that it never resets the stored `updatedAt`. */
function isConflict({ record, writer }: ServerEvent, pushed: PushedEvent, deviceId: string): boolean {
  const isEquivalent =
    record.deleted || pushed.deleted ? record.deleted === pushed.deleted : hasSameContent(record, pushed);
  const isConcurrent = pushed.baseRevision !== record.revision && writer.deviceId !== deviceId;
  return isConcurrent && (!isEquivalent || isUntouchedImport(pushed));
}

function isHandled({ handledEdits }: ServerEvent, pushed: PushedEvent, deviceId: string): boolean {
  return handledEdits.some(edit => edit.deviceId === deviceId && edit.editSequence >= pushed.editSequence);
}

/** An absent field keeps its stored value, so an earlier release erases no field that it does not know. */
function fillAbsentFields(draft: Draft, { absentFields = [], ...pushed }: PushedEvent): PushedEvent {
  const record = findEvent(draft, pushed.id)?.record;
  if (!record || record.deleted || pushed.deleted) {
    return pushed;
  }
  const keptFields = absentFields.filter(field => !hasSameField(record, pushed, field));
  const filled = { ...pushed, ...Object.fromEntries(keptFields.map(field => [field, record[field]])) };
  // A stored `rojIndex` cannot be kept beside a pushed `gathaIndex`.
  return keptFields.length > 0 && eventContentSchema.isValidSync(filled, { strict: true }) ? filled : pushed;
}

/** The pushed `isShared` applies only when its device knew the stored one. */
function mergeSharing(stored: ServerEvent | undefined, pushed: PushedEvent, deviceId: string): boolean {
  if (!stored || pushed.baseRevision === stored.record.revision) {
    return isSharedVersion(pushed);
  }
  const isOwnValue = stored.writer.deviceId === deviceId && !stored.isSharingOverridden;
  return isOwnValue ? isSharedVersion(pushed) : resolveSharingConflict(stored.record, pushed);
}

function stopSharing(draft: Draft, stored: ServerEvent): ServerEvent {
  return {
    ...stored,
    record: createRecord(draft, setSharing(stored.record, false), null),
    isSharingOverridden: true,
  };
}

/** Returns the record that is stored afterwards, or the code of the limit that the event would exceed. */
function mergeEvent(draft: Draft, pushed: PushedEvent, deviceId: string): SyncRecord | ValidationCode {
  const stored = findEvent(draft, pushed.id);
  if (stored && isHandled(stored, pushed, deviceId)) {
    return stored.record;
  }
  if (!pushed.deleted && !isLive(stored) && draft.counters.liveEventCount >= MAX_EVENT_COUNT) {
    return 'accountFull';
  }
  const wasShared = isSharedVersion(stored?.record);
  const isShared = mergeSharing(stored, pushed, deviceId);
  if (isShared && !wasShared && draft.counters.sharedEventCount >= MAX_SHARED_EVENT_COUNT) {
    return 'sharedListFull';
  }

  const { baseRevision, editSequence, ...pushedVersion } = pushed;
  const updatedAtMs = Math.min(Date.parse(pushed.updatedAt), draft.nowMs);
  const version = { ...pushedVersion, updatedAt: new Date(updatedAtMs).toISOString() };
  const writer = { deviceId, editSequence };
  const otherEdits = stored?.handledEdits.filter(edit => edit.deviceId !== deviceId) ?? [];
  const handledEdits = [...otherEdits, writer];

  if (stored && isConflict(stored, pushed, deviceId)) {
    if (updatedAtMs <= Date.parse(stored.record.updatedAt)) {
      writeConflictCopy(draft, version, writer);
      const winner = wasShared && !isShared ? stopSharing(draft, stored) : stored;
      writeEvent(draft, { ...winner, handledEdits });
      return winner.record;
    }
    writeConflictCopy(draft, stored.record, stored.writer);
  }
  const record = createRecord(draft, setSharing(version, isShared), null);
  const isSharingOverridden = isSharedVersion(record) !== isSharedVersion(pushed);
  writeEvent(draft, { record, writer, handledEdits, ...(isSharingOverridden && { isSharingOverridden }) });
  return record;
}

/** Merges a validated push into an account, and returns what to store and what to answer. */
export function mergePush({ deviceId, events }: PushRequest, input: MergeInput): MergeResult {
  const counters = { ...input.counters };
  const draft: Draft = { ...input, counters, changedEvents: new Map(), conflictCopies: [] };
  const response: MergeResponse = { events: [], rejectedEvents: [] };
  for (const event of events) {
    const result = mergeEvent(draft, fillAbsentFields(draft, event), deviceId);
    if (typeof result === 'string') {
      response.rejectedEvents.push({ id: event.id, code: result });
    } else {
      response.events.push(result);
    }
  }
  response.events.push(...draft.conflictCopies);
  return { counters, changedEvents: [...draft.changedEvents.values()], response };
}
