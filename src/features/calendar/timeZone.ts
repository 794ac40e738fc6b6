// The only module that reads time zone rules. The dayjs timezone plugin returns Invalid Date on Hermes.
import { LEGACY_TIME_ZONE_NAMES } from '../../data/legacyTimeZoneNames';
import type { IsoDate } from '../../types/calendar';
import { computeModulo } from '../arithmetic';
import { DAY_MS, MINUTE_MS } from './durations';
import { convertFromEpochDay, convertToEpochDay } from './isoDate';

type ZoneCache = { formatter: Intl.DateTimeFormat; offsetMsByEpochDay: Map<number, number> };

const zoneCaches = new Map<string, ZoneCache>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    // `timeZoneName` is omitted because Hermes on iOS formats it incorrectly.
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch (error) {
    const legacyName = LEGACY_TIME_ZONE_NAMES.get(timeZone);
    if (legacyName === undefined) {
      throw error;
    }
    return createFormatter(legacyName);
  }
}

function getZoneCache(timeZone: string): ZoneCache {
  let cache = zoneCaches.get(timeZone);
  if (!cache) {
    cache = { formatter: createFormatter(timeZone), offsetMsByEpochDay: new Map() };
    zoneCaches.set(timeZone, cache);
  }
  return cache;
}

function computeOffsetMs(instantMs: number, { formatter }: ZoneCache): number {
  const parts = formatter.formatToParts(instantMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find(part => part.type === type)?.value);
  // With `hour12: false`, some engines format midnight as hour 24.
  const hour = getPart('hour') % 24;
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    hour,
    getPart('minute'),
    getPart('second'),
  );
  return wallClockMs - Math.floor(instantMs / 1000) * 1000;
}

function getDayStartOffsetMs(epochDay: number, cache: ZoneCache): number {
  let offsetMs = cache.offsetMsByEpochDay.get(epochDay);
  if (offsetMs === undefined) {
    offsetMs = computeOffsetMs(epochDay * DAY_MS, cache);
    cache.offsetMsByEpochDay.set(epochDay, offsetMs);
  }
  return offsetMs;
}

/** Returns the offset of `timeZone` at `instantMs`, positive east of UTC. */
export function getUtcOffsetMs(instantMs: number, timeZone: string): number {
  const cache = getZoneCache(timeZone);
  const epochDay = Math.floor(instantMs / DAY_MS);
  const offsetMs = getDayStartOffsetMs(epochDay, cache);
  const isTransitionDay = offsetMs !== getDayStartOffsetMs(epochDay + 1, cache);
  return isTransitionDay ? computeOffsetMs(instantMs, cache) : offsetMs;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    getZoneCache(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** A synced event, or the phone itself, can name a zone that this phone's `Intl` does not know. */
export function selectKnownTimeZone(timeZone: string | null, fallbackTimeZone: string): string {
  return timeZone !== null && isTimeZone(timeZone) ? timeZone : fallbackTimeZone;
}

export function getLocalDate(instantMs: number, timeZone: string): IsoDate {
  return convertFromEpochDay(Math.floor((instantMs + getUtcOffsetMs(instantMs, timeZone)) / DAY_MS));
}

/** Returns the date in that one of `timeZones` which is furthest ahead of UTC. */
export function getLatestLocalDate(instantMs: number, timeZones: string[]): IsoDate {
  const maxOffsetMs = Math.max(...timeZones.map(timeZone => getUtcOffsetMs(instantMs, timeZone)));
  return convertFromEpochDay(Math.floor((instantMs + maxOffsetMs) / DAY_MS));
}

/** Returns the wall-clock time as minutes after midnight. */
export function getMinuteOfDay(instantMs: number, timeZone: string): number {
  return Math.floor(computeModulo(instantMs + getUtcOffsetMs(instantMs, timeZone), DAY_MS) / MINUTE_MS);
}

/**
 * Returns the instant at which clocks in `timeZone` show `minuteOfDay` on `date`. A repeated time
 * resolves to its first instant, and a skipped time moves forward by the length of the gap.
 */
export function convertToInstantMs(date: IsoDate, minuteOfDay: number, timeZone: string): number {
  const wallClockMs = convertToEpochDay(date) * DAY_MS + minuteOfDay * MINUTE_MS;
  const earlierOffsetMs = getUtcOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getUtcOffsetMs(wallClockMs - earlierOffsetMs, timeZone);
  const isAfterTransition =
    laterOffsetMs !== earlierOffsetMs &&
    getUtcOffsetMs(wallClockMs - laterOffsetMs, timeZone) === laterOffsetMs;
  return wallClockMs - (isAfterTransition ? laterOffsetMs : earlierOffsetMs);
}
