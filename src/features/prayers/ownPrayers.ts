import type { OwnPrayer } from '../../types/prayer';
import { findPrayer, type Prayer } from './prayerCatalog';

/** An own text keeps the Gahs and the instruction of the omitted prayer that it replaces. */
export function convertOwnPrayer(ownPrayer: OwnPrayer): Prayer {
  const replacedPrayer = ownPrayer.replacedPrayerId ? findPrayer(ownPrayer.replacedPrayerId) : undefined;
  const noteKey = replacedPrayer?.kind === 'omitted' ? replacedPrayer.noteKey : undefined;
  return { kind: 'own', ...ownPrayer, gahIds: replacedPrayer?.gahIds, noteKey };
}

/** Returns the user's own text for an omitted `prayer` if there is one, and otherwise `prayer`. */
export function applyOwnText(prayer: Prayer, ownPrayers: OwnPrayer[]): Prayer {
  const ownPrayer = ownPrayers.find(({ replacedPrayerId }) => replacedPrayerId === prayer.id);
  return ownPrayer && prayer.kind === 'omitted' ? convertOwnPrayer(ownPrayer) : prayer;
}

/** Returns undefined when `prayerId` was the id of an own prayer that has been deleted. */
export function resolvePrayerId(prayerId: string, ownPrayers: OwnPrayer[]): Prayer | undefined {
  const prayer = findPrayer(prayerId);
  const ownPrayer = ownPrayers.find(({ id }) => id === prayerId);
  return prayer ? applyOwnText(prayer, ownPrayers) : ownPrayer && convertOwnPrayer(ownPrayer);
}
