import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { NEMASE_TE_ATARSH } from '../shared/nemaseTeAtarsh';
import { PATET_FORMULA } from '../shared/patetFormula';

const CHERAG_NO_NAMASKAR_REFRAIN: Passage[] = [
  ...NEMASE_TE_ATARSH,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const CHERAG_NO_NAMASKAR: Passage[] = [
  ...NEMASE_TE_ATARSH,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
  {
    kind: 'verse',
    lines: [
      'Pa nāme yazdān,',
      'Ahura Mazda Khodāe awazuni,',
      'gorje khoreh awazāyād.',
      'Ātash Dādgāh ādar farā.',
    ],
  },
  ...PATET_FORMULA,
  { kind: 'repetition', count: 3, passages: CHERAG_NO_NAMASKAR_REFRAIN },
  ...CLOSING_PRAYERS,
];
