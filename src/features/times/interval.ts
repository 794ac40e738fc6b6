import type { Interval } from '../../types/times';
import { roundToMinute } from '../calendar/durations';

/** Returns `interval` without the parts that are outside `limits`. The two must overlap. */
export function clipInterval<Item extends Interval>(interval: Item, limits: Interval): Item {
  return {
    ...interval,
    startMs: Math.max(interval.startMs, limits.startMs),
    endMs: Math.min(interval.endMs, limits.endMs),
  };
}

/** Finds the interval that contains `instantMs`, with boundaries rounded to the minute as displayed. */
export function findCurrentInterval<Item extends Interval>(
  intervals: Item[],
  instantMs: number,
): Item | undefined {
  return intervals.find(
    ({ startMs, endMs }) => instantMs >= roundToMinute(startMs) && instantMs < roundToMinute(endMs),
  );
}
