/** Keeps the instant of the last scheduled run in `state`. It starts no runs. */
export function createFakeBackgroundScheduler() {
  const state = { runAtMs: null as number | null };
  return {
    state,
    registerTask() {},
    async scheduleRun(runAtMs: number) {
      state.runAtMs = runAtMs;
    },
  };
}
