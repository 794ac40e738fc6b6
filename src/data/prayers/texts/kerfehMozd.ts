import type { Passage } from '../../../types/prayer';

export const KERFEH_MOZD: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Kerfeh mozd',
      'gunāh guzāreshnrā kunam,',
      'ashahi ravān dushārmrā.',
      'Ham kerfeh hamā vehāne',
      'haft keshvar zamin,',
      'zamin-pahānā, rud-drānā,',
      'khorshed-bālā,',
      'bundehād be-rasād.',
      'Asho bed, der zi.',
    ],
  },
  { kind: 'verse', lines: ['Atha jamyāt yatha āfrināmi.'] },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
