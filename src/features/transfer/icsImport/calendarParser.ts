import ICAL from 'ical.js';
import { FileRefusalError } from '../fileRefusal';
import { EVENT_PROPERTY_NAME } from '../icsIdentity';
import { createLineSelector, splitComponents } from '../import/contentLines';
import { assertLineCount, assertRowCount } from '../import/importLimits';
import { IMPORT_PHASES } from '../import/importProgress';
import type { JcalComponent } from '../jcal';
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

function parseComponent(lines: string[]): JcalComponent | null {
  try {
    return ICAL.parse(lines.join('\n')) as JcalComponent;
  } catch {
    return null;
  }
}

/** Parses an ICS file, and keeps the VEVENTs that `acceptEvent` accepts. Throws FileRefusalError. */
export function* parseCalendar(
  text: string,
  acceptEvent: (entry: JcalComponent) => boolean,
): Job<CalendarContents> {
  const events: JcalComponent[] = [];
  const timeZones: JcalComponent[] = [];
  const unreadableTitles: string[] = [];
  let lineCount = 0;
  let parsedLength = 0;
  for (const { name, componentText, endIndex } of splitComponents(
    text,
    ['VEVENT', 'VTIMEZONE'],
    'damagedCalendar',
  )) {
    const lines = selectLines(componentText);
    const component = parseComponent(lines);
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
