import { formatEventTime } from '../../features/agenda/occurrenceText';
import type { HourFormat } from '../../features/calendar/clockTime';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { getEventParsiDay } from '../../features/events/eventDay';
import { isEnteredByRoj } from '../../features/events/eventEdits';
import { formatFirstDate } from '../../features/events/eventText';
import { isParsiRepeat } from '../../features/events/recurrence';
import { describeRepeat } from '../../features/events/repeatLabel';
import { formatList, joinDetails } from '../../features/text';
import type {
  Addition,
  Adjustment,
  ImportPlan,
  SkippedEntry,
} from '../../features/transfer/import/importTypes';
import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';
import { listImportGroups } from './importGroups';
import { formatAdjustment } from './transferText';

/** A correction answers these. */
const ASSUMPTIONS: Adjustment[] = ['conflictingOccasions', 'assumedBirthday', 'assumedAfterSunrise'];

/** Returns "Birthday · 14 March 1956" and, on a second line, the Roj of an event that repeats on it. */
export function describeImportedEvent(event: EventContent, hourFormat: HourFormat, t: Translator): string {
  const { type, repeat, time } = event;
  const details = joinDetails(
    type === 'custom' && repeat !== 'none'
      ? describeRepeat(repeat, type, t).label
      : t(`events.types.${type}`),
    !isEnteredByRoj(event) && formatFirstDate(event, t, 'long'),
    time !== null && formatEventTime(event, hourFormat, t),
  );
  return isParsiRepeat(repeat) ? `${details}\n${formatParsiDay(getEventParsiDay(event), t)}` : details;
}

export function listAdditionMessages(
  addition: Addition,
  { isCorrected }: { isCorrected: boolean },
  t: Translator,
): string[] {
  const { similarTitle, unconfirmedYear, adjustments } = addition;
  const messages = adjustments
    .filter(adjustment => !isCorrected || !ASSUMPTIONS.includes(adjustment))
    .map(adjustment => formatAdjustment(adjustment, t));
  if (unconfirmedYear !== undefined && !isCorrected) {
    messages.unshift(t('transfer.import.uncertainYear', { year: unconfirmedYear }));
  }
  if (similarTitle !== undefined) {
    messages.unshift(t('transfer.import.likelyDuplicate', { title: similarTitle }));
  }
  return messages;
}

/** Returns "Row 10 · 31/02/2015". */
export function describeSkippedEntry({ location, cellText }: SkippedEntry, t: Translator): string {
  return joinDetails(
    location?.sheetName,
    location && t('transfer.import.row', { rowNumber: location.rowNumber }),
    cellText,
  );
}

/** Returns one line for each thing that the list of new events does not show. */
export function summarizePlan(plan: ImportPlan, t: Translator): string {
  const lines = listImportGroups(plan).flatMap(({ id, items }) =>
    id === 'new' || items.length === 0 ? [] : t(`transfer.summary.${id}`, { count: items.length }),
  );
  const unusedColumns = plan.spreadsheet?.columns.filter(
    ({ role, examples }) => role === 'ignored' && examples.length > 0,
  );
  const headers = formatList(unusedColumns?.map(({ header }) => header) ?? [], t);
  if (headers) {
    lines.push(t('transfer.summary.unusedColumns', { headers }));
  }
  return lines.join('\n') || t('transfer.summary.complete');
}
