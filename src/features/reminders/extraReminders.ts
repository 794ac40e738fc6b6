import type { ExtraReminder } from '../../types/notification';
import { getLocalDate } from '../calendar/timeZone';
import { isDawnObservance } from '../events/observanceTiming';
import { listRemindedOccurrences, type ReminderSources } from './occurrenceReminders';
import { getSourceId, LOOKBACK_MS, type TimingContext } from './reminder';
import { buildExtraReminder, buildReminders } from './reminderTimes';

/**
 * Returns all extra reminders after the user has saved `savedSources`. Each of their coming occurrences
 * that has no lead time ahead gets one, except an observance at dawn, for which 08:00 is too late.
 */
export function updateExtraReminders(
  savedSources: ReminderSources,
  { nowMs, timeZone, extraReminders = [] }: TimingContext,
): ExtraReminder[] {
  const savedIds = new Set([
    ...savedSources.events.map(({ id }) => id),
    ...savedSources.festivals.map(({ rule }) => rule.id),
  ]);
  const minDate = getLocalDate(nowMs - LOOKBACK_MS, timeZone);
  const keptReminders = extraReminders.filter(
    ({ sourceId, date }) => !savedIds.has(sourceId) && date >= minDate,
  );
  const addedReminders = listRemindedOccurrences(savedSources, { startMs: nowMs, endMs: nowMs })
    .filter(
      ({ occurrence, leadTimes }) =>
        !(occurrence.kind === 'event' && isDawnObservance(occurrence)) &&
        buildExtraReminder(occurrence, timeZone).fireAtMs > nowMs &&
        buildReminders(occurrence, leadTimes, timeZone).every(({ fireAtMs }) => fireAtMs <= nowMs),
    )
    .map(({ occurrence }) => ({ sourceId: getSourceId(occurrence), date: occurrence.date }));
  return [...keptReminders, ...addedReminders];
}
