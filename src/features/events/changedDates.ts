import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { addDays, compareByDate } from '../calendar/isoDate';
import { getObservanceKind, parseCustomaryDate } from './observanceNames';
import { listFirstYearCeremonies, listObservances } from './remembrance';

/** An override after the day of death is corrected. `correctedId` is null when it cannot be kept. */
export type ChangedDate = { id: string; date: IsoDate; correctedId: string | null };

const DAY_FIELDS = [
  'date',
  'isBeforeSunrise',
  'isYearKnown',
  'reckoning',
  'rojIndex',
  'mahIndex',
  'gathaIndex',
] as const;

/** Less than half a Mah, so that at most one monthly Roj matches. */
const MAX_SHIFT_DAYS = 14;

function isDayCorrected(storedEvent: EventContent, event: EventContent): boolean {
  const isMonthlyRojReplaced =
    storedEvent.monthlyRojIndex !== null && storedEvent.monthlyRojIndex !== event.monthlyRojIndex;
  return isMonthlyRojReplaced || DAY_FIELDS.some(field => storedEvent[field] !== event[field]);
}

/** The id of a Baj or monthly Roj contains its customary date, which moves with the day of death. */
function findCorrectedId(id: string, event: EventContent): string | null {
  const customaryEvent = { ...event, observanceDateOverrides: {} };
  const customaryDate = parseCustomaryDate(id);
  const observances =
    customaryDate === null
      ? listFirstYearCeremonies(customaryEvent)
      : listObservances(customaryEvent, {
          startDate: addDays(customaryDate, -MAX_SHIFT_DAYS),
          endDate: addDays(customaryDate, MAX_SHIFT_DAYS),
        });
  return (
    observances.find(observance => getObservanceKind(observance.id) === getObservanceKind(id))?.id ?? null
  );
}

/** Lists the overrides of `event` when it corrects the day of `storedEvent`, and otherwise none. */
export function listAffectedDates(storedEvent: EventContent, event: EventContent): ChangedDate[] {
  if (event.type !== 'remembrance' || !isDayCorrected(storedEvent, event)) {
    return [];
  }
  return Object.entries(event.observanceDateOverrides)
    .map(([id, date]) => ({ id, date, correctedId: date < event.date ? null : findCorrectedId(id, event) }))
    .sort(compareByDate);
}

/** Returns `event` with only those of `changedDates` that can be kept as its overrides. */
export function keepChangedDates(event: EventContent, changedDates: ChangedDate[]): EventContent {
  const entries = changedDates.flatMap(({ correctedId, date }) =>
    correctedId === null ? [] : [[correctedId, date]],
  );
  return { ...event, observanceDateOverrides: Object.fromEntries(entries) };
}
