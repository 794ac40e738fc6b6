// Reads and writes what the family has set for an observance.
import type { IsoDate } from '../../types/calendar';
import type { CeremonyDetails, EventContent } from '../../types/event';
import { isOverrideId } from './observanceNames';

/** Returns the family's date, time and place for the observance `id`, from the two fields that hold them. */
export function getArrangement(event: EventContent, id: string): CeremonyDetails {
  const details = event.ceremonyDetails[id];
  return { ...details, date: event.observanceDateOverrides[id] ?? details?.date };
}

function omitUndefined<Value>(record: Record<string, Value | undefined>): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(record).filter((entry): entry is [string, Value] => entry[1] !== undefined),
  );
}

/** Returns `event` with `change` applied to the observance `id`. An explicit undefined removes a value. */
export function updateArrangement(event: EventContent, id: string, change: CeremonyDetails): EventContent {
  const { date, time, place } = { ...getArrangement(event, id), ...change };
  const details = omitUndefined({ date: isOverrideId(id) ? undefined : date, time, place });
  return {
    ...event,
    observanceDateOverrides: omitUndefined({
      ...event.observanceDateOverrides,
      [id]: isOverrideId(id) ? date : undefined,
    }),
    ceremonyDetails: omitUndefined({
      ...event.ceremonyDetails,
      [id]: Object.keys(details).length > 0 ? details : undefined,
    }),
  };
}

/** Lists the id and date of each observance whose date the family has set. */
export function listFamilyDates(event: EventContent): [string, IsoDate][] {
  const entries = Object.entries(event.observanceDateOverrides);
  for (const [id, { date }] of Object.entries(event.ceremonyDetails)) {
    if (date !== undefined) {
      entries.push([id, date]);
    }
  }
  return entries;
}

/** Lists the id of each observance whose date, time or place the family has set. */
export function listArrangedIds(event: EventContent): string[] {
  return Object.keys({ ...event.observanceDateOverrides, ...event.ceremonyDetails });
}
