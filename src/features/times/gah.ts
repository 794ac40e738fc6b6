import type { ParsiDay } from '../../types/calendar';
import type { Gah } from '../../types/times';
import { HOUR_MS, roundToMinute } from '../calendar/durations';
import type { SunTimes } from './sunTimes';

export type SolarDay = { sunriseMs: number; noonMs: number; sunsetMs: number; nextSunriseMs: number };

export type GahBoundaries = [
  havanMs: number,
  rapithwinMs: number,
  uzirinMs: number,
  aiwisruthremMs: number,
  ushahinMs: number,
  nextHavanMs: number,
];

const LAST_RAPITHWIN_MAH_INDEX = 7;

/** Returns `boundaryMs` when it is strictly between the limits, and otherwise their midpoint. */
function constrainBoundary(boundaryMs: number, lowerLimitMs: number, upperLimitMs: number): number {
  const isWithinLimits = boundaryMs > lowerLimitMs && boundaryMs < upperLimitMs;
  return isWithinLimits ? boundaryMs : roundToMinute((lowerLimitMs + upperLimitMs) / 2);
}

export function computeSunBoundaries({
  sunriseMs,
  noonMs,
  sunsetMs,
  nextSunriseMs,
}: SolarDay): GahBoundaries {
  const uzirinMs = constrainBoundary(noonMs + 3 * HOUR_MS, noonMs, sunsetMs);
  const ushahinMs = constrainBoundary(noonMs + 12 * HOUR_MS, sunsetMs, nextSunriseMs);
  return [sunriseMs, noonMs, uzirinMs, sunsetMs, ushahinMs, nextSunriseMs];
}

/** Returns the index of the first boundary that is not before the following one, or -1. */
export function findUnorderedIndex(boundaries: GahBoundaries): number {
  return boundaries.findIndex((boundaryMs, index) => boundaryMs >= (boundaries[index + 1] ?? Infinity));
}

/** Rounds the sun times, so that a Gah changes at the minute shown. Returns null for a polar day. */
export function buildSolarDay(sunTimes: SunTimes, nextSunTimes: SunTimes): SolarDay | null {
  if (sunTimes.sunriseMs === null || sunTimes.sunsetMs === null || nextSunTimes.sunriseMs === null) {
    return null;
  }
  const solarDay = {
    sunriseMs: roundToMinute(sunTimes.sunriseMs),
    noonMs: roundToMinute(sunTimes.solarNoonMs),
    sunsetMs: roundToMinute(sunTimes.sunsetMs),
    nextSunriseMs: roundToMinute(nextSunTimes.sunriseMs),
  };
  // Next to a polar day or night, the day or the night can be too short to divide.
  return findUnorderedIndex(computeSunBoundaries(solarDay)) === -1 ? solarDay : null;
}

export function listGahs(boundaries: GahBoundaries, day: ParsiDay): Gah[] {
  const [havanMs, rapithwinMs, uzirinMs, aiwisruthremMs, ushahinMs, nextHavanMs] = boundaries;
  const hasRapithwin = day.kind === 'roj' && day.mahIndex <= LAST_RAPITHWIN_MAH_INDEX;
  return [
    { id: 'havan', startMs: havanMs, endMs: rapithwinMs },
    { id: hasRapithwin ? 'rapithwin' : 'secondHavan', startMs: rapithwinMs, endMs: uzirinMs },
    { id: 'uzirin', startMs: uzirinMs, endMs: aiwisruthremMs },
    { id: 'aiwisruthrem', startMs: aiwisruthremMs, endMs: ushahinMs },
    { id: 'ushahin', startMs: ushahinMs, endMs: nextHavanMs },
  ];
}
