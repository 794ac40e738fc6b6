import type { Services } from '../services/services';
import { createCore } from '../store/coreStores';
import { refreshSunTimesCache } from '../tasks/refreshSunTimesCache';
import { createSerialTask } from '../tasks/serialTask';
import type { Trigger } from '../tasks/trigger';
import { createAccountRuntime } from './accountRuntime';
import { startMinuteTicker } from './minuteTicker';
import { createReminderRuntime } from './reminderRuntime';
import { createWidgetRuntime } from './widgetRuntime';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Creates the stores and tasks of one phone. Nothing is read or scheduled until `load`. */
export function createAppRuntime(services: Services) {
  const core = createCore(services);
  const { deviceStore, settingsStore, sunTimesStore, eventStore } = core;
  const account = createAccountRuntime(core);
  const reminders = createReminderRuntime(core);
  const widgets = createWidgetRuntime(core);
  const refreshSunTimes = createSerialTask(() => refreshSunTimesCache(core));
  let isLoaded = false;

  /** Runs every task to its end. A failed task is logged, and runs again on the next trigger. */
  async function runTasks(trigger: Trigger): Promise<void> {
    const runs = [reminders.run(trigger), widgets.run(), account.run(trigger)];
    if (trigger !== 'dataChange') {
      runs.push(refreshSunTimes());
    }
    await Promise.all(runs.map(run => run.catch(error => console.error(`Task failed on ${trigger}`, error))));
  }

  /** Reads the stored data once. After a rejection, no task runs until a later call succeeds. */
  const load = createSerialTask(async () => {
    if (isLoaded) {
      return;
    }
    await Promise.all(
      [settingsStore, sunTimesStore, eventStore, reminders, account].map(part => part.load()),
    );
    isLoaded = true;
    settingsStore.subscribe(() => void runTasks('dataChange'));
    eventStore.subscribe((state, previousState) => {
      if (state.events !== previousState.events) {
        void runTasks('dataChange');
      }
    });
    deviceStore.subscribe((state, previousState) => {
      if (state.timeZone !== previousState.timeZone) {
        void runTasks('zoneChange');
      }
    });
  });

  /** Runs the clock and the tasks while the UI is mounted. Call it after `load`; it returns a stop function. */
  function start(): () => void {
    let stopTicker = startMinuteTicker(services.clock, deviceStore.refresh);
    const unsubscribe = services.appState.subscribe(isForeground => {
      stopTicker();
      if (isForeground) {
        stopTicker = startMinuteTicker(services.clock, deviceStore.refresh);
        void runTasks('foreground');
      }
    });
    const stopAccount = account.start();
    core.quarantineStore.load().catch(console.error);
    // React Native mounts a frame only after the pending microtasks, so the tasks start from a timer.
    const launchTimerId = setTimeout(() => void runTasks('launch'), 0);
    return () => {
      clearTimeout(launchTimerId);
      unsubscribe();
      stopTicker();
      stopAccount();
    };
  }

  async function runBackgroundFetch(): Promise<void> {
    await load();
    await runTasks('backgroundFetch');
    // The system may suspend the process next, so wait for the runs that pulled events have started.
    await runTasks('dataChange');
  }

  return { ...core, account, reminders, widgets, refreshSunTimes, load, start, runTasks, runBackgroundFetch };
}
