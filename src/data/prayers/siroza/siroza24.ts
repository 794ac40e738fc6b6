import type { Passage } from '../../../types/prayer';

export const SIROZA_24: Passage[] = [
  {
    kind: 'verse',
    lines: ['Razishtayāo Chistayāo,', 'Mazdadhātayāo ashaonyāo,', 'daenayāo vanghuyāo Māzdayasnoish.'],
  },
];
