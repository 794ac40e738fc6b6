import type { MessageName } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import { isSupportedDate } from '../calendar/isoDate';

/** Observances of one type have the same name. */
export type ObservanceType = MessageName<'remembrance.observances'>;

/** The evenings of the Parsi day of death and the two days after it. */
export const SAROSH_IDS = ['sarosh1', 'sarosh2', 'sarosh3'];

/** A version 1 phone refuses an event whose `observanceDateOverrides` has one of these ids. */
const VERSION_2_IDS = ['paidust', ...SAROSH_IDS, 'dawnUthamna'];

/** In the order of their times of day. */
const FIRST_DAYS_IDS = ['dawnUthamna', 'chaharum', 'paidust', 'uthamna', ...SAROSH_IDS];

/** Each of these occurs once, and its id is its type. */
const SINGLE_TYPES: ObservanceType[] = [
  'paidust',
  'uthamna',
  'dawnUthamna',
  'chaharum',
  'dasmu',
  'masisoSiroza',
  'masiso',
  'chhamsiSiroza',
  'chhamsi',
  'varsiSiroza',
  'varsi',
];

/** The id of a repeating observance ends with its customary date, such as `baj-2027-01-19`. */
const REPEATING_ID_PATTERN = /^(?:baj|monthlyRoj)-(.{10})$/;

/** Returns the customary date in the id of a repeating observance, or null for any other `id`. */
export function parseCustomaryDate(id: string): IsoDate | null {
  const date = REPEATING_ID_PATTERN.exec(id)?.[1];
  return isSupportedDate(date) ? date : null;
}

/** Returns `id` without its customary date. */
export function removeCustomaryDate(id: string): string {
  return id.replace(/-.*/, '');
}

function findFirstYearType(id: string): ObservanceType | undefined {
  return SAROSH_IDS.includes(id) ? 'sarosh' : SINGLE_TYPES.find(type => type === id);
}

export function getObservanceType(id: string): ObservanceType {
  return findFirstYearType(id) ?? (id.startsWith('baj') ? 'baj' : 'monthlyRoj');
}

export function isObservanceId(id: string): boolean {
  return findFirstYearType(id) !== undefined || parseCustomaryDate(id) !== null;
}

export function isFirstDaysId(id: string): boolean {
  return FIRST_DAYS_IDS.includes(id);
}

/** Orders the observances of one date. */
export function compareByTimeOfDay(firstId: string, secondId: string): number {
  return FIRST_DAYS_IDS.indexOf(firstId) - FIRST_DAYS_IDS.indexOf(secondId);
}

export function isYearlyId(id: string): boolean {
  return id === 'varsi' || getObservanceType(id) === 'baj';
}

/** Returns whether the family's date for the observance `id` is in `observanceDateOverrides`, not `ceremonyDetails`. */
export function isOverrideId(id: string): boolean {
  return !VERSION_2_IDS.includes(id);
}

export function getObservanceName(id: string, t: Translator): string {
  return t(`remembrance.observances.${getObservanceType(id)}`);
}
