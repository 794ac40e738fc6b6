import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import { addDays } from '../calendar/isoDate';
import { getLocalDate } from '../calendar/timeZone';
import { getItemAt } from '../collections';
import { listEventsEntries, type EventsOptions } from './eventsEntries';
import { listTodayEntries, type TodayOptions } from './todayEntries';
import {
  SNAPSHOT_VERSION,
  type EventsEntry,
  type TodayEntry,
  type WidgetLabels,
  type WidgetSnapshot,
} from './widgetSnapshot';

/** `today` is the Gregorian date in `city`. */
export type TimelineOptions = TodayOptions & EventsOptions & { today: IsoDate };

const TIMELINE_DAYS_AHEAD = 60;

function getEndMs(todayEntries: TodayEntry[]): number {
  return getItemAt(todayEntries, todayEntries.length - 1).endMs;
}

/** Lists the Events entries of each date of the phone that overlaps `todayEntries`, which follow the city. */
function listCoveringEventsEntries(todayEntries: TodayEntry[], options: EventsOptions): EventsEntry[] {
  const startDate = getLocalDate(getItemAt(todayEntries, 0).startMs, options.deviceTimeZone);
  const endDate = getLocalDate(getEndMs(todayEntries) - 1, options.deviceTimeZone);
  return listEventsEntries({ startDate, endDate }, options);
}

export function buildWidgetLabels(t: Translator): WidgetLabels {
  return {
    gah: t('widgets.gah'),
    upcomingEvents: t('widgets.upcomingEvents'),
    noEvents: { title: t('widgets.noEvents.title'), detailText: t('widgets.noEvents.detail') },
    openApp: { title: t('widgets.openApp.title'), detailText: t('widgets.openApp.detail') },
  };
}

/** Builds what the widgets show from the start of `today` through the next 60 days. */
export function buildWidgetTimeline(options: TimelineOptions): WidgetSnapshot {
  const todayEntries = listTodayEntries(
    { startDate: options.today, endDate: addDays(options.today, TIMELINE_DAYS_AHEAD) },
    options,
  );
  return {
    version: SNAPSHOT_VERSION,
    expiresAtMs: getEndMs(todayEntries),
    labels: buildWidgetLabels(options.t),
    todayEntries,
    eventsEntries: listCoveringEventsEntries(todayEntries, options),
  };
}

/** Equals `buildWidgetTimeline(options)` when only `options.events` has changed since `snapshot` was built. */
export function replaceEventsEntries(snapshot: WidgetSnapshot, options: TimelineOptions): WidgetSnapshot {
  return { ...snapshot, eventsEntries: listCoveringEventsEntries(snapshot.todayEntries, options) };
}
