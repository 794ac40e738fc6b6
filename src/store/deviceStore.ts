import { createStore } from 'zustand/vanilla';
import type { HourFormat } from '../features/calendar/clockTime';
import type { Services } from '../services/services';
import type { ReadonlyStore } from './persistedStore';

type DeviceState = { nowMs: number; timeZone: string; hourFormat: HourFormat };

export type DeviceStore = ReadonlyStore<DeviceState> & { refreshState(): void };

/** Publishes the clock and the phone's time settings, as of the last `refreshState`. */
export function createDeviceStore({ clock, deviceSettings }: Services): DeviceStore {
  const readState = () => ({
    nowMs: clock.getNowMs(),
    timeZone: deviceSettings.getTimeZone(),
    hourFormat: deviceSettings.getHourFormat(),
  });
  const { setState, ...store } = createStore<DeviceState>(readState);
  return { ...store, refreshState: () => setState(readState()) };
}
