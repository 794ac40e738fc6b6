import { GAH_RENEWAL_NOTICE_ID, RENEWAL_NOTICE_ID } from '../../src/features/reminders/notificationContent';
import { planReminders } from '../../src/features/reminders/planReminders';
import { DEFAULT_SETTINGS } from '../../src/features/settings/settingsSchema';
import { computeSunTimes } from '../../src/features/times/sunTimes';
import { ENGLISH_BY_NAME_SCRIPT } from './translators';

/** Returns the notifications that a phone with none pending or delivered would schedule. */
export function buildPlanWithNotice({
  now = '2024-08-15T10:00+05:30',
  timeZone = 'Asia/Kolkata',
  settings,
  events = [],
} = {}) {
  const context = {
    nowMs: Date.parse(now),
    timeZone,
    hourFormat: '12h',
    settings: { ...DEFAULT_SETTINGS, ...settings },
    events,
    getSunTimes: computeSunTimes,
    t: ENGLISH_BY_NAME_SCRIPT[settings?.nameScript ?? 'english'],
  };
  return planReminders(context, { inFlight: [], pendingReminderIds: new Set(), deliveredReminders: [] })
    .upcoming;
}

export function omitRenewalNotice(notifications) {
  return notifications.filter(({ id }) => id !== RENEWAL_NOTICE_ID && id !== GAH_RENEWAL_NOTICE_ID);
}

export function buildPlan(options) {
  return omitRenewalNotice(buildPlanWithNotice(options));
}

export function buildFestivalSettings(festivalId, minutesBefore = 0) {
  return { festivalReminders: [{ festivalId, enabled: true, minutesBefore }] };
}

/** Compares ISO strings, which make a failure readable. */
export function expectFireTimes(notifications, expectedInstants) {
  const formatInstant = instant => new Date(instant).toISOString();
  expect(notifications.map(({ fireAtMs }) => formatInstant(fireAtMs))).toEqual(
    expectedInstants.map(formatInstant),
  );
}
