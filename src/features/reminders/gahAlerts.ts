import { DAY_MS } from '../calendar/durations';
import { addDays } from '../calendar/isoDate';
import { getLocalDate } from '../calendar/timeZone';
import { buildDaySchedule } from '../times/daySchedule';
import { LOOKAHEAD_DAYS, LOOKBACK_MS, type GahAlert, type ReminderContext } from './reminder';

/** Lists, in order, the current and future alerts, a day at a time until `isComplete` or the end of the lookahead. */
export function listGahAlerts(
  { nowMs, settings, getSunTimes }: ReminderContext,
  isComplete: (alerts: GahAlert[]) => boolean,
): GahAlert[] {
  const { city, reckoning, timetable, gahAlertIds } = settings;
  if (gahAlertIds.length === 0) {
    return [];
  }
  const alerts: GahAlert[] = [];
  const endDate = getLocalDate(nowMs + LOOKAHEAD_DAYS * DAY_MS, city.timeZone);
  let date = getLocalDate(nowMs - LOOKBACK_MS, city.timeZone);
  while (date <= endDate && !isComplete(alerts)) {
    const { gahs } = buildDaySchedule(date, { city, reckoning, timetable, getSunTimes });
    for (const gah of gahs.filter(({ id, endMs }) => gahAlertIds.includes(id) && endMs > nowMs)) {
      alerts.push({ kind: 'gah', id: `${gah.id}:${date}:${city.id}`, fireAtMs: gah.startMs, gah, date });
    }
    date = addDays(date, 1);
  }
  return alerts;
}
