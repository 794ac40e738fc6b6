import { PRAYER_IDS_BY_GROUP } from '../../data/prayerGroups';
import { DAILY_PRAYER_IDS, OPTIONAL_PRAYER_IDS, OTHER_EXTRA_PRAYER_IDS } from '../../data/prayerOrder';
import type { DailyPrayerChoice, OwnPrayer } from '../../types/prayer';
import type { GahId } from '../../types/times';
import { resolvePrayerId } from './ownPrayers';
import { isSaidInGah, type Prayer } from './prayerCatalog';

/** `prayerId` differs from `prayer.id` when the user's own text replaces an omitted prayer. */
export type DailyOption = { prayerId: string; prayer: Prayer; isIncluded: boolean };

/** The obligatory prayers are `opening` and `closing`. */
type DailyOptions = Record<'opening' | 'extras' | 'closing', DailyOption[]>;

/** Includes the Nirang after each Yasht. */
const NIYAYESH_AND_YASHT_IDS = [...PRAYER_IDS_BY_GROUP.niyayeshes, ...PRAYER_IDS_BY_GROUP.yashts];

/** The id is derived, so that a restore never adds a second choice for the same prayer and Gah. */
export function buildChoice(gahId: GahId, prayerId: string, isIncluded = true): DailyPrayerChoice {
  return { id: `${gahId}:${prayerId}`, gahId, prayerId, isIncluded };
}

/** Lists every prayer that the user can include in `gahId` or leave out, in the order of recitation. */
export function listDailyOptions(
  gahId: GahId,
  choices: DailyPrayerChoice[],
  ownPrayers: OwnPrayer[],
): DailyOptions {
  const openingIds = DAILY_PRAYER_IDS[gahId];
  const ownIds = ownPrayers.filter(({ replacedPrayerId }) => replacedPrayerId === null).map(({ id }) => id);
  const extraIds = [...NIYAYESH_AND_YASHT_IDS, ...OTHER_EXTRA_PRAYER_IDS, ...ownIds].filter(
    id => !openingIds.includes(id),
  );
  const optionalIds = [...extraIds, ...(OPTIONAL_PRAYER_IDS[gahId] ?? [])];

  function listOptions(prayerIds: string[]): DailyOption[] {
    return prayerIds.flatMap(prayerId => {
      const prayer = resolvePrayerId(prayerId, ownPrayers);
      const choice = choices.find(item => item.gahId === gahId && item.prayerId === prayerId);
      const isChosen = choice?.isIncluded ?? !optionalIds.includes(prayerId);
      return prayer ? { prayerId, prayer, isIncluded: isChosen && isSaidInGah(prayer, gahId) } : [];
    });
  }

  return {
    opening: listOptions(openingIds),
    extras: listOptions(extraIds),
    closing: listOptions(['doa-tandorosti']),
  };
}

/** Lists the prayers that the user recites in `gahId`, in order. */
export function listDailyPrayers(
  gahId: GahId,
  choices: DailyPrayerChoice[],
  ownPrayers: OwnPrayer[],
): Prayer[] {
  const { opening, extras, closing } = listDailyOptions(gahId, choices, ownPrayers);
  const niyayeshesAndYashts = extras.filter(({ prayerId }) => NIYAYESH_AND_YASHT_IDS.includes(prayerId));
  const otherExtras = extras.filter(option => !niyayeshesAndYashts.includes(option));
  const hasAddedNiyayeshOrYasht = niyayeshesAndYashts.some(
    ({ prayerId, isIncluded }) => isIncluded && !PRAYER_IDS_BY_GROUP.nirangs.includes(prayerId),
  );
  const secondNamSetayashne = hasAddedNiyayeshOrYasht
    ? opening.filter(({ prayerId }) => prayerId === 'nam-setayashne')
    : [];
  return [...opening, ...niyayeshesAndYashts, ...secondNamSetayashne, ...otherExtras, ...closing]
    .filter(({ isIncluded }) => isIncluded)
    .map(({ prayer }) => prayer);
}
