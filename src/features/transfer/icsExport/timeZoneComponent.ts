import { serializeMinuteOfDay } from '../../calendar/clockTime';
import { DAY_MS, MINUTE_MS, roundToMinute } from '../../calendar/durations';
import { getUtcOffsetMs } from '../../calendar/timeZone';
import type { JcalComponent, JcalProperty } from '../jcal';
import type { Job } from '../job';

/** Shorter than the time between two transitions of one zone. */
const SCAN_STEP_MS = 28 * DAY_MS;

function formatUtcOffset(offsetMs: number): string {
  return (offsetMs < 0 ? '-' : '+') + serializeMinuteOfDay(Math.round(Math.abs(offsetMs) / MINUTE_MS));
}

function buildTransition(instantMs: number, fromOffsetMs: number, toOffsetMs: number): JcalComponent {
  const properties: JcalProperty[] = [
    ['dtstart', {}, 'date-time', new Date(instantMs + fromOffsetMs).toISOString().slice(0, 19)],
    ['tzoffsetfrom', {}, 'utc-offset', formatUtcOffset(fromOffsetMs)],
    ['tzoffsetto', {}, 'utc-offset', formatUtcOffset(toOffsetMs)],
  ];
  return [toOffsetMs > fromOffsetMs ? 'daylight' : 'standard', properties, []];
}

/** Finds, by bisection, the first minute after `startMs` that has the offset of `endMs`. */
function findTransitionMs(startMs: number, endMs: number, timeZone: string): number {
  if (endMs - startMs <= MINUTE_MS) {
    return endMs;
  }
  const middleMs = roundToMinute((startMs + endMs) / 2);
  return getUtcOffsetMs(middleMs, timeZone) === getUtcOffsetMs(endMs, timeZone)
    ? findTransitionMs(startMs, middleMs, timeZone)
    : findTransitionMs(middleMs, endMs, timeZone);
}

/** Builds a VTIMEZONE with each transition from `startYear` through `endYear`. Its progress stays at 0. */
export function* buildTimeZoneComponent(
  timeZone: string,
  startYear: number,
  endYear: number,
): Job<JcalComponent> {
  const startMs = Date.UTC(startYear, 0, 1) - DAY_MS;
  const endMs = Date.UTC(endYear + 1, 0, 1);
  let offsetMs = getUtcOffsetMs(startMs, timeZone);
  const transitions = [buildTransition(startMs, offsetMs, offsetMs)];
  for (let scanMs = startMs; scanMs < endMs; scanMs += SCAN_STEP_MS) {
    const nextOffsetMs = getUtcOffsetMs(scanMs + SCAN_STEP_MS, timeZone);
    if (nextOffsetMs !== offsetMs) {
      const transitionMs = findTransitionMs(scanMs, scanMs + SCAN_STEP_MS, timeZone);
      transitions.push(buildTransition(transitionMs, offsetMs, nextOffsetMs));
      offsetMs = nextOffsetMs;
    }
    yield 0;
  }
  return ['vtimezone', [['tzid', {}, 'text', timeZone]], transitions];
}
