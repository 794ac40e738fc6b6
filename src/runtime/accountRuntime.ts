import type { Core } from '../store/coreStores';
import type { Trigger } from '../tasks/trigger';

type AccountRuntime = { load(): Promise<void>; run(trigger: Trigger): Promise<void>; start(): () => void };

export const createAccountRuntime: (core: Core) => AccountRuntime = () => ({
  load: async () => {},
  run: async () => {},
  start: () => () => {},
});
