import type { Passage } from '../../../types/prayer';

export const NIYAYESH_HAOMAYO: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Haomayo gava baresmana,',
      'hizvo danghangha mãthracha,',
      'vachacha shyaothnacha',
      'zaothrābyascha,',
      'arshukhdhaeibyascha vāghzhibyo.',
    ],
  },
];
