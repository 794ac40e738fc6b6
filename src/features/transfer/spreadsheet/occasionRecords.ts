// Splits each row into one record for each occasion that it gives a day for.
import { EVENT_TYPES, type EventType } from '../../../types/event';
import { parseDateText, selectReading, spellMonth, type DateReadings } from '../import/dateText';
import { inferEventType } from '../import/eventType';
import { IMPORT_PHASES } from '../import/importProgress';
import { formatTitle } from '../import/importText';
import type { RowLocation, SkippedEntry, SkipReason } from '../import/importTypes';
import { mapWithProgress, type Job } from '../job';
import { findLayout, isDateRole, isEnumeration, normalizeHeader } from './columnRoles';
import { resolveListNotation } from './listNotation';
import {
  DETAIL_ROLES,
  type ColumnRole,
  type DateHints,
  type Layout,
  type Row,
  type Table,
} from './spreadsheetTypes';

type DayRole = 'date' | (typeof DETAIL_ROLES)[number];

/** The columns that together give the day of one occasion. */
type ColumnGroup = { type?: EventType; indexesByRole: Partial<Record<DayRole, number>> };

type Header = {
  headers: string[];
  roles: ColumnRole[];
  groups: ColumnGroup[];
  isRojShared: boolean;
  /** The occasion that the header of the names implies, as in "Name of the deceased". */
  nameType?: EventType;
};

type DayCells = {
  group: ColumnGroup;
  dateText: string;
  readings: DateReadings;
  roj: string;
  mah: string;
  sunrise: string;
};

export type OccasionRecord = DayCells &
  Record<'name' | 'occasion' | 'reckoning' | 'notes' | 'divoData', string> & {
    location: RowLocation;
    /** The occasion that the sheet's name, the header of its names, its title or a heading above the row names. */
    sectionType?: EventType;
    dateHints?: DateHints;
    /** For a birth, the dates of the row's other occasions. */
    laterReadings: { type: EventType; readings: DateReadings }[];
  };

