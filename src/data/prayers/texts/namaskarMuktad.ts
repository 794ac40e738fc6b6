import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';

const NAMASKAR_MUKTAD_REFRAIN: Passage[] = [
  { kind: 'verse', lines: ['Ashāunãm vanghuhish surāo spentāo', 'fravashayo yazamaide.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const NAMASKAR_MUKTAD: Passage[] = [
  { kind: 'verse', lines: ['Az hamā gunāh patet pashemānum.'] },
  { kind: 'repetition', count: 3, passages: NAMASKAR_MUKTAD_REFRAIN },
  ...CLOSING_PRAYERS,
];
