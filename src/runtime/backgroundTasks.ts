import type { AppRuntime } from './createAppRuntime';

export const registerBackgroundTasks: (runtime: AppRuntime) => void = () => {};
