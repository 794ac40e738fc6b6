import type { NaamgrahanEntry } from '../src/types/naamgrahan';

const DEFAULTS = { isLiving: false, relative: null, eventId: null };

export const SAMPLE_NAAMGRAHAN: NaamgrahanEntry[] = [
  { ...DEFAULTS, id: 'dinshaw', title: 'ervad', name: 'Dinshaw' },
  { ...DEFAULTS, id: 'freny', title: 'osti', name: 'Freny', isLiving: true },
  { ...DEFAULTS, id: 'jerbai', title: 'osti', name: 'Jerbai', relative: { title: 'ervad', name: 'Dinshaw' } },
  { ...DEFAULTS, id: 'zal', title: 'khurd', name: 'Zal', isLiving: true },
];
