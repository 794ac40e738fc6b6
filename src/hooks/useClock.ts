import { useStore } from 'zustand';
import { formatClockTime, type HourFormat } from '../features/calendar/clockTime';
import { getLocalDate, selectKnownTimeZone } from '../features/calendar/timeZone';
import { useTranslator } from '../i18n/useTranslator';
import { useRuntime } from '../runtime/RuntimeContext';
import type { IsoDate } from '../types/calendar';
import { useSetting } from './useSettings';
import { useStoreWhileFocused } from './useStoreWhileFocused';

/** Derives a value from the clock each minute, and renders only when its identity changes. */
export function useClockValue<Value>(selectValue: (nowMs: number) => Value): Value {
  return useStore(useRuntime().deviceStore, ({ nowMs }) => selectValue(nowMs));
}

/** Renders every minute, so use it only in the component that shows the time. */
export function useNowMs(): number {
  return useStoreWhileFocused(useRuntime().deviceStore, state => state.nowMs);
}

/** Returns the Gregorian date in the selected city. */
export function useToday(): IsoDate {
  const { timeZone } = useSetting('city');
  return useClockValue(nowMs => getLocalDate(nowMs, timeZone));
}

export function useHourFormat(): HourFormat {
  return useStore(useRuntime().deviceStore, state => state.hourFormat);
}

/** Returns the zone of the phone, or that of the selected city when `Intl` does not know it. */
export function useDeviceTimeZone(): string {
  const city = useSetting('city');
  const timeZone = useStore(useRuntime().deviceStore, state => state.timeZone);
  return selectKnownTimeZone(timeZone, city.timeZone);
}

/** Returns the Gregorian date in the phone's zone, which personal events follow. */
export function useDeviceToday(): IsoDate {
  const timeZone = useDeviceTimeZone();
  return useClockValue(nowMs => getLocalDate(nowMs, timeZone));
}

/** Returns a function that formats an instant as the clock time in the selected city. */
export function useCityTimeFormatter(): (instantMs: number) => string {
  const t = useTranslator();
  const { timeZone } = useSetting('city');
  const hourFormat = useHourFormat();
  return instantMs => formatClockTime(instantMs, timeZone, hourFormat, t);
}
