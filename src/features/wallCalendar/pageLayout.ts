// A page runs no script and so cannot measure itself. Its text is fitted here, from the sizes of its style sheet.
import type { Translator } from '../../i18n/translator';
import { formatDate } from '../calendar/dateFormat';
import type { CalendarDay } from '../calendarPage/calendarDays';
import { DAYS_PER_WEEK } from '../calendarPage/pageRange';
import { getContentSize, type Paper } from '../print/paper';
import { formatList } from '../text';
import type { DayEntry } from './dayEntries';
import { estimateLineCount, estimateWidthEm } from './textMetrics';

export type PrintedDay = CalendarDay & { entries: DayEntry[] };

/** The entries of one date that its cell has no room for. */
export type OverflowNote = { dateText: string; text: string };

type MonthGrid = {
  weeks: PrintedDay[][];
  footnotes: OverflowNote[];
  endnotes: OverflowNote[];
  fontSizePt: number;
};

/** The entries that end below `cellHeightPt` move to a footnote, or else to an endnote after the last month. */
type Density = { fontSizePt: number; cellHeightPt: number; hasFootnotes: boolean };

export const LAYOUT = {
  headerHeightPt: 98,
  weekdayHeightPt: 18,
  footerHeightPt: 104,
  ruleWidthPt: 0.75,
  cellPaddingPt: 3,
  dateHeightPt: 27,
  rojHeightPt: 13,
  entryGapPt: 2,
  entryLineHeight: 1.25,
};

const EMPTY_CELL_HEIGHT_PT =
  2 * LAYOUT.cellPaddingPt + LAYOUT.ruleWidthPt + LAYOUT.dateHeightPt + LAYOUT.rojHeightPt;

/** At any density, a cell keeps this many of its Mah and festival entries. */
const RESERVED_ENTRY_COUNT = 3;

/** The smallest that a home printer keeps legible. */
const MIN_FONT_SIZE_PT = 6;

/** More than any page holds. It bounds the work for a month with thousands of events. */
const MAX_PRINTED_EVENT_COUNT = 200;

/** In order of preference: smaller text, then footnotes, and only then endnotes. */
const DENSITIES: Density[] = [
  { fontSizePt: 9, cellHeightsPt: [300], hasFootnotes: true },
  { fontSizePt: 8, cellHeightsPt: [300], hasFootnotes: true },
  { fontSizePt: 7, cellHeightsPt: [300, 200, 160, 120, 100], hasFootnotes: true },
  { fontSizePt: MIN_FONT_SIZE_PT, cellHeightsPt: [120, 100, 85, 75, 65, 0], hasFootnotes: true },
  { fontSizePt: MIN_FONT_SIZE_PT, cellHeightsPt: [100, 85, 75, 65], hasFootnotes: false },
].flatMap(({ cellHeightsPt, ...density }) =>
  cellHeightsPt.map(cellHeightPt => ({ ...density, cellHeightPt })),
);
const MAX_DENSITY: Density = { fontSizePt: MIN_FONT_SIZE_PT, cellHeightPt: 0, hasFootnotes: false };

/** A page is a little shorter than the paper allows, so that a renderer's rounding cannot add a blank one. */
export function getPageHeightPt(paper: Paper): number {
  return getContentSize({ paper, orientation: 'portrait' }).heightPt - 3;
}

function getPageWidthPt(paper: Paper): number {
  return getContentSize({ paper, orientation: 'portrait' }).widthPt;
}

function getCellTextWidthPt(paper: Paper): number {
  return getPageWidthPt(paper) / DAYS_PER_WEEK - 2 * LAYOUT.cellPaddingPt - LAYOUT.ruleWidthPt;
}

/** Reduces `fontSizePt` for an entry with a word that would otherwise break, such as "Hamaspathmaidyem". */
export function fitEntryFontSizePt({ title }: DayEntry, fontSizePt: number, paper: Paper): number {
  const fittingSizePt = getCellTextWidthPt(paper) / Math.max(...title.split(' ').map(estimateWidthEm));
  return Math.max(MIN_FONT_SIZE_PT, Math.min(fontSizePt, fittingSizePt));
}

