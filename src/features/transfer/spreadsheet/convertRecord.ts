import type { ParsiDay, Reckoning } from '../../../types/calendar';
import type { EventContent } from '../../../types/event';
import { getYear } from '../../calendar/isoDate';
import { getEventParsiDay, isSameParsiDay } from '../../events/eventDay';
import { isEnteredByRoj } from '../../events/eventEdits';
import { parseEventContent } from '../../events/eventSchema';
import { selectReading } from '../import/dateText';
import { inferEventType } from '../import/eventType';
import { deriveImportId } from '../import/importId';
import { appendOccasion, formatTitle } from '../import/importText';
import type {
  Adjustment,
  Candidate,
  CandidateDay,
  FileDate,
  FileEntry,
  SkipReason,
} from '../import/importTypes';
import { cleanCell } from './cellText';
import type { OccasionRecord } from './occasionRecords';
import { parseParsiDay } from './parsiDayText';
import type { DateOrder } from './spreadsheetTypes';

const RECKONING_PATTERNS: [Reckoning, RegExp][] = [
  ['shenshai', /\bsh[ae]h?[ae]?n|^શ(હ|ે)/i],
  ['kadmi', /\b[kq]ad[ie]*mi|કદમ/i],
  ['fasli', /\bfasa?li|ફસલ/i],
];

const SUNRISE_PATTERNS: [isBeforeSunrise: boolean, RegExp][] = [
  [true, /^(y|true|1|x|before( sunrise)?\.?|હા)$|^yes\b|^[✓✔✅☑]/i],
  [false, /^(n|no\.?|false|0|after( sunrise)?\.?|ના)$/i],
];

