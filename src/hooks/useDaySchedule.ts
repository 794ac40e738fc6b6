import { buildDayAfterSunrise, buildDayBeforeSunrise, type DeviceDay } from '../features/events/deviceDay';
import {
  buildDaySchedule,
  findDaySchedule,
  type DaySchedule,
  type ScheduleOptions,
} from '../features/times/daySchedule';
import { findCurrentInterval } from '../features/times/interval';
import { useRuntime } from '../runtime/RuntimeContext';
import type { IsoDate } from '../types/calendar';
import type { Interval } from '../types/times';
import { useClockValue, useDeviceTimeZone, useDeviceToday } from './useClock';
import { useSetting } from './useSettings';

function useScheduleOptions(): ScheduleOptions {
  const { getSunTimes } = useRuntime().sunTimesStore;
  const city = useSetting('city');
  const reckoning = useSetting('reckoning');
  return { city, reckoning, getSunTimes };
}

export function useDaySchedule(date: IsoDate): DaySchedule {
  const options = useScheduleOptions();
  return buildDaySchedule(date, options);
}

/** Returns the running Parsi day, which before sunrise began on the previous date. */
export function useCurrentSchedule(): DaySchedule {
  const options = useScheduleOptions();
  return useDaySchedule(useClockValue(nowMs => findDaySchedule(nowMs, options).date));
}

/** Returns the day against which personal events are today, ahead or past. */
export function useDeviceDay(): DeviceDay {
  const today = useDeviceToday();
  const timeZone = useDeviceTimeZone();
  const isBeforeSunrise = useCurrentSchedule().date < today;
  return isBeforeSunrise ? buildDayBeforeSunrise(today, timeZone) : buildDayAfterSunrise(today, timeZone);
}

/** Returns the Gah or Choghadiya of `intervals` that is running now. */
export function useCurrentInterval<Item extends Interval>(intervals: Item[]): Item | undefined {
  return useClockValue(nowMs => findCurrentInterval(intervals, nowMs));
}
