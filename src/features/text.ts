import type { Translator } from '../i18n/translator';

/** Returns "Bahman, Mohor, Gosh" for the non-empty `items`. */
export function formatList(items: (string | null | undefined | false)[], t: Translator): string {
  return items.filter(Boolean).join(t('common.listSeparator'));
}

/** Joins the non-empty `details` into one secondary line. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Counts Unicode code points, so that an emoji is not counted as two UTF-16 code units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Hermes provides this class, but React Native does not declare its type. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Orders strings by code unit, because `localeCompare` is a slow native call on Hermes. */
export function compareStrings(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Keeps the tab and the line feed, which RFC 5545 allows. A carriage return becomes a line feed. */
export function removeControlCharacters(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u0080-\uffff]/g, '');
}

/** Replaces Gujarati and Devanagari digits, whose code points end in 6 to F. */
export function convertToAsciiDigits(text: string): string {
  return text.replace(/[૦-૯०-९]/g, digit => String((digit.charCodeAt(0) % 16) - 6));
}

/** The short form of each long Gujarati i and u, as a letter and as a vowel sign. Writers use either. */
const SHORT_GUJARATI_VOWELS: Record<string, string> = {
  ઈ: 'ઇ',
  ઊ: 'ઉ',
  '\u0ac0': '\u0abf',
  '\u0ac2': '\u0ac1',
};

/** Lowercases `text` and removes Latin diacritics and Gujarati vowel length, for matching. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ઈ|ઊ|\u0ac0|\u0ac2/g, vowel => SHORT_GUJARATI_VOWELS[vowel] ?? vowel)
    .toLowerCase();
}
