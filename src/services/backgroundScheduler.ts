export type BackgroundScheduler = {
  /**
   * Runs `task` periodically, and on Android also after a reboot, an app update and a change of clock
   * or zone. Call it while the bundle loads, because a run can start the process with no UI.
   */
  registerTask(task: () => Promise<void>): void;
  /** Runs the registered task once at `runAtMs`. It has no effect on iOS, which has no exact alarms. */
  scheduleRun(runAtMs: number): Promise<void>;
};
