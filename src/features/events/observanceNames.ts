import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import { isInRange, isIsoDate, SUPPORTED_RANGE } from '../calendar/isoDate';

const FIRST_YEAR_IDS = [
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

export function getObservanceName(id: string, t: Translator): string {
  if (isFirstYearId(id)) {
    return t(`remembrance.observances.${id}`);
  }
  return t(id.startsWith('baj') ? 'remembrance.observances.baj' : 'remembrance.observances.monthlyRoj');
}
