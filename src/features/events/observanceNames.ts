import type { IsoDate } from '../../types/calendar';
import { isInRange, isIsoDate, SUPPORTED_RANGE } from '../calendar/isoDate';

const FIRST_YEAR_NAMES: ReadonlyMap<string, string> = new Map([
  ['uthamna', 'Uthamna'],
  ['chaharum', 'Chaharum'],
  ['dasmu', 'Dasmu'],
  ['masisoSiroza', 'Siroza'],
  ['masiso', 'Masiso'],
  ['chhamsiSiroza', 'Chhamsi Siroza'],
  ['chhamsi', 'Chhamsi'],
  ['varsiSiroza', 'Varsi Siroza'],
  ['varsi', 'Varsi'],
]);

/** The id of a repeating observance ends with its customary date, such as `baj-2027-01-19`. */
const REPEATING_ID_PATTERN = /^(?:baj|monthlyRoj)-(.{10})$/;

/** Returns the customary date in the id of a repeating observance, or null for any other `id`. */
export function parseCustomaryDate(id: string): IsoDate | null {
  const date = REPEATING_ID_PATTERN.exec(id)?.[1];
  return isIsoDate(date) && isInRange(date, SUPPORTED_RANGE) ? date : null;
}

export function isObservanceId(id: string): boolean {
  return FIRST_YEAR_NAMES.has(id) || parseCustomaryDate(id) !== null;
}

export function getObservanceName(id: string): string {
  return FIRST_YEAR_NAMES.get(id) ?? (id.startsWith('baj') ? 'Baj' : 'Monthly Roj');
}
