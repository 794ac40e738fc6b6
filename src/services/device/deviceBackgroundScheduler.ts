import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundScheduler } from '../backgroundScheduler';

type Task = () => Promise<void>;

const FETCH_INTERVAL_MINUTES = 180;
/** Doze limits the rate of an app's alarms, so a Geh alert that is due at the same instant goes first. */
const ALARM_OFFSET_MS = 2000;
const HEADLESS_OPTIONS = { stopOnTerminate: false, startOnBoot: true, enableHeadless: true };

async function runAndFinishTask(task: Task, taskId: string): Promise<void> {
  await task().catch(error => console.error(`Background task failed for taskId (${taskId})`, error));
  BackgroundFetch.finish(taskId);
}

function startPeriodicFetch(task: Task): void {
  BackgroundFetch.configure(
    { ...HEADLESS_OPTIONS, minimumFetchInterval: FETCH_INTERVAL_MINUTES },
    taskId => void runAndFinishTask(task, taskId),
    taskId => BackgroundFetch.finish(taskId),
  ).catch(error => console.warn('Background fetch is unavailable', error));
}

/**
 * `configure` ends a periodic run that is in progress, so it waits for the UI or for the end of a headless
 * run. It is needed in both, because the library cancels a job that the running process has not configured.
 */
function registerAndroidTask(task: Task): void {
  let isPeriodicFetchStarted = false;
  function ensurePeriodicFetch(): void {
    if (!isPeriodicFetchStarted) {
      isPeriodicFetchStarted = true;
      startPeriodicFetch(task);
    }
  }
  function handleAppState(state: string | null | undefined): void {
    if (state === 'active') {
      ensurePeriodicFetch();
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
      return;
    }
    await runAndFinishTask(task, taskId);
    ensurePeriodicFetch();
  });
  AppState.addEventListener('change', handleAppState);
  handleAppState(AppState.currentState);
}

async function scheduleAndroidAlarm(runAtMs: number): Promise<void> {
  await BackgroundFetch.scheduleTask({
    ...HEADLESS_OPTIONS,
    // Each instant has its own id, because `finish` discards a task scheduled under the running task's id.
    taskId: `alarm-${runAtMs}`,
    delay: Math.max(runAtMs - Date.now(), 0) + ALARM_OFFSET_MS,
    forceAlarmManager: true,
  });
}

export function createDeviceBackgroundScheduler(): BackgroundScheduler {
  return Platform.OS === 'android'
    ? { registerTask: registerAndroidTask, scheduleRun: scheduleAndroidAlarm }
    : { registerTask: startPeriodicFetch, scheduleRun: async () => {} };
}
