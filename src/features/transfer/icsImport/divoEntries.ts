// Recognizes the VEVENTs that Divo exported.
import type { Translator } from '../../../i18n/translator';
import type { EventContent } from '../../../types/event';
import { buildDateRange } from '../../calendar/isoDate';
import { parseEventContent } from '../../events/eventSchema';
import { listOccurrenceDates } from '../../events/recurrence';
import { removeControlCharacters } from '../../text';
import { listEventSeries } from '../icsExport/eventSeries';
import { buildUid, EVENT_PROPERTY_NAME, parseUid } from '../icsIdentity';
import { getText, type JcalComponent } from '../jcal';
import { readDateTime } from './entryTimes';

/** Returns the id of the event of which `entry` is a series. A year that another app moved is not a series. */
export function findExportedEventId(entry: JcalComponent): string | null {
  const source = parseUid(getText(entry, 'uid'));
  return source?.sourceKind === 'event' && getText(entry, 'recurrence-id') === '' ? source.sourceId : null;
}

export function startsOnOccurrence(entry: JcalComponent, event: EventContent): boolean {
  const start = readDateTime(entry, 'dtstart');
  return start !== null && listOccurrenceDates(event, buildDateRange(start.date, 1)).length > 0;
}

/** Returns whether Divo exported `entry` with the first date of `event`. */
export function isFirstSeries(entry: JcalComponent, event: EventContent, t: Translator): boolean {
  const series = listEventSeries(event, t).find(({ date }) => date === event.date);
  return series !== undefined && getText(entry, 'uid') === buildUid('event', event.id, series.key);
}

/** The summary of an exported entry is the title, with or without a label in parentheses. */
function hasSameText(entry: JcalComponent, { title, notes }: EventContent): boolean {
  const normalizeText = (text: string) => removeControlCharacters(text).trim();
  const summary = getText(entry, 'summary');
  const hasSameTitle = summary === normalizeText(title) || summary.startsWith(normalizeText(`${title} (`));
  return hasSameTitle && getText(entry, 'description') === normalizeText(notes);
}

/** Returns the event that Divo embedded in `entry`, unless it is invalid or another app has edited the entry. */
export function readEmbeddedEvent(entry: JcalComponent): EventContent | null {
  const json = getText(entry, EVENT_PROPERTY_NAME);
  const start = json ? readDateTime(entry, 'dtstart') : null;
  if (start === null) {
    return null;
  }
  try {
    const event = parseEventContent(JSON.parse(json));
    const isOccurrence = startsOnOccurrence(entry, event);
    return isOccurrence && start.time === event.time && hasSameText(entry, event) ? event : null;
  } catch {
    return null;
  }
}
