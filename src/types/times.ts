/** `endMs` is exclusive. */
export type Interval = { startMs: number; endMs: number };

export const GAH_IDS = ['havan', 'rapithwin', 'secondHavan', 'uzirin', 'aiwisruthrem', 'ushahin'] as const;
export type GahId = (typeof GAH_IDS)[number];
export type Gah = Interval & { id: GahId };

export const TIMETABLE_KINDS = ['sun', 'meanNoon', 'agiary'] as const;
export type TimetableKind = (typeof TIMETABLE_KINDS)[number];

/** Applies only in the city with `cityId`. Each minute of the day is in standard time. */
export type AgiaryTimes = {
  cityId: string;
  cityName: string;
  havanMinutesBeforeSunrise: number;
  rapithwinMinuteOfDay: number;
  uzirinMinuteOfDay: number;
  aiwisruthremMinutesAfterSunset: number;
};

/** The rule for the starts of the Gahs. `agiaryTimes` is kept while another `kind` is selected. */
export type Timetable = { kind: TimetableKind; agiaryTimes: AgiaryTimes | null };

export type ChoghadiyaId = 'udveg' | 'chal' | 'labh' | 'amrit' | 'kaal' | 'shubh' | 'rog';
export type Choghadiya = Interval & { id: ChoghadiyaId };
