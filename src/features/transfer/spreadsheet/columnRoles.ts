// Decides what each column of a table holds, from its header or else from its cells.
import { splitTerms } from '../../search/searchTerms';
import { parseDateText, selectReading } from '../import/dateText';
import { inferEventType } from '../import/eventType';
import { parseParsiDay } from './parsiDayText';
import { DATE_ROLES, type ColumnRole, type Layout } from './spreadsheetTypes';

type RolePatterns = [ColumnRole, RegExp][];

// The patterns match the result of `splitTerms`, which has only short Gujarati vowels. The first match wins.

/** These take precedence over the name of an occasion, as in "Birth Roj" or "Place of birth". */
const SPECIFIC_PATTERNS: RolePatterns = [
  ['divoData', /^divo data$/],
  // Google Contacts numbers its columns, as in "Event 1 - Value" and "Phone 1 - Type".
  ['date', /^event 1 value$/],
  ['occasion', /^event 1 (label|type)$/],
  ['ignored', / \d+ (label|type|value|name|job description)$/],
  ['sunrise', /before sunrise|સુર્યોદય પહેલા/],
  ['ignored', /\b(place|time|age|next|days|all day|this year|added|created|updated)\b|સ્થળ|જગ્યા|સમય|ઉંમર/],
  ['ignored', /\b(nick|phonetic|yomi|middle|prefix|suffix|father|mother|spouse)\b/],
  ['roj', /\bro[jz]\b.*\bmah|રોજ.*(માહ|મહિનો)/],
  ['mah', /\b(maa?h|mahin[ao]|parsi month)\b|માહ( |$)|પારસિ મહિનો/],
  ['roj', /\bro[jz]\b|\bparsi (date|day|birthday)|રોજ|પારસિ તારિખ/],
  ['year', /\b(year|yr|yyyy)\b|(^| )(વરસ|વર્ષ|સાલ)$/],
  ['month', /\b(month|mm)$|મહિનો/],
  ['day', /^(day|dd|(મહિનાનો )?દિવસ)$/],
];

const GENERAL_PATTERNS: RolePatterns = [
  ['surname', /^(sur|last|family) ?name\b|^અટક$/],
  [
    'name',
    /\b(full|first|given|person)?names?\b|^(person|who|relative|(family )?member|title|subject|naam)$|નામ/,
  ],
  ['date', /\b(dates?|when|tarikh)\b|તારિખ/],
  ['occasion', /\b(occ?ass?ions?|events?|type|category|kind|prasang)\b|પ્રસંગ|પ્રકાર/],
  ['reckoning', /^(reckoning|calendar|કેલેન્ડર|(કેલેન્ડરનિ )?ગણતરિ|શહેનશાહિ કદમિ કે ફસલિ)$/],
  ['notes', /\b(notes?|remarks?|comments?|description|details)\b|નોંધ|વિગત/],
];

/** A header can describe the form of its dates, as in "Date (dd/mm/yyyy)". */
const DATE_FORMAT_PATTERN = /\b(dd mm+|mm dd|yyyy mm dd|day month|month day)( yy(yy)?| year)?\b/;
/** Takes precedence over another column of names, such as "Title" or "Maiden name". */
const PRIMARY_NAME_PATTERN = /^((full|first|given|person) ?)?names?$|^(પહેલું )?નામ$/;
const SAMPLE_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 60;
/** Later columns are ignored. */
const MAX_COLUMN_COUNT = 200;

/** Returns the lowercase words of a header, such as "date of birth" for "DateOfBirth". */
export function normalizeHeader(header: string): string {
  const spacedHeader = header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])(?=[A-Z][a-z])/g, '$1 ');
  return splitTerms(spacedHeader).join(' ').replace(DATE_FORMAT_PATTERN, 'date');
}

/** A header such as "Birth / Death" names several occasions, so its dates are of no particular one. */
function findOccasionRole(header: string): ColumnRole | undefined {
  const words = normalizeHeader(header);
  const types = new Set(words.split(' ').flatMap(word => inferEventType(word) ?? []));
  return types.size > 1 && isEnumeration(header)
    ? 'date'
    : DATE_ROLES.find(role => role === inferEventType(words));
}

export function isEnumeration(text: string): boolean {
  return /[&,/]|\b(and|or)\b|અને| કે /i.test(text);
}

