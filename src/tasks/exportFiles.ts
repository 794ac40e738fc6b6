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

const ICS_TYPE = { extension: 'ics', mimeType: 'text/calendar' };
const FILE_TYPES: Record<ExportKind, typeof ICS_TYPE> = {
  backup: { extension: 'json', mimeType: 'application/json' },
  spreadsheet: { extension: 'csv', mimeType: 'text/csv' },
  events: ICS_TYPE,
  festivals: ICS_TYPE,
  roj: ICS_TYPE,
};

function createExportJob(
  { eventStore, settingsStore, listStores, getTranslator }: TaskDependencies,
  kind: ExportKind,
  nowMs: number,
  deviceTimeZone: string,
): Job<string> {
  const { events, conflictCopies } = eventStore.getState();
  const settings = settingsStore.getState();
  switch (kind) {
    case 'backup':
      return serializeBackup({ events, conflictCopies, settings, lists: getLocalLists(listStores) }, nowMs);
    case 'events':
      return buildEventCalendar(events, nowMs, getTranslator(), deviceTimeZone);
    case 'spreadsheet':
      return buildEventCsv(events);
    case 'festivals':
      return buildFestivalCalendar(settings, nowMs, getTranslator());
    case 'roj':
      return buildDailyRojCalendar(settings, nowMs, getTranslator());
  }
}

export async function buildExportFile(
  dependencies: TaskDependencies,
  kind: ExportKind,
  control: JobControl,
): Promise<TextFile> {
  const nowMs = dependencies.services.clock.getNowMs();
  const deviceTimeZone = readDeviceTimeZone(dependencies);
  const { extension, mimeType } = FILE_TYPES[kind];
  return {
    name: `divo-${kind}-${getLocalDate(nowMs, deviceTimeZone)}.${extension}`,
    mimeType,
    text: await runJob(createExportJob(dependencies, kind, nowMs, deviceTimeZone), control),
  };
}
