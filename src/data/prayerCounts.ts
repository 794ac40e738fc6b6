/** The traditional counts of Yatha Ahu Vairyo: Shayest ne-Shayest 19, and the Persian Rivayats for 21. */
export const YATHA_AHU_VAIRYO_COUNTS = [
  { repetitionCount: 1, purpose: 'business', occasion: 'workAndTravel' },
  { repetitionCount: 2, purpose: 'blessing', occasion: 'blessings' },
  { repetitionCount: 4, purpose: 'gahambar', occasion: 'worship' },
  { repetitionCount: 5, purpose: 'atonement', occasion: 'worship' },
  { repetitionCount: 7, purpose: 'worship', occasion: 'worship' },
  { repetitionCount: 8, purpose: 'remembrance', occasion: 'remembrance' },
  { repetitionCount: 10, purpose: 'marriage', occasion: 'blessings' },
  { repetitionCount: 13, purpose: 'danger', occasion: 'workAndTravel' },
  { repetitionCount: 21, purpose: 'journey', occasion: 'workAndTravel' },
] as const;
