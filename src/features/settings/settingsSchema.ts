import { array, boolean, number, object, string, type ObjectSchema } from 'yup';
import { NAME_SCRIPTS, RECKONINGS } from '../../types/calendar';
import { LANGUAGES } from '../../types/language';
import { PRAYER_SCRIPTS } from '../../types/prayer';
import { THEME_PREFERENCES, type Settings } from '../../types/settings';
import { GAH_IDS } from '../../types/times';
import { isTimeZone } from '../calendar/timeZone';
import { MAX_REMINDER_MINUTES } from '../events/eventLimits';
import { timetableSchema } from '../times/timetableSchema';

export const MIN_READER_TEXT_SCALE = 0.85;
export const MAX_READER_TEXT_SCALE = 1.8;

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  city: {
    id: '1275339',
    name: 'Mumbai',
    region: 'Maharashtra',
    country: 'India',
    lat: 19.073,
    lng: 72.883,
    timeZone: 'Asia/Kolkata',
  },
  hasChosenCity: false,
  foldedNoticeCityId: null,
  theme: 'system',
  reckoning: 'shenshai',
  timetable: { kind: 'sun', agiaryTimes: null },
  muktadDayCount: 10,
  language: 'en',
  nameScript: 'english',
  prayerScript: 'roman',
  readerTextScale: 1,
  notificationsEnabled: true,
  // 19:00 on the previous day, counted back from 08:00.
  defaultReminderMinutes: 780,
  gahAlertIds: [],
  festivalReminders: [],
  followedTempleIds: [],
};

const minutesBeforeSchema = number().integer().min(0).max(MAX_REMINDER_MINUTES).required();

export const settingsSchema: ObjectSchema<Settings> = object({
  hasCompletedOnboarding: boolean().required(),
  city: object({
    id: string().required(),
    name: string().required(),
    region: string(),
    country: string().required(),
    lat: number().min(-90).max(90).required(),
    lng: number().min(-180).max(180).required(),
    timeZone: string().required().test('timeZone', '${path} must be an IANA time zone', isTimeZone),
    isOutsideCity: boolean(),
  }).required(),
  hasChosenCity: boolean().required(),
  foldedNoticeCityId: string().nullable().defined(),
  theme: string().oneOf(THEME_PREFERENCES).required(),
  reckoning: string().oneOf(RECKONINGS).required(),
  timetable: timetableSchema.required(),
  muktadDayCount: number<10 | 18>().oneOf([10, 18]).required(),
  language: string().oneOf(LANGUAGES).required(),
  nameScript: string().oneOf(NAME_SCRIPTS).required(),
  prayerScript: string().oneOf(PRAYER_SCRIPTS).required(),
  readerTextScale: number().min(MIN_READER_TEXT_SCALE).max(MAX_READER_TEXT_SCALE).required(),
  notificationsEnabled: boolean().required(),
  defaultReminderMinutes: minutesBeforeSchema,
  gahAlertIds: array(string().oneOf(GAH_IDS).required()).required(),
  festivalReminders: array(
    object({
      festivalId: string().required(),
      enabled: boolean().required(),
      minutesBefore: minutesBeforeSchema,
    }),
  ).required(),
  followedTempleIds: array(string().required()).required(),
});
