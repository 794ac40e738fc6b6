import ICAL from 'ical.js';
import { memoize } from '../../memoize';
import { FileRefusalError } from '../fileRefusal';
import { EVENT_PROPERTY_NAME } from '../icsIdentity';
import { createLineSelector, splitComponents } from '../import/contentLines';
import { assertLineCount, assertRowCount } from '../import/importLimits';
import { IMPORT_PHASES } from '../import/importProgress';
import { listSubcomponents, type JcalComponent, type JcalProperty } from '../jcal';
import type { Job } from '../job';

type CalendarContents = { events: JcalComponent[]; timeZones: JcalComponent[]; unreadableTitles: string[] };

/** Lists every property that the import reads. */
const selectLines = createLineSelector([
  ...['begin', 'end', 'uid', 'sequence', 'created', 'status'],
  ...['summary', 'description', 'location', 'categories'],
  ...['dtstart', 'dtend', 'duration', 'rrule', 'rdate', 'exdate', 'recurrence-id'],
  ...['action', 'trigger', 'tzid', 'tzoffsetfrom', 'tzoffsetto'],
  ...['x-microsoft-cdo-alldayevent', 'x-nextcloud-bc-[\\w-]+', EVENT_PROPERTY_NAME],
]);

const BOUNDARY_PATTERN = /^(?:BEGIN:(.*)|END:)/i;
/** A file has only a few distinct lines of these properties, so each is parsed once. */
const REPEATED_LINE_PATTERN = /^(?:ACTION|TRIGGER|RRULE|STATUS|SEQUENCE)/;

function parseLine(line: string): JcalProperty {
  return ICAL.parse.property(line) as JcalProperty;
}

/** Returns null for a malformed component. */
function parseComponent(lines: string[], parseRepeatedLine: typeof parseLine): JcalComponent | null {
  const roots: JcalComponent[] = [];
  const openComponents: JcalComponent[] = [];
  try {
    for (const line of lines) {
      const boundary = BOUNDARY_PATTERN.exec(line);
      const parent = openComponents[openComponents.length - 1];
      if (!boundary) {
        parent?.[1].push(REPEATED_LINE_PATTERN.test(line) ? parseRepeatedLine(line) : parseLine(line));
      } else if (boundary[1]) {
        const component: JcalComponent = [boundary[1].toLowerCase(), [], []];
        (parent ? listSubcomponents(parent) : roots).push(component);
        openComponents.push(component);
      } else {
        openComponents.pop();
      }
    }
  } catch {
    return null;
  }
  return openComponents.length === 0 ? (roots[0] ?? null) : null;
}

/** Parses an ICS file, and keeps the VEVENTs that `acceptEvent` accepts. Throws FileRefusalError. */
export function* parseCalendar(
  text: string,
  acceptEvent: (entry: JcalComponent) => boolean,
): Job<CalendarContents> {
  const events: JcalComponent[] = [];
  const timeZones: JcalComponent[] = [];
  const unreadableTitles: string[] = [];
  const parseRepeatedLine = memoize(parseLine);
  let lineCount = 0;
  let parsedLength = 0;
  for (const { name, componentText, endIndex } of splitComponents(
    text,
    ['VEVENT', 'VTIMEZONE'],
    'damagedCalendar',
  )) {
    const lines = selectLines(componentText);
    const component = parseComponent(lines, parseRepeatedLine);
    const isEvent = name === 'VEVENT';
    if (component && (!isEvent || acceptEvent(component))) {
      (isEvent ? events : timeZones).push(component);
      lineCount += lines.length;
    } else if (!component && isEvent) {
      unreadableTitles.push(/\nSUMMARY[^:]*:(.*)/i.exec(lines.join('\n'))?.[1] ?? '');
    }
    assertRowCount(events.length + unreadableTitles.length);
    assertLineCount(lineCount);
    parsedLength = endIndex;
    yield (IMPORT_PHASES.parse.endProgress * parsedLength) / text.length;
  }
  if (!/END:VCALENDAR/i.test(text.slice(parsedLength))) {
    throw new FileRefusalError('damagedCalendar');
  }
  return { events, timeZones, unreadableTitles };
}
