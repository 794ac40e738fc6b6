import type { Passage } from '../../../types/prayer';
import { CLOSING_PRAYERS } from '../shared/closingPrayers';
import { NAMASKAR_WATER_REFRAIN } from '../shared/namaskarWaterRefrain';

export const NAMASKAR_WATER: Passage[] = [
  { kind: 'verse', lines: ['Az hamā gunāh patet pashemānum.'] },
  { kind: 'repetition', count: 3, passages: NAMASKAR_WATER_REFRAIN },
  ...CLOSING_PRAYERS,
];
