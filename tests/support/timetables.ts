import fc from 'fast-check';
import { FIXED_TIME_LIMITS, MAX_OFFSET_MINUTES } from '../../src/features/times/timetableSchema';
import type { City } from '../../src/types/city';
import type { AgiaryTimes, Timetable, TimetableKind } from '../../src/types/times';

/** Havan 36 minutes before sunrise, Rapithwin at 12:40, Uzirin at 15:40 and Aiwisruthrem 72 minutes after sunset. */
export function buildAgiaryTimetable(city: City, overrides: Partial<AgiaryTimes> = {}): Timetable {
  return {
    kind: 'agiary',
    agiaryTimes: {
      cityId: city.id,
      cityName: city.name,
      havanMinutesBeforeSunrise: 36,
      rapithwinMinuteOfDay: 12 * 60 + 40,
      uzirinMinuteOfDay: 15 * 60 + 40,
      aiwisruthremMinutesAfterSunset: 72,
      ...overrides,
    },
  };
}

/** Generates timetables of every kind, including those with Uzirin before Rapithwin, which the form refuses. */
export function buildTimetableArbitrary(city: City): fc.Arbitrary<Timetable> {
  const fixedTime = fc.integer({
    min: FIXED_TIME_LIMITS.minMinuteOfDay,
    max: FIXED_TIME_LIMITS.maxMinuteOfDay,
  });
  return fc
    .record({
      kind: fc.constantFrom<TimetableKind>('agiary', 'agiary', 'meanNoon', 'sun'),
      havanMinutesBeforeSunrise: fc.nat(MAX_OFFSET_MINUTES),
      rapithwinMinuteOfDay: fixedTime,
      uzirinMinuteOfDay: fixedTime,
      aiwisruthremMinutesAfterSunset: fc.nat(MAX_OFFSET_MINUTES),
    })
    .map(({ kind, ...times }) => ({ ...buildAgiaryTimetable(city, times), kind }));
}
