import type { IsoDate } from '../../types/calendar';
import type { City } from '../../types/city';
import type { Timetable, TimetableKind } from '../../types/times';
import { convertToAsciiDigits } from '../text';
import { getTimetableKind, suggestAgiaryTimes } from './timetable';

type StoredSettings = { city: City; timetable: Timetable };

/** The offsets are the text of their fields. */
export type TimetableValues = {
  kind: TimetableKind;
  havanMinutesBeforeSunrise: string;
  rapithwinMinuteOfDay: number;
  uzirinMinuteOfDay: number;
  aiwisruthremMinutesAfterSunset: string;
};

export function buildInitialValues({ city, timetable }: StoredSettings, today: IsoDate): TimetableValues {
  const times =
    timetable.agiaryTimes?.cityId === city.id ? timetable.agiaryTimes : suggestAgiaryTimes(city, today);
  return {
    kind: getTimetableKind({ city, timetable }),
    havanMinutesBeforeSunrise: String(times.havanMinutesBeforeSunrise),
    rapithwinMinuteOfDay: times.rapithwinMinuteOfDay,
    uzirinMinuteOfDay: times.uzirinMinuteOfDay,
    aiwisruthremMinutesAfterSunset: String(times.aiwisruthremMinutesAfterSunset),
  };
}

/** An empty offset is 0. The result is not validated. */
export function convertToTimetable(
  { kind, ...values }: TimetableValues,
  { city, timetable }: StoredSettings,
): Timetable {
  if (kind !== 'agiary') {
    return { ...timetable, kind };
  }
  return {
    kind,
    agiaryTimes: {
      ...values,
      cityId: city.id,
      cityName: city.name,
      havanMinutesBeforeSunrise: Number(convertToAsciiDigits(values.havanMinutesBeforeSunrise)),
      aiwisruthremMinutesAfterSunset: Number(convertToAsciiDigits(values.aiwisruthremMinutesAfterSunset)),
    },
  };
}