/** Chat apps put this line around a table. */
const CODE_FENCE = '```';
/** Outlook writes 0/0/00 for no date. */
const BLANK_PATTERN = /^([-–—?.]+|0\/0\/00|#?n\.?\/?a\.?|nil|none|null|unknown|not known)$/i;
/** The occasions that the Gujarati screens name with two words, only one of which implies the type. */
const GUJARATI_HEADING_PATTERN = /^(લગ્નની સાલગ્રેહ|મરહુમની યાદ)$/;
/** The words of a heading that name neither an occasion nor a person. */
const HEADING_WORD_PATTERN = /^\W*(of|in|the|family|friends|relatives|away|loving|memory|memoriam)\W*$/i;

/** A detail belongs to the occasion that its header names, or else to the nearest date on its left. */
function groupColumns(roles: ColumnRole[], headers: string[]): ColumnGroup[] {
  const groups = roles.flatMap<ColumnGroup>((role, index) =>
    isDateRole(role) ? { type: EVENT_TYPES.find(type => type === role), indexesByRole: { date: index } } : [],
  );
  let currentGroup = groups[0];
  roles.forEach((role, index) => {
    currentGroup = groups.find(group => group.indexesByRole.date === index) ?? currentGroup;
    const detailRole = DETAIL_ROLES.find(candidateRole => candidateRole === role);
    if (detailRole) {
      const type = inferEventType(normalizeHeader(headers[index] ?? ''));
      currentGroup = type ? groups.find(group => (group.type ?? type) === type) : currentGroup;
      if (!currentGroup) {
        currentGroup = { indexesByRole: {} };
        groups.push(currentGroup);
      }
      currentGroup.type ??= type;
      currentGroup.indexesByRole[detailRole] ??= index;
    }
  });
  return groups;
}

/** Completes a partial date from the Day, Month and Year columns. */
function joinDateCells(getCell: (role: DayRole) => string): string {
  const parseDate = (text: string) => selectReading(parseDateText(text));
  const [date, month, year] = [getCell('date'), getCell('month'), getCell('year')];
  const dateText = month && !parseDate(date) ? `${date || getCell('day')} ${spellMonth(month)}` : date;
  return year && parseDate(dateText)?.yearStatus === 'missing' ? `${dateText} ${year}` : dateText;
}

function readDayCells(cells: string[], group: ColumnGroup, dateHints?: DateHints): DayCells {
  const getCell = (role: DayRole) =>
    (cells[group.indexesByRole[role] ?? -1] ?? '').replace(BLANK_PATTERN, '');
  const dateText = joinDateCells(getCell);
  const readings = parseDateText(dateText, dateHints?.epochDate);
  return { group, dateText, readings, roj: getCell('roj'), mah: getCell('mah'), sunrise: getCell('sunrise') };
}

/** Under "Born, Died, Roj, Mah", the Roj of a living person is that of the birth, and is not a Baj. */
function attachSharedRoj(days: DayCells[]): DayCells[] {
  const rojOnlyDay = days.find(day => !day.dateText);
  const [firstDatedDay, ...otherDays] = days.filter(day => day.dateText);
  return rojOnlyDay && firstDatedDay
    ? [{ ...firstDatedDay, roj: rojOnlyDay.roj, mah: rojOnlyDay.mah }, ...otherDays]
    : days;
}

function listLaterReadings(day: DayCells, rowDays: DayCells[]): OccasionRecord['laterReadings'] {
  if (day.group.type !== 'birthday') {
    return [];
  }
  return rowDays.flatMap(({ group: { type }, readings }) =>
    type && type !== 'birthday' ? { type, readings } : [],
  );
}

/** Tells "Family birthdays" or "Baj" from an entry with no date, such as "Papa's Baj". */
function isHeading(text: string): boolean {
  return (
    /\b(\w*days|\w+ries|deaths|weddings|navjotes|dates|list)\b|યાદી/i.test(text) ||
    GUJARATI_HEADING_PATTERN.test(text) ||
    text.split(' ').every(word => inferEventType(word) ?? HEADING_WORD_PATTERN.test(word))
  );
}

/** A heading such as "Birthdays and anniversaries" names no single occasion. */
function inferSectionType(heading: string): EventType | undefined {
  return isEnumeration(heading) ? undefined : inferEventType(heading);
}

function buildHeader(headers: string[], roles: ColumnRole[]): Header {
  const [rojHeader = '', ...otherRojHeaders] = headers.filter((_, index) => roles[index] === 'roj');
  const isRojShared = otherRojHeaders.length === 0 && !inferEventType(normalizeHeader(rojHeader));
  const nameType = inferSectionType(headers[roles.indexOf('name')] ?? '');
  return { headers, roles, groups: groupColumns(roles, headers), isRojShared, nameType };
}

/** Returns the header that `cells` repeat, or with which they start another list in the same table. */
function findLaterHeader(cells: string[], header: Header): Header | undefined {
  const { headers, roles } = header;
  if (cells.every((cell, index) => cell === headers[index])) {
    return header;
  }
  const nameIndex = roles.indexOf('name');
  const nameCell = cells[nameIndex] ?? '';
  const isNameHeader = nameCell === headers[nameIndex] || /^names?( of .+)?$|(^| )નામ$/i.test(nameCell);
  const isExportedEvent = cells[roles.indexOf('divoData')]?.startsWith('{');
  const layout = isNameHeader && !isExportedEvent ? findLayout([cells]) : undefined;
  return layout && buildHeader(cells, layout.roles);
}

function appendSurname(name: string, surname: string): string {
  return name.endsWith(` ${surname}`) ? name : `${name} ${surname}`.trim();
}

export function* listOccasionRecords(
  { name: tableName, rows, dateHints }: Table,
  layout: Layout,
  sheetName: string | undefined,
): Job<(OccasionRecord | SkippedEntry)[]> {
  const headerRow = rows[layout.headerIndex];
  let header = buildHeader(headerRow?.cells ?? [], layout.roles);
  let sectionType = header.nameType ?? inferSectionType(tableName);

  function readRow({ rowNumber, cells }: Row): (OccasionRecord | SkippedEntry)[] {
    const { headers, roles, groups, isRojShared } = header;
    const listCells = (role: ColumnRole) => cells.filter((cell, index) => cell && roles[index] === role);
    const getText = (role: ColumnRole) => listCells(role).join(' ').replace(BLANK_PATTERN, '');
    const filledCells = cells.filter(Boolean);
    const isTitle = rowNumber < (headerRow?.rowNumber ?? 0);
    const rowText = isTitle || filledCells.length === 1 ? filledCells.join(' ') : '';
    if (inferEventType(rowText) && (isTitle || isHeading(rowText))) {
      sectionType = inferSectionType(rowText);
      return [];
    }
    if (isTitle) {
      return [];
    }
    const laterHeader = findLaterHeader(cells, header);
    if (laterHeader) {
      header = laterHeader;
      sectionType = header.nameType ?? sectionType;
      return [];
    }

    const location = { rowNumber, sheetName };
    const name = appendSurname(listCells('name').join(' '), getText('surname'));
    const skipRow = (reason: SkipReason) => [{ title: formatTitle(name), date: null, reason, location }];
    // A separator inside a cell that has no quotes moves the later cells to the wrong columns.
    if (headers.length > 0 && cells.slice(headers.length).some(Boolean)) {
      return skipRow('extraCells');
    }
    const days = groups
      .map(group => readDayCells(cells, group, dateHints))
      .filter(day => day.dateText || day.roj || day.mah);
    if (days.length === 0) {
      return name === '' || name === CODE_FENCE ? [] : skipRow('missingDate');
    }
    if (name === '') {
      return skipRow('missingName');
    }
    return (isRojShared ? attachSharedRoj(days) : days).map(day => ({
      ...day,
      name,
      // Where each occasion has its own column, a Type column or a heading is about something else.
      ...(groups.length > 1 && day.group.type
        ? { occasion: '' }
        : { occasion: getText('occasion').normalize('NFKC'), sectionType }),
      reckoning: getText('reckoning') || (headers[day.group.indexesByRole.roj ?? -1] ?? ''),
      notes: listCells('notes').join('\n'),
      divoData: listCells('divoData').join(''),
      location,
      dateHints,
      laterReadings: listLaterReadings(day, days),
    }));
  }

  return (yield* mapWithProgress(resolveListNotation(rows, layout), readRow, IMPORT_PHASES.parse)).flat();
}
