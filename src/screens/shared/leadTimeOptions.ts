import type { Option } from '../../components/molecules/ChipGroup';
import { computeModulo } from '../../features/arithmetic';
import { formatMinuteOfDay, type HourFormat } from '../../features/calendar/clockTime';
import {
  ALL_DAY_START_MINUTE,
  DAY_MINUTES,
  formatLeadTime,
  LEAD_TIMES,
} from '../../features/reminders/leadTimes';

/** Returns "At 7:00 pm": the time of day at which the reminder of an all-day occurrence fires. */
export function formatFireTime(minutesBefore: number, hourFormat: HourFormat): string {
  const minuteOfDay = computeModulo(ALL_DAY_START_MINUTE - minutesBefore, DAY_MINUTES);
  return `At ${formatMinuteOfDay(minuteOfDay, hourFormat)}`;
}

export function listLeadTimeOptions(hourFormat: HourFormat): Option<number>[] {
  return LEAD_TIMES.allDay.map(minutesBefore => ({
    value: minutesBefore,
    label: formatLeadTime(minutesBefore, 'allDay'),
    description: formatFireTime(minutesBefore, hourFormat),
  }));
}