/** A spreadsheet app writes November 2010 as "Nov-10", which can also mean 10 November. */
const MONTH_AND_YEAR_PATTERN = /^[a-z]+(-| ?['‘’])\d\d$/i;

function findValue<Value>(patterns: [Value, RegExp][], text: string): Value | undefined {
  return patterns.find(([, pattern]) => pattern.test(text))?.[0];
}

function listAdjustments(record: OccasionRecord, { fileDate }: CandidateDay): Adjustment[] {
  const adjustments: Adjustment[] = [];
  const [, month, day] = fileDate?.date.split('-') ?? [];
  if ((record.dateHints?.hasDaylessFormat && day === '01') || MONTH_AND_YEAR_PATTERN.test(record.dateText)) {
    adjustments.push('uncertainDay');
  }
  const isStoredDate = record.dateText === fileDate?.date;
  if (record.dateHints?.mayHaveSwappedDates && isStoredDate && month !== day) {
    adjustments.push('uncertainOrder');
  }
  const rowType = inferEventType(record.occasion) ?? record.sectionType;
  if (rowType && record.group.type && rowType !== record.group.type) {
    adjustments.push('conflictingOccasions');
  }
  return adjustments;
}

function buildCandidate(record: OccasionRecord, day: CandidateDay): Candidate {
  const { name, occasion, notes, location, group, sectionType } = record;
  const title = (group.type ? name : appendOccasion(name, occasion)).replace(/\s+/g, ' ');
  const typeHints = [occasion, group.type ?? '', ...(occasion ? [] : [name, sectionType ?? ''])];
  const reckoning = findValue(RECKONING_PATTERNS, record.reckoning);
  const isBeforeSunrise = findValue(SUNRISE_PATTERNS, record.sunrise);
  return {
    ...day,
    id: deriveImportId([
      'row',
      title.toLowerCase(),
      inferEventType(...typeHints),
      day.fileDate?.date ?? day.parsiDay,
    ]),
    title,
    notes,
    typeHints,
    isBirthdayByDefault: occasion === '',
    statedFields: {
      ...(reckoning && { reckoning }),
      ...(isBeforeSunrise !== undefined && { isBeforeSunrise }),
    },
    adjustments: listAdjustments(record, day),
    location,
  };
}

/** Returns null when the name differs, since a row that was copied for another person keeps the Divo data. */
function readExportedEvent({ divoData, name, notes }: OccasionRecord): EventContent | null {
  try {
    const event = divoData ? parseEventContent({ ...JSON.parse(divoData), notes }) : null;
    return event && cleanCell(event.title) === name ? event : null;
  } catch {
    return null;
  }
}

function hasSameDate(event: EventContent, fileDate: FileDate | undefined): boolean {
  if (!fileDate) {
    return isEnteredByRoj(event);
  }
  // A spreadsheet app can shorten a year, or add one, when it saves the file.
  if (!event.isYearKnown) {
    return fileDate.yearStatus !== 'stated' && event.date.endsWith(fileDate.date.slice(4));
  }
  return event.date.endsWith(fileDate.yearStatus === 'twoDigit' ? fileDate.date.slice(2) : fileDate.date);
}

/** Returns `event` as Divo exported it, or a candidate for it when its row has been edited. */
function mergeExportedEvent(candidate: Candidate, event: EventContent): FileEntry {
  const { fileDate, parsiDay, location } = candidate;
  const hasSameType = (inferEventType(...candidate.typeHints) ?? 'custom') === event.type;
  const hasSameRoj = !parsiDay || isSameParsiDay(parsiDay, getEventParsiDay(event));
  if (hasSameType && hasSameRoj && hasSameDate(event, fileDate)) {
    return { event, adjustments: [], location };
  }
  const { id, time, timeZone, repeat, reminders, reckoning, isBeforeSunrise } = event;
  const statedFields = {
    time,
    timeZone,
    reminders,
    reckoning,
    isBeforeSunrise,
    ...(hasSameType && { repeat }),
  };
  // An unedited Roj is that of the previous date.
  const day: CandidateDay = fileDate && hasSameRoj ? { fileDate, parsiDay: undefined } : candidate;
  return { ...candidate, ...day, id, statedFields };
}

function readFileDate({ readings, dateHints }: OccasionRecord, order?: DateOrder): FileDate | null {
  const fileDate = selectReading(readings, order);
  const firstEntryYear = dateHints?.firstEntryYear ?? Infinity;
  const isUncertain = fileDate?.yearStatus === 'stated' && getYear(fileDate.date) >= firstEntryYear;
  return isUncertain ? { ...fileDate, yearStatus: 'uncertain' } : fileDate;
}

/** Without a year, a date and a Roj do not determine each other, so each is an event. */
function listDays(fileDate: FileDate | null, parsiDay: ParsiDay | null): CandidateDay[] {
  if (fileDate && parsiDay && fileDate.yearStatus !== 'missing') {
    return [{ fileDate, parsiDay }];
  }
  return [...(fileDate ? [{ fileDate }] : []), ...(parsiDay ? [{ parsiDay }] : [])];
}

export function convertRecord(record: OccasionRecord, order: DateOrder | undefined): FileEntry[] {
  const { name, dateText, roj, mah, location } = record;
  const skipRecord = (reason: SkipReason, cellText: string) => [
    { title: formatTitle(name), date: null, reason, location, cellText: formatTitle(cellText) },
  ];
  const rojText = `${roj} ${mah}`.trim();
  const fileDate = readFileDate(record, order);
  // A cell for a date can have a Roj and Mah instead. With digits, it is more likely a mistyped date.
  const dateCellDay = /\p{N}/u.test(dateText) ? null : parseParsiDay(dateText, '');
  const parsiDay = rojText ? parseParsiDay(roj, mah) : dateCellDay;
  if (dateText && !fileDate && !dateCellDay) {
    return skipRecord('invalidDate', dateText);
  }
  if (!fileDate && !parsiDay) {
    return skipRecord('invalidRoj', rojText);
  }
  const exportedEvent = readExportedEvent(record);
  const laterDates = record.laterReadings.flatMap(({ type, readings }) => {
    const laterDate = selectReading(readings, order);
    return laterDate ? { type, fileDate: laterDate } : [];
  });
  return listDays(fileDate, parsiDay).map((day, index) => {
    const candidate = { ...buildCandidate(record, day), laterDates };
    if (rojText && !parsiDay) {
      candidate.adjustments.push('ignoredRoj');
    }
    return exportedEvent && index === 0 ? mergeExportedEvent(candidate, exportedEvent) : candidate;
  });
}
