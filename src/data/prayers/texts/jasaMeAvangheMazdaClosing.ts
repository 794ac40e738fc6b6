import type { Passage } from '../../../types/prayer';
import { SIROZA_20 } from '../siroza/siroza20';
import { SIROZA_21 } from '../siroza/siroza21';

export const JASA_ME_AVANGHE_MAZDA_CLOSING: Passage[] = [
  { kind: 'verse', lines: ['Jasa me avanghe Mazda,', 'jasa me avanghe Mazda,', 'jasa me avanghe Mazda.'] },
  ...SIROZA_20,
  ...SIROZA_21,
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
