import type { IsoDate, ParsiDay, Reckoning } from './calendar';

type DateRule =
  | { kind: 'parsiDate' | 'rojEqualsMah'; day: ParsiDay }
  | { kind: 'gregorianFixed'; gregorianMonth: number; gregorianDay: number }
  | { kind: 'everyMonthRoj'; rojIndexes: readonly number[] };

export type FestivalRule = DateRule & {
  id: string;
  searchAliases: readonly string[];
  /** A solemn day gets no greeting. An observance is a tag on the day and not an Agenda row. */
  category: 'festival' | 'solemn' | 'observance';
  durationDays: number;
  /** Null follows the user's setting. */
  reckoning: Reckoning | null;
};

export type FestivalOccurrence = {
  kind: 'festival';
  date: IsoDate;
  rule: FestivalRule;
  /** From 1 to `rule.durationDays`. */
  dayNumber: number;
};
