import type { Passage } from '../../../types/prayer';
import { NAMASKAR_PLANTS_REFRAIN } from '../shared/namaskarPlantsRefrain';

export const NAMASKAR_PLANTS: Passage[] = [
  { kind: 'verse', lines: ['Az hamā gunāh patet pashemānum.'] },
  { kind: 'repetition', count: 3, passages: NAMASKAR_PLANTS_REFRAIN },
  { kind: 'reference', textId: 'ahmai-raeshcha', count: 1 },
  { kind: 'reference', textId: 'hazangrem', count: 1 },
  { kind: 'reference', textId: 'jasa-me-avanghe-mazda-closing', count: 1 },
  { kind: 'reference', textId: 'kerfeh-mozd', count: 1 },
];
