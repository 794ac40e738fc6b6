// Applies what the user chose in the preview. A valid event stays valid.
import type { IsoDate } from '../../../types/calendar';
import type { EventContent, EventRepeat, EventType } from '../../../types/event';
import { isSupportedDate } from '../../calendar/isoDate';
import {
  addDefaultReminders,
  addRojRepeat,
  canAddReminders,
  canAddRojRepeat,
} from '../../events/eventAdditions';
import { getEventParsiDay, isBirthOrDeath } from '../../events/eventDay';
import { isEnteredByRoj } from '../../events/eventEdits';
import { moveToDate, moveToDayAndMonth, moveToParsiDay } from './eventStart';
import type { Addition, Adjustment, ImportPlan } from './importTypes';

/** `year` is null when it is not known. Without `hasRojRepeat`, the event follows `addsRojBirthdays`. */
export type Correction = {
  type: EventType;
  year: number | null;
  isBeforeSunrise: boolean;
  hasRojRepeat?: boolean;
};

export type ImportChoices = {
  /** The ids of the additions to store, and of the stored events that take the file's version. */
  selectedIds: ReadonlySet<string>;
  correctionsById: ReadonlyMap<string, Correction>;
  addsRojBirthdays: boolean;
  addsReminders: boolean;
};

type ChoiceOptions = { today: IsoDate; defaultReminderMinutes: number };

const DATE_WARNINGS: Adjustment[] = ['rojMismatch', 'uncertainDay', 'uncertainOrder'];

export function isSelectedByDefault({ isPast, similarTitle, adjustments }: Addition): boolean {
  const isDayDoubtful = adjustments.some(adjustment => DATE_WARNINGS.includes(adjustment));
  return !isPast && similarTitle === undefined && !isDayDoubtful;
}

export function buildDefaultChoices({ additions, isPlainList = false }: ImportPlan): ImportChoices {
  return {
    selectedIds: new Set(additions.filter(isSelectedByDefault).map(({ event }) => event.id)),
    correctionsById: new Map(),
    addsRojBirthdays: isPlainList,
    addsReminders: isPlainList,
  };
}

/** A yearly event whose title is only a name has the type `custom`, and is usually a birthday. */
export function canBeBirthday(type: EventType): boolean {
  return type === 'birthday' || type === 'custom';
}

function getCorrectedRepeat({ type, repeat }: EventContent, newType: EventType): EventRepeat {
  if (newType === type) {
    return repeat;
  }
  if (newType === 'remembrance') {
    return 'yearlyParsi';
  }
  return type === 'remembrance' || (newType === 'birthday' && repeat === 'none') ? 'yearlyGregorian' : repeat;
}

export function isValidCorrection(event: EventContent, { type, year }: Correction, today: IsoDate): boolean {
  if (year === null) {
    return getCorrectedRepeat(event, type) !== 'none';
  }
  const date = `${year}${event.date.slice(4)}`;
  return isSupportedDate(date) && !(isBirthOrDeath(type) && date > today);
}

/** `correction` must pass `isValidCorrection`. */
export function applyCorrection(event: EventContent, correction: Correction, today: IsoDate): EventContent {
  const { type, year, isBeforeSunrise } = correction;
  const correctedEvent = { ...event, type, isBeforeSunrise, repeat: getCorrectedRepeat(event, type) };
  if (isEnteredByRoj(event)) {
    return moveToParsiDay(correctedEvent, getEventParsiDay(event), today);
  }
  return year === null
    ? moveToDayAndMonth(correctedEvent, event.date, today)
    : moveToDate(correctedEvent, `${year}${event.date.slice(4)}`);
}

/** Returns the event of `addition` with its correction and its Roj repeat. */
export function buildChosenEvent(addition: Addition, choices: ImportChoices, today: IsoDate): EventContent {
  const correction = choices.correctionsById.get(addition.event.id);
  const event = correction ? applyCorrection(addition.event, correction, today) : addition.event;
  const isYearTrusted = correction !== undefined || addition.unconfirmedYear === undefined;
  const hasRojRepeat =
    correction?.hasRojRepeat ?? (choices.addsRojBirthdays && isYearTrusted && canBeBirthday(event.type));
  return hasRojRepeat && canAddRojRepeat(event) ? addRojRepeat(event) : event;
}

/** Lists the events to add, and the versions that replace stored events. */
export function listChosenEvents(
  { additions, differences = [] }: ImportPlan,
  choices: ImportChoices,
  { today, defaultReminderMinutes }: ChoiceOptions,
): { newEvents: EventContent[]; replacements: EventContent[] } {
  const addReminders = (event: EventContent) =>
    choices.addsReminders && canAddReminders(event, today)
      ? addDefaultReminders(event, defaultReminderMinutes)
      : event;
  return {
    newEvents: [...additions, ...differences.flatMap(({ namesake }) => namesake ?? [])]
      .filter(({ event }) => choices.selectedIds.has(event.id))
      .map(addition => addReminders(buildChosenEvent(addition, choices, today))),
    replacements: differences
      .map(({ fileVersion }) => fileVersion)
      .filter(({ id }) => choices.selectedIds.has(id)),
  };
}
