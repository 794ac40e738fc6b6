// Reads a date as people type it, in English or Gujarati.
import type { IsoDate } from '../../../types/calendar';
import { addDays, isSupportedDate } from '../../calendar/isoDate';
import { convertToAsciiDigits, foldText } from '../../text';
import type { DateOrder } from '../spreadsheet/spreadsheetTypes';
import type { FileDate } from './importTypes';

/** The date for each order of day and month, or null where that order gives no date. */
export type DateReadings = Record<DateOrder, FileDate | null>;

/** Each month's spellings. Their first three or more letters name it too. */
const MONTH_SPELLINGS = [
  'january જાન્યુઆરી જાનેવારી',
  'february febuary ફેબ્રુઆરી ફેબ્રુવારી',
  'march માર્ચ',
  'april એપ્રિલ',
  'may મે',
  'june જૂન',
  'july જુલાઈ',
  'august ઑગસ્ટ ઓગસ્ટ ઓગષ્ટ',
  'september સપ્ટેમ્બર',
  'october ઑક્ટોબર ઓક્ટોબર ઓકટોબર',
  'november નવેમ્બર',
  'december ડિસેમ્બર',
].map(spellings => foldText(spellings).split(' '));

/** An ordinal ending, "of" or a weekday, after `foldText`. */
const FILLER_PATTERN = /^(st|nd|rd|th|of|the|(sun|mon|tue|wed|thu|fri|sat)[a-z]*|[મલજથઠ]િ|તા|.+વાર)$/;
const TIME_PATTERN = /([t ]\d{1,2}:\d\d|(?<=\d{8})t\d\d).*$/;
/** An age, as in "23 July (75)". */
const AGE_PATTERN = /\(\d{1,3}\)$/;
const TOKEN_PATTERN = /\d+|[\p{L}\p{M}]+/gu;
const MAX_TEXT_LENGTH = 60;

/** Apple writes 1604 for a date with no year, and some address books write 0000 or 0001. */
const NO_YEAR_VALUES = ['', '1604', '0000', '0001'];
export const SPREADSHEET_EPOCH_DATE = '1899-12-30';

/** Returns 1 to 12, or 0 when `word` names no month. */
function findMonth(word: string): number {
  const isMatch = (spelling: string) => spelling === word || (word.length >= 3 && spelling.startsWith(word));
  return MONTH_SPELLINGS.findIndex(spellings => spellings.some(isMatch)) + 1;
}

/** Replaces a month's number with its name, so that it cannot be read as a day. */
export function spellMonth(text: string): string {
  return MONTH_SPELLINGS[Number(convertToAsciiDigits(text)) - 1]?.[0] ?? text;
}

function buildFileDate(year = '', month = '', day = ''): FileDate | null {
  const buildDate = (fullYear: string, yearStatus: FileDate['yearStatus']) => {
    const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isSupportedDate(date) ? { date, yearStatus } : null;
  };
  if (NO_YEAR_VALUES.includes(year)) {
    return buildDate('2000', 'missing');
  }
  return year.length === 2 ? buildDate(`20${year}`, 'twoDigit') : buildDate(year, 'stated');
}

function buildSingleReading(fileDate: FileDate | null): DateReadings {
  return { dayFirst: fileDate, monthFirst: fileDate };
}

/** Reads a spreadsheet's serial day number, or eight digits with the year first or last. */
function parseDigits(digits: string, epochDate: IsoDate): DateReadings {
  if (digits.length === 5) {
    return buildSingleReading({
      date: addDays(epochDate, Number(digits)),
      yearStatus: 'stated',
    });
  }
  if (digits.length !== 8) {
    return buildSingleReading(null);
  }
  const yearFirstDate = buildFileDate(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6));
  return yearFirstDate
    ? buildSingleReading(yearFirstDate)
    : parseNumbers([digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)]);
}

function parseNumbers([first = '', second, third]: string[]): DateReadings {
  return first.length === 4
    ? buildSingleReading(buildFileDate(first, second, third))
    : { dayFirst: buildFileDate(third, second, first), monthFirst: buildFileDate(third, first, second) };
}

/** `epochDate` is the date of serial day 0. */
export function parseDateText(text: string, epochDate: IsoDate = SPREADSHEET_EPOCH_DATE): DateReadings {
  if (text.length > MAX_TEXT_LENGTH) {
    return buildSingleReading(null);
  }
  // ISO 8601 and vCard write a date with no year as --MM-DD or --MMDD.
  const [, isoMonth, isoDay] = /^--(\d\d)-?(\d\d)$/.exec(text) ?? [];
  if (isoMonth) {
    return buildSingleReading(buildFileDate('', isoMonth, isoDay));
  }
  const dateText = convertToAsciiDigits(foldText(text)).replace(TIME_PATTERN, '').replace(AGE_PATTERN, '');
  const tokens = dateText.match(TOKEN_PATTERN) ?? [];
  const numbers = tokens.filter(token => /\d/.test(token));
  const [word, ...otherWords] = tokens.filter(token => !/\d/.test(token) && !FILLER_PATTERN.test(token));
  if (word === undefined && numbers.length <= 1) {
    return parseDigits(numbers.join(''), epochDate);
  }
  if (word === undefined) {
    return numbers.length <= 3 ? parseNumbers(numbers) : buildSingleReading(null);
  }
  const [day, year] = numbers[0]?.length === 4 ? [numbers[1], numbers[0]] : numbers;
  const isWellFormed = otherWords.length === 0 && numbers.length <= 2;
  return buildSingleReading(isWellFormed ? buildFileDate(year, String(findMonth(word)), day) : null);
}

/** Returns the date in `order`, or in the other order when only that one gives a date. */
export function selectReading(readings: DateReadings, order: DateOrder = 'dayFirst'): FileDate | null {
  return readings[order] ?? readings.dayFirst ?? readings.monthFirst;
}

export function isAmbiguous({ dayFirst, monthFirst }: DateReadings): boolean {
  return dayFirst !== null && monthFirst !== null && dayFirst.date !== monthFirst.date;
}
