import { getLocalDate } from '../features/calendar/timeZone';
import { mergeSettings, type PreferenceKey } from '../features/transfer/backup/mergeSettings';
import {
  isNewerEdit,
  isWritten,
  planRestore,
  type RestorePlan,
} from '../features/transfer/backup/planRestore';
import { assertFileSize, FileRefusalError } from '../features/transfer/fileRefusal';
import { applyImportChoices, type ImportChoices } from '../features/transfer/icsImport/importChoices';
import type { ImportPlan } from '../features/transfer/icsImport/importTypes';
import { planImport } from '../features/transfer/icsImport/planImport';
import type { PickedFile } from '../services/fileExchange';
import { readDeviceTimeZone, type TaskDependencies } from '../store/taskDependencies';
import type { EventContent, PersonalEvent } from '../types/event';
import { runJob, type JobControl } from './runJob';

async function readPickedFile(file: PickedFile): Promise<string> {
  // Google Calendar exports its .ics files in a zip archive.
  if (/\.zip$/i.test(file.name)) {
    throw new FileRefusalError('zipArchive');
  }
  assertFileSize(file.byteCount ?? 0);
  const text = await file.readText().catch(() => {
    throw new FileRefusalError('unreadable');
  });
  // Covers a file of unreported size: its length in code units is a lower bound of its size in bytes.
  assertFileSize(text.length);
  return text;
}

/** A sync can store events while a preview is open, so each write is checked against the current events. */
function getStoredEventsById({ eventStore }: TaskDependencies): Map<string, PersonalEvent> {
  return new Map(eventStore.getState().events.map(event => [event.id, event]));
}

export async function previewImport(
  dependencies: TaskDependencies,
  file: PickedFile,
  control: JobControl,
): Promise<ImportPlan> {
  const text = await readPickedFile(file);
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

/** Stores the additions of `plan` in one write, and returns them. */
export async function applyImport(
  dependencies: TaskDependencies,
  plan: ImportPlan,
  choices: ImportChoices,
): Promise<EventContent[]> {
  const { defaultReminderMinutes } = dependencies.settingsStore.getState();
  const storedEventsById = getStoredEventsById(dependencies);
  const newEvents = plan.additions
    .filter(({ event }) => !storedEventsById.has(event.id))
    .map(({ event }) => applyImportChoices(event, choices, defaultReminderMinutes));
  await dependencies.eventStore.saveEvents(newEvents);
  return newEvents;
}

export async function previewRestore(
  dependencies: TaskDependencies,
  file: PickedFile,
  control: JobControl,
): Promise<RestorePlan> {
  const text = await readPickedFile(file);
  return runJob(planRestore(text, dependencies.eventStore.getState().events), control);
}

/** Stores the events of `plan` and then its settings. It is safe to repeat after a failure. */
export async function applyRestore(
  dependencies: TaskDependencies,
  plan: RestorePlan,
  preferenceKeys: PreferenceKey[],
): Promise<void> {
  const storedEventsById = getStoredEventsById(dependencies);
  const events = plan.items
    .filter(item => isWritten(item) && isNewerEdit(item.event, storedEventsById.get(item.event.id)))
    .map(item => item.event);
  await dependencies.eventStore.saveEvents(events, new Map(events.map(event => [event.id, event.updatedAt])));
  await dependencies.settingsStore.updateState(settings =>
    mergeSettings(settings, plan.settings, preferenceKeys),
  );
}
