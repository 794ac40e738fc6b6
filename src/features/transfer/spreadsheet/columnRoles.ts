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
  ['sunrise', /before sunrise|સુર્યોદય પહેલા/],
  [
    'ignored',
    /\b(place|time|age|next|days|nick|phonetic|middle|prefix|suffix|father|mother|spouse)\b|સ્થળ|સમય|ઉંમર/,
  ],
  ['roj', /\bro[jz]\b.*\bmah|રોજ.*(માહ|મહિનો)/],
  ['mah', /\b(maa?h|mahin[ao]|parsi month)\b|માહ( |$)/],
  ['roj', /\bro[jz]\b|\bparsi (date|day|birthday)|રોજ/],
  ['year', /\b(year|yr|yyyy)\b|(^| )(વર્ષ|સાલ)$/],
  ['month', /\b(month|mm)$|મહિનો/],
  ['day', /^(day|dd|દિવસ)$/],
];

const GENERAL_PATTERNS: RolePatterns = [
  ['surname', /^(surname|(last|family) ?name|અટક)$/],
  ['name', /\b(full|first)?names?\b|^(person|who|relative|(family )?member|title|naam)$|નામ/],
  ['date', /\b(dates?|when|tarikh)\b|તારિખ/],
  ['occasion', /\b(occ?ass?ions?|events?|type|category|kind|prasang)\b|પ્રસંગ|પ્રકાર/],
  ['reckoning', /^(reckoning|calendar)$/],
  ['notes', /\b(notes?|remarks?|comments?|description|details)\b|નોંધ|વિગત/],
];

/** A header can describe the form of its dates, as in "Date (dd/mm/yyyy)". */
const DATE_FORMAT_PATTERN = /\b(dd mm+|mm dd|yyyy mm dd)( yy(yy)?)?\b/;
const SAMPLE_ROW_COUNT = 30;
const MAX_HEADER_LENGTH = 60;
/** Later columns are ignored. */
const MAX_COLUMN_COUNT = 200;

/** Returns the lowercase words of a header, such as "date of birth" for "DateOfBirth". */
export function normalizeHeader(header: string): string {
  const spacedHeader = header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])(?=[A-Z][a-z])/g, '$1 ');
  return splitTerms(spacedHeader).join(' ').replace(DATE_FORMAT_PATTERN, 'date');
}

function findHeaderRole(header: string): ColumnRole {
  const words = normalizeHeader(header);
  const findRole = (patterns: RolePatterns) => patterns.find(([, pattern]) => pattern.test(words))?.[0];
  const generalRole = findRole(GENERAL_PATTERNS);
  const occasionRole = DATE_ROLES.find(role => role === inferEventType(words));
  const canBeDate = generalRole === undefined || generalRole === 'date';
  return findRole(SPECIFIC_PATTERNS) ?? (canBeDate ? occasionRole : undefined) ?? generalRole ?? 'ignored';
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
    if (role === 'month' && roles[index - 1] === 'roj') {
      return 'mah';
    }
    // A second column of names or of birthdays is usually about another person.
    return (role === 'name' || isDateRole(role)) && roles.indexOf(role) < index ? 'ignored' : role;
  });
}

/** Finds the first row that names a column of names and a column of days. */
export function findLayout(rows: string[][]): Layout | undefined {
  for (const [headerIndex, cells] of rows.slice(0, SAMPLE_ROW_COUNT).entries()) {
    const roles = listHeaderRoles(cells);
    if (hasRequiredColumns(roles)) {
      return { headerIndex, roles };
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
  return { headerIndex: -1, roles };
}
