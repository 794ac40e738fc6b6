import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { NAMASKAR_PLANTS_REFRAIN } from '../shared/namaskarPlantsRefrain';

export const NAMASKAR_PLANTS: Passage[] = [
  { kind: 'verse', lines: ['Az hamā gunāh patet pashemānum.'] },
  { kind: 'repetition', count: 3, passages: NAMASKAR_PLANTS_REFRAIN },
  ...CLOSING_PRAYERS,
];
