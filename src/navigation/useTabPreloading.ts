import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import type { TabParamList } from '../types/routes';

/** More is rarely opened, and each mounted tab adds a little to every later navigation. */
const PRELOADED_TAB_NAMES: (keyof TabParamList)[] = ['Calendar', 'Agenda', 'Prayers'];

/** Leaves time for the launch tasks before the first tab, and for input between two tabs. */
const PRELOAD_INTERVAL_MS = 250;

/** Mounts hidden tabs one at a time after launch, so that the first tap on one only has to show it. */
export function useTabPreloading(navigation: BottomTabBarProps['navigation']): void {
  const { idleScheduler } = useRuntime().services;
  useEffect(() => {
    const timerIds = PRELOADED_TAB_NAMES.map((name, index) =>
      setTimeout(
        () => idleScheduler.scheduleTask(() => navigation.preload(name)),
        (index + 1) * PRELOAD_INTERVAL_MS,
      ),
    );
    return () => timerIds.forEach(clearTimeout);
  }, [idleScheduler, navigation]);
}
