import { OMITTED_PRAYERS } from '../../data/omittedPrayers';
import type { Translator } from '../../i18n/translator';
import type { NamedDay } from '../../types/calendar';
import { listLongPrayerTitles } from '../festivals/dayMeaning';
import { findRojInvocation, getPrayer, listPrayers, type Occasion, type Prayer } from './prayerCatalog';

/** In display order. */
const OCCASIONS: Occasion[] = [
  'kusti',
  'daily',
  'workAndTravel',
  'worship',
  'blessings',
  'remembrance',
  'nature',
  'closing',
  'gahDedications',
  'rojInvocations',
];

/** The sixth Gatha day of a Fasli leap year is outside Muktad. */
const LAST_MUKTAD_GATHA_INDEX = 5;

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

/** Lists the prayers of `day` whose text the app lacks: its long prayers, and then its omitted short ones. */
export function listKhordehAvestaTitles(day: NamedDay, t: Translator): string[] {
  const omittedPrayers = OMITTED_PRAYERS.filter(
    ({ rojIndexes }) => day.kind === 'roj' && rojIndexes.some(rojIndex => rojIndex === day.rojIndex),
  );
  return [...listLongPrayerTitles(day, t), ...omittedPrayers.map(({ id }) => t(`prayers.omitted.${id}`))];
}
