import type { Passage } from '../../../types/prayer';

export const NAMASKAR_WATER_REFRAIN: Passage[] = [
  { kind: 'verse', lines: ['Nemase-te ashāum sevishte,', 'Aredvi Sure Anāhite ashaone.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
