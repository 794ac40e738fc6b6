import { PRAYER_IDS_BY_FESTIVAL, PRAYER_IDS_BY_GROUP } from '../../data/prayerGroups';
import type { NamedDay } from '../../types/calendar';
import { OCCASION_IDS, type OccasionId, type OwnPrayer, type PrayerGroupId } from '../../types/prayer';
import type { MoonDay } from '../times/moon';
import { applyOwnText, convertOwnPrayer } from './ownPrayers';
import { findRojInvocation, getPrayer, listPrayers, type Prayer } from './prayerCatalog';

const PATETI_GATHA_INDEX = 5;

export type Suggestion = { prayer: Prayer; reason: MoonDay | 'pateti' };

/** Lists the texts of `groupId`, then the user's own prayers for it, and then its omitted prayers. */
export function listGroupPrayers(groupId: PrayerGroupId, ownPrayers: OwnPrayer[]): Prayer[] {
  if (groupId === 'own') {
    return ownPrayers.map(convertOwnPrayer);
  }
  const prayers = PRAYER_IDS_BY_GROUP[groupId].map(id => applyOwnText(getPrayer(id), ownPrayers));
  const addedPrayers = ownPrayers.filter(
    ({ id, occasionId }) => occasionId === groupId && !prayers.some(prayer => prayer.id === id),
  );
  return [
    ...prayers.filter(({ kind }) => kind !== 'omitted'),
    ...addedPrayers.map(convertOwnPrayer),
    ...prayers.filter(({ kind }) => kind === 'omitted'),
  ];
}

export function listOccasionIds(prayer: Prayer): OccasionId[] {
  return OCCASION_IDS.filter(occasionId => PRAYER_IDS_BY_GROUP[occasionId].includes(prayer.id));
}

/** Lists the customary prayers of `day`. The invocation of a Roj is first, and the omitted prayers are last. */
export function listDayPrayers(day: NamedDay): Prayer[] {
  if (day.kind === 'gatha') {
    return listPrayers().filter(prayer => prayer.gathaIndexes?.includes(day.gathaIndex));
  }
  const invocation = findRojInvocation(day.rojIndex);
  const otherPrayers = listPrayers().filter(
    prayer => prayer !== invocation && prayer.rojIndexes?.includes(day.rojIndex),
  );
  return invocation ? [invocation, ...otherPrayers] : otherPrayers;
}

export function listFestivalPrayers(festivalId: string): Prayer[] {
  return PRAYER_IDS_BY_FESTIVAL[festivalId]?.map(getPrayer) ?? [];
}

/** Lists the prayers that many people add on `day`. */
export function listSuggestions(day: NamedDay, moonDay: MoonDay | null): Suggestion[] {
  const suggestions: Suggestion[] = [];
  if (moonDay) {
    suggestions.push({ prayer: getPrayer('niyayesh-mah-bokhtar'), reason: moonDay });
  }
  if (day.kind === 'gatha' && day.gathaIndex === PATETI_GATHA_INDEX) {
    suggestions.push({ prayer: getPrayer('patet-pashemani'), reason: 'pateti' });
  }
  return suggestions;
}
