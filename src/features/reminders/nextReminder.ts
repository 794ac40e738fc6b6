import { DAY_MS } from '../calendar/durations';
import { convertToEpochDay } from '../calendar/isoDate';
import { getLocalDate } from '../calendar/timeZone';
import { listOccurrenceReminders, type ReminderSources } from './occurrenceReminders';
import { compareByFireTime, LOOKAHEAD_DAYS, type OccurrenceReminder, type TimingContext } from './reminder';

/** More than the period of any repeat, because a family can postpone an observance. */
const SEARCH_DURATION_MS = 2 * LOOKAHEAD_DAYS * DAY_MS;

/** Finds the first future reminder of `sources`, however distant it is. */
export function findNextReminder(
  sources: ReminderSources,
  context: TimingContext,
): OccurrenceReminder | undefined {
  const startMs = context.nowMs + 1;
  const firstDatesMs = sources.events.map(({ date }) => convertToEpochDay(date) * DAY_MS);
  const endMs = Math.max(startMs, ...firstDatesMs) + SEARCH_DURATION_MS;
  return listOccurrenceReminders(sources, { startMs, endMs }, context).sort(compareByFireTime)[0];
}

/** Lists, in order, the first reminder of each event that has none within the lookahead. */
export function listDistantReminders(
  events: ReminderSources['events'],
  context: TimingContext,
): OccurrenceReminder[] {
  const lookaheadEndMs = context.nowMs + LOOKAHEAD_DAYS * DAY_MS;
  const minDate = getLocalDate(lookaheadEndMs - DAY_MS, context.timeZone);
  return events
    .filter(({ date }) => date >= minDate)
    .flatMap(event => findNextReminder({ events: [event], festivals: [] }, context) ?? [])
    .filter(({ fireAtMs }) => fireAtMs >= lookaheadEndMs)
    .sort(compareByFireTime);
}
