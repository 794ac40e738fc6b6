import type { Passage } from '../../../types/prayer';

export const NAMASKAR_PLANTS_REFRAIN: Passage[] = [
  { kind: 'verse', lines: ['Nemo urvaire vanghuhi,', 'Mazdadhāte ashaone.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
