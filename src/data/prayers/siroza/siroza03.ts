import type { Passage } from '../../../types/prayer';

export const SIROZA_03: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Ashahe Vahishtahe sraeshtahe,',
      'Airyamano ishyehe,',
      'surahe Mazdadhātahe,',
      'Saokayāo vanghuyāo',
      'vouru-doithrayāo,',
      'Mazdadhātayāo ashaonyāo.',
    ],
  },
];
