import { formatDate } from '../../features/calendar/dateFormat';
import { formatParsiDay } from '../../features/calendar/parsiNames';
import { getEventParsiDay } from '../../features/events/eventDay';
import { isEnteredByRoj } from '../../features/events/eventEdits';
import { foldText, joinDetails } from '../../features/text';
import type { Translator } from '../../i18n/translator';
import type { EventContent } from '../../types/event';

/** Returns "Birthday · 20 August 1964". */
export function formatTypeAndDate(event: EventContent, t: Translator): string {
  const dateText = isEnteredByRoj(event)
    ? formatParsiDay(getEventParsiDay(event), t)
    : formatDate(event.date, event.isYearKnown ? 'long' : 'dayAndMonth', t);
  return joinDetails(t(`events.types.${event.type}`), dateText);
}

/** Folds each title once, because `localeCompare` is slow on Hermes. */
export function sortByTitle<Event extends EventContent>(events: Event[]): Event[] {
  return events
    .map(event => ({ event, key: foldText(event.title) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ event }) => event);
}
