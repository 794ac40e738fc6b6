import type { Passage } from '../../../types/prayer';

export const SIROZA_18: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Rashnaosh razishtahe,',
      'Arshtātascha frādat-gaethayāo',
      'varedat-gaethayāo,',
      'erezhukhdhahe vachangho,',
      'yat frādat-gaethahe.',
    ],
  },
];
