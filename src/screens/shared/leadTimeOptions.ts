import type { Option } from '../../components/molecules/ChipGroup';
import { computeModulo } from '../../features/arithmetic';
import { formatMinuteOfDay, type HourFormat } from '../../features/calendar/clockTime';
import {
  ALL_DAY_START_MINUTE,
  DAY_MINUTES,
  formatLeadTime,
  LEAD_TIMES,
} from '../../features/reminders/leadTimes';
import type { Translator } from '../../i18n/translator';

/** Returns "At 7:00 pm": the time of day at which the reminder of an all-day occurrence fires. */
function formatFireTime(minutesBefore: number, hourFormat: HourFormat, t: Translator): string {
  const minuteOfDay = computeModulo(ALL_DAY_START_MINUTE - minutesBefore, DAY_MINUTES);
  return t('notifications.fireTime', { time: formatMinuteOfDay(minuteOfDay, hourFormat, t) });
}

export function listLeadTimeOptions(hourFormat: HourFormat, t: Translator): Option<number>[] {
  return LEAD_TIMES.allDay.map(minutesBefore => ({
    value: minutesBefore,
    label: formatLeadTime(minutesBefore, 'allDay', t),
    description: formatFireTime(minutesBefore, hourFormat, t),
  }));
}
