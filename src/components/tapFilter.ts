import { createContext } from 'react';

type Tap = { timeMs: number; pageX: number; pageY: number; isRepeatable: boolean };

/** Returns whether `tap` should act. */
type TapFilter = (tap: Tap) => boolean;

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_DISTANCE = 48;

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_DISTANCE
  );
}

/** Creates a filter that rejects the second tap of a double tap, unless both are on repeatable controls. */
export function createTapFilter(): TapFilter {
  let lastTap: Tap | undefined;
  return tap => {
    if (lastTap && isDoubleTap(lastTap, tap) && !(lastTap.isRepeatable && tap.isRepeatable)) {
      return false;
    }
    lastTap = tap;
    return true;
  };
}

/** All controls share one filter, because the first tap can move another control under the finger. */
export const TapFilterContext = createContext<TapFilter>(() => true);
