// The limits of a backup. They are checked when one is written too, so Divo can restore every backup that it makes.
import { LIST_NAMES } from '../../../types/localLists';
import { MAX_EVENT_COUNT } from '../../events/eventLimits';
import type { Fields } from '../../formats/versioning';
import { isPlainObject } from '../../objects';
import { canStoreOwnPrayers } from '../../prayers/ownPrayerLimits';
import { FileRefusalError } from '../fileRefusal';

/** MAX_EVENT_COUNT events whose titles and notes are full of 4-byte characters take 25 MB. */
export const MAX_BACKUP_MEGABYTES = 40;

/** A full phone that signs in to a full account holds the events of both. */
const MAX_BACKUP_EVENT_COUNT = 2 * MAX_EVENT_COUNT;

const MAX_LIST_LENGTH = 1_000;
const LIST_LIMITS = { maxEventCount: MAX_BACKUP_EVENT_COUNT, maxListLength: MAX_LIST_LENGTH };

const MAX_JSON_VALUE_COUNT = 2_000_000;

/** Bounds the memory of `JSON.parse`: each value in a list or an object follows a comma or an opening bracket. */
export function assertJsonValueCount(fileText: string): void {
  const valueStart = /[,[{]/g;
  for (let valueCount = 1; valueStart.test(fileText); valueCount++) {
    if (valueCount > MAX_JSON_VALUE_COUNT) {
      throw new FileRefusalError('tooManyEntries', LIST_LIMITS);
    }
  }
}

function countEntries(value: unknown): number {
  if (Array.isArray(value)) {
    return value.length;
  }
  return isPlainObject(value) ? Object.keys(value).length : 0;
}

/** Checks `fields` and each of its values. The keys of an object count as a list. */
function hasLongerList(fields: unknown, maxLength: number): boolean {
  const isTooLong = (value: unknown) => countEntries(value) > maxLength;
  return isPlainObject(fields) && (isTooLong(fields) || Object.values(fields).some(isTooLong));
}

/** Must precede the schema, because yup validates every item of an oversized list. */
export function assertListLengths(backup: Fields): void {
  if (
    hasLongerList(backup, MAX_BACKUP_EVENT_COUNT) ||
    hasLongerList(backup.settings, MAX_LIST_LENGTH) ||
    LIST_NAMES.some(name => countEntries(backup[name]) > MAX_LIST_LENGTH)
  ) {
    throw new FileRefusalError('tooManyEntries', LIST_LIMITS);
  }
  if (!canStoreOwnPrayers(backup.ownPrayers)) {
    throw new FileRefusalError('ownPrayersFull');
  }
}
