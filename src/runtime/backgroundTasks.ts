import { DAY_MS } from '../features/calendar/durations';
import { parseWidgetContent, parseWidgetLabels } from '../features/widgets/widgetSnapshot';
import { buildWidgetLabels } from '../features/widgets/widgetTimeline';
import type { WidgetUpdateRequest } from '../services/widgetBridge';
import type { AppRuntime } from './createAppRuntime';

const MIN_SNAPSHOT_LIFETIME_MS = 30 * DAY_MS;

/** Draws from the stored snapshot, and loads the user's data only when the snapshot must be rebuilt. */
async function handleWidgetUpdate(runtime: AppRuntime, request: WidgetUpdateRequest): Promise<void> {
  const { backgroundScheduler, clock } = runtime.services;
  const nowMs = clock.getNowMs();
  const content = parseWidgetContent(request.snapshotText, nowMs);
  if (content) {
    request.drawWidget(content);
    await backgroundScheduler.scheduleRun(content.endMs);
  } else {
    // The settings may not be loaded yet, but an expired snapshot is in the user's language.
    const labels = parseWidgetLabels(request.snapshotText) ?? buildWidgetLabels(runtime.getTranslator());
    request.drawMessage(labels.openApp);
  }
  if (!content || content.snapshotExpiresAtMs - nowMs < MIN_SNAPSHOT_LIFETIME_MS) {
    await runtime.loadState();
    await runtime.widgets.rebuildWidgets();
  }
  // Once a process has set one alarm, background-fetch ignores those that only earlier processes have set.
  await runtime.reminders.restoreBackupAlarm();
}

/** Registers the work that the system starts while the app is closed. */
export function registerBackgroundTasks(runtime: AppRuntime): void {
  const { backgroundScheduler, widgetBridge } = runtime.services;
  backgroundScheduler.registerTask(runtime.runBackgroundFetch);
  widgetBridge.registerUpdateHandler(request =>
    // React Native keeps a rejected headless task running until its timeout.
    handleWidgetUpdate(runtime, request).catch(error => console.error('Widget update failed', error)),
  );
}
