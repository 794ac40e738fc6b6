import type { Passage } from '../../../types/prayer';

export const ROZ_NEK_NAM: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Roz nek nām, roz pāk nām,',
      'roz mubārak,',
      { prefix: 'roz ', slot: 'roj', suffix: ',' },
      { prefix: 'māhe mubārak ', slot: 'mah', suffix: ',' },
      { prefix: 'gāhe ', slot: 'gah', suffix: '.' },
      'Namāz dādāre gehān dāmān.',
    ],
  },
];
