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

const GUJARATI_PATTERN = /[\u0A80-\u0AFF]/;

/** Returns the style of `variant`, with the Gujarati font of the same weight when `text` contains that script. */
export function getTextStyle(variant: TextVariant, text: string) {
  const style = typography[variant];
  if (!GUJARATI_PATTERN.test(text)) {
    return style;
  }
  const fontFamily =
    style.fontFamily === MEDIUM.fontFamily ? 'NotoSansGujarati-Medium' : 'NotoSansGujarati-Bold';
  return { ...style, fontFamily, letterSpacing: 0 };
}
