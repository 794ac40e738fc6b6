import type { MessageName } from '../../i18n/messageKey';
import type { Translator } from '../../i18n/translator';
import type { IsoDate, Reckoning } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { formatDate } from '../calendar/dateFormat';
import { buildDateRange, compareByDate } from '../calendar/isoDate';
import { convertToParsiDate } from '../calendar/parsiDate';
import { formatParsiDay, formatWithReckoning } from '../calendar/parsiNames';
import { getEventParsiDay } from './eventDay';
import { formatFirstDate } from './eventText';
import { getObservanceName } from './observanceNames';
import { isParsiRepeat } from './recurrence';
import { listCandidateObservances, listFirstYearCeremonies, type Observance } from './remembrance';

type ScheduleSection = { id: MessageName<'remembrance.sections'>; observances: Observance[] };

const BAJ_COUNT = 5;
/** One year's worth: the twelfth is the Baj. */
const MONTHLY_ROJ_COUNT = 11;

export function getTimeOfDayNote({ id }: Observance, t: Translator): string | undefined {
  return id === 'uthamna' || id === 'chaharum' ? t(`remembrance.timeOfDayNotes.${id}`) : undefined;
}

export function hasSchedule(event: EventContent): boolean {
  return event.type === 'remembrance' && isParsiRepeat(event.repeat);
}

/** Lists the first year's ceremonies and the coming monthly Roj and Baj. A finished first year goes last. */
export function buildSchedule(event: EventContent, today: IsoDate): ScheduleSection[] {
  const range = buildDateRange(today > event.date ? today : event.date, (BAJ_COUNT + 1) * 366);
  // Selected by customary date, so that a date that was moved far away can still be restored.
  const candidates = listCandidateObservances(event, range).sort((first, second) =>
    compareByDate({ date: first.customaryDate }, { date: second.customaryDate }),
  );
  const selectNext = (idPrefix: string, maxCount: number) =>
    candidates
      .filter(({ id }) => id.startsWith(idPrefix))
      .slice(0, maxCount)
      .sort(compareByDate);

  const firstYear: ScheduleSection = { id: 'firstYear', observances: listFirstYearCeremonies(event) };
  const monthly: ScheduleSection = {
    id: 'monthlyRoj',
    observances: selectNext('monthlyRoj', MONTHLY_ROJ_COUNT),
  };
  const yearly: ScheduleSection = { id: 'yearlyBaj', observances: selectNext('baj', BAJ_COUNT) };
  const isInFirstYear = firstYear.observances.some(({ date }) => date >= today);
  const sections = isInFirstYear ? [firstYear, monthly, yearly] : [yearly, monthly, firstYear];
  return sections.filter(({ observances }) => observances.length > 0);
}

/** Returns `event` with `observance` on `date`. The customary date removes the override. */
export function setObservanceDate(event: EventContent, observance: Observance, date: IsoDate): EventContent {
  const { [observance.id]: previousDate, ...otherOverrides } = event.observanceDateOverrides;
  return {
    ...event,
    observanceDateOverrides:
      date === observance.customaryDate ? otherOverrides : { ...otherOverrides, [observance.id]: date },
  };
}

function formatObservanceLine(observance: Observance, reckoning: Reckoning, t: Translator): string {
  const values = {
    observance: getObservanceName(observance.id, t),
    date: formatDate(observance.date, 'medium', t),
    day: formatParsiDay(convertToParsiDate(observance.date, reckoning), t),
  };
  const note = getTimeOfDayNote(observance, t);
  return note
    ? t('remembrance.sharedText.observanceWithNote', { ...values, note })
    : t('remembrance.sharedText.observance', values);
}

/** Returns the schedule as a plain-text message for the family or a priest. */
export function formatScheduleText(event: EventContent, today: IsoDate, t: Translator): string {
  const headingLines = [
    t('remembrance.sharedText.title', { name: event.title }),
    ...(event.isYearKnown
      ? [t('remembrance.sharedText.dayOfPassing', { date: formatFirstDate(event, t) })]
      : []),
    formatWithReckoning(formatParsiDay(getEventParsiDay(event), t), event.reckoning, t),
  ];
  const sectionLines = buildSchedule(event, today).map(({ id, observances }) => [
    t(`remembrance.sections.${id}`),
    ...observances.map(observance => formatObservanceLine(observance, event.reckoning, t)),
  ]);
  return [headingLines, ...sectionLines, [t('remembrance.priestAdvice')]]
    .map(lines => lines.join('\n'))
    .join('\n\n');
}
