import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';

const NAMASKAR_DOKHMA_REFRAIN: Passage[] = [
  { kind: 'verse', lines: ['Nemase-te.', 'Idha iristanãm urvãno yazamaide,', 'yāo ashaonãm fravashayo.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const NAMASKAR_DOKHMA: Passage[] = [
  { kind: 'verse', lines: ['Az hamā gunāh patet pashemānum.'] },
  { kind: 'repetition', count: 3, passages: NAMASKAR_DOKHMA_REFRAIN },
  ...CLOSING_PRAYERS,
];
