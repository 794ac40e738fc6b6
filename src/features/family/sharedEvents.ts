import type { EventContent } from '../../types/event';

/** The fields that followers receive. A new event field is private until it is listed here. */
const SHARED_FIELDS = [
  'id',
  'title',
  'type',
  'isTempleSalgreh',
  'date',
  'time',
  'timeZone',
  'repeat',
  'reckoning',
  'rojIndex',
  'mahIndex',
  'gathaIndex',
  'isBeforeSunrise',
  'isYearKnown',
  'monthlyRojIndex',
  'observanceDateOverrides',
  'ceremonyDetails',
] as const satisfies (keyof EventContent)[];

export type SharedEvent = Pick<EventContent, (typeof SHARED_FIELDS)[number]>;

export function selectSharedFields(event: SharedEvent): SharedEvent {
  return Object.fromEntries(SHARED_FIELDS.map(field => [field, event[field]])) as SharedEvent;
}
