import type { Passage } from '../../../types/prayer';

export const SIROZA_05: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Spentayāo vanghuyāo Ārmatoish,',
      'Rātayāo vanghuyāo',
      'vouru-doithrayāo,',
      'Mazdadhātayāo ashaonyāo.',
    ],
  },
];
