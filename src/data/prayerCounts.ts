/** The traditional counts of Yatha Ahu Vairyo: Shayest ne-Shayest 19, and the Persian Rivayats for 21. */
export const YATHA_AHU_VAIRYO_COUNTS = [
  { repetitionCount: 1, purpose: 'business' },
  { repetitionCount: 2, purpose: 'blessing' },
  { repetitionCount: 4, purpose: 'gahambar' },
  { repetitionCount: 5, purpose: 'atonement' },
  { repetitionCount: 7, purpose: 'worship' },
  { repetitionCount: 8, purpose: 'remembrance' },
  { repetitionCount: 10, purpose: 'marriage' },
  { repetitionCount: 13, purpose: 'danger' },
  { repetitionCount: 21, purpose: 'journey' },
] as const;
