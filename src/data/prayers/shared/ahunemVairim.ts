import type { Passage } from '../../../types/prayer';

export const AHUNEM_VAIRIM: Passage[] = [
  {
    kind: 'verse',
    lines: ['Ahunem vairim tanum pāiti,', 'ahunem vairim tanum pāiti,', 'ahunem vairim tanum pāiti.'],
  },
];