function estimateTextHeightPt(text: string, fontSizePt: number, widthPt: number): number {
  return estimateLineCount(text, widthPt / fontSizePt) * fontSizePt * LAYOUT.entryLineHeight;
}

function estimateEntryHeightPt(entry: DayEntry, fontSizePt: number, paper: Paper): number {
  const widthPt = getCellTextWidthPt(paper);
  const sizePt = fitEntryFontSizePt(entry, fontSizePt, paper);
  return (
    LAYOUT.entryGapPt +
    estimateTextHeightPt(entry.title, sizePt, widthPt) +
    estimateTextHeightPt(entry.detail ?? '', sizePt, widthPt)
  );
}

function estimateCellHeightPt({ entries }: PrintedDay, fontSizePt: number, paper: Paper): number {
  return entries.reduce(
    (heightPt, entry) => heightPt + estimateEntryHeightPt(entry, fontSizePt, paper),
    EMPTY_CELL_HEIGHT_PT,
  );
}

function countKeptEntries({ entries, events }: PrintedDay, density: Density, paper: Paper): number {
  let heightPt = EMPTY_CELL_HEIGHT_PT;
  const overflowIndex = entries.findIndex(entry => {
    heightPt += estimateEntryHeightPt(entry, density.fontSizePt, paper);
    return heightPt > density.cellHeightPt;
  });
  const minCount = Math.min(entries.length - events.length, RESERVED_ENTRY_COUNT);
  return overflowIndex === -1 ? entries.length : Math.max(overflowIndex, minCount);
}

function fitsOnPage({ weeks, footnotes, fontSizePt }: MonthGrid, paper: Paper): boolean {
  const footnoteText = footnotes.map(({ dateText, text }) => `${dateText} ${text}`).join(' ');
  let heightPt = LAYOUT.headerHeightPt + LAYOUT.weekdayHeightPt + LAYOUT.footerHeightPt;
  heightPt += LAYOUT.entryGapPt + estimateTextHeightPt(footnoteText, fontSizePt, getPageWidthPt(paper));
  for (const week of weeks) {
    heightPt += Math.max(...week.map(day => estimateCellHeightPt(day, fontSizePt, paper)));
  }
  return heightPt <= getPageHeightPt(paper);
}

function buildOverflowNote({ date }: PrintedDay, entries: DayEntry[], t: Translator): OverflowNote {
  const entryTexts = entries.map(({ title, detail }) => (detail ? `${title} (${detail})` : title));
  return { dateText: formatDate(date, 'compactWithoutYear', t), text: formatList(entryTexts, t) };
}

function buildGrid(weeks: PrintedDay[][], density: Density, paper: Paper, t: Translator): MonthGrid {
  const { fontSizePt, hasFootnotes } = density;
  const notes: OverflowNote[] = [];

  function limitEntries(day: PrintedDay): PrintedDay {
    const keptCount = countKeptEntries(day, density, paper);
    const count = day.entries.length - keptCount;
    if (count === 0) {
      return day;
    }
    notes.push(buildOverflowNote(day, day.entries.slice(keptCount), t));
    const detail = t(hasFootnotes ? 'print.page.entriesBelow' : 'print.page.entriesAtEnd', { count });
    return { ...day, entries: [...day.entries.slice(0, keptCount), { kind: 'event', title: '', detail }] };
  }

  return {
    weeks: weeks.map(week => week.map(limitEntries)),
    footnotes: hasFootnotes ? notes : [],
    endnotes: hasFootnotes ? [] : notes,
    fontSizePt,
  };
}

/** Lays out `weeks` at the lowest density that fits on one page. */
export function fitMonthGrid(weeks: PrintedDay[][], paper: Paper, t: Translator): MonthGrid {
  const eventCount = weeks.flat().reduce((count, day) => count + day.events.length, 0);
  const density = DENSITIES.filter(
    ({ hasFootnotes }) => !hasFootnotes || eventCount <= MAX_PRINTED_EVENT_COUNT,
  ).find(candidate => fitsOnPage(buildGrid(weeks, candidate, paper, t), paper));
  return buildGrid(weeks, density ?? MAX_DENSITY, paper, t);
}
