import type { EventType } from '../../../types/event';

/** The first match wins: "Baj" can be a surname, and "anniversary" alone means a wedding's. */
const TYPE_PATTERNS: [EventType, RegExp][] = [
  [
    'remembrance',
    /\b(deaths?|deathdate|died|demise|expired|passing|passed|memorial|in (loving )?memor(y|iam)|remembrances?|punya ?tithi|d\W?o\W?d)\b|મરણ|અવસાન|મૃત્યુ|પુણ્યત|ગુજર્ય|મરહ[ુૂ]મન[િી] યાદ|⚰/i,
  ],
  ['navjote', /\b(na[vo]|now)jote?s?\b|નવજોત/i],
  ['anniversary', /\b(weddings?|marriages?|married|lagan|lagna)\b|લગ્ન|લગન|💍/i],
  ['birthday', /\b(birth(day|date)?s?|born|b\W?days?|d\W?o\W?b)\b|જન્મ|જનમ|વર્ષગાંઠ|વરસગાંઠ|બર્થ|🎂/i],
  ['remembrance', /\b(baa?j|[bv]arsi|rojgar|deceased|departed|late\b.{1,80}\banniversary)\b|બાજ|વરસ[િી]/i],
  // The lookahead excludes મરહુમ before a name, where it means "the late" and names no occasion.
  ['remembrance', /મરહ[ુૂ]મ(?! )/],
  ['anniversary', /\bann?iv(ersary|ersaries)?\b|એન[િી]વર્સર/i],
];

/** Returns the type that the first of `texts` to name an occasion names, in English or Gujarati. */
export function inferEventType(...texts: string[]): EventType | undefined {
  for (const text of texts) {
    const match = text === '' ? undefined : TYPE_PATTERNS.find(([, pattern]) => pattern.test(text));
    if (match) {
      return match[0];
    }
  }
  return undefined;
}
