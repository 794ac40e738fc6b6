import type { EventContent } from '../../types/event';
import { getDeviceDate, listUpcomingOccurrences, type DeviceDay } from '../events/deviceDay';
import { compareStrings, foldText } from '../text';

export const EVENT_ORDERS = ['name', 'nextDate'] as const;
export type EventOrder = (typeof EVENT_ORDERS)[number];

/** Sorts after every date. */
const PAST_EVENT_KEY = 'past';

/** Calls `getKey` once for each event. */
function sortByKey<Event>(events: readonly Event[], getKey: (event: Event) => string): Event[] {
  return events
    .map(event => ({ event, key: getKey(event) }))
    .sort((first, second) => compareStrings(first.key, second.key))
    .map(({ event }) => event);
}

export function sortByName<Event extends EventContent>(events: readonly Event[]): Event[] {
  return sortByKey(events, ({ title }) => foldText(title));
}

/** Past events come last. Events with the same next date keep their order. */
export function sortByNextDate(events: readonly EventContent[], day: DeviceDay): EventContent[] {
  return sortByKey(events, event => {
    const [occurrence] = listUpcomingOccurrences(event, day, 1);
    return occurrence ? getDeviceDate(occurrence, day.timeZone) : PAST_EVENT_KEY;
  });
}
