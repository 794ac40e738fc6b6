import { RECKONING_NAMES } from '../../data/names';
import type { IsoDate, Reckoning } from '../../types/calendar';
import type { EventOccurrence } from '../../types/event';
import type { FestivalOccurrence } from '../../types/festival';
import type { NotificationPayload, ScheduledNotification } from '../../types/notification';
import type { Settings } from '../../types/settings';
import { formatEventTime, getOccurrenceTitle } from '../agenda/occurrenceText';
import { formatClockTime } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { convertToParsiDate } from '../calendar/parsiDate';
import { formatParsiDay, getGahName } from '../calendar/parsiNames';
import { getLocalDate } from '../calendar/timeZone';
import { getItemAt } from '../collections';
import { getSunriseDate } from '../events/eventDay';
import { formatOccurrenceLabel } from '../events/occurrenceLabel';
import { isParsiRepeat } from '../events/recurrence';
import { buildLink } from '../links/appLinks';
import { formatCount, joinDetails } from '../text';
import type { GahAlert, OccurrenceReminder, ReminderContext } from './reminder';

const MAX_SUMMARY_LINE_COUNT = 5;

export const RENEWAL_NOTICE_ID = 'renewalNotice';

export const TEST_PAYLOAD: NotificationPayload = {
  channel: 'reminders',
  title: 'Test from Divo',
  body: 'Your reminders will look and sound like this.',
  url: buildLink({ screen: 'notifications' }),
};

/** A notification can be read days later, so it never says "today" or "tomorrow". */
function formatDay(date: IsoDate): string {
  return `${formatDate(date, 'weekday')}, ${formatDate(date, 'dayAndMonth')}`;
}

/** Names the reckoning when it is not the one that the user's calendar shows. */
function formatRoj(date: IsoDate, reckoning: Reckoning, settings: Settings): string {
  const text = formatParsiDay(convertToParsiDate(date, reckoning), settings.nameScript);
  return reckoning === settings.reckoning ? text : `${text} (${RECKONING_NAMES[reckoning]})`;
}

function listEventLines(occurrence: EventOccurrence, { settings, hourFormat }: ReminderContext): string[] {
  const { event, date, basis } = occurrence;
  const reckoning = isParsiRepeat(event.repeat) ? event.reckoning : settings.reckoning;
  return [
    joinDetails(formatDay(date), formatEventTime(event, hourFormat), formatOccurrenceLabel(occurrence)),
    formatRoj(basis === 'first' ? getSunriseDate(event) : date, reckoning, settings),
  ];
}

function listFestivalLines({ date, rule }: FestivalOccurrence, { settings }: ReminderContext): string[] {
  return [
    rule.durationDays > 1 ? `${rule.durationDays} days from ${formatDay(date)}` : formatDay(date),
    formatRoj(date, rule.reckoning ?? settings.reckoning, settings),
  ];
}

export function buildOccurrenceNotification(
  { id, fireAtMs, occurrence }: OccurrenceReminder,
  context: ReminderContext,
): ScheduledNotification {
  const isEvent = occurrence.kind === 'event';
  const sourceId = isEvent ? occurrence.event.id : occurrence.rule.id;
  const lines = isEvent ? listEventLines(occurrence, context) : listFestivalLines(occurrence, context);
  const payload: NotificationPayload = {
    channel: 'reminders',
    title: getOccurrenceTitle(occurrence, context.settings.nameScript),
    body: lines.join('\n'),
    url: buildLink({ screen: occurrence.kind, id: sourceId }),
  };
  return { id, sourceId, reminderIds: [id], fireAtMs, payload };
}

export function buildGahNotification(
  { id, fireAtMs, gah, date }: GahAlert,
  { settings, hourFormat }: ReminderContext,
): ScheduledNotification {
  const { name, timeZone } = settings.city;
  const formatTime = (instantMs: number) => formatClockTime(instantMs, timeZone, hourFormat);
  const dayText = joinDetails(
    formatDay(getLocalDate(gah.startMs, timeZone)),
    formatRoj(date, settings.reckoning, settings),
  );
  const payload: NotificationPayload = {
    channel: 'gahAlerts',
    title: `${getGahName(gah.id, settings.nameScript)} Geh`,
    body: `${formatTime(gah.startMs)} to ${formatTime(gah.endMs)} in ${name}\n${dayText}`,
    url: buildLink({ screen: 'times' }),
  };
  return { id, sourceId: gah.id, reminderIds: [id], fireAtMs, payload };
}

/** Builds one notification for several `reminders` that have the same `fireAtMs`. */
export function buildSummaryNotification(
  reminders: OccurrenceReminder[],
  context: ReminderContext,
): ScheduledNotification {
  const { id, fireAtMs } = getItemAt(reminders, 0);
  const lines = reminders
    .slice(0, MAX_SUMMARY_LINE_COUNT)
    .map(({ occurrence }) =>
      joinDetails(
        getOccurrenceTitle(occurrence, context.settings.nameScript),
        formatDate(occurrence.date, 'short'),
      ),
    );
  if (reminders.length > lines.length) {
    lines.push(`and ${reminders.length - lines.length} more in your Agenda`);
  }
  return {
    id: `summary:${id}`,
    sourceId: null,
    reminderIds: reminders.map(reminder => reminder.id),
    fireAtMs,
    payload: {
      channel: 'reminders',
      title: formatCount(reminders.length, 'reminder'),
      body: lines.join('\n'),
      url: buildLink({ screen: 'agenda' }),
    },
  };
}

/** Builds the notice that asks the user to open the app, so that it can schedule the omitted reminders. */
export function buildRenewalNotice(fireAtMs: number): ScheduledNotification {
  return {
    id: RENEWAL_NOTICE_ID,
    sourceId: null,
    reminderIds: [],
    fireAtMs,
    payload: {
      channel: 'reminders',
      title: 'Open Divo to keep your reminders coming',
      body: 'Your phone holds only a few at a time. One tap sets the next ones.',
      url: buildLink({ screen: 'today' }),
    },
  };
}
