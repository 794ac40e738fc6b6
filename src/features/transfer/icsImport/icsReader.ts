import ICAL from 'ical.js';
import { FileRefusalError } from '../fileRefusal';
import type { JcalComponent } from '../jcal';
import type { Job } from '../job';

type CalendarContents = { events: JcalComponent[]; timeZones: JcalComponent[]; unreadableTitles: string[] };

const CALENDAR_END = 'END:VCALENDAR';
/** Spaces before a folded line are a part of the value, and are not matched. */
const TRAILING_SPACE_PATTERN = /(\S)[ \t]+(?=\r?\n[^ \t])/g;

function parseComponent(text: string): JcalComponent | null {
  try {
    return ICAL.parse(text.replace(TRAILING_SPACE_PATTERN, '$1')) as JcalComponent;
  } catch {
    return null;
  }
}

/** Yields the text of each VEVENT and VTIMEZONE, because one `ICAL.parse` of a large file blocks the UI. */
function* splitComponents(text: string) {
  const boundaryPattern = /\n(BEGIN|END):(VEVENT|VTIMEZONE)\b/gi;
  for (let begin = boundaryPattern.exec(text); begin; begin = boundaryPattern.exec(text)) {
    const name = begin[2]?.toUpperCase();
    const end = boundaryPattern.exec(text);
    if (begin[1]?.toUpperCase() !== 'BEGIN' || end?.[0].toUpperCase() !== `\nEND:${name}`) {
      throw new FileRefusalError('damagedCalendar');
    }
    const endIndex = boundaryPattern.lastIndex;
    yield { isEvent: name === 'VEVENT', componentText: text.slice(begin.index + 1, endIndex), endIndex };
  }
}

/** Parses an ICS file, with progress up to `endProgress`. Throws FileRefusalError for an unusable file. */
export function* readCalendar(fileText: string, endProgress: number): Job<CalendarContents> {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (!/^BEGIN:VCALENDAR\s*\n/i.test(text)) {
    throw new FileRefusalError('notCalendar');
  }
  if (text.slice(-CALENDAR_END.length).toUpperCase() !== CALENDAR_END) {
    throw new FileRefusalError('damagedCalendar');
  }
  const contents: CalendarContents = { events: [], timeZones: [], unreadableTitles: [] };
  for (const { isEvent, componentText, endIndex } of splitComponents(text)) {
    const component = parseComponent(componentText);
    if (component) {
      (isEvent ? contents.events : contents.timeZones).push(component);
    } else if (isEvent) {
      contents.unreadableTitles.push(/\nSUMMARY[^:]*:(.*)/i.exec(componentText)?.[1] ?? '');
    }
    yield (endProgress * endIndex) / text.length;
  }
  if (contents.events.length + contents.unreadableTitles.length === 0) {
    throw new FileRefusalError('emptyCalendar');
  }
  return contents;
}
