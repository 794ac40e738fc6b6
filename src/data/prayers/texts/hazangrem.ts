import type { Passage } from '../../../types/prayer';

export const HAZANGREM: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Hazangrem baeshazanãm,',
      'baevare baeshazanãm.',
      'Hazangrem baeshazanãm,',
      'baevare baeshazanãm.',
      'Hazangrem baeshazanãm,',
      'baevare baeshazanãm.',
    ],
  },
  { kind: 'reference', textId: 'ashem-vohu', count: 1 },
];
