import type { Core } from '../store/coreStores';
import type { Trigger } from '../tasks/trigger';

type ReminderRuntime = {
  load(): Promise<void>;
  run(trigger: Trigger): Promise<void>;
  /** Shows the system prompt when the user has not yet answered it. Never rejects. */
  requestPermission(): Promise<void>;
};

export const createReminderRuntime: (core: Core) => ReminderRuntime = () => ({
  load: async () => {},
  run: async () => {},
  requestPermission: async () => {},
});
