import type { IsoDate } from '../../../types/calendar';

/** `rowNumber` starts at 1, as in a spreadsheet app. */
export type Row = { rowNumber: number; cells: string[] };

/** How the dates that a spreadsheet app stored may differ from what was typed. */
export type DateHints = {
  /** From this year on, the app may have filled in the year. */
  firstEntryYear?: number;
  /** If true, the app may have filled in day 1. */
  hasDaylessFormat?: boolean;
  mayHaveSwappedDates?: boolean;
  /** The date of serial day 0, for a date that has lost its format. */
  epochDate?: IsoDate;
};

/** `rows` omits empty rows. */
export type Table = { name: string; rows: Row[]; dateHints?: DateHints };

/** A column of dates. Each role but `date` is also the type of its events. */
export const DATE_ROLES = ['birthday', 'anniversary', 'navjote', 'remembrance', 'date'] as const;

/** A column that says more about one of the row's dates. */
export const DETAIL_ROLES = ['roj', 'mah', 'day', 'month', 'year', 'sunrise'] as const;

export const COLUMN_ROLES = [
  'ignored',
  'name',
  'surname',
  ...DATE_ROLES,
  'occasion',
  ...DETAIL_ROLES,
  'reckoning',
  'notes',
  'divoData',
] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export type Layout = {
  /** The index of the header in the table's rows, or -1. */
  headerIndex: number;
  /** One item for each column. */
  roles: ColumnRole[];
  /** True when the header does not determine `roles`. */
  needsConfirmation: boolean;
};

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type Column = { header: string; examples: string[]; role: ColumnRole };

export type DateOrderQuestion = {
  kind: 'dateOrder';
  title: string;
  cellText: string;
  dates: Record<DateOrder, IsoDate>;
};

export type SpreadsheetSummary = { columns: Column[]; question?: { kind: 'columns' } | DateOrderQuestion };

export type SpreadsheetAnswers = { roles?: ColumnRole[]; dateOrder?: DateOrder };
