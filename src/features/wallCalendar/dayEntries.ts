import type { Translator } from '../../i18n/translator';
import type { ParsiDay } from '../../types/calendar';
import type { EventOccurrence } from '../../types/event';
import type { FestivalOccurrence } from '../../types/festival';
import {
  formatEventOwner,
  formatOccurrenceTime,
  formatFestivalDay,
  getOccurrenceTitle,
} from '../agenda/occurrenceText';
import type { HourFormat } from '../calendar/clockTime';
import { formatMahOrGathas } from '../calendar/parsiNames';
import { isMahStart, type CalendarDay } from '../calendarPage/calendarDays';
import { formatLabelWithoutAge } from '../events/occurrenceLabel';
import { joinDetails } from '../text';

/** A block of text under the date and the Roj of a printed day. */
export type DayEntry = { kind: 'mah' | 'festival' | 'event'; title: string; detail: string | null };

function buildMahEntry(day: ParsiDay, t: Translator): DayEntry {
  return { kind: 'mah', title: formatMahOrGathas(day, t), detail: null };
}

function buildFestivalEntry(festival: FestivalOccurrence, t: Translator): DayEntry {
  return { kind: 'festival', title: getOccurrenceTitle(festival, t), detail: formatFestivalDay(festival, t) };
}

function buildEventEntry(occurrence: EventOccurrence, hourFormat: HourFormat, t: Translator): DayEntry {
  // Visitors read a wall calendar too, so the label gives no age.
  const label = formatLabelWithoutAge(occurrence, t);
  const detail = joinDetails(
    label,
    formatOccurrenceTime(occurrence, hourFormat, t),
    formatEventOwner(occurrence.event, t),
  );
  return { kind: 'event', title: occurrence.event.title, detail };
}

/** Lists the change of Mah, the festivals and then the events of `day`. */
export function listDayEntries(day: CalendarDay, hourFormat: HourFormat, t: Translator): DayEntry[] {
  // The monthly observances are symbols, and Bahman Mah would fill every cell.
  const namedObservances = day.observances.filter(
    ({ rule }) => rule.kind !== 'everyMonthRoj' && rule.durationDays === 1,
  );
  return [
    ...(isMahStart(day.parsiDate) ? [buildMahEntry(day.parsiDate, t)] : []),
    ...[...day.festivals, ...namedObservances].map(festival => buildFestivalEntry(festival, t)),
    ...day.events.map(occurrence => buildEventEntry(occurrence, hourFormat, t)),
  ];
}
