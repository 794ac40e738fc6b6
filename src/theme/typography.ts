// Each font file is named after its PostScript name, so one `fontFamily` works on both platforms.
const MEDIUM = { fontFamily: 'PlusJakartaSans-Medium' };
const BOLD = { fontFamily: 'PlusJakartaSans-Bold' };

export const typography = {
  display: { fontFamily: 'Manrope-ExtraBold', fontSize: 48, lineHeight: 60, letterSpacing: -1 },
  title: { fontFamily: 'Manrope-ExtraBold', fontSize: 32, lineHeight: 40, letterSpacing: -0.5 },
  heading: { fontFamily: 'Manrope-Bold', fontSize: 20, lineHeight: 28, letterSpacing: -0.2 },
  prayer: { ...MEDIUM, fontSize: 22, lineHeight: 33 },
  body: { ...MEDIUM, fontSize: 17, lineHeight: 26 },
  bodyStrong: { ...BOLD, fontSize: 17, lineHeight: 24 },
  secondary: { ...MEDIUM, fontSize: 15, lineHeight: 22 },
  secondaryStrong: { ...BOLD, fontSize: 15, lineHeight: 22 },
  label: { ...BOLD, fontSize: 12, lineHeight: 18 },
  cell: { ...MEDIUM, fontSize: 10, lineHeight: 15 },
};

export type TextVariant = keyof typeof typography;

export type TextSize = { fontSize: number; lineHeight: number };

const GUJARATI_PATTERN = /[\u0A80-\u0AFF]/;

/**
 * Both platforms clip text to its lines. Noto Sans Gujarati is 1.3 em high, and its stacked vowel signs rise
 * 0.05 em further, which takes that much leading on each side.
 */
const MIN_GUJARATI_LINE_HEIGHT_EM = 1.4;

export function containsGujarati(text: string): boolean {
  return GUJARATI_PATTERN.test(text);
}

/** Removes the Gujarati signs that sit above or below a letter, so that length is a measure of width. */
export function omitNonspacingMarks(text: string): string {
  return text.replace(/[\u0ac1-\u0ac8]|\u0a82|\u0acd/g, '');
}

/**
 * Returns the style of `variant`, at `size` if it is given. A `text` that contains Gujarati gets that font in
 * the same weight, and lines that are high enough for it.
 */
export function getTextStyle(variant: TextVariant, text: string, size?: TextSize) {
  const style = size ? { ...typography[variant], ...size } : typography[variant];
  if (!containsGujarati(text)) {
    return style;
  }
  const fontFamily =
    style.fontFamily === MEDIUM.fontFamily ? 'NotoSansGujarati-Medium' : 'NotoSansGujarati-Bold';
  const lineHeight = Math.max(style.lineHeight, Math.ceil(style.fontSize * MIN_GUJARATI_LINE_HEIGHT_EM));
  return { ...style, fontFamily, lineHeight, letterSpacing: 0 };
}
