import type { Core } from '../store/coreStores';
import { createRefreshWidgetsTask } from '../tasks/refreshWidgets';
import { createSerialTask } from '../tasks/serialTask';

export function createWidgetRuntime(core: Core) {
  let refreshWidgets = createRefreshWidgetsTask(core);
  const run = createSerialTask(() => refreshWidgets());

  /** Stores and draws the snapshot even when nothing has changed since the last run. */
  function rebuild(): Promise<void> {
    refreshWidgets = createRefreshWidgetsTask(core);
    return run();
  }

  return { run, rebuild };
}
