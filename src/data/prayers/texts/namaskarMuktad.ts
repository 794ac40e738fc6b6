import type { Passage } from '../../../types/prayer';

const NAMASKAR_MUKTAD_REFRAIN: Passage[] = [
  { kind: 'verse', lines: ['Ashāunãm vanghuhish surāo spentāo', 'fravashayo yazamaide.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];

export const NAMASKAR_MUKTAD: Passage[] = [
  { kind: 'verse', lines: ['Az hamā gunāh patet pashemānum.'] },
  { kind: 'repetition', count: 3, passages: NAMASKAR_MUKTAD_REFRAIN },
  { kind: 'reference', textId: 'ahmai-raeshcha', count: 1 },
  { kind: 'reference', textId: 'hazangrem', count: 1 },
  { kind: 'reference', textId: 'jasa-me-avanghe-mazda-closing', count: 1 },
  { kind: 'reference', textId: 'kerfeh-mozd', count: 1 },
];
