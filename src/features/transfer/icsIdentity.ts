/** Holds a personal event as JSON, on the first of its VEVENTs, so that Divo can import it unchanged. */
export const EVENT_PROPERTY_NAME = 'x-divo-event';

type SourceKind = 'event' | 'festival' | 'roj';

const UID_PATTERN = /^(event|festival|roj)\.([\w-]+)\.[\w-]+@divo$/;

/** `seriesKey` distinguishes the VEVENTs of one source. */
export function buildUid(sourceKind: SourceKind, sourceId: string, seriesKey: string): string {
  return `${sourceKind}.${sourceId}.${seriesKey}@divo`;
}

/** Returns null for a UID that `buildUid` did not create. */
export function parseUid(uid: string): { sourceKind: SourceKind; sourceId: string } | null {
  const [, sourceKind, sourceId] = UID_PATTERN.exec(uid) ?? [];
  return sourceId === undefined ? null : { sourceKind: sourceKind as SourceKind, sourceId };
}
