import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { FestivalSettings } from '../features/festivals/festivalRules';
import { useRuntime } from '../runtime/RuntimeContext';
import type { StateUpdate } from '../store/persistedStore';
import type { Settings } from '../types/settings';
import { useWriteReporter } from './useWriteReporter';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, settings => settings[key]);
}

export function useFestivalSettings(): FestivalSettings {
  return useStore(
    useRuntime().settingsStore,
    useShallow(({ reckoning, muktadDayCount, followedTempleIds }) => ({
      reckoning,
      muktadDayCount,
      followedTempleIds,
    })),
  );
}

/** Returns a function that saves a change. After a failed write it tells the user and resolves to false. */
export function useUpdateSettings(): (change: StateUpdate<Settings>) => Promise<boolean> {
  const { settingsStore } = useRuntime();
  const reportWrite = useWriteReporter('settings.saveFailed');
  return change => reportWrite(settingsStore.updateState(change));
}
