import type { Passage } from '../../../types/prayer';
import { KEM_NA_MAZDA_OPENING } from './kemNaMazdaOpening';

export const KEM_NA_MAZDA: Passage[] = [
  ...KEM_NA_MAZDA_OPENING,
  { kind: 'verse', lines: ['Nemaschā yā Ārmaitish izhāchā.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
