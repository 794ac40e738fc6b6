import { array, object, string } from 'yup';
import type { EventContent, PersonalEvent } from '../../../types/event';
import type { Settings } from '../../../types/settings';
import { parseEventContent } from '../../events/eventSchema';
import { BACKUP_MIGRATIONS } from '../../formats/migrations';
import { getCurrentVersion, migrateData, NewerSchemaError } from '../../formats/versioning';
import { isPlainObject } from '../../objects';
import { settingsSchema } from '../../settings/settingsSchema';
import { compactEvent } from '../compactEvent';
import { assertEventCount, FileRefusalError } from '../fileRefusal';
import { formatTitle } from '../icsImport/entryText';
import { mapWithProgress, type Job } from '../job';

export type BackupEvent = EventContent & Pick<PersonalEvent, 'updatedAt'>;

export type Backup = {
  createdAt: string;
  settings: Settings;
  events: BackupEvent[];
  /** One title for each event of the file that is not valid. */
  unreadableTitles: string[];
};

const FORMAT_NAME = 'divo-backup';

function isInstant(value: unknown): value is string {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\dT/.test(value) && !Number.isNaN(Date.parse(value));
}

const envelopeSchema = object({
  createdAt: string().required().test('instant', '${path} must be an ISO 8601 instant', isInstant),
  settings: settingsSchema.required(),
  events: array().required(),
});

export function* serializeBackup(
  events: readonly BackupEvent[],
  settings: Settings,
  nowMs: number,
): Job<string> {
  return JSON.stringify({
    format: FORMAT_NAME,
    version: getCurrentVersion(BACKUP_MIGRATIONS),
    createdAt: new Date(nowMs).toISOString(),
    settings,
    events: yield* mapWithProgress(events, event => ({ ...compactEvent(event), updatedAt: event.updatedAt })),
  });
}

function parseJson(fileText: string): unknown {
  try {
    // `trim` removes a byte order mark.
    return JSON.parse(fileText.trim());
  } catch {
    throw new FileRefusalError(fileText.includes(FORMAT_NAME) ? 'damagedBackup' : 'notBackup');
  }
}

function migrateBackup(data: unknown): unknown {
  if (!isPlainObject(data) || data.format !== FORMAT_NAME) {
    throw new FileRefusalError('notBackup');
  }
  try {
    return migrateData(data, data.version, BACKUP_MIGRATIONS);
  } catch (error) {
    throw new FileRefusalError(error instanceof NewerSchemaError ? 'newerBackup' : 'damagedBackup');
  }
}

function parseEnvelope(data: unknown) {
  if (!envelopeSchema.isValidSync(data, { strict: true })) {
    throw new FileRefusalError('damagedBackup');
  }
  return envelopeSchema.cast(data, { stripUnknown: true });
}

function parseBackupEvent(input: unknown): BackupEvent | null {
  if (!isPlainObject(input) || !isInstant(input.updatedAt)) {
    return null;
  }
  try {
    return { ...parseEventContent(input), updatedAt: new Date(input.updatedAt).toISOString() };
  } catch {
    return null;
  }
}

/** Throws FileRefusalError or EventLimitError. An invalid event does not prevent the others from being read. */
export function* parseBackup(fileText: string, endProgress: number): Job<Backup> {
  const { events: inputs, ...sections } = parseEnvelope(migrateBackup(parseJson(fileText)));
  assertEventCount(inputs.length);
  const events = yield* mapWithProgress(inputs, parseBackupEvent, { endProgress });
  const unreadableTitles = inputs
    .filter((_, index) => events[index] === null)
    .map(input => formatTitle(typeof input?.title === 'string' ? input.title : ''));
  return { ...sections, events: events.filter(event => event !== null), unreadableTitles };
}
