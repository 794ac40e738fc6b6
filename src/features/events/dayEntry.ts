// The editor's rules for a date of birth or of passing. They are not in the schema, so stored events still load.
import type { IsoDate } from '../../types/calendar';
import type { EventContent, EventType } from '../../types/event';
import { computeParsiIndexes, isBirthOrDeath } from './eventDay';
import { isEnteredByDayAndMonth, isEnteredByRoj, type EventEdits } from './eventEdits';

/** What the editor was opened with. */
export type EditorSource = { storedEvent?: EventContent; initialValues?: Partial<EventContent> };

/** The date of a birth, wedding or Navjote is never a date of passing, and that is never a date of birth. */
function isDateReusable(fromType: EventType, toType: EventType): boolean {
  if (toType === 'remembrance') {
    return fromType === 'remembrance' || fromType === 'custom';
  }
  return !(fromType === 'remembrance' && toType === 'birthday');
}

/** Returns `edits` with the type `toType`, and without a day that was entered for `fromType` and does not apply. */
export function changeEventType(edits: EventEdits, fromType: EventType, toType: EventType): EventEdits {
  const { date, yearlessDate, isYearKnown, parsiDay, isBeforeSunrise, ...otherEdits } = edits;
  return { ...(isDateReusable(fromType, toType) ? edits : otherEdits), type: toType };
}

/** Returns `storedEvent`, with the day of a new event when its own does not apply to the type in `edits`. */
export function buildStoredBase(storedEvent: EventContent, edits: EventEdits, today: IsoDate): EventContent {
  if (isDateReusable(storedEvent.type, edits.type ?? storedEvent.type)) {
    return storedEvent;
  }
  const event = {
    ...storedEvent,
    date: today,
    isBeforeSunrise: false,
    isYearKnown: true,
    monthlyRojIndex: null,
    observanceDateOverrides: {},
    ceremonyDetails: {},
  };
  return { ...event, ...computeParsiIndexes(event) };
}

/** Returns whether the editor was opened with as much of a Gregorian date as `event` needs. */
function hasSourceDate(event: EventContent, { storedEvent, initialValues }: EditorSource): boolean {
  if (!storedEvent) {
    return initialValues?.date !== undefined && initialValues.isYearKnown !== false;
  }
  const isComplete = event.isYearKnown ? storedEvent.isYearKnown : !isEnteredByRoj(storedEvent);
  return isComplete && isDateReusable(storedEvent.type, event.type);
}

/**
 * Returns whether `event.date` is only a placeholder. There is no default for a date of birth or of passing, nor
 * for the year of an event that was stored with only a day and month.
 */
export function isDateMissing(event: EventContent, edits: EventEdits, source: EditorSource): boolean {
  const { storedEvent } = source;
  const isRequired =
    isBirthOrDeath(event.type) || (storedEvent !== undefined && isEnteredByDayAndMonth(storedEvent));
  const isPicked = edits.date !== undefined || (!event.isYearKnown && edits.yearlessDate !== undefined);
  return isRequired && !isEnteredByRoj(event) && !isPicked && !hasSourceDate(event, source);
}

function hasDateOfDeath({ type, isYearKnown }: EventContent): boolean {
  return type === 'remembrance' && isYearKnown;
}

/** Returns whether a date of passing that is not already stored is after `latestDate`. */
export function isDeathInFuture(
  event: EventContent,
  latestDate: IsoDate,
  storedEvent?: EventContent,
): boolean {
  const isStored =
    storedEvent !== undefined && hasDateOfDeath(storedEvent) && storedEvent.date === event.date;
  return hasDateOfDeath(event) && event.date > latestDate && !isStored;
}

/** Every observance depends on whether a death was before sunrise, so the editor assumes no answer. */
export function isSunriseAnswerMissing(
  event: EventContent,
  edits: EventEdits,
  storedEvent?: EventContent,
): boolean {
  const isAnswered =
    edits.isBeforeSunrise !== undefined ||
    event.isBeforeSunrise ||
    (storedEvent !== undefined && hasDateOfDeath(storedEvent));
  return hasDateOfDeath(event) && !isAnswered;
}
