import { getMoonIllumination } from 'suncalc';
import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import type { City } from '../../types/city';
import { computeModulo } from '../arithmetic';
import { DAY_MS } from '../calendar/durations';
import { addDays, convertToEpochDay } from '../calendar/isoDate';
import { getItemAt } from '../collections';
import { getDayStartMs } from './daySchedule';
import { memoizeByCityAndDate } from './memoizeByCityAndDate';
import { computeSunTimes } from './sunTimes';

export type MoonDay = 'amas' | 'poonam';

const REFERENCE_CONJUNCTION_MS = Date.parse('2000-01-06T18:14:00Z');
const SYNODIC_MONTH_DAYS = 29.530588;

/** Covers the error of the mean age (18 hours), and the 37 hours from noon UTC to the last city's next sunrise. */
const MOON_DAY_MARGIN_DAYS = 2.5;

// To Parsis the "new moon" is Chandrat, the first crescent, so the dark phase is "No moon".
const PHASE_IDS = [
  'noMoon',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'fullMoon',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;

/** Returns the mean age of the moon as a fraction of its cycle: 0 is no moon and 0.5 is full. */
export function computeMoonPhase(instantMs: number): number {
  return (
    computeModulo((instantMs - REFERENCE_CONJUNCTION_MS) / DAY_MS, SYNODIC_MONTH_DAYS) / SYNODIC_MONTH_DAYS
  );
}

/** Each of the eight names is centred on its nominal `phase`. */
export function getMoonPhaseName(phase: number, t: Translator): string {
  const phaseId = getItemAt(PHASE_IDS, Math.round(phase * PHASE_IDS.length) % PHASE_IDS.length);
  return t(`times.moonPhases.${phaseId}`);
}

const isWaxingAtSunrise = memoizeByCityAndDate(
  (city, date) => getMoonIllumination(new Date(getDayStartMs(computeSunTimes(city, date)))).waxing,
);

/** Returns whether the true conjunction (Amas) or opposition (Poonam) is between the sunrise of `date` and the next. */
export function findMoonDay(date: IsoDate, city: City): MoonDay | null {
  const halfCyclePhase = computeMoonPhase((convertToEpochDay(date) + 0.5) * DAY_MS) % 0.5;
  if (Math.min(halfCyclePhase, 0.5 - halfCyclePhase) * SYNODIC_MONTH_DAYS > MOON_DAY_MARGIN_DAYS) {
    return null;
  }
  const isWaxingAtEnd = isWaxingAtSunrise(city, addDays(date, 1));
  if (isWaxingAtSunrise(city, date) === isWaxingAtEnd) {
    return null;
  }
  return isWaxingAtEnd ? 'amas' : 'poonam';
}
