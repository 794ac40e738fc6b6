// Breaks a word that is wider than a line with a visible hyphen and a line break. Soft hyphens do not give the same
// result in native Text on both platforms: see "Hyphenation" in docs/prayers.md.

/** Upper bounds of the advance widths in the two reader fonts, as fractions of the font size. */
const CHARACTERS_BY_WIDTH_EM: [number, string][] = [
  [0, '\u0a82\u0ac1\u0ac2\u0ac7\u0acd'],
  [0.27, 'ijlI\u0abe\u0abf\u0ac0\u0acb'],
  [0.35, 'r,.:'],
  [0.4, 'ftJ'],
  [0.53, 'svzT?-રદફક'],
  [0.58, 'aāãhknuyFZન'],
  [0.62, 'ceEપતવષમયધ'],
  [0.68, 'bdgopAĀKPRSVYઘઉહથઇઈલગચ'],
  [0.92, 'mwCGMOQજઅએ'],
  [1.18, 'Wઆઓ'],
];
const DEFAULT_WIDTH_EM = 0.77;

const WIDTHS_EM = new Map(
  CHARACTERS_BY_WIDTH_EM.flatMap(([widthEm, characters]) =>
    Array.from(characters, character => [character, widthEm] as const),
  ),
);

/** A longer run without a space is not a word, and is left to the platform. */
const MAX_WORD_LENGTH = 60;

/** Each pattern matches the text before a permitted break. The first pattern that matches a word is used. */
const BREAK_PATTERNS = [
  // After the hyphen of a compound.
  /-(?=[^-,.])/g,
  // Before the last consonant of a Roman cluster. A digraph (sh), a stop with r, v or w (thr), and a
  // consonant with y (by) each count as one.
  /[aāãeiou][b-df-hj-np-tv-z]*?(?=(?:(?:[kgtd]h|[kgtdpbf])[rvw]|[kgctdsz]h|[b-df-hj-np-tv-z])y?[aāãeiou])/gi,
  // Before a Gujarati consonant that is neither inside a conjunct nor the last letter of the word.
  /[\u0a82-\u0acc](?=[ક-હ][\u0a82-\u0acd])/g,
];

function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + (WIDTHS_EM.get(character) ?? DEFAULT_WIDTH_EM), 0);
}

function listBreakIndexes(word: string): number[] {
  const indexLists = BREAK_PATTERNS.map(pattern =>
    Array.from(word.matchAll(pattern), match => match.index + match[0].length),
  );
  return indexLists.find(indexes => indexes.length > 0) ?? [];
}

function breakWordAt(word: string, index: number): string[] {
  const head = word.slice(0, index);
  return [head.endsWith('-') ? head : `${head}-`, word.slice(index)];
}

/** Halves `word` at the break nearest to its middle, until each part fits `maxWidthEm` or has no break. */
function splitWord(word: string, maxWidthEm: number): string[] {
  if (word.length > MAX_WORD_LENGTH || estimateWidthEm(word) <= maxWidthEm) {
    return [word];
  }
  const getMaxWidthEm = (parts: string[]) => Math.max(...parts.map(estimateWidthEm));
  const [halves] = listBreakIndexes(word)
    .map(index => breakWordAt(word, index))
    .sort((first, second) => getMaxWidthEm(first) - getMaxWidthEm(second));
  return halves?.flatMap(half => splitWord(half, maxWidthEm)) ?? [word];
}

/** `maxWidthEm` is the width of a line divided by the font size. A word that fits a line is never broken. */
export function hyphenateText(text: string, maxWidthEm: number): string {
  return text.replace(/\S+/g, word => splitWord(word, maxWidthEm).join('\n'));
}
