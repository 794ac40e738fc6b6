import type { Passage } from '../../../types/prayer';

export const SIROZA_10: Passage[] = [
  {
    kind: 'verse',
    lines: [
      'Apãm vanghuhinãm Mazdadhātanãm,',
      'Areduyāo āpo',
      'Anāhitayāo ashaonyāo,',
      'vispanãmcha apãm Mazdadhātanãm,',
      'vispanãmcha urvaranãm',
      'Mazdadhātanãm.',
    ],
  },
];
