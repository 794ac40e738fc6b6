// The file is in English in every language, because the import recognizes its headers and occasions by name.
import Papa from 'papaparse';
import { ENGLISH_TRANSLATOR } from '../../../i18n/englishTranslator';
import type { EventContent } from '../../../types/event';
import { formatDate } from '../../calendar/dateFormat';
import { getDayName, getMahName } from '../../calendar/parsiNames';
import { getEventParsiDay } from '../../events/eventDay';
import { isEnteredByDayAndMonth, isEnteredByRoj } from '../../events/eventEdits';
import { compactEvent } from '../compactEvent';
import { createExportLimiter } from '../import/importLimits';
import { mapWithProgress, type Job } from '../job';
import { cleanCell, escapeFormula } from './cellText';

const HEADERS = ['Name', 'Occasion', 'Date', 'Roj', 'Mah', 'Notes', 'Divo data'];

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatDateCell(event: EventContent): string {
  if (event.isYearKnown) {
    return event.date;
  }
  return isEnteredByRoj(event) ? '' : formatDate(event.date, 'dayAndMonth', ENGLISH_TRANSLATOR);
}

function formatRojCells(event: EventContent): [roj: string, mah: string] {
  if (isEnteredByDayAndMonth(event)) {
    return ['', ''];
  }
  const day = getEventParsiDay(event);
  return [
    getDayName(day, ENGLISH_TRANSLATOR),
    day.kind === 'roj' ? getMahName(day.mahIndex, ENGLISH_TRANSLATOR) : 'Gatha',
  ];
}

function listEventCells(event: EventContent): string[] {
  const occasion = ENGLISH_TRANSLATOR(`events.types.${event.type}`);
  const divoData = JSON.stringify(compactEvent({ ...event, notes: '' }));
  return [event.title, occasion, formatDateCell(event), ...formatRojCells(event), event.notes, divoData];
}

function serializeRow(cells: string[]): string {
  return `${Papa.unparse([cells.map(cleanCell).map(escapeFormula)], { quotes: true })}\r\n`;
}

/** Throws FileRefusalError when Divo could not import the result. */
export function* buildEventCsv(events: readonly EventContent[]): Job<string> {
  const limitExport = createExportLimiter(events.length);
  const rows = yield* mapWithProgress(events, event => limitExport(serializeRow(listEventCells(event))));
  return BYTE_ORDER_MARK + serializeRow(HEADERS) + rows.join('');
}
