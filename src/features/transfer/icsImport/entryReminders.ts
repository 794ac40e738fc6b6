import type { Interval } from '../../../types/times';
import { MINUTE_MS } from '../../calendar/durations';
import { MAX_REMINDER_COUNT, MAX_REMINDER_MINUTES } from '../../events/eventLimits';
import { ALL_DAY_START_MINUTE, type Timing } from '../../reminders/leadTimes';
import { getParameter, getText, listSubcomponents, type JcalComponent } from '../jcal';
import { parseDurationMs } from './entryTimes';
import type { Adjustment, Converted } from './importTypes';

/** Returns NaN for an unreadable trigger. */
function getTriggerMs(alarm: JcalComponent, { startMs, endMs }: Interval): number {
  const trigger = getText(alarm, 'trigger');
  if (trigger.endsWith('Z')) {
    return Date.parse(trigger);
  }
  return (getParameter(alarm, 'trigger', 'related') === 'END' ? endMs : startMs) + parseDurationMs(trigger);
}

/** Apple Calendar writes an alarm with `ACTION:NONE` on an event that has no alert. */
function isActiveAlarm(component: JcalComponent): boolean {
  return getText(component, 'trigger') !== '' && getText(component, 'action') !== 'NONE';
}

/** Converts alarms to minutes before the start, or before 08:00 for an all-day event. */
export function convertReminders(
  entry: JcalComponent,
  interval: Interval,
  timing: Timing,
): Converted<{ reminders: number[] }> {
  const referenceMs = interval.startMs + (timing === 'allDay' ? ALL_DAY_START_MINUTE * MINUTE_MS : 0);
  const leadMinutes = listSubcomponents(entry)
    .filter(isActiveAlarm)
    .map(alarm => Math.round((referenceMs - getTriggerMs(alarm, interval)) / MINUTE_MS));
  const distinctMinutes = [...new Set(leadMinutes.map(minutes => Math.max(minutes, 0)))];
  const reminders = distinctMinutes
    .filter(minutes => minutes <= MAX_REMINDER_MINUTES)
    .slice(0, MAX_REMINDER_COUNT);

  const adjustments: Adjustment[] = [];
  if (leadMinutes.some(minutes => minutes < 0)) {
    adjustments.push('movedReminder');
  }
  if (reminders.length < distinctMinutes.length) {
    adjustments.push('droppedReminder');
  }
  return { reminders, adjustments };
}
