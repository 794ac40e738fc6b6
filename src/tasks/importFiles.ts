import { getLocalDate } from '../features/calendar/timeZone';
import { listMissingItems } from '../features/localLists/localLists';
import { assertWithinLimit } from '../features/sync/editChanges';
import { getRestoreEventLimit, listMissingEvents } from '../features/sync/restoreChanges';
import { parseBackup, type Backup } from '../features/transfer/backup/backupFile';
import { assertListLengths, MAX_BACKUP_MEGABYTES } from '../features/transfer/backup/backupLimits';
import { mergeSettings, type PreferenceKey } from '../features/transfer/backup/mergeSettings';
import { assertFileSize, FileRefusalError, MAX_IMPORT_MEGABYTES } from '../features/transfer/fileRefusal';
import { applyImportChoices, type ImportChoices } from '../features/transfer/icsImport/importChoices';
import type { ImportPlan } from '../features/transfer/icsImport/importTypes';
import { planImport } from '../features/transfer/icsImport/planImport';
import type { PickedFile } from '../services/fileExchange';
import type { ListStores } from '../store/listStores';
import { readDeviceTimeZone, type TaskDependencies } from '../store/taskDependencies';
import type { EventContent } from '../types/event';
import { LIST_NAMES, type ListItems, type ListName } from '../types/localLists';
import { runJob, type JobControl } from './runJob';

/** The settings and the events for which the user chose the backup's value. */
export type RestoreChoices = { preferenceKeys: PreferenceKey[]; replacedIds: string[] };

async function readPickedFile(file: PickedFile, maxMegabytes: number): Promise<string> {
  // Google Calendar exports its .ics files in a zip archive.
  if (/\.zip$/i.test(file.name)) {
    throw new FileRefusalError('zipArchive');
  }
  assertFileSize(file.byteCount ?? 0, maxMegabytes);
  const text = await file.readText().catch(() => {
    throw new FileRefusalError('unreadable');
  });
  // Covers a file of unreported size: its length in code units is a lower bound of its size in bytes.
  assertFileSize(text.length, maxMegabytes);
  return text;
}

export async function previewImport(
  dependencies: TaskDependencies,
  file: PickedFile,
  control: JobControl,
): Promise<ImportPlan> {
  const text = await readPickedFile(file, MAX_IMPORT_MEGABYTES);
  const deviceTimeZone = readDeviceTimeZone(dependencies);
  const options = {
    existingEvents: dependencies.eventStore.getState().events,
    today: getLocalDate(dependencies.services.clock.getNowMs(), deviceTimeZone),
    deviceTimeZone,
    reckoning: dependencies.settingsStore.getState().reckoning,
    t: dependencies.getTranslator(),
  };
  return runJob(planImport(text, options), control);
}

/** Stores the additions of `plan` in one write, apart from any that sync has stored since, and returns them. */
export async function applyImport(
  dependencies: TaskDependencies,
  plan: ImportPlan,
  choices: ImportChoices,
): Promise<EventContent[]> {
  const { eventStore, settingsStore } = dependencies;
  const { defaultReminderMinutes } = settingsStore.getState();
  const events = plan.additions.map(({ event }) =>
    applyImportChoices(event, choices, defaultReminderMinutes),
  );
  const newEvents = listMissingEvents(eventStore.getState(), events);
  await eventStore.importEvents(newEvents);
  return newEvents;
}

/** Returns the phone's list `name`, followed by the items that only `backup` has. */
function mergeList<Name extends ListName>(
  listStores: ListStores,
  backup: Backup,
  name: Name,
): ListItems[Name][] {
  const { items } = listStores[name].getState();
  return [...items, ...listMissingItems(items, backup.lists[name])];
}

function restoreList<Name extends ListName>(
  listStores: ListStores,
  backup: Backup,
  name: Name,
): Promise<void> {
  return listStores[name].updateState(() => ({ items: mergeList(listStores, backup, name) }));
}

export async function previewRestore(
  { eventStore, listStores }: TaskDependencies,
  file: PickedFile,
  control: JobControl,
): Promise<Backup> {
  const backup = await runJob(parseBackup(await readPickedFile(file, MAX_BACKUP_MEGABYTES)), control);
  assertWithinLimit(eventStore.getState(), backup.events, getRestoreEventLimit(backup));
  assertListLengths(Object.fromEntries(LIST_NAMES.map(name => [name, mergeList(listStores, backup, name)])));
  return backup;
}

/** Stores the events of `backup` and then its settings and lists. It is safe to repeat after a failure. */
export async function applyRestore(
  { eventStore, settingsStore, listStores }: TaskDependencies,
  backup: Backup,
  { preferenceKeys, replacedIds }: RestoreChoices,
): Promise<void> {
  await eventStore.restoreBackup(backup, new Set(replacedIds));
  await settingsStore.updateState(settings => mergeSettings(settings, backup.settings, preferenceKeys));
  await Promise.all(LIST_NAMES.map(name => restoreList(listStores, backup, name)));
}
