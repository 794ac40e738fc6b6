import type { Services } from '../services/services';
import { createTaskDependencies } from '../store/taskDependencies';
import { refreshSunTimesCache } from '../tasks/refreshSunTimesCache';
import { createSerialTask } from '../tasks/serialTask';
import type { Trigger } from '../tasks/trigger';
import { createAccountRuntime } from './accountRuntime';
import { startMinuteTicker } from './minuteTicker';
import { createReminderRuntime } from './reminderRuntime';
import { createWidgetRuntime } from './widgetRuntime';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Longer than a screen takes to show a change. No widget is in view while the app is. */
const FOREGROUND_WIDGET_DELAY_MS = 50;

/** Creates the stores and tasks of one phone. Nothing is read or scheduled until `loadState`. */
export function createAppRuntime(services: Services) {
  const dependencies = createTaskDependencies(services);
  const { deviceStore, settingsStore, sunTimesStore, eventStore, listStores } = dependencies;
  const account = createAccountRuntime(dependencies);
  const reminders = createReminderRuntime(dependencies);
  const widgets = createWidgetRuntime(dependencies);
  const refreshSunTimes = createSerialTask(() => refreshSunTimesCache(dependencies));
  let isLoaded = false;
  let isUiVisible = false;

  /** Runs every task to its end. A failed task is logged, and runs again on the next trigger. */
  async function runTasks(trigger: Trigger, widgetDelayMs = 0): Promise<void> {
    const runs = [
      reminders.refreshReminders(trigger),
      widgets.refreshWidgetsAfter(widgetDelayMs),
      account.syncOnTrigger(trigger),
    ];
    if (trigger !== 'dataChange') {
      runs.push(refreshSunTimes());
    }
    await Promise.all(runs.map(run => run.catch(error => console.error(`Task failed on ${trigger}`, error))));
  }

  function handleDataChange(): void {
    void runTasks('dataChange', isUiVisible ? FOREGROUND_WIDGET_DELAY_MS : 0);
  }

  /** Reads the stored data once. After a rejection, no task runs until a later call succeeds. */
  const loadState = createSerialTask(async () => {
    if (isLoaded) {
      return;
    }
    const stores = [
      settingsStore,
      sunTimesStore,
      eventStore,
      reminders,
      dependencies.bookmarkStore,
      ...Object.values(listStores),
    ];
    await Promise.all(stores.map(store => store.loadState()));
    await dependencies.familyStore.loadState();
    isLoaded = true;
    account.watchEdits();
    reminders.watchEdits();
    settingsStore.subscribe(handleDataChange);
    dependencies.calendarStore.subscribe(handleDataChange);
    deviceStore.subscribe((state, previousState) => {
      if (state.timeZone !== previousState.timeZone) {
        void runTasks('zoneChange');
      }
    });
  });

  /** Runs the clock and the tasks while the UI is mounted. Call it after `loadState`; it returns a stop function. */
  function startForegroundTasks(): () => void {
    isUiVisible = true;
    let stopTicker = startMinuteTicker(services.clock, deviceStore.refreshState);
    const unsubscribe = services.appState.subscribe(isForeground => {
      isUiVisible = isForeground;
      stopTicker();
      if (isForeground) {
        stopTicker = startMinuteTicker(services.clock, deviceStore.refreshState);
        void runTasks('foreground');
      } else {
        // Timers stop in the background, so a delayed refresh would wait for the next foreground.
        widgets.refreshWidgets().catch(console.error);
      }
    });
    const stopSyncRetries = account.startRetries();
    dependencies.quarantineStore.loadState().catch(console.error);
    // React Native mounts a frame only after the pending microtasks, so the tasks start from a timer.
    const launchTimerId = setTimeout(() => void runTasks('launch'), 0);
    return () => {
      isUiVisible = false;
      clearTimeout(launchTimerId);
      unsubscribe();
      stopTicker();
      stopSyncRetries();
    };
  }

  async function runBackgroundFetch(): Promise<void> {
    await loadState();
    await runTasks('backgroundFetch');
    // The system may suspend the process next, so wait for the runs that pulled events have started.
    await runTasks('dataChange');
  }

  return {
    ...dependencies,
    account,
    reminders,
    widgets,
    refreshSunTimes,
    loadState,
    startForegroundTasks,
    runTasks,
    runBackgroundFetch,
  };
}
