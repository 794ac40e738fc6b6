import { memoize } from '../memoize';

/** Bounds the advance widths of the bundled bold fonts. The first pattern that matches applies. */
const CHARACTER_WIDTHS = [
  { pattern: /[\u0300-\u036f\u0a81\u0a82\u0ac1-\u0ac8\u0acd]/, widthEm: 0 },
  { pattern: /[\u0abe-\u0ac0\u0ac9-\u0acc]|[ ijlI'’]/, widthEm: 0.3 },
  { pattern: /[frt.,:()·]/, widthEm: 0.43 },
  { pattern: /[mwMW@%]/, widthEm: 1.05 },
  { pattern: /[bdgopq]/, widthEm: 0.68 },
  { pattern: /[a-z]/, widthEm: 0.61 },
  { pattern: /[!-\u024f\u0a80-\u0aff]/, widthEm: 0.8 },
];

/** The width of an emoji. */
const MAX_CHARACTER_WIDTH_EM = 1.3;

const getCharacterWidthEm = memoize(
  (character: string) =>
    CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? MAX_CHARACTER_WIDTH_EM,
);

export function estimateWidthEm(text: string): number {
  let totalEm = 0;
  for (const character of text) {
    totalEm += getCharacterWidthEm(character);
  }
  return totalEm;
}

/** Estimates how many lines `text` takes when it wraps at `lineWidthEm`. It tends to overestimate. */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 0;
  let remainingEm = 0;
  for (const word of text.split(' ')) {
    const widthEm = estimateWidthEm(word);
    remainingEm -= estimateWidthEm(' ') + widthEm;
    if (remainingEm < 0) {
      // The tolerance keeps a word that was sized to fill the line on one line.
      const wordLineCount = Math.ceil(widthEm / lineWidthEm - 0.001);
      lineCount += wordLineCount;
      remainingEm = wordLineCount * lineWidthEm - widthEm;
    }
  }
  return lineCount;
}
