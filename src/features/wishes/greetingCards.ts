import type { MessageName } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { IsoDate, Reckoning } from '../../types/calendar';
import type { EventOccurrence } from '../../types/event';
import type { FestivalRule } from '../../types/festival';
import type { DayOccurrences } from '../agenda/occurrences';
import { listOccurrenceTitles } from '../agenda/occurrenceText';
import { formatDate } from '../calendar/dateFormat';
import { convertToParsiDate } from '../calendar/parsiDate';
import {
  formatMahAndYear,
  formatNamedDay,
  formatParsiDate,
  formatWithReckoning,
} from '../calendar/parsiNames';
import { findLeadingFestival, formatGreeting, getDayMood, type Mood } from '../festivals/festivalMood';
import { describeFestival } from '../festivals/festivalText';
import { joinDetails } from '../text';

export type GreetingCard = {
  mood: Mood;
  name: string;
  greeting: string;
  parsiDateText: string;
  dateText: string;
  /** The line of text that is sent with the image. */
  message: string;
};

/** A recipient assumes Shenshai, so any other `reckoning` is named. */
function appendReckoning(dateText: string, reckoning: Reckoning, t: Translator): string {
  return reckoning === 'shenshai' ? dateText : formatWithReckoning(dateText, reckoning, t);
}

function formatCardDates(date: IsoDate, reckoning: Reckoning, t: Translator) {
  return {
    parsiDateText: appendReckoning(formatParsiDate(convertToParsiDate(date, reckoning), t), reckoning, t),
    dateText: formatDate(date, 'full', t),
  };
}

/** Builds the wishes for the joyful festival `rule` on `date`. */
export function buildFestivalCard(
  rule: FestivalRule,
  date: IsoDate,
  userReckoning: Reckoning,
  t: Translator,
): GreetingCard {
  const { name } = describeFestival(rule, t);
  const greeting = formatGreeting(rule, t);
  const dates = formatCardDates(date, rule.reckoning ?? userReckoning, t);
  const message = t('festivals.wishes.festivalMessage', { greeting, name, parsiDate: dates.parsiDateText });
  return { mood: 'joyful', name, greeting, ...dates, message };
}

/** Builds the card that tells the date: it names the day's leading festival, or else its Roj. */
export function buildDayCard(
  { date, festivals }: DayOccurrences,
  reckoning: Reckoning,
  t: Translator,
): GreetingCard {
  const dates = formatCardDates(date, reckoning, t);
  const message = joinDetails(dates.dateText, dates.parsiDateText, ...listOccurrenceTitles(festivals, t));
  const card = { mood: getDayMood(festivals), ...dates, message };
  const rule = findLeadingFestival(festivals)?.rule;
  if (rule) {
    return { ...card, name: describeFestival(rule, t).name, greeting: formatGreeting(rule, t) };
  }
  const parsiDate = convertToParsiDate(date, reckoning);
  return {
    ...card,
    name: formatNamedDay(parsiDate, t),
    greeting: t('festivals.greetings.blessing'),
    parsiDateText: appendReckoning(formatMahAndYear(parsiDate, t), reckoning, t),
  };
}

function findOccasion({
  event,
  basis,
}: EventOccurrence): MessageName<'festivals.wishes.eventGreetings'> | null {
  if (event.isTempleSalgreh) {
    return null;
  }
  switch (event.type) {
    case 'birthday':
      return basis === 'parsi' ? 'rojBirthday' : 'birthday';
    case 'anniversary':
      return 'anniversary';
    case 'navjote':
      return basis === 'first' ? 'navjote' : 'navjoteAnniversary';
    default:
      return null;
  }
}

/** Builds the wishes for `name` on a birthday, an anniversary or a Navjote. Returns null for any other event. */
export function buildEventCard(
  occurrence: EventOccurrence,
  name: string,
  t: Translator,
): GreetingCard | null {
  const occasion = findOccasion(occurrence);
  if (occasion === null) {
    return null;
  }
  const greeting = t(`festivals.wishes.eventGreetings.${occasion}`);
  return {
    mood: 'joyful',
    name,
    greeting,
    ...formatCardDates(occurrence.date, occurrence.event.reckoning, t),
    message: name === '' ? greeting : t(`festivals.wishes.eventMessages.${occasion}`, { name }),
  };
}
