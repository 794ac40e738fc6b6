import type { IsoDate, ParsiDate, Reckoning } from '../../types/calendar';
import type { City } from '../../types/city';
import type { Choghadiya, Gah, GahId } from '../../types/times';
import { HOUR_MS, roundToMinute } from '../calendar/durations';
import { addDays, getWeekdayIndex } from '../calendar/isoDate';
import { convertToParsiDate } from '../calendar/parsiDate';
import { getLocalDate } from '../calendar/timeZone';
import { getItemAt } from '../collections';
import { listChoghadiyas, SLOTS_PER_HALF_DAY } from './choghadiya';
import { buildSolarDay, computeSunBoundaries, listGahs, type SolarDay } from './gah';
import type { SunTimes } from './sunTimes';
import {
  computeRequestedBoundaries,
  constrainBoundaries,
  getTimetableKind,
  type TimetableOptions,
} from './timetable';

export type ScheduleOptions = TimetableOptions & {
  reckoning: Reckoning;
  getSunTimes: (city: City, date: IsoDate) => SunTimes;
};

/** One Parsi day, from sunrise (`startMs`) to the next sunrise (`endMs`, exclusive). */
export type DaySchedule = {
  date: IsoDate;
  parsiDate: ParsiDate;
  startMs: number;
  endMs: number;
  /** 5 periods, or none on a polar day. With an early Havan, they start before `startMs` and end before `endMs`. */
  gahs: Gah[];
  /** The next day's Havan, when it starts before `endMs`. */
  nextHavan?: Gah;
  /** The Gahs that start by the sun, because the timetable would put them out of order on this day. */
  fallbackGahIds?: GahId[];
  /** 16 slots, or none on a polar day. */
  choghadiyas: Choghadiya[];
};

/** Returns the instant at which the Roj changes. */
export function getDayStartMs({ sunriseMs, solarNoonMs }: SunTimes): number {
  return roundToMinute(sunriseMs ?? solarNoonMs - 6 * HOUR_MS);
}

function findSolarDay(date: IsoDate, { city, getSunTimes }: ScheduleOptions): SolarDay | null {
  return buildSolarDay(getSunTimes(city, date), getSunTimes(city, addDays(date, 1)));
}

function buildTimetableGahs(date: IsoDate, solarDay: SolarDay, options: ScheduleOptions) {
  const requestedBoundaries = computeRequestedBoundaries(date, solarDay, options);
  const boundaries = constrainBoundaries(requestedBoundaries, {
    previousDay: findSolarDay(addDays(date, -1), options),
    solarDay,
    nextDay: findSolarDay(addDays(date, 1), options),
  });
  const gahs = listGahs(boundaries, convertToParsiDate(date, options.reckoning));
  const fallbackGahs = gahs.filter((gah, index) => gah.startMs !== requestedBoundaries[index]);
  return { gahs, fallbackGahIds: fallbackGahs.map(gah => gah.id) };
}

function findEarlyHavan(date: IsoDate, options: ScheduleOptions): Gah | undefined {
  const solarDay = findSolarDay(date, options);
  return solarDay
    ? buildTimetableGahs(date, solarDay, options).gahs.find(gah => gah.startMs < solarDay.sunriseMs)
    : undefined;
}

/** Builds the Parsi day that begins on `date`. */
export function buildDaySchedule(date: IsoDate, options: ScheduleOptions): DaySchedule {
  const { city, reckoning, getSunTimes } = options;
  const nextDate = addDays(date, 1);
  const sunTimes = getSunTimes(city, date);
  const nextSunTimes = getSunTimes(city, nextDate);
  const solarDay = buildSolarDay(sunTimes, nextSunTimes);
  const parsiDate = convertToParsiDate(date, reckoning);
  const schedule = {
    date,
    parsiDate,
    startMs: getDayStartMs(sunTimes),
    endMs: getDayStartMs(nextSunTimes),
    gahs: solarDay ? listGahs(computeSunBoundaries(solarDay), parsiDate) : [],
    choghadiyas: solarDay ? listChoghadiyas(solarDay, getWeekdayIndex(date)) : [],
  };
  if (!solarDay || getTimetableKind(options) === 'sun') {
    return schedule;
  }
  return {
    ...schedule,
    ...buildTimetableGahs(date, solarDay, options),
    nextHavan: findEarlyHavan(nextDate, options),
  };
}

/** Returns the start of the first night Choghadiya, which no timetable moves. Throws a RangeError for a polar day. */
export function getSunsetMs({ choghadiyas }: DaySchedule): number {
  return getItemAt(choghadiyas, SLOTS_PER_HALF_DAY).startMs;
}

/** Lists the Gahs that run at some time from the sunrise of `schedule` to the next. Find the current Gah in these. */
export function listOverlappingGahs({ gahs, nextHavan }: DaySchedule): Gah[] {
  return nextHavan ? [...gahs, nextHavan] : gahs;
}

/** Returns the date on which the Parsi day that contains `instantMs` began. */
export function findRojDate(
  instantMs: number,
  { city, getSunTimes }: Pick<ScheduleOptions, 'city' | 'getSunTimes'>,
): IsoDate {
  const date = getLocalDate(instantMs, city.timeZone);
  if (instantMs < getDayStartMs(getSunTimes(city, date))) {
    return addDays(date, -1);
  }
  // At high latitudes, the next sunrise can precede local midnight.
  const nextDate = addDays(date, 1);
  return instantMs < getDayStartMs(getSunTimes(city, nextDate)) ? date : nextDate;
}

/** Returns the Parsi day that contains `instantMs`. */
export function findDaySchedule(instantMs: number, options: ScheduleOptions): DaySchedule {
  return buildDaySchedule(findRojDate(instantMs, options), options);
}
