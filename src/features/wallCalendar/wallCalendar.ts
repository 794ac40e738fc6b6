import type { EventContent } from '../../types/event';
import { listCalendarDays } from '../calendarPage/calendarDays';
import { groupItems } from '../collections';
import type { FestivalSettings } from '../festivals/festivalRules';
import { html } from '../print/html';
import type { PrintDocument } from '../print/printDocument';
import { renderMonth, type PageOptions } from './monthPage';
import { TORAN_DEFINITION } from './pageArtwork';
import { buildPageStyles } from './pageStyles';
import { formatPeriod, getPrintedRange, serializePeriod, type PrintPeriod } from './printPeriod';

export type WallCalendarOptions = PrintPeriod &
  PageOptions &
  FestivalSettings & { events: readonly EventContent[] };

/** Builds a calendar with one page for each Gregorian month of the period, and then any entries that did not fit. */
export function buildWallCalendar(options: WallCalendarOptions): PrintDocument {
  const { events, paper, t } = options;
  const days = listCalendarDays(getPrintedRange(options), events, options);
  const daysByMonth = groupItems(days, ({ date }) => date.slice(0, 7));
  const months = [...daysByMonth.values()].map(monthDays => renderMonth(monthDays, options));
  return {
    baseName: `divo-calendar-${serializePeriod(options)}`,
    title: t('print.page.documentTitle', { period: formatPeriod(options, t) }),
    language: t.language,
    paper,
    orientation: 'portrait',
    css: buildPageStyles(paper),
    body: html`${TORAN_DEFINITION}${months.map(({ page }) => page)}${months.map(({ appendix }) => appendix)}`,
  };
}
