/** `endMs` is exclusive. */
export type Interval = { startMs: number; endMs: number };

export const GAH_IDS = ['havan', 'rapithwin', 'secondHavan', 'uzirin', 'aiwisruthrem', 'ushahin'] as const;
export type GahId = (typeof GAH_IDS)[number];
export type Gah = Interval & { id: GahId };

export type ChoghadiyaId = 'udveg' | 'chal' | 'labh' | 'amrit' | 'kaal' | 'shubh' | 'rog';
export type Choghadiya = Interval & { id: ChoghadiyaId };
