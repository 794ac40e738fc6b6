import type { Core } from '../store/coreStores';

export const createWidgetRuntime: (core: Core) => { run(): Promise<void> } = () => ({ run: async () => {} });
