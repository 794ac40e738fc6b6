export type PrayerCount = {
  repetitionCount: number;
  /** Follows "Yatha Ahu Vairyo" in a title. */
  purpose: string;
  occasion: string;
};

/** The traditional counts of Yatha Ahu Vairyo: Shayest ne-Shayest 19, and the Persian Rivayats for 21. */
export const YATHA_AHU_VAIRYO_COUNTS: readonly PrayerCount[] = [
  { repetitionCount: 1, purpose: 'before business or a request', occasion: 'Work and travel' },
  { repetitionCount: 2, purpose: 'for a blessing', occasion: 'Blessings and marriage' },
  { repetitionCount: 4, purpose: 'at a Gahambar', occasion: 'Worship' },
  { repetitionCount: 5, purpose: 'for atonement', occasion: 'Worship' },
  { repetitionCount: 7, purpose: 'when going to worship', occasion: 'Worship' },
  { repetitionCount: 8, purpose: 'at a ceremony for the departed', occasion: 'Remembering the departed' },
  { repetitionCount: 10, purpose: 'when seeking marriage', occasion: 'Blessings and marriage' },
  { repetitionCount: 13, purpose: 'when lost or crossing a river', occasion: 'Work and travel' },
  { repetitionCount: 21, purpose: 'for a journey', occasion: 'Work and travel' },
];
