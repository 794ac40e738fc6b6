import type { ParsiDay } from '../../types/calendar';
import type { Gah } from '../../types/times';
import { HOUR_MS, roundToMinute } from '../calendar/durations';

export type SolarDay = { sunriseMs: number; noonMs: number; sunsetMs: number; nextSunriseMs: number };

const LAST_RAPITHWIN_MAH_INDEX = 7;

/** Returns `boundaryMs` when it is strictly between the limits, and otherwise their midpoint. */
function constrainBoundary(boundaryMs: number, lowerLimitMs: number, upperLimitMs: number): number {
  const isWithinLimits = boundaryMs > lowerLimitMs && boundaryMs < upperLimitMs;
  return isWithinLimits ? boundaryMs : roundToMinute((lowerLimitMs + upperLimitMs) / 2);
}

export function listGahs({ sunriseMs, noonMs, sunsetMs, nextSunriseMs }: SolarDay, day: ParsiDay): Gah[] {
  const hasRapithwin = day.kind === 'roj' && day.mahIndex <= LAST_RAPITHWIN_MAH_INDEX;
  const uzirinStartMs = constrainBoundary(noonMs + 3 * HOUR_MS, noonMs, sunsetMs);
  const ushahinStartMs = constrainBoundary(noonMs + 12 * HOUR_MS, sunsetMs, nextSunriseMs);
  return [
    { id: 'havan', startMs: sunriseMs, endMs: noonMs },
    { id: hasRapithwin ? 'rapithwin' : 'secondHavan', startMs: noonMs, endMs: uzirinStartMs },
    { id: 'uzirin', startMs: uzirinStartMs, endMs: sunsetMs },
    { id: 'aiwisruthrem', startMs: sunsetMs, endMs: ushahinStartMs },
    { id: 'ushahin', startMs: ushahinStartMs, endMs: nextSunriseMs },
  ];
}
