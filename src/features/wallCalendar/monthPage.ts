import type { Translator } from '../../i18n/translator';
import { formatDate, WEEKDAY_IDS } from '../calendar/dateFormat';
import { getDayOfMonth, getWeekdayIndex } from '../calendar/isoDate';
import { getDayName, getReckoningName } from '../calendar/parsiNames';
import { formatMahSpan, isAgiaryDay, isAnRoja, type CalendarDay } from '../calendarPage/calendarDays';
import { getPageRange } from '../calendarPage/pageRange';
import { getItemAt, groupItems } from '../collections';
import { getDayMood } from '../festivals/festivalMood';
import { html, type Html } from '../print/html';
import type { Paper } from '../print/paper';
import { listDayEntries, type DayEntry } from './dayEntries';
import { renderGahTable, type GahTableOptions } from './gahTable';
import { LAMP, renderSymbol, SYMBOL_IDS, TORAN_BORDER } from './pageArtwork';
import { fitEntryFontSizePt, fitMonthGrid, type OverflowNote, type PrintedDay } from './pageLayout';

export type PageOptions = GahTableOptions & { paper: Paper };

function renderEntry({ kind, title, detail }: DayEntry, fontSizePt: number): Html {
  return html`<p class="entry ${kind}" style="font-size: ${fontSizePt}pt"><b>${title}</b>${detail}</p>`;
}

function renderDay(day: PrintedDay, fontSizePt: number, { paper, t }: PageOptions): Html {
  const symbols = [
    day.moonDay && renderSymbol(day.moonDay),
    isAgiaryDay(day) && renderSymbol('agiaryDay'),
    isAnRoja(day) && renderSymbol('anRoja'),
  ];
  return html`<div data-date="${day.date}" class="${getDayMood(day.festivals)}">
    <p class="date ${isAgiaryDay(day) && 'red'}"><b>${getDayOfMonth(day.date)}</b>${symbols}</p>
    <p class="roj">${getDayName(day.parsiDate, t)}</p>
    ${day.entries.map(entry => renderEntry(entry, fitEntryFontSizePt(entry, fontSizePt, paper)))}
  </div>`;
}

function renderWeek(days: PrintedDay[], fontSizePt: number, options: PageOptions): Html {
  const firstWeekdayIndex = getWeekdayIndex(getItemAt(days, 0).date);
  const cells = WEEKDAY_IDS.map((_, weekdayIndex) => {
    const day = days[weekdayIndex - firstWeekdayIndex];
    return day ? renderDay(day, fontSizePt, options) : html`<div></div>`;
  });
  return html`<div class="week">${cells}</div>`;
}

function formatMonthTitle(days: CalendarDay[], t: Translator): string {
  return formatDate(getItemAt(days, 0).date, 'monthAndYear', t);
}

function renderHeader(days: CalendarDay[], { reckoning, t }: PageOptions): Html {
  const daysByYear = groupItems(days, ({ parsiDate }) => parsiDate.year);
  return html`<header>
    ${TORAN_BORDER}
    <div class="titles">
      ${LAMP}
      <h1>${formatMonthTitle(days, t)}</h1>
      <p class="mah-span">
        ${[...daysByYear.values()].map(yearDays => html`<b>${formatMahSpan(yearDays, t)}</b>`)}
        ${t('print.page.reckoning', { reckoning: getReckoningName(reckoning, t) })}
      </p>
    </div>
  </header>`;
}

function renderFooter(days: CalendarDay[], options: PageOptions): Html {
  const { t } = options;
  const legendItems = SYMBOL_IDS.map(
    id => html`<span>${renderSymbol(id)}${t(`print.page.legend.${id}`)}</span>`,
  );
  const dates = days.map(({ date }) => date);
  return html`<footer>
    <p class="legend">${legendItems}</p>
    ${renderGahTable(dates, options)}
  </footer>`;
}

function renderNote({ dateText, text }: OverflowNote): Html {
  return html`<b>${dateText}</b> ${text} `;
}

function renderEndnotes(days: CalendarDay[], endnotes: OverflowNote[], t: Translator): Html {
  return html`<section class="endnotes">
    <h2>${t('print.page.endnotesTitle', { month: formatMonthTitle(days, t) })}</h2>
    ${endnotes.map(note => html`<p>${renderNote(note)}</p>`)}
  </section>`;
}

/** Renders `days`, which are one Gregorian month, as one `page`. `appendix` has the entries that do not fit it. */
export function renderMonth(
  days: CalendarDay[],
  options: PageOptions,
): { page: Html; appendix: Html | null } {
  const { paper, hourFormat, t } = options;
  const printedDays = days.map(day => ({ ...day, entries: listDayEntries(day, hourFormat, t) }));
  const daysByWeek = groupItems(printedDays, ({ date }) => getPageRange(date, 'week').startDate);
  const { weeks, footnotes, endnotes, fontSizePt } = fitMonthGrid([...daysByWeek.values()], paper, t);
  const page = html`<section class="page">
    ${renderHeader(days, options)}
    <div class="weekdays">${WEEKDAY_IDS.map(id => html`<b>${t(`dates.weekdays.${id}`)}</b>`)}</div>
    ${weeks.map(week => renderWeek(week, fontSizePt, options))}
    <p class="footnotes" style="font-size: ${fontSizePt}pt">${footnotes.map(renderNote)}</p>
    ${renderFooter(days, options)}
  </section>`;
  return { page, appendix: endnotes.length > 0 ? renderEndnotes(days, endnotes, t) : null };
}
