import type { Translator } from '../i18n/translator';

/** Returns "Bahman, Mohor, Gosh" for the non-empty `items`. */
export function formatList(items: (string | null | undefined | false)[], t: Translator): string {
  return items.filter(Boolean).join(t('common.listSeparator'));
}

/** Returns "1 event" or "1,200 events", for a `noun` with a regular plural. */
export function formatCount(count: number, noun: string): string {
  // `toLocaleString` creates a platform formatter on each call, which is slow on Hermes.
  const countText = count < 1000 ? String(count) : count.toLocaleString('en-US');
  return `${countText} ${noun}${count === 1 ? '' : 's'}`;
}

/** Joins the non-empty `details` into one secondary line. */
export function joinDetails(...details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Counts Unicode code points, so that an emoji is not counted as two UTF-16 code units. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Lowercases `text` and removes Latin diacritics, for matching. Gujarati vowel signs are kept. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
