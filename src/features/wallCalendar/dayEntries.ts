import type { Translator } from '../../i18n/translator';
import type { ParsiDay } from '../../types/calendar';
import type { EventOccurrence } from '../../types/event';
import type { FestivalOccurrence } from '../../types/festival';
import {
  formatEventOwner,
  formatEventTime,
  formatFestivalDay,
  getOccurrenceTitle,
} from '../agenda/occurrenceText';
import type { HourFormat } from '../calendar/clockTime';
import { formatMah } from '../calendar/parsiNames';
import type { CalendarDay } from '../calendarPage/calendarDays';
import { formatOccurrenceLabel } from '../events/occurrenceLabel';
import { joinDetails } from '../text';

/** A block of text under the date and the Roj of a printed day. */
export type DayEntry = { kind: 'mah' | 'festival' | 'event'; title: string; detail: string | null };

function listMahEntries(day: ParsiDay, t: Translator): DayEntry[] {
  if (day.kind === 'roj') {
    return day.rojIndex === 1 ? [{ kind: 'mah', title: formatMah(day.mahIndex, t), detail: null }] : [];
  }
  return day.gathaIndex === 1 ? [{ kind: 'mah', title: t('dates.parsi.gathas'), detail: null }] : [];
}

function buildFestivalEntry(festival: FestivalOccurrence, t: Translator): DayEntry {
  return { kind: 'festival', title: getOccurrenceTitle(festival, t), detail: formatFestivalDay(festival, t) };
}

function buildEventEntry(occurrence: EventOccurrence, hourFormat: HourFormat, t: Translator): DayEntry {
  // Visitors read a wall calendar too, so the label gives no age.
  const label = formatOccurrenceLabel(
    { ...occurrence, event: { ...occurrence.event, isYearKnown: false } },
    t,
  );
  const detail = joinDetails(
    label,
    formatEventTime(occurrence.event, hourFormat, t),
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
    ...listMahEntries(day.parsiDate, t),
    ...[...day.festivals, ...namedObservances].map(festival => buildFestivalEntry(festival, t)),
    ...day.events.map(occurrence => buildEventEntry(occurrence, hourFormat, t)),
  ];
}
