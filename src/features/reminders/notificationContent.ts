import type { Translator } from '../../i18n/translator';
import type { IsoDate, Reckoning } from '../../types/calendar';
import type { EventOccurrence } from '../../types/event';
import type { FestivalOccurrence } from '../../types/festival';
import type { NotificationPayload, PushPayload, ScheduledNotification } from '../../types/notification';
import type { Settings } from '../../types/settings';
import { formatEventOwner, formatOccurrenceTime, getOccurrenceTitle } from '../agenda/occurrenceText';
import { formatClockTime } from '../calendar/clockTime';
import { formatDate } from '../calendar/dateFormat';
import { convertToParsiDate } from '../calendar/parsiDate';
import { formatGahTitle, formatParsiDay, formatWithReckoning } from '../calendar/parsiNames';
import { getLocalDate } from '../calendar/timeZone';
import { formatPlaceName } from '../cities/cityText';
import { getItemAt } from '../collections';
import { getSunriseDate } from '../events/eventDay';
import { isEnteredByDayAndMonth } from '../events/eventEdits';
import { formatDeviceTime } from '../events/eventText';
import { getCeremonyDetails, getObservanceRojDate } from '../events/observanceTiming';
import { formatOccurrenceLabel } from '../events/occurrenceLabel';
import { isParsiRepeat } from '../events/recurrence';
import { buildLink } from '../links/appLinks';
import { joinDetails } from '../text';
import { getSourceId, type GahAlert, type OccurrenceReminder, type TextContext } from './reminder';
import type { ReminderGroup } from './reminderGroups';

const MAX_SUMMARY_LINE_COUNT = 5;

export const RENEWAL_NOTICE_ID = 'renewalNotice';
export const GAH_RENEWAL_NOTICE_ID = 'gahRenewalNotice';

export function addChannelName(payload: NotificationPayload, t: Translator): PushPayload {
  return { ...payload, channelName: t(`notifications.channels.${payload.channel}`) };
}

export function buildTestPayload(t: Translator): NotificationPayload {
  return {
    channel: 'reminders',
    title: t('notifications.test.title'),
    body: t('notifications.test.body'),
    url: buildLink({ screen: 'notifications' }),
  };
}

/** A notification can be read days later, so it never says "today" or "tomorrow". */
function formatDay(date: IsoDate, t: Translator): string {
  return formatDate(date, 'fullWithoutYear', t);
}

/** Names the reckoning when it is not the one that the user's calendar shows. */
function formatRoj(date: IsoDate, reckoning: Reckoning, settings: Settings, t: Translator): string {
  const text = formatParsiDay(convertToParsiDate(date, reckoning), t);
  return reckoning === settings.reckoning ? text : formatWithReckoning(text, reckoning, t);
}

/** Returns the date on whose sunrise the Roj of `occurrence` began. */
function getRojDate(occurrence: EventOccurrence): IsoDate {
  if (occurrence.basis === 'observance') {
    return getObservanceRojDate(occurrence.observanceId, occurrence.date);
  }
  return occurrence.basis === 'first' ? getSunriseDate(occurrence.event) : occurrence.date;
}

function listEventLines(
  occurrence: EventOccurrence,
  { settings, timeZone, hourFormat, t }: TextContext,
): string[] {
  const { event, date } = occurrence;
  const reckoning = isParsiRepeat(event.repeat) ? event.reckoning : settings.reckoning;
  const details = joinDetails(
    formatDay(date, t),
    formatOccurrenceTime(occurrence, hourFormat, t),
    formatDeviceTime(occurrence, timeZone, hourFormat, t),
    formatOccurrenceLabel(occurrence, t),
    getCeremonyDetails(occurrence)?.place,
    formatEventOwner(event, t),
  );
  return isEnteredByDayAndMonth(event)
    ? [details]
    : [details, formatRoj(getRojDate(occurrence), reckoning, settings, t)];
}

function listFestivalLines({ date, rule }: FestivalOccurrence, { settings, t }: TextContext): string[] {
  const dayText = formatDay(date, t);
  return [
    rule.durationDays > 1 ? t('dates.daysFrom', { count: rule.durationDays, date: dayText }) : dayText,
    formatRoj(date, rule.reckoning ?? settings.reckoning, settings, t),
  ];
}

