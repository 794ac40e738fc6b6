import type { IsoDate } from '../../../types/calendar';
import type { EventContent } from '../../../types/event';
import { getYear, isIsoDate, SUPPORTED_RANGE } from '../../calendar/isoDate';
import type { FileDate } from '../import/importTypes';
import { getText, type JcalComponent } from '../jcal';
import { findExportedEventId } from './divoEntries';
import { isGoogleContactDate } from './entryIndex';
import { readDateTime } from './entryTimes';

/** An entry with no CREATED property can have been made in any year from this one on. */
const FIRST_ENTRY_YEAR = 2000;

/** Divo exports an event with no year from its latest anniversary at the time of entry, which is in this year or later. */
const FIRST_PLACEHOLDER_YEAR = 2020;

/** Users often start a yearly series at its next occurrence, and not at the birth or the wedding. */
function canBeEntryYear(entry: JcalComponent, year: number): boolean {
  const creation = readDateTime(entry, 'created');
  // Google writes 1900 for an unknown time of creation.
  const creationYear = creation ? getYear(creation.date) : 0;
  return year >= Math.max(creationYear, FIRST_ENTRY_YEAR);
}

/** Reads what a yearly `entry` that starts on `startDate` says about the year of its occasion. */
export function readYearlyDate(
  entry: JcalComponent,
  startDate: IsoDate,
  storedEventsById: Map<string, EventContent>,
): FileDate {
  // Nextcloud starts a birthday before 1970, or one with no year, in 1970.
  const nextcloudDate = getText(entry, 'x-nextcloud-bc-year') + startDate.slice(4);
  const hasNextcloudYear = isIsoDate(nextcloudDate);
  const date = hasNextcloudYear ? nextcloudDate : startDate;
  // Apple writes the year 1604 for a birthday with no year.
  const isFlagged = date < SUPPORTED_RANGE.startDate || getText(entry, 'x-nextcloud-bc-unknown-year') === '1';
  if (isFlagged || isGoogleContactDate(entry)) {
    return { date: `2000${date.slice(4)}`, yearStatus: 'missing' };
  }
  const year = getYear(date);
  const eventId = findExportedEventId(entry);
  const isStated =
    eventId === null
      ? hasNextcloudYear || !canBeEntryYear(entry, year)
      : year < FIRST_PLACEHOLDER_YEAR || storedEventsById.get(eventId)?.isYearKnown;
  return { date, yearStatus: isStated ? 'stated' : 'uncertain' };
}
