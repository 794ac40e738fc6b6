import { number, object, ref, string, type ObjectSchema } from 'yup';
import { TIMETABLE_KINDS, type AgiaryTimes, type Timetable } from '../../types/times';

export const MAX_OFFSET_MINUTES = 120;

/** Wide enough for every zone's noon, and narrow enough to catch a confusion of am and pm. */
export const FIXED_TIME_LIMITS = { minMinuteOfDay: 10 * 60, maxMinuteOfDay: 20 * 60 };

const offsetMinutesSchema = number().integer().min(0).max(MAX_OFFSET_MINUTES).required();

const fixedTimeSchema = number()
  .integer()
  .min(FIXED_TIME_LIMITS.minMinuteOfDay)
  .max(FIXED_TIME_LIMITS.maxMinuteOfDay)
  .required();

export const agiaryTimesSchema: ObjectSchema<AgiaryTimes> = object({
  cityId: string().required(),
  cityName: string().required(),
  havanMinutesBeforeSunrise: offsetMinutesSchema,
  rapithwinMinuteOfDay: fixedTimeSchema,
  uzirinMinuteOfDay: fixedTimeSchema.moreThan(ref('rapithwinMinuteOfDay')),
  aiwisruthremMinutesAfterSunset: offsetMinutesSchema,
});

export const timetableSchema: ObjectSchema<Timetable> = object({
  kind: string().oneOf(TIMETABLE_KINDS).required(),
  agiaryTimes: agiaryTimesSchema.nullable().defined(),
});
