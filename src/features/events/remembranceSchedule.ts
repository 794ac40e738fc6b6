import { RECKONING_NAMES } from '../../data/names';
import type { IsoDate, NameScript } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { formatDate } from '../calendar/dateFormat';
import { buildDateRange, compareByDate } from '../calendar/isoDate';
import { convertToParsiDate } from '../calendar/parsiDate';
import { formatParsiDay } from '../calendar/parsiNames';
import { getEventParsiDay } from './eventDay';
import { formatFirstDate } from './eventText';
import { getObservanceName } from './observanceNames';
import { isParsiRepeat } from './recurrence';
import { listCandidateObservances, listFirstYearCeremonies, type Observance } from './remembrance';

type ScheduleSection = { title: string; observances: Observance[] };

export const PRIEST_ADVICE = 'Customs vary, so please confirm these dates with your family’s priest.';

const BAJ_COUNT = 5;
/** One year's worth: the twelfth is the Baj. */
const MONTHLY_ROJ_COUNT = 11;

const TIME_OF_DAY_NOTES: ReadonlyMap<string, string> = new Map([
  ['uthamna', 'In the afternoon, and again that night before dawn'],
  ['chaharum', 'From dawn'],
]);

export function getTimeOfDayNote({ id }: Observance): string | undefined {
  return TIME_OF_DAY_NOTES.get(id);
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

  const firstYear = { title: 'The first year', observances: listFirstYearCeremonies(event) };
  const monthly = { title: 'Monthly Roj', observances: selectNext('monthlyRoj', MONTHLY_ROJ_COUNT) };
  const yearly = { title: 'Yearly Baj', observances: selectNext('baj', BAJ_COUNT) };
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

/** Returns the schedule as a plain-text message for the family or a priest. */
export function formatScheduleText(event: EventContent, today: IsoDate, script: NameScript): string {
  function formatObservance(observance: Observance): string {
    const { id, date } = observance;
    const dayText = formatParsiDay(convertToParsiDate(date, event.reckoning), script);
    const line = `${getObservanceName(id)}: ${formatDate(date, 'medium')} (${dayText})`;
    const note = getTimeOfDayNote(observance);
    return note ? `${line}. ${note}.` : line;
  }

  const headingLines = [
    `Remembrance days: ${event.title}`,
    ...(event.isYearKnown ? [`Day of passing: ${formatFirstDate(event)}`] : []),
    `${formatParsiDay(getEventParsiDay(event), script)} (${RECKONING_NAMES[event.reckoning]})`,
  ];
  const sectionLines = buildSchedule(event, today).map(({ title, observances }) => [
    title,
    ...observances.map(formatObservance),
  ]);
  return [headingLines, ...sectionLines, [PRIEST_ADVICE]].map(lines => lines.join('\n')).join('\n\n');
}
