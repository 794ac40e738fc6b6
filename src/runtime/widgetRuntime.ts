import type { TaskDependencies } from '../store/taskDependencies';
import { applyTimeout } from '../tasks/applyTimeout';
import { createRefreshWidgetsTask } from '../tasks/refreshWidgets';
import { createSerialTask } from '../tasks/serialTask';

export function createWidgetRuntime(dependencies: TaskDependencies) {
  let runRefreshTask = createRefreshWidgetsTask(dependencies);
  const refreshWidgets = createSerialTask(() => applyTimeout(runRefreshTask()));

  async function refreshWidgetsAfter(delayMs: number): Promise<void> {
    if (delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, delayMs));
    }
    await refreshWidgets();
  }

  /** Stores and draws the snapshot even when nothing has changed since the last run. */
  function rebuildWidgets(): Promise<void> {
    runRefreshTask = createRefreshWidgetsTask(dependencies);
    return refreshWidgets();
  }

  return { refreshWidgets, refreshWidgetsAfter, rebuildWidgets };
}
