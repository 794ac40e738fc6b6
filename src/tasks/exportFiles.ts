import { getLocalDate } from '../features/calendar/timeZone';
import { serializeBackup } from '../features/transfer/backup/backupFile';
import {
  buildDailyRojCalendar,
  buildFestivalCalendar,
} from '../features/transfer/icsExport/almanacCalendars';
import { buildEventCalendar } from '../features/transfer/icsExport/eventCalendar';
import type { Job } from '../features/transfer/job';
import { buildEventCsv } from '../features/transfer/spreadsheet/csvExport';
import type { TextFile } from '../services/fileExchange';
import { getLocalLists } from '../store/listStores';
import { readDeviceTimeZone, type TaskDependencies } from '../store/taskDependencies';
import { runJob, type JobControl } from './runJob';

/** Each kind is also a part of the file's name. */
export type ExportKind = 'backup' | 'events' | 'spreadsheet' | 'festivals' | 'roj';

type ExportContent = { text: string; omitsPastCeremonies?: boolean };

export type ExportFile = TextFile & ExportContent;

const ICS_TYPE = { extension: 'ics', mimeType: 'text/calendar' };
const FILE_TYPES: Record<ExportKind, typeof ICS_TYPE> = {
  backup: { extension: 'json', mimeType: 'application/json' },
  spreadsheet: { extension: 'csv', mimeType: 'text/csv' },
  events: ICS_TYPE,
  festivals: ICS_TYPE,
  roj: ICS_TYPE,
};

function* buildExportContent(
  { eventStore, settingsStore, listStores, getTranslator }: TaskDependencies,
  kind: ExportKind,
  nowMs: number,
  deviceTimeZone: string,
): Job<ExportContent> {
  const { events, conflictCopies } = eventStore.getState();
  const settings = settingsStore.getState();
  const lists = getLocalLists(listStores);
  switch (kind) {
    case 'backup':
      return { text: yield* serializeBackup({ events, conflictCopies, settings, lists }, nowMs) };
    case 'events':
      return yield* buildEventCalendar(events, nowMs, getTranslator(), deviceTimeZone);
    case 'spreadsheet':
      return { text: yield* buildEventCsv(events) };
    case 'festivals':
      return { text: yield* buildFestivalCalendar(settings, nowMs, getTranslator()) };
    case 'roj':
      return { text: yield* buildDailyRojCalendar(settings, nowMs, getTranslator()) };
  }
}

export async function buildExportFile(
  dependencies: TaskDependencies,
  kind: ExportKind,
  control: JobControl,
): Promise<ExportFile> {
  const nowMs = dependencies.services.clock.getNowMs();
  const deviceTimeZone = readDeviceTimeZone(dependencies);
  const { extension, mimeType } = FILE_TYPES[kind];
  const content = await runJob(buildExportContent(dependencies, kind, nowMs, deviceTimeZone), control);
  return { name: `divo-${kind}-${getLocalDate(nowMs, deviceTimeZone)}.${extension}`, mimeType, ...content };
}
