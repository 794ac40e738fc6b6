import type { Translator } from '../../i18n/translator';
import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { formatDate } from '../calendar/dateFormat';
import { formatParsiDay } from '../calendar/parsiNames';
import { canAddReminders, canAddRojBirthday } from '../events/eventAdditions';
import { getEventParsiDay } from '../events/eventDay';
import { isEnteredByRoj } from '../events/eventEdits';
import { getEventTypeName } from '../events/eventText';
import { joinDetails } from '../text';

/** Returns "Birthday · 20 August 1964", with the day in the form in which it was entered. */
export function formatTypeAndDay(event: EventContent, t: Translator): string {
  return joinDetails(
    getEventTypeName(event, t),
    isEnteredByRoj(event)
      ? formatParsiDay(getEventParsiDay(event), t)
      : formatDate(event.date, event.isYearKnown ? 'long' : 'dayAndMonth', t),
  );
}

/** Names what a selection can add to `event`, or returns an empty string. */
export function formatOmissions(event: EventContent, today: IsoDate, t: Translator): string {
  return joinDetails(
    canAddRojBirthday(event) && t('myEvents.noRojBirthday'),
    canAddReminders(event, today) && t('events.detail.noReminders'),
  );
}
