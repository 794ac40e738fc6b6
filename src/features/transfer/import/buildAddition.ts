// Decides the type, the year and the repeat of a candidate, for every kind of file.
import { RECKONINGS, type IsoDate, type ParsiDay, type Reckoning } from '../../../types/calendar';
import type { EventContent, EventRepeat, EventType } from '../../../types/event';
import { addDays, getYear, isSupportedDate } from '../../calendar/isoDate';
import { computeParsiIndexes, convertToParsiIndexes, isBirthOrDeath } from '../../events/eventDay';
import { EVENT_DEFAULTS } from '../../events/eventSchema';
import { isDeepEqual } from '../../objects';
import { moveToDate, moveToDayAndMonth, moveToParsiDay } from './eventStart';
import { inferEventType } from './eventType';
import { fitText } from './importText';
import type { Addition, Adjustment, Candidate, FileDate, ImportOptions } from './importTypes';

/** Address books write these for a date with no year. A real date can have them too, so the user is asked. */
const PLACEHOLDER_YEARS = [1900, 1904];

/** How far ahead a two-digit year can put a wedding or a Navjote. */
const MAX_PLANNING_DAYS = 3 * 365;

function resolveCentury(
  { date, yearStatus }: FileDate,
  type: EventType,
  today: IsoDate,
  laterDates: Candidate['laterDates'] = [],
): IsoDate {
  if (yearStatus !== 'twoDigit') {
    return date;
  }
  const latestDate = isBirthOrDeath(type) ? today : addDays(today, MAX_PLANNING_DAYS);
  const isOutOfOrder = laterDates.some(
    later =>
      later.fileDate.yearStatus !== 'missing' && date > resolveCentury(later.fileDate, later.type, today),
  );
  const earlierDate = `19${date.slice(2)}`;
  // 1900, unlike 2000, has no 29 February.
  return (date > latestDate || isOutOfOrder) && isSupportedDate(earlierDate) ? earlierDate : date;
}

function isYearDoubtful(date: IsoDate, type: EventType, today: IsoDate): boolean {
  return (
    PLACEHOLDER_YEARS.includes(getYear(date)) ||
    (type === 'remembrance' && date > today) ||
    // Spreadsheets and address books fill in the current year.
    (type === 'birthday' && getYear(date) >= getYear(today))
  );
}

/** Finds the reckoning, and the side of sunrise, for which `date` falls on `parsiDay`. */
function matchParsiDay(date: IsoDate, parsiDay: ParsiDay, preferredReckoning: Reckoning) {
  return [preferredReckoning, ...RECKONINGS]
    .flatMap(reckoning => [false, true].map(isBeforeSunrise => ({ date, reckoning, isBeforeSunrise })))
    .find(start => isDeepEqual(computeParsiIndexes(start), convertToParsiIndexes(parsiDay)));
}

/** Moves `event` to the day of `candidate`, without a year that cannot be trusted. */
export function applyCandidateDay(event: EventContent, candidate: Candidate, today: IsoDate): Addition {
  if (!candidate.fileDate) {
    return { event: moveToParsiDay(event, candidate.parsiDay, today), adjustments: [] };
  }
  const { fileDate, parsiDay, statedFields } = candidate;
  const date = resolveCentury(fileDate, event.type, today, candidate.laterDates);
  if (fileDate.yearStatus === 'missing') {
    return { event: moveToDayAndMonth(event, date, today), adjustments: [] };
  }
  const matchedStart = parsiDay && matchParsiDay(date, parsiDay, event.reckoning);
  if (matchedStart) {
    return { event: moveToDate({ ...event, ...matchedStart }, date), adjustments: [] };
  }
  const adjustments: Adjustment[] = parsiDay ? ['rojMismatch'] : [];
  const isAnniversary = statedFields.repeat === undefined || statedFields.repeat === 'yearlyGregorian';
  if (fileDate.yearStatus === 'uncertain' || (isAnniversary && isYearDoubtful(date, event.type, today))) {
    // A custom event shows no age, so it keeps its first date.
    const movedEvent =
      event.type === 'custom' ? moveToDate(event, date) : moveToDayAndMonth(event, date, today);
    return { event: movedEvent, adjustments, unconfirmedYear: getYear(date) };
  }
  return { event: moveToDate(event, date), adjustments };
}

function getDefaultRepeat(type: EventType, isUpcoming: boolean): EventRepeat {
  if (type === 'remembrance') {
    return 'yearlyParsi';
  }
  return type === 'custom' && isUpcoming ? 'none' : 'yearlyGregorian';
}

/** The event is valid by construction. The schema, which is slow, checks it only when it is saved. */
export function buildAddition(candidate: Candidate, { today, reckoning, t }: ImportOptions): Addition {
  const { id, fileDate, parsiDay, statedFields } = candidate;
  const text = fitText(candidate, t);
  const isUpcoming = fileDate?.yearStatus === 'stated' && fileDate.date >= today;
  const namedType = inferEventType(...candidate.typeHints);
  const type = namedType ?? (candidate.isBirthdayByDefault && !isUpcoming ? 'birthday' : 'custom');
  const undatedEvent: EventContent = {
    ...EVENT_DEFAULTS,
    id,
    title: text.title,
    notes: text.notes,
    type,
    date: today,
    repeat: getDefaultRepeat(type, isUpcoming),
    reckoning,
    ...statedFields,
  };
  const addition = applyCandidateDay(undatedEvent, candidate, today);

  const adjustments = [...text.adjustments, ...candidate.adjustments, ...addition.adjustments];
  if (type === 'birthday' && namedType === undefined) {
    adjustments.push('assumedBirthday');
  }
  const isBajFromDate = type === 'remembrance' && addition.event.repeat === 'yearlyParsi' && !parsiDay;
  if (isBajFromDate && statedFields.isBeforeSunrise === undefined) {
    adjustments.push('assumedAfterSunrise');
  }
  return { ...addition, adjustments };
}
