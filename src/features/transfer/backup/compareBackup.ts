import type { EventContent } from '../../../types/event';
import type { ConflictCopyContent } from '../../sync/conflictCopies';
import { hasSameContent } from '../../sync/eventContent';
import { findCalendarEvent, type Replica } from '../../sync/replica';
import { listMissingCopies, type BackupRecords } from '../../sync/restoreChanges';

export type EventDifference = { phoneVersion: EventContent; backupVersion: EventContent };

export type BackupComparison = {
  missingEvents: EventContent[];
  identicalEvents: EventContent[];
  differences: EventDifference[];
  missingCopies: ConflictCopyContent[];
};

/** Compares by content alone. No timestamp can tell which of two versions the user needs. */
export function compareBackup(backup: BackupRecords, replica: Replica): BackupComparison {
  const comparison: BackupComparison = {
    missingEvents: [],
    identicalEvents: [],
    differences: [],
    missingCopies: listMissingCopies(replica, backup.conflictCopies),
  };
  for (const backupVersion of backup.events) {
    const phoneVersion = findCalendarEvent(replica, backupVersion.id);
    if (!phoneVersion) {
      comparison.missingEvents.push(backupVersion);
    } else if (hasSameContent(phoneVersion, backupVersion)) {
      comparison.identicalEvents.push(backupVersion);
    } else {
      comparison.differences.push({ phoneVersion, backupVersion });
    }
  }
  return comparison;
}
