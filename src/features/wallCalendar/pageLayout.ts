// A page runs no script and so cannot measure itself. Its text is fitted here, from the sizes of its style sheet.
import type { Translator } from '../../i18n/translator';
import type { CalendarDay } from '../calendarPage/calendarDays';
import { DAYS_PER_WEEK } from '../calendarPage/pageRange';
import { getContentSize, type Paper } from '../print/paper';
import type { DayEntry } from './dayEntries';
import { estimateLineCount } from './lineCount';

export type PrintedDay = CalendarDay & { entries: DayEntry[] };
export type MonthGrid = { weeks: PrintedDay[][]; fontSizePt: number };

export const LAYOUT = {
  headerHeightPt: 84,
  weekdayHeightPt: 18,
  footerHeightPt: 104,
  ruleWidthPt: 0.75,
  cellPaddingPt: 3,
  dateHeightPt: 27,
  rojHeightPt: 13,
  entryGapPt: 2,
  entryLineHeight: 1.25,
};

/** The smallest that a home printer keeps legible. */
const MIN_FONT_SIZE_PT = 6;
const FONT_SIZES_PT = [8, 7.5, 7, 6.5, MIN_FONT_SIZE_PT];

/** More than any cell holds. It bounds the work for a day with hundreds of events. */
const MAX_EVENTS_PER_DAY = 25;

/** A page is a little shorter than the paper allows, so that a renderer's rounding cannot add a blank one. */
export function getPageHeightPt(paper: Paper): number {
  return getContentSize({ paper, orientation: 'portrait' }).heightPt - 3;
}

function getGridHeightPt(paper: Paper): number {
  return getPageHeightPt(paper) - LAYOUT.headerHeightPt - LAYOUT.weekdayHeightPt - LAYOUT.footerHeightPt;
}

function estimateCellHeightPt(entries: DayEntry[], fontSizePt: number, paper: Paper): number {
  const insetPt = 2 * LAYOUT.cellPaddingPt + LAYOUT.ruleWidthPt;
  const cellWidthPt = getContentSize({ paper, orientation: 'portrait' }).widthPt / DAYS_PER_WEEK;
  const lineWidthEm = (cellWidthPt - insetPt) / fontSizePt;
  let heightPt = insetPt + LAYOUT.dateHeightPt + LAYOUT.rojHeightPt;
  for (const { title, detail } of entries) {
    const lineCount = estimateLineCount(title, lineWidthEm) + estimateLineCount(detail ?? '', lineWidthEm);
    heightPt += LAYOUT.entryGapPt + lineCount * fontSizePt * LAYOUT.entryLineHeight;
  }
  return heightPt;
}

/** A week is as tall as its fullest day. */
function fitsOnPage({ weeks, fontSizePt }: MonthGrid, paper: Paper): boolean {
  let remainingPt = getGridHeightPt(paper);
  return weeks.every(week => {
    remainingPt -= Math.max(...week.map(({ entries }) => estimateCellHeightPt(entries, fontSizePt, paper)));
    return remainingPt >= 0;
  });
}

function limitEvents(day: PrintedDay, maxEventCount: number, t: Translator): PrintedDay {
  const omittedCount = day.events.length - maxEventCount;
  if (omittedCount <= 0) {
    return day;
  }
  const title = t(maxEventCount === 0 ? 'common.eventCount' : 'print.page.moreEvents', {
    count: omittedCount,
  });
  return {
    ...day,
    entries: [...day.entries.slice(0, -omittedCount), { kind: 'event', title, detail: null }],
  };
}

/** Selects the largest text that fits. If none does, the fullest days end with a count of their other events. */
export function fitMonthGrid(weeks: PrintedDay[][], paper: Paper, t: Translator): MonthGrid {
  const buildGrid = (fontSizePt: number, maxEventCount: number) => ({
    fontSizePt,
    weeks: weeks.map(week => week.map(day => limitEvents(day, maxEventCount, t))),
  });
  const fontSizePt = FONT_SIZES_PT.find(sizePt => fitsOnPage(buildGrid(sizePt, MAX_EVENTS_PER_DAY), paper));
  if (fontSizePt !== undefined) {
    return buildGrid(fontSizePt, MAX_EVENTS_PER_DAY);
  }
  let maxEventCount = 0;
  while (fitsOnPage(buildGrid(MIN_FONT_SIZE_PT, maxEventCount + 1), paper)) {
    maxEventCount++;
  }
  return buildGrid(MIN_FONT_SIZE_PT, maxEventCount);
}
