// The history of each stored format. A migration must not change once it is released, so it holds its
// own values instead of reading the current defaults. See docs/stored-formats.md.
import type { EventContent } from '../../types/event';
import type { Settings } from '../../types/settings';
import { isPlainObject } from '../objects';
import type { Fields, Migrations } from './versioning';

type AddedFields = { settings: Partial<Settings>; event: Partial<EventContent>; backup: Fields };

/** The fields that version 2 adds, with the values that version 1 data receives. */
const VERSION_2_FIELDS: AddedFields = {
  settings: {
    foldedNoticeCityId: null,
    language: 'en',
    prayerScript: 'roman',
    timetable: { kind: 'sun', agiaryTimes: null },
  },
  event: {
    ceremonyDetails: {},
    isShared: false,
    isTempleSalgreh: false,
  },
  backup: {
    conflictCopies: [],
    dailyPrayerChoices: [],
    favouritePrayers: [],
    naamgrahan: [],
    ownPrayers: [],
  },
};

function upgradeSettingsToVersion2(settings: Fields): Fields {
  return { ...VERSION_2_FIELDS.settings, ...settings };
}

/** Its events need no change, because a backup omits each field that has its default value. */
function upgradeBackupToVersion2({ settings, ...backup }: Fields): Fields {
  return {
    ...VERSION_2_FIELDS.backup,
    ...backup,
    settings: isPlainObject(settings) ? upgradeSettingsToVersion2(settings) : settings,
  };
}

const VERSION_2_STORED_EVENT_FIELDS = {
  ...VERSION_2_FIELDS.event,
  absentFields: Object.keys(VERSION_2_FIELDS.event),
};

/** Modifies `event`, because a copy of each one would slow every launch. */
function upgradeStoredEventToVersion2(event: Fields): Fields {
  if (isPlainObject(event.pendingEdit)) {
    const { rejectionReason: reason, ...pendingEdit } = event.pendingEdit;
    event.pendingEdit = { ...pendingEdit, rejection: typeof reason === 'string' ? { reason } : null };
  }
  return Object.assign(event, VERSION_2_STORED_EVENT_FIELDS);
}

/** Version 1 dropped the event fields that it did not know, so every record is pulled again. */
function upgradeSessionToVersion2(session: Fields): Fields {
  return { ...session, cursor: 0 };
}

/** A tombstone on the server has no content. */
function upgradeEventDocumentToVersion2(document: Fields): Fields {
  return document.deleted ? document : { ...VERSION_2_FIELDS.event, ...document };
}

export const SETTINGS_MIGRATIONS: Migrations = [upgradeSettingsToVersion2];
export const BACKUP_MIGRATIONS: Migrations = [upgradeBackupToVersion2];
export const STORED_EVENT_MIGRATIONS: Migrations = [upgradeStoredEventToVersion2];
export const SESSION_MIGRATIONS: Migrations = [upgradeSessionToVersion2];
export const EVENT_DOCUMENT_MIGRATIONS: Migrations = [upgradeEventDocumentToVersion2];