export function buildOccurrenceNotification(
  { id, fireAtMs, occurrence }: OccurrenceReminder,
  context: TextContext,
): ScheduledNotification {
  const isEvent = occurrence.kind === 'event';
  const sourceId = getSourceId(occurrence);
  const observanceId = isEvent && occurrence.basis === 'observance' ? occurrence.observanceId : undefined;
  const lines = isEvent ? listEventLines(occurrence, context) : listFestivalLines(occurrence, context);
  const payload: NotificationPayload = {
    channel: 'reminders',
    title: getOccurrenceTitle(occurrence, context.t),
    body: lines.join('\n'),
    url: buildLink({ screen: occurrence.kind, id: sourceId, observanceId }),
  };
  return { id, sourceId, reminderIds: [id], fireAtMs, payload };
}

/** Builds one notification with the lines of each reminder in `group`. A tap opens the first. */
export function buildGroupNotification(group: ReminderGroup, context: TextContext): ScheduledNotification {
  const notifications = group.map(reminder => buildOccurrenceNotification(reminder, context));
  const firstNotification = getItemAt(notifications, 0);
  // A Roj that several ceremonies share is named once, after the last of them.
  const lines = notifications
    .flatMap(({ payload }) => payload.body.split('\n'))
    .filter((line, index, allLines) => index === allLines.lastIndexOf(line));
  return {
    ...firstNotification,
    reminderIds: group.map(({ id }) => id),
    payload: { ...firstNotification.payload, body: lines.join('\n') },
  };
}

export function buildGahNotification(
  { id, fireAtMs, gah, date }: GahAlert,
  { settings, hourFormat, t }: TextContext,
): ScheduledNotification {
  const { name, timeZone, isOutsideCity } = settings.city;
  const formatTime = (instantMs: number) => formatClockTime(instantMs, timeZone, hourFormat, t);
  const periodText = t(isOutsideCity ? 'notifications.gahPeriodNearCity' : 'notifications.gahPeriod', {
    startTime: formatTime(gah.startMs),
    endTime: formatTime(gah.endMs),
    city: formatPlaceName(name, t),
  });
  const dayText = joinDetails(
    formatDay(getLocalDate(gah.startMs, timeZone), t),
    formatRoj(date, settings.reckoning, settings, t),
  );
  const payload: NotificationPayload = {
    channel: 'gahAlerts',
    title: formatGahTitle(gah.id, t),
    body: `${periodText}\n${dayText}`,
    url: buildLink({ screen: 'pray' }),
  };
  return { id, sourceId: gah.id, reminderIds: [id], fireAtMs, payload };
}

/** Builds one notification for several `reminders` that have the same `fireAtMs`. */
export function buildSummaryNotification(
  reminders: OccurrenceReminder[],
  t: Translator,
): ScheduledNotification {
  const { id, fireAtMs } = getItemAt(reminders, 0);
  const lines = reminders
    .slice(0, MAX_SUMMARY_LINE_COUNT)
    .map(({ occurrence }) =>
      joinDetails(getOccurrenceTitle(occurrence, t), formatDate(occurrence.date, 'short', t)),
    );
  if (reminders.length > lines.length) {
    lines.push(t('notifications.summary.more', { count: reminders.length - lines.length }));
  }
  return {
    id: `summary:${id}`,
    sourceId: null,
    reminderIds: reminders.map(reminder => reminder.id),
    fireAtMs,
    payload: {
      channel: 'reminders',
      title: t('notifications.summary.title', { count: reminders.length }),
      body: lines.join('\n'),
      url: buildLink({ screen: 'agenda' }),
    },
  };
}

/** Builds the notice that asks the user to open the app, so that it can schedule the omitted reminders. */
export function buildRenewalNotice(
  id: typeof RENEWAL_NOTICE_ID | typeof GAH_RENEWAL_NOTICE_ID,
  fireAtMs: number,
  t: Translator,
): ScheduledNotification {
  return {
    id,
    sourceId: null,
    reminderIds: [],
    fireAtMs,
    payload: {
      channel: 'reminders',
      title: t(id === RENEWAL_NOTICE_ID ? 'notifications.renewal.title' : 'notifications.renewal.gahTitle'),
      body: t('notifications.renewal.body'),
      url: buildLink({ screen: 'today' }),
    },
  };
}
