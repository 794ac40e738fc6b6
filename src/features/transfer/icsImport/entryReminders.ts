import { MINUTE_MS } from '../../calendar/durations';
import { MAX_REMINDER_COUNT, MAX_REMINDER_MINUTES } from '../../events/eventLimits';
import { ALL_DAY_START_MINUTE, type Timing } from '../../reminders/leadTimes';
import { getParameter, getText, listSubcomponents, type JcalComponent } from '../jcal';
import { parseDurationMs } from './entryTimes';
import type { Adjustment, Converted } from '../import/importTypes';

type EventTimes = { timing: Timing; durationMs: number; getStartMs(): number };

/** Returns the time from the start of the event to `alarm`, or NaN for an unreadable trigger. */
function getTriggerOffsetMs(alarm: JcalComponent, { durationMs, getStartMs }: EventTimes): number {
  const trigger = getText(alarm, 'trigger');
  if (trigger.endsWith('Z')) {
    return Date.parse(trigger) - getStartMs();
  }
  return (getParameter(alarm, 'trigger', 'related') === 'END' ? durationMs : 0) + parseDurationMs(trigger);
}

/** Apple Calendar writes an alarm with `ACTION:NONE` on an event that has no alert. */
function isActiveAlarm(component: JcalComponent): boolean {
  return getText(component, 'trigger') !== '' && getText(component, 'action') !== 'NONE';
}

/** Converts alarms to minutes before the start, or before 08:00 for an all-day event. */
export function convertReminders(
  entry: JcalComponent,
  times: EventTimes,
): Converted<{ reminders: number[] }> {
  const referenceMinute = times.timing === 'allDay' ? ALL_DAY_START_MINUTE : 0;
  const leadMinutes = listSubcomponents(entry)
    .filter(isActiveAlarm)
    .map(alarm => referenceMinute - Math.round(getTriggerOffsetMs(alarm, times) / MINUTE_MS));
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
