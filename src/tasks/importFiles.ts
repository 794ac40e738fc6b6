import { getLocalDate } from '../features/calendar/timeZone';
import { parseEventContent } from '../features/events/eventSchema';
import { mergeItems } from '../features/localLists/localLists';
import { assertWithinLimit } from '../features/sync/editChanges';
import { getEventContent } from '../features/sync/eventContent';
import { findCalendarEvent } from '../features/sync/replica';
import { getRestoreEventLimit, listMissingEvents } from '../features/sync/restoreChanges';
import { parseBackup, type Backup } from '../features/transfer/backup/backupFile';
import { assertListLengths, MAX_BACKUP_MEGABYTES } from '../features/transfer/backup/backupLimits';
import { mergeSettings, type PreferenceKey } from '../features/transfer/backup/mergeSettings';
import { assertFileSize, FileRefusalError } from '../features/transfer/fileRefusal';
import { readArchive } from '../features/transfer/import/archiveReader';
import { listChosenEvents, type ImportChoices } from '../features/transfer/import/importChoices';
import { MAX_IMPORT_MEGABYTES } from '../features/transfer/import/importLimits';
import type { ImportPlan, ImportSource } from '../features/transfer/import/importTypes';
import { planImport } from '../features/transfer/import/planImport';
import { readSource } from '../features/transfer/import/readSource';
import { mapWithProgress } from '../features/transfer/job';
import type { SpreadsheetAnswers } from '../features/transfer/spreadsheet/spreadsheetTypes';
import type { PickedFile } from '../services/fileExchange';
import type { ListStores } from '../store/listStores';
import { readDeviceTimeZone, type TaskDependencies } from '../store/taskDependencies';
import type { EventContent } from '../types/event';
import { LIST_NAMES, type ListName } from '../types/localLists';
import { runJob, type JobControl } from './runJob';

/** The settings, the events and the items of local lists for which the user chose the backup's value. */
export type RestoreChoices = {
  preferenceKeys: PreferenceKey[];
  replacedIds: string[];
  replacedItemIds?: string[];
};

/** What Undo needs to take an import back. */
export type ImportResult = { addedEvents: EventContent[]; replacedVersions: EventContent[] };

const ARCHIVE_NAME_PATTERN = /\.(zip|xls[xm]|ods|numbers|docx)$/i;
const ZIP_SIGNATURE = 'PK\x03\x04';

async function readWithinLimit<Content extends { length: number }>(
  { byteCount }: PickedFile,
  maxMegabytes: number,
  readContent: () => Promise<Content> | undefined,
): Promise<Content> {
  assertFileSize(byteCount ?? 0, maxMegabytes);
  const content = await readContent()?.catch(() => undefined);
  if (content === undefined) {
    throw new FileRefusalError('unreadable');
  }
  // Covers a file of unreported size: the length of a text is a lower bound of its size in bytes.
  assertFileSize(content.length, maxMegabytes);
  return content;
}

async function loadSource(file: PickedFile): Promise<ImportSource> {
  if (!ARCHIVE_NAME_PATTERN.test(file.name)) {
    const text = await readWithinLimit(file, MAX_IMPORT_MEGABYTES, () => file.readText());
    if (!text.startsWith(ZIP_SIGNATURE)) {
      return text;
    }
  }
  return readArchive(await readWithinLimit(file, MAX_IMPORT_MEGABYTES, () => file.readBytes?.()));
}

/** `answers` settles the question that an earlier plan of the same spreadsheet had. */
export async function previewImport(
  dependencies: TaskDependencies,
  file: PickedFile,
  control: JobControl,
  answers: SpreadsheetAnswers = {},
): Promise<ImportPlan> {
  const source = await loadSource(file);
  const deviceTimeZone = readDeviceTimeZone(dependencies);
  const options = {
    existingEvents: dependencies.eventStore.getState().events,
    today: getLocalDate(dependencies.services.clock.getNowMs(), deviceTimeZone),
    deviceTimeZone,
    reckoning: dependencies.settingsStore.getState().reckoning,
    t: dependencies.getTranslator(),
  };
  const contents = await runJob(readSource(source, answers, options), control);
  return runJob(planImport(contents, options), control);
}

/** Stores the chosen events in one write, apart from an addition that sync has stored since the preview. */
export async function applyImport(
  dependencies: TaskDependencies,
  plan: ImportPlan,
  choices: ImportChoices,
): Promise<ImportResult> {
  const { eventStore, settingsStore, services } = dependencies;
  const { newEvents, replacements } = listChosenEvents(plan, choices, {
    today: getLocalDate(services.clock.getNowMs(), readDeviceTimeZone(dependencies)),
    defaultReminderMinutes: settingsStore.getState().defaultReminderMinutes,
  });
  const control = { onProgress() {}, signal: new AbortController().signal };
  const validEvents = await runJob(mapWithProgress(newEvents, parseEventContent), control);
  const validReplacements = await runJob(mapWithProgress(replacements, parseEventContent), control);

  const state = eventStore.getState();
  const addedEvents = listMissingEvents(state, validEvents);
  const replacedVersions = replacements
    .flatMap(({ id }) => findCalendarEvent(state, id) ?? [])
    .map(getEventContent);
  await eventStore.importEvents(addedEvents, validReplacements);
  return { addedEvents, replacedVersions };
}

function assertMergedListLengths(listStores: ListStores, backup: Backup, replacedItemIds: string[]): void {
  const mergeList = <Name extends ListName>(name: Name) =>
    mergeItems(listStores[name].getState().items, backup.lists[name], replacedItemIds);
  assertListLengths(Object.fromEntries(LIST_NAMES.map(name => [name, mergeList(name)])));
}

export async function previewRestore(
  { eventStore, listStores }: TaskDependencies,
  file: PickedFile,
  control: JobControl,
): Promise<Backup> {
  if (/\.zip$/i.test(file.name)) {
    throw new FileRefusalError('zipArchive');
  }
  const text = await readWithinLimit(file, MAX_BACKUP_MEGABYTES, () => file.readText());
  const backup = await runJob(parseBackup(text), control);
  assertWithinLimit(eventStore.getState(), backup.events, getRestoreEventLimit(backup));
  assertMergedListLengths(listStores, backup, []);
  return backup;
}

/** Stores the events of `backup` and then its settings and lists. It is safe to repeat after a failure. */
export async function applyRestore(
  { eventStore, settingsStore, listStores }: TaskDependencies,
  backup: Backup,
  { preferenceKeys, replacedIds, replacedItemIds = [] }: RestoreChoices,
): Promise<void> {
  const restoreList = <Name extends ListName>(name: Name) =>
    listStores[name].updateState(({ items }) => ({
      items: mergeItems(items, backup.lists[name], replacedItemIds),
    }));

  assertMergedListLengths(listStores, backup, replacedItemIds);
  await eventStore.restoreBackup(backup, new Set(replacedIds));
  await settingsStore.updateState(settings => mergeSettings(settings, backup.settings, preferenceKeys));
  await Promise.all(LIST_NAMES.map(restoreList));
}
