import type { Passage } from '../../../types/prayer';

export const ASHEM_VOHU: Passage[] = [
  {
    kind: 'verse',
    lines: ['Ashem vohu vahishtem asti,', 'ushtā asti, ushtā ahmāi,', 'hyat ashāi vahishtāi ashem.'],
  },
];
