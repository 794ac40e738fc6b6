import type { Clock } from '../../src/services/system';

export type FakeClock = Clock & {
  /** Moves the clock, and fires the timers whose delay has elapsed. */
  setNowMs(nowMs: number): void;
  advanceBy(durationMs: number): void;
};

/** A clock that moves only when told to. */
export function createFakeClock(initialNowMs: number): FakeClock {
  let nowMs = initialNowMs;
  const timers = new Set<{ callback(): void; remainingMs: number }>();

  function advanceBy(durationMs: number): void {
    nowMs += durationMs;
    for (const timer of [...timers]) {
      // A move backwards also expires timers, so the app reads the clock again.
      timer.remainingMs -= Math.abs(durationMs);
      if (timer.remainingMs <= 0 && timers.delete(timer)) {
        timer.callback();
      }
    }
  }

  return {
    getNowMs: () => nowMs,
    startTimer(callback, delayMs) {
      const timer = { callback, remainingMs: delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    setNowMs: nextNowMs => advanceBy(nextNowMs - nowMs),
    advanceBy,
  };
}
