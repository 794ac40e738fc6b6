import { buildDayAfterSunrise, buildDayBeforeSunrise, type DeviceDay } from '../features/events/deviceDay';
import {
  buildDaySchedule,
  findRojDate,
  listOverlappingGahs,
  type DaySchedule,
  type ScheduleOptions,
} from '../features/times/daySchedule';
import { findCurrentInterval } from '../features/times/interval';
import { useRuntime } from '../runtime/RuntimeContext';
import type { IsoDate } from '../types/calendar';
import type { Gah, Interval } from '../types/times';
import { useClockValue, useDeviceTimeZone, useDeviceToday } from './useClock';
import { useSetting } from './useSettings';

export function useScheduleOptions(): ScheduleOptions {
  const { getSunTimes } = useRuntime().sunTimesStore;
  const city = useSetting('city');
  const reckoning = useSetting('reckoning');
  const timetable = useSetting('timetable');
  return { city, reckoning, timetable, getSunTimes };
}

export function useDaySchedule(date: IsoDate): DaySchedule {
  const options = useScheduleOptions();
  return buildDaySchedule(date, options);
}

/** Returns the date on which the running Parsi day began, which before sunrise is the previous date. */
export function useRojDate(): IsoDate {
  const { getSunTimes } = useRuntime().sunTimesStore;
  const city = useSetting('city');
  return useClockValue(nowMs => findRojDate(nowMs, { city, getSunTimes }));
}

export function useCurrentSchedule(): DaySchedule {
  return useDaySchedule(useRojDate());
}

/** Returns the day against which personal events are today, ahead or past. */
export function useDeviceDay(): DeviceDay {
  const today = useDeviceToday();
  const timeZone = useDeviceTimeZone();
  const isBeforeSunrise = useRojDate() < today;
  return isBeforeSunrise ? buildDayBeforeSunrise(today, timeZone) : buildDayAfterSunrise(today, timeZone);
}

/** Returns the item of `intervals` that is running now. For a Gah, call `useCurrentGah`. */
export function useCurrentInterval<Item extends Interval>(intervals: Item[]): Item | undefined {
  return useClockValue(nowMs => findCurrentInterval(intervals, nowMs));
}

/** Returns the running Gah, or undefined on a polar day. An early Havan runs before its Roj has begun. */
export function useCurrentGah(): Gah | undefined {
  return useCurrentInterval(listOverlappingGahs(useCurrentSchedule()));
}
