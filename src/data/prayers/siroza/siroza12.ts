import type { Passage } from '../../../types/prayer';

export const SIROZA_12: Passage[] = [
  {
    kind: 'verse',
    lines: ['Māonghahe gao-chithrahe,', 'geushcha aevo-dātayāo,', 'geushcha pouru-saredhayāo.'],
  },
];
