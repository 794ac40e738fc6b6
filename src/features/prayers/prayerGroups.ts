import type { NamedDay } from '../../types/calendar';
import { findRojInvocation, getPrayer, listPrayers, type Prayer } from './prayerCatalog';

/** In display order. */
const OCCASIONS = [
  'Tying the kusti',
  'Every day',
  'Work and travel',
  'Worship',
  'Blessings and marriage',
  'Remembering the departed',
  'In nature',
  'Closing prayers',
  'Geh dedications',
  'Roj invocations',
] as const;

/** The sixth Gatha day of a Fasli leap year is outside Muktad. */
const LAST_MUKTAD_GATHA_INDEX = 5;

export type Occasion = (typeof OCCASIONS)[number];

export type PrayerGroup = { occasion: Occasion; prayers: Prayer[] };

export function listPrayerGroups(): PrayerGroup[] {
  return OCCASIONS.map(occasion => ({
    occasion,
    prayers: listPrayers().filter(prayer => prayer.occasion === occasion),
  }));
}

/** Lists the invocation of a Roj and then its other prayers, or the Muktad homage for a Gatha day. */
export function listDayPrayers(day: NamedDay): Prayer[] {
  if (day.kind === 'gatha') {
    return day.gathaIndex <= LAST_MUKTAD_GATHA_INDEX ? [getPrayer('namaskar-muktad')] : [];
  }
  const invocation = findRojInvocation(day.rojIndex);
  const otherPrayers = listPrayers().filter(
    prayer => prayer !== invocation && prayer.rojIndexes.includes(day.rojIndex),
  );
  return invocation ? [invocation, ...otherPrayers] : otherPrayers;
}
