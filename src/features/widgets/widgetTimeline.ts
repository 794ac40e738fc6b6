import type { Translator } from '../../i18n/translator';
import type { DateRange, IsoDate } from '../../types/calendar';
import { addDays } from '../calendar/isoDate';
import { getItemAt } from '../collections';
import { listEventsEntries, type EventsOptions } from './eventsEntries';
import { listTodayEntries, type TodayOptions } from './todayEntries';
import { SNAPSHOT_VERSION, type WidgetLabels, type WidgetSnapshot } from './widgetSnapshot';

/** `today` is the Gregorian date in `city`. */
export type TimelineOptions = TodayOptions & EventsOptions & { today: IsoDate };

const TIMELINE_DAYS_AHEAD = 60;

function buildTimelineRange(today: IsoDate): DateRange {
  return { startDate: today, endDate: addDays(today, TIMELINE_DAYS_AHEAD) };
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
  const range = buildTimelineRange(options.today);
  const eventsEntries = listEventsEntries(range, options);
  return {
    version: SNAPSHOT_VERSION,
    expiresAtMs: getItemAt(eventsEntries, TIMELINE_DAYS_AHEAD).endMs,
    labels: buildWidgetLabels(options.t),
    todayEntries: listTodayEntries(range, options),
    eventsEntries,
  };
}

/** Equals `buildWidgetTimeline(options)` when only `options.events` has changed since `snapshot` was built. */
export function replaceEventsEntries(snapshot: WidgetSnapshot, options: TimelineOptions): WidgetSnapshot {
  return { ...snapshot, eventsEntries: listEventsEntries(buildTimelineRange(options.today), options) };
}
