import { shallow } from 'zustand/vanilla/shallow';
import { getLocalDate } from '../features/calendar/timeZone';
import {
  findWidgetContent,
  type WidgetContent,
  type WidgetSnapshot,
} from '../features/widgets/widgetSnapshot';
import {
  buildWidgetTimeline,
  replaceEventsEntries,
  type TimelineOptions,
} from '../features/widgets/widgetTimeline';
import { readDeviceTimeZone, type TaskDependencies } from '../store/taskDependencies';

type Publication = { options: TimelineOptions; snapshot: WidgetSnapshot; snapshotText: string };

function readTimelineOptions(dependencies: TaskDependencies, nowMs: number): TimelineOptions {
  const { city, reckoning, timetable, muktadDayCount, followedTempleIds } =
    dependencies.settingsStore.getState();
  return {
    city,
    reckoning,
    timetable,
    muktadDayCount,
    followedTempleIds,
    today: getLocalDate(nowMs, city.timeZone),
    events: dependencies.calendarStore.getState().events,
    deviceTimeZone: readDeviceTimeZone(dependencies),
    hourFormat: dependencies.services.deviceSettings.getHourFormat(),
    getSunTimes: dependencies.sunTimesStore.getSunTimes,
    t: dependencies.getTranslator(),
  };
}

function buildSnapshot(options: TimelineOptions, previous: Publication | undefined): WidgetSnapshot {
  return previous && shallow(options, { ...previous.options, events: options.events })
    ? replaceEventsEntries(previous.snapshot, options)
    : buildWidgetTimeline(options);
}

/**
 * Creates the task that stores the snapshot, draws the widgets and schedules a run for their next change.
 * Each step is skipped when its input is the same as at its last success.
 */
export function createRefreshWidgetsTask(dependencies: TaskDependencies): () => Promise<void> {
  const { backgroundScheduler, clock, widgetBridge } = dependencies.services;
  let publication: Publication | undefined;
  let drawnContent: WidgetContent | undefined;

  async function publishSnapshot(options: TimelineOptions): Promise<Publication> {
    if (publication && shallow(options, publication.options)) {
      return publication;
    }
    const snapshot = buildSnapshot(options, publication);
    const snapshotText = JSON.stringify(snapshot);
    if (snapshotText === publication?.snapshotText) {
      return { ...publication, options };
    }
    await widgetBridge.writeSnapshot(snapshotText);
    return { options, snapshot, snapshotText };
  }

  /** Placing a widget causes an update request, which sets its first alarm. */
  async function scheduleNextRun({ endMs }: WidgetContent): Promise<void> {
    if (await widgetBridge.hasWidgetsToDraw()) {
      await backgroundScheduler.scheduleRun(endMs);
    }
  }

  return async function refreshWidgets() {
    if (!dependencies.settingsStore.getState().hasCompletedOnboarding) {
      return;
    }
    const nowMs = clock.getNowMs();
    publication = await publishSnapshot(readTimelineOptions(dependencies, nowMs));
    const content = findWidgetContent(publication.snapshot, nowMs);
    if (content && !shallow(content, drawnContent)) {
      await Promise.all([widgetBridge.drawWidgets(content), scheduleNextRun(content)]);
      drawnContent = content;
    }
  };
}
