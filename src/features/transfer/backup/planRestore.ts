import { hasSameContent } from '../../sync/eventContent';
import { assertEventCount } from '../fileRefusal';
import { mapWithProgress, type Job } from '../job';
import { parseBackup, type Backup, type BackupEvent } from './backupFile';

export type RestoreAction = 'add' | 'update' | 'keepIdentical' | 'keepNewer';
export type RestoreItem = { event: BackupEvent; action: RestoreAction };
export type RestorePlan = Omit<Backup, 'events'> & { items: RestoreItem[] };

const PARSED_PROGRESS = 0.9;

/** The stored event wins a tie. */
export function isNewerEdit(event: BackupEvent, storedEvent: BackupEvent | undefined): boolean {
  return storedEvent === undefined || Date.parse(event.updatedAt) > Date.parse(storedEvent.updatedAt);
}

function chooseAction(event: BackupEvent, storedEvent: BackupEvent | undefined): RestoreAction {
  if (storedEvent === undefined) {
    return 'add';
  }
  if (hasSameContent(event, storedEvent)) {
    return 'keepIdentical';
  }
  return isNewerEdit(event, storedEvent) ? 'update' : 'keepNewer';
}

export function isWritten({ action }: RestoreItem): boolean {
  return action === 'add' || action === 'update';
}

/** Works out what restoring a backup would do. Throws FileRefusalError or EventLimitError. */
export function* planRestore(fileText: string, storedEvents: readonly BackupEvent[]): Job<RestorePlan> {
  const { events, ...backup } = yield* parseBackup(fileText, PARSED_PROGRESS);
  const eventsById = new Map(storedEvents.map(event => [event.id, event]));
  function planItem(event: BackupEvent): RestoreItem {
    const item = { event, action: chooseAction(event, eventsById.get(event.id)) };
    if (isWritten(item)) {
      eventsById.set(event.id, event);
      assertEventCount(eventsById.size);
    }
    return item;
  }
  return { ...backup, items: yield* mapWithProgress(events, planItem, { startProgress: PARSED_PROGRESS }) };
}
