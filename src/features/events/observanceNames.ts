import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import { isInRange, isIsoDate, SUPPORTED_RANGE } from '../calendar/isoDate';

/** A version 1 phone refuses an event whose `observanceDateOverrides` has one of these ids. */
const VERSION_2_IDS = ['paidust', 'sarosh1', 'sarosh2', 'sarosh3', 'dawnUthamna'] as const;

const FIRST_YEAR_IDS = [
  ...VERSION_2_IDS,
  'uthamna',
  'chaharum',
  'dasmu',
  'masisoSiroza',
  'masiso',
  'chhamsiSiroza',
  'chhamsi',
  'varsiSiroza',
  'varsi',
] as const;

/** The id of a repeating observance ends with its customary date, such as `baj-2027-01-19`. */
const REPEATING_ID_PATTERN = /^(?:baj|monthlyRoj)-(.{10})$/;

/** Returns the customary date in the id of a repeating observance, or null for any other `id`. */
export function parseCustomaryDate(id: string): IsoDate | null {
  const date = REPEATING_ID_PATTERN.exec(id)?.[1];
  return isIsoDate(date) && isInRange(date, SUPPORTED_RANGE) ? date : null;
}

/** Returns `id` without its customary date. */
export function getObservanceKind(id: string): string {
  return id.replace(/-.*/, '');
}

function isFirstYearId(id: string): id is (typeof FIRST_YEAR_IDS)[number] {
  return FIRST_YEAR_IDS.some(firstYearId => firstYearId === id);
}

export function isObservanceId(id: string): boolean {
  return isFirstYearId(id) || parseCustomaryDate(id) !== null;
}

/** Returns whether the changed date of `id` is stored in `observanceDateOverrides`, not in `ceremonyDetails`. */
export function isOverrideId(id: string): boolean {
  return isObservanceId(id) && !VERSION_2_IDS.some(version2Id => version2Id === id);
}

export function getObservanceName(id: string, t: Translator): string {
  if (isFirstYearId(id)) {
    return t(`remembrance.observances.${id}`);
  }
  return t(id.startsWith('baj') ? 'remembrance.observances.baj' : 'remembrance.observances.monthlyRoj');
}
