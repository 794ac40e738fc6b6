import type { Passage } from '../../../types/prayer';

export const SIROZA_14: Passage[] = [
  { kind: 'verse', lines: ['Geush tashne, Geush urune,', 'Drvāspayāo surayāo,', 'Mazdadhātayāo ashaonyāo.'] },
];
