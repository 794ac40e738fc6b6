import type { IsoDate } from '../../types/calendar';
import type { City } from '../../types/city';
import type { AgiaryTimes, Timetable, TimetableKind } from '../../types/times';
import { computeModulo } from '../arithmetic';
import { DAY_MS, HOUR_MS, MINUTE_MS, roundToMinute } from '../calendar/durations';
import { convertToEpochDay, getYear } from '../calendar/isoDate';
import { getUtcOffsetMs } from '../calendar/timeZone';
import { getItemAt } from '../collections';
import { computeSunBoundaries, findUnorderedIndex, type GahBoundaries, type SolarDay } from './gah';

/** Without a `timetable`, the Gahs follow the sun. */
export type TimetableOptions = { city: City; timetable?: Timetable };

/** A neighbour is null when it is a polar day. */
type AdjacentDays = { previousDay: SolarDay | null; solarDay: SolarDay; nextDay: SolarDay | null };

const MS_PER_DEGREE_OF_LONGITUDE = 4 * MINUTE_MS;

function findAgiaryTimes({ city, timetable }: TimetableOptions): AgiaryTimes | null {
  return timetable?.kind === 'agiary' && timetable.agiaryTimes?.cityId === city.id
    ? timetable.agiaryTimes
    : null;
}

/** Returns the name of the city to which the stored Agiary times belong, unless that is `city`. */
export function findOtherAgiaryCityName({ city, timetable }: TimetableOptions): string | undefined {
  return timetable?.agiaryTimes?.cityId === city.id ? undefined : timetable?.agiaryTimes?.cityName;
}

/** Returns the kind that is in effect in `city`. Outside the Agiary's own city, the Gahs follow the sun. */
export function getTimetableKind(options: TimetableOptions): TimetableKind {
  const kind = options.timetable?.kind ?? 'sun';
  return kind === 'agiary' && !findAgiaryTimes(options) ? 'sun' : kind;
}

/** Returns the offsets in January and July, one of which is in winter in either hemisphere. */
function getSeasonalOffsetsMs(date: IsoDate, timeZone: string): [number, number] {
  const year = getYear(date);
  return [getUtcOffsetMs(Date.UTC(year, 0), timeZone), getUtcOffsetMs(Date.UTC(year, 6), timeZone)];
}

function getStandardOffsetMs(date: IsoDate, timeZone: string): number {
  // A historical offset can have seconds.
  return roundToMinute(Math.min(...getSeasonalOffsetsMs(date, timeZone)));
}

export function hasDaylightSavingTime(date: IsoDate, timeZone: string): boolean {
  const [januaryOffsetMs, julyOffsetMs] = getSeasonalOffsetsMs(date, timeZone);
  return januaryOffsetMs !== julyOffsetMs;
}

/** Returns the 12:00 of local mean time that is nearest to `instantMs`. */
export function computeMeanNoonMs(instantMs: number, { lng }: City): number {
  const utcTimeMs = 12 * HOUR_MS - lng * MS_PER_DEGREE_OF_LONGITUDE;
  return roundToMinute(Math.round((instantMs - utcTimeMs) / DAY_MS) * DAY_MS + utcTimeMs);
}

/** Returns the times of the mean noon timetable, for the user to adjust. */
export function suggestAgiaryTimes(city: City, date: IsoDate): AgiaryTimes {
  const noonMs = computeMeanNoonMs(convertToEpochDay(date) * DAY_MS, city);
  const rapithwinMinuteOfDay =
    computeModulo(noonMs + getStandardOffsetMs(date, city.timeZone), DAY_MS) / MINUTE_MS;
  return {
    cityId: city.id,
    cityName: city.name,
    havanMinutesBeforeSunrise: 0,
    rapithwinMinuteOfDay,
    uzirinMinuteOfDay: rapithwinMinuteOfDay + 3 * 60,
    aiwisruthremMinutesAfterSunset: 0,
  };
}

/** Returns the boundaries that the mean noon or Agiary timetable gives for `date`. They can be out of order. */
export function computeRequestedBoundaries(
  date: IsoDate,
  solarDay: SolarDay,
  options: TimetableOptions,
): GahBoundaries {
  const times = findAgiaryTimes(options);
  if (!times) {
    return computeSunBoundaries({ ...solarDay, noonMs: computeMeanNoonMs(solarDay.noonMs, options.city) });
  }
  const midnightMs = convertToEpochDay(date) * DAY_MS - getStandardOffsetMs(date, options.city.timeZone);
  const rapithwinMs = midnightMs + times.rapithwinMinuteOfDay * MINUTE_MS;
  const havanLeadMs = times.havanMinutesBeforeSunrise * MINUTE_MS;
  return [
    solarDay.sunriseMs - havanLeadMs,
    rapithwinMs,
    midnightMs + times.uzirinMinuteOfDay * MINUTE_MS,
    solarDay.sunsetMs + times.aiwisruthremMinutesAfterSunset * MINUTE_MS,
    rapithwinMs + 12 * HOUR_MS,
    solarDay.nextSunriseMs - havanLeadMs,
  ];
}

/** Two days share the start of Havan. It depends on no other requested boundary, so that they agree on it. */
function constrainHavanMs(requestedMs: number, previousDay: SolarDay): number {
  const [, , , , ushahinMs, sunriseMs] = computeSunBoundaries(previousDay);
  return requestedMs > ushahinMs ? requestedMs : sunriseMs;
}

/** Replaces each of `requestedBoundaries` that would put the Gahs out of order with the sun's boundary. */
export function constrainBoundaries(
  requestedBoundaries: GahBoundaries,
  { previousDay, solarDay, nextDay }: AdjacentDays,
): GahBoundaries {
  const [requestedHavanMs, , , , , requestedNextHavanMs] = requestedBoundaries;
  const { sunriseMs, nextSunriseMs } = solarDay;
  const nextHavanMs = nextDay ? constrainHavanMs(requestedNextHavanMs, solarDay) : nextSunriseMs;
  const applyLimits = ([
    ,
    rapithwinMs,
    uzirinMs,
    aiwisruthremMs,
    ushahinMs,
  ]: GahBoundaries): GahBoundaries => [
    sunriseMs,
    rapithwinMs,
    uzirinMs,
    aiwisruthremMs,
    ushahinMs,
    nextHavanMs,
  ];
  const boundaries = applyLimits(requestedBoundaries);
  const sunBoundaries = applyLimits(computeSunBoundaries(solarDay));

  // Of an unordered pair, the later boundary is replaced if that is enough. The sun's are in order, so this ends.
  for (let index = findUnorderedIndex(boundaries); index !== -1; index = findUnorderedIndex(boundaries)) {
    const replacedIndex =
      getItemAt(boundaries, index) < getItemAt(sunBoundaries, index + 1) ? index + 1 : index;
    boundaries[replacedIndex] = getItemAt(sunBoundaries, replacedIndex);
  }
  boundaries[0] = previousDay ? constrainHavanMs(requestedHavanMs, previousDay) : sunriseMs;
  return boundaries;
}
