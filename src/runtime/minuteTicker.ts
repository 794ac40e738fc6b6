import { MINUTE_MS } from '../features/calendar/durations';
import type { Clock } from '../services/system';

/** Calls `onTick` at once and then at the start of each minute. Returns a function that stops it. */
export function startMinuteTicker(clock: Clock, onTick: () => void): () => void {
  let cancelTimer: () => void;
  function handleTick(): void {
    cancelTimer = clock.startTimer(handleTick, MINUTE_MS - (clock.getNowMs() % MINUTE_MS));
    onTick();
  }
  handleTick();
  return () => cancelTimer();
}
