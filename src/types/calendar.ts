/** A Gregorian date with no time or zone, as `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;

/** Both ends are inclusive. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

export const RECKONINGS = ['shenshai', 'kadmi', 'fasli'] as const;
export type Reckoning = (typeof RECKONINGS)[number];

/** A day of the Parsi year. Indexes start at 1. */
export type ParsiDay =
  { kind: 'roj'; mahIndex: number; rojIndex: number } | { kind: 'gatha'; gathaIndex: number };

export type ParsiDate = ParsiDay & { year: number };

/** A Roj of any Mah, or a Gatha day. */
export type NamedDay = { kind: 'roj'; rojIndex: number } | { kind: 'gatha'; gathaIndex: number };

export const NAME_SCRIPTS = ['english', 'gujarati'] as const;
export type NameScript = (typeof NAME_SCRIPTS)[number];
