import { useStore } from 'zustand';
import { useRuntime } from '../runtime/RuntimeContext';
import type { DailyPrayerChoice, OwnPrayer } from '../types/prayer';

export function useOwnPrayers(): OwnPrayer[] {
  return useStore(useRuntime().listStores.ownPrayers, state => state.items);
}

export function useFavouritePrayerIds(): string[] {
  const favourites = useStore(useRuntime().listStores.favouritePrayers, state => state.items);
  return favourites.map(({ prayerId }) => prayerId);
}

export function useDailyPrayerChoices(): DailyPrayerChoice[] {
  return useStore(useRuntime().listStores.dailyPrayerChoices, state => state.items);
}
