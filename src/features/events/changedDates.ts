import type { IsoDate } from '../../types/calendar';
import type { EventContent } from '../../types/event';
import { addDays, compareByDate } from '../calendar/isoDate';
import { listFamilyDates, updateArrangement } from './observanceEdits';
import { parseCustomaryDate, removeCustomaryDate } from './observanceNames';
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

function isDayOfDeathCorrected(storedEvent: EventContent, event: EventContent): boolean {
  if (event.type !== 'remembrance') {
    return false;
  }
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
    observances.find(observance => removeCustomaryDate(observance.id) === removeCustomaryDate(id))?.id ?? null
  );
}

/** Lists the family's dates of `event` when it corrects the day of `storedEvent`, and otherwise none. */
export function listAffectedDates(storedEvent: EventContent, event: EventContent): ChangedDate[] {
  if (!isDayOfDeathCorrected(storedEvent, event)) {
    return [];
  }
  return listFamilyDates(event)
    .map(([id, date]) => ({ id, date, correctedId: date < event.date ? null : findCorrectedId(id, event) }))
    .sort(compareByDate);
}

/** Returns `event` with only those of `changedDates` that can be kept as the family's dates. */
export function keepChangedDates(event: EventContent, changedDates: ChangedDate[]): EventContent {
  let result = event;
  for (const [id] of listFamilyDates(event)) {
    result = updateArrangement(result, id, { date: undefined });
  }
  for (const { correctedId, date } of changedDates) {
    if (correctedId !== null) {
      result = updateArrangement(result, correctedId, { date });
    }
  }
  return result;
}

/** When `event` corrects the day of `storedEvent`, moves the time and place of each Baj to its corrected id. */
export function moveCeremonyDetails(storedEvent: EventContent, event: EventContent): EventContent {
  if (!isDayOfDeathCorrected(storedEvent, event)) {
    return event;
  }
  const entries = Object.entries(event.ceremonyDetails).map(([id, details]) => [
    findCorrectedId(id, event) ?? id,
    details,
  ]);
  return { ...event, ceremonyDetails: Object.fromEntries(entries) };
}