function findHeaderRole(header: string): ColumnRole {
  const words = normalizeHeader(header);
  const findRole = (patterns: RolePatterns) => patterns.find(([, pattern]) => pattern.test(words))?.[0];
  const generalRole = findRole(GENERAL_PATTERNS);
  const canBeDate = generalRole === undefined || generalRole === 'date';
  return (
    findRole(SPECIFIC_PATTERNS) ??
    (canBeDate ? findOccasionRole(header) : undefined) ??
    generalRole ??
    'ignored'
  );
}

export function isDateRole(role: ColumnRole): boolean {
  return DATE_ROLES.some(dateRole => dateRole === role);
}

export function hasDayColumn(roles: ColumnRole[]): boolean {
  const hasDayAndMonth = roles.includes('day') && roles.includes('month');
  return hasDayAndMonth || roles.some(role => isDateRole(role) || role === 'roj' || role === 'mah');
}

export function hasRequiredColumns(roles: ColumnRole[]): boolean {
  return roles.includes('name') && hasDayColumn(roles);
}

function listHeaderRoles(headers: string[]): ColumnRole[] {
  const roles = headers.slice(0, MAX_COLUMN_COUNT).map(findHeaderRole);
  const hasUnknownColumn = roles.some((role, index) => role === 'ignored' && headers[index]);
  return roles.map((role, index) => {
    // In a list such as "Event, Date", the event is the name.
    if (/^events?$/i.test(headers[index] ?? '') && !roles.includes('name') && !hasUnknownColumn) {
      return 'name';
    }
    return role === 'month' && roles[index - 1] === 'roj' ? 'mah' : role;
  });
}

/** Keeps one column of names and one of each kind of date, since another is usually about another person. */
function resolveRepeatedRoles(roles: ColumnRole[], headers: string[]): Omit<Layout, 'headerIndex'> {
  const primaryNameIndex = roles.findIndex((_, index) =>
    PRIMARY_NAME_PATTERN.test(normalizeHeader(headers[index] ?? '')),
  );
  const rankedRoles = roles.map((role, index): ColumnRole => {
    if (role !== 'name' || primaryNameIndex < 0 || index === primaryNameIndex) {
      return role;
    }
    return /^(event|occasion)/i.test(headers[index] ?? '') ? 'occasion' : 'ignored';
  });
  const isRepeated = (role: ColumnRole, index: number) =>
    (role === 'name' || isDateRole(role)) && rankedRoles.indexOf(role) < index;
  return {
    roles: rankedRoles.map((role, index) => (isRepeated(role, index) ? 'ignored' : role)),
    needsConfirmation: rankedRoles.some(isRepeated),
  };
}

/** Finds the first row that names a column of names and a column of days. */
export function findLayout(rows: string[][]): Layout | undefined {
  for (const [headerIndex, cells] of rows.slice(0, SAMPLE_ROW_COUNT).entries()) {
    const roles = listHeaderRoles(cells);
    if (hasRequiredColumns(roles)) {
      return { headerIndex, ...resolveRepeatedRoles(roles, cells) };
    }
  }
  return undefined;
}

/** Suggests roles for a table with no known header, for the user to confirm. */
export function guessLayout(rows: string[][]): Layout {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(...sampleRows.map(cells => cells.length)));
  const roles: ColumnRole[] = [];

  function guessRole(columnIndex: number): ColumnRole | undefined {
    const filledRows = sampleRows.filter(cells => cells[columnIndex]);
    const tests: [ColumnRole, (cell: string, nextCell: string) => unknown][] = [
      ['date', cell => selectReading(parseDateText(cell))],
      // A comma splits "July 23, 1951" into two cells.
      ['year', cell => roles[columnIndex - 1] === 'date' && /^\p{N}{4}$/u.test(cell)],
      ['name', cell => /\p{L}/u.test(cell)],
      ['occasion', cell => inferEventType(cell)],
      ['roj', (cell, nextCell) => parseParsiDay(cell, nextCell) ?? parseParsiDay(cell, '')],
      ['mah', cell => roles[columnIndex - 1] === 'roj' && parseParsiDay('1', cell)],
    ];
    return tests.find(([role, test]) => {
      const matches = filledRows.filter(cells =>
        test(cells[columnIndex] ?? '', cells[columnIndex + 1] ?? ''),
      );
      return !roles.includes(role) && matches.length > 0 && matches.length >= filledRows.length / 2;
    })?.[0];
  }

  while (roles.length < columnCount) {
    roles.push(guessRole(roles.length) ?? 'ignored');
  }
  return { headerIndex: -1, roles, needsConfirmation: true };
}
