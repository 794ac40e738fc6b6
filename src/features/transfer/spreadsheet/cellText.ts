import { removeControlCharacters } from '../../text';

/** Text that a spreadsheet app could run, or that would look like such text after `escapeFormula`. */
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

/** Returns `text` without control characters, zero-width spaces and surrounding white space. */
export function cleanCell(text: string): string {
  return removeControlCharacters(text)
    .replace(/[\u200B\u200E\u200F\uFEFF]/g, '')
    .trim();
}

/** An apostrophe makes a spreadsheet app treat the cell as text. `text` must come from `cleanCell`. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** Cleans the text of a cell, and reverses `escapeFormula`. */
export function readCell(cellText: string): string {
  const text = cleanCell(cellText);
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
